import { MONTH_PATTERN } from '../dateTime';
import type { NotamLayout, NotamValidity } from '../types';
import { parseSchedule } from './parseSchedule';
import { tokenizeSchedule } from './tokenize';
import type { NotamSchedule } from './types';

const WEEKDAY = '(?:MON|TUE|WED|THU|FRI|SAT|SUN)';
const TIME = String.raw`(?:\d{4}|S[RS])`;
const PERIOD = String.raw`(?:${TIME} ?- ?${TIME}|H24)`;
const ENDS_WITH_PERIOD = new RegExp(String.raw`\b${PERIOD}\.?$`);
const WEEKLY_TAIL = new RegExp(
  String.raw`(?:^| )((?:(?:(?:DLY|DAILY|${WEEKDAY})[ -]){1,7}(?:${PERIOD},? ?){1,6})+)\.?$`,
);
/** The report layout prints item D after the last sentence, or after the limits and a comma. */
const REPORT_TAIL = new RegExp(
  String.raw`(?:\.|(?:FT|AGL|AMSL|UNL|FL\d+),) ((?:\d|S[RS]-|H[JN2]|(?:${WEEKDAY}|${MONTH_PATTERN}|DAILY|DLY|EVERY)\b)[^.]*)$`,
);
const EMBEDDED_DAILY_PERIOD = new RegExp(String.raw`\bDLY\s${PERIOD}`);
/** Times after these words are the subject of the notice, or its exception, not the times at which it applies. */
const TIMES_AS_SUBJECT =
  /\b(?:HRS?|HOURS?|SKED|OPN|OPEN|ATTENDED|CHANGED TO|EXC|EXCEPT)\b:?(?: (?:OF|OPS|OPR|NOW|ARE))*$/;
const MAX_TAIL_LENGTH = 400;
const MAX_PERIOD_LENGTH = 13;
/** The last characters of a period: `2200`, `SS` or `H24`. */
const PERIOD_END = /(?:\d|S[RS])\.?$/;

/** Whether `line` consists only of the words and numbers of a schedule. */
export function isScheduleLine(line: string): boolean {
  return tokenizeSchedule(line) !== undefined;
}

function findReportSchedule(tail: string): string | undefined {
  const text = REPORT_TAIL.exec(tail)?.[1];
  if (text === undefined) return undefined;
  // The match can begin at the limits, as in ". 3000FT AMSL - 6000FT AMSL, 0500-1400".
  if (!isScheduleLine(text)) return findReportSchedule(text);
  return /\d{4} ?-|S[RS]\b|H(?:24|[JN])/.test(text) ? text : undefined;
}

/**
 * Finds the schedule that the FAA writes at the end of a body, such as "RWY 04 CLSD MON-FRI 0300-1000".
 * A daily period elsewhere in the body governs an unknown part of it, so it is returned unparsed.
 */
export function findScheduleInText(
  text: string,
  layout: NotamLayout,
  validity: NotamValidity,
): NotamSchedule | undefined {
  if (layout !== 'faaReport' && !PERIOD_END.test(text.slice(-3)) && !text.includes('DLY')) return undefined;
  const tail = text.slice(-MAX_TAIL_LENGTH).replace(/\s\s+|\n/g, ' ');
  const reportSchedule = layout === 'faaReport' ? findReportSchedule(tail) : undefined;
  if (reportSchedule !== undefined) return parseSchedule(reportSchedule, validity);

  const match = ENDS_WITH_PERIOD.test(tail.slice(-MAX_PERIOD_LENGTH)) ? WEEKLY_TAIL.exec(tail) : null;
  const precedingText = text.slice(0, match ? -match[0].length : undefined);
  const embeddedPeriod = precedingText.includes('DLY')
    ? EMBEDDED_DAILY_PERIOD.exec(precedingText)?.[0]
    : undefined;
  if (embeddedPeriod !== undefined) return { rawText: embeddedPeriod, isParsed: false, rules: [] };
  if (!match?.[1] || TIMES_AS_SUBJECT.test(tail.slice(0, match.index))) return undefined;
  // A final sentence of its own qualifies only the sentence before it.
  const isWholeBody = !/[.:] /.test(tail.slice(0, match.index).replace(/\.$/, '')) || layout === 'faa';
  return isWholeBody ? parseSchedule(match[1], validity) : { rawText: match[1], isParsed: false, rules: [] };
}
