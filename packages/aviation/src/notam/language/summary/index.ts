import { capitalize } from '../render';
import { summarizeAirspace } from './airspace/airspaceSummary';
import { summarizeAmendment } from './amendments/amendmentSummary';
import { summarizeClosures } from './closures/closureSummary';
import { summarizeObstacle } from './obstacles/obstacleSummary';
import { summarizeStatement } from './statementSummary';
import type { SummarySource } from './types';

function summarizeByCategory(source: SummarySource): string {
  if (source.category === 'obstacle') return summarizeObstacle(source);
  return source.category === 'airspace' ? summarizeAirspace(source) : summarizeStatement(source);
}

export function buildSummary(source: SummarySource): string {
  const { first, clauses, closures, qCode } = source;
  if (qCode === 'QKKKK' || first.raw === 'CHECKLIST') return 'Checklist of valid NOTAMs';
  if (closures.length > 0) return capitalize(summarizeClosures(closures, clauses));
  return capitalize(summarizeAmendment(source) ?? summarizeByCategory(source));
}
