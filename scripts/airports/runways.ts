import {
  calculateBearing,
  calculateDistanceKm,
  getAngleBetween,
  normalizeDirection,
} from '../../packages/aviation/src/airports/geometry';
import type { Position } from '../../packages/aviation/src/airports/types';
import { formatCoordinate, type RunwayRow } from './source';

const MAX_END_DISTANCE_KM = 10;
const MIN_RUNWAY_LENGTH_KM = 0.1;
/** Idents are rounded, offset between parallel runways, and lag behind the variation. */
const MAX_IDENT_DEVIATION_DEG = 30;
const MAX_SOURCE_DISAGREEMENT_DEG = 5;

const SURFACES: [RegExp, string][] = [
  [/^(asp|bit|tar|mac|blacktop)/i, 'Asphalt'],
  [/^(con|cem)/i, 'Concrete'],
  [/^(pem|pav|hard|sealed)/i, 'Paved'],
  [/^(gra?ss|grs|turf|sod)/i, 'Grass'],
  [/^(grav|gvl|grv)/i, 'Gravel'],
  [/^(gre|dirt|earth|sand?|clay?|lat|cor|unp|soil)/i, 'Unpaved'],
  [/^(ice|sno)/i, 'Snow or ice'],
];

interface SourceEnd {
  ident?: string;
  statedHeading?: number;
  position?: Position;
}

/** Returns undefined for helipad, water and compass-point idents. */
function normalizeIdent(ident: string): string | undefined {
  const [, number, suffix = ''] = /^0?(\d{1,2})([LCR]?T?)$/.exec(ident.trim().toUpperCase()) ?? [];
  return number && Number(number) >= 1 && Number(number) <= 36 ? number.padStart(2, '0') + suffix : undefined;
}

function readEnd(row: RunwayRow, prefix: 'le' | 'he', airportPosition: Position): SourceEnd {
  const position = {
    lat: parseFloat(row[`${prefix}_latitude_deg`]),
    lon: parseFloat(row[`${prefix}_longitude_deg`]),
  };
  const statedHeading = row[`${prefix}_heading_degT`];
  return {
    ident: normalizeIdent(row[`${prefix}_ident`]),
    statedHeading: statedHeading ? Number(statedHeading) : undefined,
    position: calculateDistanceKm(airportPosition, position) <= MAX_END_DISTANCE_KM ? position : undefined,
  };
}

/** The stated heading is sometimes magnetic, so the bearing between the ends takes precedence. */
function resolveHeading(
  ident: string,
  end: SourceEnd,
  oppositeEnd: SourceEnd,
  variationDeg: number,
): { heading: number; source: 'coordinates' | 'stated' | 'estimated' } {
  const estimate = parseInt(ident, 10) * 10 + (ident.endsWith('T') ? 0 : variationDeg);
  const isPlausible = (heading: number): boolean =>
    getAngleBetween(heading, estimate) <= MAX_IDENT_DEVIATION_DEG;
  const stated = end.statedHeading;

  if (
    end.position &&
    oppositeEnd.position &&
    calculateDistanceKm(end.position, oppositeEnd.position) >= MIN_RUNWAY_LENGTH_KM
  ) {
    const bearing = calculateBearing(end.position, oppositeEnd.position);
    const isConfirmed =
      stated !== undefined &&
      getAngleBetween(bearing, stated) <= MAX_SOURCE_DISAGREEMENT_DEG &&
      getAngleBetween(bearing, estimate) < 90;
    if (isPlausible(bearing) || isConfirmed) return { heading: bearing, source: 'coordinates' };
  }
  if (stated !== undefined && isPlausible(stated)) return { heading: stated, source: 'stated' };
  return { heading: estimate, source: 'estimated' };
}

function formatEnd({ ident, position }: SourceEnd, heading: number, hasPosition: boolean): string {
  const coordinates = hasPosition && position ? [position.lat, position.lon] : [];
  return [
    ident,
    normalizeDirection(Math.round(heading)) || 360,
    ...coordinates.map((degrees) => formatCoordinate(degrees, 5)),
  ].join(',');
}

function formatRunway(row: RunwayRow, airportPosition: Position, variationDeg: number): string[] {
  const lowEnd = readEnd(row, 'le', airportPosition);
  const highEnd = readEnd(row, 'he', airportPosition);
  const [end, oppositeEnd] = lowEnd.ident ? [lowEnd, highEnd] : [highEnd, lowEnd];
  if (!end.ident) return [];

  const { heading, source } = resolveHeading(end.ident, end, oppositeEnd, variationDeg);
  const hasPosition = source === 'coordinates';
  const fields = [
    Number(row.length_ft) || '',
    Number(row.width_ft) || '',
    SURFACES.find(([pattern]) => pattern.test(row.surface.trim()))?.[1] ?? '',
    source === 'estimated' ? 'E' : '',
    formatEnd(end, heading, hasPosition),
  ];
  // An opposite ident that is not the reciprocal is a typing error, whose heading would mislead.
  const identAngle = getAngleBetween(
    parseInt(end.ident, 10) * 10,
    parseInt(oppositeEnd.ident ?? '', 10) * 10,
  );
  if (identAngle >= 180 - MAX_IDENT_DEVIATION_DEG)
    fields.push(formatEnd(oppositeEnd, heading + 180, hasPosition));
  return [fields.join('|')];
}

/** Returns one record per open land runway, longest first. */
export function formatRunways(rows: RunwayRow[], airportPosition: Position, variationDeg: number): string[] {
  return rows
    .filter((row) => row.closed !== '1' && !/^wat/i.test(row.surface))
    .sort((first, second) => Number(second.length_ft) - Number(first.length_ft))
    .flatMap((row) => formatRunway(row, airportPosition, variationDeg));
}
