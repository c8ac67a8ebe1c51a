import { WordClass } from '../lexicon/wordClasses';
import { isFaaKeyword } from '../names/names';
import { capitalize } from '../render';
import { isPredicate } from '../senses/context';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { omit } from './phraseRule';

export const PROCEDURE_LABELS = 'IAP SID STAR ODP VFP SPECIAL CHART';
export const OBSTACLE_KINDS = `TOWER CRANE CRANES WIND STACK SMOKE POLE RIG BLDG BUILDING POWER SILO MOORED MOBILE ANTENNA
  MAST TREE TREES WATER`;
/** The words that form one term with the keyword before them, as in `AERODROME BEACON` or `NAV WARNING`. */
const COMPOUND_WORDS: Readonly<Record<string, string>> = {
  AERODROME: `AD ABN BEACON ROTATING HR HRS HOURS OPR OPS OPERATING OPERATION OPERATIONS OPERATIONAL OPENING OPEN OPN SER SERVICE
    ADMINISTRATION ADMIN CAT CATEGORY CTL CONTROL CHART CHARTS ELEV ELEVATION FLT FLIGHT FIRE GEOGRAPHICAL LICENCE LGT
    LIGHTING LIGHTS OBST OBSTACLE OBSTACLES OPERATOR REF REFERENCE TFC TRAFFIC FORECAST WARNING DATA CERTIFICATE`,
  AIRSPACE: 'RESERVATION RESTRICTION RESTRICTIONS CLOSURE CLASS CLASSIFICATION SECURITY STRUCTURE USE',
  NAV: 'AID AIDS WARNING WRNG CANADA FAILURE',
  COM: 'FAILURE',
  SVC: 'HR',
};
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

/** Punctuates `CRANE (ASN 1) 401122N0751122W (1NM N ABC) 420FT (150FT AGL) LGTD`, if the text has that form. */
function punctuateObstacle(keyword: Token): boolean {
  let position = keyword;
  while (position !== BOUNDARY && position.role !== 'coordinate') position = position.next;
  let positionEnd = position;
  while (positionEnd.role === 'coordinate') positionEnd = positionEnd.next;
  const elevation = skipBrackets(positionEnd);
  const height = isOneOf(elevation.next, 'MSL AMSL') ? elevation.next.next : elevation.next;
  if (height.raw !== '(' || (elevation.raw !== 'UNKNOWN' && !elevation.raw.endsWith('FT'))) return false;
  if (position.previous.raw === ')') position.gap = ' at ';
  elevation.gap = ', elevation ';
  elevation.text = elevation.text.toLowerCase();
  const status = skipBrackets(height);
  for (let word = status; word.shape === 'word' && word.gap === ' '; word = word.next) {
    if (word === status || (word.raw === 'NOT' && word.previous === status)) word.gap = ', ';
    else if (hasClass(word, WordClass.Weekday)) word.gap = '; ';
  }
  return true;
}

/** Rewords `AD AP ALL SFC` and `AD AP RVR ALL`, and returns whether `subject` starts one of them. */
function rewordAerodromeSubject(subject: Token): boolean {
  const { previous, next } = subject;
  if (subject.raw === 'ALL' && next.raw === 'SFC') {
    subject.gap = ', ';
    next.text = 'surfaces';
  } else if (subject.raw === 'RVR' && next.raw === 'ALL') {
    subject.gap = ': all ';
    omit(next);
  } else return false;
  omit(previous);
  return true;
}

/** Whether `first` starts a statement with a subject of its own, so that the `keyword` before it is a heading. */
function startsStatement(first: Token, keyword: string): boolean {
  if (first.shape !== 'word' || first.gap === '\n' || isOneOf(first, COMPOUND_WORDS[keyword] ?? ''))
    return false;
  if (keyword.length === 3) return first.raw !== 'OF';
  if (isOneOf(first, 'ALL THE INCREASED UNMANNED CONTROLLED MOORED')) return true;
  const isVerb = isPredicate(first) || /(?:MENT|VIDE|AIN|IRE)S$|^CANNOT$/.test(first.raw);
  const isWord = first.role === 'text' || first.role === 'term';
  return isWord && !isVerb && !hasClass(first, WordClass.Function | WordClass.Auxiliary);
}

/** Whether the `keyword` that opens a notice only classifies it, and is no part of its first statement. */
function isHeading(keyword: Token): boolean {
  const { raw, next } = keyword;
  if (raw === 'SECURITY') return next.raw === 'SPECIAL';
  if (raw === 'RAMP' || raw === 'APRON') return namesRamp(next);
  if (raw === 'TWY') return isOneOf(next, 'TEMPO PARALLEL') && next.next.raw === 'TWY';
  if (raw === 'OBST' || raw === 'OBSTACLE') {
    const isFaaForm = punctuateObstacle(keyword) && next.raw !== 'LGT';
    return isFaaForm || isOneOf(next, OBSTACLE_KINDS) || isOneOf(next, 'OBST OBSTACLE OBSTRUCTION CAUTION');
  }
  if (raw !== 'AD') return raw in COMPOUND_WORDS && startsStatement(next, raw);
  if (next.raw !== 'AP') return isOneOf(next, 'RDO ACFT');
  return !rewordAerodromeSubject(next.next) && startsStatement(next.next, 'AERODROME');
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
  if (first.role !== 'identifier' || first.raw.length !== 3) return first;
  const isKeyword = isFaaKeyword(next) || isOneOf(next, PROCEDURE_LABELS) || next.raw === 'ROUTE';
  return isKeyword || next.next.raw === '..' ? next : first;
}

/** Punctuates the rendered opening of an FAA notice: its location, its states and its keyword. */
export function rewordFaaOpening(first: Token): void {
  const { next } = first;
  if (first.raw === '...') first.text = next.gap = '';
  const start = skipLocation(first);
  if (start === BOUNDARY) return;
  if (start !== first) start.gap = ' – ';
  rewordStates(start);
  if (start.role !== 'foreign' && isHeading(start)) start.text += ':';
  start.text = capitalize(start.text);
}
