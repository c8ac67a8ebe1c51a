import { indexWords } from '../../classification/wordIndex';
import { containsWord, findToken } from '../../clauses/clauses';
import { BOUNDARY, hasDigits, isOneOf, type Token } from '../../tokens';
import { findNearby } from '../airspace/notice';
import { hasBalancedParentheses, joinText } from '../wording';

export const LIGHT_WORDS =
  'LGT LGTS LIGHT LIGHTS LIGHTING BALISAGE OSWIETLENIE SWIATLA SWIATLO SVETELNE LAMBASI LAMBALARI';
export const SIGNAL_WORDS = `${LIGHT_WORDS} SGL SIGNAL SIGNALS`;
const SURFACE_NOUNS = 'SFC SURFACE SURFACES AREA AREAS ZONE PATH FUNNEL';
/** Without one of these, a noun of `SURFACE_NOUNS` is the ground or the site of the obstacle. */
const SURFACE_KINDS =
  'HORIZONTAL CONICAL TRANSITION TRANSITIONAL APCH APPROACH TKOF TAKE TAKEOFF LIMITATION CLEAR';
/** The words of `RWY 09 INNER HORIZONTAL SFC` other than the runway number. */
const SURFACE_WORDS = `${SURFACE_NOUNS} THE AND OF RWY - / INNER OUTER HORIZONTAL CONICAL TRANSITION TRANSITIONAL APCH APPROACH
  TKOF TAKE OFF TAKEOFF CLIMB FLT FLIGHT OBST OBSTACLE LIMITATION CLEARANCE CLEAR PROTECTION VISUAL SEGMENT PRIMARY LATERAL ( TOFPA ) PANS OPS`;
/** The length of `MARKED WITH OBST LGT`. */
const MAX_MARKING_TOKEN_COUNT = 4;
/** The words that relate an obstacle to a surface, keyed by their wording in the summary. */
const SURFACE_RELATIONS = indexWords({
  penetrating: 'PENETRATE PENETRATES PENETRATING INFRINGE INFRINGES INFRINGING IMPACTING',
  above: 'ABV ABOVE',
  in: 'IN WI WITHIN AT',
});

/** Covers obstacle limitation surfaces and those of PANS-OPS, which the text may not tell apart. */
const UNNAMED_PENETRATION = 'penetrating protected surfaces';

/** Whether `NGT SGL` or `LGT` stands before `token`, and not the day marking alone. */
function followsNightSignal({ previous }: Token): boolean {
  if (!isOneOf(previous, SIGNAL_WORDS)) return false;
  const qualifier = previous.previous.raw === 'ICAO' ? previous.previous.previous : previous.previous;
  return qualifier.raw !== 'DAY' || qualifier.previous.raw === 'AND';
}

function namesLight(token: Token): boolean {
  return isOneOf(token, 'LGT LIGHTS LGTD LIGHTED LIT');
}

export function statesUnlit(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw === 'NOT' && next.raw === 'MARKED')
    return (
      isOneOf(next.next, 'WITH OR NOR') && findNearby(next, MAX_MARKING_TOKEN_COUNT, namesLight) !== undefined
    );
  if (raw === 'NOT')
    return next.raw === 'PROVIDED' ? followsNightSignal(token) : isOneOf(next, 'LGTD LIGHTED LIT');
  if (raw === 'NON') return next.raw.startsWith('BALISE') || next.next.raw === 'LGTD';
  if (raw === 'NO') return next.raw === 'LIGHTING';
  if (raw === 'UNPROVIDED' || raw === 'NPROVIDED') return followsNightSignal(token);
  if (raw === 'NIL' || raw === 'NONE')
    return isOneOf(previous.raw === ':' ? previous.previous : previous, LIGHT_WORDS);
  return raw === 'UNLIT' || raw === 'UNLIGHTED' || raw === 'UNLGTD';
}

function isRunwayNumber(token: Token): boolean {
  return hasDigits(token) && isOneOf(token.previous, 'RWY /');
}

/** Quotes the surface after `verb`, such as "runway 09 approach surface". */
function quoteSurface(verb: Token, isPenetrated: boolean): string | undefined {
  let last = verb;
  for (let token = verb.next; isOneOf(token, SURFACE_WORDS) || isRunwayNumber(token); token = token.next) {
    if (isOneOf(token, SURFACE_NOUNS) || isRunwayNumber(token)) last = token;
  }
  const isSurface =
    containsWord(verb, SURFACE_NOUNS, last.next) &&
    (isPenetrated || containsWord(verb, SURFACE_KINDS, last.next));
  const text = isSurface ? joinText(verb.next, last.next) : '';
  return text && hasBalancedParentheses(text) ? text : undefined;
}

/** Returns "above approach surface" for the word `link` and the surface after it. */
function describeSurface(link: Token, relation: string): string | undefined {
  if (isOneOf(link.previous, 'NOT NON NO MAY')) return undefined;
  const surface = quoteSurface(link, relation === 'penetrating');
  if (surface) return `${relation} ${surface}`;
  return relation === 'penetrating' ? UNNAMED_PENETRATION : undefined;
}

/** Whether the word `unlit` is in a heading before all data, and nothing later is said to be lit. */
function speaksForAll(first: Token, unlit: Token, end: Token): boolean {
  const hasData = findToken(first, unlit, (token) => token.shape === 'code' || token.raw === '1');
  return !hasData && !containsWord(unlit.next.next.next, 'LGTD LIGHTED LIT LGT', end);
}

/** Says whether all `obstacleCount` obstacles are unlit, and where they stand to a protected surface or that caution is advised. */
export function listRemarks(first: Token, end: Token, obstacleCount: number): string[] {
  let unlitCount = 0;
  const surfaces = new Set<string>();
  let advisesCaution = false;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'word') continue;
    const relation = SURFACE_RELATIONS.get(token.raw);
    const surface = relation && describeSurface(token, relation);
    if (surface) surfaces.add(surface);
    else if (token.raw === 'CTN' || token.raw === 'CAUTION') advisesCaution = true;
    else if (statesUnlit(token))
      unlitCount += unlitCount === 0 && speaksForAll(first, token, end) ? Infinity : 1;
  }
  const remarks = unlitCount >= Math.max(obstacleCount, 1) ? ['not lighted'] : [];
  const penetrated = [...surfaces].filter((surface) => surface.startsWith('penetrating'));
  const stated = penetrated.length > 0 ? penetrated : [...surfaces];
  if (stated.length === 1) return remarks.concat(stated);
  if (penetrated.length > 1) return remarks.concat(UNNAMED_PENETRATION);
  return advisesCaution ? remarks.concat('caution advised') : remarks;
}
