import {
  capitalizeFirst,
  countWholeDays,
  createUtcTime,
  type LocalDateRange,
  DAY_MS,
  type Duty,
  DUTY_TYPE_LABELS,
  formatDuration,
  formatDutyName,
  formatLocalClock,
  formatUtcClock,
  formatUtcDayMonth,
  formatUtcTime,
  formatUtcWeekday,
  getAirportTimeZone,
  getLocalDateRange,
  getLocalTime,
  getMinutesBetween,
  getRosterCode,
  getUtcCalendarDate,
  getWholeDayRange,
  isWorkingType,
  MONTH_NAMES,
  type Rest,
  type SectorDetails,
} from '@downroute/aviation';

export type Tone = 'neutral' | 'good' | 'warning' | 'danger';

export interface DutyRowText {
  /** The date at the home base. */
  weekday: string;
  dayOfMonth: string;
  month: string;
  name: string;
  /** Flight numbers, or the duty's title. */
  detail: string;
  /** UTC times, or the number of days. */
  primaryTimes: string;
  /** Local times, or the last date of several days. */
  secondaryTimes: string;
  /** The whole row as a sentence, for screen readers. */
  accessibilityLabel: string;
}

export interface RestText {
  title: string;
  /** Explains a warning; empty for sufficient rest from stated times at the home base. */
  note: string;
  tone: Tone;
}

const REST_TONES: Record<Rest['status'], Tone> = {
  sufficient: 'neutral',
  shorter_than_duty: 'warning',
  short: 'danger',
  overlap: 'danger',
};

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats the UTC fields of `time`: "Tue 2 Mar". */
export function formatWeekdayDate(time: Date): string {
  return `${formatUtcWeekday(time)} ${formatUtcDayMonth(time)}`;
}

export function formatLocalTime(time: Date, timeZone: string): string {
  return `${formatLocalClock(time, timeZone)}L`;
}

/** Returns the zones of the airports where a duty starts and ends. */
export function getDutyTimeZones(
  { sectors }: Duty,
  homeTimeZone: string,
): { reportZone: string; endZone: string } {
  const [firstSector, lastSector] = [sectors[0], sectors[sectors.length - 1]];
  return {
    reportZone: firstSector ? getAirportTimeZone(firstSector.dep) : homeTimeZone,
    endZone: lastSector ? getAirportTimeZone(lastSector.arr) : homeTimeZone,
  };
}

/** Duties that last whole days are described by their dates, not their times. */
export function isDayBased(duty: Duty): boolean {
  return (
    duty.isAllDay || (!isWorkingType(duty.type) && getMinutesBetween(duty.reportAt, duty.endAt) >= 23 * 60)
  );
}

/** Returns the home base's date under which lists file a duty, as midnight UTC. */
export function getListedDay(duty: Duty, homeTimeZone: string): Date {
  return createUtcTime(getDutyDates(duty, homeTimeZone).firstDate);
}

export function getDutyDates(duty: Duty, homeTimeZone: string): LocalDateRange {
  return (isDayBased(duty) ? getWholeDayRange : getLocalDateRange)(duty, homeTimeZone);
}

function describeTimes(duty: Duty, homeTimeZone: string): [string, string] {
  if (isDayBased(duty)) {
    const dayCount = countWholeDays(duty);
    const lastDay = createUtcTime(getWholeDayRange(duty, homeTimeZone).lastDate);
    return dayCount === 1 ? ['All day', ''] : [`${dayCount} days`, `to ${formatWeekdayDate(lastDay)}`];
  }
  const { reportAt, endAt } = duty;
  const { reportZone, endZone } = getDutyTimeZones(duty, homeTimeZone);
  // The row is filed under the home base's date, so a different UTC date must be named.
  const isSameDate = getUtcCalendarDate(reportAt) === getLocalTime(reportAt, homeTimeZone).date;
  const weekday = isSameDate ? '' : `${formatUtcWeekday(reportAt)} `;
  const [reportMark, endMark] = [duty.isReportEstimated ? '*' : '', duty.isEndEstimated ? '*' : ''];
  return [
    `${weekday}${formatUtcClock(reportAt)}${reportMark}–${formatUtcTime(endAt)}${endMark}`,
    `${formatLocalClock(reportAt, reportZone)}–${formatLocalTime(endAt, endZone)}`,
  ];
}

/** Returns the title of a duty without sectors, unless it only repeats the type, as an imported "Standby" does. */
export function getDistinctTitle({ title, type, callOut, sectors }: Duty): string {
  const label = DUTY_TYPE_LABELS[callOut?.standbyType ?? type];
  return sectors.length > 0 || title.toLowerCase() === label.toLowerCase() ? '' : title;
}

export function describeDutyRow(duty: Duty, homeTimeZone: string): DutyRowText {
  const day = getListedDay(duty, homeTimeZone);
  const flightNumbers = duty.sectors.map(({ flightNo, isPositioning }) =>
    (isPositioning ? `DH ${flightNo}` : flightNo).trim(),
  );
  const detail = duty.sectors.length > 0 ? flightNumbers.filter(Boolean).join(' · ') : getDistinctTitle(duty);
  const name = formatDutyName(duty);
  const [primaryTimes, secondaryTimes] = describeTimes(duty, homeTimeZone);
  return {
    weekday: formatUtcWeekday(day),
    dayOfMonth: String(day.getUTCDate()),
    month: MONTH_NAMES[day.getUTCMonth()]?.slice(0, 3) ?? '',
    name,
    detail,
    primaryTimes,
    secondaryTimes,
    accessibilityLabel: `${name}, ${formatWeekdayDate(day)}, ${primaryTimes}`,
  };
}

export function describeRest(rest: Rest): RestText {
  const tone = REST_TONES[rest.status];
  if (rest.status === 'overlap') return { title: `Overlap ${formatDuration(-rest.minutes)}`, note: '', tone };
  const notes = [
    !rest.isAtHomeBase && `at ${getRosterCode(rest.location)}`,
    rest.status === 'short' && `under the ${formatDuration(rest.minimumMinutes)} minimum`,
    rest.status === 'shorter_than_duty' &&
      `shorter than the ${formatDuration(rest.precedingDutyMinutes)} duty before`,
    rest.isEstimated && 'estimated',
  ];
  return { title: `Rest ${formatDuration(rest.minutes)}`, note: notes.filter(Boolean).join(' · '), tone };
}

/** "BA430", "DH BA430" for positioning, or "Sector 2" without a flight number. */
export function formatSectorName({ flightNo, isPositioning }: SectorDetails, index: number): string {
  return isPositioning ? `DH ${flightNo}`.trim() : flightNo || `Sector ${index + 1}`;
}

/** "4 days left" or "Last day" */
export function formatRemainingDays({ endAt }: Duty, now: Date): string {
  const dayCount = Math.ceil((endAt.getTime() - now.getTime()) / DAY_MS);
  return dayCount > 1 ? `${dayCount} days left` : 'Last day';
}

/** Describes the rest before a duty for that duty's own page. */
export function describeRestNotice(rest: Rest): {
  title: string;
  message: string | undefined;
  tone: 'info' | 'warning' | 'error';
} {
  const { title, note, tone } = describeRest(rest);
  return {
    title:
      rest.status === 'overlap'
        ? `Overlaps the previous duty by ${formatDuration(-rest.minutes)}`
        : `${title} before this duty`,
    message: note ? capitalizeFirst(note) : undefined,
    tone: tone === 'danger' ? 'error' : tone === 'warning' ? 'warning' : 'info',
  };
}
