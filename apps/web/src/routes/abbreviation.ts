import type { RouteObject } from 'react-router';

export const abbreviationRoutes: RouteObject[] = [];
