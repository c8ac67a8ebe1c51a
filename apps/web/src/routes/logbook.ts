import type { RouteObject } from 'react-router';

export const logbookRoutes: RouteObject[] = [];
