import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const notamRoutes: RouteObject[] = [
  {
    path: 'tools/notam',
    Component: loadPage(() => import('../pages/notam/NotamDecoderPage'), 'NotamDecoderPage'),
  },
];
