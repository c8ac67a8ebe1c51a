import fc from 'fast-check';

import { isKnownTimeZone } from '../time';
import { findAirport, listNearbyAirports, searchAirports } from './search';
import { AIRPORT_TABLE, listFrequencies, listRunways } from './table';

const searchCodes = (query: string) => searchAirports(query).map(({ icao }) => icao);

describe('findAirport', () => {
  it.each([
    ['EGLL', 'EGLL'],
    [' lhr ', 'EGLL'],
    ['JFK', 'KJFK'],
    ['SPIM', 'SPJC'],
    ['UNV', 'KUNV'],
  ])('resolves %j to %s', (code, expectedIcao) => {
    expect(findAirport(code)?.icao).toBe(expectedIcao);
  });

  it.each(['', 'ZZZZ', 'L', 'LHR=', 'constructor'])('finds nothing for %j', (code) => {
    expect(findAirport(code)).toBeUndefined();
  });

  it('returns a military airport, flagged', () => {
    expect(findAirport('ETAR')?.isMilitary).toBe(true);
  });
});

describe('searchAirports', () => {
  it.each([
    ['heathrow', 'EGLL'],
    ['FRA', 'EDDF'],
    ['zürich', 'LSZH'],
    ['malaga', 'LEMG'],
    ['tromso', 'ENTC'],
    ['ohare', 'KORD'],
    ['new york', 'KJFK'],
    ['gatwick airp', 'EGKK'],
  ])('ranks the expected airport first for %j', (query, expectedIcao) => {
    expect(searchCodes(query)[0]).toBe(expectedIcao);
  });

  it('lists large airports before smaller ones', () => {
    const codes = searchCodes('london');
    expect(codes.indexOf('EGKK')).toBeLessThan(codes.indexOf('EGKB'));
  });

  it.each(['ETAR', 'ramstein', 'KDOV'])('hides the military airport %j', (query) => {
    expect(searchCodes(query)).toEqual([]);
  });

  it('returns distinct civil airports within the limit for any query', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 4 }), (query) => {
        const results = searchAirports(query, 5);
        expect(new Set(results).size).toBe(results.length);
        expect(results.length).toBeLessThanOrEqual(5);
        expect(results.some(({ isMilitary }) => isMilitary)).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('listNearbyAirports', () => {
  it('lists civil airports within 150 km, nearest first', () => {
    const codes = listNearbyAirports({ lat: 51.47, lon: -0.46 }).map(({ airport }) => airport.icao);
    expect(codes[0]).toBe('EGLL');
    expect(codes).toContain('EGBB');
    expect(codes).not.toContain('EGCC');
    expect(codes).not.toContain('EGVN');
  });
});

describe('airport table', () => {
  it('derives the true heading from the end coordinates', () => {
    const ends = listRunways('BIKF').flatMap((runway) => runway.ends);
    expect(ends.find(({ ident }) => ident === '10')?.headingTrue).toBe(90);
  });

  it('classifies frequencies by use', () => {
    expect(listFrequencies('EGLL')).toContainEqual(expect.objectContaining({ use: 'tower', mhz: 118.5 }));
  });

  it('names only time zones that the app can convert', () => {
    const timeZones = new Set(AIRPORT_TABLE.airports.map((row) => row.split('|')[8] ?? ''));
    expect([...timeZones].filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
  });
});
