import type { Measurement } from '../measurement';

export function evaluateRoster(_dataDirectory: string): Measurement[] {
  return [];
}
