import type { Clause } from '../clauses/clauses';
import type { Excerpt } from './excerpt';
import { isIntroduction, joinExcerpts } from './joining';
import { readStatements } from './statements';
import { MORE_SUFFIX } from './suffixes';

export const MAX_QUOTATION_LENGTH = 200;
export const MAX_OPENING_LENGTH = 240;
/** A shorter opening, such as "Works in progress", says too little without the sentence after it. */
export const MIN_INFORMATIVE_LENGTH = 50;
/** An informative opening takes a further statement only while it stays within this length. */
const PREFERRED_OPENING_LENGTH = 150;
const LIST_ANNOUNCEMENT_PATTERN = /(?:follows?|ollowing(?: \w+){0,2})$/;

/** Joins all of `excerpts`; undefined when they exceed `maxLength` or one is not quotable. */
export function quoteExcerpts(excerpts: readonly Excerpt[], maxLength: number): string | undefined {
  const last = excerpts[excerpts.length - 1];
  if (!last || excerpts.some(({ isQuotable }) => !isQuotable)) return undefined;
  // The list under a final introduction was omitted.
  if (isIntroduction(last) && LIST_ANNOUNCEMENT_PATTERN.test(last.text)) return undefined;
  const text = joinExcerpts(excerpts);
  return text.length <= maxLength && text.includes(' ') ? text : undefined;
}

/** Quotes as many of `excerpts` as fit, up to one that passes `canStopAfter`, and says that the text has more. */
export function quoteOpening(
  excerpts: readonly Excerpt[],
  canStopAfter: (excerpt: Excerpt, index: number) => boolean,
): string | undefined {
  let opening: string | undefined;
  for (let index = 0, excerpt = excerpts[0]; excerpt?.isQuotable; excerpt = excerpts[++index]) {
    if (!canStopAfter(excerpt, index)) continue;
    const text = joinExcerpts(excerpts.slice(0, index + 1));
    const isInformative =
      opening !== undefined && opening.length > MIN_INFORMATIVE_LENGTH + MORE_SUFFIX.length;
    if (text.length > (isInformative ? PREFERRED_OPENING_LENGTH : MAX_OPENING_LENGTH)) break;
    opening = text + MORE_SUFFIX;
  }
  return opening;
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
  const { statements, isComplete } = readStatements(clauses);
  return isComplete ? quoteExcerpts(statements, maxLength) : undefined;
}
