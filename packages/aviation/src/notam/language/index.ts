import { getCategory } from './classification/category';
import { findCriticalClause } from './classification/criticalClauses';
import { getSeverity } from './classification/severity';
import { splitClauses } from './clauses/clauses';
import { findWrapColumn } from './clauses/lineBreaks';
import { type AnalyzedClause, findClosures, type StatedClosure } from './closures/closures';
import { findForeignClosures } from './closures/foreignClosures';
import { findMentions, listAffected } from './closures/mentions';
import { findRunwayLimits } from './closures/runwayLimits';
import { WordClass } from './lexicon/wordClasses';
import { markForeignText } from './names/foreignText';
import { markAirspaceHeading, markCanadianAerodromeName, markProcedureHeading } from './names/headings';
import { rewordFaaOpening } from './phrases/faaKeywords';
import { renderClause } from './render';
import { buildText } from './segments';
import { buildSummary } from './summary';
import { tokenize } from './tokens';
import type { Closure, NotamBody, NotamInterpretation } from './types';

export type * from './types';

/** Each short word is compared with the locations, so their number is bounded. */
const MAX_MATCHED_LOCATIONS = 8;
/** Procedures and routes. */
const ROUTE_CODE_PATTERN = /^Q(?:P|A[NPRX])/;

function toClosure({ facility, designator, extent }: StatedClosure): Closure {
  return designator ? { facility, designator, extent } : { facility, extent };
}

/** Puts the body of one NOTAM into plain English and says what it affects. */
export function interpretNotamBody({
  text,
  qCode,
  locations,
  hasOwnSummary,
}: NotamBody): NotamInterpretation {
  const first = tokenize(text);
  const plainClauses = splitClauses(first, findWrapColumn(text));
  const procedureStart = markProcedureHeading(first);
  markAirspaceHeading(first);
  markCanadianAerodromeName(plainClauses[0]);
  markForeignText(plainClauses);
  const clauses: AnalyzedClause[] = [];
  let classes = 0;
  for (const clause of plainClauses) {
    const clauseMentions = findMentions(clause);
    clauses.push({ first: clause.first, end: clause.end, classes: clause.classes, mentions: clauseMentions });
    classes |= clause.classes;
  }
  const isRouteText = procedureStart !== undefined || (qCode !== undefined && ROUTE_CODE_PATTERN.test(qCode));
  const context = { locations: locations.slice(0, MAX_MATCHED_LOCATIONS), isRouteText };
  for (const clause of clauses) renderClause(clause, context);
  rewordFaaOpening(first);

  const englishClosures = findClosures(clauses, qCode !== undefined);
  const closures = englishClosures.length > 0 ? englishClosures : findForeignClosures(clauses, qCode);
  const { segments, plainText, unknownTerms, wordCount, unknownWordCount, foreignWordCount } =
    buildText(first);
  const category = getCategory(first, qCode, closures);
  const runwayLimits = classes & WordClass.RunwayLabel ? findRunwayLimits(clauses) : [];
  const { runways, taxiways } = listAffected(clauses, closures);
  const severity =
    runwayLimits.length > 0 ? 'critical' : getSeverity(first, qCode ?? '', category, closures, classes);
  const criticalClause = severity === 'critical' ? undefined : findCriticalClause(clauses);
  const source = { first, category, clauses, closures, qCode, procedureStart, runways };

  return {
    segments,
    plainText,
    unknownTerms,
    wordCount,
    unknownWordCount,
    foreignWordCount,
    summary: hasOwnSummary && closures.length === 0 ? '' : buildSummary(source, text.length, criticalClause),
    category,
    severity: criticalClause ? 'critical' : severity,
    runways,
    taxiways,
    closures: closures.length > 0 ? closures.map(toClosure).concat(runwayLimits) : runwayLimits,
  };
}
