import type { Measurement } from '../measurement';

export function evaluateWeather(_dataDirectory: string): Measurement[] {
  return [];
}
