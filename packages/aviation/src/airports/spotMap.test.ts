import fc from 'fast-check';

import { findAirport } from './search';
import { createSpotMap, describeSpotLocation, fitSpotMapRange } from './spotMap';

const heathrow = findAirport('EGLL')!;
const WINDSOR = { lat: 51.4839, lon: -0.6044 };

test('describes distance and direction from the airport', () => {
  expect(describeSpotLocation(heathrow, WINDSOR)).toMatch(/^(9\.9|10) km W of EGLL$/);
  expect(describeSpotLocation(heathrow, heathrow)).toBe('At EGLL');
});

test('fits the smallest range around the pins', () => {
  expect(fitSpotMapRange(heathrow, [heathrow, { lat: heathrow.lat + 0.1, lon: heathrow.lon }])).toBe(16);
});

test.each(['EGLL', 'NFFN', 'ENSB'])('draws a pin where the map of %s was tapped', (icao) => {
  const map = createSpotMap({ ...findAirport(icao)!, ...(icao === 'NFFN' && { lon: 179.9 }) }, 150);
  const coordinate = fc.integer({ min: -170, max: 170 });
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const position = map.locatePoint({ x, y });
      const pin = map.projectPin(position);
      expect(Math.abs(position.lon)).toBeLessThanOrEqual(180);
      expect(Math.hypot(pin.x - x, pin.y - y)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});
