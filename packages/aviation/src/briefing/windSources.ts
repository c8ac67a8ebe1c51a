import { formatUtcTime } from '../time';
import { type DecodedTaf, getForecastAt, type Wind } from '../weather';
import { type AirportWeather, isMetarOutdated, isTafOutdated } from './airportWeather';
import { formatChangeLabel } from './tafView';
import { type AirportVisit, formatWeekdayTime } from './visits';

/** A wind to resolve against the runways, with the time that it applies to. */
export interface WindSource {
  key: string;
  /** Short enough for a column heading. */
  label: string;
  /** Says where the wind comes from, or why there is none. */
  description: string;
  time: Date;
  wind?: Wind;
  isOutdated: boolean;
}

export interface WindSources {
  current: WindSource;
  /** The prevailing forecast, then each overlay that states a wind of its own. */
  forecasts: [WindSource, ...WindSource[]];
}

function selectForecastTime(
  taf: DecodedTaf | undefined,
  visit: AirportVisit,
  now: Date,
): { time: Date; reason: string } {
  if (visit.arrival) return { time: visit.arrival.sta, reason: 'your arrival' };
  if (visit.departure) return { time: visit.departure.std, reason: 'your departure' };
  // The wind of a BECMG group prevails from the end of its transition.
  const changeTimes = (taf?.periods ?? [])
    .map(({ change, from, to }) => (change === 'BECMG' ? to : from))
    .filter((time) => taf && time > now && time < taf.validTo)
    .sort((first, second) => first.getTime() - second.getTime());
  return changeTimes[0]
    ? { time: changeTimes[0], reason: 'the next TAF group' }
    : { time: now, reason: 'the rest of the TAF' };
}

export function listWindSources(
  weather: AirportWeather | undefined,
  visit: AirportVisit,
  now: Date,
): WindSources {
  const { metar, taf } = weather ?? {};
  const gapDescription = weather ? undefined : 'Wind unknown';
  const current: WindSource = {
    key: 'current',
    label: 'Now',
    description: metar?.wind
      ? `Observed at ${formatUtcTime(metar.observedAt)}`
      : (gapDescription ?? 'No wind reported'),
    time: now,
    wind: metar?.wind,
    isOutdated: weather !== undefined && isMetarOutdated(weather, now),
  };

  const { time, reason } = selectForecastTime(taf, visit, now);
  const forecast = taf && getForecastAt(taf, time);
  const subject = `${reason}, ${formatWeekdayTime(time)}`;
  const isOutdated = weather !== undefined && isTafOutdated(weather, now);
  const prevailing: WindSource = {
    key: 'forecast',
    label: taf ? formatUtcTime(time) : 'Forecast',
    description: forecast
      ? `Forecast for ${subject}`
      : taf
        ? `The TAF does not cover ${subject}`
        : (gapDescription ?? 'No TAF'),
    time,
    wind: forecast?.prevailing.conditions.wind,
    isOutdated,
  };
  const overlays = (forecast?.overlays ?? [])
    .filter(({ period }) => period.statedConditions.wind)
    .map(({ period }) => ({
      key: period.rawText,
      label: formatChangeLabel(period),
      description: `${formatChangeLabel(period)} at ${subject}`,
      time,
      wind: period.statedConditions.wind,
      isOutdated,
    }));
  return { current, forecasts: [prevailing, ...overlays] };
}
