const MIN_INFLECTED_LENGTH = 6;
const MIN_PREFIXED_STEM_LENGTH = 5;
const PREFIX_PATTERN = /^(?:UN|NON|RE|DE|PRE|OVER|MULTI|SUB)/;

/** The suffixes by their last letter. `ending` replaces `suffix` in the base word. */
// prettier-ignore
const INFLECTIONS: Readonly<Record<string, readonly { suffix: string; ending?: string }[]>> = {
  D: [{ suffix: 'ED' }, { suffix: 'ED', ending: 'E' }, { suffix: 'IED', ending: 'Y' }],
  E: [{ suffix: 'ABLE' }, { suffix: 'ABLE', ending: 'E' }],
  G: [{ suffix: 'ING' }, { suffix: 'ING', ending: 'E' }],
  N: [{ suffix: 'ATION', ending: 'ATE' }],
  S: [
    { suffix: 'S' }, { suffix: 'NESS' }, { suffix: 'IES', ending: 'Y' }, { suffix: 'SES', ending: 'S' },
    { suffix: 'XES', ending: 'X' }, { suffix: 'CHES', ending: 'CH' }, { suffix: 'SHES', ending: 'SH' },
  ],
  Y: [{ suffix: 'LY' }, { suffix: 'ABILITY', ending: 'ABLE' }],
};

/** Lists the spellings from which the upper-case `word` could be derived by one regular affix. */
export function listStems(word: string): string[] {
  const stems: string[] = [];
  if (word.length < MIN_INFLECTED_LENGTH) return stems;
  for (const { suffix, ending = '' } of INFLECTIONS[word.charAt(word.length - 1)] ?? []) {
    if (word.endsWith(suffix)) stems.push(word.slice(0, -suffix.length) + ending);
  }
  const prefix = PREFIX_PATTERN.exec(word)?.[0];
  if (prefix && word.length >= prefix.length + MIN_PREFIXED_STEM_LENGTH)
    stems.push(word.slice(prefix.length));
  return stems;
}
