import { describeQCode } from '../../../../abbreviations/qCodes';
import { type Clause, findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { MORE_SUFFIX } from '../suffixes';
import type { SummarySource } from '../types';
import { CHANGE_PATTERN, joinList, joinSource, OUTAGE_PATTERN } from '../wording';
import { listCitedSections } from './citations';
import { describeRunways } from './procedureNames';
import {
  prefixQuote,
  quoteAmendment,
  quoteAmendmentOpening,
  quoteHeading,
  quoteUnderLabel,
} from './quotations';
import { summarizeReplacement } from './replacementSummary';
import {
  FILING_PATTERN,
  hasPredicate,
  joinSources,
  listStatements,
  type Statement,
  toStatement,
} from './statements';

const MAX_ITEM_LENGTH = 130;
const MAX_SECTION_COUNT = 3;
const MAX_OPENING_CLAUSE_COUNT = 5;
const CORRECTION_PATTERN =
  /\b(?:(?:TO|SHOULD|SHALL|MUST|NOW|BE) READ|READ .{1,60} AS|AMEND AS|READ\b[^]{0,300}\bINSTEAD|INSTEAD OF PUBLISHED|IT SAYS|AMEND PUBLICATIONS?|HAND AMEND)\b|^(?:AMEND|AMD)\b|\b(?:READ|SHOULD BE|CZYTAJ) ?:|\bAMD$/m;
const SUPPLEMENT_PATTERN = /\bSUP(?:PLEMENT)? (?:NR\.? ?)?([A-Z]?\d+\/\d+)/;
const CORRECTION_VERB_PATTERN = /\b(?:READS?|AMEND|AMENDED|AMD|CHANGED|MODIFIED|IT SAYS|SHOULD BE)\b/;
const OPENING_WORDS = new Set(['AMEND', 'AMD', 'HAND', 'WHERE', 'SHOULD', 'CZYTAJ']);
const NEXT_ITEM_PATTERN = /(?:\w TO|[\w)] (?:SHOULD|SHALL)) READ|^AMEND /m;
const BARE_INSTRUCTION_PATTERN = /^(?:read|to read|add|delete|where|change to)\b/i;
/** Q codes whose subject is narrower than the AIP section that describes it. */
const SPECIFIC_CODE_PATTERN = /^Q(?:[CILN]|M[^AR]|R[DPR])[A-Z]{2,3}$/;
const INCOMPLETE_ITEM_PATTERN =
  /^(?:And|In|On|For|By|Point|Item)\b|following|AIRAC|aerodrome$|^(?!AIC)[^a-z]*$/;
/** The words around the name of an item that only say to correct it. */
const INSTRUCTION_WORDS = `READ READS TO SHOULD SHALL MUST BE NOW AMEND AMD AMENDED HAND CHANGE CHANGED MODIFIED AS FLW FOLLOWS
  FOLLOWING THE INSTEAD OF PUBLISHED WHERE IT SAYS PLEASE PLS IS ARE`;

function mayBeCorrection({ first, end, classes }: Clause, index: number): boolean {
  const hasKeyword =
    (classes & WordClass.Correction) !== 0 || first.next.raw === 'WHERE' || end.previous.raw === 'AMD';
  return index < MAX_OPENING_CLAUSE_COUNT && (hasKeyword || OPENING_WORDS.has(first.raw));
}

/** Whether the old or the new text of a correction starts at `token`. */
function startsValue({ raw, role, previous, next }: Token): boolean {
  if (role === 'coordinate' || raw === 'INSTEAD' || raw === 'WHERE') return true;
  if (raw === 'AS') return /^(?:FLW|FOLLOW)/.test(next.raw);
  if (raw === ':') return isOneOf(previous, INSTRUCTION_WORDS);
  return raw === 'READ' && !next.raw.startsWith('COORD');
}

/** Returns the words before `end` without the instruction on either side. */
function trimInstruction({ first, isListItem }: Statement, end: Token): Statement | undefined {
  const isName = (token: Token): boolean => token.shape !== 'symbol' && !isOneOf(token, INSTRUCTION_WORDS);
  const start = findToken(first, end, isName);
  if (!start) return undefined;
  let last = start;
  for (let token = start; token !== end; token = token.next)
    if (isName(token) || token.raw === ')') last = token;
  return toStatement(start, last.next, isListItem);
}

/** Names the item that stands before the new text, as in `TWR HR OF SER TO READ:`. */
export function describeCorrectedItem(statements: readonly Statement[]): string | undefined {
  const names: Statement[] = [];
  for (const [index, statement] of statements.slice(0, MAX_OPENING_CLAUSE_COUNT).entries()) {
    const value = findToken(statement.first, statement.end, startsValue);
    const name = trimInstruction(statement, value ?? statement.end);
    if (name) names.push(name);
    if (!CORRECTION_VERB_PATTERN.test(statement.source)) {
      if (value || hasPredicate(statement.source)) return undefined;
      continue;
    }
    const item = quoteHeading(names, MAX_ITEM_LENGTH)?.replace(/\b(?:read|amend) /i, '');
    if (!item?.includes(' ') || INCOMPLETE_ITEM_PATTERN.test(item)) return undefined;
    if (hasPredicate(joinSources(names).replace(/\b(?:READ|AMEND) /, ''))) return undefined;
    const rest = joinSources(statements.slice(index)).replace(/^.*?(?:\bREAD\b|\n|$)/, '');
    const hasMoreItems = NEXT_ITEM_PATTERN.test(rest) || OUTAGE_PATTERN.test(rest);
    return `${item} amended${hasMoreItems ? MORE_SUFFIX : ''}`;
  }
  return undefined;
}

