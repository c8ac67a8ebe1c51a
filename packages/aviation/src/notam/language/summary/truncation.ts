import { type Clause, findToken } from '../clauses/clauses';
import { BOUNDARY } from '../tokens';
import type { SummarySource } from './types';

/** Several summary rules scan to the end of a clause from each token, so only a bound keeps their time linear. */
export const MAX_SUMMARIZED_LENGTH = 5000;

/**
 * Unlinks the tokens after `MAX_SUMMARIZED_LENGTH` characters, and returns `source` without their clauses. No other
 * stage may read the tokens afterwards.
 */
export function truncateSource(source: SummarySource): SummarySource {
  const cut = findToken(source.first.next, BOUNDARY, ({ offset }) => offset > MAX_SUMMARIZED_LENGTH);
  if (!cut) return source;
  const clauses = source.clauses
    .filter(({ first }) => first.offset < cut.offset)
    .map((clause): Clause => (clause.end.offset < cut.offset ? clause : { ...clause, end: BOUNDARY }));
  cut.previous.next = BOUNDARY;
  return { ...source, clauses };
}
