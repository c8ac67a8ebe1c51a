import { addCalendarDays, maskClockTime, parseClockTime } from './calendarDate';

describe('maskClockTime', () => {
  it.each([
    ['', ''],
    ['14', '14'],
    ['143', '14:3'],
    ['1430', '14:30'],
    ['14:', '14'],
    ['7', '07'],
    ['730', '07:30'],
    ['14:30Z', '14:30'],
  ])('formats %j as %j', (text, expected) => {
    expect(maskClockTime(text)).toBe(expected);
  });

  it.each(['24', '146', '14301'])('rejects %j', (text) => {
    expect(maskClockTime(text)).toBeNull();
  });
});

describe('parseClockTime', () => {
  it('returns minutes after midnight', () => {
    expect(parseClockTime('23:59')).toBe(1439);
  });

  it('rejects an incomplete time', () => {
    expect(parseClockTime('14:3')).toBeNull();
  });
});

it('addCalendarDays counts a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});
