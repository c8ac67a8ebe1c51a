export type { WeatherCache } from '@downroute/client';
