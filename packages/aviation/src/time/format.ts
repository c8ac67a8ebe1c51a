export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** Indexed like `Date.getUTCDay()`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Formats a duration as h:mm, for example "12:05" or "-0:30". */
export function formatDuration(totalMinutes: number): string {
  const minutes = Math.round(Math.abs(totalMinutes));
  const sign = totalMinutes < 0 && minutes > 0 ? '-' : '';
  return `${sign}${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Formats a duration in its largest useful unit: "25 min", "3 h" or "4 days". */
export function formatApproximateDuration(durationMs: number): string {
  const minutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}

/** Formats the age of `time` at `now`: "just now" or "25 min ago". */
export function formatAge(time: Date, now: Date): string {
  const ageMs = now.getTime() - time.getTime();
  return ageMs < MINUTE_MS ? 'just now' : `${formatApproximateDuration(ageMs)} ago`;
}

/** "14:30" */
export function formatUtcClock(time: Date): string {
  return `${padTwoDigits(time.getUTCHours())}:${padTwoDigits(time.getUTCMinutes())}`;
}

/** "14:30Z" */
export function formatUtcTime(time: Date): string {
  return `${formatUtcClock(time)}Z`;
}

/** "2 Mar" */
export function formatUtcDayMonth(time: Date): string {
  return `${time.getUTCDate()} ${MONTH_NAMES[time.getUTCMonth()]?.slice(0, 3)}`;
}

/** "2 Mar 2026" */
export function formatUtcDate(time: Date): string {
  return `${formatUtcDayMonth(time)} ${time.getUTCFullYear()}`;
}

/** "Mon" */
export function formatUtcWeekday(time: Date): string {
  return WEEKDAY_NAMES[time.getUTCDay()]?.slice(0, 3) ?? '';
}

/** "2 Mar 2026 14:30Z" */
export function formatUtcDateTime(time: Date): string {
  return `${formatUtcDate(time)} ${formatUtcTime(time)}`;
}
