import { addCalendarDays, getLocalTime } from '../time';
import { type CallOut, type Duty, getMinutesBetween, isStandbyType } from './duty';
import { createAllDayPeriod, getLocalDateRange, getWholeDayRange } from './localDays';

/** Without `title`, the flight duty has the standby's. */
export type CallOutAssignment = Pick<Duty, 'reportAt' | 'endAt' | 'isEndEstimated' | 'sectors'> &
  Partial<Pick<Duty, 'title'>>;

export interface CallOutResult {
  flight: Duty;
  /** New duties for the days of a multi-day standby before the call-out and after the flight. */
  otherDays: Duty[];
}

const FLIGHT_NUMBER_PREFIX = /^Called out for \S+(?: · |$)/;

/** Returns the standby's note from the `title` of a called-out duty. */
export function getStandbyNote(title: string): string {
  return title.replace(FLIGHT_NUMBER_PREFIX, '');
}

/** Returns the title of a called-out duty whose route is unknown: `flightNo`, then the standby's note in `title`. */
export function createCallOutTitle(flightNo: string, title: string): string {
  return [`Called out for ${flightNo}`, getStandbyNote(title)].filter(Boolean).join(' · ');
}

/**
 * Converts a standby or reserve duty into the assigned flight duty, under the same id.
 *
 * @throws RangeError if `standby` has another type.
 */
export function callOutStandby(
  standby: Duty,
  assignment: CallOutAssignment,
  context: { now: Date; homeTimeZone: string; createId: () => string },
): CallOutResult {
  const { type: standbyType } = standby;
  if (!isStandbyType(standbyType))
    throw new RangeError(`standby.type is "${standbyType}", not standby or reserve`);
  const { now, homeTimeZone, createId } = context;
  const { firstDate, lastDate } = getWholeDayRange(standby, homeTimeZone);
  const flightDates = getLocalDateRange(assignment, homeTimeZone);
  const isBlock = standby.isAllDay && flightDates.firstDate >= firstDate && flightDates.firstDate <= lastDate;
  const lastReplacedDate = flightDates.lastDate < lastDate ? flightDates.lastDate : lastDate;
  const replaced = isBlock
    ? createAllDayPeriod(flightDates.firstDate, lastReplacedDate, homeTimeZone)
    : standby;
  const otherRanges = [
    [firstDate, addCalendarDays(flightDates.firstDate, -1)],
    [addCalendarDays(lastReplacedDate, 1), lastDate],
  ] as const;

  return {
    flight: {
      ...standby,
      ...assignment,
      type: 'flight',
      isAllDay: false,
      isReportEstimated: false,
      callOut: {
        calledOutAt: now,
        standbyType,
        standbyStartAt: replaced.reportAt,
        standbyEndAt: replaced.endAt,
      },
    },
    otherDays: otherRanges
      .filter(([from, to]) => isBlock && from <= to)
      .map(([from, to]) => ({
        ...standby,
        ...createAllDayPeriod(from, to, homeTimeZone),
        id: createId(),
        source: 'manual',
        importKey: null,
        importUid: null,
      })),
  };
}

/** Restores the standby that a call-out replaced. Any other duty is returned as it is. */
export function undoCallOut(duty: Duty, homeTimeZone: string): Duty {
  if (!duty.callOut) return duty;
  const { standbyType, standbyStartAt, standbyEndAt } = duty.callOut;
  return {
    ...duty,
    type: standbyType,
    title: getStandbyNote(duty.title),
    reportAt: standbyStartAt,
    endAt: standbyEndAt,
    isAllDay: [standbyStartAt, standbyEndAt].every(
      (time) => getLocalTime(time, homeTimeZone).minuteOfDay === 0,
    ),
    isAugmented: false,
    isReportEstimated: false,
    isEndEstimated: false,
    sectors: [],
    callOut: null,
  };
}

/** Returns the time on standby, which runs until the report time or the standby's own end. */
export function getStandbyMinutes({ standbyStartAt, standbyEndAt }: CallOut, reportAt: Date): number {
  return Math.max(0, getMinutesBetween(standbyStartAt, reportAt < standbyEndAt ? reportAt : standbyEndAt));
}
