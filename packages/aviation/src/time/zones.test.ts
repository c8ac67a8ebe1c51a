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
