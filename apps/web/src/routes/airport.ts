import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const airportRoutes: RouteObject[] = [
  { path: 'airports', lazy: loadPage(() => import('../pages/airports/AirportsPage'), 'AirportsPage') },
  { path: 'airports/:icao', lazy: loadPage(() => import('../pages/airports/AirportPage'), 'AirportPage') },
  { path: 'tools/crosswind', lazy: loadPage(() => import('../pages/tools/CrosswindPage'), 'CrosswindPage') },
  { path: 'tools/night-time', lazy: loadPage(() => import('../pages/tools/NightTimePage'), 'NightTimePage') },
];
