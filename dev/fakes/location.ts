import type { Position } from '@downroute/aviation';
import type { LocationPermission, LocationService } from '@downroute/client';

/** Grants the first permission request when given a `position`, and refuses it for good otherwise. */
export function createFakeLocation(position?: Position): LocationService {
  let permission: LocationPermission = 'requestable';
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve((permission = position ? 'granted' : 'blocked')),
    getPosition: () =>
      position ? Promise.resolve(position) : Promise.reject(new Error('No position was given.')),
  };
}
