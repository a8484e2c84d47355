import { buildMember } from '@dev/testing/builders/department';
import { buildPlatoon, buildRosterUnit, buildShift } from '@dev/testing/builders/settings';

import type { Shift } from '@/api/generated';

import { createCrewLookup } from '../crew-on-duty';

const DURING_SHIFT = Date.parse('2027-01-10T12:00:00Z');
const SHIFT_END = Date.parse('2027-01-11T07:00:00Z');
const DEFAULT_MEMBER = buildMember({ name: 'Default' });
const PLATOON_MEMBER = buildMember({ name: 'Platoon' });
const SUBSTITUTE = buildMember({ name: 'Substitute' });
const INACTIVE_MEMBER = buildMember({ name: 'Inactive', isActive: false });
const UNIT = buildRosterUnit({ defaultCrewMemberIds: [DEFAULT_MEMBER.id, INACTIVE_MEMBER.id] });
const PLATOON = buildPlatoon({ assignments: [{ memberId: PLATOON_MEMBER.id, unitId: UNIT.id }] });

function getCrewNames(shifts: Partial<Shift>[], now = DURING_SHIFT): string[] {
  const settings = {
    members: [DEFAULT_MEMBER, PLATOON_MEMBER, SUBSTITUTE, INACTIVE_MEMBER],
    platoons: [PLATOON],
    shifts: shifts.map((shift) => buildShift({ platoonId: PLATOON.id, ...shift })),
  };
  return createCrewLookup(settings, now)(UNIT).map(({ name }) => name);
}

describe('the crew on duty', () => {
  it('is the active default crew when there is no shift', () => {
    expect(getCrewNames([])).toEqual(['Default']);
  });

  it("is the platoon's crew during its shift", () => {
    expect(getCrewNames([{}])).toEqual(['Platoon']);
  });

  it('is the default crew from the moment that the shift ends', () => {
    expect(getCrewNames([{}], SHIFT_END)).toEqual(['Default']);
  });

  it("prefers a shift's own assignments to its platoon's", () => {
    expect(getCrewNames([{ assignments: [{ memberId: SUBSTITUTE.id, unitId: UNIT.id }] }])).toEqual(
      ['Substitute'],
    );
  });

  it('names a member of two overlapping shifts once', () => {
    expect(getCrewNames([{}, {}])).toEqual(['Platoon']);
  });

  it('omits a default crew member whom the shift puts on another unit', () => {
    expect(
      getCrewNames([{ assignments: [{ memberId: DEFAULT_MEMBER.id, unitId: 'ladder' }] }]),
    ).toEqual([]);
  });
});
