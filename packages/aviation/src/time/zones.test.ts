import { createZonedTime, formatLocalClock, formatUtcOffset, getLocalTime, isKnownTimeZone } from './zones';

describe('time zones', () => {
  it('returns the local date across the date line', () => {
    expect(getLocalTime(new Date('2027-01-10T12:30Z'), 'Pacific/Auckland')).toEqual({
      date: '2027-01-11',
      minuteOfDay: 90,
    });
  });

  it('applies summer time', () => {
    expect(formatLocalClock(new Date('2027-07-01T12:00Z'), 'Europe/London')).toBe('13:00');
  });

  it.each([
    ['1995-07-01', 'Europe/London', '13:00'],
    ['2015-01-15', 'Europe/Istanbul', '14:00'],
    ['2018-01-15', 'America/Sao_Paulo', '10:00'],
    ['2020-07-01', 'Australia/Sydney', '22:00'],
    ['2037-07-01', 'Europe/London', '13:00'],
  ])('applies the rules of %s in %s', (date, timeZone, expectedClock) => {
    expect(formatLocalClock(new Date(`${date}T12:00Z`), timeZone)).toBe(expectedClock);
  });

  it.each([
    ['2027-03-28', 180, '2027-03-28T01:00Z'],
    ['2027-10-31', 180, '2027-10-31T02:00Z'],
    ['2009-07-01', 0, '2009-06-30T22:00Z'],
  ])('converts %s, minute %i, in Berlin to %s', (date, minuteOfDay, expected) => {
    expect(createZonedTime(date, minuteOfDay, 'Europe/Berlin')).toEqual(new Date(expected));
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(createZonedTime('2027-10-31', 150, 'Europe/Berlin')).toEqual(new Date('2027-10-31T00:30Z'));
  });

  it('resolves a skipped time with the earlier offset', () => {
    expect(createZonedTime('2027-03-28', 150, 'Europe/Berlin')).toEqual(new Date('2027-03-28T01:30Z'));
  });

  it.each([
    ['Europe/London', 'UTC'],
    ['Asia/Dubai', 'UTC+4'],
    ['America/St_Johns', 'UTC−3:30'],
  ])('formats the offset of %s', (timeZone, expected) => {
    expect(formatUtcOffset(new Date('2027-01-10T12:00Z'), timeZone)).toBe(expected);
  });

  it.each(['Mars/Olympus', '', 'constructor'])('rejects the zone name %j', (timeZone) => {
    expect(isKnownTimeZone(timeZone)).toBe(false);
  });
});
