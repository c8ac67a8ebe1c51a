import { findAirport, MINUTE_MS } from '../src';

/** Night minutes computed independently with astronomy-engine 2.1.19: sun centre below −6°, no refraction. */
const CASES: [
  departure: string,
  arrival: string,
  offBlock: string,
  blockMinutes: number,
  nightMinutes: number,
][] = [
  ['EDDF', 'LEMG', '2026-03-20T17:00Z', 180, 83],
  ['KJFK', 'EGLL', '2026-06-21T23:30Z', 420, 213],
  ['KLAX', 'YSSY', '2026-01-15T06:30Z', 900, 654],
  ['RJTT', 'PHNL', '2026-09-10T12:00Z', 440, 301],
  ['OMDB', 'KSFO', '2026-12-21T04:30Z', 960, 367],
  ['ENTC', 'ENSB', '2026-06-21T22:00Z', 100, 0],
];

export const NIGHT_CASES = CASES.map(([departure, arrival, offBlock, blockMinutes, expectedMinutes]) => ({
  route: `${departure}-${arrival}`,
  flight: {
    departure: findAirport(departure)!,
    arrival: findAirport(arrival)!,
    offBlock: new Date(offBlock),
    onBlock: new Date(Date.parse(offBlock) + blockMinutes * MINUTE_MS),
  },
  expectedMinutes,
}));
