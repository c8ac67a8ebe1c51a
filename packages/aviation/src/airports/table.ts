import { METERS_PER_FOOT } from './geometry';
import type { Airport, AirportSize, Frequency, FrequencyUse, Runway, RunwayEnd } from './types';

/** The content of data/airports.json; docs/airports.md defines the fields. */
export interface AirportTable {
  airports: string[];
  runways: string[];
  frequencies: string[];
  alternateCodes: string;
  searchText: string;
}

const SIZES: Record<string, AirportSize> = { L: 'large', M: 'medium', S: 'small' };

let table: AirportTable | undefined;
let rowIndexByIcao: Map<string, number> | undefined;
const airportByRowIndex = new Map<number, Airport>();

export function loadAirportTable(): AirportTable {
  // An import statement would evaluate the table at startup and make tsc infer its literal type.
  return (table ??= require('../../data/airports.json') as AirportTable);
}

function findRowIndex(icao: string): number | undefined {
  if (!rowIndexByIcao) {
    const indexes = new Map<string, number>();
    loadAirportTable().airports.forEach((row, index) => indexes.set(row.slice(0, 4), index));
    rowIndexByIcao = indexes;
  }
  return rowIndexByIcao.get(icao);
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
  const records = column[findRowIndex(icao) ?? -1];
  return records ? records.split(';') : [];
}

/** Returns the same object for the same airport on every call. */
export function findAirportByIcao(icao: string): Airport | undefined {
  const rowIndex = findRowIndex(icao);
  if (rowIndex === undefined) return undefined;
  const airport =
    airportByRowIndex.get(rowIndex) ?? parseAirport(loadAirportTable().airports[rowIndex] ?? '');
  airportByRowIndex.set(rowIndex, airport);
  return airport;
}

/** Returns the open runways, longest first. */
export function listRunways(icao: string): Runway[] {
  return listRecords(loadAirportTable().runways, icao).map(parseRunway);
}

export function listFrequencies(icao: string): Frequency[] {
  return listRecords(loadAirportTable().frequencies, icao).map(parseFrequency);
}
