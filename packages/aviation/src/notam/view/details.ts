import { describeQCode } from '../../abbreviations/qCodes';
import type { Position } from '../../airports';
import { formatUtcDateTime, padTwoDigits } from '../../time/format';
import { findNotamAirport } from '../location';
import type { DecodedNotam, QLine } from '../types';

export interface NotamDetail {
  label: string;
  value: string;
}

const TRAFFIC_NAMES: Record<string, string> = { I: 'IFR', V: 'VFR' };
const PURPOSE_NAMES: Record<string, string> = {
  N: 'Immediate attention',
  B: 'Pre-flight briefing',
  O: 'Flight operations',
  M: 'Miscellaneous',
};
const SCOPE_NAMES: Record<string, string> = { A: 'Aerodrome', E: 'En route', W: 'Navigation warning' };
const LIMIT_NAMES: Record<string, string> = { SFC: 'surface', GND: 'ground', UNL: 'unlimited' };
/** The value of a level or a radius in item Q that means "no limit". */
const UNLIMITED = 999;

function describeLetters(letters: string | undefined, names: Record<string, string>): string | undefined {
  return letters && [...letters].map((letter) => names[letter] ?? letter).join(', ');
}

function formatAngle(degrees: number, positiveHemisphere: string, negativeHemisphere: string): string {
  const minutes = Math.round(Math.abs(degrees) * 60);
  const hemisphere = degrees < 0 ? negativeHemisphere : positiveHemisphere;
  return `${Math.floor(minutes / 60)}°${padTwoDigits(minutes % 60)}′${hemisphere}`;
}

function describeArea(center: Position, radiusNm: number | undefined): string {
  const position = `${formatAngle(center.lat, 'N', 'S')} ${formatAngle(center.lon, 'E', 'W')}`;
  if (radiusNm === UNLIMITED) return `Whole region, around ${position}`;
  return radiusNm ? `Within ${radiusNm} NM of ${position}` : position;
}

function describeLevels({ lowerFlightLevel, upperFlightLevel }: QLine): string | undefined {
  if (lowerFlightLevel === undefined || upperFlightLevel === undefined) return undefined;
  if (lowerFlightLevel === 0 && upperFlightLevel === UNLIMITED) return 'All levels';
  const formatLevel = (level: number): string => `FL${String(level).padStart(3, '0')}`;
  const lower = lowerFlightLevel === 0 ? 'Surface' : formatLevel(lowerFlightLevel);
  return `${lower} to ${upperFlightLevel === UNLIMITED ? 'unlimited' : formatLevel(upperFlightLevel)}`;
}

function formatLimit(limit: string): string {
  return (
    LIMIT_NAMES[limit] ??
    limit
      .replace(/\s+/g, ' ')
      .replace(
        /^0*(\d[\d.,]*) ?(FT|M(?!SL)) ?/,
        (_, value: string, unit: string) => `${value} ${unit.toLowerCase()} `,
      )
      .trim()
  );
}

/** "From surface to 400 ft AGL", from items F and G. */
export function describeVerticalLimits({ lowerLimit, upperLimit }: DecodedNotam): string | undefined {
  if (lowerLimit === undefined) return undefined;
  return `From ${formatLimit(lowerLimit)}${upperLimit === undefined ? '' : ` to ${formatLimit(upperLimit)}`}`;
}

function describeEnd({
  validTo,
  isPermanent,
  isUntilFurtherNotice,
  isEndEstimated,
}: DecodedNotam): string | undefined {
  if (validTo) return `${formatUtcDateTime(validTo)}${isEndEstimated ? ' (estimated)' : ''}`;
  if (isPermanent) return 'Permanent';
  return isUntilFurtherNotice ? 'Further notice' : undefined;
}

function describeLocations(notam: DecodedNotam): string {
  return notam.locations
    .map((code) => `${code} ${findNotamAirport(notam, code)?.name ?? ''}`.trim())
    .join(', ');
}

/** Returns the validity, the limits and item Q of `notam` in words, omitting what the notice does not state. */
export function listNotamDetails(notam: DecodedNotam): NotamDetail[] {
  const { qLine = {}, validFrom } = notam;
  const subject = qLine.code && (describeQCode(qLine.code)?.text ?? 'Not a listed code');
  const details: [label: string, value: string | undefined][] = [
    ['Location', describeLocations(notam)],
    [
      'From',
      validFrom ? formatUtcDateTime(validFrom) : notam.isImmediate ? 'With immediate effect' : undefined,
    ],
    ['Until', describeEnd(notam)],
    ['Schedule', notam.schedule?.rawText],
    ['Limits', describeVerticalLimits(notam)],
    [notam.action === 'cancel' ? 'Cancels' : 'Replaces', notam.referencedId],
    ['Subject', subject && `${subject} (${qLine.code})`],
    ['Traffic', describeLetters(qLine.traffic, TRAFFIC_NAMES)],
    ['Purpose', describeLetters(qLine.purpose, PURPOSE_NAMES)],
    ['Scope', describeLetters(qLine.scope, SCOPE_NAMES)],
    ['Levels', describeLevels(qLine)],
    ['Area', qLine.center && describeArea(qLine.center, qLine.radiusNm)],
    ['FIR', qLine.fir],
  ];
  return details.flatMap(([label, value]) => (value ? { label, value } : []));
}
