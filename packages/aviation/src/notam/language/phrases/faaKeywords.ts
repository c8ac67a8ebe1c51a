import { WordClass } from '../lexicon/wordClasses';
import { isFaaKeyword } from '../names/names';
import { capitalize } from '../render';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';

export const PROCEDURE_LABELS = 'IAP SID STAR ODP VFP SPECIAL CHART';
const MAX_RAMP_NAME_LENGTH = 5;

/** `APRON GA RAMP` and `APRON TERMINAL 7 RAMP`. */
function namesRamp(first: Token): boolean {
  let token = first;
  for (let count = 0; count < MAX_RAMP_NAME_LENGTH; count++, token = token.next) {
    if (token.shape === 'symbol' || hasClass(token, WordClass.Function | WordClass.Closed)) return false;
    if (token !== first && isOneOf(token, 'RAMP APN APRON PAD')) return true;
  }
  return false;
}

/** Returns the token after the brackets that `token` opens, or `token` if it opens none. */
function skipBrackets(token: Token): Token {
  if (token.raw !== '(') return token;
  let last = token;
  while (last !== BOUNDARY && last.raw !== ')') last = last.next;
  return last.next;
}

/** Punctuates `CRANE (ASN 1) 401122N0751122W (1NM N ABC) 420FT (150FT AGL) LGTD NOT FLAGGED`. */
function punctuateObstacle(keyword: Token): void {
  let position = keyword;
  while (position !== BOUNDARY && position.role !== 'coordinate') position = position.next;
  let positionEnd = position;
  while (positionEnd.role === 'coordinate') positionEnd = positionEnd.next;
  const elevation = skipBrackets(positionEnd);
  const height = isOneOf(elevation.next, 'MSL AMSL') ? elevation.next.next : elevation.next;
  if (height.raw !== '(' || (elevation.raw !== 'UNKNOWN' && !elevation.raw.endsWith('FT'))) return;
  if (position.previous.raw === ')') position.gap = ' at ';
  elevation.gap = ', elevation ';
  elevation.text = elevation.text.toLowerCase();
  const status = skipBrackets(height);
  if (status.shape !== 'word' || status.gap !== ' ') return;
  status.gap = ', ';
  if (status.next.raw === 'NOT') status.next.gap = ', ';
}

/** Rewords `AD AP ALL SFC` and `AD AP RVR ALL`. */
function rewordAerodromeSubject(subject: Token): void {
  const { previous, next } = subject;
  if (subject.raw === 'ALL' && next.raw === 'SFC') {
    previous.gap = '';
    subject.gap = ', ';
    next.text = 'surfaces';
  } else if (subject.raw === 'RVR' && next.raw === 'ALL') {
    previous.gap = '';
    subject.gap = ': all ';
    next.gap = next.text = '';
  }
}

/** Rewords the keyword that opens an FAA notice: `TWY ALL` and the headings `OBST`, `NAV`, `COM` and `SVC`. */
function rewordKeyword(keyword: Token): void {
  const { next } = keyword;
  if (keyword.raw === 'SECURITY' && next.raw === 'SPECIAL') keyword.text += ':';
  if (keyword.raw === 'RAMP' && namesRamp(next)) keyword.text += ':';
  if (!isFaaKeyword(keyword)) return;
  if (keyword.raw === 'OBST') punctuateObstacle(keyword);
  if (keyword.raw === 'AD' && next.raw === 'AP') rewordAerodromeSubject(next.next);
  if (next.raw === 'ALL' && isOneOf(keyword, 'RWY TWY APRON')) {
    keyword.text = `all ${keyword.text.toLowerCase()}s`;
    next.gap = next.text = '';
  } else if (
    (keyword.raw === 'OBST' && isOneOf(next, 'TOWER CRANE WIND STACK POLE RIG BLDG POWER SILO MOORED')) ||
    (keyword.raw === 'APRON' && next.shape === 'word' && namesRamp(next)) ||
    (keyword.raw === 'AD' && next.raw === 'RDO' && next.next.raw === 'ALTIMETER') ||
    (keyword.raw === 'AIRSPACE' &&
      isOneOf(next, 'SEE ADS-B AIRDROP LGT UAS PJE RDO AEROBATIC GLD UNMANNED CONTROLLED HOT PYROTECHNIC')) ||
    (isOneOf(keyword, 'NAV COM SVC') &&
      next.shape === 'word' &&
      !isOneOf(next, 'AID AIDS WARNING WRNG CANADA OF HR FAILURE'))
  ) {
    keyword.text += ':';
  }
}

/** Rewords `NY..NJ..ROUTE ZNY ZDC` as "NY, NJ: route notice for ZNY ZDC". */
function rewordStates(first: Token): void {
  let token = first;
  for (; token.raw.length === 2 && token.next.raw === '..'; token = token.next.next) {
    const following = token.next.next;
    token.next.text = following.next.raw === '..' ? ',' : ':';
    following.gap = ' ';
    if (isOneOf(following, 'ROUTE AIRSPACE')) following.text = following.text.toLowerCase();
  }
  if (token !== first && token.raw === 'AIRSPACE') token.next.gap = ', ';
  if (token.raw === 'ROUTE' && /^Z[A-Z]{2}$/.test(token.next.raw)) token.next.gap = ' notice for ';
}

/** Returns the token after the location that opens an FAA notice: `ABC NAV` or `/ABC/ NAV`. */
function skipLocation(first: Token): Token {
  const { next } = first;
  if (first.raw === '/' && next.raw.length === 3 && next.next.raw === '/' && isFaaKeyword(next.next.next)) {
    first.text = next.next.text = '';
    return next.next.next;
  }
  const isKeyword = isFaaKeyword(next) || isOneOf(next, PROCEDURE_LABELS) || next.raw === 'ROUTE';
  const isLocation =
    first.role === 'identifier' && first.raw.length === 3 && (isKeyword || next.next.raw === '..');
  return isLocation ? next : first;
}

/** Punctuates the rendered opening of an FAA notice: its location, its states and its keyword. */
export function rewordFaaOpening(first: Token): void {
  const { next } = first;
  if (first.raw === '...') first.text = next.gap = '';
  const start = skipLocation(first);
  if (start === BOUNDARY) return;
  if (start !== first) start.gap = ' – ';
  rewordStates(start);
  rewordKeyword(start);
  start.text = capitalize(start.text);
}
