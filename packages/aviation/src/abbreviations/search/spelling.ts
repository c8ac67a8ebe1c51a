const AMERICAN_SPELLINGS: [RegExp, string][] = [
  [/^(.{3,}[iy])s(e|ed|er|ers|es|ing|ation|ations|ational)$/, '$1z$2'],
  [/(cent|met|lit|fib|theat)re(s?$|line)/, '$1er$2'],
  [/(col|vap|behavi|harb|lab|neighb|fav|od)our/, '$1or'],
  [/(licen|defen|offen)c/, '$1s'],
  [/(cancel|fuel|level|marshal|model|signal|travel|label|dial)l(ed|er|ing)/, '$1$2'],
  [/manoeuvre?(d$)/, 'maneuvere$1'],
  [/manoeuvre?/, 'maneuver'],
  [/^aero(plane|foil)/, 'air$1'],
  [/^programme(s?)$/, 'program$1'],
  [/(analog|catalog)ue/, '$1'],
  [/^anticlockwise/, 'counterclockwise'],
  [/^tyre/, 'tire'],
  [/plough/, 'plow'],
  [/draught/, 'draft'],
  [/^disc(s?)$/, 'disk$1'],
  [/^grey/, 'gray'],
  [/^aluminium/, 'aluminum'],
  [/^sulph/, 'sulf'],
  [/^ageing/, 'aging'],
];
const ANY_BRITISH_SPELLING = new RegExp(AMERICAN_SPELLINGS.map(([pattern]) => pattern.source).join('|'));

const IRREGULAR_PLURALS = new Map([
  ['feet', 'foot'],
  ['minima', 'minimum'],
  ['gases', 'gas'],
]);

/** Words that pilots use for one another. */
const SYNONYM_GROUPS = [
  ['aerodrome', 'airport', 'airfield'],
  ['aircraft', 'airplane', 'plane'],
  ['mass', 'weight'],
  ['altitude', 'height'],
  ['apron', 'ramp'],
  ['captain', 'commander'],
  ['gear', 'undercarriage'],
  ['speed', 'airspeed', 'velocity'],
  ['weather', 'meteorological'],
  ['period', 'time'],
  ['beacon', 'transmitter'],
  ['automatic', 'automated'],
  ['navigation', 'navigational'],
  ['rejected', 'aborted'],
  ['license', 'certificate'],
];

const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'by', 'for', 'in', 'of', 'on', 'or', 'the', 'to']);

/** Converts a lowercase word. The result is a search key, so "exercise" may become "exercize". */
export function convertToAmerican(word: string): string {
  if (!ANY_BRITISH_SPELLING.test(word)) return word;
  return AMERICAN_SPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}

function convertToSingular(word: string): string {
  const irregular = IRREGULAR_PLURALS.get(word);
  if (irregular) return irregular;
  if (word.length < 4 || !word.endsWith('s') || /(ss|us|is)$/.test(word)) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

/** Maps the British, American, singular and plural forms of a lowercase word to one key. */
export function normalizeWord(word: string): string {
  return convertToAmerican(convertToSingular(word));
}

export function listSynonyms(normalizedWord: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(normalizedWord)) ?? [];
}

/** Returns `words` unchanged when all of them are stop words. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Lists the results of swapping each pair of adjacent characters. */
export function listTranspositions(text: string): string[] {
  return Array.from(
    text.slice(1),
    (character, index) => text.slice(0, index) + character + text.charAt(index) + text.slice(index + 2),
  );
}
