import vocabulary from '../../../../data/notam/vocabulary.json';

const HASH_BASE = 211;

/** Hashes four letters of `word`, which spreads the entries well enough and is faster than hashing all. */
export function getBucketIndex(word: string, bucketCount: number): number {
  const { length } = word;
  const start = word.charCodeAt(0) * HASH_BASE + word.charCodeAt(1);
  const middle = start * HASH_BASE + word.charCodeAt(length >> 1);
  return (middle * HASH_BASE + word.charCodeAt(length - 1)) % bucketCount;
}

/** Element n of `bucketsByLength` is a hash table of the entries of length n, concatenated in each bucket. */
function containsEntry(bucketsByLength: readonly (readonly string[])[], word: string): boolean {
  const buckets = bucketsByLength[word.length];
  if (!buckets?.length) return false;
  const bucket = buckets[getBucketIndex(word, buckets.length)] ?? '';
  for (let offset = bucket.indexOf(word); offset >= 0; offset = bucket.indexOf(word, offset + 1)) {
    if (offset % word.length === 0) return true;
  }
  return false;
}

/** Regular derivatives are not listed; see `listStems`. */
export function isListedWord(word: string): boolean {
  return containsEntry(vocabulary.words, word);
}

export function isProperName(word: string): boolean {
  return containsEntry(vocabulary.names, word);
}
