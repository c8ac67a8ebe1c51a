import type { Schemas } from '@downroute/client';

export type Summary = Schemas['Summary'];

export interface WatchAccess {
  apiUrl: string;
  userId: string;
  /** Opens only `GET /me/summary`. */
  token: string;
}

/** The home-screen and lock-screen widgets, the Live Activity and the watch. Null means signed out. */
export interface Widgets {
  showSummary: (summary: Summary | null) => Promise<void>;
  setWatchAccess: (access: WatchAccess | null) => void;
}
