import { listRunways } from '../airports';
import { calculateWindComponents } from '../calculators/wind';
import { type DecodedNotam, getNotamStatus, mayBeInForce } from '../notam';
import {
  describeConditions,
  findWorstOverlay,
  type Forecast,
  type FlightCategory,
  getForecastAt,
  type UnitPreferences,
  type Wind,
} from '../weather';
import { type AirportWeather, isTafOutdated } from './airportWeather';
import { assessRunways, findIntoWindRunway, type IntoWindRunway } from './runwayAssessment';
import { formatChangeLabel } from './tafView';

export interface ArrivalBriefingInput {
  icao: string;
  sta: Date;
  weather?: AirportWeather;
  /** Undefined when there is no NOTAM data, which differs from an empty list. */
  notams?: readonly DecodedNotam[];
  units: UnitPreferences;
  now: Date;
}

export type ForecastGap = 'missing' | 'unreadable' | 'cancelled' | 'notCovered' | 'outdated';

/** With a `gap`, the briefing has no category, wind or runway. */
export interface ArrivalBriefing {
  gap?: ForecastGap;
  flightCategory?: FlightCategory;
  /** Visibility, weather and cloud of the prevailing group. */
  phrases: string[];
  wind?: Wind;
  /** The worst TEMPO, PROB or unfinished BECMG group at the STA. */
  worstOverlay?: { label: string; flightCategory?: FlightCategory; phrases: string[] };
  runway?: IntoWindRunway;
  /** The overlay with the most crosswind on `runway`, gusts included, if that exceeds the prevailing one. */
  overlayCrosswind?: { label: string; crosswindKt: number };
  /** Runway ends that a NOTAM closes or restricts at the STA. */
  unavailableIdents: string[];
  partlyClosedIdents: string[];
  /** Critical notices that are, or may be, in force at the STA; undefined without NOTAM data. */
  severeNotamCount?: number;
}

export const FORECAST_GAP_MESSAGES: Record<ForecastGap, string> = {
  missing: 'No forecast for this airport',
  unreadable: 'The forecast could not be decoded',
  cancelled: 'The forecast is cancelled',
  notCovered: 'Your arrival is outside the forecast period',
  outdated: 'The forecast is outdated',
};

function findForecastGap({ weather, sta, now }: ArrivalBriefingInput): ForecastGap | undefined {
  if (!weather?.tafRaw) return 'missing';
  if (!weather.taf) return 'unreadable';
  if (isTafOutdated(weather, now)) return 'outdated';
  if (weather.taf.isCancelled) return 'cancelled';
  return getForecastAt(weather.taf, sta) ? undefined : 'notCovered';
}

function isSevereAt(notam: DecodedNotam, at: Date): boolean {
  return notam.severity === 'critical' && mayBeInForce(getNotamStatus(notam, at));
}

function findOverlayCrosswind(
  { overlays }: Forecast,
  { wind, headingTrue }: IntoWindRunway,
): ArrivalBriefing['overlayCrosswind'] {
  return overlays
    .flatMap(({ period }) => {
      const overlayWind = period.statedConditions.wind;
      if (!overlayWind) return [];
      const { crosswindKt } = calculateWindComponents(
        overlayWind.directionDeg,
        overlayWind.gustKt ?? overlayWind.speedKt,
        headingTrue,
      );
      return crosswindKt > (wind.gust ?? wind.steady).crosswindKt
        ? { label: formatChangeLabel(period), crosswindKt }
        : [];
    })
    .sort((first, second) => second.crosswindKt - first.crosswindKt)[0];
}

/** Joins the forecast, the runways and the NOTAMs at the time of one arrival. */
export function createArrivalBriefing(input: ArrivalBriefingInput): ArrivalBriefing {
  const { icao, sta, weather, notams, units } = input;
  const gap = findForecastGap(input);
  const forecast = !gap && weather?.taf ? getForecastAt(weather.taf, sta) : undefined;
  const { wind, ...skyConditions } = forecast?.prevailing.conditions ?? {};
  const overlay = forecast && findWorstOverlay(forecast);
  const { ends } = assessRunways(listRunways(icao), wind, notams ?? [], sta);
  const runway = findIntoWindRunway(ends);
  return {
    gap,
    flightCategory: forecast?.prevailing.flightCategory,
    phrases: describeConditions(skyConditions, units),
    wind,
    worstOverlay: overlay && {
      label: formatChangeLabel(overlay.period),
      flightCategory: overlay.flightCategory,
      phrases: describeConditions(overlay.period.statedConditions, units),
    },
    runway,
    overlayCrosswind: forecast && runway && findOverlayCrosswind(forecast, runway),
    unavailableIdents: ends.flatMap(({ end, closure }) =>
      closure && closure.state !== 'partlyClosed' ? end.ident : [],
    ),
    partlyClosedIdents: ends.flatMap(({ end, closure }) =>
      closure?.state === 'partlyClosed' ? end.ident : [],
    ),
    severeNotamCount: notams?.filter((notam) => isSevereAt(notam, sta)).length,
  };
}
