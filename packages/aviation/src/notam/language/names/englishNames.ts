import { splitWords } from '../lexicon/lexicon';
import { WordClass, WORDS_BY_CLASS } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isListedName, isProcedureNumber, isUnlisted, markName, type NameContext } from './names';
import { isAirportWord, isNameCandidate, isPlacePrefix } from './nameWords';

/** Marks the name of English words that the rendered word `token` shows, such as `COLD` before `LAKE`. */
export type NameRule = (token: Token, context: NameContext) => void;

const MAX_NAME_TOKEN_COUNT = 5;
const ONE_WORD_NAMES = 'ANCHORAGE CAIRNS EMIRATES GANDER JERSEY PHOENIX WELLINGTON';
const FIXED_NAMES = `UNITED STATES, UNITED KINGDOM, UNITED NATIONS, UNITED ARAB, NORTH SEA, BLACK SEA, RED SEA, DEAD SEA,
  YELLOW SEA, CAPE TOWN, WESTERN CAPE, EASTERN CAPE, NORTHERN CAPE, MIDDLE EAST, EAST MIDLANDS, EAST SALE, THUNDER BAY,
  GOOSE BAY, RED ARROWS, TRANSPORT CANADA, FEDERAL AVIATION ADMINISTRATION, NEW JERSEY`;
const GEOGRAPHIC_NOUNS =
  'ISLAND ISLANDS CITY COUNTY BAY LAKE RIVER GULF VALLEY BEACH COAST HILL HILLS CREEK SPRINGS HARBOUR HARBOR STRAIT REPUBLIC';

/** Gives `token` an initial capital, unless it is no plain English word or is already decided. */
function markWord(token: Token): void {
  if (token.lexeme.form === 'word' && (token.role === 'text' || token.role === 'pending')) markName(token);
}

/** Marks the words from `first` on that satisfy `isMember`, without crossing a line break. */
function markWords(first: Token, direction: 'previous' | 'next', isMember: (word: Token) => boolean): void {
  let word = first;
  for (let count = 0; count < MAX_NAME_TOKEN_COUNT && isMember(word); count++, word = word[direction]) {
    markWord(word);
    if ((direction === 'next' ? word.next : word).gap === '\n') return;
  }
}

function isContentWord(token: Token): boolean {
  return token.shape === 'word' && !hasClass(token, WordClass.Function);
}

function markFixedName(first: Token, spellings: readonly string[]): void {
  if (first.next.raw !== spellings[1]) return;
  const words = [first, first.next, first.next.next].slice(0, spellings.length);
  if (words.every(({ raw }, index) => raw === spellings[index])) words.forEach(markWord);
}

/** `COLD LAKE`, `GULF OF FINLAND` or `MARATHON AIRLINES`. */
function markNameAtNoun(noun: Token): void {
  const { previous, next } = noun;
  // A bay is also a parking stand.
  if (noun.raw === 'BAY' && !hasClass(next, WordClass.AerodromeLabel | WordClass.Navaid)) return;
  const endsName = next.raw !== 'OF' && !(isPlacePrefix(noun) && isListedName(next));
  if (endsName && noun.gap === ' ' && isNameCandidate(previous)) [previous, noun].forEach(markWord);
  else if (next.raw === 'OF' && isListedName(next.next)) markWord(noun);
}

/** `FORT DRUM`. */
function markNameAfterPrefix(prefix: Token): void {
  const { next } = prefix;
  if (isPlacePrefix(prefix) && next.gap === ' ' && isNameCandidate(next)) [prefix, next].forEach(markWord);
}

/** `CORK TWR` or `AT SWIFT CURRENT` in a notice of that airport. */
function markAirportName(label: Token, context: NameContext): void {
  const side = label.raw === 'AT' ? 'next' : 'previous';
  if (label[side].lexeme.form !== 'word') return;
  markWords(label[side], side, (word) => word.lexeme.form === 'word' && isAirportWord(word, context));
}

/** `WHITE CLOUD (HIC) VOR`, `TACAN FQF/FALCON` or `TUNG LUNG DVOR`. */
function markNavaidName({ previous, next }: Token): void {
  const opening = previous.previous.previous;
  if (opening.raw === '(' && previous.raw === ')') markWords(opening.previous, 'previous', isContentWord);
  if (isUnlisted(next) && next.next.raw === '/') markWords(next.next.next, 'next', isNameCandidate);
  if (previous.previous.role === 'unknown' && isNameCandidate(previous)) markName(previous, previous.raw);
}

