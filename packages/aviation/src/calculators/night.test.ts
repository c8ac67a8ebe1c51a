import { NIGHT_CASES } from '../../tests/nightCases';
import { calculateLightSegments, calculateNightMinutes } from './night';
import { getSunTimes } from './sun';

const LONDON = { lat: 51.47, lon: -0.46 };
const createCircuit = (offBlock: string, onBlock: string) => ({
  departure: LONDON,
  arrival: LONDON,
  offBlock: new Date(offBlock),
  onBlock: new Date(onBlock),
});

describe('calculateNightMinutes', () => {
  it.each(NIGHT_CASES)('is within a minute of the reference on $route', ({ flight, expectedMinutes }) => {
    expect(Math.abs(calculateNightMinutes(flight) - expectedMinutes)).toBeLessThanOrEqual(1);
  });

  it('handles a flight that returns to its departure airport', () => {
    expect(calculateNightMinutes(createCircuit('2027-01-10T22:00Z', '2027-01-10T23:10Z'))).toBe(70);
  });

  it.each(['2027-01-10T21:00Z', '2027-01-11T22:01Z', 'invalid'])(
    'rejects the on-block time %s',
    (onBlock) => {
      expect(() => calculateNightMinutes(createCircuit('2027-01-10T22:00Z', onBlock))).toThrow(RangeError);
    },
  );
});

describe('calculateLightSegments', () => {
  it('starts the night at civil dusk', () => {
    const flight = createCircuit('2027-01-10T15:00Z', '2027-01-10T18:00Z');
    const segments = calculateLightSegments(flight);
    const { civilDusk } = getSunTimes(flight.offBlock, LONDON);
    expect(segments.map(({ phase }) => phase)).toEqual(['day', 'twilight', 'night']);
    expect(Math.abs(Number(segments[2]?.from) - Number(civilDusk))).toBeLessThan(60_000);
  });
});

describe('getSunTimes', () => {
  it('reports polar night without a sunrise', () => {
    expect(getSunTimes(new Date('2026-12-21T12:00Z'), { lat: 78.2, lon: 15.5 })).toMatchObject({
      sunrise: undefined,
      isPolarNight: true,
    });
  });
});
