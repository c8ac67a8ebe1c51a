import type { WeatherRecord } from '@downroute/aviation';

import type { KeyValueStorage } from '../storage/types';

const KEY_PREFIX = 'downroute/weather/v1/';

export interface WeatherCache {
  readRecord(icao: string): Promise<WeatherRecord | undefined>;
  writeRecord(record: WeatherRecord): Promise<void>;
  clearRecords(): Promise<void>;
}

export function createWeatherCache(storage: KeyValueStorage): WeatherCache {
  return {
    async readRecord(icao) {
      const json = await storage.getItem(KEY_PREFIX + icao);
      return json === null ? undefined : (JSON.parse(json) as WeatherRecord);
    },
    writeRecord: (record) => storage.setItem(KEY_PREFIX + record.icao, JSON.stringify(record)),
    async clearRecords() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    },
  };
}
