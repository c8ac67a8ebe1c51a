import { uncapitalize } from '../excerpt';
import { MORE_SUFFIX } from '../suffixes';
import type { SummarySource } from '../types';
import {
  CHANGE_PATTERN,
  describeExceptions,
  joinList,
  joinSource,
  type LabelRule,
  listLabels,
  OUTAGE_PATTERN,
  removeDuplicates,
} from '../wording';
import { describeCorrectedItem, labelInstruction } from './correctionSummary';
import { describeRunways, findProcedureSubject, type ProcedureSubject } from './procedureNames';
import { quoteAmendment, quoteAmendmentOpening, quoteHeading } from './quotations';
import { hasForeignText, hasPredicate, joinSources, listStatements, type Statement } from './statements';

/** A longer quotation gives way to a composed line, where one can be proved. */
const MAX_PREFERRED_QUOTE_LENGTH = 130;
const MAX_HEADING_STATEMENT_COUNT = 3;

/** The parts of a procedure whose new values are too many to quote. */
const PARTS: readonly LabelRule[] = [
  [
    'minima',
    /\b(?:MINIMAS?|MINIMUMS|OC[AH]|MD[AH]|DA ?[(/]D?H)\b(?!.*(?:PERCENT|PCT))|\bCAT [A-D]\S* \d{3,4} ?\(\d+\)/,
  ],
  ['missed approach', /(?:^(?:\w+ ){0,2}|CHANGES? TO )MISSED AP(?!.*GRAD)/],
  ['climb gradient', /\b(?:PDG|CLIMB GRAD\w*)\b/],
  ['minimum altitudes', /\b(?:MOCA|MSA|TAA|(?:MINIMUM|MNM) (?:\w+ ){0,2}ALT\w*)\b/],
];
/** In a note or a denial, the name of a part does not mean that the part changes. */
const MENTION_PATTERN = /\b(?:UNCHANGED|NOT? (?:CHANGE|AFFECT)\w*|NOTES?|REMARKS?|RMK)\b/;
const VALUE_PATTERN = /\d{3}|\d ?(?:PCT|PER ?CENT|%)/;
/** Contingency, flow control, flight planning, noise and radio failure procedures only mention a SID or an approach. */
const OTHER_PROCEDURE_PATTERN = /^QP[CFLNR]/;
const TAKEOFF_PATTERN = /\b(?:TKOF|TAKE.?OFF)\b/;
/** The Q codes of approaches, SIDs, STARs and their minima. */
const INSTRUMENT_PROCEDURE_PATTERN = /^QP[ADHIMOU]/;
/** `GP U/S` names a line of minima. */
const MINIMA_LINE_PATTERN = /\bGP U\/S/g;
const MANOEUVRE_PATTERN = /\b(?:CLIMB (?:ON|TO|STRAIGHT)|TURN|PROCEED|CROSS)\b/;
const NO_FACT_PATTERN =
  /\b(?:FLW|FOLLOW\w*|UNCHANGED|NO CHANGE|CRANES?|OBST\w*|CAT)\b|(?:READ|AMD|INSTEAD OF)$/;

/** The chart that a notice cites names the procedure when its statements do not. */
function findSubject(source: string, { first }: SummarySource): ProcedureSubject | undefined {
  const wholeSource = joinSource(first);
  const stated = findProcedureSubject(source, wholeSource);
  if (stated?.isNamed || (stated && describeRunways(source))) return stated;
  return findProcedureSubject(wholeSource, wholeSource);
}

/** Lists the parts that `line` gives a change or a value for. The values of a table header are in `nextLine`. */
function listChangedParts(line: string, nextLine = ''): string[] {
  const isChange = VALUE_PATTERN.test(line) || VALUE_PATTERN.test(nextLine) || CHANGE_PATTERN.test(line);
  return isChange && !MENTION_PATTERN.test(line) ? listLabels(line, PARTS) : [];
}

/** Whether `line` gives a new value, other than a row of minima. */
function changesValue(line: string): boolean {
  return CHANGE_PATTERN.test(line) && /\d{3}|\d\.\d/.test(line) && !/\b(?:CAT|NOTE|RMK)\b/.test(line);
}

/** Whether `line` gives an instruction or a fact, as opposed to a row of values or a heading. */
function statesFact(line: string): boolean {
  return MANOEUVRE_PATTERN.test(line) || (hasPredicate(line) && !NO_FACT_PATTERN.test(line));
}

/** Names the parts that change; undefined when the notice also takes something out of use. */
function describeChangedParts(source: string): string | undefined {
  if (OUTAGE_PATTERN.test(source.replace(MINIMA_LINE_PATTERN, '')) || TAKEOFF_PATTERN.test(source))
    return undefined;
  const lines = source.split('\n');
  const partsByLine = lines.map((line, index) => listChangedParts(line, lines[index + 1]));
  const parts = removeDuplicates(partsByLine.flat());
  if (parts.length === 0) return undefined;
  const hasOtherChange = lines.some((line, index) => !partsByLine[index]?.length && changesValue(line));
  const isRaised =
    !hasOtherChange && parts.length === 1 && /INCR|RAISED/.test(source) && !/DECR|REDUCED/.test(source);
  const text = `${joinList(hasOtherChange ? [...parts, 'other data'] : parts)} ${isRaised ? 'raised' : 'changed'}`;
  // The first line is the heading, and a missed approach takes several lines.
  const omitsFact =
    !hasOtherChange &&
    !parts.includes('missed approach') &&
    lines.some((line, index) => index > 0 && !partsByLine[index]?.length && statesFact(line));
  // `VM(C)` is the British term for circling.
  return (
    (source.includes('VM(C)') ? text.replace('minima', 'circling minima') : text) +
    (omitsFact ? MORE_SUFFIX : '')
  );
}

function composeChange(statements: readonly Statement[], summarySource: SummarySource): string | undefined {
  const source = joinSources(statements);
  const change = describeChangedParts(source);
  const subject = change && findSubject(source, summarySource);
  if (!subject) return undefined;
  // The note on the language already says that the line is incomplete.
  return `${subject.text}: ${hasForeignText(statements.slice(0, 1)) ? change.replace(MORE_SUFFIX, '') : change}`;
}

function isListHeading(source: string): boolean {
  return (
    /\b(?<!AS )(?:FLW|FOLLOWING)\b/.test(source) &&
    (OUTAGE_PATTERN.test(source) || /\bAUTH|AFFECTED/.test(source))
  );
}

/** Quotes the line above a long list, such as `FLW SID SUSPENDED AT NGT:`, which carries any condition. */
function quoteListHeading(statements: readonly Statement[]): string | undefined {
  const index = statements
    .slice(0, MAX_HEADING_STATEMENT_COUNT)
    .findIndex(({ source }) => isListHeading(source));
  const statement = statements[index];
  const heading = statement && quoteHeading([statement]);
  if (!heading || heading.includes(':')) return undefined;
  const list = joinSources(statements.slice(index + 1));
  const runways = statement.source.includes('RWY')
    ? ''
    : describeRunways(list).replace(/^ for (.*)/, ' ($1)');
  const text = heading.replace(/\b(?:the )?follow(?:ing)?\b/i, 'certain');
  return text.replace(/\bprocedure\b(?! chart)/, 'procedures') + runways + describeExceptions(list);
}

/** Names what the cited chart adds to `source`: the procedure, or only its runway when `source` has its type. */
function nameCitedProcedure(source: string, { first }: SummarySource): string | undefined {
  if (/\b(?:RWY|RUNWAY|SID|STAR|ALL)/.test(source) || findProcedureSubject(source, source)?.isNamed)
    return undefined;
  const wholeSource = joinSource(first);
  const subject = findProcedureSubject(wholeSource, wholeSource);
  if (subject?.isNamed && !/\b(?:ILS|RNP|RNAV)\b/.test(source)) return subject.text;
  return subject && describeRunways(wholeSource).replace(' for ', '');
}

function completeQuote(
  quote: string,
  statements: readonly Statement[],
  summarySource: SummarySource,
): string {
  const [statement] = statements;
  const subject = nameCitedProcedure(joinSources(statements), summarySource);
  if (statement && subject) return `${subject}: ${uncapitalize(quote, statement.first)}`;
  return labelInstruction(quote, statements);
}

/** Says no more than that the data of a procedure changes, which an English text must state itself. */
function describeAmendment(
  statements: readonly Statement[],
  summarySource: SummarySource,
): string | undefined {
  const source = joinSources(statements);
  const isCoded = hasForeignText(statements) && summarySource.qCode?.endsWith('CH');
  const isAmendment =
    (isCoded || CHANGE_PATTERN.test(source)) && !OUTAGE_PATTERN.test(source.replace(MINIMA_LINE_PATTERN, ''));
  const subject = isAmendment ? findSubject(source, summarySource) : undefined;
  return subject && `${subject.text}: published data amended`;
}

/** Summarises a notice about an approach, a SID or a STAR in ICAO wording. */
export function summarizeProcedure(source: SummarySource): string | undefined {
  if (OTHER_PROCEDURE_PATTERN.test(source.qCode ?? '')) return undefined;
  const statements = listStatements(source.clauses);
  const isInstrumentProcedure =
    INSTRUMENT_PROCEDURE_PATTERN.test(source.qCode ?? '') ||
    findSubject(joinSources(statements), source) !== undefined;
  if (!isInstrumentProcedure) return undefined;
  const wholeQuote = quoteAmendment(statements);
  const isShort = wholeQuote !== undefined && wholeQuote.length <= MAX_PREFERRED_QUOTE_LENGTH;
  const change = isShort ? undefined : composeChange(statements, source);
  if (change) return change;
  const quote =
    wholeQuote ??
    quoteListHeading(statements) ??
    quoteAmendmentOpening(statements) ??
    describeCorrectedItem(statements);
  return quote ? completeQuote(quote, statements, source) : describeAmendment(statements, source);
}
