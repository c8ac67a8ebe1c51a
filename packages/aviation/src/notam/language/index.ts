import { getCategory } from './classification/category';
import { getSeverity } from './classification/severity';
import { splitClauses } from './clauses/clauses';
import { type AnalyzedClause, findClosures, type StatedClosure } from './closures/closures';
import { rewordFaaOpening } from './phrases/faaKeywords';
import { findForeignClosures } from './closures/foreignClosures';
import { markForeignText } from './names/foreignText';
import { markAirspaceHeading, markCanadianAerodromeName, markProcedureHeading } from './names/headings';
import { findWrapColumn } from './clauses/lineBreaks';
import { findMentions } from './closures/mentions';

import { renderClause } from './render';
import { findRunwayLimits } from './closures/runwayLimits';
import { buildText } from './segments';
import { buildSummary } from './summary';
import { tokenize } from './tokens';
import type { Closure, NotamBody, NotamInterpretation } from './types';

export type * from './types';

/** Each short word is compared with the locations, so their number is bounded. */
const MAX_MATCHED_LOCATIONS = 8;

function listAffected(
  clauses: readonly AnalyzedClause[],
  closures: readonly Closure[],
  facility: Closure['facility'],
): string[] {
  let affected: Set<string> | undefined;
  for (const { mentions } of clauses) {
    if (mentions.length === 0) continue;
    for (const mention of mentions) {
      if (mention.facility !== facility || mention.isLandmark) continue;
      for (const designator of mention.designators) (affected ??= new Set()).add(designator);
    }
  }
  for (const closure of closures) {
    if (closure.facility === facility && closure.designator) (affected ??= new Set()).add(closure.designator);
  }
  if (!affected) return [];
  if (affected.size === 1 || facility !== 'runway') return Array.from(affected);
  // `RSC 05/23` and `CRFI 05` name one runway.
  const pairedEnds = new Set(
    [...affected].flatMap((designator) => (designator.includes('/') ? designator.split('/') : [])),
  );
  return [...affected].filter((designator) => !pairedEnds.has(designator));
}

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
  const clauses = plainClauses.map((clause) => ({
    first: clause.first,
    end: clause.end,
    classes: clause.classes,
    mentions: findMentions(clause),
  }));
  const isRouteText = procedureStart !== undefined || /^Q(?:P|A[NPRX])/.test(qCode ?? '');
  const context = { locations: locations.slice(0, MAX_MATCHED_LOCATIONS), isRouteText };
  for (const clause of clauses) renderClause(clause, context);
  rewordFaaOpening(first);

  const englishClosures = findClosures(clauses, qCode !== undefined);
  const closures = englishClosures.length > 0 ? englishClosures : findForeignClosures(clauses, qCode);
  const { segments, plainText, unknownTerms, wordCount, unknownWordCount, foreignWordCount } =
    buildText(first);
  const category = getCategory(first, qCode, closures);
  const runwayLimits = findRunwayLimits(clauses);
  const runways = listAffected(clauses, closures, 'runway');

  return {
    segments,
    plainText,
    unknownTerms,
    wordCount,
    unknownWordCount,
    foreignWordCount,
    summary:
      hasOwnSummary && closures.length === 0
        ? ''
        : buildSummary({ first, category, clauses, closures, qCode, procedureStart, runways }),
    category,
    severity: runwayLimits.length > 0 ? 'critical' : getSeverity(first, qCode, category, closures),
    runways,
    taxiways: listAffected(clauses, closures, 'taxiway'),
    closures: closures.map(toClosure).concat(runwayLimits),
  };
}
