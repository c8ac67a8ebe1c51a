import { isAvailability, isBareFlightRules } from '../../closures/closureQualifiers';
import { WordClass } from '../../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { hasBalancedParentheses } from '../wording';

export interface ConditionText {
  /** The phrase that follows "closed"; empty when the condition is only an exception that is not shown. */
  text: string;
  /** Whether the condition has an exception that `text` omits. */
  hidesException: boolean;
}

const FACILITY_LABELS = WordClass.RunwayLabel | WordClass.TaxiwayLabel;
/** Bounds the search for the end of a condition. */
const MAX_CONDITION_TOKEN_COUNT = 120;

function endsSentence({ raw, gap, shape, next }: Token): boolean {
  if (shape === 'boundary' || (gap === '\n' && raw !== 'PPR') || raw === ';') return true;
  return raw[0] === '.' && (next.gap !== '' || next.shape === 'boundary');
}

/** `, RWY 27 CLSD` after the condition of another closure. */
function startsNextClosure(token: Token): boolean {
  if (!isOneOf(token, ', AND') || !hasClass(token.next, FACILITY_LABELS)) return false;
  let word = token.next.next;
  while (word.role === 'identifier' || word.raw === '/') word = word.next;
  return hasClass(word, WordClass.Closed | WordClass.Negation);
}

/** The schedule after `EXC TAX DLY 0100-0500` is that of the closure, and the card shows it apart. */
function startsSchedule(token: Token): boolean {
  const { previous } = token;
  const continuesPhrase =
    previous.shape === 'symbol' || hasClass(previous, WordClass.Function | WordClass.Weekday);
  return hasClass(token, WordClass.Weekday) && !continuesPhrase && previous.raw !== 'EVERY';
}

/** A reason, a remark or a telephone number, none of which limits the closure. */
function startsDetail(token: Token): boolean {
  if (token.raw === 'DECLARED') return token.next.raw.startsWith('DIST');
  if (token.raw === ':' && token.previous.shape !== 'number') return true;
  if (token.shape === 'number')
    return token.raw.length === 3 && token.next.raw === '-' && token.next.next.next.raw === '-';
  return hasClass(token, WordClass.Reference) || isOneOf(token, 'DUE BECAUSE TEL BARRICADED LGTD');
}

/** Splits the condition at `first` into the words before its exception and the words of the exception. */
function readCondition(first: Token): { limit: Token[]; exception: Token[] } {
  const limit: Token[] = [];
  const exception: Token[] = [];
  let current: Token[] | undefined = limit;
  let token = first;
  for (let count = 0; count < MAX_CONDITION_TOKEN_COUNT; count++, token = token.next) {
    if (count > 0 && (endsSentence(token) || startsNextClosure(token))) break;
    const startsException = hasClass(token, WordClass.Exception) || (count === 0 && isAvailability(token));
    if (startsException && exception.length === 0) current = exception;
    else if (startsDetail(token) || (current === exception && startsSchedule(token))) current = undefined;
    current?.push(token);
  }
  return { limit, exception };
}

function isDangling(token: Token | undefined): boolean {
  if (!token) return false;
  if (token.shape === 'symbol') return token.raw !== ')' && token.raw !== "'";
  return token.text === '' || isOneOf(token, 'AND OR TO FOR CTC CONTACT WITH ON');
}

/** Returns undefined when the words cannot stand alone, as `FOR THE FLW ACFT`. */
function joinWords(tokens: readonly Token[]): string | undefined {
  let length = tokens.length;
  while (isDangling(tokens[length - 1])) length--;
  const words = tokens.slice(0, length);
  if (words.some((token) => isOneOf(token, 'FLW FOLLOWING FOLLOWS'))) return undefined;
  const text = words
    .map((token) => (token.gap === '\n' ? ` ${uncapitalize(token.text, token)}` : token.gap + token.text))
    .join('')
    .trim();
  const isBareKeyword = length === 1 && hasClass(words[0] as Token, WordClass.Function);
  return length === 0 || isBareKeyword || !hasBalancedParentheses(text) ? undefined : text;
}

/** Describes the condition that starts at `first`, in its own words where they fit in `maxLength`. */
export function describeCondition(first: Token, maxLength: number): ConditionText {
  const { limit, exception } = readCondition(first);
  const preposition = isOneOf(first, 'LDG TKOF ARR DEP') || isBareFlightRules(first) ? 'for ' : '';
  const limitWords = joinWords(limit);
  const genericLimit = isOneOf(first, 'TO FOR') ? 'to some traffic' : 'under some conditions';
  const fitsLimit = limitWords !== undefined && limitWords.length <= maxLength;
  const limitText = limit.length === 0 ? '' : fitsLimit ? preposition + limitWords : genericLimit;
  const exceptionWords = joinWords(exception);
  const text = `${isAvailability(first) ? 'but' : limitText} ${exceptionWords}`.trim();
  return exceptionWords && text.length <= maxLength
    ? { text, hidesException: false }
    : { text: limitText, hidesException: exception.length > 0 };
}
