import { calculateDistanceKm, EARTH_RADIUS_KM, toDegrees } from './geometry';
import { splitSearchWords } from './searchWords';
import { AIRPORT_TABLE, findAirportByIcao, getAirportAt, ICAO_LENGTH } from './table';
import type { Airport, Position } from './types';

export const NEARBY_RADIUS_KM = 150;
const MAX_QUERY_LENGTH = 100;

export interface NearbyAirport {
  airport: Airport;
  distanceKm: number;
}

const airportByAlternateCode = new Map<string, Airport | undefined>();

function findAirportByAlternateCode(code: string): Airport | undefined {
  if (!airportByAlternateCode.has(code)) {
    const { alternateCodes } = AIRPORT_TABLE;
    const key = ` ${code}=`;
    const keyOffset = alternateCodes.indexOf(key);
    const icaoOffset = keyOffset + key.length;
    const icao = keyOffset < 0 ? '' : alternateCodes.slice(icaoOffset, icaoOffset + ICAO_LENGTH);
    airportByAlternateCode.set(code, findAirportByIcao(icao));
  }
  return airportByAlternateCode.get(code);
}

/**
 * Finds an airport, military ones included, by ICAO code, IATA code, former ICAO code or FAA identifier,
 * in that order of precedence. Case and surrounding spaces are ignored.
 */
export function findAirport(code: string): Airport | undefined {
  const normalizedCode = code.trim().toUpperCase();
  if (!/^[A-Z0-9]{3,4}$/.test(normalizedCode)) return undefined;
  return findAirportByIcao(normalizedCode) ?? findAirportByAlternateCode(normalizedCode);
}

/** Picks the word to scan for: the longest one, except that "airport" occurs in almost every line. */
function selectScanWord(words: string[]): string {
  const getSelectivity = (word: string): number => ('airport'.startsWith(word) ? 0 : word.length);
  return words.reduce((best, word) => (getSelectivity(word) > getSelectivity(best) ? word : best));
}

/**
 * Finds civil airports in which every query word starts a code or a word of the name or city.
 * An exact code comes first; the rest keep the table's order, which puts large airports first.
 */
export function searchAirports(query: string, limit = 30): Airport[] {
  const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0 || limit < 1) return [];

  const exactMatch = findAirport(query);
  const results = exactMatch && !exactMatch.isMilitary ? [exactMatch] : [];
  const { searchText } = AIRPORT_TABLE;
  const prefixes = words.map((word) => ` ${word}`);
  const scanPrefix = ` ${selectScanWord(words)}`;

  let offset = searchText.indexOf(scanPrefix);
  while (offset >= 0 && results.length < limit) {
    const lineEnd = searchText.indexOf('\n', offset);
    const line = searchText.slice(searchText.lastIndexOf('\n', offset) + 1, lineEnd);
    if (prefixes.every((prefix) => line.includes(prefix))) {
      const airport = findAirportByIcao(line.slice(1, 1 + ICAO_LENGTH).toUpperCase());
      if (airport && airport !== exactMatch) results.push(airport);
    }
    offset = searchText.indexOf(scanPrefix, lineEnd);
  }
  return results;
}

/** Returns the civil airports within NEARBY_RADIUS_KM of `position`, nearest first. */
export function listNearbyAirports(position: Position): NearbyAirport[] {
  const maxLatDifference = toDegrees(NEARBY_RADIUS_KM / EARTH_RADIUS_KM);
  const nearbyAirports: NearbyAirport[] = [];
  AIRPORT_TABLE.airports.forEach((row, rowIndex) => {
    // The latitude follows the ICAO code, so most rows are rejected without being split.
    const lat = parseFloat(row.slice(ICAO_LENGTH + 1, ICAO_LENGTH + 10));
    if (Math.abs(lat - position.lat) > maxLatDifference) return;
    const airport = getAirportAt(rowIndex);
    if (airport.isMilitary) return;
    const distanceKm = calculateDistanceKm(position, airport);
    if (distanceKm <= NEARBY_RADIUS_KM) nearbyAirports.push({ airport, distanceKm });
  });
  return nearbyAirports.sort((first, second) => first.distanceKm - second.distanceKm);
}
