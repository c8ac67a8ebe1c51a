import { findToken } from '../clauses/clauses';
import { splitWords } from '../lexicon/lexicon';
import { WordClass, WORDS_BY_CLASS } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { CANADIAN_CODE_PATTERN } from './headings';
import {
  enableRouteText,
  markFuelBrand,
  markOffshoreAreas,
  markFunctionWordNavaid,
  markLocationCode,
  markRoutePoints,
} from './labeledIdentifiers';
import { isListedName, isProcedureNumber, markName, type NameContext, WAYPOINT_LENGTH } from './names';
import {
  classifyNameWord,
  isAbbreviationInName,
  isAirportWord,
  isNameCandidate,
  isPlacePrefix,
  isTightHyphen,
  markNameWords,
} from './nameWords';
import { isRareWord } from './rareWords';

/** Marks the name of English words that the rendered word `token` shows, such as `COLD` before `LAKE`. */
export type NameRule = (token: Token, context: NameContext) => void;

const MAX_NAME_TOKEN_COUNT = 5;
const MAX_AERODROME_TOKEN_COUNT = 16;
const MAX_PROCEDURE_WORD_COUNT = 3;
const MAX_RESERVATION_OFFSET = 80;
const AREA_DESIGNATOR_PATTERN = /^[A-Z]{2}(?:[DPR]|T[RS]A?)\d/;
const ONE_WORD_NAMES = 'ANCHORAGE BLISS CAIRNS EMIRATES GANDER JERSEY PHOENIX SIGNATURE WELLINGTON';
const FIXED_NAMES = `UNITED STATES, UNITED KINGDOM, UNITED NATIONS, UNITED ARAB, NORTH SEA, BLACK SEA, RED SEA, DEAD SEA,
  YELLOW SEA, CAPE TOWN, WESTERN CAPE, EASTERN CAPE, NORTHERN CAPE, MIDDLE EAST, EAST MIDLANDS, EAST SALE, THUNDER BAY,
  GOOSE BAY, RED ARROWS, TRANSPORT CANADA, FEDERAL AVIATION ADMINISTRATION, NEW JERSEY, NEW SOUTH WALES,
  NORTHERN TERRITORY, TEL AVIV, JAN MAYEN, JET AVIATION, PACIFIC OCEAN, ISLE OF MAN, WILL ROGERS, GLOBAL HAWK, KING AIR,
  MILLION AIR, LANE AVIATION`;
const GEOGRAPHIC_NOUNS =
  'ISLAND ISLANDS CITY COUNTY BAY LAKE RIVER GULF VALLEY BEACH COAST HILL HILLS CREEK SPRINGS HARBOUR HARBOR STRAIT REPUBLIC';

