import type { WeatherCache } from '../../apps/mobile/src/services/weatherCache';

export function createFakeWeatherCache(): WeatherCache {
  return {};
}