/** Says that `quote` is a correction when it opens with a bare instruction. */
export function labelInstruction(quote: string, statements: readonly Statement[]): string {
  return BARE_INSTRUCTION_PATTERN.test(quote) ? prefixQuote('Correction', quote, statements) : quote;
}

/** Summarises the FAA's `CHART CORRECT U.S. GOVERNMENT IFR ENROUTE LOW ALTITUDE CHART L-1`. */
export function summarizeChartCorrection({ first, clauses }: SummarySource): string {
  const ellipsis = findToken(first, BOUNDARY, ({ raw }) => raw.startsWith('..'));
  const heading = joinSource(first, ellipsis);
  const kind = /\b(?:[IV]FR|HELICOPTER)\b/.exec(heading)?.[0].replace('HELICOPTER', 'helicopter');
  const sheet = / [LH]-\d+/.exec(heading)?.[0] ?? '';
  const title = `Correction to US ${kind ?? 'government'} chart${sheet}`;
  const start = ellipsis?.offset ?? Infinity;
  const changes = listStatements(clauses).filter((change) => change.first.offset > start);
  return quoteUnderLabel(title, changes) ?? title;
}

/** Names the item of a supplement in quotation marks, since its text, such as a closure, may not apply now. */
function describeSupplementItem(supplement: string, statements: readonly Statement[]): string {
  const [item] = statements;
  const isDateChange = statements.some(({ source }) =>
    /^(?:(?:START|END) OF VALIDITY|PERIOD)\b/.test(source),
  );
  const heading =
    item &&
    !/\b(?:READ|VALIDITY|FACILITY|PERIOD)\b/.test(item.source) &&
    quoteHeading([item], MAX_ITEM_LENGTH);
  const subject = heading ? ` for "${uncapitalize(heading, item.first)}"` : '';
  return `${isDateChange ? 'Dates changed in' : 'Correction to'} AIP supplement ${supplement}${subject}`;
}

/** Names what a correction that cannot be quoted is about: the subject of its Q code, or the cited sections. */
function describeCorrectedSubject({ first, qCode = '' }: SummarySource): string | undefined {
  const text = joinSource(first);
  const sections = listCitedSections(text);
  const runways = /^Q[ILM]/.test(qCode) ? describeRunways(text) : '';
  const subject = SPECIFIC_CODE_PATTERN.test(qCode) && describeQCode(qCode)?.subject;
  if (subject && (sections.length > 0 || first.raw === 'HAND'))
    return `${subject}${runways}: published data amended`;
  if (sections.length === 0 || sections.length > MAX_SECTION_COUNT) return undefined;
  return `AIP section amended: ${joinList(sections)}${runways}`;
}

/** Summarises a correction to the AIP or to a chart; undefined for any other notice. */
export function summarizeCorrection(source: SummarySource): string | undefined {
  const { clauses } = source;
  if (!clauses.some(mayBeCorrection)) return undefined;
  const opening = clauses
    .slice(0, MAX_OPENING_CLAUSE_COUNT)
    .map(({ first, end }) => joinSource(first, end))
    .filter((line) => !FILING_PATTERN.test(line))
    .join('\n');
  if (!CORRECTION_PATTERN.test(opening)) return undefined;
  const statements = listStatements(clauses);
  const supplement = SUPPLEMENT_PATTERN.exec(opening)?.[1];
  if (supplement && opening.includes('NO LONGER IN FORCE'))
    return `Part of AIP supplement ${supplement} no longer in force`;
  if (supplement && opening.includes('(CHANGE TO READ)'))
    return describeSupplementItem(supplement, statements);
  const quote =
    summarizeReplacement(statements) ??
    quoteAmendment(statements) ??
    quoteAmendmentOpening(statements) ??
    describeCorrectedItem(statements);
  if (quote && supplement && !statements[0]?.source.includes(supplement))
    return prefixQuote(`AIP supplement ${supplement} corrected`, quote, statements);
  if (quote && CHANGE_PATTERN.test(quote.toUpperCase())) return labelInstruction(quote, statements);
  if (quote) return prefixQuote('Correction', quote, statements);
  // `ATS PROVIDED ON 118.5 INSTEAD OF PUBLISHED` changes a service, not only the page that it cites.
  if (opening.includes('INSTEAD OF PUBLISHED') && !CORRECTION_VERB_PATTERN.test(opening)) return undefined;
  return supplement ? `Correction to AIP supplement ${supplement}` : describeCorrectedSubject(source);
}
