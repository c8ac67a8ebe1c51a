import { addCalendarDays, type CalendarDate, getLocalTime } from '../time';
import { doDutiesOverlap, type Duty, type DutyPeriod, getDutyStart, isWorkingType, sortDuties } from './duty';
import { createAllDayPeriod } from './localDays';
import type { Rest } from './rest';

const CHAIN_DAY_COUNT = 7;

export interface ChainLink {
  duty: Duty;
  restBefore: Rest | undefined;
}

/** A duty's share of one day; 0 is the day's first midnight and 1 its last. */
export interface DaySegment {
  duty: Duty;
  startFraction: number;
  endFraction: number;
}

export interface ChainDay {
  date: CalendarDate;
  segments: DaySegment[];
  /** The position of the present moment, on today only. */
  nowFraction: number | undefined;
}

export interface DutyChain {
  days: ChainDay[];
  links: ChainLink[];
}

function getDayFraction(time: Date, { reportAt, endAt }: DutyPeriod): number {
  const fraction = (time.getTime() - reportAt.getTime()) / (endAt.getTime() - reportAt.getTime());
  return Math.min(1, Math.max(0, fraction));
}

function getWholePeriod(duty: Duty): DutyPeriod {
  return { reportAt: getDutyStart(duty), endAt: duty.endAt };
}

/** Lays out today and the next six days of `timeZone`. `rests` is the result of `calculateRests`. */
export function buildDutyChain(
  duties: readonly Duty[],
  rests: ReadonlyMap<string, Rest>,
  now: Date,
  timeZone: string,
): DutyChain {
  const today = getLocalTime(now, timeZone).date;
  const week = createAllDayPeriod(today, addCalendarDays(today, CHAIN_DAY_COUNT - 1), timeZone);
  const weekDuties = sortDuties(duties.filter((duty) => doDutiesOverlap(getWholePeriod(duty), week)));
  const days = Array.from({ length: CHAIN_DAY_COUNT }, (_, offset): ChainDay => {
    const date = addCalendarDays(today, offset);
    const day = createAllDayPeriod(date, date, timeZone);
    const segments = weekDuties
      .filter((duty) => doDutiesOverlap(getWholePeriod(duty), day))
      .map((duty) => ({
        duty,
        startFraction: getDayFraction(getDutyStart(duty), day),
        endFraction: getDayFraction(duty.endAt, day),
      }));
    return { date, segments, nowFraction: offset === 0 ? getDayFraction(now, day) : undefined };
  });
  return { days, links: weekDuties.map((duty) => ({ duty, restBefore: rests.get(duty.id) })) };
}

/**
 * Returns the working duty that is in progress, or else the next one. Of several in progress, the one
 * that reported last wins, as a flight does within a block of reserve days.
 */
export function findCurrentOrNextDuty<Item extends Duty>(
  duties: readonly Item[],
  now: Date,
): Item | undefined {
  const remaining = sortDuties(duties.filter(({ type, endAt }) => isWorkingType(type) && endAt > now));
  return remaining.filter(({ reportAt }) => reportAt <= now).pop() ?? remaining[0];
}
