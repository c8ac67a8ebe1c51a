import { findAirport } from '../airports';
import { DUTY_TYPE_LABELS, type DutyDetails, getRouteCodes } from './duty';

/** Returns the IATA code that rosters use, or the ICAO code of an airport without one. */
export function getRosterCode(icao: string): string {
  return findAirport(icao)?.iata ?? icao;
}

/** "LGW–ALC–LGW" for a duty with sectors, otherwise the name of its type. */
export function formatDutyName({ type, sectors }: DutyDetails): string {
  return sectors.length > 0 ? getRouteCodes(sectors).map(getRosterCode).join('–') : DUTY_TYPE_LABELS[type];
}
