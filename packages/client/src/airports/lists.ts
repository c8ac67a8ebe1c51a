import {
  type Airport,
  findAirport,
  type FlightCategory,
  formatAge,
  formatThousands,
  formatUtcDate,
  formatWeekdayTime,
  formatWind,
  isMetarOutdated,
  KM_PER_NAUTICAL_MILE,
  listFlownAirports,
  listNearbyAirports,
  listNextAirports,
  MINUTE_MS,
  type Position,
} from '@downroute/aviation';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRecords } from '../records/hooks';
import { useDuties } from '../roster';
import { useNow } from '../session/hooks';
import { useAirportWeather } from './weather';

export interface AirportListItem {
  airport: Airport;
  /** Why the airport is in its list, such as "Arrive Mon 14:30Z". */
  note?: string;
}

/** `blocked` means that only the system's settings can grant the permission. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocationService {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when the device has no position, for example with location services off. */
  getPosition(): Promise<Position>;
}

export interface NearbyAirportsResult {
  status: 'loading' | 'failed' | LocationPermission;
  /** Empty unless `status` is `granted`: after a failure, the previous position may be far away. */
  items: AirportListItem[];
  /** Asks for the permission if it is missing, and reads the position again. */
  locateDevice: () => Promise<void>;
}

export function useNextAirports(): AirportListItem[] {
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  return useMemo(
    () =>
      listNextAirports(duties, now).map(({ airport, movement, sector }) => ({
        airport,
        note:
          movement === 'arrival'
            ? `Arrive ${formatWeekdayTime(sector.sta)}`
            : `Depart ${formatWeekdayTime(sector.std)}`,
      })),
    [duties, now],
  );
}

export function useFlownAirports(): AirportListItem[] {
  const duties = useDuties();
  const logEntries = useRecords('logEntry');
  const now = useNow(10 * MINUTE_MS);
  return useMemo(
    () =>
      listFlownAirports(duties, logEntries, now).map(({ airport, arrivalCount, lastVisitAt }) => ({
        airport,
        note:
          arrivalCount === 1
            ? formatUtcDate(lastVisitAt)
            : `${arrivalCount}×, last ${formatUtcDate(lastVisitAt)}`,
      })),
    [duties, logEntries, now],
  );
}

export function listCivilAirports(icaos: string[]): AirportListItem[] {
  return icaos.flatMap((icao) => {
    const airport = findAirport(icao);
    return airport && !airport.isMilitary ? { airport } : [];
  });
}

/** The position stays on the device. Small airfields come after the other airports. */
export function useNearbyAirports(location: LocationService): NearbyAirportsResult {
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['location'],
    queryFn: async () => {
      const permission = await location.getPermission();
      return { permission, position: permission === 'granted' ? await location.getPosition() : null };
    },
  });
  const position = data?.position;
  const items = useMemo(() => {
    const nearbyAirports = position ? listNearbyAirports(position) : [];
    const airfields = nearbyAirports.filter(({ airport }) => airport.size === 'small');
    return [...nearbyAirports.filter(({ airport }) => airport.size !== 'small'), ...airfields].map(
      ({ airport, distanceKm }) => ({
        airport,
        note: `${formatThousands(distanceKm)} km · ${formatThousands(distanceKm / KM_PER_NAUTICAL_MILE)} NM`,
      }),
    );
  }, [position]);

  const status = isError && !isFetching ? 'failed' : (data?.permission ?? 'loading');
  return {
    status,
    items: status === 'granted' ? items : [],
    locateDevice: async () => {
      await location.requestPermission();
      await refetch();
    },
  };
}

/** The weather of one list row: a `message` when there is no report to show, otherwise the report's figures. */
export type WeatherSummary =
  | { message: string }
  | { category?: FlightCategory; wind: string; hasGusts: boolean; age: string; isOutdated: boolean };

export function useWeatherSummary(icao: string): WeatherSummary {
  const { data: weather, isLoading } = useAirportWeather(icao);
  const now = useNow(MINUTE_MS);
  if (!weather) return { message: isLoading ? 'Loading…' : 'Not loaded' };
  if (!weather.metar) return { message: weather.metarRaw ? 'Not decoded' : 'No METAR' };
  const { confirmedCategory, wind, observedAt } = weather.metar;
  return {
    category: confirmedCategory,
    wind: wind ? formatWind(wind) : 'No wind data',
    hasGusts: wind?.gustKt !== undefined,
    age: formatAge(observedAt, now),
    isOutdated: isMetarOutdated(weather, now),
  };
}
