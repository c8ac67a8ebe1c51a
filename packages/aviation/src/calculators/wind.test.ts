import fc from 'fast-check';

import { calculateRunwayWind, calculateWindComponents, formatHeadwind } from './wind';

describe('calculateWindComponents', () => {
  it.each([
    [300, 20, 270, { headwindKt: 17, crosswindKt: 10, crosswindSide: 'right' }],
    [300, 20, 90, { headwindKt: -17, crosswindKt: 10, crosswindSide: 'left' }],
    [350, 15, 20, { headwindKt: 13, crosswindKt: 8, crosswindSide: 'left' }],
    [180, 12, 270, { headwindKt: 0, crosswindKt: 12, crosswindSide: 'left' }],
    [360, 9, 360, { headwindKt: 9, crosswindKt: 0 }],
  ])('resolves %d° at %d kt on heading %d°', (directionDeg, speedKt, headingDeg, expected) => {
    expect(calculateWindComponents(directionDeg, speedKt, headingDeg)).toEqual(expected);
  });

  it('counts a variable wind as full crosswind', () => {
    const components = calculateWindComponents('VRB', 6, 270);
    expect(components.crosswindKt).toBe(6);
    expect(formatHeadwind(components)).toBe('variable');
  });
});

describe('calculateRunwayWind', () => {
  it('resolves the gust separately', () => {
    expect(calculateRunwayWind({ directionDeg: 300, speedKt: 20, gustKt: 32 }, 270).gust).toMatchObject({
      headwindKt: 28,
      crosswindKt: 16,
    });
  });

  it('finds the worst case anywhere within a variable range', () => {
    const direction = fc.integer({ min: 0, max: 359 });
    fc.assert(
      fc.property(
        direction,
        fc.integer({ min: 60, max: 180 }),
        direction,
        (fromDeg, widthDeg, headingDeg) => {
          const variableRange = { fromDeg, toDeg: (fromDeg + widthDeg) % 360 };
          const { worstCase } = calculateRunwayWind(
            { directionDeg: fromDeg, speedKt: 25, variableRange },
            headingDeg,
          );
          const samples = Array.from({ length: widthDeg + 1 }, (_, offset) =>
            calculateWindComponents(fromDeg + offset, 25, headingDeg),
          );
          expect(worstCase?.crosswindKt).toBe(Math.max(...samples.map(({ crosswindKt }) => crosswindKt)));
          expect(worstCase?.headwindKt).toBe(Math.min(...samples.map(({ headwindKt = 0 }) => headwindKt)));
        },
      ),
      { seed: 1 },
    );
  });
});
