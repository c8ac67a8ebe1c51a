import { DAY_MS, MAX_WEATHER_AGE_MS } from '@downroute/aviation';

import type { Summary } from '../services/widgets';
import type { WidgetContent } from './content';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
const TIMELINE_DURATION_MS = 30 * DAY_MS;

export interface TimelineEntry {
  date: Date;
  props: WidgetContent;
}

function listChangeTimesMs({ duties, weather, proUntil }: Summary): number[] {
  const dutyTimes = duties.flatMap(({ reportAt, endAt, sectors }) => [
    reportAt,
    endAt,
    ...sectors.map(({ std }) => std),
  ]);
  const outdatedTimesMs = weather.map(
    ({ observedAt }) => Date.parse(observedAt ?? '') + MAX_WEATHER_AGE_MS + 1,
  );
  return [...dutyTimes, proUntil ?? ''].map((time) => Date.parse(time)).concat(outdatedTimesMs);
}

/** Returns the content from `now` on, with one entry for each change, so a widget moves on without the app. */
export function createTimeline(
  summary: Summary | null,
  now: Date,
  getContent: (summary: Summary | null, now: Date) => WidgetContent,
): TimelineEntry[] {
  const futureTimesMs = (summary ? listChangeTimesMs(summary) : [])
    .filter((timeMs) => timeMs > now.getTime() && timeMs <= now.getTime() + TIMELINE_DURATION_MS)
    .sort((left, right) => left - right);
  const entries = [now, ...futureTimesMs.map((timeMs) => new Date(timeMs))].map((date) => ({
    date,
    props: getContent(summary, date),
  }));
  return entries.filter(
    ({ props }, index) => JSON.stringify(props) !== JSON.stringify(entries[index - 1]?.props),
  );
}
