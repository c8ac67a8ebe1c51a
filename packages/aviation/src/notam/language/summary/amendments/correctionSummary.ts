import type { Clause } from '../../clauses/clauses';
import { isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { describeSubject } from '../topic';
import type { SummarySource } from '../types';
import {
  FILING_PATTERN,
  hasForeignText,
  joinSources,
  listStatements,
  quoteHeadline,
  quoteStatements,
  type Statement,
} from './statements';
import { listDetails, listTopics } from './topics';
import { joinList, joinSource, lowerInitial } from './wording';

const MAX_OPENING_CLAUSE_COUNT = 5;
const CORRECTION_PATTERN =
  /\b(?:(?:TO|SHOULD|SHALL|MUST|NOW|BE) READ|READ .{1,60} AS|AMEND AS|READ\b[^]{0,300}\bINSTEAD|INSTEAD OF PUBLISHED|IT SAYS|AMEND PUBLICATIONS?|HAND AMEND)\b|^(?:AMEND|AMD)\b|\b(?:READ|SHOULD BE) ?:|\bAMD$/m;

const INSTRUCTION_PATTERN = /^(?!.*\b(?:DELETE|DEL|REMOVE|SAYS|RWY|TWY)\b).*\b(?:AIP|REF)\b/;
const SUPPLEMENT_PATTERN = /\bSUP(?:PLEMENT)? (?:NR\.? ?)?([A-Z]?\d+\/\d+)/;
/** A section of the AIP that can be about anything. */
const GENERAL_HEADLINE_PATTERN = /regulations|flight procedures|additional information|remarks|facilities/i;

/** Such a section is prose, in which a keyword of another topic is mostly incidental. */
const GROUND_TOPICS = ['taxiways', 'aprons', 'noise abatement'];

function mayBeCorrection({ first, end, classes }: Clause): boolean {
  return (
    (classes & WordClass.Correction) !== 0 ||
    isOneOf(first, 'AMEND AMD HAND WHERE SHOULD') ||
    first.next.raw === 'WHERE' ||
    end.previous.raw === 'AMD'
  );
}

/** Quotes the short text after an instruction such as `HAND AMEND AIP AD 2.8 AS FLW:`. */
function quoteNewText([instruction, ...statements]: readonly Statement[]): string | undefined {
  const [statement] = statements;
  if (!statement || instruction?.end.raw !== ':' || !INSTRUCTION_PATTERN.test(instruction.source))
    return undefined;
  const quote = quoteStatements(statements);
  return quote && `Correction: ${lowerInitial(quote, statement.first).replace(/^correction: /, '')}`;
}

function describeHeadline(statements: readonly Statement[]): string | undefined {
  const headline = quoteHeadline(statements);
  if (!headline || !GENERAL_HEADLINE_PATTERN.test(headline)) return headline;
  const topics = joinList(
    listTopics(joinSources(statements.slice(1))).filter(
      (topic) => GROUND_TOPICS.includes(topic) && !headline.includes(topic),
    ),
  );
  return topics ? `${headline}: ${topics}` : headline;
}

/** The opening of a correction names its subject, and the new text after it may mention anything. */
function describeCorrectedData(
  statements: readonly Statement[],
  opening: string,
  { qCode }: SummarySource,
): string | undefined {
  const source = joinSources(statements);
  // New declared distances matter wherever they stand.
  const subjects = statements.filter(
    (statement, index) => index < MAX_OPENING_CLAUSE_COUNT || statement.source.startsWith('DECLARED'),
  );
  return (
    joinList(listTopics(joinSources(subjects))) ||
    describeSubject(qCode, []) ||
    joinList(listTopics(`${opening}\n${source}`)) ||
    listDetails(`${source}\n${opening}`)[0]
  );
}

/** Summarises the FAA's `CHART CORRECT U.S. GOVERNMENT IFR ENROUTE LOW ALTITUDE CHART L-1`. */
export function summarizeChartCorrection(first: Token): string {
  const kind = /\b[IV]FR\b/.exec(joinSource(first))?.[0];
  return `Correction to a US government ${kind ? `${kind} ` : ''}chart`;
}

/** Summarises a correction to the AIP or to a chart; undefined for any other notice. */
export function summarizeCorrection(source: SummarySource): string | undefined {
  const { clauses } = source;
  if (!clauses.some((clause, index) => index < MAX_OPENING_CLAUSE_COUNT && mayBeCorrection(clause)))
    return undefined;
  const opening = clauses
    .slice(0, MAX_OPENING_CLAUSE_COUNT)
    .map(({ first, end }) => joinSource(first, end))
    .filter((line) => !FILING_PATTERN.test(line))
    .join('\n');
  if (!CORRECTION_PATTERN.test(opening)) return undefined;
  const statements = listStatements(clauses);
  if (hasForeignText(statements.slice(0, 1))) return undefined;
  const quote = quoteStatements(statements) ?? quoteNewText(statements) ?? describeHeadline(statements);
  if (quote) return quote;
  const supplement = SUPPLEMENT_PATTERN.exec(opening)?.[1];
  if (supplement && opening.includes('NO LONGER IN FORCE'))
    return `Part of AIP supplement ${supplement} no longer in force`;
  const subject = describeCorrectedData(statements, opening, source);
  return `Correction to ${supplement ? `AIP supplement ${supplement}` : 'the published data'}${subject ? `: ${subject}` : ''}`;
}
