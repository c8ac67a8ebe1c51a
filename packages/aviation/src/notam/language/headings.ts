import type { Clause } from './clauses';
import { toTitleCase } from './lexicon';
import { isUnlisted, markName } from './names';
import { BOUNDARY, hasClass, hasDigits, isOneOf, markVerbatim, type Token } from './tokens';
import { WordClass } from './wordClasses';

const MAX_HEADING_LENGTH = 120;
const PROCEDURE_LABELS = 'IAP SID STAR ODP VFP SPECIAL CHART';

/** Returns the state that ends a heading such as `SALEM MUNI, SALEM, OR.` at `start`. */
function findHeadingEnd(start: Token, minCommaCount: number): Token | undefined {
  let commaCount = 0;
  for (let token = start; token !== BOUNDARY && token.offset < MAX_HEADING_LENGTH; token = token.next) {
    if (hasDigits(token) || hasClass(token, WordClass.RunwayLabel | WordClass.Navaid)) return undefined;
    if (token.raw === ',') commaCount++;
    if (token.previous.raw === ',' && token.next.raw.startsWith('.') && hasClass(token, WordClass.UsState)) {
      return commaCount >= minCommaCount ? token : undefined;
    }
  }
  return undefined;
}

/** Marks the names in the heading of an FAA procedure notice, and returns the token after the heading. */
export function markProcedureHeading(first: Token): Token | undefined {
  if (
    first.lexeme.form === 'contraction' &&
    !isOneOf(first, PROCEDURE_LABELS) &&
    !isOneOf(first.next, PROCEDURE_LABELS)
  )
    return undefined;
  const hasLocation =
    first.raw.length === 3 &&
    !isOneOf(first, PROCEDURE_LABELS) &&
    (first.lexeme.form !== 'name' || isOneOf(first.next, PROCEDURE_LABELS));
  const label =
    hasLocation && (isUnlisted(first) || isOneOf(first.next, PROCEDURE_LABELS)) ? first.next : first;
  const hasLabel = isOneOf(label, PROCEDURE_LABELS);
  const start = hasLabel ? label.next : label;
  const state = findHeadingEnd(start, hasLabel ? 1 : 2);
  if (!state) return undefined;
  if (label !== first) markVerbatim(first, 'identifier');
  for (let token = start; token !== state; token = token.next) {
    if (token.shape !== 'word' || isOneOf(token, 'OF AND AT')) continue;
    const isExpanded = isOneOf(token, 'INTL RGNL MUNI FLD EXEC MEML') && token.lexeme.form === 'contraction';
    markName(token);
    if (isExpanded) token.text = toTitleCase(token.lexeme.text.toUpperCase());
  }
  return state.next.next;
}

/** A Canadian NOTAM for a small aerodrome opens with a line of its identifier and name. */
export function isCanadianAerodromeLine({ first, end }: Pick<Clause, 'first' | 'end'>): boolean {
  return (
    first.previous === BOUNDARY &&
    end.gap === '\n' &&
    /^C[A-Z]{2}\d$/.test(first.raw) &&
    end.previous.raw !== '.'
  );
}

export function markCanadianAerodromeName(clause: Clause | undefined): void {
  if (!clause || !isCanadianAerodromeLine(clause)) return;
  for (let token = clause.first.next; token !== clause.end; token = token.next) {
    if (token.shape === 'word' && token.lexeme.form !== 'contraction') markName(token);
  }
}
