import { findToken } from '../../clauses/clauses';
import { isOneOf, type Token } from '../../tokens';
import { DETAILS_SUFFIX } from '../suffixes';
import { quoteHeading, quoteUnderLabel } from './quotations';
import { hasPredicate, joinSources, type Statement, toStatement } from './statements';

const MAX_HEADING_LENGTH = 90;
/** A shorter correction is quoted whole, with its old and its new text. */
const MAX_WHOLE_LENGTH = 150;
/** A quotation rewords a short text after `IT SAYS` as `"old" changed to new`. */
const OLD_LABEL_PATTERN = /(?=[IP])(?:INSTEAD OF(?: ?:|\n)|IT SAYS(?![^]{1,80}\bSAY\b)|PUBLISHED AS\b)/;
/** The words of the labels `WHERE IT SAYS`, `INSTEAD OF`, `IT MUST SAY`, `SHOULD BE` and `TO READ`. */
const LABEL_WORDS = 'WHERE IT SAYS INSTEAD OF PUBLISHED AS MUST SHOULD SHALL SAY BE TO READ CHANGE AMEND';

function isOldLabel({ raw, next }: Token): boolean {
  return raw === 'INSTEAD' || raw === 'SAYS' || (raw === 'PUBLISHED' && next.raw === 'AS');
}

/** Whether `token` is the last word of the label of the new text. */
function isNewLabel({ raw, previous, next }: Token): boolean {
  if (raw === 'BE') return previous.raw === 'SHOULD' && next.raw === ':';
  return raw === 'SAY' || (raw === 'READ' && (next.raw === ':' || isOneOf(previous, 'SHOULD MUST SHALL TO')));
}

function findLabels(statements: readonly Statement[], isLabel: (token: Token) => boolean): Token[] {
  return statements.flatMap(({ first, end }) => findToken(first, end, isLabel) ?? []);
}

/** Returns the parts of `statements` after `start` and before the label that contains `stop`. */
function sliceStatements(statements: readonly Statement[], start?: Token, stop?: Token): Statement[] {
  let limit = stop;
  while (limit && isOneOf(limit.previous, LABEL_WORDS)) limit = limit.previous;
  return statements.flatMap(({ first, end, isListItem }) => {
    const isBeyond = (token: Token): boolean => limit !== undefined && token.offset >= limit.offset;
    const sliceStart = findToken(first, end, ({ offset }) => !start || offset > start.offset);
    if (!sliceStart || isBeyond(sliceStart)) return [];
    return toStatement(sliceStart, findToken(sliceStart, end, isBeyond) ?? end, isListItem) ?? [];
  });
}

/** Summarises a long correction that has one old and one new text by the new text; undefined for any other. */
export function summarizeReplacement(statements: readonly Statement[]): string | undefined {
  const source = joinSources(statements);
  if (source.length <= MAX_WHOLE_LENGTH || !OLD_LABEL_PATTERN.test(source)) return undefined;
  const [oldLabel, otherOldLabel] = findLabels(statements, isOldLabel);
  const [newLabel, otherNewLabel] = findLabels(statements, isNewLabel);
  if (!oldLabel || !newLabel || otherOldLabel || otherNewLabel) return undefined;
  const isOldFirst = oldLabel.offset < newLabel.offset;
  const newText = sliceStatements(statements, newLabel, isOldFirst ? undefined : oldLabel);
  const names = sliceStatements(statements, undefined, isOldFirst ? oldLabel : newLabel);
  const heading = quoteHeading(names, MAX_HEADING_LENGTH);
  const quote = quoteUnderLabel(heading ? `${heading}, new text` : 'New text', newText);
  if (quote) return quote;
  if (!heading?.includes(' ')) return isOldFirst ? `Published text replaced${DETAILS_SUFFIX}` : undefined;
  return heading + (hasPredicate(joinSources(names)) ? DETAILS_SUFFIX : ' amended');
}
