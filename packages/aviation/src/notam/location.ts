import { type Airport, findAirport, type Position } from '../airports';
import { findPosition } from './qLine';
import type { DecodedNotam } from './types';

const FAA_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

/**
 * Returns the airport that `location` names in `notam`. A three-character location is an FAA identifier,
 * and an en-route notice names its FIR, which can share its code with an airport.
 */
export function findNotamAirport(notam: DecodedNotam, location: string): Airport | undefined {
  if (location.length === 3) {
    const candidates = [findAirport(`K${location}`), findAirport(location)];
    return candidates.find((airport) => airport && FAA_COUNTRIES.includes(airport.country));
  }
  return isFirLocation(notam, location) ? undefined : findAirport(location);
}

export function isFirLocation({ qLine }: DecodedNotam, location: string): boolean {
  return qLine?.scope === undefined ? false : !qLine.scope.includes('A') && qLine.fir === location;
}

/** Returns the position at which sunrise and sunset in the schedule of `notam` apply. */
export function findNotamPosition(notam: DecodedNotam): Position | undefined {
  const location = notam.locations[0];
  return (
    notam.qLine?.center ??
    findPosition(notam.text) ??
    (location === undefined ? undefined : findNotamAirport(notam, location))
  );
}
