import type { LocationPermission, LocationService } from '@downroute/client';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

export const browserLocation: LocationService = {
  getPermission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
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
      ),
    ),
};
