import { toDegrees, toRadians } from '../airports/geometry';
import type { Position } from '../airports/types';
import { MINUTE_MS } from '../time/format';
import { getLightPhase, type LightPhase } from './sun';

export interface NightFlight {
  departure: Position;
  arrival: Position;
  offBlock: Date;
  onBlock: Date;
}

export interface LightSegment {
  phase: LightPhase;
  from: Date;
  to: Date;
  minutes: number;
}

type Vector = [x: number, y: number, z: number];

const MAX_BLOCK_MINUTES = 24 * 60;

function toUnitVector({ lat, lon }: Position): Vector {
  const cosLat = Math.cos(toRadians(lat));
  return [cosLat * Math.cos(toRadians(lon)), cosLat * Math.sin(toRadians(lon)), Math.sin(toRadians(lat))];
}

/** Returns a function from the fraction flown, 0 to 1, to the position on the great circle. */
function createTrack(departure: Position, arrival: Position): (fraction: number) => Position {
  const [startX, startY, startZ] = toUnitVector(departure);
  const [endX, endY, endZ] = toUnitVector(arrival);
  const angle = Math.acos(Math.max(-1, Math.min(1, startX * endX + startY * endY + startZ * endZ)));
  if (angle < 1e-6) return () => departure;
  return (fraction) => {
    const startWeight = Math.sin((1 - fraction) * angle);
    const endWeight = Math.sin(fraction * angle);
    const x = startWeight * startX + endWeight * endX;
    const y = startWeight * startY + endWeight * endY;
    const z = startWeight * startZ + endWeight * endZ;
    return { lat: toDegrees(Math.atan2(z, Math.sqrt(x * x + y * y))), lon: toDegrees(Math.atan2(y, x)) };
  };
}

/**
 * Divides the block time into day, civil twilight and night, flying the great circle at constant speed and
 * sampling the middle of each minute. Throws a RangeError unless the block time is from 0 to 24 hours.
 */
export function calculateLightSegments({
  departure,
  arrival,
  offBlock,
  onBlock,
}: NightFlight): LightSegment[] {
  const blockMinutes = Math.round((onBlock.getTime() - offBlock.getTime()) / MINUTE_MS);
  if (!(blockMinutes >= 0 && blockMinutes <= MAX_BLOCK_MINUTES)) {
    throw new RangeError(
      `onBlock - offBlock must be 0 to ${MAX_BLOCK_MINUTES} minutes, but is ${blockMinutes}`,
    );
  }
  const getPosition = createTrack(departure, arrival);
  const getTime = (minute: number): Date => new Date(offBlock.getTime() + minute * MINUTE_MS);
  const segments: LightSegment[] = [];
  let segment: LightSegment | undefined;
  for (let minute = 0; minute < blockMinutes; minute++) {
    const phase = getLightPhase(getTime(minute + 0.5), getPosition((minute + 0.5) / blockMinutes));
    if (segment?.phase !== phase) {
      if (segment) segment.to = getTime(minute);
      segment = { phase, from: getTime(minute), to: onBlock, minutes: 0 };
      segments.push(segment);
    }
    segment.minutes++;
  }
  return segments;
}

export function sumNightMinutes(segments: LightSegment[]): number {
  return segments.reduce((total, { phase, minutes }) => total + (phase === 'night' ? minutes : 0), 0);
}

/** Returns the minutes between evening and morning civil twilight; throws like `calculateLightSegments`. */
export function calculateNightMinutes(flight: NightFlight): number {
  return sumNightMinutes(calculateLightSegments(flight));
}
