import { findToken } from '../clauses';
import { summarizeActivity } from './airspace/activitySummary';
import { summarizeAdvisory } from './airspace/advisorySummary';
import { summarizeArea, summarizeCodedArea } from './airspace/areaSummary';
import { summarizeClosedAirspace } from './airspace/closedAirspace';
import { summarizeControlledAirspace } from './airspace/controlledAirspace';
import { EXEMPTION_SUFFIX } from './airspace/facts';
import { summarizeAreaOutage, summarizeFlightRestriction } from './airspace/faaAirspace';
import { describeExtent, describeVerticalRange } from './airspace/location';
import { type AirspaceNotice, isPosition, readAirspaceNotice } from './airspace/notice';
import { summarizeVolcano } from './airspace/volcanoSummary';
import { summarizeStatement } from './statementSummary';
import type { SummarySource } from './types';

/** A ban that, without the geometry after it, would seem to apply everywhere. */
const UNBOUNDED_BAN_PATTERN = /(?:prohibited|forbidden|restricted|closed)(?= \(with exceptions\)$|$)/;

function composeSummary(notice: AirspaceNotice): string | undefined {
  return (
    summarizeControlledAirspace(notice) ??
    summarizeArea(notice) ??
    summarizeVolcano(notice) ??
    summarizeAdvisory(notice) ??
    summarizeActivity(notice) ??
    summarizeAreaOutage(notice) ??
    summarizeCodedArea(notice)
  );
}

function summarizeByStatement(source: SummarySource, notice: AirspaceNotice): string {
  const summary = summarizeStatement(source);
  if (!UNBOUNDED_BAN_PATTERN.test(summary) || !findToken(notice.start, notice.end, isPosition))
    return summary;
  return summary.replace(UNBOUNDED_BAN_PATTERN, `$&${describeExtent(notice)}`);
}

/** Composes the summary from the parts that the text names, and falls back to its first statement. */
export function summarizeAirspace(source: SummarySource): string {
  const restriction = summarizeFlightRestriction(source.first);
  if (restriction) return restriction;
  const notice = readAirspaceNotice(source);
  const closure = summarizeClosedAirspace(notice);
  if (closure) return closure;
  const summary = composeSummary(notice);
  if (!summary) return summarizeByStatement(source, notice);
  if (notice.isForeign) return `${summary.replace(EXEMPTION_SUFFIX, '')} (text not in English)`;
  // The FAA gives heights in the text, where other offices use items F and G.
  return notice.start.raw === 'AIRSPACE' ? summary + describeVerticalRange(notice.start) : summary;
}
