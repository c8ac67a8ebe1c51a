import { getPosition, getTimes } from 'suncalc';

import type { Position } from '../airports/types';

// suncalc adds this constant refraction to every altitude below the horizon.
const REFRACTION_BELOW_HORIZON_DEG = 0.484;
const SUNSET_ALTITUDE_DEG = -0.833;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

export type LightPhase = 'day' | 'twilight' | 'night';

/** An event that does not occur on that day, at high latitudes, is undefined. */
export interface SunTimes {
  civilDawn?: Date;
  sunrise?: Date;
  sunset?: Date;
  civilDusk?: Date;
  isPolarDay: boolean;
  isPolarNight: boolean;
}

/** Returns the events of the local solar day that contains `time`. */
export function getSunTimes(time: Date, position: Position): SunTimes {
  const times = getTimes(time, position.lat, position.lon);
  return {
    civilDawn: times.dawn ?? undefined,
    sunrise: times.sunrise ?? undefined,
    sunset: times.sunset ?? undefined,
    civilDusk: times.dusk ?? undefined,
    isPolarDay: times.alwaysUp === true,
    isPolarNight: times.alwaysDown === true,
  };
}

/** Geometric altitude of the sun's centre in degrees: exact below the horizon, up to 0.5° low above it. */
function getSunAltitude(time: Date, position: Position): number {
  return getPosition(time, position.lat, position.lon).altitude - REFRACTION_BELOW_HORIZON_DEG;
}

export function getLightPhase(time: Date, position: Position): LightPhase {
  const altitudeDeg = getSunAltitude(time, position);
  if (altitudeDeg < CIVIL_TWILIGHT_ALTITUDE_DEG) return 'night';
  return altitudeDeg < SUNSET_ALTITUDE_DEG ? 'twilight' : 'day';
}

/** True between the end of evening civil twilight and the start of morning civil twilight. */
export function isNight(time: Date, position: Position): boolean {
  return getLightPhase(time, position) === 'night';
}
