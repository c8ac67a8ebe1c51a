import { METERS_PER_FOOT } from '../airports/geometry';
import type { Pressure, Visibility } from './types';

export const METERS_PER_STATUTE_MILE = 1609.344;
export const HECTOPASCALS_PER_INCH = 33.8639;

export interface UnitPreferences {
  pressureUnit: 'hpa' | 'inhg';
  temperatureUnit: 'celsius' | 'fahrenheit';
  visibilityUnit: 'metric' | 'statute_miles';
  runwayLengthUnit: 'meters' | 'feet';
}

const MILE_FRACTIONS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** Rounds to an integer with thousands separators: "3,500". */
export function formatThousands(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatPressure({ hectopascals }: Pressure, unit: UnitPreferences['pressureUnit']): string {
  // QNH is rounded down to a whole hectopascal; the margin keeps 30.15 inHg (1020.997) at 1021.
  return unit === 'hpa'
    ? `${Math.floor(hectopascals + 0.05)} hPa`
    : `${(hectopascals / HECTOPASCALS_PER_INCH).toFixed(2)} inHg`;
}

export function convertTemperature(celsius: number, units: UnitPreferences): number {
  return Math.round(units.temperatureUnit === 'celsius' ? celsius : celsius * 1.8 + 32);
}

export function formatTemperature(celsius: number, units: UnitPreferences): string {
  return `${convertTemperature(celsius, units)} °${units.temperatureUnit === 'celsius' ? 'C' : 'F'}`.replace(
    '-',
    '−',
  );
}

// Converted visibility is rounded down, so that it never reads better than reported.
function formatMiles(meters: number): string {
  const eighths = Math.floor((meters / METERS_PER_STATUTE_MILE) * 8 + 0.05);
  if (eighths === 0) return meters < 90 ? '0 SM' : '1/16 SM';
  const wholeMiles = Math.floor(eighths / 8);
  return `${wholeMiles || ''}${wholeMiles >= 3 ? '' : MILE_FRACTIONS[eighths % 8]} SM`;
}

function formatMeters(meters: number): string {
  if (meters >= 5000) return `${Math.floor(meters / 1000)} km`;
  return `${formatThousands(Number.isInteger(meters) ? meters : Math.floor(meters / 100) * 100)} m`;
}

/** "800 m", "10+ km", "1½ SM" or "<¼ SM" */
export function formatVisibility({ meters, bound }: Visibility, units: UnitPreferences): string {
  const distance = units.visibilityUnit === 'statute_miles' ? formatMiles(meters) : formatMeters(meters);
  if (bound === 'above') return distance.replace(' ', '+ ');
  return bound === 'below' && distance !== '0 SM' ? `<${distance}` : distance;
}

export function formatRunwayLength(meters: number, units: UnitPreferences): string {
  return units.runwayLengthUnit === 'meters'
    ? `${formatThousands(meters)} m`
    : `${formatThousands(meters / METERS_PER_FOOT)} ft`;
}
