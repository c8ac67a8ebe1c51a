import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { findIdentifierRule } from './identifiers';
import { isListedName, type NameContext, WAYPOINT_LENGTH } from './names';
import {
  classifyNameWord,
  isAirportWord,
  isDivisionSuffix,
  isInnerParticle,
  isNameCandidate,
  isPlaceNoun,
  isPlacePrefix,
  isTightHyphen,
  isVillagePrefix,
  markNameWords,
} from './nameWords';
import { isRareWord } from './rareWords';
import { isUnlistedWaypoint } from './waypoints';

/** Bounds the look-ahead; a longer list of names continues as another run. */
const MAX_RUN_WORD_COUNT = 12;
const SEPARATORS = `- / , '`;
/** Words that follow or precede the name of a place, and rarely a misspelt word or a waypoint. */
const PLACE_LABELS = `AD AP AERODROME AIRPORT ARPT AIRFIELD HELIPORT INTL FIR UIR TMA CTR CTA ATZ MATZ MCTR MTMA ACC APP TWR ARTCC
  VOLCANO DISTRICT PROVINCE MUNICIPALITY VILLAGE REGION HOSPITAL WINDPARK`;
const STATION_LABELS = 'APPROACH TOWER RADAR RADIO RDO CONTROL INFO INFORMATION ATIS AFIS FIS ATC MOA';
/** English words that open a name, as in `NEW DELHI` or `SOUTH SUDAN`. */
const NAME_OPENERS = 'NEW GRAND GREAT LITTLE BAD KING PRINCE CAMP VILLA NOVA ALTO MARIA';
const NAMES_AFTER_DIRECTION =
  'AFRICA AMERICA AMERICAN ATLANTIC CAROLINA DAKOTA KOREA MACEDONIA PACIFIC SUDAN';

function isNameWord(token: Token, context: NameContext): boolean {
  const kind = classifyNameWord(token, context);
  return kind !== 'code' && kind !== 'english';
}

function isPendingWord(token: Token): boolean {
  return token.shape === 'word' && token.role === 'pending' && token.gap !== '\n';
}

/** `NA` in `ROSTOV-NA-DONU`,  `MAR` in `COSTA DEL MAR` or `D` in `BOURG D'OISANS`. */
function isEmbeddedWord(token: Token, context: NameContext): boolean {
  const { raw, previous, next } = token;
  if (raw === 'MAR') return isOneOf(previous, 'DE DEL AL');
  const isElided = next.raw === "'" && isOneOf(token, 'D L O');
  const following = next.shape === 'symbol' ? next.next : next;
  return (isElided || isInnerParticle(token)) && isNameWord(following, context);
}

/** `GLORIOUS` in `MT GLORIOUS`, `MINES` in `SION LES MINES`, or `MAILLY` in `CHAUMONT, MAILLY, SUIPPES`. */
function isEnglishNamePart(word: Token, context: NameContext): boolean {
  const { previous, next } = word;
  if (previous.shape === 'word' && isPlaceNoun(word)) return word.raw !== 'PORT';
  const isListItem = previous.raw === ',' && next.raw === ',' && isNameWord(next.next, context);
  const followsParticle = isOneOf(previous, 'LE LES LA DU DES DI EL SUR');
  return (isListItem || followsParticle || isPlacePrefix(previous)) && isNameCandidate(word);
}

function continuesName(token: Token, context: NameContext): boolean {
  if (isEmbeddedWord(token, context)) return true;
  const kind = classifyNameWord(token, context);
  if (kind === 'english') return isEnglishNamePart(token, context);
  if (kind === 'code' || findIdentifierRule(token.lexeme)?.(token, context)) return false;
  // A short word after a comma or a slash is a state or an identifier of its own.
  const isSeparate = isOneOf(token.previous, ', /') && !isPendingWord(token.next);
  return kind === 'name' || !isSeparate || token.raw.length > 3;
}

function findNextWord(last: Token, context: NameContext): Token | undefined {
  const { next } = last;
  const isSeparated = next.shape === 'symbol' && isOneOf(next, SEPARATORS) && next.gap !== '\n';
  if (next.raw === "'" && !(next.isAttached && next.next.isAttached)) return undefined;
  const candidate = isSeparated ? next.next : next;
  if (next.raw === "'" && candidate.raw === 'S') return candidate;
  return isPendingWord(candidate) && continuesName(candidate, context) ? candidate : undefined;
}

function opensName(word: Token, context: NameContext): boolean {
  if (isVillagePrefix(word)) return true;
  if (word.lexeme.form !== 'word' || word.role !== 'text' || word.next.gap === '\n') return false;
  if (hasClass(word, WordClass.Direction) || word.raw === 'CENTRAL')
    return (
      isOneOf(word.next, NAMES_AFTER_DIRECTION) ||
      (isOneOf(word, 'NORTH SOUTH EAST WEST') && isOneOf(word.previous, 'AT IN OF THE FOLLOWING'))
    );
  if (word.raw === 'NEW') return isListedName(word.next);
  if (hasClass(word, WordClass.PlaceNoun) || isOneOf(word, NAME_OPENERS)) return true;
  // `MARINA` in `MARINA DI PISA`.
  return (
    (isOneOf(word.next, 'DE DI DEL DU') && isNameCandidate(word) && isNameWord(word.next.next, context)) ||
    isAirportWord(word, context)
  );
}

/** Lists the words of the name, or of the list of names, of which `token` is the first that is not English. */
function listRunWords(token: Token, context: NameContext): Token[] {
  const words = opensName(token.previous, context) ? [token.previous, token] : [token];
  let word = findNextWord(token, context);
  while (word && words.length < MAX_RUN_WORD_COUNT) {
    words.push(word);
    word = findNextWord(word, context);
  }
  return words;
}

