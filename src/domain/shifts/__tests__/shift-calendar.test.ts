import { buildShift } from '@dev/testing/builders/settings';

import {
  buildMonthWeeks,
  groupShiftsByStartDate,
  listShiftsStartingBetween,
} from '../shift-calendar';

const LAST_NIGHT_OF_JANUARY = buildShift({ start: '2027-02-01T03:00:00.000Z' });

describe('buildMonthWeeks', () => {
  it('pads a month that starts on a Friday and ends on a Sunday', () => {
    const weeks = buildMonthWeeks('2027-01-20');

    expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
    expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
  });
});

describe('listShiftsStartingBetween', () => {
  it("uses the department's midnight", () => {
    const shifts = listShiftsStartingBetween(
      [LAST_NIGHT_OF_JANUARY],
      '2027-01-01',
      '2027-02-01',
      'America/Chicago',
    );

    expect(shifts).toHaveLength(1);
  });
});

describe('groupShiftsByStartDate', () => {
  it("uses the department's date", () => {
    expect([...groupShiftsByStartDate([LAST_NIGHT_OF_JANUARY], 'America/Chicago').keys()]).toEqual([
      '2027-01-31',
    ]);
  });
});
