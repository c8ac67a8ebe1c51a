import type { KeyValueStorage } from '@downroute/client';

/** Storage that keeps its data in `values`. Pass the same map again to simulate a restart. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
}
