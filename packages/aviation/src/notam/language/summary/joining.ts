import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { type Excerpt, uncapitalize } from './excerpt';
import { refersToList, startsSchedule } from './lists';
import { hasVerb, isDenial } from './predicates';

/** A longer line that ends with a full stop is a sentence of its own, even without a verb. */
const MAX_TITLE_LENGTH = 55;
/** Words that cannot end a statement, so that the next line continues it. */
export const OPEN_WORDS =
  'AND OR WI WITHIN OF TO BTN BETWEEN THROUGH THRU WITH FOR THE BY FROM FM AT ON IN VIA AS ARE IS BE';
/** Words that open the rest of the line above. */
export const CONTINUATION_WORDS = 'FROM FM INSTEAD SFC GND AND OR UNLESS ONLY';
/** Words that announce the next line even without a colon. */
const ANNOUNCING_WORDS = 'FLW FOLLOWING FOLLOW FOLLOWS READ READS SAY SAYS ADD DELETE REPLACE NOW';
const PROCEDURE_WORDS = 'ILS LOC RNP RNAV VOR NDB DME SID STAR';
const RUNWAY_HEADING_PATTERN = /^runway [\dLRC/]+$/i;
const LEVEL_BAND_PATTERN = /^from (?:surface|ground|FL ?\d|\d+ (?:ft|m)\b)/i;
const DELETION_PATTERN = /^(?:remove|delete)(?: item| note| paragraph)? [\d.]+$/i;
const EDIT_VERBS = 'ADD INSERT AMD AMEND DEL DELETE REMOVE REPLACE RENUMBER';
const TIME_PATTERN = /\d:\d\d/;

function getLastWord({ end }: Excerpt): Token {
  return end.previous.shape === 'symbol' ? end.previous.previous : end.previous;
}

/** Whether `excerpt` says that a list or a new wording follows. */
export function announcesText(excerpt: Excerpt): boolean {
  return isOneOf(getLastWord(excerpt), ANNOUNCING_WORDS) || excerpt.text.endsWith(' as follows');
}

/** Whether `excerpt` points to the lines under it. */
export function isIntroduction(excerpt: Excerpt): boolean {
  const { text, first, end } = excerpt;
  if (end === BOUNDARY) return false;
  const last = end.previous;
  if (last.raw === ':' || refersToList(text) || announcesText(excerpt)) return true;
  return last.raw !== '.' && startsSchedule(end) && !startsSchedule(first) && !TIME_PATTERN.test(text);
}

export function isHeading({ text, end, hasPredicate }: Excerpt): boolean {
  return (
    !hasPredicate && !text.includes(':') && (end.previous.raw !== '.' || text.length <= MAX_TITLE_LENGTH)
  );
}

/** Whether the opening line `title` heads `next`, as opposed to being the first of two rows. */
function isTitleOf(title: Excerpt, next: Excerpt): boolean {
  const last = title.end.previous;
  if (last.raw === 'AMD' || (title.first.raw === 'FLW' && last.raw !== '.')) return true;
  if (!isHeading(title) || (title.isItem && next.isItem)) return false;
  if (next.hasPredicate || next.isItem || title.text.includes('hours')) return true;
  return last.raw !== '.' && title.first.raw !== next.first.raw && isOneOf(title.first, PROCEDURE_WORDS);
}

/** An exception, a reason or a band of levels qualifies the statement before it, even after a full stop. */
function isQualifier({ first, end, text }: Excerpt): boolean {
  if (first.raw === 'FROM') return LEVEL_BAND_PATTERN.test(text);
  if (first.raw === 'DUE')
    return !findToken(first, end, (token) => hasClass(token, WordClass.Auxiliary) || isDenial(token));
  return hasClass(first, WordClass.Exception);
}

function continuesLine({ first }: Excerpt): boolean {
  return first.next.raw !== ':' && isOneOf(first, CONTINUATION_WORDS);
}

function getSeparator(excerpt: Excerpt, next: Excerpt, isFirst: boolean): string {
  const { first, end, text } = excerpt;
  const last = end.previous;
  const isSentence = last.raw === '.';
  // The deleted wording must not read as a rule in force.
  if (DELETION_PATTERN.test(text) && !isOneOf(next.first, EDIT_VERBS)) return ', which read: ';
  if (last.raw === ':') return ': ';
  if (!excerpt.hasPredicate && isDenial(next.first) && !(isSentence && text.includes(','))) return ' ';
  if (announcesText(excerpt) || (!isSentence && isIntroduction(excerpt) && !text.includes(': '))) return ': ';
  if (first.raw === 'RWY' && next.first.raw !== 'RWY' && RUNWAY_HEADING_PATTERN.test(text)) return ': ';
  if (last.raw === ',' || isQualifier(next)) return ', ';
  if (isOneOf(last, OPEN_WORDS) && text.endsWith(last.text)) return ' ';
  if (!isSentence && continuesLine(next) && !TIME_PATTERN.test(text)) return ', ';
  if (isFirst && first.raw === 'DUE' && !hasVerb(first, end)) return ', ';
  return isFirst && isTitleOf(excerpt, next) ? ': ' : '; ';
}

/** Joins `excerpts` into one line. */
export function joinExcerpts(excerpts: readonly Excerpt[]): string {
  let text = '';
  excerpts.forEach((excerpt, index) => {
    const previous = index > 0 ? excerpts[index - 1] : undefined;
    text += previous
      ? getSeparator(previous, excerpt, index === 1) + uncapitalize(excerpt.text, excerpt.first)
      : excerpt.text;
  });
  return text;
}
