import { FACILITY_LABELS, WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { EdgeWeight, getEndWeight } from './lineEdges';

const PREDICATE_CLASSES =
  WordClass.Closed | WordClass.Outage | WordClass.Negation | WordClass.Auxiliary | WordClass.Restriction;
const RUNWAY_END_PATTERN = /^(?:APCH|APPROACH|DEP|DEPARTURE) END$|^(?:BTN|AND) THR$/;
const MAX_SEARCH_TOKENS = 80;

/** Returns the nearest token from `first` in `direction` that is a predicate, a sentence mark or one of `words`. */
function findPhraseLimit(first: Token, direction: 'next' | 'previous', words: string): Token {
  for (let token = first, count = 0; count < MAX_SEARCH_TOKENS; count++, token = token[direction]) {
    if (token.lineBreakCount > 1) break;
    if (hasClass(token, PREDICATE_CLASSES) || isOneOf(token, '. : ;') || isOneOf(token, words)) return token;
  }
  return BOUNDARY;
}

/** Whether the break before `token` lies between a `BTN` and its `AND`. */
function isInFirstEndpoint(token: Token): boolean {
  const limitWords = 'BTN BTWN BETWEEN AND TO - &';
  return (
    isOneOf(findPhraseLimit(token.previous, 'previous', limitWords), 'BTN BTWN BETWEEN') &&
    findPhraseLimit(token, 'next', limitWords).raw === 'AND'
  );
}

/** Whether the line at `token` holds the rest of a located subject, and its closure is still to come. */
function continuesSubject(token: Token): boolean {
  const { previous } = token;
  if (getEndWeight(previous) >= EdgeWeight.Likely && previous.previous.raw !== 'AND') return false;
  const mayLocate = isOneOf(previous, 'END AREA PAD TERMINAL') || hasClass(previous, WordClass.Direction);
  if (hasClass(token, FACILITY_LABELS) && !mayLocate) return false;
  if (hasClass(previous.previous, WordClass.TaxiwayLabel) && isOneOf(token, 'STAND APN APRON')) return false;
  return isOneOf(findPhraseLimit(token, 'next', 'AVBL AVAILABLE'), 'CLSD CLOSED NOT');
}

/** Whether the break before `token` is inside a location, where a new clause would close the wrong facility. */
export function isInsideLocation(token: Token, clauseClasses: number): boolean {
  const { previous, next } = token;
  if ((clauseClasses & FACILITY_LABELS) === 0) return false;
  const isRunway = hasClass(token, WordClass.RunwayLabel);
  if (isRunway && RUNWAY_END_PATTERN.test(`${previous.previous.raw} ${previous.raw}`)) return true;
  if (hasClass(previous, WordClass.Closed) && hasClass(token, WordClass.Direction))
    return next.raw === 'OF' && hasClass(next.next, FACILITY_LABELS);
  if (clauseClasses & WordClass.Locator && isInFirstEndpoint(token)) return true;
  if (clauseClasses & PREDICATE_CLASSES || (clauseClasses & WordClass.TaxiwayLabel) === 0) return false;
  return (clauseClasses & (WordClass.Locator | WordClass.Direction)) !== 0 && continuesSubject(token);
}
