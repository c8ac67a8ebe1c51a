import vocabulary from '../../../../data/notam/vocabulary.json';

/** Element n of `packedLists` is the sorted concatenation of all entries of length n, so it needs no index. */
function containsEntry(packedLists: readonly string[], word: string): boolean {
  const { length } = word;
  const packed = packedLists[length];
  if (!packed) return false;
  let low = 0;
  let high = packed.length / length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (packed.slice(middle * length, (middle + 1) * length) < word) low = middle + 1;
    else high = middle;
  }
  return packed.startsWith(word, low * length);
}

/** Regular derivatives are not listed; see `listStems`. */
export function isListedWord(word: string): boolean {
  return containsEntry(vocabulary.words, word);
}

export function isProperName(word: string): boolean {
  return containsEntry(vocabulary.names, word);
}
