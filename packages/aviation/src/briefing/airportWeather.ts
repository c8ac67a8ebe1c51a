import { formatAge, HOUR_MS } from '../time';
import { type DecodedMetar, type DecodedTaf, decodeMetar, decodeTaf } from '../weather';

export const MAX_WEATHER_AGE_MS = 3 * HOUR_MS;
/** Forecasts are issued every 3 or 6 hours, so an older one has missed a successor. */
const MAX_TAF_ISSUE_AGE_MS = 12 * HOUR_MS;

/** The latest raw reports of one airport. Times are ISO 8601. */
export interface WeatherRecord {
  icao: string;
  metarRaw: string | null;
  observedAt: string | null;
  tafRaw: string | null;
  tafIssuedAt: string | null;
  source: string | null;
  fetchedAt: string;
}

/** A raw text without its decoded form is a report that could not be decoded. */
export interface AirportWeather {
  metarRaw?: string;
  metar?: DecodedMetar;
  observedAt?: Date;
  tafRaw?: string;
  taf?: DecodedTaf;
  fetchedAt: Date;
  source?: string;
}

export function decodeWeatherRecord(record: WeatherRecord): AirportWeather {
  const { metarRaw, tafRaw, fetchedAt } = record;
  const metar = metarRaw ? decodeMetar(metarRaw, new Date(record.observedAt ?? fetchedAt)) : null;
  const taf = tafRaw ? decodeTaf(tafRaw, new Date(record.tafIssuedAt ?? fetchedAt)) : null;
  return {
    metarRaw: metarRaw ?? undefined,
    metar: metar ?? undefined,
    observedAt: metar?.observedAt ?? (record.observedAt ? new Date(record.observedAt) : undefined),
    tafRaw: tafRaw ?? undefined,
    taf: taf ?? undefined,
    fetchedAt: new Date(fetchedAt),
    source: record.source ?? undefined,
  };
}

export function isOlderThanLimit(time: Date, now: Date): boolean {
  return now.getTime() - time.getTime() > MAX_WEATHER_AGE_MS;
}

export function isMetarOutdated({ observedAt }: AirportWeather, now: Date): boolean {
  return observedAt !== undefined && isOlderThanLimit(observedAt, now);
}

/** A TAF is outdated once it has expired, was issued over 12 h ago, or was last fetched over 3 h ago. */
export function isTafOutdated({ taf, fetchedAt }: AirportWeather, now: Date): boolean {
  if (!taf) return false;
  const issueAgeMs = now.getTime() - (taf.issuedAt ?? taf.validFrom).getTime();
  return taf.validTo <= now || issueAgeMs > MAX_TAF_ISSUE_AGE_MS || isOlderThanLimit(fetchedAt, now);
}

/** "TAF issued 2 h ago · NOTAMs checked 5 min ago", followed by the source if there is one. */
export function formatDataAge(
  { taf, fetchedAt, source }: AirportWeather,
  notamsCheckedAt: Date | undefined,
  now: Date,
): string {
  return [
    taf?.issuedAt
      ? `TAF issued ${formatAge(taf.issuedAt, now)}`
      : `Weather checked ${formatAge(fetchedAt, now)}`,
    notamsCheckedAt && `NOTAMs checked ${formatAge(notamsCheckedAt, now)}`,
    source,
  ]
    .filter(Boolean)
    .join(' · ');
}
