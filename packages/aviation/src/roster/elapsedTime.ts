export const DAY_MIN = 24 * 60;

/**
 * Returns the minutes from one time of day to another, past midnight if the second is earlier: block time
 * from off-blocks to on-blocks, or flight time from take-off to landing. Returns null for equal times,
 * which could mean 0 or 24 hours.
 */
export function calculateElapsedMinutes(startMinuteOfDay: number, endMinuteOfDay: number): number | null {
  return (endMinuteOfDay - startMinuteOfDay + DAY_MIN) % DAY_MIN || null;
}
