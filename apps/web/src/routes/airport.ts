import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const airportRoutes: RouteObject[] = [
  { path: 'airports', Component: loadPage(() => import('../pages/airports/AirportsPage'), 'AirportsPage') },
  {
    path: 'airports/:icao',
    Component: loadPage(() => import('../pages/airports/AirportPage'), 'AirportPage'),
  },
  {
    path: 'tools/crosswind',
    Component: loadPage(() => import('../pages/tools/CrosswindPage'), 'CrosswindPage'),
  },
  {
    path: 'tools/night-time',
    Component: loadPage(() => import('../pages/tools/NightTimePage'), 'NightTimePage'),
  },
];
