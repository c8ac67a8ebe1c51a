import { isOutage } from '../classify';
import { findToken } from '../clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

const PLACE_NOUNS = 'AIRPORT AERODROME REGION SECTOR DISTRICT RANGE STADIUM';
const MAX_LINK_INTRODUCTION_TOKEN_COUNT = 4;
const MAX_CAUTION_LENGTH = 30;
const MAX_GEOMETRY_LENGTH = 70;
const MAX_PARENTHESIS_TOKEN_COUNT = 30;
const MAX_FRAGMENT_TOKEN_COUNT = 3;

/** Tells the `CENTRE` of a circle from that of `FLIGHT INFORMATION CENTRE`. */
function precedesCoordinate(first: Token): boolean {
  const isLocation = ({ role, raw }: Token): boolean =>
    role === 'coordinate' || /^(?:[NS]?\d{2,}(?:[NS.]|$)|[\d.]+(?:NM|KM|M)$)/.test(raw);
  const last = findToken(
    first,
    BOUNDARY,
    (token) => isLocation(token) || token.offset > first.offset + MAX_GEOMETRY_LENGTH,
  );
  return last !== undefined && isLocation(last);
}

function isTelephoneNumber({ raw, next }: Token): boolean {
  return raw.length === 3 && next.raw === '-' && next.next.raw.length === 3 && next.next.next.raw === '-';
}

/** Whether `token` is a latitude or a longitude, even a malformed one. */
export function isPosition({ raw, role, shape }: Token): boolean {
  return role === 'coordinate' || (shape === 'code' && raw.length > 6 && /^\d{6,}[\d.]*[NS]/.test(raw));
}

/** Whether the few words before `token` are a bare call for caution, as `CTN TAX TWY J`. */
function startsWithCaution(token: Token): boolean {
  let first = token;
  while (first.previous !== BOUNDARY && token.offset - first.offset < MAX_CAUTION_LENGTH)
    first = first.previous;
  return first.previous === BOUNDARY && isOneOf(first, 'CTN CAUTION');
}

/** Whether the rest of the clause is detail: a reason, a reference, an observation time or geometry. */
export function startsDetail(token: Token): boolean {
  if (token.role === 'link') return true;
  if (token.shape === 'code') return isPosition(token);
  if (token.shape === 'number') return isTelephoneNumber(token);
  if (token.shape !== 'word') return false;
  if (token.raw === 'OBS') return token.next.raw === 'AT';
  if (token.raw === 'AS')
    return isOneOf(token.next, 'FLW FOLLOW FOLLOWS') && !isOneOf(token.previous, 'AVBL AVAILABLE OPR USABLE');
  if (token.next.raw === 'POINT') return false;
  if (hasClass(token, WordClass.Geometry)) {
    const isFacilityPart =
      isOutage(token.next) ||
      isOneOf(token.previous, 'HLDG HOLDING PRKG PARKING') ||
      isOneOf(token.next, 'LINE LGT ARE TO SHALL SHOULD READ ,') ||
      (token.previous.raw === "'" && token.isAttached) ||
      isOneOf(token.previous, 'INFORMATION COORDINATION CONTROL');
    return !isFacilityPart && precedesCoordinate(token);
  }
  if (hasClass(token, WordClass.Reference))
    return (
      !(
        hasClass(token.previous, WordClass.Function | WordClass.Determiner) || token.previous.raw === 'THEY'
      ) || token.raw === 'SEE'
    );
  // A call for caution says nothing without its reason.
  if (token.raw === 'DUE')
    return !isOneOf(token.previous, 'CTN CAUTION ADZ ADVISED DELAY DELAYS DLA') && !startsWithCaution(token);
  return token.raw === 'PURSUANT';
}

function getDepthChange({ raw, text }: Token): number {
  if (raw === '(') return 1;
  // The parentheses that an author left open are closed by one token.
  return raw === ')' ? -Math.max(1, text.length) : 0;
}

/** Returns the closing parenthesis when the one at `token` can be left out without changing the meaning. */
export function findAsideEnd(token: Token, end: Token): Token | undefined {
  if (
    token.gap === '' ||
    isOneOf(token.next, 'GPS RNP GNSS CAT SA') ||
    hasClass(token.previous, WordClass.RunwayLabel)
  )
    return undefined;
  let count = 0;
  let depth = 0;
  const last = findToken(
    token,
    end,
    (inner) =>
      (depth += getDepthChange(inner)) <= 0 ||
      hasClass(inner, WordClass.Exception | WordClass.Negation) ||
      isOutage(inner) ||
      ++count > MAX_PARENTHESIS_TOKEN_COUNT,
  );
  return last?.raw === ')' && !(last.next.isAttached && last.next.shape === 'code') ? last : undefined;
}

function isDangling(token: Token, isBeforeGeometry: boolean): boolean {
  if (token.classes & (WordClass.Outage | WordClass.Closed)) return false;
  if (token.raw === ')' && (token.previous.raw === '.' || token.text === '')) return true;
  if (token.shape === 'symbol') return !isOneOf(token, `) ' " %`);
  if (isOneOf(token, 'ABV ABOVE BLW BELOW BFR BEFORE') && isOneOf(token.previous, 'AND OR HR HRS HOURS MIN'))
    return false;
  if (hasClass(token, WordClass.Function))
    return !isOneOf(token, 'ONLY OUT OFF UP ALL') && token.text !== 'May';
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
  if (isShape && isOneOf(previous, 'FLW FOLLOWING WI WITHIN IN REFERENCE')) return true;
  if (!isBeforeGeometry) return false;
  const isExtent =
    hasDigits(token) && !isOneOf(token.previous, 'BLW BELOW ABV ABOVE')
      ? /^(?:[\d.]+(?:NM|KM|M|FT)|[\d.]{1,4})$/.test(token.raw) && token.role === 'text'
      : false;

  return (
    isExtent ||
    (isShape && (hasClass(previous, WordClass.Function) || isOneOf(previous, 'PLACE ACT ACTIVATED'))) ||
    isOneOf(
      token,
      'APRX APPROX EITHER SIDE AROUND NM KM A ALONG LOCATED VCY VICINITY ENCLOSED DELIMITED GEO GEOGRAPHICAL DISTANCE POSITIONED LOCATION LOCATIONS',
    )
  );
}

export function startsGeometry(token: Token): boolean {
  return token.role === 'coordinate' || token.raw === 'AS' || hasClass(token, WordClass.Geometry);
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
  if (!hasClass(preposition, WordClass.Function)) kept.length = index + 1;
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
  const isBeforeGeometry = cut !== end && startsGeometry(cut) && !followsValue(cut);
  // A parenthesis that stays open at the end of the sentence holds a longer aside.
  const openingIndex = cut === end && end !== BOUNDARY ? findOpenParenthesisIndex(kept) : -1;
  if (openingIndex > MAX_FRAGMENT_TOKEN_COUNT) kept.length = openingIndex;

  trimActivityTail(kept);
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
