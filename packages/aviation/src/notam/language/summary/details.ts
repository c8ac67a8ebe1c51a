import { isOutage } from '../outages';
import { findToken } from '../clauses/clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { isDenial } from './predicates';

const PLACE_NOUNS = 'AIRPORT AERODROME REGION SECTOR DISTRICT RANGE STADIUM';
const REFERENCE_COMPOUNDS = 'CODE POINT TEMPERATURE TEMP DATUM HEIGHT HGT PATH SYSTEM';
/** The start of a position that is written with spaces or in decimal degrees. */
const PARTIAL_POSITION_PATTERN = /^(?:[NS]\d{2,}|\d{2,}(?:\.\d+)?[NS]$|\d{6,7}(?!\d)|\d\d\.\d{4}|\d+DEG\d)/;
const MAX_LINK_INTRODUCTION_TOKEN_COUNT = 4;
const MAX_GEOMETRY_LENGTH = 70;
const MAX_FRAGMENT_TOKEN_COUNT = 3;

function isLocation(token: Token): boolean {
  return isPosition(token) || (hasDigits(token) && PARTIAL_POSITION_PATTERN.test(token.raw));
}

/** Tells the `CENTRE` of a circle from that of a runway, and the `PSN` of a mast from a parking position. */
function precedesCoordinate(first: Token): boolean {
  if (isOneOf(first, 'RADIUS CIRCLE')) return !isOneOf(first.previous, 'TURN TURNING');
  const maxOffset = first.offset + MAX_GEOMETRY_LENGTH;
  const last = findToken(
    first.next,
    BOUNDARY,
    (token) => isLocation(token) || token.offset > maxOffset || isDenial(token),
  );
  return last !== undefined && isLocation(last);
}

export function isTelephoneNumber({ raw, next }: Token): boolean {
  return raw.length === 3 && next.raw === '-' && next.next.raw.length === 3 && next.next.next.raw === '-';
}

/** Whether `token` is a latitude or a longitude, even a malformed one. */
export function isPosition({ raw, role, shape }: Token): boolean {
  return (
    role === 'coordinate' ||
    (shape === 'code' && raw.length > 6 && /^(?:\d{6,}[\d.]*|\d\d\.\d{4,})[NS]/.test(raw))
  );
}

/** Tells `REF AIP AD 2.2` from `REFERENCE CODE` and `SEE AND AVOID`. */
function startsReference(token: Token): boolean {
  const { previous, next } = token;
  if (token.raw === 'SEE') return next.raw !== 'AND' && previous.raw !== 'TO';
  if (isOneOf(next, REFERENCE_COMPOUNDS)) return false;
  return !hasClass(previous, WordClass.Function | WordClass.Determiner) && previous.raw !== 'THEY';
}

/** Whether the rest of the clause is detail: a reference, an observation time or geometry. */
export function startsDetail(token: Token): boolean {
  if (token.role === 'link') return true;
  if (isPosition(token)) return !isOneOf(token.previous, 'PARALLEL MERIDIAN');
  if (token.shape === 'number') return isTelephoneNumber(token);
  if (token.shape !== 'word') return false;
  if (token.raw === 'OBS') return token.next.raw === 'AT';
  if (token.next.raw === 'POINT' || token.previous.raw === 'NEW') return false;
  if (hasClass(token, WordClass.Geometry)) {
    const isFacilityPart =
      isOutage(token.next) ||
      isOneOf(token.previous, 'HLDG HOLDING PRKG PARKING') ||
      isOneOf(token.next, 'LINE LGT SHALL SHOULD') ||
      (token.previous.raw === "'" && token.isAttached) ||
      isOneOf(token.previous, 'INFORMATION COORDINATION CONTROL');
    return !isFacilityPart && precedesCoordinate(token);
  }
  if (hasClass(token, WordClass.Reference)) return startsReference(token);
  return token.raw === 'PURSUANT' || (token.raw === 'POC' && token.previous.raw === ',');
}

