import type { GroundMapStore } from '@downroute/client';

export function createFakeGroundMapStore(): GroundMapStore {
  const textByIcao = new Map<string, string>();
  return {
    readMap: (icao) => Promise.resolve(textByIcao.get(icao) ?? null),
    writeMap: (icao, text) => Promise.resolve(void textByIcao.set(icao, text)),
    removeAllMaps: () => Promise.resolve(textByIcao.clear()),
  };
}
