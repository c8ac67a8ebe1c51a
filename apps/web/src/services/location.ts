import type { LocationPermission, LocationService } from '@downroute/client';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};
const POSITION_OPTIONS: PositionOptions = { timeout: 15_000, maximumAge: 120_000 };

export const browserLocation: LocationService = {
  getPermission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
  // A browser asks for the permission only when the position is read.
  requestPermission: () =>
    browserLocation.getPosition().then(
      () => 'granted',
      () => browserLocation.getPermission(),
    ),
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ message }) => reject(new Error(message)),
        POSITION_OPTIONS,
      ),
    ),
};
