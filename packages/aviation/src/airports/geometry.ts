import type { Position } from './types';

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_NAUTICAL_MILE = 1.852;
export const METERS_PER_FOOT = 0.3048;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent direction in [0, 360). */
export function normalizeDirection(directionDeg: number): number {
  return ((directionDeg % 360) + 360) % 360;
}

/** Returns the smaller angle between two directions, in [0, 180]. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  return Math.abs(normalizeDirection(firstDeg - secondDeg + 180) - 180);
}

/** Great-circle distance on a sphere. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function calculateDistanceNm(from: Position, to: Position): number {
  return calculateDistanceKm(from, to) / KM_PER_NAUTICAL_MILE;
}

/** Initial true bearing of the great circle from `from` to `to`, in [0, 360). */
export function calculateBearing(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeDirection(toDegrees(Math.atan2(east, north)));
}
