import type { Position } from '../airports';
import type { QLine } from './types';

const POSITION =
  /(?:^|[^\d.])(\d\d)([0-5]\d)(?:\d\d(?:\.\d{1,4})?)?([NS]) ?(\d{3})([0-5]\d)(?:\d\d(?:\.\d{1,4})?)?([EW])/;
const RADIUS = /\d[EW](\d{3})/;
const LEVELS = /\/(\d{3})\/(\d{3})?(?:\/|$)/;

function toDegrees(degrees = '', minutes = '', hemisphere = ''): number {
  const magnitude = Number(degrees) + Number(minutes) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Returns the first position in `text`, such as "5129N00028W" or "404108.00N0733635.00W", to the minute. */
export function findPosition(text: string): Position | undefined {
  const match = POSITION.exec(text);
  if (!match) return undefined;
  return { lat: toDegrees(match[1], match[2], match[3]), lon: toDegrees(match[4], match[5], match[6]) };
}

/** Parses the value of item Q. Fields are recognized by form, since some publishers omit a separator. */
export function parseQLine(text: string): QLine {
  const compactText = text.replace(/\s+/g, '');
  const fields = compactText.split('/', 5);
  const code = fields[1] ?? '';
  const qualifiers = fields.slice(2);
  const levels = LEVELS.exec(compactText);
  const area = compactText.slice(compactText.lastIndexOf('/') + 1);
  const radius = RADIUS.exec(area);
  return {
    fir: fields[0] || undefined,
    code: /^Q[A-Z]{4}$/.test(code) ? code : undefined,
    traffic: qualifiers.find((field) => /^[IV]{1,2}$/.test(field)),
    purpose: qualifiers.find((field) => /^[NBOM]{1,4}$/.test(field)),
    scope: qualifiers.find((field) => /^[AEW]{1,2}$/.test(field)),
    lowerFlightLevel: levels ? Number(levels[1]) : undefined,
    upperFlightLevel: levels?.[2] ? Number(levels[2]) : undefined,
    center: findPosition(area),
    radiusNm: radius ? Number(radius[1]) : undefined,
  };
}
