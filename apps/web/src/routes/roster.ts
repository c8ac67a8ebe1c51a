import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

const importElapsedTimePages = () => import('../pages/tools/ElapsedTimePages');

export const rosterRoutes: RouteObject[] = [
  { index: true, Component: loadPage(() => import('../pages/home/HomePage'), 'HomePage') },
  { path: 'roster', Component: loadPage(() => import('../pages/roster/RosterPage'), 'RosterPage') },
  {
    path: 'roster/import',
    Component: loadPage(() => import('../pages/roster/RosterImportPage'), 'RosterImportPage'),
  },
  {
    path: 'roster/edit',
    Component: loadPage(() => import('../pages/roster/DutyEditorPage'), 'DutyEditorPage'),
  },
  { path: 'duties/:id', Component: loadPage(() => import('../pages/roster/DutyPage'), 'DutyPage') },
  {
    path: 'settings/fdp-table',
    Component: loadPage(() => import('../pages/roster/FdpTablePage'), 'FdpTablePage'),
  },
  { path: 'tools/max-fdp', Component: loadPage(() => import('../pages/tools/MaxFdpPage'), 'MaxFdpPage') },
  { path: 'tools/block-time', Component: loadPage(importElapsedTimePages, 'BlockTimePage') },
  { path: 'tools/flight-time', Component: loadPage(importElapsedTimePages, 'FlightTimePage') },
];
