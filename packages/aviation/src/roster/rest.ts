import { type Duty, getDutyStart, getMinutesBetween, isWorkingType, sortDuties } from './duty';

const MIN_HOME_REST_MIN = 12 * 60;
const MIN_AWAY_REST_MIN = 10 * 60;

/** `short` is under the minimum; `shorter_than_duty` meets it but is shorter than the preceding duty. */
export type RestStatus = 'sufficient' | 'shorter_than_duty' | 'short' | 'overlap';

export interface Rest {
  startAt: Date;
  endAt: Date;
  /** Negative when the duties overlap. */
  minutes: number;
  minimumMinutes: number;
  precedingDutyMinutes: number;
  status: RestStatus;
  /** ICAO code of the last arrival, or of the home base before any flight. */
  location: string;
  isAtHomeBase: boolean;
  /** The preceding end or the following report time is an estimate. */
  isEstimated: boolean;
}

function getRestStatus(minutes: number, minimumMinutes: number, precedingDutyMinutes: number): RestStatus {
  if (minutes < 0) return 'overlap';
  if (minutes < minimumMinutes) return 'short';
  return minutes < precedingDutyMinutes ? 'shorter_than_duty' : 'sufficient';
}

/**
 * Returns the rest before each working duty, by duty id. Days off and leave count as rest. The first
 * duty has no entry, nor has one that starts as the preceding one ends and so continues it.
 */
export function calculateRests(duties: readonly Duty[], homeBase: string): Map<string, Rest> {
  const rests = new Map<string, Rest>();
  let location = homeBase;
  let preceding: { startAt: Date; duty: Duty } | undefined;

  for (const duty of sortDuties(duties.filter(({ type }) => isWorkingType(type)))) {
    const endAt = getDutyStart(duty);
    const minutes = preceding ? getMinutesBetween(preceding.duty.endAt, endAt) : Infinity;
    if (preceding && minutes !== 0) {
      const isAtHomeBase = location === homeBase;
      const minimumMinutes = isAtHomeBase ? MIN_HOME_REST_MIN : MIN_AWAY_REST_MIN;
      // A day of reserve is not 24 hours of work.
      const precedingDutyMinutes = preceding.duty.isAllDay
        ? 0
        : getMinutesBetween(preceding.startAt, preceding.duty.endAt);
      rests.set(duty.id, {
        startAt: preceding.duty.endAt,
        endAt,
        minutes,
        minimumMinutes,
        precedingDutyMinutes,
        status: getRestStatus(minutes, minimumMinutes, precedingDutyMinutes),
        location,
        isAtHomeBase,
        isEstimated: preceding.duty.isEndEstimated || duty.isReportEstimated,
      });
    }
    if (!preceding || duty.endAt > preceding.duty.endAt) {
      preceding = { startAt: preceding && minutes <= 0 ? preceding.startAt : endAt, duty };
    }
    location = duty.sectors[duty.sectors.length - 1]?.arr ?? location;
  }
  return rests;
}
