import {
  countCalendarDays,
  formatDateTime,
  formatDuration,
  formatElapsed,
  formatTime,
  formatTimeWithSeconds,
} from '../time';

const PACIFIC = 'America/Los_Angeles';

describe('clock times', () => {
  it('uses 24 hours in the given time zone', () => {
    expect(formatTimeWithSeconds('2026-03-14T21:27:08Z', PACIFIC)).toBe('14:27:08');
  });

  it('writes midnight as 00', () => {
    expect(formatTime('2026-03-14T07:05:00Z', PACIFIC)).toBe('00:05');
  });

  it('omits the current year', () => {
    expect(formatDateTime('2026-01-07T10:13:00Z', PACIFIC, '2026-03-14T00:00:00Z')).toBe(
      'Jan 7, 02:13',
    );
  });

  it('names a year that differs in the time zone', () => {
    expect(formatDateTime('2026-01-01T05:00:00Z', PACIFIC, '2026-01-02T00:00:00Z')).toBe(
      'Dec 31, 2025, 21:00',
    );
  });

  it('counts a day at local midnight', () => {
    expect(countCalendarDays('2026-03-14T06:59:00Z', '2026-03-14T07:01:00Z', PACIFIC)).toBe(1);
  });
});

describe('durations', () => {
  it.each([
    [-5000, '00:00'],
    [1_574_999, '26:14'],
    [3_723_000, '1:02:03'],
    [93_600_000, '26:00:00'],
  ])('shows %d ms on a running clock as %s', (durationMs, expected) => {
    expect(formatElapsed(durationMs)).toBe(expected);
  });

  it.each([
    [2_880_000, '48 min'],
    [11_100_000, '3 h 05 min'],
  ])('shows a finished span of %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
