import { writeFileSync } from 'node:fs';

import { find as findTimeZones } from 'geo-tz/all';
import { magvar } from 'magvar';

import { splitSearchWords } from '../../packages/aviation/src/airports/searchWords';
import type { AirportTable } from '../../packages/aviation/src/airports/table';
import { formatFrequencies } from './frequencies';
import { isMilitary } from './military';
import overrides from './overrides.json';
import { formatRunways } from './runways';
import {
  formatCoordinate,
  ICAO_PATTERN,
  isScheduled,
  readSourceAirports,
  sanitizeField,
  type SourceAirport,
} from './source';

const OUTPUT_URL = new URL('../../packages/aviation/data/airports.json', import.meta.url);
const SIZE_RANKS = ['large_airport', 'medium_airport', 'small_airport'];
const US_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

interface TableEntry extends SourceAirport {
  record: string;
  runways: string[];
  frequencies: string[];
}

function createEntry(source: SourceAirport): TableEntry {
  const { icao, row } = source;
  const position = { lat: Number(row.latitude_deg), lon: Number(row.longitude_deg) };
  const variationDeg = magvar(position.lat, position.lon);
  const frequencies = formatFrequencies(source.frequencyRows);
  const hasAtis =
    US_COUNTRY_CODES.includes(row.iso_country) && source.frequencyRows.some(({ type }) => /ATIS/i.test(type));
  const record = [
    icao,
    formatCoordinate(position.lat, 4),
    formatCoordinate(position.lon, 4),
    /^[A-Z]{3}$/.test(row.iata_code) ? row.iata_code : '',
    sanitizeField(row.name),
    sanitizeField(row.municipality),
    row.iso_country,
    row.elevation_ft,
    // Xinjiang has a second, unofficial zone; flights run on Beijing time.
    row.iso_country === 'CN' ? 'Asia/Shanghai' : findTimeZones(position.lat, position.lon)[0],
    Math.round(variationDeg),
    row.type.charAt(0).toUpperCase(),
    (isMilitary(source) ? 'M' : '') + (hasAtis ? 'A' : ''),
  ].join('|');
  return {
    ...source,
    record,
    frequencies,
    runways: formatRunways(source.runwayRows, position, variationDeg),
  };
}

/** The source has no traffic figures, so total runway length orders airports of the same class. */
function compareImportance(first: TableEntry, second: TableEntry): number {
  const sumLengths = ({ runways }: TableEntry): number =>
    runways.reduce((total, record) => total + (parseInt(record, 10) || 0), 0);
  return (
    SIZE_RANKS.indexOf(first.row.type) - SIZE_RANKS.indexOf(second.row.type) ||
    Number(isScheduled(second.row)) - Number(isScheduled(first.row)) ||
    sumLengths(second) - sumLengths(first) ||
    first.icao.localeCompare(second.icao)
  );
}

function formatAlternateCodes(entries: TableEntry[]): string {
  const icaoCodes = new Set(entries.map(({ icao }) => icao));
  const icaoByCode = new Map<string, string>();
  const addCode = (code: string, icao: string): void => {
    if (/^[A-Z0-9]{3,4}$/.test(code) && !icaoCodes.has(code) && !icaoByCode.has(code))
      icaoByCode.set(code, icao);
  };
  for (const { icao, row } of entries) addCode(row.iata_code, icao);
  for (const [code, icao] of Object.entries(overrides.aliases)) addCode(code, icao);
  for (const { icao, row } of entries) {
    for (const code of [row.ident, row.gps_code]) if (ICAO_PATTERN.test(code)) addCode(code, icao);
    if (US_COUNTRY_CODES.includes(row.iso_country)) addCode(row.local_code, icao);
  }
  return [...icaoByCode].map(([code, icao]) => ` ${code}=${icao}`).join('');
}

function formatSearchLine({ icao, row }: TableEntry): string {
  // Keywords hold local spellings and the city served, such as "München" or "Tokyo" for Narita.
  const keywords = row.type === 'large_airport' ? row.keywords : '';
  const words = splitSearchWords([icao, row.iata_code, row.name, row.municipality, keywords].join(' '));
  return ` ${[...new Set(words)].join(' ')}\n`;
}

function buildTable(sourceDirectory: string): AirportTable {
  const entries = readSourceAirports(sourceDirectory).map(createEntry).sort(compareImportance);
  return {
    airports: entries.map(({ record }) => record),
    runways: entries.map(({ runways }) => runways.join(';')),
    frequencies: entries.map(({ frequencies }) => frequencies.join(';')),
    icaoCodes: entries.map(({ icao }) => ` ${icao}`).join(''),
    alternateCodes: formatAlternateCodes(entries),
    searchText: entries
      .filter((entry) => !isMilitary(entry))
      .map(formatSearchLine)
      .join(''),
  };
}

const sourceDirectory = process.argv[2];
if (!sourceDirectory) {
  console.error('Usage: npm run generate -- <directory with the OurAirports CSV files>');
  process.exit(2);
}
const table = buildTable(sourceDirectory);
writeFileSync(OUTPUT_URL, `${JSON.stringify(table, null, 1)}\n`);
console.log(`Wrote ${table.airports.length} airports.`);
