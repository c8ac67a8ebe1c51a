import { getCategory, getSeverity } from './classify';
import { splitClauses } from './clauses';
import { type AnalyzedClause, findClosures, type StatedClosure } from './closures';
import { markForeignText } from './foreignText';
import { markCanadianAerodromeName, markProcedureHeading } from './headings';
import { findMentions } from './mentions';

import { buildSegments, renderClause, resolveRepeatedNames } from './render';
import { buildSummary } from './summary';
import { BOUNDARY, type Token, tokenize } from './tokens';
import type { Closure, NotamBody, NotamInterpretation } from './types';

export type * from './types';

/** Each short word is compared with the locations, so their number is bounded. */
const MAX_MATCHED_LOCATIONS = 8;

type WordStatistics = Pick<
  NotamInterpretation,
  'unknownTerms' | 'wordCount' | 'unknownWordCount' | 'foreignWordCount'
>;

function countWords(first: Token): WordStatistics {
  const unknownWords: string[] = [];
  let wordCount = 0;
  let foreignWordCount = 0;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'word' || token.role === 'link') continue;
    if (token.role === 'foreign') foreignWordCount++;
    else wordCount++;
    if (token.role === 'unknown') unknownWords.push(token.raw);
  }
  const unknownTerms = unknownWords.length > 1 ? [...new Set(unknownWords)] : unknownWords;
  return { unknownTerms, wordCount, unknownWordCount: unknownWords.length, foreignWordCount };
}

function listAffected(clauses: readonly AnalyzedClause[], facility: Closure['facility']): string[] {
  let affected: Set<string> | undefined;
  for (const { mentions } of clauses) {
    for (const mention of mentions) {
      if (mention.facility !== facility || mention.isLandmark) continue;
      for (const designator of mention.designators) (affected ??= new Set()).add(designator);
    }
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
export function interpretNotamBody({ text, qCode, locations }: NotamBody): NotamInterpretation {
  const first = tokenize(text);
  const plainClauses = splitClauses(first);
  const procedureStart = markProcedureHeading(first);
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
  let statistics = countWords(first);
  if (statistics.unknownWordCount > 0) {
    resolveRepeatedNames(first);
    statistics = countWords(first);
  }
  const closures = findClosures(clauses, qCode !== undefined);
  const segments = buildSegments(first);
  const category = getCategory(first, qCode, closures);
  const { unknownTerms, wordCount, unknownWordCount, foreignWordCount } = statistics;
  return {
    segments,
    plainText: segments.reduce((plainText, segment) => plainText + segment.text, ''),
    unknownTerms,
    wordCount,
    unknownWordCount,
    foreignWordCount,
    summary: buildSummary({ category, clauses, closures, qCode, procedureStart }),
    category,
    severity: getSeverity(first, qCode, category, closures),
    runways: listAffected(clauses, 'runway'),
    taxiways: listAffected(clauses, 'taxiway'),
    closures: closures.map(toClosure),
  };
}
