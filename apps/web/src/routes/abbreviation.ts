import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const abbreviationRoutes: RouteObject[] = [
  {
    path: 'tools/abbreviations',
    Component: loadPage(() => import('../pages/abbreviations/AbbreviationsPage'), 'AbbreviationsPage'),
  },
];
