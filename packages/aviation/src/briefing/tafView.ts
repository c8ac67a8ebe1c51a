import { formatUtcClock, formatUtcTime, formatUtcWeekday, HOUR_MS, padTwoDigits } from '../time';
import {
  buildTimeline,
  capitalizeFirst,
  type DecodedTaf,
  describeConditions,
  type FlightCategory,
  formatTemperature,
  getForecastAt,
  isTemporaryPeriod,
  resolvePeriods,
  type TafPeriod,
  type TimelineSegment,
  type UnitPreferences,
} from '../weather';
import { formatWeekdayTime } from './visits';

export interface TafRow {
  key: string;
  label: string;
  /** "Mon 14:00–18:00Z" */
  timeSpan: string;
  rawText: string;
  phrases: string[];
  undecodedText: string;
  flightCategory?: FlightCategory;
  isTemporary: boolean;
  isArrivalPeriod: boolean;
  isPast: boolean;
}

/** Positions are fractions of the validity, from 0 to 1. */
export interface TafTimeline {
  segments: (TimelineSegment & { start: number; width: number; hasRoomForName: boolean })[];
  ticks: { position: number; label: string }[];
  nowPosition?: number;
  arrivalPosition?: number;
  /** The timeline in words, for screen readers. */
  description: string;
}

const MAX_TICK_COUNT = 6;
const MIN_NAMED_WIDTH = 0.125;

/** "FM", "BECMG" or "PROB30 TEMPO" */
export function formatChangeLabel({ change, probability }: TafPeriod): string {
  if (change === 'BASE') return 'Initial';
  if (probability === undefined) return change;
  return change === 'PROB' ? `PROB${probability}` : `PROB${probability} ${change}`;
}

export function formatTimeSpan(from: Date, to: Date): string {
  const end = from.getUTCDate() === to.getUTCDate() ? formatUtcTime(to) : formatWeekdayTime(to);
  return `${formatUtcWeekday(from)} ${formatUtcClock(from)} – ${end}`;
}

/** Returns one row per group. The arrival period is the prevailing group at `arrivalTime` and its overlays. */
export function createTafRows(
  taf: DecodedTaf,
  units: UnitPreferences,
  now: Date,
  arrivalTime?: Date,
): TafRow[] {
  const forecast = arrivalTime && getForecastAt(taf, arrivalTime);
  const arrivalPeriods = forecast
    ? [forecast.prevailing, ...forecast.overlays].map(({ period }) => period)
    : [];
  const currentPeriod = getForecastAt(taf, now)?.prevailing.period;
  return resolvePeriods(taf, arrivalTime).map(({ period, flightCategory }, index) => ({
    key: String(index),
    label: formatChangeLabel(period),
    timeSpan: formatTimeSpan(period.from, period.to),
    rawText: period.rawText,
    phrases: [
      ...describeConditions(period.statedConditions, units),
      ...period.supplementaryItems.map(({ label, text }) => `${label}: ${text}`),
    ],
    undecodedText: period.undecodedGroups.join(' '),
    flightCategory,
    isTemporary: isTemporaryPeriod(period),
    isArrivalPeriod: arrivalPeriods.includes(period),
    isPast: period.to <= now && period !== currentPeriod,
  }));
}

/** "TAF 11:00Z" or "Amended TAF 13:20Z" */
export function formatTafTitle({ isAmended, issuedAt }: DecodedTaf): string {
  return `${isAmended ? 'Amended ' : ''}TAF${issuedAt ? ` ${formatUtcTime(issuedAt)}` : ''}`;
}

/** Returns one line per temperature group, then the remarks. */
export function listTafFootnotes({ temperatures, remarks }: DecodedTaf, units: UnitPreferences): string[] {
  const lines = temperatures.map(
    ({ extreme, celsius, at }) =>
      `${capitalizeFirst(extreme)} ${formatTemperature(celsius, units)} at ${formatWeekdayTime(at)}`,
  );
  return remarks ? [...lines, `Remarks: ${remarks}`] : lines;
}

function describeSegment({ from, flightCategory, overlayCategory }: TimelineSegment): string {
  return `From ${formatWeekdayTime(from)} ${flightCategory ?? 'no category'}${overlayCategory ? `, at times ${overlayCategory}` : ''}`;
}

export function createTafTimeline(taf: DecodedTaf, now: Date, arrivalTime?: Date): TafTimeline {
  const startMs = taf.validFrom.getTime();
  const durationMs = taf.validTo.getTime() - startMs;
  const getPosition = (time: Date): number => (time.getTime() - startMs) / durationMs;
  const findPosition = (time?: Date): number | undefined =>
    time && time >= taf.validFrom && time < taf.validTo ? getPosition(time) : undefined;

  const tickStepMs =
    HOUR_MS * ([1, 2, 3, 6].find((hours) => durationMs / (hours * HOUR_MS) <= MAX_TICK_COUNT) ?? 12);
  const ticks: TafTimeline['ticks'] = [];
  for (
    let timeMs = Math.ceil(startMs / tickStepMs) * tickStepMs;
    timeMs <= startMs + durationMs;
    timeMs += tickStepMs
  ) {
    const time = new Date(timeMs);
    const hour = time.getUTCHours();
    ticks.push({
      position: getPosition(time),
      label: hour === 0 ? formatUtcWeekday(time) : `${padTwoDigits(hour)}Z`,
    });
  }

  const segments = buildTimeline(taf);
  return {
    segments: segments.map((segment) => {
      const start = getPosition(segment.from);
      const width = getPosition(segment.to) - start;
      return { ...segment, start, width, hasRoomForName: width >= MIN_NAMED_WIDTH };
    }),
    ticks,
    nowPosition: findPosition(now),
    arrivalPosition: findPosition(arrivalTime),
    description: segments.map(describeSegment).join('. '),
  };
}
