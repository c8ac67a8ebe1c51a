import type { RouteObject } from 'react-router';

export const airportRoutes: RouteObject[] = [];
