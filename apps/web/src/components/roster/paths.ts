import type { DutyPeriod } from '@downroute/aviation';
import { getRosterMonth, type RosterMonth } from '@downroute/client';

export function getRosterPath(month: RosterMonth): string {
  return `/roster?month=${month.slice(0, 7)}`;
}

/** Returns the path of the month in which `period` starts. */
export function getPeriodRosterPath({ reportAt }: DutyPeriod, homeTimeZone: string): string {
  return getRosterPath(getRosterMonth(reportAt, homeTimeZone));
}
