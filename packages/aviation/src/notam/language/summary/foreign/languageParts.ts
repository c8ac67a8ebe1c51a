import type { Clause } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, type Token } from '../../tokens';
import type { SummarySource } from '../types';

/** A shorter English part is a remark, and one with fewer function words is a table or a citation. */
const MIN_TRANSLATION_RATIO = 0.6;
const MIN_FUNCTION_WORD_COUNT = 3;

function isForeignClause({ first }: Clause): boolean {
  return first.role === 'foreign';
}

/** Whether the text from `first` on is English prose about as long as the text before it. */
function isTranslation(first: Token): boolean {
  let functionWordCount = 0;
  let lastOffset = first.offset;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (hasClass(token, WordClass.Function)) functionWordCount++;
    lastOffset = token.offset;
  }
  return (
    functionWordCount >= MIN_FUNCTION_WORD_COUNT &&
    lastOffset - first.offset >= MIN_TRANSLATION_RATIO * first.offset
  );
}

export function opensInForeignLanguage({ clauses }: SummarySource): boolean {
  return clauses[0]?.first.role === 'foreign';
}

/** Returns `source` reduced to the English translation that ends it, if it has one. */
export function findEnglishPart(source: SummarySource): SummarySource | undefined {
  const clauses = source.clauses.slice(source.clauses.map(isForeignClause).lastIndexOf(true) + 1);
  const [opening, ...others] = clauses;
  if (!opening) return undefined;
  const hasLabel = opening.first.raw === 'ENGLISH' && opening.first.next.next.raw === ':';
  if (!hasLabel)
    return isTranslation(opening.first) ? { ...source, first: opening.first, clauses } : undefined;
  const first = opening.first.next.next.next;
  return { ...source, first, clauses: first === opening.end ? others : [{ ...opening, first }, ...others] };
}
