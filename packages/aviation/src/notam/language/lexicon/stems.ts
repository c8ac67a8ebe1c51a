const MIN_INFLECTED_LENGTH = 6;

/** `ending` replaces `suffix` in the base word. */
const INFLECTIONS = [
  { suffix: 'S', ending: '' },
  { suffix: 'SES', ending: 'S' },
  { suffix: 'XES', ending: 'X' },
  { suffix: 'CHES', ending: 'CH' },
  { suffix: 'SHES', ending: 'SH' },
  { suffix: 'IES', ending: 'Y' },
  { suffix: 'ED', ending: '' },
  { suffix: 'ED', ending: 'E' },
  { suffix: 'IED', ending: 'Y' },
  { suffix: 'ING', ending: '' },
  { suffix: 'ING', ending: 'E' },
  { suffix: 'LY', ending: '' },
  { suffix: 'NESS', ending: '' },
  { suffix: 'ABLE', ending: '' },
  { suffix: 'ABLE', ending: 'E' },
  { suffix: 'ABILITY', ending: 'ABLE' },
  { suffix: 'ATION', ending: 'ATE' },
] as const;

const PREFIXES = ['UN', 'NON', 'RE', 'DE', 'PRE', 'OVER', 'MULTI', 'SUB'] as const;
const MIN_PREFIXED_STEM_LENGTH = 5;

/** Lists the spellings from which the upper-case `word` could be derived by one regular affix. */
export function listStems(word: string): string[] {
  const stems: string[] = [];
  if (word.length < MIN_INFLECTED_LENGTH) return stems;
  for (const { suffix, ending } of INFLECTIONS) {
    if (word.endsWith(suffix)) stems.push(word.slice(0, -suffix.length) + ending);
  }
  for (const prefix of PREFIXES) {
    if (word.length >= prefix.length + MIN_PREFIXED_STEM_LENGTH && word.startsWith(prefix)) {
      stems.push(word.slice(prefix.length));
    }
  }
  return stems;
}
