import { findToken } from '../clauses/clauses';
import type { Token } from '../tokens';
import { uncapitalize } from './excerpt';
import { isIntroduction } from './joining';
import { isPosition } from './positions';
import { isVerb } from './predicates';
import type { Statement } from './statements';

const MAX_LABEL_WORD_COUNT = 8;
const LABEL_PATTERN = /^(?:coordinates|position) of .*| (?:position|coordinates)$/i;
/** Captures the noun and the designator of "stand 4A". */
const NAME_PATTERN = /^(.* )?(\w*\d\w?)$/;

/** Whether `statement` only labels omitted coordinates, as `STAND 4 PSN <position>` does. */
function isPositionRow({ first, end, words }: Statement): boolean {
  if (words.length > MAX_LABEL_WORD_COUNT) return false;
  if (words.some(({ token }) => isVerb(token) || isPosition(token) || token.raw === ':')) return false;
  const position = findToken(first, end, isPosition);
  const isText = (token: Token): boolean => token.shape !== 'symbol' && !isPosition(token);
  return position !== undefined && !findToken(position, end, isText);
}

/** Appends the name in `row` to the list that `head` starts; false when either has no designator. */
function appendName(head: Statement, row: Statement): boolean {
  const names = head.text.replace(LABEL_PATTERN, '');
  const [name, noun = '', designator] = NAME_PATTERN.exec(row.text.replace(LABEL_PATTERN, '')) ?? [];
  if (!name || !NAME_PATTERN.test(names)) return false;
  head.text = `${names}, ${names.startsWith(noun) ? designator : uncapitalize(name, row.first)}`;
  head.end = row.end;
  return true;
}

/**
 * Merges `row` into the last of `statements` when both only label coordinates, and omits a label that is not in a
 * list. Returns whether `row` needs no statement of its own.
 */
export function absorbPositionRow(statements: readonly Statement[], row: Statement): boolean {
  const previous = statements[statements.length - 1];
  if (!previous || !isPositionRow(row)) return false;
  if (previous.isPositionRow && appendName(previous, row)) return true;
  const name = row.text.replace(LABEL_PATTERN, '');
  const isName = NAME_PATTERN.test(name);
  if (!isName && name !== row.text && !statements.some(isIntroduction)) return true;
  row.isPositionRow = true;
  row.text = name;
  // A label says nothing without its coordinates, unless it is a name that no earlier statement has.
  const designator = NAME_PATTERN.exec(name)?.[2];
  row.isQuotable &&=
    designator !== undefined &&
    !statements.some(({ words }) => words.some(({ token }) => token.raw === designator));
  return false;
}
