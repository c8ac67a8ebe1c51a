import { hasDigits, isOneOf, type Token } from '../tokens';
import { mapKeywords, type PhraseRule, replaceSpace } from './phraseRule';

const HEIGHT_PATTERN = /^(?:[\d.]+(?:FT|M)|FL\d+|UNL)$/;
const LOWER_LIMIT_PATTERN = /^(?:\d+FT|FL\d+)$/;
const DATUMS = 'AGL AMSL MSL';
const DISTANCE_PATTERN = /^[\d.]+(?:NM|KM|M|FT)$/;
const DISTANCE_UNITS = 'NM KM M FT';

export function endsDistance(token: Token): boolean {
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
function needsFrom({ previous }: Token): boolean {
  const followsLocation = previous.role === 'coordinate' || previous.raw === ')' || hasDigits(previous);
  return followsLocation || endsDistance(previous) || isOneOf(previous, 'ACT ACTIVE ACTIVATED CLSD ORIGIN');
}

/** Whether `token` starts a height. After the surface, a number of three digits or more needs no unit. */
function startsHeight(token: Token, followsSurface: boolean): boolean {
  const last = token.next.raw === ',' && token.next.next.isAttached ? token.next.next : token;
  if (HEIGHT_PATTERN.test(last.raw) || isOneOf(last.next, 'FT M')) return true;
  return followsSurface && /^\d+00$/.test(last.raw);
}

function writeRangeSeparator(separator: Token): void {
  const { previous, next } = separator;
  separator.gap = next.gap = ' ';
  separator.text = isOneOf(previous.previous, 'BTN BETWEEN') ? 'and' : 'to';
}

/** `3000FT AMSL-FL100`. */
export const rewordHeightRange: PhraseRule = (dash) => {
  const { previous, next } = dash;
  if (next.shape === 'symbol' || previous.role === 'coordinate' || previous.role === 'time') return;
  // `200FT-1600M` is a ceiling and a visibility.
  if (previous.raw.endsWith('FT') && next.raw.endsWith('M')) return;
  const followsLowerLimit =
    previous.shape === 'code' ? LOWER_LIMIT_PATTERN.test(previous.raw) : isOneOf(previous, DATUMS);
  if (followsLowerLimit && dash.gap !== '\n' && startsHeight(next, false)) writeRangeSeparator(dash);
};

/** `SFC-400FT`, `GND/FL050` and `SFC UP TO FL180`, but not the datum of `150FT GND/900FT AMSL`. */
const rewordSurfaceLimit: PhraseRule = (surface) => {
  const { previous, next } = surface;
  const isDatum = isOneOf(previous, 'ABV ABOVE') || (endsDistance(previous) && !/[NK]M$/.test(previous.raw));
  const isSeparator = next.gap !== '\n' && (next.raw === '-' || (next.raw === '/' && !isDatum));
  if (isSeparator && startsHeight(next.next, true)) writeRangeSeparator(next);
  else if (next.raw !== 'UP' || isDatum || previous.role === 'identifier') return;
  if (needsFrom(surface))
    replaceSpace(surface, isOneOf(previous.previous, 'FM FROM') && endsDistance(previous) ? '; ' : ' from ');
};

/** `WI CIRCLE RADIUS 3KM`. */
const rewordCircle: PhraseRule = (circle) => {
  const { previous, next } = circle;
  if (next.raw !== 'RADIUS' || !skipDistance(next.next)) return;
  if (isOneOf(previous, 'WI WITHIN IN')) replaceSpace(circle, ' a ');
  replaceSpace(next, ' of ');
};

/** `WI RADIUS 3KM` and `2NM RADIUS 4811N01133E`. */
const rewordRadius: PhraseRule = (radius) => {
  const { previous, next } = radius;
  if (next.gap !== ' ') return;
  if (endsDistance(previous) && (isOneOf(next, 'PSN COORD') || startsPosition(next))) next.gap = ' of ';
  if (endsDistance(previous) && isOneOf(previous.previous, 'OPS OPR OPERATION OPERATIONS'))
    replaceSpace(previous, ' within ');
  if (radius.gap !== ' ' || !skipDistance(next)) return;
  if (previous.role === 'coordinate') radius.gap = ', ';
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

/** Whether the datum of `height` comes before it, as in `ELEV AGL 9M` and `ELEV AGL 9M/30FT`. */
function followsLeadingDatum(height: Token): boolean {
  const datum = (height.previous.raw === '/' ? height.previous.previous : height).previous;
  return isOneOf(datum, DATUMS) && isOneOf(datum.previous, 'ELEV ELEVATION HGT HEIGHT');
}

/** `300FT AGL 1300FT AMSL` or `300FT AMSL BRG 090`. Without a unit, `135 AGL/1062 MSL` stays as written. */
const separateHeights: PhraseRule = (token) => {
  const { raw, previous, next } = token;
  if (previous.shape === 'number' && next.raw === '/' && next.next.next.raw === 'MSL') token.text = raw;
  if (next.gap !== ' ' || !endsDistance(previous)) return;
  const datum = skipDistance(next);
  if (datum && followsLeadingDatum(previous)) return replaceSpace(token, ', ');
  const precedesHeight = datum && datum.raw !== raw && isOneOf(datum, DATUMS);
  if (precedesHeight || isOneOf(next, 'BRG PSN DAY ELEV HGT')) next.gap = ', ';
};

/** Separates `HGT 90FT` or `MAX ELEV AMSL 900FT` from the position, the name or the other height before it. */
const separateHeightLabel: PhraseRule = (label) => {
  const first = isOneOf(label.previous, 'MAX MAXIMUM') ? label.previous : label;
  const { previous } = first;
  const hasDatum = isOneOf(label.next, DATUMS);
  if (!skipDistance(hasDatum ? label.next.next : label.next)) return;
  const followsLocation = previous.role === 'coordinate' || previous.role === 'name' || previous.text === ')';
  const followsHeight = hasDatum
    ? endsDistance(previous)
    : previous.raw === 'GND' || isOneOf(previous, DATUMS);
  const followsOrigin = previous.raw === 'ARP' && isOneOf(previous.previous, 'OF FM FROM');
  if (followsLocation || followsHeight || followsOrigin) replaceSpace(first, ', ');
};

/** `2NM ARP` and `067DEG GEO ARP`. */
const introduceReferencePoint: PhraseRule = (point) => {
  const { previous } = point;
  const distance = previous.role === 'identifier' ? previous.previous : previous;
  if (distance.raw.endsWith('NM')) replaceSpace(distance.next, ' from ');
  else if (isOneOf(previous, 'GEO MAG TRUE') && previous.previous.raw.endsWith('DEG'))
    replaceSpace(point, ' from ');
};

export const GEOMETRY_RULES: Readonly<Record<string, PhraseRule>> = {
  ...mapKeywords('AGL AMSL', separateHeights),
  ARP: introduceReferencePoint,
  ...mapKeywords('CENTER CENTERED CENTRE', rewordCentre),
  CIRCLE: rewordCircle,
  DISTANCE: ({ next }) => {
    if (next.raw === 'VDP' && next.gap === ' ') next.gap = ' from ';
  },
  END: ({ previous, next }) => {
    if (isOneOf(previous, 'APCH DEP APPROACH DEPARTURE') && next.raw === 'RWY') replaceSpace(next, ' of ');
  },
  ...mapKeywords('ELEV HEIGHT HGT', separateHeightLabel),
  ...mapKeywords('GND SFC', rewordSurfaceLimit),
  MAG: rewordMagneticBearing,
  PLACE: introduceLocation,
  PSN: (token) => {
    const followsSubject = isOneOf(token.previous, 'OPR OPERATING ERECTED CRANE U/S PLACE');
    if (followsSubject && token.gap === ' ' && token.next.shape === 'code') token.gap = ' at ';
  },
  QTE: rewordTrueBearing,
  RADIUS: rewordRadius,
};
