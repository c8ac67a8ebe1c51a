import { isListedName, isProcedureNumber, markName, type NameContext } from './names';
import { isAirportWord, isNameCandidate, isPlacePrefix } from './nameWords';
import { BOUNDARY, getWordSet, hasClass, isOneOf, type Token } from '../tokens';
import { splitWords } from '../lexicon/lexicon';
import { WordClass, WORDS_BY_CLASS } from '../lexicon/wordClasses';

/** Marks the name of English words that the rendered word `token` shows, such as `COLD` before `LAKE`. */
export type NameRule = (token: Token, context: NameContext) => void;

const MAX_NAME_WORD_COUNT = 4;
const FIXED_NAMES =
  `UNITED STATES, UNITED KINGDOM, UNITED NATIONS, UNITED ARAB, NORTH SEA, BLACK SEA, RED SEA, DEAD SEA,
  YELLOW SEA, CAPE TOWN, WESTERN CAPE, EASTERN CAPE, NORTHERN CAPE, MIDDLE EAST, EAST MIDLANDS, THUNDER BAY, GOOSE BAY,
  RED ARROWS, TRANSPORT CANADA, FEDERAL AVIATION ADMINISTRATION, ANCHORAGE, EMIRATES, GANDER, CAIRNS, JERSEY, PHOENIX,
  WELLINGTON`
    .split(/,\s+/)
    .map(splitWords);
const MOA_PARTS = 'LOW HIGH CENTRAL CENTER';

/** Gives `token` an initial capital, unless it is no plain English word or is already decided. */
function markWord(token: Token): void {
  if (token.lexeme.form === 'word' && (token.role === 'text' || token.role === 'pending')) markName(token);
}

/** Marks the words from `first` on that satisfy `isMember`, without crossing a line break. */
function markWords(first: Token, direction: 'previous' | 'next', isMember: (word: Token) => boolean): void {
  let word = first;
  for (let count = 0; count < MAX_NAME_WORD_COUNT && isMember(word); count++, word = word[direction]) {
    markWord(word);
    if ((direction === 'next' ? word.next : word).gap === '\n') return;
  }
}

function markFixedName(first: Token): void {
  for (const spellings of FIXED_NAMES) {
    const words: Token[] = [];
    for (let word = first; word.raw === spellings[words.length]; word = word.next) words.push(word);
    if (words.length === spellings.length) words.forEach(markWord);
  }
}

/** `COLD LAKE`, `GULF OF FINLAND` or `MARATHON AIRLINES`. */
function markNameAtNoun(noun: Token): void {
  const { previous, next } = noun;
  // A bay is also a parking stand.
  if (noun.raw === 'BAY' && !hasClass(next, WordClass.AerodromeLabel | WordClass.Navaid)) return;
  if (next.raw === 'OF') {
    if (isListedName(next.next)) markWord(noun);
  } else if (noun.gap === ' ' && isNameCandidate(previous) && !(isPlacePrefix(noun) && isListedName(next))) {
    markWord(previous);
    markWord(noun);
  }
}

/** `FORT DRUM` or `O'HARE`. */
function markNameAfterPrefix(prefix: Token): void {
  const { raw, next } = prefix;
  if (raw === 'O' && next.raw === "'" && next.next.isAttached) markWord(next.next);
  if (!isPlacePrefix(prefix) || next.gap !== ' ' || !isNameCandidate(next)) return;
  markWord(prefix);
  markWord(next);
}

/** `CORK TWR` or `AT SWIFT CURRENT` in a notice of that airport. */
function markAirportName(label: Token, context: NameContext): void {
  const direction = label.raw === 'AT' ? 'next' : 'previous';
  markWords(
    label[direction],
    direction,
    (word) => word.lexeme.form === 'word' && isAirportWord(word, context),
  );
}

/** The FAA's `WHITE CLOUD (HIC) VOR/DME`, `ANCHORAGE ARTCC` or `SVC GATEWAY APP`. */
function markStationName(label: Token, context: NameContext): void {
  const { raw, previous } = label;
  const opening = previous.previous.previous;
  const isServiceName = previous.previous.raw === 'SVC' && opening === BOUNDARY && raw === 'APP';
  if (hasClass(label, WordClass.Navaid) && opening.raw === '(' && previous.raw === ')')
    markWords(
      opening.previous,
      'previous',
      (word) => word.shape === 'word' && !hasClass(word, WordClass.Function),
    );
  else if ((raw === 'ARTCC' || isServiceName) && isNameCandidate(previous)) markWord(previous);
  else markAirportName(label, context);
}

