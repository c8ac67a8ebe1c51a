import {
  addCalendarDays,
  type CalendarDate,
  createAllDayPeriod,
  createUtcTime,
  doDutiesOverlap,
  type Duty,
  type DutyPeriod,
  type DutyType,
  formatDuration,
  getDutyStart,
  getLocalTime,
  getMinutesBetween,
  getOperatingSectors,
  getScheduledBlockMinutes,
  getUtcCalendarDate,
  isLeaveType,
  isStandbyType,
  isWorkingType,
  MONTH_NAMES,
} from '@downroute/aviation';

import { isDutyDate } from './dates';
import { getDutyDates, isDayBased } from './dutyText';

/** The first date of a month. */
export type RosterMonth = CalendarDate;

export const DUTY_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'flight', label: 'Flights' },
  { value: 'standby', label: 'Standby' },
  { value: 'training', label: 'Training' },
  { value: 'off', label: 'Off' },
  { value: 'leave', label: 'Leave' },
] as const;

export type DutyFilter = (typeof DUTY_FILTERS)[number]['value'];

export interface MonthTotals {
  blockMin: number;
  dutyMin: number;
  sectorCount: number;
  /** Days off and days of leave. */
  freeDayCount: number;
}

export function getRosterMonth(time: Date, homeTimeZone: string): RosterMonth {
  return `${getLocalTime(time, homeTimeZone).date.slice(0, 7)}-01`;
}

export function addRosterMonths(month: RosterMonth, monthCount: number): RosterMonth {
  const time = createUtcTime(month);
  time.setUTCMonth(time.getUTCMonth() + monthCount);
  return getUtcCalendarDate(time);
}

/** "March 2027" */
export function formatRosterMonth(month: RosterMonth): string {
  const time = createUtcTime(month);
  return `${MONTH_NAMES[time.getUTCMonth()]} ${time.getUTCFullYear()}`;
}

export function matchesDutyFilter(type: DutyType, filter: DutyFilter): boolean {
  if (filter === 'standby') return isStandbyType(type);
  if (filter === 'leave') return isLeaveType(type);
  return filter === 'all' || filter === type;
}

function calculateWorkTotals(duties: readonly Duty[], period: DutyPeriod): Omit<MonthTotals, 'freeDayCount'> {
  const totals = { blockMin: 0, dutyMin: 0, sectorCount: 0 };
  for (const duty of duties) {
    if (!isWorkingType(duty.type) || duty.isAllDay || duty.reportAt < period.reportAt) continue;
    totals.blockMin += getScheduledBlockMinutes(duty);
    totals.dutyMin += getMinutesBetween(getDutyStart(duty), duty.endAt);
    totals.sectorCount += getOperatingSectors(duty.sectors).length;
  }
  return totals;
}

/** Returns the duties that touch a month of the home base. A timed duty counts in the month of its report. */
export function selectRosterMonth<Item extends Duty>(
  duties: readonly Item[],
  month: RosterMonth,
  homeTimeZone: string,
): { duties: Item[]; totals: MonthTotals } {
  const lastMonthDate = addCalendarDays(addRosterMonths(month, 1), -1);
  const period = createAllDayPeriod(month, lastMonthDate, homeTimeZone);
  const monthDuties = duties.filter((duty) => {
    if (!doDutiesOverlap(duty, period)) return false;
    const { firstDate, lastDate } = getDutyDates(duty, homeTimeZone);
    return firstDate <= lastMonthDate && lastDate >= month;
  });
  const freeDays = listCalendarDays(monthDuties, month, homeTimeZone).filter((day) =>
    day.duties.some(({ type }) => !isWorkingType(type)),
  );
  return {
    duties: monthDuties,
    totals: { ...calculateWorkTotals(monthDuties, period), freeDayCount: freeDays.length },
  };
}

export function listMonthStats({
  blockMin,
  dutyMin,
  sectorCount,
  freeDayCount,
}: MonthTotals): { label: string; value: string }[] {
  return [
    { label: 'Block', value: formatDuration(blockMin) },
    { label: 'Duty', value: formatDuration(dutyMin) },
    { label: 'Sectors', value: String(sectorCount) },
    { label: 'Days off', value: String(freeDayCount) },
  ];
}

/** Reads "2027-03"; returns undefined for any other text. */
export function parseRosterMonth(text: string): RosterMonth | undefined {
  return isDutyDate(`${text}-01`) ? `${text}-01` : undefined;
}

/**
 * Lists each date of a month with its duties. A duty of whole days appears on each of them, and a timed
 * duty on the day of its report, or on the first if it reported in the month before.
 */
export function listCalendarDays<Item extends Duty>(
  monthDuties: readonly Item[],
  month: RosterMonth,
  homeTimeZone: string,
): { date: CalendarDate; duties: Item[] }[] {
  const entries = monthDuties.map((duty) => ({ duty, ...getDutyDates(duty, homeTimeZone) }));
  const days = [];
  for (let date = month; date < addRosterMonths(month, 1); date = addCalendarDays(date, 1)) {
    const dayEntries = entries.filter(({ duty, firstDate, lastDate }) =>
      isDayBased(duty)
        ? firstDate <= date && date <= lastDate
        : (firstDate < month ? month : firstDate) === date,
    );
    days.push({ date, duties: dayEntries.map(({ duty }) => duty) });
  }
  return days;
}
