const MIN_INFLECTED_LENGTH = 6;
const MIN_PREFIXED_STEM_LENGTH = 5;
const PREFIX_PATTERN = /^(?:UN|NON|RE|DE|PRE|OVER|MULTI|SUB)/;

/** `ending` replaces `suffix` in the base word. */
type Inflection = readonly [suffix: string, ending: string];

// prettier-ignore
const INFLECTIONS_BY_LAST_LETTER: Readonly<Record<string, readonly Inflection[]>> = {
  D: [['ED', ''], ['ED', 'E'], ['IED', 'Y']],
  E: [['ABLE', ''], ['ABLE', 'E']],
  G: [['ING', ''], ['ING', 'E']],
  N: [['ATION', 'ATE']],
  S: [['S', ''], ['SES', 'S'], ['XES', 'X'], ['CHES', 'CH'], ['SHES', 'SH'], ['IES', 'Y'], ['NESS', '']],
  Y: [['LY', ''], ['ABILITY', 'ABLE']],
};

/** Lists the spellings from which the upper-case `word` could be derived by one regular affix. */
export function listStems(word: string): string[] {
  const stems: string[] = [];
  if (word.length < MIN_INFLECTED_LENGTH) return stems;
  for (const [suffix, ending] of INFLECTIONS_BY_LAST_LETTER[word.charAt(word.length - 1)] ?? []) {
    if (word.endsWith(suffix)) stems.push(word.slice(0, -suffix.length) + ending);
  }
  const prefix = PREFIX_PATTERN.exec(word)?.[0];
  if (prefix && word.length >= prefix.length + MIN_PREFIXED_STEM_LENGTH)
    stems.push(word.slice(prefix.length));
  return stems;
}
