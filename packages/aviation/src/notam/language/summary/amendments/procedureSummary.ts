import type { Token } from '../../tokens';
import { MORE_SUFFIX, RESTRICTIONS_SUFFIX } from '../suffixes';
import type { SummarySource } from '../types';
import { CHANGE_PATTERN, describeExceptions, joinSource, OUTAGE_PATTERN } from '../wording';
import { describeChangedParts, statesOutage } from './changedParts';
import { describeCorrectedItem, labelInstruction } from './correctionSummary';
import {
  countProcedures,
  describeRunways,
  findProcedureSubject,
  isSameApproach,
  type ProcedureSubject,
  removeProcedureNames,
} from './procedureNames';
import {
  prefixQuote,
  quoteAmendment,
  quoteAmendmentOpening,
  quoteHeading,
  quoteUnderLabel,
} from './quotations';
import { summarizeReplacement } from './replacementSummary';
import { hasForeignText, joinSources, listStatements, type Statement } from './statements';

/** A longer quotation gives way to a composed line, where one can be proved. */
const MAX_PREFERRED_QUOTE_LENGTH = 130;
/** The opening of a longer list of changes is a poor sample of it. */
const MAX_QUOTED_STATEMENT_COUNT = 6;
const MAX_HEADING_STATEMENT_COUNT = 3;

/** Contingency, flow control, flight planning, noise and radio failure procedures only mention a SID or an approach. */
const OTHER_PROCEDURE_PATTERN = /^QP[CFLNR]/;
/** The Q codes of approaches, SIDs, STARs and their minima. */
const INSTRUMENT_PROCEDURE_PATTERN = /^QP[ADHIMOU]/;
const BARE_OUTAGE_PATTERN = /^(?:NOT? AVBL|NOT AVAILABLE|UNAVAILABLE|(SUSPENDED|WITHDRAWN))$/;
/** Two instructions whose subjects were in the citations before them. */
const DETACHED_INSTRUCTIONS_PATTERN = /^TO (?:READ|DELETE|ADD)\b[^]*^TO (?:READ|DELETE|ADD)\b/m;

/** The charts that a notice cites name the procedures when its statements name none, or only some. */
function findSubject(statements: readonly Statement[], first: Token): ProcedureSubject | undefined {
  const wholeSource = joinSource(first);
  const source = joinSources(statements);
  const stated = findProcedureSubject(source, wholeSource);
  if (stated?.isNamed) {
    const span = joinSource(statements[0]?.first ?? first, statements[statements.length - 1]?.end);
    const citesRunway = span.split('RWY').length > source.split('RWY').length;
    return citesRunway ? findProcedureSubject(span, wholeSource) : stated;
  }
  const runways = stated && describeRunways(source);
  if (!runways) return findProcedureSubject(wholeSource, wholeSource);
  const citesApproach = wholeSource.includes('IAC') && runways === describeRunways(wholeSource);
  const cited = citesApproach ? findProcedureSubject(wholeSource, wholeSource) : undefined;
  return cited?.isNamed && isSameApproach(cited.text, source) ? cited : stated;
}

/** The bare kind of procedure would read as all procedures of that kind. */
function describeSubject({ text, isNamed }: ProcedureSubject, source: string): string {
  return isNamed || /\bALL (?!CAT|OTHER|ACFT|VALUES)/.test(source) ? text : `certain ${text}`;
}

function composeChange(
  statements: readonly Statement[],
  first: Token,
  acceptsDetails: boolean,
): string | undefined {
  const source = joinSources(statements);
  // A change under a later cited page can belong to a procedure that no statement names.
  if (statements.some(({ first: start }) => start.raw === 'PAGE')) return undefined;
  const change = describeChangedParts(source, acceptsDetails);
  const subject = change && findSubject(statements, first);
  if (!subject) return undefined;
  // The note on the language already says that the line is incomplete.
  return `${describeSubject(subject, source)}: ${hasForeignText(statements.slice(0, 1)) ? change.replace(MORE_SUFFIX, '') : change}`;
}

/** Summarises a notice that has no words but the names of procedures and one outage. */
function composeOutage(source: string): string | undefined {
  const outage = statesOutage(source) && BARE_OUTAGE_PATTERN.exec(removeProcedureNames(source));
  const subject = outage && findProcedureSubject(source, source);
  if (!subject || !subject.isNamed) return undefined;
  const state = outage[1]?.toLowerCase() ?? 'not available';
  return `${subject.text}${subject.text.includes('runway') ? '' : describeRunways(source)} ${state}`;
}

