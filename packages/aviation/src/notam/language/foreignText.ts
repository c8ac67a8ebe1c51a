import { type Clause, findToken } from './clauses';
import { isPosition } from './summary/details';
import { hasClass, isOneOf, markVerbatim, type Token } from './tokens';
import { WordClass } from './wordClasses';

const WAYPOINT_LENGTH = 5;

/** Canadian NOTAMs repeat their text in French after `FR:`. */
function startsTranslation({ first }: Clause): boolean {
  return first.raw === 'FR' && first.next.raw === ':';
}

/** These English function words are also common words of other languages. */
function isEnglishEvidence(token: Token): boolean {
  return (
    hasClass(token, WordClass.Function | WordClass.Closed) &&
    !isOneOf(token, 'ON NO DO AS OR IN AN PER VIA FM')
  );
}

/** Italian NOTAMs give their Italian text first, between two labels. */
function startsItalianText({ first }: Clause): boolean {
  return first.raw === 'TESTO' && first.next.raw === 'ITALIANO';
}

function isForeignClause({ first, end, classes }: Clause, followsForeignClause: boolean): boolean {
  let markerCount = 0;
  let unlistedCount = 0;
  let englishCount = 0;
  let otherCount = 0;
  for (let token = first; token !== end; token = token.next) {
    // The elided article of `D'APPROCHE`.
    if (token.next.raw === "'" && token.next.next.isAttached && isOneOf(token, 'D L')) markerCount++;
    if (token.shape !== 'word' || token.role !== 'pending' || token.raw.length < 2) continue;
    const { form } = token.lexeme;
    if (form !== 'word' && form !== 'name' && hasClass(token, WordClass.Foreign)) markerCount++;
    else if (form === 'unlisted' && token.raw.length > WAYPOINT_LENGTH) unlistedCount++;
    else if (form === 'word' || form === 'contraction') {
      otherCount++;
      if (!isEnglishEvidence(token)) continue;
      if (!(classes & WordClass.Foreign)) return false;
      englishCount++;
    }
  }
  const foreignCount = markerCount + unlistedCount;
  if (otherCount > 3 * foreignCount + 1) return false;
  // The name of an aerodrome, as the heading `'LE NOM' (ABCD) AD:`.
  if (
    end.previous.raw === ':' &&
    end.previous.previous.raw === 'AD' &&
    end.previous.previous.previous.raw === ')'
  )
    return false;
  // Place names after a list of positions are no sign of another language.
  if (!followsForeignClause && isPosition(first)) return false;
  if (markerCount >= 3 && markerCount > 2 * englishCount && unlistedCount > 0) return true;
  if (englishCount > 0) return false;

  if (followsForeignClause) return otherCount < 2 || 2 * foreignCount >= otherCount;
  if (markerCount > 0)
    return (
      foreignCount >= 2 &&
      (foreignCount >= otherCount || (unlistedCount >= 4 && 2 * foreignCount >= otherCount))
    );

  return unlistedCount >= 3 && unlistedCount > 3 * otherCount;
}

function hasUnlistedWord({ first, end }: Clause): boolean {
  return findToken(first, end, ({ lexeme }) => lexeme.form === 'unlisted') !== undefined;
}

function markClause({ first, end }: Clause): void {
  for (let token = first; token !== end; token = token.next) markVerbatim(token, 'foreign');
}

/** Keeps clauses in another language as written: their words are not English contractions. */
export function markForeignText(clauses: readonly Clause[]): void {
  let isTranslation = false;
  let isForeign = false;
  let hasForeignClause = false;
  for (const clause of clauses) {
    isTranslation ||= startsTranslation(clause) || startsItalianText(clause);
    isTranslation &&= clause.first.raw !== 'ENGLISH';
    isForeign = isTranslation || isForeignClause(clause, isForeign);
    if (isForeign) markClause(clause);
    hasForeignClause ||= isForeign && !isTranslation;
  }
  // Short clauses show too little of their language, so they follow the rest of a text without any English.
  const isEnglishAbsent =
    hasForeignClause && !clauses.some(({ first, end }) => findToken(first, end, isEnglishEvidence));
  if (isEnglishAbsent) clauses.filter(hasUnlistedWord).forEach(markClause);
}
