import { findToken } from '../../clauses/clauses';
import { BOUNDARY } from '../../tokens';
import type { SummarySource } from '../types';
import { CHANGE_PATTERN, describeExceptions, joinList, joinSource, listMatches } from '../wording';
import { quoteAmendment, quoteAmendmentOpening } from './quotations';
import { joinSources, listStatements, type Statement } from './statements';

const MAX_ROUTE_COUNT = 5;
/** A longer quotation gives way to the list of closed routes. */
const MAX_PREFERRED_QUOTE_LENGTH = 150;
const MAX_OPENING_STATEMENT_COUNT = 3;
/** `A909`, `UL601` or `M/UM860`; not `H24`, a flight level, a NOTAM number, a radial or a track. */
const DESIGNATOR_PATTERN = /\b(?!H24)(?:[A-Z]\/)?(?:[UK]?[ABGHJLMNPQRTVWYZ])\d{1,3}[A-Z]?\b(?![/.]\d)/g;
const CLOSURE_PATTERN =
  /\b(?:CLSD|CLOSED|NOT (?:AVBL|AVAILABLE)|(?<!REQUIREMENTS? |RESTRICTIONS? )SUSPENDED)\b/;
const ALTERNATIVE_PATTERN = /\b(?:ALTN|ALTERNAT\w+|RE-?ROUT\w+|VIA|DCT|SHALL|ADJUST\w*)\b/;
/** The routes to fly instead, which have levels of their own, up to a line with the levels of the closure. */
const ALTERNATIVE_TEXT_PATTERN = /\b(?:ALTN|ALTERNAT|RE-?ROUT)[^]*?(?=\n(?:FROM|VERT)|$)/g;
const ALL_LEVELS_PATTERN = /(?:GND|SFC)(?: TO |-)(?:UNL|FL ?(?:4[6-9]|[5-9]\d)\d)/;
const LEVEL_PATTERN = /\bFL ?\d|\d ?(?:FT|M)\b/;
/** An opening whose subject is a route. */
const ROUTE_OPENING_PATTERN =
  /^\(?(?:(?:THE|FLW|FOLLOWING|SEGMENTS?|PORTION|OF) )*(?:(?:ATS|RNAV|CONDITIONAL) (?:RTE|ROUTE)|AWY|AIRWAY|CDR|TDM TRK)S?\b/;
const MAX_OPENING_LENGTH = 40;

export function isRouteNotice({ first, category, qCode }: SummarySource): boolean {
  if (qCode) return qCode.startsWith('QAR') || qCode.startsWith('QAN');
  if (category !== 'airspace' && category !== 'other') return false;
  const end = findToken(first, BOUNDARY, ({ offset }) => offset > MAX_OPENING_LENGTH);
  return ROUTE_OPENING_PATTERN.test(joinSource(first, end));
}

function nameRoutes(designators: readonly string[]): string {
  if (designators.length > MAX_ROUTE_COUNT) return 'several ATS routes';
  return `ATS route${designators.length > 1 ? 's' : ''} ${joinList(designators)}`;
}

/** Lists the routes before each closure, or those listed under a closure that names none. */
function listClosedRoutes(statements: readonly Statement[]): string[] {
  const subjects: string[] = [];
  let isInList = false;
  for (const { source } of statements) {
    const closureIndex = source.search(CLOSURE_PATTERN);
    const subject = source.slice(0, Math.max(0, closureIndex));
    if (closureIndex >= 0) isInList = listMatches(subject, DESIGNATOR_PATTERN).length === 0;
    const alternativeIndex = source.search(ALTERNATIVE_PATTERN);
    subjects.push(isInList ? source.slice(0, alternativeIndex < 0 ? undefined : alternativeIndex) : subject);
    if (alternativeIndex >= 0) isInList = false;
  }
  return listMatches(subjects.join(' '), DESIGNATOR_PATTERN);
}

function describeClosure(statements: readonly Statement[], source: string): string | undefined {
  const designators = listClosedRoutes(statements);
  if (designators.length === 0) return undefined;
  const state = /CLSD|CLOSED/.test(source) ? 'closed' : 'not available';
  const hasSegments =
    /\b(?:SEGMENTS?|BTN|BETWEEN|PORTION|(?:FM|FROM) (?!SFC|GND)[A-Z]+ TO)\b|[A-Z)] ?- ?[A-Z]{3}/.test(source);
  const scope = /(?:CLSD|CLOSED|AVBL) FOR /.test(source) ? ' for some flights' : '';
  const closure = source.replace(ALTERNATIVE_TEXT_PATTERN, '');
  const hasLevels = LEVEL_PATTERN.test(closure) && !ALL_LEVELS_PATTERN.test(closure);
  const limit = describeExceptions(closure) || (hasLevels ? ' at certain levels' : scope);
  return `${hasSegments ? 'segments of ' : ''}${nameRoutes(designators)} ${state}${limit}`;
}

function composeSummary(statements: readonly Statement[]): string | undefined {
  const source = joinSources(statements);
  const track = /^\(?TDM TRK (\w+)/.exec(source)?.[1];
  if (track) return `route of organised track ${track}`;
  const opening = joinSources(statements.slice(0, MAX_OPENING_STATEMENT_COUNT));
  if (CLOSURE_PATTERN.test(opening)) return describeClosure(statements, source);
  return /^CONDITIONAL ROUTE.* AVBL AS/.test(source)
    ? 'conditional routes available at certain times'
    : undefined;
}

function describeChange(statements: readonly Statement[]): string | undefined {
  const opening = joinSources(statements.slice(0, MAX_OPENING_STATEMENT_COUNT));
  const designators = listMatches(joinSources(statements), DESIGNATOR_PATTERN);
  if (designators.length === 0) return undefined;
  if (/^CDR\b.*ESTABLISHED/.test(opening))
    return `${nameRoutes(designators).replace('ATS', 'conditional')} established`;
  const isChange = CHANGE_PATTERN.test(opening) || opening.includes('WITHDRAWN');
  return isChange ? `changes to ${nameRoutes(designators)}` : undefined;
}

/** Summarises a notice about an ATS route in ICAO wording. */
export function summarizeRoute({ clauses }: SummarySource): string | undefined {
  const statements = listStatements(clauses);
  const quote = quoteAmendment(statements);
  if (quote && quote.length <= MAX_PREFERRED_QUOTE_LENGTH) return quote;
  return (
    composeSummary(statements) ?? quote ?? quoteAmendmentOpening(statements) ?? describeChange(statements)
  );
}
