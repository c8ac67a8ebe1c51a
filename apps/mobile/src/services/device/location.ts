import { MINUTE_MS } from '@downroute/aviation';
import type { LocationPermission, LocationService } from '@downroute/client';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

function convertPermission({ granted, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const deviceLocation: LocationService = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // The position is also read on return to the foreground, which must not open a system dialog.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