/** Canada's `13NM S BROOKS (WATER) AD`. */
function markNameAfterBearing({ previous, next }: Token, { locations }: NameContext): void {
  if (!locations[0]?.startsWith('C') || !previous.raw.endsWith('NM')) return;
  if (next.raw !== 'EXTENDED' && next.next.raw !== ')') markWords(next, 'next', isContentWord);
}

/** The FAA's `POWDER RIVER 2 HIGH MOA`. */
function markMoaName({ previous }: Token): void {
  const isMember = (token: Token) =>
    (token.shape !== 'symbol' || token.raw === '/') && !hasClass(token, WordClass.Function);
  markWords(previous, 'previous', (token) => isMember(token) && !isOneOf(token, 'AIRSPACE TRAINING'));
}

/** The FAA's `LONG ISLAND SEVEN DEPARTURE` or `RED TABLE TRANSITION NA`, whose name opens a phrase. */
function markProcedureName(label: Token, { isRouteText }: NameContext): void {
  if (!isRouteText) return;
  const isLabel = label.raw.startsWith('TRANSITION')
    ? isOneOf(label.next, 'NA NOT AND : ,')
    : isProcedureNumber(label);
  const { previous } = label;
  const opensPhrase = (word: Token) => word.previous.shape === 'symbol' || word.previous.raw === 'AND';
  if (isLabel && (opensPhrase(previous) || opensPhrase(previous.previous)))
    markWords(previous, 'previous', isContentWord);
}

/** The number of `CHAMP ONE ARRIVAL` is written like the name before it. */
function markProcedureNumber(number: Token): void {
  const { previous, next } = number;
  const isNamed = previous.shape === 'word' && (previous.role === 'name' || previous.role === 'identifier');
  if (!isNamed || !(isProcedureNumber(number) || next.raw === '(')) return;
  markName(number, previous.text === previous.raw ? number.raw : undefined);
  // The noun after it stays singular only after a numeral.
  number.classes = WordClass.Numeral;
}

/** `EXERCISE 'IRON SPEAR'`, `MIL EXERCISE IRON SPEAR 2026` or `AIR EXERCISE SNOWFALL WILL`, but not `EXERCISE CAUTION`. */
function markExerciseName({ previous, next }: Token): void {
  const third = next.next.next;
  const isShort = next.next.raw === 'WILL' || isOneOf(third, 'WILL . (') || third.shape === 'number';
  if (isOneOf(next, `' "`) && !next.isAttached) markWords(next.next, 'next', isContentWord);
  else if (isShort && isOneOf(previous, 'MIL MILITARY AIR NATO')) markWords(next, 'next', isNameCandidate);
}

const RULES_BY_WORDS: readonly (readonly [string, NameRule])[] = [
  [ONE_WORD_NAMES, markWord],
  [`${GEOGRAPHIC_NOUNS} AIRLINES`, markNameAtNoun],
  ['LAKE FORT CAPE MOUNT SAINT', markNameAfterPrefix],
  ['AT AD AERODROME AIRPORT CTA CTR TMA ATZ MATZ TWR TOWER APP APPROACH RADAR RADIO', markAirportName],
  [WORDS_BY_CLASS.Navaid, markAirportName],
  [WORDS_BY_CLASS.Navaid, markNavaidName],
  [WORDS_BY_CLASS.Direction, markNameAfterBearing],
  ['MOA', markMoaName],
  [`${WORDS_BY_CLASS.Numeral} TRANSITION TRANSITIONS`, markProcedureName],
  [WORDS_BY_CLASS.Numeral, markProcedureNumber],
  ['EXER EXERCISE', markExerciseName],
];

let rulesByWord: ReadonlyMap<string, NameRule> | undefined;

function indexRules(): ReadonlyMap<string, NameRule> {
  const rules = new Map<string, NameRule>();
  const addRule = (word: string, rule: NameRule) => {
    const earlierRule = rules.get(word);
    rules.set(word, (token, context) => {
      earlierRule?.(token, context);
      rule(token, context);
    });
  };
  for (const name of FIXED_NAMES.split(',')) {
    const spellings = name.trim().split(' ');
    addRule(spellings[0] ?? '', (first) => markFixedName(first, spellings));
  }
  for (const [words, rule] of RULES_BY_WORDS) for (const word of splitWords(words)) addRule(word, rule);
  return rules;
}

/** Returns the rule that the spelling `word` triggers, if any. */
export function findNameRule(word: string): NameRule | undefined {
  return (rulesByWord ??= indexRules()).get(word);
}
