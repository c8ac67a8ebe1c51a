import type { Measurement } from '../measurement';

export function evaluateAbbreviations(_dataDirectory: string): Measurement[] {
  return [];
}
