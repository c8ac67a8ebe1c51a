import type { SummarySource } from '../types';
import { describeRunways, findProcedureSubject, type ProcedureSubject } from './procedureNames';
import { hasForeignText, joinSources, listStatements, quoteHeadline, quoteStatements } from './statements';
import {
  CHANGE_PATTERN,
  describeExceptions,
  findLabel,
  joinSource,
  type LabelRule,
  listLabels,
  OUTAGE_PATTERN,
} from './wording';

/** The text of these parts is full of altitudes and tracks, so a match hides the details below. */
const MAIN_PARTS: readonly LabelRule[] = [
  ['minima', /\b(?:MINIMA|MINIMUMS|OC[AH]|MD[AH]|DA ?[(/]D?H|DH|RVR)\b/],
  ['missed approach', /\bMISSED AP/],
  ['climb gradient', /\b(?:PDG|CLIMB GRAD)/],
  ['minimum altitudes', /\b(?:MOCA|MSA|TAA|MEA|(?:MINIMUM|MNM) (?:\w+ ){0,2}ALT\w*)\b/],
];
const DETAILS: readonly LabelRule[] = [
  ['frequency', /\bFREQ/],
  ['holding', /\b(?:HLDG|HOLDING)\b/],
  ['track', /\b(?:TRACK|COURSE)\b/],
  ['altitude', /\b(?:ALT|ALTITUDES?)\b/],
  ['speed', /\bSPEED\b/],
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
  /\b(?:LPV|LNAV|CAT|CIRCLING|SEGMENTS?|MINIMA|TRANSITIONS?|HLDG|HOLDING|WHEN|IF|NGT|NIGHT|ONLY|ACFT|AIRCRAFT|BTN|VIA|HUD|MISSED|DURING)\b/;
const LPV_PATTERN = /\(LPV ONLY\)|\bLPV\b(?: MINIMA)?/g;
/** `GP INOP` and `GP U/S` name a line of minima. */
const MINIMA_LINE_PATTERN = /\bGP (?:U\/S|INOP)/g;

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
  const outage = (findLabel(source, OUTAGES) ?? 'not available') + describeExceptions(source);
  if (isOnlyAboutLpv(source)) return `${isNamed ? '' : 'some '}${text}: LPV ${outage}`;
  if (!isNamed)
    return `${/^ALL\b/.test(source) && !LIMIT_PATTERN.test(source) ? 'all' : 'some'} ${text} ${outage}`;
  return LIMIT_PATTERN.test(source) ? `${text}: use restricted` : `${text} ${outage}`;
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
  return (
    /\b(?:D?VOR|NDB|DME|TACAN)\b/.test(line) &&
    !/\b(?:RWY|PROC\w*|APCH|APPROACH\w*|IA[CP]|SID|STAR)/.test(line)
  );
}

function composeSummary(source: string, summarySource: SummarySource): string | undefined {
  const condition = summarySource.qCode?.slice(3);
  if (/^[^\n]*(?:TKOF|TAKE.?OFF)/.test(source) && /^[^\n]*MINIM/.test(source) && condition === 'CH')
    return `take-off minima${describeRunways(source)} changed`;
  if (opensWithOtherState(source)) return undefined;
  const hasOutage = OUTAGE_PATTERN.test(source.replace(MINIMA_LINE_PATTERN, ''));
  const hasChange = CHANGE_PATTERN.test(source);
  const isCodedOutage = condition === 'AU' || condition === 'AW';
  const isOutage = hasOutage
    ? isCodedOutage || (!hasChange && condition !== 'CH')
    : isCodedOutage && !hasChange;
  const statedSource = isOutage ? removeAlternatives(source) : source;
  const subject = findSubject(statedSource, summarySource);
  if (!subject) return undefined;
  if (isOutage) return describeOutage(subject, statedSource);
  if (!hasChange && condition !== 'CH') return undefined;
  return (
    describeChange(subject, source) +
    (hasOutage ? `, partly ${findLabel(source, OUTAGES) ?? 'not available'}` : '')
  );
}

/** Summarises a notice about an approach, a SID or a STAR in ICAO wording. */
export function summarizeProcedure(summarySource: SummarySource): string | undefined {
  const statements = listStatements(summarySource.clauses);
  const quote = quoteStatements(statements);
  if (quote) return quote;
  const summary = composeSummary(joinSources(statements), summarySource);
  if (!summary) return quoteHeadline(statements);
  const isForeign = hasForeignText(statements.slice(0, 2));
  return isForeign ? `${summary} (text not in English)` : summary;
}
