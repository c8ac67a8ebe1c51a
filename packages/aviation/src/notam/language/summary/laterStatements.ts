import { containsWord } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { uncapitalize } from './excerpt';
import { isSentence, type Lead } from './lead';
import { refersToList } from './lists';
import { isDenial } from './predicates';
import { MAX_OPENING_LENGTH, MAX_QUOTATION_LENGTH, MIN_INFORMATIVE_LENGTH } from './quotation';
import { isMainVerb } from './shortening';
import type { Statement } from './statements';
import { DETAILS_SUFFIX, EXCEPTION_SUFFIX, MORE_SUFFIX, RESTRICTIONS_SUFFIX } from './suffixes';

const LIMIT_WORDS =
  'LTD LIMITED RESTRICTED ALLOWED PERMITTED ONLY WINGSPAN PPR PN O/R DISPLACED REDUCED DOWNGRADED';
const EXEMPTION_WORDS = 'EXEMPT EXEMPTED EXCLUDED EXCEPTED EXEMPTION EXEMPTIONS EXCEPTIONS';

/** The participle of `ON CLSD SEGMENT` or `DISPLACED THR MARKED`, which reports nothing new. */
function isAdjective({ previous, next, gap }: Token): boolean {
  const startsPhrase = gap === '\n' || previous.raw === '.' || isOneOf(previous, 'OF ON IN THE AT FOR');
  return startsPhrase && next.shape === 'word' && !hasClass(next, WordClass.Function);
}

function findDenial({ words }: Statement): Token | undefined {
  return words.find(({ token }) => isDenial(token) && !isAdjective(token))?.token;
}

function statesException({ first, end, text }: Statement): boolean {
  return (
    hasClass(first, WordClass.Exception) ||
    first.raw === 'HOWEVER' ||
    containsWord(first, EXEMPTION_WORDS, end) ||
    / not (?:be )?(?:affected|apply|applicable|applied|subject to)/.test(text)
  );
}

function statesLimit({ words }: Statement): boolean {
  return words.some(({ token }) => isOneOf(token, LIMIT_WORDS) && !isAdjective(token));
}

/** Whether `statement` changes what a pilot may do, so that a summary must not hide it. */
function isRestrictive(statement: Statement): boolean {
  return findDenial(statement) !== undefined || statesException(statement) || statesLimit(statement);
}

/** Returns the suffix that tells of the `omitted` statements. */
function describeOmitted(omitted: readonly Statement[], text: string): string {
  if (text.includes('(with ') || text.endsWith(DETAILS_SUFFIX)) return '';
  if (omitted[0] && statesException(omitted[0])) return EXCEPTION_SUFFIX;
  if (omitted.some((statement) => statement.isQuotable && findDenial(statement))) return RESTRICTIONS_SUFFIX;
  if (!/distances|TORA|LDA/.test(text) && omitted.some(({ first, end }) => containsWord(first, 'TORA', end)))
    return '; declared distances in the text';
  return omitted.length > 0 ? MORE_SUFFIX : '';
}

/** Whether a list after the first is introduced by a denial, as in `FLW PROC U/S:`. */
function hasLaterOutageList(statements: readonly Statement[]): boolean {
  return statements
    .filter(({ text }) => refersToList(text))
    .slice(1)
    .some(findDenial);
}

/** Adds the sentences after `lead` while they fit and either restrict or complete a short line, and then a suffix. */
export function appendLaterStatements(lead: Lead, statements: readonly Statement[]): string {
  if (lead.statementCount === undefined)
    return (
      lead.text +
      (lead.text.endsWith(DETAILS_SUFFIX) && hasLaterOutageList(statements) ? RESTRICTIONS_SUFFIX : '')
    );
  const isCut = lead.text.endsWith(MORE_SUFFIX);
  let text = lead.text.replace(MORE_SUFFIX, '');
  let index = lead.statementCount;
  for (let next = statements[index]; next?.isQuotable && isSentence(next); next = statements[++index]) {
    const isIncomplete =
      text.length < MIN_INFORMATIVE_LENGTH || (index === 1 && !statements[0]?.words.some(isMainVerb));
    const maxLength = isIncomplete ? MAX_OPENING_LENGTH : MAX_QUOTATION_LENGTH;
    if (isCut || !(isIncomplete || isRestrictive(next)) || text.length + next.text.length > maxLength) break;
    text += `; ${uncapitalize(next.text, next.first)}`;
  }
  return text + (describeOmitted(statements.slice(index), text) || (isCut ? MORE_SUFFIX : ''));
}
