import type { WeatherCache } from '../../apps/mobile/src/services/weatherCache';

export const browserWeatherCache: WeatherCache = {};
