import { summarizeProcedures } from './faaSummary';
import { describeLaterWarning } from './statementSummary';
import type { SummarySource } from './types';

/** Summarises a notice that changes a procedure, a route or a publication; undefined for any other. */
export function summarizeAmendment({ clauses, procedureStart }: SummarySource): string | undefined {
  const summary = procedureStart && summarizeProcedures(clauses, procedureStart);
  return summary && summary + (describeLaterWarning(clauses, summary) ?? '');
}
