import { fromWallClock, toWallClock } from '../time-zone';

const NEW_YORK = 'America/New_York';

function toIso(date: string, time: string, timeZone: string): string {
  return new Date(fromWallClock({ date, time }, timeZone)).toISOString();
}

describe('toWallClock', () => {
  it('reads the date and time in the given zone', () => {
    expect(toWallClock(Date.parse('2027-01-10T03:30:45Z'), NEW_YORK)).toEqual({
      date: '2027-01-09',
      time: '22:30',
    });
  });

  it('reads midnight as 00:00', () => {
    expect(toWallClock(Date.parse('2027-01-10T05:00:00Z'), NEW_YORK)).toEqual({
      date: '2027-01-10',
      time: '00:00',
    });
  });

  it.each([
    ['2027-01-10T05:15:00Z', '00:15'],
    ['2027-01-10T17:15:00Z', '12:15'],
    ['2027-01-10T19:15:00Z', '14:15'],
  ])('reads %s as %s on a device that forces a 12-hour clock', (instant, expectedTime) => {
    const options = { timeZone: NEW_YORK, dateStyle: 'short', timeStyle: 'short' } as const;
    const parts = new Intl.DateTimeFormat('en-US', options)
      .formatToParts(Date.parse(instant))
      .map((part) => (part.type === 'year' ? { ...part, value: '2027' } : part));
    jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValueOnce(parts);

    expect(toWallClock(Date.parse(instant), NEW_YORK).time).toBe(expectedTime);
  });
});

describe('fromWallClock', () => {
  it('applies a half-hour offset', () => {
    expect(toIso('2027-01-10', '07:00', 'America/St_Johns')).toBe('2027-01-10T10:30:00.000Z');
  });

  it('uses the new offset later on the day of a daylight saving change', () => {
    expect(toIso('2027-03-14', '07:00', NEW_YORK)).toBe('2027-03-14T11:00:00.000Z');
  });

  it('moves a skipped time forward', () => {
    expect(toIso('2027-03-14', '02:30', NEW_YORK)).toBe('2027-03-14T07:30:00.000Z');
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(toIso('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T05:30:00.000Z');
  });
});
