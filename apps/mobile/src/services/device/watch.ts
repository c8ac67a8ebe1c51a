import { MAX_WEATHER_AGE_MS } from '@downroute/aviation';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import type { WatchAccess, Widgets } from '../widgets';

/** Starts the activation of the watch session, and returns the function that sends the watch its access. */
export function connectWatch(): Widgets['setWatchAccess'] {
  let latestAccess: WatchAccess | null | undefined;

  function sendContext(): void {
    if (latestAccess === undefined) return;
    const maxWeatherAgeSeconds = MAX_WEATHER_AGE_MS / 1000;
    updateApplicationContext(
      latestAccess ? { ...latestAccess, maxWeatherAgeSeconds } : { isSignedOut: true },
    );
  }

  // The system refuses a context until the session is active and the watch app is installed.
  watchEvents.on('installed', sendContext);
  watchEvents.on('reachability', sendContext);
  return (access) => {
    latestAccess = access;
    sendContext();
  };
}
