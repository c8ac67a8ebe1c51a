import { isOneOf, type Token } from '../tokens';
import { encloseSite } from './bearings';

const SUFFIXED_PATTERN =
  /^(?:(\d\d)([0-5]\d(?:\.\d+(?=[NS]))?)([0-5]\d(?:[.,]\d+)?|60(?:\.0+)?)?([NS]))?(?:([01]\d\d)([0-5]\d(?:\.\d+(?=[EW]))?)([0-5]\d(?:[.,]\d+)?|60(?:\.0+)?)?([EW]))?$/;
const PREFIXED_PATTERN =
  /^(?:([NS])(\d\d)([0-5]\d)([0-5]\d(?:[.,]\d+)?))?(?:([EW])([01]\d\d)([0-5]\d)([0-5]\d(?:[.,]\d+)?))?$/;

/** A latitude and a longitude of equal precision. Some offices leave out the longitude's leading zero. */
const PAIR_PATTERNS = [
  /^([0-8]\d)([0-5]\d)([0-5]\d(?:[.,]\d+)?)([NS])([01]?\d\d)([0-5]\d)([0-5]\d(?:[.,]\d+)?)([EW])$/,
  /^([0-8]\d)([0-5]\d(?:\.\d+)?)()([NS])([01]\d\d)([0-5]\d(?:\.\d+)?)()([EW])$/,
];
/** Both angles have hundredths of a second without the decimal point. */
const HUNDREDTHS_PATTERN = /^(\d{6})(\d\d[NS]\d{7})(\d\d[EW])$/;
const LATITUDE_PIECE_PATTERN = /^[NS]\d|\d[NS](?:\d|$)/;
const SHORT_LONGITUDE_PATTERN = /^\d{5}[EW]$/;
const UNPADDED_LONGITUDE_PATTERN = /^\d{6}(?:[.,]\d+)?[EW]$/;
/** Six digits or more with a hemisphere: the form of an angle or a pair, whether valid or not. */
const ANGLE_FORM_PATTERN = /^\d{6,}[.,\d]*[NS](?:\d{6,}[.,\d]*[EW]?)?$|^\d{6,}[.,\d]*[EW]$/;
const LONE_ANGLE_PATTERN = /^\d{6,}[.,\d]*[NSEW]$/;
const MIN_ANGLE_FORM_LENGTH = 7;
const MIN_COORDINATE_LENGTH = 5;
/** Degrees, minutes, seconds and the hemisphere. */
const MAX_ANGLE_TOKEN_COUNT = 4;
const MAX_PAIR_TOKEN_COUNT = 2 * MAX_ANGLE_TOKEN_COUNT + 3;

/** Formats the angle whose degrees, minutes and seconds are in `parts` from `start`. */
function formatAngle(parts: RegExpExecArray, start: number, hemisphere: string | undefined): string {
  const degrees = parts[start];
  if (!degrees) return '';
  const seconds = parts[start + 2];
  const secondsText = seconds ? (seconds.length > 2 ? seconds.replace(',', '.') : seconds) + '″' : '';
  return degrees + '°' + parts[start + 1] + '′' + secondsText + hemisphere;
}

function joinAngles(latitude: string, longitude: string): string {
  return latitude && longitude ? latitude + ' ' + longitude : latitude || longitude;
}

function formatSuffixedAngles(parts: RegExpExecArray): string {
  return joinAngles(formatAngle(parts, 1, parts[4]), formatAngle(parts, 5, parts[8]));
}

function isLatitudeLetter(letter: string | undefined): boolean {
  return letter === 'N' || letter === 'S';
}

function isLongitudeLetter(letter: string | undefined): boolean {
  return letter === 'E' || letter === 'W';
}

function isHemisphere(letter: string | undefined): boolean {
  return letter === 'N' || letter === 'E' || letter === 'S' || letter === 'W';
}

/** `N48`, `22N` or `2N0113344E`. */
function isLatitudePiece(code: string): boolean {
  return (code.includes('N') || code.includes('S')) && LATITUDE_PIECE_PATTERN.test(code);
}

/** Formats a latitude, a longitude or both that fill one token. */
function formatWholeCoordinate({ raw, next }: Token): string | undefined {
  if (raw.length < MIN_COORDINATE_LENGTH) return undefined;
  if (isHemisphere(raw[raw.length - 1])) {
    // The tokenizer takes the full stop of a list number for a decimal point: `1.481122N0113344E`.
    const pairStart = raw.indexOf('.') + 1;
    const listedPair =
      (pairStart === 2 || pairStart === 3) && raw[pairStart + 6] === 'N' && formatPair(raw.slice(pairStart));
    if (listedPair) return `${raw.slice(0, pairStart)} ${listedPair}`;
    const parts = SUFFIXED_PATTERN.exec(raw);
    // Four digits and N or S are a latitude only beside a longitude.
    if (!parts || (raw.length === MIN_COORDINATE_LENGTH && !SHORT_LONGITUDE_PATTERN.test(next.raw)))
      return undefined;
    return formatSuffixedAngles(parts);
  }
  const parts = isHemisphere(raw[0]) && PREFIXED_PATTERN.exec(raw);
  return parts ? joinAngles(formatAngle(parts, 2, parts[1]), formatAngle(parts, 6, parts[5])) : undefined;
}

/** Formats `481122N0113344E` or `N481122E0113344`. */
function formatPair(pair: string): string | undefined {
  const isPrefixed = isLatitudeLetter(pair[0]);
  const suffixed = isPrefixed
    ? pair.replace(/^([NS])([\d.,]+)([EW])([\d.,]+)$/, '$2$1$4$3')
    : pair.replace(HUNDREDTHS_PATTERN, '$1.$2.$3');
  for (const pattern of PAIR_PATTERNS) {
    const parts = pattern.exec(suffixed);
    if (parts) return formatSuffixedAngles(parts);
  }
  return undefined;
}

