import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

export type AirportRow = Record<
  | 'id'
  | 'ident'
  | 'type'
  | 'name'
  | 'latitude_deg'
  | 'longitude_deg'
  | 'elevation_ft'
  | 'iso_country'
  | 'municipality'
  | 'scheduled_service'
  | 'icao_code'
  | 'iata_code'
  | 'gps_code'
  | 'local_code'
  | 'keywords',
  string
>;

export type RunwayRow = Record<
  | 'airport_ref'
  | 'length_ft'
  | 'width_ft'
  | 'surface'
  | 'closed'
  | `${'le' | 'he'}_${'ident' | 'latitude_deg' | 'longitude_deg' | 'heading_degT'}`,
  string
>;

export type FrequencyRow = Record<'airport_ref' | 'type' | 'description' | 'frequency_mhz', string>;

export interface SourceAirport {
  icao: string;
  row: AirportRow;
  runwayRows: RunwayRow[];
  frequencyRows: FrequencyRow[];
}

export const ICAO_PATTERN = /^[A-Z]{4}$/;

function readCsv<Row>(directory: string, fileName: string): Row[] {
  return parse<Row>(readFileSync(join(directory, fileName)), { columns: true, bom: true });
}

function groupByAirport<Row extends { airport_ref: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.airport_ref, [...(groups.get(row.airport_ref) ?? []), row]);
  return groups;
}

export function isScheduled(row: AirportRow): boolean {
  return row.scheduled_service === 'yes';
}

function isIncluded(row: AirportRow): boolean {
  if (!row.type.endsWith('_airport')) return false;
  return ICAO_PATTERN.test(row.icao_code) || row.type !== 'small_airport' || isScheduled(row);
}

/** Decides between rows with the same code: the official code wins, then scheduled service. */
function getCodePriority(row: AirportRow): number {
  return (ICAO_PATTERN.test(row.icao_code) ? 2 : 0) + (isScheduled(row) ? 1 : 0);
}

/** Reads the OurAirports CSV files in `directory` and returns one airport per four-letter code. */
export function readSourceAirports(directory: string): SourceAirport[] {
  const runwayRows = groupByAirport(readCsv<RunwayRow>(directory, 'runways.csv'));
  const frequencyRows = groupByAirport(readCsv<FrequencyRow>(directory, 'airport-frequencies.csv'));
  const rowByIcao = new Map<string, AirportRow>();
  for (const row of readCsv<AirportRow>(directory, 'airports.csv').filter(isIncluded)) {
    const icao = [row.icao_code, row.gps_code, row.ident].find((code) => ICAO_PATTERN.test(code));
    if (!icao) continue;
    const duplicate = rowByIcao.get(icao);
    if (!duplicate || getCodePriority(row) > getCodePriority(duplicate)) rowByIcao.set(icao, row);
  }
  return [...rowByIcao].map(([icao, row]) => ({
    icao,
    row,
    runwayRows: runwayRows.get(row.id) ?? [],
    frequencyRows: frequencyRows.get(row.id) ?? [],
  }));
}

/** Removes the table's separators from free text. */
export function sanitizeField(text: string): string {
  return text.replace(/[|;]/g, ',').replace(/\s+/g, ' ').trim();
}

export function formatCoordinate(degrees: number, decimalCount: number): string {
  return String(Number(degrees.toFixed(decimalCount)));
}
