import { WordClass } from '../lexicon/wordClasses';
import { hasClass, type Token } from '../tokens';

/** A sentence, a heading or a list item as a summary shows it. */
export interface Excerpt {
  text: string;
  first: Token;
  /** The token after the final punctuation. */
  end: Token;
  hasPredicate: boolean;
  /** Whether a list marker precedes it. */
  isItem: boolean;
  /** False for a table row and for another language. */
  isQuotable: boolean;
}

/** Lower-cases the initial of a sentence that now follows a colon; names, acronyms and dates keep theirs. */
export function uncapitalize(text: string, first: Token): string {
  const isDate =
    hasClass(first, WordClass.Month | WordClass.Weekday) &&
    !text.startsWith('Daily') &&
    !text.startsWith('Holiday');
  const second = text.charAt(1);
  const isWord = (second >= 'a' && second <= 'z') || (first.raw === 'A' && first.role === 'text');
  return isWord && !isDate && first.role !== 'name' ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}
