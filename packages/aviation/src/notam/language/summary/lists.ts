import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { isPosition } from './details';
import { readExcerpt, uncapitalize } from './excerpt';
import { hasVerb, isDenial } from './predicates';

const MAX_ITEM_COUNT = 5;
const REMARK_STARTS = `FR AMD AMEND MODIFY ASECNA UK THIS AIP DUE CTN CAUTION EXER EXERCISE PILOTS NOTE NOTES INSTRUCTIONS
  INSTR`;
const SECTOR_WORDS = 'RDL RADIAL RADIALS BEYOND BYD SECTOR SECTORS AZM AZIMUTH BRG BEARING';
const AS_FOLLOWS_PATTERN = /,? (?:(?:details |is |are )?as (?:follows?|following|below|under)|details)$/;
/** Nouns that say no more than "as follows" does. */
const EMPTY_REFERENCE_PATTERN =
  /,? (?:(?:with|in|at|on|to|by|as|of) (?:the )?following(?: (?:particulars|details|data|characteristics|parameters|information|specifications?|coordinates|way|manner))?|(?:the )?following)$/;
const FOLLOWING_PATTERN = /\b(?:the )?followings? ((?:[\w/-]+ ){0,3}?[\w/-]*[^\Wsui]s\b)?/i;
const OPEN_STATE_PATTERN = /(?:available|usable|allowed|permitted|only|limited to use)$/;
const READ_PATTERN = /(?::| to| shall| should| to be)? read$/;

/** Whether `clause` only cites a publication, gives advice or repeats the notice in another language. */
export function isRemark(clause: Clause): boolean {
  const start = skipListMarker(clause);
  const citesAip = start.next.raw === 'AIP' || start.next.next.raw === 'AIP';
  return (
    citesAip ||
    hasClass(start, WordClass.Reference) ||
    start.role === 'foreign' ||
    isOneOf(start, REMARK_STARTS)
  );
}

/** Whether `token` opens a day or a time of a schedule. */
export function startsSchedule(token: Token): boolean {
  return (
    token.role === 'time' ||
    hasClass(token, WordClass.Weekday | WordClass.Month) ||
    isOneOf(token, 'SR SS EVERY')
  );
}

function isUnfitForLine(token: Token): boolean {
  return isPosition(token) || token.role === 'foreign' || token.role === 'link' || token.raw === 'TORA';
}

/** Returns all of `items` as one line, or undefined when they are a table or exceed `maxLength`. */
export function joinItems(items: readonly Clause[], maxLength: number): string | undefined {
  if (items.length > MAX_ITEM_COUNT) return undefined;
  let text = '';
  for (const item of items) {
    const { first, end } = item;
    if (end.previous.raw === ':' || findToken(first, end, isUnfitForLine)) return undefined;
    const start = skipListMarker(item);
    const excerpt = readExcerpt(start, end, maxLength);
    if (excerpt.text === '') continue;
    if (excerpt.cut !== end && excerpt.cut.raw !== 'DUE') return undefined;
    const separator = first.previous.raw === ',' && !excerpt.hasPredicate ? ', ' : '; ';
    text += (text && separator) + uncapitalize(excerpt.text, start);
    if (text.length > maxLength) return undefined;
  }
  return text;
}

/** Tells "the following stands" from "following the inspection" and from a line that holds its list. */
export function refersToList(text: string): boolean {
  return text.includes('ollowing') && !/ollowing (?:(?:an?|the) |.*: .)/.test(text);
}

function removeAsFollows(text: string): string {
  return text.replace(AS_FOLLOWS_PATTERN, '');
}

/** Removes the words that point to a list from a line that is shown with the list. */
export function removeListPointer(text: string): string {
  const line = removeAsFollows(text);
  return refersToList(line)
    ? line.replace(EMPTY_REFERENCE_PATTERN, '').replace(/(^|: )(?:the )?following /i, '$1')
    : line;
}

/** Says how the list at `body` limits the state in `text`, which would otherwise read as unconditional. */
function describeScope(text: string, first: Token, body: Token): string {
  const item = body.raw === '-' ? body.next : body;
  if (startsSchedule(item))
    return hasVerb(first, body) && !/hours|schedule/.test(text) ? ' at certain times' : '';
  const isDenied = findToken(first, body, isDenial) !== undefined;
  if (!isDenied && !OPEN_STATE_PATTERN.test(text)) return '';
  if (containsWord(body, SECTOR_WORDS)) return ' in certain sectors';
  if (findToken(body, BOUNDARY, isPosition))
    return isDenied && containsWord(first, 'AREA', body) ? ' in a defined area' : '';
  return isDenied ? ' (details in the text)' : ' under certain conditions';
}

/** Rewords "the following stands" as "certain stands", and "the following area" as "a defined area". */
export function replaceFollowing(text: string): string {
  const singularDeterminer = /lighting|equipment/.test(text) ? 'some ' : '';
  return text
    .replace(EMPTY_REFERENCE_PATTERN, '')
    .replace(/ (?:the )?following (area|zone|sector|route|position|period)\b/, ' a defined $1')
    .replace(FOLLOWING_PATTERN, (_, plural?: string) => (plural ? `certain ${plural}` : singularDeterminer));
}

/** Rewords the line from `first` that introduces the list at `body`, so that it stands without the list. */
export function closeIntroduction(introduction: string, first: Token, body: Token): string {
  const line = removeAsFollows(introduction);
  if (line.endsWith(' read')) return line.replace(READ_PATTERN, /amend|chang/i.test(line) ? '' : ' changed');
  const text = refersToList(line) ? replaceFollowing(line) : line;
  if (/certain|defined|some /.test(text)) return text;
  if (text.endsWith(' in sectors')) return text.replace(/sectors$/, 'certain sectors');
  return text + describeScope(text, first, body);
}
