import {
  addCalendarDays,
  type CalendarDate,
  createZonedTime,
  DAY_MS,
  type Duty,
  type DutyType,
  findAirport,
  formatUtcClock,
  getLocalTime,
  getWholeDayRange,
  isLeaveType,
  parseClockTime,
} from '@downroute/aviation';

import { isDutyDate } from './dates';

export type TimeMode = 'utc' | 'local';

export interface SectorFormValues {
  sectorId: string;
  flightNo: string;
  /** An ICAO or IATA code as typed. */
  dep: string;
  arr: string;
  /** "14:30", or a prefix of it. */
  std: string;
  sta: string;
  isPositioning: boolean;
}

export interface DutyFormValues {
  type: DutyType;
  title: string;
  /** The date of the first time that is filled in, or the first day of an all-day duty. */
  date: CalendarDate;
  lastDate: CalendarDate;
  isAllDay: boolean;
  /** In `local` mode each time is local at its own airport. */
  timeMode: TimeMode;
  /** With sectors, an empty report or end time is estimated. */
  reportTime: string;
  endTime: string;
  /** The pilot confirms that equal report and end times mean 24 hours. */
  isFullDay: boolean;
  isAugmented: boolean;
  /** The duty replaces a standby, whose note `title` holds. */
  isCalledOut: boolean;
  sectors: SectorFormValues[];
}

export type TimeFieldName = 'reportTime' | 'endTime' | `sectors.${number}.std` | `sectors.${number}.sta`;

export interface ResolvedTime {
  time: Date;
  /** The zone of the airport where this time applies. */
  timeZone: string;
}

export function isAllDayForm({ type, isAllDay }: Pick<DutyFormValues, 'type' | 'isAllDay'>): boolean {
  return isLeaveType(type) || (isAllDay && type !== 'flight');
}

/** Whether the form offers `isFullDay`: a timed duty other than a flight has complete and equal times. */
export function hasEqualDutyTimes(values: DutyFormValues): boolean {
  if (values.type === 'flight' || isAllDayForm(values)) return false;
  const reportMinute = parseClockTime(values.reportTime);
  return reportMinute !== null && reportMinute === parseClockTime(values.endTime);
}

export function isFullDayForm(values: DutyFormValues): boolean {
  return values.isFullDay && hasEqualDutyTimes(values);
}

/** A row with at most a flight number and the suggested departure is not a sector. */
export function isBlankSector({ arr, std, sta }: SectorFormValues): boolean {
  return arr === '' && std === '' && sta === '';
}

export function createSectorValues(sectorId: string, dep: string): SectorFormValues {
  return { sectorId, flightNo: '', dep, arr: '', std: '', sta: '', isPositioning: false };
}

export function createEmptyDutyValues(date: CalendarDate, firstSector: SectorFormValues): DutyFormValues {
  return {
    type: 'flight',
    title: '',
    date,
    lastDate: date,
    isAllDay: false,
    timeMode: 'utc',
    reportTime: '',
    endTime: '',
    isFullDay: false,
    isAugmented: false,
    isCalledOut: false,
    sectors: [firstSector],
  };
}

export function createDutyValues(duty: Duty, homeTimeZone: string): DutyFormValues {
  const [firstSector] = duty.sectors;
  const durationMs = +duty.endAt - +duty.reportAt;
  const isFullDay = duty.type !== 'flight' && !isAllDayForm(duty) && durationMs === DAY_MS;
  // Two times of day cannot express any other duty of 24 hours or more.
  const spansDays = duty.isAllDay || (durationMs >= DAY_MS && !isFullDay);
  // An imported event of an unknown type is a flight without sectors, and keeps its days when the type is corrected.
  const isAllDay = isLeaveType(duty.type) || (spansDays && !firstSector);
  const { firstDate, lastDate } = getWholeDayRange(duty, homeTimeZone);
  const hasReportTime = !isAllDay && !(firstSector && duty.isReportEstimated);
  const hasEndTime = !isAllDay && !(firstSector && duty.isEndEstimated);
  const firstTime = hasReportTime ? duty.reportAt : (firstSector?.std ?? duty.reportAt);
  const date = isAllDay ? firstDate : getLocalTime(firstTime, 'UTC').date;
  return {
    type: duty.type,
    title: duty.title,
    date,
    lastDate: isAllDay ? lastDate : date,
    isAllDay,
    timeMode: 'utc',
    reportTime: hasReportTime ? formatUtcClock(duty.reportAt) : '',
    endTime: hasEndTime ? formatUtcClock(duty.endAt) : '',
    isFullDay,
    isAugmented: duty.isAugmented,
    isCalledOut: Boolean(duty.callOut),
    sectors: duty.sectors.map(({ id, flightNo, dep, arr, std, sta, isPositioning }) => ({
      sectorId: id,
      flightNo,
      dep,
      arr,
      std: formatUtcClock(std),
      sta: formatUtcClock(sta),
      isPositioning,
    })),
  };
}

/** Lists the time fields in chronological order, each with its airport's code. */
function listTimeFields(values: DutyFormValues): [TimeFieldName, string, string | undefined][] {
  const sectorFields = (values.type === 'flight' ? values.sectors : []).flatMap(
    (sector, index): [TimeFieldName, string, string][] =>
      isBlankSector(sector)
        ? []
        : [
            [`sectors.${index}.std`, sector.std, sector.dep],
            [`sectors.${index}.sta`, sector.sta, sector.arr],
          ],
  );
  const suggestedAirport = values.type === 'flight' ? values.sectors[0]?.dep : undefined;
  return [
    ['reportTime', values.reportTime, sectorFields[0]?.[2] ?? suggestedAirport],
    ...sectorFields,
    ['endTime', values.endTime, sectorFields[sectorFields.length - 1]?.[2] ?? suggestedAirport],
  ];
}

/**
 * Dates every complete time. Each is the next occurrence after the one before, so times roll past midnight.
 * The first is on `values.date`, or the next occurrence after `earliestAt` when that is given.
 */
export function resolveFormTimes(
  values: DutyFormValues,
  homeTimeZone: string,
  earliestAt?: Date,
): Map<TimeFieldName, ResolvedTime> {
  const times = new Map<TimeFieldName, ResolvedTime>();
  if (!isDutyDate(values.date)) return times;
  let previous = earliestAt;
  for (const [name, text, code] of listTimeFields(values)) {
    const minuteOfDay = parseClockTime(text);
    if (minuteOfDay === null) continue;
    const timeZone = findAirport(code ?? '')?.timeZone ?? homeTimeZone;
    const inputZone = values.timeMode === 'utc' ? 'UTC' : timeZone;
    const date = previous ? getLocalTime(previous, inputZone).date : values.date;
    const sameDayTime = createZonedTime(date, minuteOfDay, inputZone);
    const time =
      previous && sameDayTime < previous
        ? createZonedTime(addCalendarDays(date, 1), minuteOfDay, inputZone)
        : sameDayTime;
    times.set(name, { time, timeZone });
    previous = time;
  }
  const report = times.get('reportTime');
  if (report && isFullDayForm(values))
    times.set('endTime', { ...report, time: new Date(+report.time + DAY_MS) });
  return times;
}
