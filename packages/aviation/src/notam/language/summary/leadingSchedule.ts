import { type Clause, findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { MONTH_NAMES } from '../names/names';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { uncapitalize } from './excerpt';
import { isIntroduction } from './joining';
import { startsSchedule } from './lists';
import type { Statement } from './statements';
import { joinText, listMatches } from './wording';

const LINKING_WORDS = 'AND BTN BETWEEN FM FROM TO TIL TILL UNTIL ON EXC EXCEPT';
const SCHEDULE_WORDS = `UTC LOCAL PUBLIC HOLIDAY HOLIDAYS PLUS MINUS NEXT DAY ${MONTH_NAMES}`;
/** The end of a statement, or of its hours of service when a remark follows them. */
const SCHEDULE_POSITION_PATTERN = /hours of service(?=, )|$/;
const SUN_OFFSET_PATTERN = /^(?:PLUS|MINUS)\d+$/;
const MAX_SCHEDULE_LENGTH = 90;

/** A schedule on the first lines of a body, where item D was not labelled. */
interface LeadingSchedule {
  text: string;
  /** The clauses after the schedule. */
  clauses: readonly Clause[];
}

function isScheduleToken(token: Token): boolean {
  if (token.shape === 'symbol') return isOneOf(token, ', - / : ; . ( )');
  if (token.shape === 'code') return token.role === 'time' || SUN_OFFSET_PATTERN.test(token.raw);
  if (token.shape === 'number') return token.next.gap !== '' || token.next.shape === 'symbol';
  return startsSchedule(token) || isOneOf(token, LINKING_WORDS) || isOneOf(token, SCHEDULE_WORDS);
}

function isTime({ role, raw, next }: Token): boolean {
  return (
    role === 'time' ||
    raw === 'SR' ||
    raw === 'SS' ||
    (raw.length === 4 && next.raw === '-' && next.next.shape === 'number')
  );
}

/** Separates the schedule that opens `clauses`; undefined when there is none, or when it is one of several. */
export function splitLeadingSchedule(clauses: readonly Clause[]): LeadingSchedule | undefined {
  const first = clauses[0]?.first ?? BOUNDARY;
  let start = first;
  for (let token = first; token !== BOUNDARY && isScheduleToken(token); token = token.next) {
    if (token.next.lineBreakCount > 0 && !isOneOf(token, LINKING_WORDS)) start = token.next;
  }
  if (start === first || start.shape !== 'word' || !findToken(first, start, isTime)) return undefined;
  if (hasClass(start, WordClass.Function | WordClass.Closed | WordClass.Negation)) return undefined;
  if (findToken(start, BOUNDARY, (token) => token.lineBreakCount > 0 && startsSchedule(token)))
    return undefined;
  return {
    text: uncapitalize(joinText(first, start), first).replace(/[,:;.]$/, ''),
    clauses: clauses
      .filter(({ end }) => end === BOUNDARY || end.offset > start.offset)
      .map((clause, index) => (index === 0 ? { ...clause, first: start } : clause)),
  };
}

/** Puts `schedule` after `statement`, so that a summary opens with its subject. */
export function appendSchedule(statement: Statement, schedule: string): Statement {
  const times = listMatches(schedule, /\d\d:\d\d/g);
  if (times.length > 0 && times.every((time) => statement.text.includes(time))) return statement;
  const isShort = schedule.length <= MAX_SCHEDULE_LENGTH;
  const isValue = isShort && /^[^:,]*hours[^:,]*$/i.test(statement.text) && !isIntroduction(statement);
  const text = isValue ? `: ${schedule}` : ` (${isShort ? schedule : 'times in the text'})`;
  return {
    ...statement,
    text: statement.text.replace(SCHEDULE_POSITION_PATTERN, (hours) => hours + text),
    words: [...statement.words, { token: BOUNDARY, text }],
  };
}
