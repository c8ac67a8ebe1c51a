import type { GroundMapStore } from '@downroute/client';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'ground-maps/';

export const browserGroundMapStore: GroundMapStore = {
  readMap: (icao) => AsyncStorage.getItem(KEY_PREFIX + icao),
  writeMap: (icao, text) => AsyncStorage.setItem(KEY_PREFIX + icao, text),
  async removeAllMaps() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  },
};
