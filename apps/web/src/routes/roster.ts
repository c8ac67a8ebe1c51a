import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

const importElapsedTimePages = () => import('../pages/tools/ElapsedTimePages');

export const rosterRoutes: RouteObject[] = [
  { index: true, lazy: loadPage(() => import('../pages/home/HomePage'), 'HomePage') },
  { path: 'roster', lazy: loadPage(() => import('../pages/roster/RosterPage'), 'RosterPage') },
  {
    path: 'roster/import',
    lazy: loadPage(() => import('../pages/roster/RosterImportPage'), 'RosterImportPage'),
  },
  { path: 'roster/edit', lazy: loadPage(() => import('../pages/roster/DutyEditorPage'), 'DutyEditorPage') },
  { path: 'duties/:id', lazy: loadPage(() => import('../pages/roster/DutyPage'), 'DutyPage') },
  {
    path: 'settings/fdp-table',
    lazy: loadPage(() => import('../pages/roster/FdpTablePage'), 'FdpTablePage'),
  },
  { path: 'tools/max-fdp', lazy: loadPage(() => import('../pages/tools/MaxFdpPage'), 'MaxFdpPage') },
  { path: 'tools/block-time', lazy: loadPage(importElapsedTimePages, 'BlockTimePage') },
  { path: 'tools/flight-time', lazy: loadPage(importElapsedTimePages, 'FlightTimePage') },
];
