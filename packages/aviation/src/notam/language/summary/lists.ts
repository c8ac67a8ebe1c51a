import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { hasVerb, isDenial } from './predicates';
import { DETAILS_SUFFIX } from './suffixes';

const AS_FOLLOWS_PATTERN =
  /,? (?:(?:details? |(?:the )?information )?(?:is |are )?as (?:follows?|following|FLWS|(?:per )?(?:details? |detailed |given |mentioned |set out )?below|under)|details?|namely)$/;
/** Nouns that say no more than "as follows" does. */
const EMPTY_REFERENCE_PATTERN =
  /,? (?:(?:with|in|at|on|to|by|as|of) (?:the )?(?:following|below(?= ))(?: (?:particulars|details|data|characteristics|properties|parameters|information|specifications?|coordinates|way|manner))?|(?:the )?following(?: characteristics)?)$/;
const FOLLOWING_PATTERN = /\b(?:[Tt]he )?[Ff]ollowings? ((?:[\w/-]+ ){0,3}?[\w/-]*[^\Wsui]s\b)?/;
const BOUNDARY_REFERENCE_PATTERN = / (?:bounded by|(?:with)?in coordinates)$/;
const BARE_VERB_PATTERN =
  / (?:must|shall|should|can|may|to) (?:be )?(?:flight )?(?:route|routed|plan|file|use|managed|presented)$/;
const OPEN_STATE_PATTERN = /(?:available|usable|allowed|permitted|only|limited to use)$/;

/** Whether `token` opens a day or a time of a schedule. */
export function startsSchedule(token: Token): boolean {
  return (
    token.role === 'time' ||
    hasClass(token, WordClass.Weekday | WordClass.Month) ||
    isOneOf(token, 'SR SS EVERY')
  );
}

/** Tells "the following stands" from "following the inspection" and from a line that holds its list. */
export function refersToList(text: string): boolean {
  return text.includes('ollowing') && !/ollowing (?:(?:an?|the) |.*: .)/.test(text);
}

/** Says how the list at `body` limits the state in `text`, which would otherwise read as unconditional. */
function describeScope(text: string, first: Token, body: Token): string {
  const item = body.raw === '-' ? body.next : body;
  if (startsSchedule(item))
    return hasVerb(first, body) && !/hours|schedule/.test(text) ? ' at certain times' : '';
  const isState = findToken(first, body, isDenial) !== undefined || OPEN_STATE_PATTERN.test(text);
  return isState ? DETAILS_SUFFIX : '';
}

/** Rewords "the following stands" as "certain stands", and "the following area" as "a defined area". */
function replaceFollowing(text: string): string {
  const singularDeterminer = /lighting|equipment/.test(text) ? 'some ' : '';
  return text
    .replace(EMPTY_REFERENCE_PATTERN, '')
    .replace(
      / (?:the )?following (area|zone|sector|route|position|period)\b(?! segment| clearance)/,
      ' a defined $1',
    )
    .replace(/\b(?:the )?following (airspace|aircraft|traffic)/i, 'certain $1')
    .replace(FOLLOWING_PATTERN, (_, plural?: string) => (plural ? `certain ${plural}` : singularDeterminer));
}

/** Rewords the line from `first` that introduces the list at `body`, so that it stands without the list. */
export function closeIntroduction(introduction: string, first: Token, body: Token): string {
  const line = introduction.replace(AS_FOLLOWS_PATTERN, '');
  const text = refersToList(line)
    ? replaceFollowing(line)
    : line.replace(/(changed|amended|limited) to$/, '$1');
  if (/certain|defined|some /.test(text)) return text;
  return text + describeScope(text, first, body);
}

/** Points to the omitted list after the closed introduction `text`, unless it already does. */
export function appendDetailsSuffix(text: string): string {
  if (text.endsWith(DETAILS_SUFFIX) || text.endsWith(' certain times')) return text;
  if (text.endsWith('ed below')) return text.replace(/below$/, 'in the text');
  return text + (BARE_VERB_PATTERN.test(text) ? ' as given in the text' : DETAILS_SUFFIX);
}

/** Rewords the line above an omitted boundary, so that it still limits its statement to an area. */
export function closeAreaIntroduction(introduction: string): string {
  const line = introduction.replace(AS_FOLLOWS_PATTERN, '').replace(BOUNDARY_REFERENCE_PATTERN, '');
  const text = refersToList(line) ? replaceFollowing(line) : line;
  return /defined|\bareas\b/.test(text) ? text : `${text}, in a defined area`;
}
