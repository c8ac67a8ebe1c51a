import { isListedName, isProcedureNumber, markName, type NameContext } from './names';
import { isAirportWord } from './nameWords';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';

/** Names of two English words, by their first word. */
const SECOND_WORDS: ReadonlyMap<string, string> = new Map([
  ['UNITED', 'STATES KINGDOM NATIONS ARAB'],
  ['NORTH', 'SEA'],
  ['BLACK', 'SEA'],
  ['RED', 'SEA'],
  ['DEAD', 'SEA'],
  ['YELLOW', 'SEA'],
  ['CAPE', 'TOWN'],
  ['WESTERN', 'CAPE'],
  ['EASTERN', 'CAPE'],
  ['NORTHERN', 'CAPE'],
]);

const STATION_LABELS = 'TWR TOWER APP APPROACH RADAR RADIO CTR TMA ATZ MATZ AIRPORT';

/** `WHITE CLOUD (HIC) VOR/DME`. */
function namesNavaid({ previous, next }: Token): boolean {
  if (next.raw === '(') return hasClass(next.next.next.next, WordClass.Navaid);
  const opensName = next.next.raw === '(' && (previous.raw === 'TO' || previous.role === 'identifier');
  return opensName && hasClass(next.next.next.next.next, WordClass.Navaid);
}

/** The FAA's `COYOTE FOUR DEPARTURE` or `LONG ISLAND SEVEN DEPARTURE`. */
function namesProcedure({ previous, next }: Token): boolean {
  return isProcedureNumber(next) || (previous.shape === 'symbol' && isProcedureNumber(next.next));
}

/** The FAA's `COLLEGE STATION TRANSITION NA`. */
function namesTransition({ previous, next }: Token): boolean {
  const label = next.raw === 'TRANSITION' ? next : next.next;
  const opensName = previous.shape === 'symbol' || previous.raw === 'AND' || previous.role === 'name';
  return opensName && label.raw === 'TRANSITION' && isOneOf(label.next, 'NA AND :');
}

/** `ANCHORAGE ARTCC`, and the FAA's `AIRSPACE EAGLE 2 HIGH MOA` or `SVC GATEWAY APP`. */
function namesFacility(token: Token): boolean {
  const { previous, next } = token;
  if (next.raw === 'ARTCC') return !isOneOf(token, 'CONTACT NEAREST APPROPRIATE');
  if (previous.previous !== BOUNDARY) return false;
  if (previous.raw === 'SVC') return next.raw === 'APP';
  return previous.raw === 'AIRSPACE' && next.shape === 'number' && next.next.next.raw === 'MOA';
}

function isNameByPosition(token: Token, context: NameContext): boolean {
  const { previous, next } = token;
  if (previous.raw === "'" && previous.previous.raw === 'O') return true;
  if (next.raw === 'OF' && token.classes & WordClass.PlaceNoun) return isListedName(next.next);
  if (context.isRouteText && (namesProcedure(token) || namesTransition(token))) return true;
  if (next.classes & WordClass.NameLabel && isOneOf(next, STATION_LABELS) && isAirportWord(token, context))
    return true;
  return namesNavaid(token) || namesFacility(token);
}

/** The number of `CHAMP ONE ARRIVAL` is written like the name before it. */
function markProcedureNumber(token: Token): boolean {
  const { previous, next } = token;
  const isNamed = previous.role === 'name' || previous.role === 'identifier';
  if (!isNamed || previous.shape !== 'word' || !(isProcedureNumber(token) || next.raw === '(')) return false;
  markName(token, previous.text === previous.raw ? token.raw : undefined);
  // The noun after it stays singular only after a numeral.
  token.classes = WordClass.Numeral;
  return true;
}

/** Marks the English word `token` if it is a name or opens one, and returns whether it did. */
export function markEnglishName(token: Token, context: NameContext): boolean {
  if (token.classes & WordClass.Function) return false;
  if (token.classes & WordClass.Numeral) return markProcedureNumber(token);
  const secondWords = SECOND_WORDS.get(token.raw);
  const isPair = secondWords !== undefined && isOneOf(token.next, secondWords);
  if (!isPair && !isNameByPosition(token, context)) return false;
  markName(token);
  if (isPair) markName(token.next);
  return true;
}
