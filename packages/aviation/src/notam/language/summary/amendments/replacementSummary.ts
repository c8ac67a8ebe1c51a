import { findToken } from '../../clauses/clauses';
import type { Token } from '../../tokens';
import { DETAILS_SUFFIX } from '../suffixes';
import { quoteAmendment, quoteAmendmentOpening, quoteHeading } from './quotations';
import { hasPredicate, joinSources, type Statement, toStatement } from './statements';

/** A shorter correction is quoted whole, with its old and its new text. */
const MAX_WHOLE_LENGTH = 150;
/** A quotation rewords a short text after `IT SAYS` as `"old" changed to new`. */
const OLD_LABEL_PATTERN = /INSTEAD OF(?: ?:|\n)|WHERE IT SAYS(?![^]{1,80}\bSAY\b)|PUBLISHED AS(?=[^]*READ)/g;

function startsOldText({ raw, next }: Token): boolean {
  return raw === 'INSTEAD' || next.next.raw === 'SAYS' || (raw === 'PUBLISHED' && next.raw === 'AS');
}

/** Summarises a long correction without its superseded text; undefined unless it has exactly one. */
export function summarizeReplacement(statements: readonly Statement[]): string | undefined {
  const source = joinSources(statements);
  if (source.length <= MAX_WHOLE_LENGTH || source.match(OLD_LABEL_PATTERN)?.length !== 1) return undefined;
  if (source.indexOf('INSTEAD') !== source.lastIndexOf('INSTEAD')) return undefined;
  const index = statements.findIndex(({ first, end }) => findToken(first, end, startsOldText));
  const statement = statements[index];
  const label = statement && findToken(statement.first, statement.end, startsOldText);
  const opening = statements.slice(0, index).concat((label && toStatement(statement.first, label)) ?? []);
  const openingSource = joinSources(opening);
  if (/\bREAD\b|SHOULD BE/.test(openingSource))
    return quoteAmendment(opening) ?? quoteAmendmentOpening(opening);
  const heading = quoteHeading(opening);
  if (!heading?.includes(' ')) return `Published text replaced${DETAILS_SUFFIX}`;
  return heading + (hasPredicate(openingSource) ? DETAILS_SUFFIX : ' amended');
}
