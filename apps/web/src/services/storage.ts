import type { KeyValueStorage } from '@downroute/client';
import { del, get, keys, set } from 'idb-keyval';

export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: () => keys<string>(),
};
