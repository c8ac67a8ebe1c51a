import { WordClass } from '../lexicon/wordClasses';
import { hasClass, type Token } from '../tokens';

/** Lower-cases the initial of a sentence that now follows a colon; names, acronyms and dates keep theirs. */
export function uncapitalize(text: string, first: Token): string {
  const keepsCapital =
    first.role === 'name' ||
    (hasClass(first, WordClass.Month | WordClass.Weekday) && !/^(?:Daily|Holiday)/.test(text)) ||
    (/^[A-Z](?:[^a-z]|$)/.test(text) && !(first.raw === 'A' && first.role === 'text'));
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}
