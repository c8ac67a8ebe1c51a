import type { WeatherCache } from '../weatherCache';

export const deviceWeatherCache: WeatherCache = {};