function precedesLabel({ next }: Token): boolean {
  const label = hasClass(next, WordClass.Direction) || isOneOf(next, "' MIL") ? next.next : next;
  const navaid = next.raw === '(' ? next.next.next.next : label;
  return isOneOf(label, PLACE_LABELS) || isOneOf(label, STATION_LABELS) || hasClass(navaid, WordClass.Navaid);
}

/** `NEAR ...`, `3NM W OF ...`, `VOLCANO ...`, a position or a smaller place. */
function followsPlaceIntroduction(first: Token): boolean {
  const { previous } = first;
  const introduction = isOneOf(previous, `' " / , -`) ? previous.previous : previous;
  const bearing = introduction.raw === 'OF' ? introduction.previous : introduction;
  return (
    introduction.role === 'coordinate' ||
    (previous.raw === 'IN' ? previous.previous : previous).role === 'name' ||
    isOneOf(introduction, 'AT NEAR OVER FIR TMA CTR VOLCANO WINDPARK DISTRICT') ||
    hasClass(bearing, WordClass.Direction)
  );
}

function isAlone({ previous, next }: Token, words: readonly Token[]): boolean {
  return words.length === 1 || !(words.includes(previous) || words.includes(next));
}

/** `MONT` in `LYON MONT VERDUN`, but not `OIIX` in `IRAN OIIX FIR` or a navaid identifier beside its name. */
function isShortNamePart(word: Token, words: readonly Token[]): boolean {
  const { raw, previous, next } = word;
  if (next.raw === 'FIR' || raw.endsWith('AIP')) return false;
  const isInner = word !== words[0] && word !== words[words.length - 1];
  const isJoined = !isAlone(word, words) || isTightHyphen(previous) || isTightHyphen(next);
  const hasFullName = words.some((other) => other.raw.length > WAYPOINT_LENGTH || isListedName(other));
  return (raw.length > 3 || isInner) && isJoined && hasFullName;
}

/** Whether `word` may be an acronym or a waypoint, which must keep its capitals. */
function isDoubtful(word: Token, words: readonly Token[], context: NameContext): boolean {
  if (classifyNameWord(word, context) === 'doubtful')
    return context.isRouteText || !isShortNamePart(word, words);
  if (word.raw.length <= 3) return words.length === 1 && !isAirportWord(word, context);
  if (!isUnlistedWaypoint(word)) return false;
  const isLabeled = isOneOf(word.next, PLACE_LABELS) || isOneOf(word.next, STATION_LABELS);
  if (isAirportWord(word, context)) return context.isRouteText && !isLabeled && isAlone(word, words);
  if (context.isRouteText || (isUnlistedWaypoint(word.next) && words.length > 2)) return true;
  return isAlone(word, words) && !isLabeled;
}

function isKnownNamePart(word: Token, context: NameContext): boolean {
  const { form } = word.lexeme;
  return form === 'name' || form === 'word' || isVillagePrefix(word) || isAirportWord(word, context);
}

/** Whether anything shows `words` to be a name rather than misspelt or foreign words. */
function isProvenName(words: readonly Token[], context: NameContext): boolean {
  const first = words[0];
  const last = words[words.length - 1];
  if (!first || !last) return false;
  if (words.every((word) => classifyNameWord(word, context) === 'particle')) return false;
  for (const word of words) if (isKnownNamePart(word, context)) return true;
  return precedesLabel(last) || followsPlaceIntroduction(first);
}

/** Whether initial capitals are certainly right for `words`. */
function isCertainName(words: readonly Token[], context: NameContext): boolean {
  let hasDoubtfulWord = false;
  for (const word of words) {
    if (isDivisionSuffix(word)) return true;
    hasDoubtfulWord ||= isDoubtful(word, words, context);
  }
  return !hasDoubtfulWord && isProvenName(words, context);
}

/** `ABKAR-OSVUP` is a route rather than one name, so each of its words is decided alone. */
function isIdentifierList(words: readonly Token[]): boolean {
  return words.every(({ raw, lexeme }) => raw.length <= WAYPOINT_LENGTH && lexeme.form === 'unlisted');
}

/** Returns the rare English word that adjoins the name word `edge`, as `GARDENS` in `HYDE GARDENS`. */
function findRareNeighbor(
  edge: Token,
  direction: 'previous' | 'next',
  isCapitalized: boolean,
): Token | undefined {
  const neighbor = edge[direction];
  const isJoined = isTightHyphen(neighbor) || (isCapitalized && neighbor.raw === '/');
  const word = isJoined ? neighbor[direction] : neighbor;

  const isSameLine = (direction === 'next' ? word : edge).gap !== '\n';
  const isUndecided = word.role === 'pending' || word.role === 'text';
  return (isJoined || isCapitalized) && isSameLine && isUndecided && isRareWord(word) ? word : undefined;
}

/**
 * Marks the name that starts at `token`: with initial capitals where that is certainly right, and otherwise as
 * written. Returns false, and marks nothing, when `token` may as well be an identifier or a misspelt word.
 */
export function markNameRun(token: Token, context: NameContext): boolean {
  if (classifyNameWord(token, context) === 'code') return false;
  const words = listRunWords(token, context);
  const isCapitalized = isCertainName(words, context);
  const prefix = findRareNeighbor(words[0] ?? token, 'previous', isCapitalized);
  const last = words[words.length - 1] ?? token;
  const suffix = last.raw === 'S' ? undefined : findRareNeighbor(last, 'next', isCapitalized);
  if (prefix) words.unshift(prefix);
  if (suffix) words.push(suffix);
  if (!isCapitalized && (words.length === 1 || isIdentifierList(words))) return false;
  markNameWords(words, isCapitalized);
  return true;
}
