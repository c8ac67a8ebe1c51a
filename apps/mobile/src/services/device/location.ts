import { MINUTE_MS } from '@downroute/aviation';
import type { LocationPermission } from '@downroute/client';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Location } from '../location';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

function convertPermission({ granted, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const deviceLocation: Location = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // The position is also read on return to the foreground, where a system dialog would be unasked for.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
