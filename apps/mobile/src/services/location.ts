export type { LocationService as Location } from '@downroute/client';
