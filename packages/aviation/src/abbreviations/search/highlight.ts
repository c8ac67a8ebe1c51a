import { splitSearchWords } from '../../airports/searchWords';
import { createKey } from './keyIndex';
import { normalizeWord } from './spelling';

export interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

/** Marks the first `matchedLength` letters and digits of `abbreviation`, with the punctuation among them. */
export function highlightAbbreviation(abbreviation: string, matchedLength = 0): HighlightSegment[] {
  let end = 0;
  while (end < abbreviation.length && createKey(abbreviation.slice(0, end)).length < matchedLength) end++;
  return [
    { text: abbreviation.slice(0, end), isMatch: true },
    { text: abbreviation.slice(end), isMatch: false },
  ].filter((segment) => segment.text !== '');
}

/** Marks the words of `text` whose normalized form is in `matchedWords`. */
export function highlightWords(text: string, matchedWords: string[] = []): HighlightSegment[] {
  if (matchedWords.length === 0) return [{ text, isMatch: false }];
  const segments: HighlightSegment[] = [];
  text.match(/[\w'À-ÿ]+|[^\w'À-ÿ]+/g)?.forEach((token) => {
    const isMatch = splitSearchWords(token).some((word) => matchedWords.includes(normalizeWord(word)));
    const previous = segments[segments.length - 1];
    if (previous?.isMatch === isMatch) previous.text += token;
    else segments.push({ text: token, isMatch });
  });
  return segments;
}
