import { findAirport } from '../../airports';
import type { Clause } from './clauses';
import { isAcronymOfPrecedingWords, isPronounceable, isUnlisted, markName, WAYPOINT_LENGTH } from './names';
import { hasClass, hasDigits, type Token } from './tokens';
import { WordClass } from './wordClasses';

const MAX_NAME_TOKEN_COUNT = 10;

function isShortParenthesis({ next }: Token): boolean {
  return next.next.raw === ')' || next.next.next.raw === ')';
}

/** Marks every word between parentheses or quotes that hold only a place name, such as `(SPITAL TONGUES, NEWCASTLE)`. */
export function markEnclosedName(opening: Token, { end }: Clause): void {
  if (hasClass(opening.next, WordClass.Function)) return;
  const closing = opening.raw === '(' ? ')' : opening.raw;
  if (closing !== ')' && (opening.isAttached || opening.next.next.raw === closing)) return;
  // A few words after a position say where it is.
  let hasName = opening.previous.role === 'coordinate' && isShortParenthesis(opening);
  let token = opening.next;
  for (let count = 0; token.raw !== closing; token = token.next, count++) {
    if (token === end || count > MAX_NAME_TOKEN_COUNT || hasDigits(token) || token.role === 'identifier')
      return;
    const { form } = token.lexeme;
    if (form === 'contraction' || form === 'acronym' || hasClass(token, WordClass.Auxiliary)) return;
    hasName ||=
      form === 'name' ||
      hasClass(token, WordClass.Foreign) ||
      (form === 'unlisted' && token.raw.length > WAYPOINT_LENGTH);
  }
  if (!hasName || isAcronymOfPrecedingWords(opening)) return;
  for (let word = opening.next; word !== token; word = word.next) {
    const isShortCode =
      isUnlisted(word) &&
      (word.raw.length < 3 ||
        word.lexeme.form === 'glossary' ||
        findAirport(word.raw)?.icao === word.raw ||
        !isPronounceable(word.raw));
    if (
      word.shape === 'word' &&
      word.role === 'pending' &&
      word.raw !== 'RNAS' &&
      !hasClass(word, WordClass.Function) &&
      !isShortCode
    ) {
      markName(word);
    }
  }
}
