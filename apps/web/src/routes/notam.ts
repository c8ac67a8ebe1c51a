import type { RouteObject } from 'react-router';

import { loadPage } from './loadPage';

export const notamRoutes: RouteObject[] = [
  {
    path: 'tools/notam',
    lazy: loadPage(() => import('../pages/notam/NotamDecoderPage'), 'NotamDecoderPage'),
  },
];
