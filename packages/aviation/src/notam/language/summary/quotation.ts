import type { Clause } from '../clauses/clauses';
import { isIntroduction, joinStatements, readStatements, type StatementList } from './statements';

export const MAX_QUOTATION_LENGTH = 200;

/** Joins all statements of `list`; undefined when they exceed `maxLength` or one is not quotable. */
export function quoteStatements(
  { statements, isComplete }: StatementList,
  maxLength: number,
): string | undefined {
  if (!isComplete || statements.some(({ isQuotable }) => !isQuotable)) return undefined;
  const last = statements[statements.length - 1];
  // The list under a final introduction was omitted.
  if (last && isIntroduction(last) && /(?:follows?|ollowing(?: \w+){0,2})$/.test(last.text)) return undefined;
  const text = joinStatements(statements);
  return text.length <= maxLength && text.includes(' ') ? text : undefined;
}

/**
 * Quotes all statements of `clauses`, joined with "; ", without citations, contacts and boilerplate. Coordinates are
 * omitted or become "a given position". Returns undefined rather than cut the text: when it exceeds `maxLength`, is a
 * table, is not in English or has no statement.
 */
export function quoteNotice(
  clauses: readonly Clause[],
  maxLength = MAX_QUOTATION_LENGTH,
): string | undefined {
  return quoteStatements(readStatements(clauses), maxLength);
}
