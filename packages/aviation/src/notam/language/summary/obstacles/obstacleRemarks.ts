import { containsWord } from '../../clauses/clauses';
import { BOUNDARY, getWordSet, hasDigits, isOneOf, type Token } from '../../tokens';
import { hasBalancedParentheses, joinText } from '../wording';

export const LIGHT_WORDS = 'LGT LGTS LIGHT LIGHTS LIGHTING BALISAGE';
const SIGNAL_WORDS = `${LIGHT_WORDS} SGL SIGNAL SIGNALS`;
const SURFACE_NOUNS = 'SFC SURFACE SURFACES AREA ZONE';
/** The words of `RWY 09 INNER HORIZONTAL SFC` other than the runway number. */
const SURFACE_WORDS = `${SURFACE_NOUNS} THE AND OF RWY - / INNER OUTER HORIZONTAL CONICAL TRANSITION TRANSITIONAL APCH APPROACH
  TKOF TAKE OFF TAKEOFF CLIMB FLT FLIGHT PATH OBST OBSTACLE LIMITATION CLEARANCE CLEAR PROTECTION VISUAL SEGMENT PRIMARY LATERAL ( TOFPA )`;
const PENETRATION_VERBS = getWordSet('PENETRATE PENETRATES PENETRATING INFRINGE INFRINGES INFRINGING');

/** Whether `NGT SGL` or `LGT` stands before `token`, and not the day marking alone. */
function followsNightSignal({ previous }: Token): boolean {
  if (!isOneOf(previous, SIGNAL_WORDS)) return false;
  const qualifier = previous.previous.raw === 'ICAO' ? previous.previous.previous : previous.previous;
  return qualifier.raw !== 'DAY' || qualifier.previous.raw === 'AND';
}

export function statesUnlit(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw === 'NOT')
    return next.raw === 'PROVIDED' ? followsNightSignal(token) : isOneOf(next, 'LGTD LIGHTED LIT');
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
function quoteSurface(verb: Token): string | undefined {
  let last = verb;
  for (let token = verb.next; isOneOf(token, SURFACE_WORDS) || isRunwayNumber(token); token = token.next) {
    if (isOneOf(token, SURFACE_NOUNS) || isRunwayNumber(token)) last = token;
  }
  const text = containsWord(verb, SURFACE_NOUNS, last.next) ? joinText(verb.next, last.next) : '';
  return text && hasBalancedParentheses(text) ? text : undefined;
}

/** Says whether all `obstacleCount` obstacles are unlit, and which surface they penetrate or that caution is advised. */
export function listRemarks(first: Token, end: Token, obstacleCount: number): string[] {
  let unlitCount = 0;
  let surface: string | undefined;
  let advisesCaution = false;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'word') continue;
    if (statesUnlit(token)) unlitCount++;
    else if (token.raw === 'CTN' || token.raw === 'CAUTION') advisesCaution = true;
    else if (PENETRATION_VERBS.has(token.raw) && !isOneOf(token.previous, 'NOT NON NO MAY')) {
      const quoted = quoteSurface(token);
      surface = quoted && (surface ?? quoted) === quoted ? quoted : 'obstacle limitation surfaces';
    }
  }
  const remarks = unlitCount >= Math.max(obstacleCount, 1) ? ['not lighted'] : [];
  if (surface || advisesCaution) remarks.push(surface ? `penetrating ${surface}` : 'caution advised');
  return remarks;
}
