import type { GroundMapStore } from '@downroute/client';
import { clear, createStore, get, set } from 'idb-keyval';

const database = createStore('ground-maps', 'maps');

export const groundMapStore: GroundMapStore = {
  readMap: async (icao) => (await get<string>(icao, database)) ?? null,
  writeMap: (icao, text) => set(icao, text, database),
  removeAllMaps: () => clear(database),
};
