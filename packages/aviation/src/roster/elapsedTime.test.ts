import { calculateElapsedMinutes } from './elapsedTime';

it.each([
  [600, 745, 145],
  [1410, 75, 105],
  [600, 600, null],
])('calculateElapsedMinutes from minute %i to %i gives %s', (start, end, expected) => {
  expect(calculateElapsedMinutes(start, end)).toBe(expected);
});
