import { buildPlatoon } from '@dev/testing/builders/settings';
import fc from 'fast-check';

import type { Shift } from '@/api/generated';
import { addCalendarDays } from '@/lib/calendar-date';

import { generateShifts, parsePattern, type Rotation, ROTATION_PATTERNS } from '../rotation';

const HOUR_MS = 3_600_000;
const PLATOONS = new Map([...'ABC'].map((letter) => [letter, buildPlatoon({ label: letter })]));

function generateMonth(overrides: Partial<Rotation>): Shift[] {
  const rotation = {
    pattern: ROTATION_PATTERNS.twentyFourFortyEight,
    firstDate: '2027-01-01',
    monthCount: 1,
    startTime: '07:00',
    endTime: '07:00',
    timeZone: 'America/New_York',
    ...overrides,
  };
  return generateShifts(rotation, PLATOONS, () => 'id');
}

function getWorkedDays(shifts: Shift[], letter: string): string {
  return shifts.map(({ label }) => (label === letter ? 'X' : '.')).join('');
}

describe('generateShifts', () => {
  it.each([
    ['twentyFourFortyEight', 'X..X..X..'],
    ['fortyEightNinetySix', 'XX....XX....'],
    ['kelly', 'X.X.X....X.X.X....'],
  ] as const)('gives every platoon the %s cycle', (kind, expectedCycle) => {
    const shifts = generateMonth({ pattern: ROTATION_PATTERNS[kind] });

    for (const letter of 'ABC') expect(getWorkedDays(shifts, letter)).toContain(expectedCycle);
  });

  it('stops at the end of the period', () => {
    expect(generateMonth({}).at(-1)?.start).toBe('2027-01-31T12:00:00.000Z');
  });

  it('leaves a day marked with a dash empty', () => {
    const [, secondShift] = generateMonth({ pattern: 'A--' });

    expect(secondShift?.start).toBe('2027-01-04T12:00:00.000Z');
  });

  it('ends a day shift on the day that it starts', () => {
    expect(generateMonth({ endTime: '19:00' })[0]?.end).toBe('2027-01-02T00:00:00.000Z');
  });

  it.each([
    ['2027-03-13', 23],
    ['2027-11-06', 25],
  ])('makes the shift of %s last %i hours across daylight saving', (firstDate, expectedHours) => {
    const hours = generateMonth({ firstDate }).map(
      ({ start, end }) => (Date.parse(end) - Date.parse(start)) / HOUR_MS,
    );

    expect(hours.slice(0, 2)).toEqual([expectedHours, 24]);
  });

  it('leaves no gap or overlap in any zone, month or shift change time', () => {
    const timeZones = [
      'America/Los_Angeles',
      'America/St_Johns',
      'Europe/London',
      'Australia/Lord_Howe',
    ];
    const times = ['00:00', '01:30', '02:30', '07:00'];

    fc.assert(
      fc.property(
        fc.constantFrom(...timeZones),
        fc.constantFrom(...times),
        fc.nat(365),
        (timeZone, time, dayIndex) => {
          const firstDate = addCalendarDays('2027-01-01', dayIndex);
          const shifts = generateMonth({ timeZone, firstDate, startTime: time, endTime: time });

          expect(shifts.slice(1).map(({ start }) => start)).toEqual(
            shifts.slice(0, -1).map(({ end }) => end),
          );
        },
      ),
    );
  });
});

describe('parsePattern', () => {
  it('ignores case, spaces and commas', () => {
    expect(parsePattern('a, b - c')).toBe('AB-C');
  });

  it('reads an em dash as two days off', () => {
    expect(parsePattern('AAAAA—')).toBe('AAAAA--');
  });

  it.each(['', '--', 'A1', 'A'.repeat(85)])('rejects "%s"', (text) => {
    expect(parsePattern(text)).toBeNull();
  });
});
