import type { Measurement } from '../measurement';

export function evaluateNotam(_dataDirectory: string): Measurement[] {
  return [];
}
