import { isOneOf } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { summarizeStatement } from '../statementSummary';
import { EXCEPTION_SUFFIX, MORE_SUFFIX } from '../suffixes';
import type { SummarySource } from '../types';
import { summarizeActivity } from './activitySummary';
import { summarizeAdvisory } from './advisorySummary';
import { summarizeArea, summarizeCodedArea } from './areaSummary';
import { summarizeAreaBan } from './closedAirspace';
import { readEnclosedNotice } from './enclosedNotice';
import { summarizeAreaOutage, summarizeFlightRestriction } from './faaAirspace';
import { describeExemption, findFact } from './facts';
import { describeVerticalRange } from './location';
import { type AirspaceNotice, readAirspaceNotice } from './notice';
import { summarizeVolcano } from './volcanoSummary';

/** A line that already names an exemption or ends with a remark. */
const QUALIFIED_PATTERN = /except|unless|not affected|\)$/;

/** Returns the first statement, and says when later statements extend its ban or make exemptions. */
function summarizeByStatement(source: SummarySource, { facts, end }: AirspaceNotice): string {
  const summary = summarizeStatement(source);
  if (findFact(facts, 'condition', end)?.label !== 'ban' || QUALIFIED_PATTERN.test(summary)) return summary;
  const extendsBan = isOneOf(end, 'AND ALSO') || (end.raw === 'AS' && end.next.raw === 'WELL');
  return summary + (extendsBan && !summary.includes(';') ? MORE_SUFFIX : describeExemption(facts));
}

/** Composes the summary from the parts that the text names, and falls back to its first statement. */
function summarizeNotice(source: SummarySource, notice: AirspaceNotice): string {
  const ban =
    summarizeFlightRestriction(source.first, notice) ?? summarizeAdvisory(notice) ?? summarizeAreaBan(notice);
  if (ban) return ban;
  const summary =
    summarizeArea(notice) ??
    summarizeVolcano(notice) ??
    summarizeActivity(notice) ??
    summarizeAreaOutage(notice) ??
    summarizeCodedArea(notice);
  if (!summary) return summarizeByStatement(source, notice);
  if (notice.isForeign) return summary.replace(EXCEPTION_SUFFIX, '');
  if (notice.start.raw !== 'AIRSPACE') return summary;
  // The FAA gives heights in the text, where other offices use items F and G.
  const range = describeVerticalRange(notice.start);
  return summary.includes(range.slice(2)) ? summary : summary + range;
}

export function summarizeAirspace(source: SummarySource): string {
  const notice = readAirspaceNotice(source);
  const enclosed = readEnclosedNotice(source, notice);
  if (!enclosed) return summarizeNotice(source, notice);
  const summary = summarizeNotice(enclosed.source, readAirspaceNotice(enclosed.source));
  return `Russian notice for ${enclosed.location}, quoted for safety only: ${uncapitalize(summary, enclosed.source.first)}`;
}
