import { splitWords } from '../lexicon/lexicon';

/** Maps each of the space-separated words in `wordsByKey` to its key. */
export function indexWords<Key extends string>(wordsByKey: Partial<Record<Key, string>>): Map<string, Key> {
  const index = new Map<string, Key>();
  for (const key of Object.keys(wordsByKey) as Key[]) {
    for (const word of splitWords(wordsByKey[key] ?? '')) index.set(word, key);
  }
  return index;
}