function isDangling(token: Token, isBeforeGeometry: boolean): boolean {
  if (token.classes & (WordClass.Outage | WordClass.Closed)) return false;
  if (token.raw === ')' && (token.previous.raw === '.' || token.text === '')) return true;
  if (token.shape === 'symbol') return !isOneOf(token, `) ' " %`);
  if (isOneOf(token, 'ABV ABOVE BLW BELOW BFR BEFORE') && isOneOf(token.previous, 'AND OR HR HRS HOURS MIN'))
    return false;
  if (hasClass(token, WordClass.Function))
    return !isOneOf(token, 'ONLY OUT OFF UP ALL') && token.text !== 'May';
  if (token.previous.raw === 'AS' && isOneOf(token, 'FLW FOLLOW FOLLOWS')) return true;
  if (isOneOf(token, 'NOW DESCRIBED NAMELY LATITUDE EMAIL CONTAINS REFERENCE DETAILS')) return true;
  if (isOneOf(token, 'FLW FOLLOWING')) return isBeforeGeometry || token.next.shape === 'word';
  if (token.raw === 'READ') return isBeforeGeometry;
  if (token.raw === 'SUBJECT' || token.raw === 'SUBJ') return token.next.raw === 'TO';
  if (
    token.raw === '1' &&
    (token.previous.raw === ':' ||
      (token.next.raw === '.' && token.role === 'text' && token.next.next !== BOUNDARY))
  )
    return true;
  const { previous } = token;
  const isShape = isOneOf(token, 'AREA AREAS LINE POINT POINTS');
  if (!isBeforeGeometry || previous.raw === 'NEW') return false;
  if (isShape && isOneOf(previous, 'FLW FOLLOWING REFERENCE')) return true;
  const isExtent =
    hasDigits(token) && !isOneOf(token.previous, 'BLW BELOW ABV ABOVE')
      ? /^(?:[\d.]+(?:NM|KM|M|FT)|[\d.]{1,4})$/.test(token.raw) && token.role === 'text'
      : false;

  return (
    isExtent ||
    (isShape && (hasClass(previous, WordClass.Function) || isOneOf(previous, 'PLACE ACT ACTIVATED'))) ||
    isOneOf(
      token,
      'APRX APPROX EITHER SIDE AROUND NM KM A ALONG LOCATED VCY VICINITY ENCLOSED DELIMITED GEO GEOGRAPHICAL DISTANCE POSITIONED LOCATION LOCATIONS NEXT NXT COORD COORDS COORDINATES',
    )
  );
}

export function startsGeometry(token: Token): boolean {
  return isPosition(token) || hasClass(token, WordClass.Geometry);
}

function findOpenParenthesisIndex(tokens: readonly Token[]): number {
  for (let index = tokens.length - 1; index >= 0 && tokens[index]?.raw !== ')'; index--) {
    if (tokens[index]?.raw === '(') return index;
  }
  return -1;
}

/** After `WILL TAKE PLACE`, keeps only a phrase that ends with the name of a place. */
function trimActivityTail(kept: Token[]): void {
  const index = kept.findIndex(({ raw, previous }) => raw === 'PLACE' && isOneOf(previous, 'TAKE TAKING'));
  const preposition = kept[index + 1];
  if (index < 0 || !preposition) return;
  if (!hasClass(preposition, WordClass.Function) && preposition.raw !== 'AROUND') kept.length = index + 1;
  for (let last = kept[kept.length - 1]; last && kept.length > index + 1; last = kept[kept.length - 1]) {
    if (
      last.shape !== 'symbol' &&
      (last.role !== 'text' ||
        isOneOf(last, PLACE_NOUNS) ||
        (last.raw === 'AREA' && last.previous.role === 'name')) &&
      !isOneOf(last, 'FLW FOLLOWING')
    )
      return;
    kept.pop();
  }
}

/** `COORD` in `RDH 51FT, COORD ...` opens a new item, so the value is no part of the geometry. */
function followsValue({ previous, shape }: Token): boolean {
  return shape === 'word' && previous.raw === ',' && previous.previous.shape === 'code';
}

/** Removes the `FOR LATEST PUBLICATIONS:` or `AVAILABLE FROM OUR WEBSITE` before an address. */
function trimLinkIntroduction(kept: Token[]): void {
  const tail = kept.slice(-MAX_LINK_INTRODUCTION_TOKEN_COUNT);
  const index = tail.findIndex((token) => isOneOf(token, 'FOR AVAILABLE AVBL'));
  if (index >= 0 && kept.length > tail.length + MAX_FRAGMENT_TOKEN_COUNT) kept.length -= tail.length - index;
}

/** Removes the words that only introduce what was cut, such as `WI AN AREA`. */
export function trimDanglingEnd(kept: Token[], cut: Token, end: Token): void {
  const isBeforeGeometry =
    cut === end ? end.previous.raw === ':' && isPosition(end) : startsGeometry(cut) && !followsValue(cut);
  // A parenthesis that stays open at the end of the sentence holds a longer aside.
  const openingIndex = cut === end && end !== BOUNDARY ? findOpenParenthesisIndex(kept) : -1;
  if (openingIndex > MAX_FRAGMENT_TOKEN_COUNT) kept.length = openingIndex;

  if (isBeforeGeometry) trimActivityTail(kept);
  if (cut.role === 'link') trimLinkIntroduction(kept);
  while (kept.length > 1 && isDangling(kept[kept.length - 1] ?? BOUNDARY, isBeforeGeometry)) kept.pop();
  if (!isBeforeGeometry) return;
  // In `THREE MASTS: T01 <position>` and `DRONES, AREA OF OPS <position>`, the last words label the position.
  const fragment = kept.slice(-MAX_FRAGMENT_TOKEN_COUNT - 1);
  const index = fragment.findIndex(({ raw, next }) =>
    raw === ':'
      ? hasDigits(next) && next === kept[kept.length - 1]
      : raw === ',' && isOneOf(next, 'AREA LOCATION SITE'),
  );
  if (index > 0 || (index === 0 && kept.length > fragment.length)) kept.length -= fragment.length - index;
}
