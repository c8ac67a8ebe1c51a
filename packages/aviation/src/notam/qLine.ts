import type { QLine } from './types';

const AREA = /(\d\d)([0-5]\d)([NS])(\d{3})([0-5]\d)([EW])(\d{3})?/;
const LEVELS = /\/(\d{3})\/(\d{3})?(?:\/|$)/;

function toDegrees(degrees = '', minutes = '', hemisphere = ''): number {
  const magnitude = Number(degrees) + Number(minutes) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Parses the value of item Q. Fields are recognized by form, since some publishers omit a separator. */
export function parseQLine(text: string): QLine {
  const compactText = text.replace(/\s+/g, '');
  const [fir, code = '', ...qualifiers] = compactText.split('/', 5);
  const levels = LEVELS.exec(compactText);
  const area = AREA.exec(compactText);
  return {
    fir: fir || undefined,
    code: /^Q[A-Z]{4}$/.test(code) ? code : undefined,
    traffic: qualifiers.find((field) => /^[IV]{1,2}$/.test(field)),
    purpose: qualifiers.find((field) => /^[NBOM]{1,4}$/.test(field)),
    scope: qualifiers.find((field) => /^[AEW]{1,2}$/.test(field)),
    lowerFlightLevel: levels ? Number(levels[1]) : undefined,
    upperFlightLevel: levels?.[2] ? Number(levels[2]) : undefined,
    center: area
      ? { lat: toDegrees(area[1], area[2], area[3]), lon: toDegrees(area[4], area[5], area[6]) }
      : undefined,
    radiusNm: area?.[7] ? Number(area[7]) : undefined,
  };
}
