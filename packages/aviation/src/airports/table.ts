import airportData from '../../data/airports.json';
import { METERS_PER_FOOT } from './geometry';
import type { Airport, AirportSize, Frequency, FrequencyUse, Runway, RunwayEnd } from './types';

/** The content of data/airports.json; docs/airports.md defines the fields. */
export interface AirportTable {
  airports: string[];
  runways: string[];
  frequencies: string[];
  icaoCodes: string;
  alternateCodes: string;
  searchText: string;
}

export const AIRPORT_TABLE: AirportTable = airportData;
export const ICAO_LENGTH = 4;

const SIZES: Record<string, AirportSize> = { L: 'large', M: 'medium', S: 'small' };

const rowIndexByIcao = new Map<string, number>();
const airportByRowIndex = new Map<number, Airport>();

/** Returns -1 for an unknown code. One string scan per code is faster than indexing the whole table first. */
function findRowIndex(icao: string): number {
  if (icao.length !== ICAO_LENGTH) return -1;
  let rowIndex = rowIndexByIcao.get(icao);
  if (rowIndex === undefined) {
    // The space before each code is left out of the search, which would stop at every one.
    const offset = icao.includes(' ') ? -1 : AIRPORT_TABLE.icaoCodes.indexOf(icao);
    rowIndex = offset < 0 ? -1 : (offset - 1) / (ICAO_LENGTH + 1);
    rowIndexByIcao.set(icao, rowIndex);
  }
  return rowIndex;
}

function parseOptionalNumber(field: string | undefined, factor = 1): number | undefined {
  return field ? Number(field) * factor : undefined;
}

function parseAirport(row: string): Airport {
  const [icao = '', lat, lon, iata, name = '', city, country = '', elevationFt, ...remainingFields] =
    row.split('|');
  const [timeZone = '', variation, size = '', flags = ''] = remainingFields;
  return {
    icao,
    iata: iata || undefined,
    name,
    city: city || undefined,
    country,
    lat: Number(lat),
    lon: Number(lon),
    elevationFt: parseOptionalNumber(elevationFt),
    timeZone,
    magneticVariationDeg: Number(variation),
    size: SIZES[size] ?? 'small',
    isMilitary: flags.includes('M'),
    hasAtis: flags.includes('A'),
  };
}

function parseRunwayEnd(field: string): RunwayEnd {
  const [ident = '', heading, lat, lon] = field.split(',');
  const position = lat && lon ? { lat: Number(lat), lon: Number(lon) } : undefined;
  return { ident, headingTrue: Number(heading), position };
}

function parseRunway(record: string): Runway {
  const [lengthFt, widthFt, surface, flags, ...ends] = record.split('|');
  return {
    ends: ends.map(parseRunwayEnd),
    lengthM: parseOptionalNumber(lengthFt, METERS_PER_FOOT),
    widthM: parseOptionalNumber(widthFt, METERS_PER_FOOT),
    surface: surface || undefined,
    isHeadingEstimated: flags === 'E',
  };
}

function parseFrequency(record: string): Frequency {
  const [use, mhz, description = ''] = record.split('|');
  return { use: use as FrequencyUse, mhz: Number(mhz), description };
}

function listRecords(column: string[], icao: string): string[] {
  const records = column[findRowIndex(icao)];
  return records ? records.split(';') : [];
}

/** Returns the same object for the same row on every call. */
export function getAirportAt(rowIndex: number): Airport {
  const airport = airportByRowIndex.get(rowIndex) ?? parseAirport(AIRPORT_TABLE.airports[rowIndex] ?? '');
  airportByRowIndex.set(rowIndex, airport);
  return airport;
}

/** Whether `code` is the current ICAO code of an airport. */
export function isIcaoAirport(code: string): boolean {
  return findRowIndex(code) >= 0;
}

export function findAirportByIcao(icao: string): Airport | undefined {
  const rowIndex = findRowIndex(icao);
  return rowIndex < 0 ? undefined : getAirportAt(rowIndex);
}

/** Returns the open runways, longest first. */
export function listRunways(icao: string): Runway[] {
  return listRecords(AIRPORT_TABLE.runways, icao).map(parseRunway);
}

export function listFrequencies(icao: string): Frequency[] {
  return listRecords(AIRPORT_TABLE.frequencies, icao).map(parseFrequency);
}
