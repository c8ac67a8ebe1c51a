import type { RouteObject } from 'react-router';

export const notamRoutes: RouteObject[] = [];
