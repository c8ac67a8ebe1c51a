import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import type { PhraseRule } from './phrases';

const HEIGHT_PATTERN = /^(?:[\d.]+(?:FT|M)|FL\d+|UNL)$/;
const LOWER_LIMIT_PATTERN = /^(?:\d+FT|FL\d+)$/;
const DISTANCE_PATTERN = /^[\d.]+(?:NM|KM|M|FT)$/;
const DISTANCE_UNITS = 'NM KM M FT';
const LANDMARKS = 'EXTENDED EXTD RCL APCH DEP DER ARP HLP HELIPAD HELIPORT BEGINNING';

function endsDistance(token: Token): boolean {
  if (token.shape === 'code') return DISTANCE_PATTERN.test(token.raw);
  return token.previous.shape === 'number' && isOneOf(token, DISTANCE_UNITS);
}

/** Returns the token after the distance that starts at `token`. */
function skipDistance(token: Token): Token | undefined {
  if (endsDistance(token)) return token.next;
  return token.shape === 'number' && endsDistance(token.next) ? token.next.next : undefined;
}

function startsPosition(token: Token): boolean {
  return token.shape === 'code' && /^\d{4,}[\d.,]*[NS]/.test(token.raw);
}

/** Whether a range of heights that starts at `lowerLimit` continues a statement, as in `ACT SFC-900FT`. */
function needsFrom({ raw, gap, previous }: Token): boolean {
  if (gap !== ' ' || (raw !== 'SFC' && raw !== 'GND')) return false;
  const followsPlace = previous.role === 'coordinate' || previous.raw === ')' || hasDigits(previous);
  return followsPlace || isOneOf(previous, 'ACT ACTIVE ACTIVATED CLSD ORIGIN');
}

/** `SFC-400FT` and `3000FT AMSL-FL100`. */
export const rewordHeightRange: PhraseRule = (dash) => {
  const { previous, next } = dash;
  if (next.shape === 'symbol' || previous.role === 'coordinate' || previous.role === 'time') return;
  const followsLowerLimit =
    previous.shape === 'code'
      ? LOWER_LIMIT_PATTERN.test(previous.raw)
      : isOneOf(previous, 'SFC GND AMSL AGL MSL');
  if (!followsLowerLimit || dash.gap === '\n') return;
  if (!HEIGHT_PATTERN.test(next.raw) && !isOneOf(next.next, 'FT M')) return;
  dash.gap = next.gap = ' ';
  dash.text = isOneOf(previous.previous, 'BTN BETWEEN') ? 'and' : 'to';
  if (needsFrom(previous)) previous.gap = ' from ';
};

/** Adds the "of" that `3NM NW ALPHA AD` leaves out after the compass point `token`. */
export function rewordBearing(token: Token): void {
  const { raw, previous, next } = token;
  if (next.gap !== ' ' || next.shape !== 'word' || !endsDistance(previous)) return;
  if (raw.endsWith('ERN')) return;
  // After a short distance, the compass point may qualify a noun: `500FT W END`, `20M S SHOULDER`.
  const isLongDistance =
    (previous.raw.endsWith('NM') || previous.raw.endsWith('KM')) && !isOneOf(token, 'LEFT RIGHT');
  const namesOrigin = isLongDistance
    ? !hasClass(next, WordClass.Function | WordClass.Direction | WordClass.Closed) &&
      !isOneOf(next, 'SIDE END')
    : isOneOf(next, LANDMARKS) ||
      (next.raw.length > 3 && next.lexeme.form === 'unlisted') ||
      hasClass(next, WordClass.RunwayLabel | WordClass.TaxiwayLabel | WordClass.AerodromeLabel);
  if (namesOrigin) next.gap = ' of ';
}

/** `WI CIRCLE RADIUS 3KM`. */
const rewordCircle: PhraseRule = (circle) => {
  const { previous, next } = circle;
  if (next.raw !== 'RADIUS' || !skipDistance(next.next)) return;
  if (circle.gap === ' ' && isOneOf(previous, 'WI WITHIN IN')) circle.gap = ' a ';
  if (next.gap === ' ') next.gap = ' of ';
};

