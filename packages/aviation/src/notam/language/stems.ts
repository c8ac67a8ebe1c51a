const MIN_INFLECTED_LENGTH = 6;

/** Pairs of a suffix and the ending that replaces it in the base word. */
const INFLECTIONS = [
  ['S', ''],
  ['SES', 'S'],
  ['XES', 'X'],
  ['CHES', 'CH'],
  ['SHES', 'SH'],
  ['IES', 'Y'],
  ['ED', ''],
  ['ED', 'E'],
  ['IED', 'Y'],
  ['ING', ''],
  ['ING', 'E'],
  ['LY', ''],
  ['NESS', ''],
  ['ABLE', ''],
  ['ABLE', 'E'],
  ['ABILITY', 'ABLE'],
  ['ATION', 'ATE'],
] as const;

const PREFIXES = ['UN', 'NON', 'RE', 'DE', 'PRE', 'OVER', 'MULTI', 'SUB'] as const;
const MIN_PREFIXED_STEM_LENGTH = 5;

/** Lists the spellings from which the upper-case `word` could be derived by one regular affix. */
export function listStems(word: string): string[] {
  const stems: string[] = [];
  if (word.length < MIN_INFLECTED_LENGTH) return stems;
  for (const [suffix, ending] of INFLECTIONS) {
    if (word.endsWith(suffix)) stems.push(word.slice(0, -suffix.length) + ending);
  }
  for (const prefix of PREFIXES) {
    if (word.length >= prefix.length + MIN_PREFIXED_STEM_LENGTH && word.startsWith(prefix)) {
      stems.push(word.slice(prefix.length));
    }
  }
  return stems;
}