/** Gives `token` an initial capital, unless it is already decided or may be a code or a fix. */
function markWord(token: Token): void {
  const { raw, role, lexeme } = token;
  const isPlainWord = lexeme.form === 'word' && (role === 'text' || role === 'pending');
  const isLongName = lexeme.form === 'unlisted' && raw.length > WAYPOINT_LENGTH && role !== 'foreign';
  if (isPlainWord || isLongName) markName(token);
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
  if (first.next.raw !== spellings[1] || first.role === 'foreign') return;
  const words = [first, first.next, first.next.next].slice(0, spellings.length);
  if (words.every(({ raw }, index) => raw === spellings[index])) markNameWords(words, true);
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

/** `PHANTOM RAMP`, or `CORK TWR` and `AT SWIFT CURRENT` in a notice of that airport. */
function markFacilityName(label: Token, context: NameContext): void {
  const side = label.raw === 'AT' ? 'next' : 'previous';
  if (label[side].lexeme.form !== 'word') return;
  const allowsRareWord = label.gap === ' ' && !isOneOf(label, 'AT TOWER APPROACH RADAR RADIO DME TACAN');
  const isMember = (word: Token) => (allowsRareWord && isRareWord(word)) || isAirportWord(word, context);
  markWords(label[side], side, (word) => word.lexeme.form === 'word' && isMember(word));
}

/** `WHITE CLOUD (HIC) VOR`, `TACAN FQF/FALCON` or `TUNG LUNG DVOR`. */
function markNavaidName({ previous, next }: Token): void {
  const opening = previous.previous.previous;
  if (opening.raw === '(' && previous.raw === ')') markWords(opening.previous, 'previous', isContentWord);
  if (next.raw.length <= 3 && next.next.raw === '/' && !hasClass(next, WordClass.Navaid))
    markWords(next.next.next, 'next', isNameCandidate);
  if (previous.previous.role === 'unknown' && isNameCandidate(previous)) markName(previous, previous.raw);
}

/** Canada's `13NM S BROOKS (WATER) AD`. */
function markNameAfterBearing({ previous, next }: Token, { locations }: NameContext): void {
  if (!locations[0]?.startsWith('C') || !previous.raw.endsWith('NM') || next.role !== 'pending') return;
  const words: Token[] = [];
  for (let token = next, count = 0; !isOneOf(token, 'AD AERODROME'); token = token.next, count++) {
    if (token.raw === '(' && CANADIAN_CODE_PATTERN.test(token.next.raw)) break;
    const isProse = token.shape === 'code' || isOneOf(token, 'EXTENDED FM RWY THR ,');
    if (isProse || count === MAX_AERODROME_TOKEN_COUNT) return;
    const isTerm = token.lexeme.form === 'contraction' ? !isOneOf(token, 'ST MT MET') : token.raw === 'AND';
    if (token.shape === 'word' && !isTerm && !isAbbreviationInName(token)) words.push(token);
  }
  markNameWords(words, true);
}

/** The FAA's `POWDER RIVER 2 HIGH MOA`. */
function markMoaName({ previous }: Token): void {
  const isMember = (token: Token) =>
    (token.shape !== 'symbol' || token.raw === '/') && !hasClass(token, WordClass.Function);
  markWords(previous, 'previous', (token) => isMember(token) && !isOneOf(token, 'AIRSPACE TRAINING'));
}

/** The FAA's `DCC RED FLAG 26-1 STNR ALT RESERVATION` keeps its capitals. */
function markReservationName({ next }: Token): void {
  const isEnd = ({ raw, offset }: Token) => raw === 'STNR' || offset > MAX_RESERVATION_OFFSET;
  const end = findToken(next, BOUNDARY, isEnd);
  if (end?.raw !== 'STNR') return;
  for (let token = next; token !== end; token = token.next)
    if (token.shape === 'word') markName(token, token.raw);
}

/** Lists the words of the procedure name that ends at `last`. Common words belong to it only if it opens a phrase. */
function listProcedureWords(last: Token): Token[] {
  const words: Token[] = [];
  let word = last;
  while (isContentWord(word) && word.role !== 'term' && !isOneOf(word, 'EXPECT FILE USE DESIGNATOR')) {
    if (words.push(word) > MAX_PROCEDURE_WORD_COUNT)
      return last.role === 'text' && !isRareWord(last) ? [] : [last];
    if (word.gap === '\n') return words;
    word = isTightHyphen(word.previous) ? word.previous.previous : word.previous;
  }
  const opensPhrase = word.shape === 'symbol' || word.shape === 'boundary' || word.raw === 'AND';
  return words.filter((part) => opensPhrase || part.role !== 'text' || isRareWord(part));
}

/** `LONG ISLAND SEVEN DEPARTURE` or `RED TABLE TRANSITION NA` keeps its capitals, as on the chart. */
function markProcedureName(label: Token, { isRouteText }: NameContext): void {
  const { previous, next } = label;
  const isNumber = hasClass(label, WordClass.Numeral);
  const isNamed =
    previous.role === 'name' || previous.role === 'identifier' || (isRouteText && isRareWord(previous));
  const isLabel = isNumber
    ? isProcedureNumber(label) || (isNamed && next.raw === '(')
    : isRouteText && (isNamed || isOneOf(next, 'NA NOT AND : ,') || next.next.raw === 'NA');
  const words = isLabel && (isRouteText || isNamed) ? listProcedureWords(previous) : [];
  for (const word of words) if (word.role !== 'identifier') markName(word, word.raw);
  if (!isNumber || words.length === 0) return;
  markName(label, label.raw);
  // The noun after it stays singular only after a numeral.
  label.classes = WordClass.Numeral;
  if (hasClass(next, WordClass.Phonetic)) markName(next, next.raw);
}

/** Marks the words between one of `introducers` and `label`. */
function markNameBetween(introducers: string, label: Token): void {
  const words: Token[] = [];
  for (let word = label.previous; !isOneOf(word, introducers); word = word.previous) {
    if (!isContentWord(word) || isOneOf(word, 'LOCAL REMOTE BACKUP') || words.length === MAX_NAME_TOKEN_COUNT)
      return;
    words.push(word);
  }
  words.forEach(markWord);
}

/** `AREA EVR12 SILVER STRIKE ACT` or `AREA EHR4 (DE PEEL) ACTIVATED`. */
function markAreaName({ next: designator }: Token, context: NameContext): void {
  if (designator.shape !== 'code' || !AREA_DESIGNATOR_PATTERN.test(designator.raw)) return;
  const words: Token[] = [];
  let token = designator.next;
  for (let count = 0; !isOneOf(token, 'ACT ACTIVE ACTIVATED IS . ,'); count++, token = token.next) {
    const isProse =
      token.lexeme.form === 'contraction' || (token.lexeme.form === 'word' && token.raw.endsWith('ED'));
    if (count > MAX_NAME_TOKEN_COUNT || isProse || hasClass(token, WordClass.Function)) return;
    if (token.shape === 'word' && token.role === 'pending' && token.raw.length > 1) words.push(token);
  }
  const names = words.filter((word) => classifyNameWord(word, context) !== 'code');
  markNameWords(names, names.length === words.length);
}

/** `EXERCISE 'IRON SPEAR'`, `MIL EXERCISE IRON SPEAR 2026` or `AIR EXERCISE SNOWFALL WILL`, but not `EXERCISE CAUTION`. */
function markExerciseName({ previous, next }: Token): void {
  const third = next.next.next;
  const isShort = next.next.raw === 'WILL' || isOneOf(third, 'WILL . , (') || third.shape === 'number';
  if (isOneOf(next, `' "`) && !next.isAttached) markWords(next.next, 'next', isContentWord);
  else if (isShort && isOneOf(previous, 'MIL MILITARY AIR NATO')) markWords(next, 'next', isNameCandidate);
}

const RULES_BY_WORDS: readonly (readonly [string, NameRule])[] = [
  ['SID SIDS STAR STARS AWY IAC IAF MEA RNAV RNP DCT WPT', enableRouteText],
  [ONE_WORD_NAMES, markWord],
  [`${GEOGRAPHIC_NOUNS} AIRLINES`, markNameAtNoun],
  ['LAKE FORT CAPE MOUNT SAINT', markNameAfterPrefix],
  ['AT AD AERODROME AIRPORT CTA CTR TMA ATZ MATZ TWR TOWER APP APPROACH RADAR RADIO', markFacilityName],
  ['RAMP APN APRON FIR AVIATION INTL FBO VRP CLASS', markFacilityName],
  [WORDS_BY_CLASS.Navaid, markFacilityName],
  [WORDS_BY_CLASS.Navaid, markNavaidName],
  [WORDS_BY_CLASS.Direction, markNameAfterBearing],
  [WORDS_BY_CLASS.Navaid, markFunctionWordNavaid],
  ['DCT', markRoutePoints],
  ['AIP FIR REGION', markLocationCode],
  ['MOA', markMoaName],
  ['DCC', markReservationName],
  [`${WORDS_BY_CLASS.Numeral} TRANSITION TRANSITIONS`, markProcedureName],
  // The FAA's `USE TWIN FALLS ALTIMETER SETTING`, `COM MOBILE REMOTE COM A/G` and `SVC MERIDIAN APP`.
  ['ALTIMETER', (label, { isRouteText }) => isRouteText && markNameBetween('USE USING', label)],
  ['REMOTE APP', (label) => markNameBetween('COM SVC', label)],
  ['AREA', markAreaName],
  ['AREAS', markOffshoreAreas],
  ['CARD CARDS', markFuelBrand],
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