/** `WI RADIUS 3KM` and `2NM RADIUS 4811N01133E`. */
const rewordRadius: PhraseRule = (radius) => {
  const { previous, next } = radius;
  if (next.gap !== ' ') return;
  if (endsDistance(previous) && (isOneOf(next, 'PSN COORD') || startsPosition(next))) next.gap = ' of ';
  if (radius.gap !== ' ' || !skipDistance(next)) return;
  if (isOneOf(previous, 'WI WITHIN')) radius.gap = ' a ';
  else if (previous.raw === 'PLACE') radius.gap = ' within a ';
  else return;
  next.gap = ' of ';
};

/** `RADIUS 3KM CENTRE 4811N01133E`. */
const rewordCentre: PhraseRule = (centre) => {
  const { previous, next } = centre;
  const position = next.raw === '(' ? next.next : next;
  const precedesCoordinates = next.raw === 'COORD' && (previous.raw === 'PLACE' || centre.raw.endsWith('ED'));
  if (precedesCoordinates || (endsDistance(previous) && startsPosition(position))) centre.text = 'centred on';
};

/** Adds the preposition that `TAKE PLACE 2NM RADIUS` or `TAKE PLACE SECT ALPHA` leaves out. */
const introduceLocation: PhraseRule = ({ previous, next }) => {
  if (!isOneOf(previous, 'TAKE TAKES TAKING') || next.gap !== ' ') return;
  if (skipDistance(next)?.raw === 'RADIUS') next.gap = ' within ';
  else if (startsPosition(next)) next.gap = ' at ';
  else if (isOneOf(next, 'AREA SECT SECTOR ZONE')) next.gap = ' in ';
};

/** `BRG 096 MAG 2NM FM ARP`. */
const rewordMagneticBearing: PhraseRule = ({ previous, next }) => {
  if (previous.shape !== 'number' || previous.previous.raw !== 'BRG') return;
  previous.text += '°';
  if (next.gap === ' ' && skipDistance(next)) next.gap = ', ';
};

/** `QTE/032DEG 1.5NM FM ARP`. */
const rewordTrueBearing: PhraseRule = ({ next }) => {
  const bearing = next.next;
  if (next.raw !== '/' || !bearing.raw.endsWith('DEG')) return;
  next.text = '';
  bearing.gap = ' ';
};

/** `300FT AGL 1300FT AMSL` or `300FT AMSL BRG 090`. */
const separateHeights: PhraseRule = ({ raw, previous, next }) => {
  if (next.gap !== ' ' || !endsDistance(previous)) return;
  const datum = skipDistance(next);
  const precedesHeight = datum && datum.raw !== raw && isOneOf(datum, 'AGL AMSL MSL');
  if (precedesHeight || isOneOf(next, 'BRG PSN DAY ELEV HGT')) next.gap = ', ';
};

export const GEOMETRY_RULES: Readonly<Record<string, PhraseRule>> = {
  AGL: separateHeights,
  AMSL: separateHeights,
  ARP: (token) => {
    const distance = token.previous.role === 'identifier' ? token.previous.previous : token.previous;
    if (distance.raw.endsWith('NM') && distance.next.gap === ' ') distance.next.gap = ' from ';
  },
  CENTER: rewordCentre,
  CENTERED: rewordCentre,
  CENTRE: rewordCentre,
  CIRCLE: rewordCircle,
  DISTANCE: ({ next }) => {
    if (next.raw === 'VDP' && next.gap === ' ') next.gap = ' from ';
  },
  END: ({ previous, next }) => {
    if (isOneOf(previous, 'APCH DEP APPROACH DEPARTURE') && next.raw === 'RWY' && next.gap === ' ')
      next.gap = ' of ';
  },
  MAG: rewordMagneticBearing,
  PLACE: introduceLocation,
  PSN: (token) => {
    const followsSubject = isOneOf(token.previous, 'OPR OPERATING ERECTED CRANE U/S PLACE');
    if (followsSubject && token.gap === ' ' && token.next.shape === 'code') token.gap = ' at ';
  },
  QTE: rewordTrueBearing,
  RADIUS: rewordRadius,
};