/** Puts one subject in place of an opening list of procedures, some of which can be within citations. */
function quoteUnderList(statements: readonly Statement[], { first }: SummarySource): string | undefined {
  if (statements.length < 2) return undefined;
  const index = statements.findIndex(({ source }) => removeProcedureNames(source) !== '');
  const statement = statements[index];
  const list = statement && index > 0 ? joinSource(first, statement.first) : '';
  if (!statement || countProcedures(list) < 2 || countProcedures(statement.source) > 0) return undefined;
  const subject = findProcedureSubject(list, list);
  return subject && quoteUnderLabel(describeSubject(subject, list), statements.slice(index));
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
function nameCitedProcedure(source: string, first: Token): string | undefined {
  if (/\b(?:RWY|RUNWAY|SID|STAR|ALL)/.test(source) || findProcedureSubject(source, source)?.isNamed)
    return undefined;
  const wholeSource = joinSource(first);
  const subject = findProcedureSubject(wholeSource, wholeSource);
  if (subject?.isNamed && !/\b(?:ILS|RNP|RNAV)\b/.test(source)) return subject.text;
  const runways = describeRunways(wholeSource);
  const kind = /^(?:SID|STAR)(?=s for)/.exec(subject?.text ?? '')?.[0];
  return subject && (kind ? `${kind} chart${runways}` : runways.replace(' for ', ''));
}

/** Says no more than that the data of a procedure changes, which an English text must state itself. */
function describeAmendment(statements: readonly Statement[], source: SummarySource): string | undefined {
  const text = joinSources(statements);
  const isCoded = hasForeignText(statements) && source.qCode?.endsWith('CH');
  const isAmendment = (isCoded || CHANGE_PATTERN.test(text)) && !statesOutage(text);
  const subject = isAmendment ? findSubject(statements, source.first) : undefined;
  return subject && `${subject.text}: published data amended`;
}

/** Quotes the opening of a change, and says so when the omitted text takes something out of use. */
function quoteProcedureOpening(statements: readonly Statement[]): string | undefined {
  const quote = quoteAmendmentOpening(statements) ?? describeCorrectedItem(statements);
  const hidesOutage = quote && statesOutage(joinSources(statements)) && !statesOutage(quote.toUpperCase());
  return hidesOutage ? quote.replace(MORE_SUFFIX, RESTRICTIONS_SUFFIX) : quote;
}

function isShortQuote(quote: string | undefined): boolean {
  return quote !== undefined && quote.length <= MAX_PREFERRED_QUOTE_LENGTH;
}

/** Summarises a notice about an approach, a SID or a STAR in ICAO wording. */
export function summarizeProcedure(source: SummarySource): string | undefined {
  if (OTHER_PROCEDURE_PATTERN.test(source.qCode ?? '')) return undefined;
  const statements = listStatements(source.clauses);
  const text = joinSources(statements);
  const isInstrumentProcedure =
    INSTRUMENT_PROCEDURE_PATTERN.test(source.qCode ?? '') ||
    findSubject(statements, source.first) !== undefined;
  if (!isInstrumentProcedure) return undefined;
  if (DETACHED_INSTRUCTIONS_PATTERN.test(text)) return describeAmendment(statements, source);
  const wholeQuote = quoteAmendment(statements);
  const outage = (!wholeQuote || statements.length > 1) && composeOutage(text);
  if (outage) return outage;
  const composed =
    (isShortQuote(wholeQuote) ? undefined : composeChange(statements, source.first, false)) ??
    quoteUnderList(statements, source);
  if (composed) return composed;
  const fullQuote = summarizeReplacement(statements) ?? wholeQuote ?? quoteListHeading(statements);
  const quote = fullQuote ?? quoteProcedureOpening(statements);
  const details =
    fullQuote || (isShortQuote(quote) && statements.length <= MAX_QUOTED_STATEMENT_COUNT)
      ? undefined
      : composeChange(statements, source.first, true);
  if (details || !quote) return details ?? describeAmendment(statements, source);
  const subject = nameCitedProcedure(text, source.first);
  return subject ? prefixQuote(subject, quote, statements) : labelInstruction(quote, statements);
}
