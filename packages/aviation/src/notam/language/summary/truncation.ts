import { type Clause, findToken } from '../clauses/clauses';
import { BOUNDARY } from '../tokens';
import { buildSummary } from './index';
import { MORE_SUFFIX } from './quotation';
import type { SummarySource } from './types';

/** Several summary rules scan to the end of a clause from each token, so only a bound keeps their time linear. */
const MAX_SUMMARIZED_LENGTH = 5000;

/**
 * Unlinks the tokens after `MAX_SUMMARIZED_LENGTH` characters, and returns `source` without their clauses. No other
 * stage may read the tokens afterwards.
 */
function truncateSource(source: SummarySource): SummarySource {
  const cut = findToken(source.first.next, BOUNDARY, ({ offset }) => offset > MAX_SUMMARIZED_LENGTH);
  if (!cut) return source;
  const clauses = source.clauses
    .filter(({ first }) => first.offset < cut.offset)
    .map((clause): Clause => (clause.end.offset < cut.offset ? clause : { ...clause, end: BOUNDARY }));
  cut.previous.next = BOUNDARY;
  return { ...source, clauses };
}

/** Summarises a text of `textLength` characters. A closure counts wherever it stands, so its text is read whole. */
export function buildBoundedSummary(source: SummarySource, textLength: number): string {
  if (textLength <= MAX_SUMMARIZED_LENGTH || source.closures.length > 0) return buildSummary(source);
  const summary = buildSummary(truncateSource(source));
  return summary.endsWith(')') || summary.startsWith('Checklist') ? summary : summary + MORE_SUFFIX;
}
