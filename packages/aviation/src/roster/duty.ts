import { MINUTE_MS } from '../time';

export const DUTY_TYPES = [
  'flight',
  'standby',
  'reserve',
  'training',
  'off',
  'annual_leave',
  'sick_leave',
] as const;

export type DutyType = (typeof DUTY_TYPES)[number];
export type StandbyType = 'standby' | 'reserve';
export type DutyState = 'planned' | 'active' | 'done';

export const DUTY_TYPE_LABELS: Record<DutyType, string> = {
  flight: 'Flight',
  standby: 'Standby',
  reserve: 'Reserve',
  training: 'Training',
  off: 'Day off',
  annual_leave: 'Annual leave',
  sick_leave: 'Sick leave',
};

export const MAX_SECTOR_COUNT = 20;
export const MAX_FLIGHT_NUMBER_LENGTH = 10;
export const MAX_DUTY_TITLE_LENGTH = 80;
/** Minutes from report to the first STD, where the report time is not stated. */
export const ESTIMATED_REPORT_LEAD_MIN = 60;
/** Minutes from the last STA to the end of duty, where the end time is not stated. */
export const ESTIMATED_POST_FLIGHT_MIN = 30;

export interface SectorDetails {
  flightNo: string;
  /** ICAO code. */
  dep: string;
  /** ICAO code. */
  arr: string;
  std: Date;
  sta: Date;
  isPositioning: boolean;
}

export interface Sector extends SectorDetails {
  id: string;
}

export interface DutyPeriod {
  reportAt: Date;
  endAt: Date;
}

/** The fields that a parsed duty and a stored duty have in common. */
export interface DutyDetails extends DutyPeriod {
  type: DutyType;
  /** Free text for a duty without sectors; may be empty. A called-out duty keeps its standby's note here. */
  title: string;
  /** The duty spans whole local days of the home base; `endAt` is the midnight after the last day. */
  isAllDay: boolean;
  isReportEstimated: boolean;
  isEndEstimated: boolean;
  sectors: SectorDetails[];
}

/** The standby that a flight duty replaced. */
export interface CallOut {
  calledOutAt: Date;
  standbyType: StandbyType;
  standbyStartAt: Date;
  standbyEndAt: Date;
}

export interface Duty extends DutyDetails {
  id: string;
  source: 'import' | 'manual';
  importUid: string | null;
  importKey: string | null;
  isAugmented: boolean;
  callOut: CallOut | null;
  sectors: Sector[];
}

export function isLeaveType(type: DutyType): boolean {
  return type === 'annual_leave' || type === 'sick_leave';
}

export function isStandbyType(type: DutyType): type is StandbyType {
  return type === 'standby' || type === 'reserve';
}

/** Days off and leave are not working duties: they count as rest. */
export function isWorkingType(type: DutyType): boolean {
  return type !== 'off' && !isLeaveType(type);
}

export function getMinutesBetween(start: Date, end: Date): number {
  return Math.round((end.getTime() - start.getTime()) / MINUTE_MS);
}

export function getDutyState(duty: DutyDetails, now: Date): DutyState {
  if (now.getTime() < duty.reportAt.getTime()) return 'planned';
  return now.getTime() < duty.endAt.getTime() ? 'active' : 'done';
}

/** Returns the report time, or the start of the standby for a duty that began with a call-out. */
export function getDutyStart(duty: Duty): Date {
  return duty.callOut?.standbyStartAt ?? duty.reportAt;
}

export function sortDuties<Item extends DutyDetails>(duties: readonly Item[]): Item[] {
  return [...duties].sort((left, right) => left.reportAt.getTime() - right.reportAt.getTime());
}

/** Duties that only touch, where one ends as the other reports, do not overlap. */
export function doDutiesOverlap(left: DutyPeriod, right: DutyPeriod): boolean {
  return left.reportAt.getTime() < right.endAt.getTime() && right.reportAt.getTime() < left.endAt.getTime();
}

export function findOverlappingDuties(duty: Duty, duties: readonly Duty[]): Duty[] {
  return duties.filter((other) => other.id !== duty.id && doDutiesOverlap(duty, other));
}

export function getOperatingSectors<Item extends SectorDetails>(sectors: readonly Item[]): Item[] {
  return sectors.filter((sector) => !sector.isPositioning);
}

/** Returns the scheduled block time of the operating sectors. */
export function getScheduledBlockMinutes(duty: DutyDetails): number {
  return getOperatingSectors(duty.sectors).reduce(
    (sum, { std, sta }) => sum + getMinutesBetween(std, sta),
    0,
  );
}

/** Returns the ICAO codes of the duty's airports in flying order. */
export function getRouteCodes(sectors: readonly SectorDetails[]): string[] {
  return sectors.flatMap(({ dep, arr }, index) => (sectors[index - 1]?.arr === dep ? [arr] : [dep, arr]));
}

/** Returns the leave duty that covers `time`, if any. */
export function findLeaveAt<Item extends DutyDetails>(duties: readonly Item[], time: Date): Item | undefined {
  return duties.find((duty) => isLeaveType(duty.type) && getDutyState(duty, time) === 'active');
}
