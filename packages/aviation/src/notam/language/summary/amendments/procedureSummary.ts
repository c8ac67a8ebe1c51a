import type { SummarySource } from '../types';
import { describeRunways, findProcedureSubject, type ProcedureSubject } from './procedureNames';
import {
  describeLanguage,
  joinSources,
  listStatements,
  quoteHeadline,
  quoteStatements,
  type Statement,
} from './statements';
import {
  CHANGE_PATTERN,
  describeExceptions,
  findLabel,
  joinSource,
  type LabelRule,
  listLabels,
  lowerInitial,
  OUTAGE_PATTERN,
} from './wording';

/** The text of these parts is full of altitudes and tracks, so a match hides the details below. */
const MAIN_PARTS: readonly LabelRule[] = [
  ['notes', /^.*\b(?:NOTE|REMARK) (?:AMENDED|CHANGED|TO READ)/],
  ['minima', /\b(?:MINIMA|MINIMUMS|OC[AH]|MD[AH]|DA ?[(/]D?H|DH|RVR|VIS|CIRCLING CAT)\b/],
  ['missed approach', /\bMISSED AP|\bMAPCH\b/],
  ['climb gradient', /\b(?:PDG|CLIMB GRAD|GRAD\b)/],
  ['minimum altitudes', /\b(?:MOCA|MSA|TAA|MEA|(?:MINIMUM|MNM) (?:\w+ ){0,2}ALT\w*)\b/],
];
const DETAILS: readonly LabelRule[] = [
  ['frequency', /\bFREQ/],
  ['holding', /\b(?:HLDG|HOLDING)\b/],
  ['track', /\b(?:TRACK|COURSE|HEADING|HDG)\b/],
  ['altitude', /\b(?:ALT|ALTITUDES?)\b/],
  ['speed', /\b(?:SPEED|IAS)\b/],
  ['distance', /\b(?:DIST|DISTANCES?)\b/],
  ['coordinates', /\b(?:COORD|COORDINATES)\b/],
  ['notes', /\b(?:NOTES?|REMARKS?)\b/],
];
const OUTAGES: readonly LabelRule[] = [
  ['suspended', /\bSUSPEND/],
  ['withdrawn', /\bWITHDRAWN\b/],
  ['not authorised', /\bNOT AUTH/],
];
/** Words that confine an outage to a part of the procedure, to some traffic or to some times. */
const LIMIT_PATTERN =
  /\b(?:LPV|LNAV|CAT|CIRCLING|SEGMENTS?|MINIMA|TRANSITIONS?|HLDG|HOLDING|WHEN|IF|NGT|NIGHT|ONLY|ACFT|AIRCRAFT|BTN|VIA|HUD|MISSED|DURING|USING)\b/;
const CONDITION_PATTERN =
  /\b(?:SUSPEND\w+|AVBL|AVAILABLE) (?:WHEN|WHILE|DURING|DRG|AT N\w*T|LORSQUE|QUAND)\b/;
const PART_PATTERN = /\b(?:CIRCLING|MINIMA|OC[AH]|SEGMENTS?|HLDG|HOLDING|MISSED)\b/;
/** A cancelled supplement restores the procedure that it names. */
const CANCELLATION_PATTERN = /^.*\bSUP.*\b(?:CANCELL?ED|CNL)\b/;
const LPV_PATTERN = /\(LPV ONLY\)|\bLPV\b(?: MINIMA)?/g;
/** `GP U/S` names a line of minima, and an unusable radial is a reason. */
const OTHER_OUTAGE_PATTERN = /\bGP U\/S|\bR-?\d+ UNUSABLE/g;
/** Contingency, flow control, flight planning, noise and radio failure procedures only mention a SID or an approach. */
const OTHER_PROCEDURE_PATTERN = /^QP[CFLNR]/;
const MAX_SUMMARY_LENGTH = 160;
const TAKEOFF_MINIMA_PATTERN = /^(?=.*MINIM).*(?:TKOF|TAKE.?OFF)/;
const VISUAL_SEGMENT_PATTERN = /^(?![^]*\b(?:NOT|NO|MINIMA)\b)(?=[^]*PENETRAT)[^]*\b(?:VSS|VISUAL SEGMENT)/;
const PROCEDURE_PATTERN =
  /\b(?:RWY|PROC|APCH|APPROACH|IA[CP]|SID|STAR|ARR|DEP|MINIMA|LPV|[A-Z]{3,5} ?\d[A-Z]\b)/;

function describeChange(subject: ProcedureSubject, source: string): string {
  const details = listLabels(source, DETAILS);
  const part = findLabel(source, MAIN_PARTS) ?? (details.length === 1 ? details[0] : undefined);
  // Without a word for the change or a new value, the text may only mention the part.
  if (!part || !(CHANGE_PATTERN.test(source) || /\d{3}/.test(source))) return `${subject.text} changed`;
  const isRaised = part === 'minima' && /INCR|RAISED/.test(source) && !/DECR|REDUCED|LOWER/.test(source);
  return `${subject.text}: ${part} ${isRaised ? 'raised' : 'changed'}`;
}

function isOnlyAboutLpv(source: string): boolean {
  const outageLines = source.split('\n').filter((line) => OUTAGE_PATTERN.test(line));
  return (
    outageLines.length > 0 &&
    outageLines.every((line) => line.includes('LPV')) &&
    !LIMIT_PATTERN.test(source.replace(LPV_PATTERN, ''))
  );
}

function describeOutage({ text, isNamed }: ProcedureSubject, source: string): string {
  const condition = CONDITION_PATTERN.test(source) ? ' at certain times' : '';
  const outage = (findLabel(source, OUTAGES) ?? 'not available') + condition + describeExceptions(source);
  if (isOnlyAboutLpv(source)) return `${isNamed ? '' : 'some '}${text}: LPV ${outage}`;
  if (!isNamed && PART_PATTERN.test(source)) return `${text}: use restricted`;
  if (!isNamed)
    return `${/^ALL\b/.test(source) && !LIMIT_PATTERN.test(source) ? 'all' : 'some'} ${text} ${outage}`;
  return LIMIT_PATTERN.test(source.replace(/\bEXC[^]*/, ''))
    ? `${text}: use restricted`
    : `${text} ${outage}`;
}

/** Drops the lines that name what stays available, so that those procedures are not taken for the subject. */
function removeAlternatives(source: string): string {
  return source
    .split('\n')
    .filter((line) => OUTAGE_PATTERN.test(line) || !/\b(?:AVBL|AVAILABLE|EXP|EXPECT|USE|RMK)\b/.test(line))
    .join('\n');
}

/** The chart that a notice cites names the procedure when its statements do not. */
function findSubject(source: string, { first, qCode }: SummarySource): ProcedureSubject | undefined {
  const wholeSource = joinSource(first);
  const stated = findProcedureSubject(source, wholeSource, qCode);
  if (stated?.isNamed || (stated && describeRunways(source))) return stated;
  return findProcedureSubject(wholeSource, wholeSource, qCode);
}

/** Whether the notice opens with what is available, or with the failure of an aid, and not with a procedure outage. */
function opensWithOtherState(source: string): boolean {
  const [line = ''] = source.split('\n', 1);
  if (!OUTAGE_PATTERN.test(line)) return /\b(?:AVBL|AVAILABLE)\b/.test(line);
  return /\b(?:D?VOR|NDB|DME|TACAN)\b/.test(line) && !PROCEDURE_PATTERN.test(line);
}

/** Whether the notice takes procedures out of use, as opposed to changing them. */
function isOutageNotice(source: string, condition: string): boolean {
  const isCodedOutage = condition === 'AU' || condition === 'AW';
  const lines = source.split('\n');
  const outageLine = lines.find((line) => OUTAGE_PATTERN.test(line));
  if (!outageLine) return isCodedOutage && !CHANGE_PATTERN.test(source);
  const isOpening = outageLine === lines[0] && condition !== 'CH';
  return (
    isCodedOutage ||
    (PROCEDURE_PATTERN.test(outageLine) && !CHANGE_PATTERN.test(isOpening ? outageLine : source))
  );
}

function composeSummary(statedSource: string, summarySource: SummarySource): string | undefined {
  const source = statedSource.replace(OTHER_OUTAGE_PATTERN, '');
  const { qCode = '' } = summarySource;
  if (OTHER_PROCEDURE_PATTERN.test(qCode)) return undefined;
  const condition = qCode.slice(3);
  if (condition === 'CH' && TAKEOFF_MINIMA_PATTERN.test(source))
    return `take-off minima${describeRunways(source)} changed`;
  if (opensWithOtherState(source) || CANCELLATION_PATTERN.test(source) || /^.*\bLVP\b/.test(source))
    return undefined;
  if (isOutageNotice(source, condition)) {
    const outages = removeAlternatives(source);
    const subject = findSubject(outages, summarySource);
    return subject && describeOutage(subject, outages);
  }
  const subject = findSubject(source, summarySource);
  if (!subject) return undefined;
  if (VISUAL_SEGMENT_PATTERN.test(source))
    return `${subject.text}: obstacles penetrate the visual segment surface`;
  if (!CHANGE_PATTERN.test(source) && !/\bAS (?:FLW|FOLLOWS)/.test(source) && condition !== 'CH')
    return undefined;
  const outage = OUTAGE_PATTERN.test(source)
    ? `, partly ${findLabel(source, OUTAGES) ?? 'not available'}`
    : '';
  return describeChange(subject, source) + outage;
}

/** Puts the procedure before a quotation that leaves it to the cited chart to say which is meant. */
function completeQuote(
  quote: string,
  statements: readonly Statement[],
  summarySource: SummarySource,
): string {
  const [statement] = statements;
  const source = joinSources(statements);
  if (!statement || /\b(?:RWY|RUNWAY|SID|STAR|ALL)/.test(source)) return quote;
  const subject = findSubject(source, summarySource);
  const isAddition = subject?.isNamed && !findProcedureSubject(source, source, summarySource.qCode)?.isNamed;
  return isAddition
    ? `${subject.text}: ${lowerInitial(quote, statement.first).replace(/^correction: /, '')}`
    : quote;
}

/** Summarises a notice about an approach, a SID or a STAR in ICAO wording. */
export function summarizeProcedure(summarySource: SummarySource): string | undefined {
  const statements = listStatements(summarySource.clauses);
  const quote = quoteStatements(statements);
  const completedQuote = quote && completeQuote(quote, statements, summarySource);
  if (completedQuote && completedQuote.length <= MAX_SUMMARY_LENGTH) return completedQuote;
  const summary = composeSummary(joinSources(statements), summarySource);
  return summary ? summary + describeLanguage(statements) : quoteHeadline(statements);
}
