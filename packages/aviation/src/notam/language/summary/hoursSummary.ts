import { findToken } from '../clauses/clauses';
import { isOneOf, type Token } from '../tokens';
import { startsSchedule } from './lists';
import { isDenial } from './predicates';
import type { Statement } from './statements';
import { joinSource } from './wording';
import { joinWords } from './words';

const HOURS_HEADING_PATTERN =
  /^(?:(?:temporary )?(?:amend(?:ed)?|changes? (?:\w+ ){0,2}(?:in|of|to)|new|revised|(?:the )?following) )?(.*?(?:hours of (?:services?|operations?)|schedule|(?:operating|operational|operations?|opening|service|working) hours(?: of service)?|(?<!\d )hours)(?: of [^:\d]{3,50}$)?)(?! a day)/i;
const REDUNDANT_WORD_PATTERN = /^the | (?:amended|revised)/i;
const OTHER_SCHEDULE_PATTERN =
  /schedule(?! (?:as|is|are|of|for|changed|modified|amended|temporar\w+)\b)(?:d| [a-z])/i;
const DAY_OUTAGE_PATTERN = /\d NOT AVBL/;
const HOURS_PATTERN = /\d{4}|\d:\d|\b(?:H24|SR|SS|HJ|HN|O\/R)\b/;
const MAX_HEADING_LENGTH = 110;

/** Whether `token` makes a sentence about hours say more than that they are new. */
function isQualification(token: Token): boolean {
  return (
    isDenial(token) ||
    isOneOf(token, 'OUTSIDE DURING DRG AFTER PPR PN MAY ONLY EXTENDED REDUCED EXCEPTION ADD QUIET')
  );
}

/** Whether the schedule after `first` has days with `NOT AVBL` and no hours. */
function listsOnlyOutages(first: Token): boolean {
  const source = joinSource(first);
  return DAY_OUTAGE_PATTERN.test(source) && !HOURS_PATTERN.test(source);
}

/** Returns "Tower hours of service changed" when `statement` is such a heading or starts with one. */
export function summarizeHours({ words, first, end }: Statement): string | undefined {
  const scheduleIndex = words.findIndex(({ token }) => startsSchedule(token) || token.raw === ':');
  const line = joinWords(scheduleIndex < 0 ? words : words.slice(0, scheduleIndex));
  if (line.length > MAX_HEADING_LENGTH || (scheduleIndex < 0 && end.previous.raw === '.')) return undefined;
  if (findToken(first, words[scheduleIndex]?.token ?? end, isQualification)) return undefined;
  const heading = HOURS_HEADING_PATTERN.exec(line.replace(/ (?:is|are)(?: now)?$/, ''))?.[1];
  // `SCHEDULE FLIGHTS SHALL` and `FIR SKED SECTOR` are not about hours.
  if (OTHER_SCHEDULE_PATTERN.test(line)) return undefined;
  if (!heading || / (?:is|are|will|shall) /.test(heading)) return undefined;
  const subject = heading
    .replace(REDUNDANT_WORD_PATTERN, '')
    .replace('service hours of service', 'service hours');
  return listsOnlyOutages(first) ? `${subject}: not available on certain days` : `${subject} changed`;
}