/** The FAA's `POWDER RIVER 2 HIGH MOA`. */
function markMoaName({ previous }: Token): void {
  let last = previous;
  const isPart = (token: Token) =>
    token.raw.length < 3 || hasClass(token, WordClass.Direction) || isOneOf(token, MOA_PARTS);
  for (let count = 0; count < MAX_NAME_WORD_COUNT && isPart(last); count++, last = last.previous) {
    if (hasClass(last, WordClass.Function) || isOneOf(last, '. , :')) return;
    markWord(last);
  }
  markWords(last, 'previous', (word) => isNameCandidate(word) || hasClass(word, WordClass.PlaceNoun));
}

/** The FAA's `LONG ISLAND SEVEN DEPARTURE`. The number of `CHAMP ONE ARRIVAL` is written like the name before it. */
function markProcedureName(number: Token, { isRouteText }: NameContext): void {
  const { previous, next } = number;
  if (previous.shape !== 'word' || !(isProcedureNumber(number) || next.raw === '(')) return;
  if (isRouteText && isProcedureNumber(number)) markShortPhrase(previous);
  if (previous.role !== 'name' && previous.role !== 'identifier') return;
  markName(number, previous.text === previous.raw ? number.raw : undefined);
  // The noun after it stays singular only after a numeral.
  number.classes = WordClass.Numeral;
}

/** Marks `last`, and the word before it if a symbol precedes both. */
function markShortPhrase(last: Token): void {
  if (hasClass(last, WordClass.Function)) return;
  markWord(last);
  if (last.previous.previous.shape === 'symbol' && !hasClass(last.previous, WordClass.Function))
    markWord(last.previous);
}

/** The FAA's `COLLEGE STATION TRANSITION NA`. */
function markTransitionName({ previous, next }: Token, { isRouteText }: NameContext): void {
  const opensPhrase = ({ previous: before }: Token) => isOneOf(before, '. ... , ; : AND');
  if (
    isRouteText &&
    isOneOf(next, 'NA NOT AND : ,') &&
    (opensPhrase(previous) || opensPhrase(previous.previous))
  )
    markShortPhrase(previous);
}

/** `EXERCISE 'IRON SPEAR'`, `MIL EXERCISE IRON SPEAR 2026` or `AIR EXERCISE SNOWFALL WILL`, but not `EXERCISE CAUTION`. */
function markExerciseName({ previous, next }: Token): void {
  const endsName = (token: Token) =>
    token.raw === 'WILL' || isOneOf(token, '. (') || token.shape === 'number';
  if (isOneOf(next, `' "`) && !next.isAttached) markWords(next.next, 'next', (word) => word.shape === 'word');
  else if (
    isOneOf(previous, 'MIL MILITARY AIR NAVAL NATO') &&
    (next.next.raw === 'WILL' || endsName(next.next.next))
  )
    markWords(next, 'next', isNameCandidate);
}

const RULES_BY_WORDS: readonly (readonly [string, NameRule])[] = [
  [FIXED_NAMES.map(([first]) => first).join(' '), markFixedName],
  [
    `ISLAND ISLANDS CITY COUNTY BAY LAKE RIVER GULF VALLEY BEACH COAST HILL HILLS CREEK SPRINGS HARBOUR HARBOR STRAIT
    REPUBLIC AIRLINES`,
    markNameAtNoun,
  ],
  ['LAKE FORT CAPE MOUNT SAINT O', markNameAfterPrefix],
  ['AT AD AERODROME AIRPORT CTA CTR TMA ATZ MATZ', markAirportName],
  [`${WORDS_BY_CLASS.Navaid} TWR TOWER APP APPROACH RADAR RADIO ARTCC`, markStationName],
  ['MOA', markMoaName],
  [WORDS_BY_CLASS.Numeral, markProcedureName],
  ['TRANSITION TRANSITIONS', markTransitionName],
  ['EXER EXERCISE', markExerciseName],
];

/** Returns the rule that the spelling `word` triggers, if any. */
export function findNameRule(word: string): NameRule | undefined {
  const rules = RULES_BY_WORDS.filter(([words]) => getWordSet(words).has(word)).map(([, rule]) => rule);
  return rules.length > 1 ? (token, context) => rules.forEach((rule) => rule(token, context)) : rules[0];
}
