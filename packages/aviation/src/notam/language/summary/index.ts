import type { Clause } from '../clauses/clauses';
import { capitalize } from '../render';
import { summarizeAirspace } from './airspace/airspaceSummary';
import { summarizeAmendment } from './amendments/amendmentSummary';
import { summarizeClosures } from './closures/closureSummary';
import { inferForeignCategory } from './foreign/foreignCategory';
import { summarizeForeignText } from './foreign/foreignSummary';
import { findEnglishPart, opensInForeignLanguage } from './foreign/languageParts';
import { summarizeObstacle } from './obstacles/obstacleSummary';
import { quoteNotice } from './quotation';
import { summarizeStatement } from './statementSummary';
import { EXCEPTION_SUFFIX, LANGUAGE_SUFFIX, MORE_SUFFIX } from './suffixes';
import { MAX_SUMMARIZED_LENGTH, truncateSource } from './truncation';
import type { SummarySource } from './types';

/** Restricted areas and navigation warnings, which the airspace module reads in any language. */
const AREA_CODE_PATTERN = /^Q[RW]/;
/** Instrument procedures, whose designators the amendment module reads in any language. */
const AMENDMENT_CODE_PATTERN = /^QP[ADIOU]/;

function summarizeByCategory(source: SummarySource): string {
  if (source.category === 'obstacle') return summarizeObstacle(source);
  return source.category === 'airspace' ? summarizeAirspace(source) : summarizeStatement(source);
}

function summarizeText(source: SummarySource): string {
  const { clauses, closures } = source;
  if (closures.length > 0) return summarizeClosures(closures, clauses);
  return summarizeAmendment(source) ?? summarizeByCategory(source);
}

function summarizeForeignNotice(source: SummarySource): string {
  const { closures, qCode = '' } = source;
  if (qCode.endsWith('TT')) return summarizeForeignText(source);
  const category = inferForeignCategory(source);
  const isArea = qCode ? AREA_CODE_PATTERN.test(qCode) : category === 'airspace';
  if (closures.length > 0 || category === 'obstacle' || isArea) return summarizeText({ ...source, category });
  const isProcedure = qCode ? AMENDMENT_CODE_PATTERN.test(qCode) : category === 'procedure';
  const amendment = isProcedure ? summarizeAmendment(source) : undefined;
  return amendment ?? summarizeForeignText(source);
}

function appendLanguageNote(summary: string): string {
  return (
    summary.replace(LANGUAGE_SUFFIX, '').replace(EXCEPTION_SUFFIX, ', with exceptions') + LANGUAGE_SUFFIX
  );
}

function summarizeNotice(source: SummarySource): string {
  const englishSource = opensInForeignLanguage(source) ? findEnglishPart(source) : source;
  return capitalize(
    englishSource ? summarizeText(englishSource) : appendLanguageNote(summarizeForeignNotice(source)),
  );
}

/** A closure counts wherever it stands, so its text is read whole. */
function summarizeWithinLimit(source: SummarySource, textLength: number): string {
  if (source.qCode === 'QKKKK' || source.first.raw === 'CHECKLIST') return 'Checklist of valid NOTAMs';
  if (textLength <= MAX_SUMMARIZED_LENGTH || source.closures.length > 0) return summarizeNotice(source);
  const summary = summarizeNotice(truncateSource(source));
  return summary.endsWith(')') || summary.endsWith(' the text') ? summary : summary + MORE_SUFFIX;
}

/** Summarises a text of `textLength` characters. The summary opens with `criticalClause` unless it quotes that. */
export function buildSummary(source: SummarySource, textLength: number, criticalClause?: Clause): string {
  // Quoted first, because summarising can unlink tokens.
  const quotation = criticalClause && quoteNotice([criticalClause]);
  const summary = summarizeWithinLimit(source, textLength);
  if (!quotation || summary.toLowerCase().includes(quotation.toLowerCase())) return summary;
  return `${capitalize(quotation)}. ${summary}`;
}
