import type { Token } from '../../tokens';
import type { SummarySource } from '../types';
import { summarizeChartCorrection, summarizeCorrection } from './correctionSummary';
import { summarizeFaaProcedure } from './faaProcedureSummary';
import { summarizeFaaRoute } from './faaRouteSummary';
import { findLooseHeadingEnd } from './faaTitles';
import { summarizeProcedure } from './procedureSummary';
import { isRouteNotice, summarizeRoute } from './routeSummary';
import { summarizeTrigger } from './triggerSummary';

function isTrigger({ raw, next }: Token): boolean {
  return raw === 'TRIGGER' || (raw === 'NOTAM' && next.raw === 'TRIGGER');
}

/** `ROUTE ZNY`, `ZNY ROUTE ZNY` or `NY..ROUTE ZNY`. */
function mayBeFaaRoute({ raw, next }: Token): boolean {
  return raw === 'ROUTE' || next.raw === 'ROUTE' || next.raw === '..' || next.next.raw === '..';
}

/** Summarises a notice that changes a procedure, a route or a publication; undefined for any other. */
export function summarizeAmendment(source: SummarySource): string | undefined {
  const { first, category } = source;
  if (isTrigger(first)) return summarizeTrigger(source);
  if (category === 'obstacle') return undefined;
  const keyword = first.raw === 'FDC' ? first.next : first;
  if (keyword.raw === 'CHART' && keyword.next.raw === 'CORRECT') return summarizeChartCorrection(source);
  const procedureStart =
    source.procedureStart ?? (category === 'procedure' ? findLooseHeadingEnd(first) : undefined);
  const faaSummary = procedureStart
    ? summarizeFaaProcedure(procedureStart)
    : mayBeFaaRoute(first) && summarizeFaaRoute(first);
  if (faaSummary) return faaSummary;
  if (category === 'procedure') return summarizeProcedure(source) ?? summarizeCorrection(source);
  return (isRouteNotice(source) ? summarizeRoute(source) : undefined) ?? summarizeCorrection(source);
}
