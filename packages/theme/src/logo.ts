/** A route that draws the letter D from a gold origin, with an aircraft symbol inside it. */
export const logoMark = {
  viewBox: '0 0 100 100',
  strokeWidth: 8,
  routePath: 'M20 66V16H48A34 34 0 0 1 48 84H38',
  origin: { cx: 20, cy: 84, r: 7 },
  aircraftPath: 'M68 50L37 35L44 50L37 65Z',
} as const;
