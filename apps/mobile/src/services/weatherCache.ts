export type WeatherCache = object;
