import type { Position } from '../../airports';
import { getSunTimes, type SunTimes } from '../../calculators/sun';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/format';
import { isDayExcluded, isDaySelected } from './daySet';
import type { DailyPeriod, ScheduleRule, TimeInterval, TimeOfDay } from './types';

type Span = [startMs: number, endMs: number];

/** "1800-SS" has no duration on a day when the sun sets up to this long before 18:00. */
const MAX_SUN_OVERLAP_MS = 2 * HOUR_MS;
const MS_PER_DEGREE_OF_LONGITUDE = DAY_MS / 360;

/** Returns the instant of `time` on the day that starts at `dayMs`. */
type TimeResolver = (time: TimeOfDay, dayMs: number) => number;

/** The resolver returns NaN for a sun event that does not occur on the day or has no position. */
function createTimeResolver(position: Position | undefined): TimeResolver {
  const sunTimesByDay = new Map<number, SunTimes>();
  return ({ minutes, sunEvent }, dayMs) => {
    if (!sunEvent) return dayMs + minutes * MINUTE_MS;
    if (!position) return NaN;
    const solarNoonMs = dayMs + 12 * HOUR_MS - position.lon * MS_PER_DEGREE_OF_LONGITUDE;
    const sunTimes = sunTimesByDay.get(dayMs) ?? getSunTimes(new Date(solarNoonMs), position);
    sunTimesByDay.set(dayMs, sunTimes);
    return (Math.round((sunTimes[sunEvent]?.getTime() ?? NaN) / MINUTE_MS) + minutes) * MINUTE_MS;
  };
}

function resolvePeriod(
  { start, end, dayCount }: DailyPeriod,
  dayMs: number,
  resolveTime: TimeResolver,
): Span {
  const startMs = resolveTime(start, dayMs);
  if (dayCount !== undefined) return [startMs, resolveTime(end, dayMs + dayCount * DAY_MS)];
  const isMixed = (start.sunEvent === undefined) !== (end.sunEvent === undefined);
  const earliestEndMs = isMixed ? startMs - MAX_SUN_OVERLAP_MS : startMs;
  // Far from Greenwich, the events of a solar day can fall on the UTC day before or after.
  for (let dayOffset = -1; dayOffset <= 2; dayOffset += 1) {
    const endMs = resolveTime(end, dayMs + dayOffset * DAY_MS);
    if (Number.isNaN(endMs) || endMs > earliestEndMs) return [startMs, endMs];
  }
  return [startMs, NaN];
}

/** Joins spans that overlap or, like 0000-2359 on successive days, are a minute apart. */
function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of spans.sort((left, right) => left[0] - right[0])) {
    const previous = merged[merged.length - 1];
    if (previous && span[0] <= previous[1] + MINUTE_MS) previous[1] = Math.max(previous[1], span[1]);
    else merged.push(span);
  }
  return merged;
}

/**
 * Returns the periods of `rules` within `window`, in order and clipped to it. Returns undefined when a
 * sunrise or sunset is needed and cannot be calculated.
 */
export function listScheduleIntervals(
  rules: ScheduleRule[],
  window: TimeInterval,
  position: Position | undefined,
): TimeInterval[] | undefined {
  const [windowStartMs, windowEndMs] = [window.start.getTime(), window.end.getTime()];
  const resolveTime = createTimeResolver(position);
  const spans: Span[] = [];
  for (const { days, excludedDays, periods } of rules) {
    const lookbackDays = Math.max(...periods.map((period) => period.dayCount ?? 1)) + 1;
    const firstDayMs = (Math.floor(windowStartMs / DAY_MS) - lookbackDays) * DAY_MS;
    for (let dayMs = firstDayMs; dayMs <= windowEndMs + DAY_MS; dayMs += DAY_MS) {
      const date = new Date(dayMs);
      if (!isDaySelected(date, days) || isDayExcluded(date, excludedDays)) continue;
      for (const period of periods) {
        const [startMs, endMs] = resolvePeriod(period, dayMs, resolveTime);
        if (Number.isNaN(startMs + endMs)) return undefined;
        if (startMs < endMs && endMs >= windowStartMs && startMs <= windowEndMs) spans.push([startMs, endMs]);
      }
    }
  }
  return mergeSpans(spans).map(([startMs, endMs]) => ({
    start: new Date(Math.max(startMs, windowStartMs)),
    end: new Date(Math.min(endMs, windowEndMs)),
  }));
}
