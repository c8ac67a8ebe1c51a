import type { WeatherRecord } from '@downroute/aviation';
import type { WeatherCache } from '@downroute/client';

/** An in-memory cache that starts with `fixedRecords`. */
export function createFakeWeatherCache(fixedRecords: WeatherRecord[] = []): WeatherCache {
  const records = new Map(fixedRecords.map((record) => [record.icao, record]));
  return {
    readRecord: (icao) => Promise.resolve(records.get(icao)),
    writeRecord: (record) => Promise.resolve(void records.set(record.icao, record)),
    clearRecords: () => Promise.resolve(records.clear()),
  };
}