/** Returns the last token of the pair that may start at `first`. */
function findPairEnd(first: Token): Token | undefined {
  const isPrefixed = isLatitudeLetter(first.raw[0]);
  let token = first;
  for (let count = 0; count < MAX_PAIR_TOKEN_COUNT; count++, token = token.next) {
    const { raw, shape } = token;
    if (shape === 'boundary' || (shape === 'word' && raw.length > 1)) return undefined;
    if (shape === 'symbol' && !isOneOf(token, "/ - , '")) return undefined;
    if (!isPrefixed && isLongitudeLetter(raw[raw.length - 1])) return token;
    if (isPrefixed && isLongitudeLetter(raw[0])) return findPrefixedLongitudeEnd(token);
  }
  return undefined;
}

/** `E011 33 44` ends with its last group of two digits. */
function findPrefixedLongitudeEnd(first: Token): Token {
  let last = first.shape === 'word' ? first.next : first;
  for (let count = 0; count < 2 && /^[EW]?\d{2,3}$/.test(last.raw); count++) {
    if (/^\d\d(?:\.\d+)?$/.test(last.next.raw)) last = last.next;
  }
  return last;
}

/** Joins the pieces of a pair. Only an apostrophe may divide an angle: `4811'22N`. */
function joinPieces(first: Token, last: Token): string {
  let pair = '';
  for (let token = first; token !== last.next; token = token.next) {
    const dividesAngles = isLatitudeLetter(pair[pair.length - 1]) || isLongitudeLetter(token.next.raw[0]);
    if (token.shape !== 'symbol' || !(dividesAngles || token.raw === "'")) pair += token.raw;
  }
  return pair;
}

/**
 * Formats a pair that spaces or a line break have split, such as `48 11 22N 011 33 44E`. Both angles must be
 * valid, so that a row number before them is not taken in.
 */
function renderSplitPair(first: Token): boolean {
  const last = findPairEnd(first);
  const text = last && formatPair(joinPieces(first, last));
  if (!text) return false;
  for (let token = first; token !== last.next; token = token.next) {
    token.role = 'coordinate';
    token.classes = 0;
    if (token !== first) token.gap = token.text = '';
  }
  first.text = text;
  encloseSite(last);
  return true;
}

/** Whether `token` is a number that a latitude's hemisphere follows closely. */
function leadsToLatitudeLetter(token: Token): boolean {
  let piece = token;
  for (let count = 1; count < MAX_ANGLE_TOKEN_COUNT; count++) {
    piece = piece.next.raw === "'" ? piece.next.next : piece.next;
    if (piece.shape === 'number') continue;
    return piece.shape === 'code' ? isLatitudePiece(piece.raw) : isLatitudeLetter(piece.raw);
  }
  return false;
}

/** Separates the coordinate `token` from the point before it. */
function spaceSeparator(token: Token): void {
  const { previous } = token;
  const followsLongitude =
    previous.role === 'coordinate' && isLongitudeLetter(previous.text[previous.text.length - 1]);
  if (followsLongitude && token.gap === ' ' && (token.text.includes('N') || token.text.includes('S')))
    token.gap = ', ';
  if (previous.raw === ':' && token.gap === '') token.gap = ' ';
  if (previous.raw === '-' && previous.previous.role === 'coordinate') previous.gap = token.gap = ' ';
}

/** Renders the coordinate that starts with the number `token`, or with a hemisphere before it. */
export function renderNumberAsCoordinate(token: Token): boolean {
  const { previous } = token;
  if (isLatitudeLetter(previous.raw) && previous.role !== 'coordinate' && renderSplitPair(previous))
    return true;
  if (!leadsToLatitudeLetter(token) || !renderSplitPair(token)) return false;
  spaceSeparator(token);
  return true;
}

/** Whether `token` is a latitude whose longitude is split or short, and so needs the latitude as evidence. */
function precedesIrregularLongitude({ raw, next }: Token): boolean {
  if (!isLatitudeLetter(raw[raw.length - 1])) return false;
  const longitude = next.shape === 'symbol' ? next.next : next;
  return longitude.shape === 'number' || UNPADDED_LONGITUDE_PATTERN.test(longitude.raw);
}

/** Keeps a malformed angle as written, and the other angle of its pair too: the digits may be misaligned in both. */
function renderMalformedAngle(token: Token): boolean {
  if (token.raw.length < MIN_ANGLE_FORM_LENGTH || !ANGLE_FORM_PATTERN.test(token.raw)) return false;
  const isLatitude = isLatitudeLetter(token.raw[token.raw.length - 1]);
  const neighbour = isLatitude ? token.next : token.previous;
  const otherAngle = neighbour.raw !== '/' ? neighbour : isLatitude ? neighbour.next : neighbour.previous;
  const isPair = LONE_ANGLE_PATTERN.test(token.raw) && LONE_ANGLE_PATTERN.test(otherAngle.raw);
  for (const angle of isPair ? [token, otherAngle] : [token]) {
    angle.role = 'coordinate';
    angle.text = angle.raw;
  }
  return true;
}

/** Renders the coordinate that starts with the code `token`. */
export function renderCodeAsCoordinate(token: Token): boolean {
  const text = formatWholeCoordinate(token);
  const mayStartPair = text ? precedesIrregularLongitude(token) : isLatitudePiece(token.raw);
  if (!mayStartPair || !renderSplitPair(token)) {
    if (!text) return renderMalformedAngle(token);
    token.role = 'coordinate';
    token.text = text;
    encloseSite(token);
  }
  spaceSeparator(token);
  return true;
}
