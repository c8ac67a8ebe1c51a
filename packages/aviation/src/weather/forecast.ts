import { mergeConditions } from './conditions';
import { getCategoryRank, getFlightCategory } from './flightCategory';
import type { Conditions, DecodedTaf, FlightCategory, TafPeriod } from './types';

/** A TAF period with the elements that it inherits filled in. */
export interface ResolvedPeriod {
  period: TafPeriod;
  conditions: Conditions;
  flightCategory?: FlightCategory;
}

export interface Forecast {
  prevailing: ResolvedPeriod;
  /** Each TEMPO, INTER, PROB or unfinished BECMG period that covers the time. */
  overlays: ResolvedPeriod[];
}

export interface TimelineSegment {
  from: Date;
  to: Date;
  flightCategory?: FlightCategory;
  /** The worst category of the overlays, when it is worse than the prevailing one. */
  overlayCategory?: FlightCategory;
}

export function isTemporaryPeriod({ change }: TafPeriod): boolean {
  return change === 'TEMPO' || change === 'INTER' || change === 'PROB';
}

function resolvePeriod(period: TafPeriod, base: Conditions | undefined): ResolvedPeriod {
  const isComplete = period.change === 'BASE' || period.change === 'FM';
  const conditions = mergeConditions(isComplete || !base ? {} : base, period.statedConditions);
  return { period, conditions, flightCategory: getFlightCategory(conditions) };
}

/** Returns the forecast for `time`, or undefined when the TAF is cancelled or does not cover it. */
export function getForecastAt(taf: DecodedTaf, time: Date): Forecast | undefined {
  if (time < taf.validFrom || time >= taf.validTo) return undefined;
  let prevailing: ResolvedPeriod | undefined;
  const overlayPeriods: TafPeriod[] = [];
  for (const period of taf.periods) {
    if (time < period.from) continue;
    const hasWindow = isTemporaryPeriod(period) || period.change === 'BECMG';
    if (hasWindow && time < period.to) overlayPeriods.push(period);
    else if (!isTemporaryPeriod(period)) prevailing = resolvePeriod(period, prevailing?.conditions);
  }
  if (!prevailing) return undefined;
  const { conditions } = prevailing;
  return { prevailing, overlays: overlayPeriods.map((period) => resolvePeriod(period, conditions)) };
}

/**
 * Resolves every period in the order of the text. A period that covers `focusTime` is resolved for that
 * time, since a long TEMPO can span a change of the prevailing conditions.
 */
export function resolvePeriods(taf: DecodedTaf, focusTime?: Date): ResolvedPeriod[] {
  const focusedOverlays = (focusTime && getForecastAt(taf, focusTime)?.overlays) ?? [];
  let prevailingConditions: Conditions | undefined;
  return taf.periods.map((period) => {
    if (isTemporaryPeriod(period)) {
      return (
        focusedOverlays.find((overlay) => overlay.period === period) ??
        resolvePeriod(period, getForecastAt(taf, period.from)?.prevailing.conditions ?? prevailingConditions)
      );
    }
    const resolved = resolvePeriod(period, prevailingConditions);
    prevailingConditions = resolved.conditions;
    return resolved;
  });
}

function getOverlaySeverity({ conditions, flightCategory }: ResolvedPeriod): number {
  const hasThunderstorm = conditions.weather?.some(({ code }) => code.includes('TS')) ?? false;
  const peakWindKt = conditions.wind?.gustKt ?? conditions.wind?.speedKt ?? 0;
  return getCategoryRank(flightCategory) * 10_000 + (hasThunderstorm ? 1000 : 0) + peakWindKt;
}

/** Returns the overlay with the worst category; thunderstorms, then the strongest wind, decide a tie. */
export function findWorstOverlay({ overlays }: Forecast): ResolvedPeriod | undefined {
  return [...overlays].sort((first, second) => getOverlaySeverity(second) - getOverlaySeverity(first))[0];
}

/** Divides the validity into the longest segments that have constant categories. */
export function buildTimeline(taf: DecodedTaf): TimelineSegment[] {
  const boundaries = [...new Set(taf.periods.flatMap(({ from, to }) => [from.getTime(), to.getTime()]))];
  const segments: TimelineSegment[] = [];
  for (const boundary of boundaries.sort((first, second) => first - second)) {
    const from = new Date(boundary);
    const forecast = getForecastAt(taf, from);
    if (!forecast) continue;
    const { flightCategory } = forecast.prevailing;
    const worstCategory = findWorstOverlay(forecast)?.flightCategory;
    const overlayCategory =
      getCategoryRank(worstCategory) > getCategoryRank(flightCategory) ? worstCategory : undefined;
    const previous = segments[segments.length - 1];
    if (
      previous &&
      previous.flightCategory === flightCategory &&
      previous.overlayCategory === overlayCategory
    )
      continue;
    if (previous) previous.to = from;
    segments.push({ from, to: taf.validTo, flightCategory, overlayCategory });
  }
  return segments;
}
