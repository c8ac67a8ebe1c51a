import { HOUR_MS, MINUTE_MS } from '../time/format';

/** The longest real TAFs have about 1,200 characters. */
const MAX_REPORT_LENGTH = 4000;

/** Returns the groups of a report; none when `text` exceeds MAX_REPORT_LENGTH. */
export function splitReportGroups(text: string): string[] {
  if (text.length > MAX_REPORT_LENGTH) return [];
  return (
    text
      .toUpperCase()
      .replace(/\s+/g, ' ')
      .match(/[PM]?\d \d\/\d\d?SM\b|WS (?:ALL RWY|R(?:WY)? ?\d\d[LCR]?)|[^\s=]+/g) ?? []
  );
}

/** Splits `groups` at RMK into the coded groups and the remark text. */
export function splitRemarks(groups: string[]): [codedGroups: string[], remarks: string] {
  const index = groups.indexOf('RMK');
  return index < 0 ? [groups, ''] : [groups.slice(0, index), groups.slice(index + 1).join(' ')];
}

/** Resolves "DDHH" or "DDHHMM" to the instant nearest to `referenceTime`. Hour 24 is the end of the day. */
export function resolveDayTime(digits: string, referenceTime: Date): Date | undefined {
  const day = Number(digits.slice(0, 2));
  const hour = Number(digits.slice(2, 4));
  const minute = Number(digits.slice(4, 6));
  if (!(hour <= 24 && minute <= 59)) return undefined;

  let nearestTime: Date | undefined;
  let nearestDistanceMs = Infinity;
  for (let monthOffset = -1; monthOffset <= 1; monthOffset++) {
    const midnightMs = Date.UTC(
      referenceTime.getUTCFullYear(),
      referenceTime.getUTCMonth() + monthOffset,
      day,
    );
    const timeMs = midnightMs + hour * HOUR_MS + minute * MINUTE_MS;
    const distanceMs = Math.abs(timeMs - referenceTime.getTime());
    if (distanceMs < nearestDistanceMs && new Date(midnightMs).getUTCDate() === day) {
      nearestTime = new Date(timeMs);
      nearestDistanceMs = distanceMs;
    }
  }
  return nearestTime;
}

/** Parses "05" or "M05" in degrees Celsius. */
export function parseTemperature(field: string): number {
  return field.startsWith('M') ? 0 - Number(field.slice(1)) : Number(field);
}
