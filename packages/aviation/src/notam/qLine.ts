import type { Position } from '../airports';
import type { QLine } from './types';

const POSITION =
  /(?:^|[^\d.])(\d\d[0-5]\d)(?:\d\d(?:\.\d{1,4})?)?([NS]) ?(\d{3}[0-5]\d)(?:\d\d(?:\.\d{1,4})?)?([EW])/;

/** Each field is optional, since publishers leave fields empty and omit separators. K marks a checklist. */
const FIELDS = new RegExp(
  [
    '^([A-Z]{3,4})?',
    '(?:(Q[A-Z]{4})|[A-Z]{5,})?',
    '(?:([IV]{1,2})|K)?',
    '(?:([NBOM]{1,4})|K)?',
    '(?:([AEW]{1,2})|K)?',
    String.raw`(?:(\d{3})\b)?`,
    String.raw`(?:(\d{3})\b)?`,
    String.raw`(?:(\d\d[0-5]\d)([NS]) ?(\d{3}[0-5]\d)([EW]) ?(\d{3})?)?`,
  ].join(String.raw`[\s/]*`),
);

/** Converts degrees and minutes, written as "5129" or "00028", to signed degrees. */
function toDegrees(digits: string | undefined, hemisphere: string | undefined): number {
  const value = Number(digits);
  const magnitude = Math.floor(value / 100) + (value % 100) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

function toOptionalNumber(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : Number(digits);
}

/** Returns the first position in `text`, such as "5129N00028W" or "404108.00N0733635.00W", to the minute. */
export function findPosition(text: string): Position | undefined {
  const match = POSITION.exec(text);
  return match ? { lat: toDegrees(match[1], match[2]), lon: toDegrees(match[3], match[4]) } : undefined;
}

/** Parses the trimmed value of item Q, up to the first field that is malformed. */
export function parseQLine(text: string): QLine {
  const fields: (string | undefined)[] = FIELDS.exec(text) ?? [];
  return {
    fir: fields[1],
    code: fields[2],
    traffic: fields[3],
    purpose: fields[4],
    scope: fields[5],
    lowerFlightLevel: toOptionalNumber(fields[6]),
    upperFlightLevel: toOptionalNumber(fields[7]),
    center: fields[8]
      ? { lat: toDegrees(fields[8], fields[9]), lon: toDegrees(fields[10], fields[11]) }
      : undefined,
    radiusNm: toOptionalNumber(fields[12]),
  };
}
