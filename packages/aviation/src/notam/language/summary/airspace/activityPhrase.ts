import { findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { joinText } from '../wording';
import { findNearby } from './notice';

const MAX_PHRASE_TOKEN_COUNT = 18;
const MAX_ASIDE_TOKEN_COUNT = 6;
/** An initialism in parentheses, which repeats the words before it. */
const INITIALISM_PATTERN = / ?\([A-Z]+\)/g;

/** The author's own words for an activity, which stop before the token `end`. */
interface ActivityPhrase {
  text: string;
  end: Token;
}

export function startsTakePlace({ raw, next }: Token): boolean {
  return (raw === 'WILL' && next.raw === 'TAKE') || (raw === 'TAKING' && next.raw === 'PLACE');
}

function endsPhrase(token: Token): boolean {
  if (token === BOUNDARY || token.gap === '\n' || startsTakePlace(token) || isPosition(token)) return true;
  return (
    isOneOf(
      token,
      'WI WITHIN AT OVER INPR SUBJ ACTIVATED ESTABLISHED RADIUS LATERAL UPPER VERTICAL CTN : .',
    ) ||
    (token.shape === 'code' && token.next.raw === 'RADIUS')
  );
}

function isPhrasePart(token: Token): boolean {
  const { raw, shape, next } = token;
  if (shape === 'symbol') {
    if (raw === '(') return findNearby(next, MAX_ASIDE_TOKEN_COUNT, (word) => word.raw === ')') !== undefined;
    return isOneOf(token, "/ , ) '") || (raw === '-' && token.isAttached && next.isAttached);
  }
  if (shape !== 'word') return false;
  if (hasClass(token, WordClass.Function)) return isOneOf(token, 'OF AND OR BY FOR WITH FM FROM TO');
  return token.role !== 'foreign' && !hasClass(token, WordClass.Geometry);
}

/** Reads the phrase at `start`, when that is short, plain English and followed by its place or its verb. */
export function readActivityPhrase(start: Token): ActivityPhrase | undefined {
  if (start.shape !== 'word' || !isPhrasePart(start) || hasClass(start, WordClass.Function)) return undefined;
  const end = findNearby(
    start.next,
    MAX_PHRASE_TOKEN_COUNT,
    (token) => endsPhrase(token) || !isPhrasePart(token),
  );
  if (!end || !endsPhrase(end)) return undefined;
  const opening = findToken(start, end, ({ raw }) => raw === '(');
  const isOpen = opening !== undefined && !findToken(opening, end, ({ raw }) => raw === ')');
  if (isOpen || hasClass(end.previous, WordClass.Function)) return undefined;
  return { text: joinText(start, end).replace(INITIALISM_PATTERN, ''), end };
}
