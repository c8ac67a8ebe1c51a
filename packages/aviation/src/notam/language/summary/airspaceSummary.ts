import { findToken } from '../clauses';
import { findAirspaceHeading } from '../headings';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import { buildExcerpt } from './excerpt';
import { MAX_LEAD_CLAUSES } from './lead';
import { MAX_SHORT_SUMMARY_LENGTH, summarizeStatement } from './statementSummary';
import type { SummarySource } from './types';

/** Returns `, surface to 400 ft above ground level` when the text has exactly one such range. */
function describeVerticalRange(first: Token): string {
  const isRangeDash = ({ raw, text }: Token): boolean => raw === '-' && text === 'to';
  const dash = findToken(first, BOUNDARY, isRangeDash);
  if (!dash || dash.previous.raw !== 'SFC' || findToken(dash.next, BOUNDARY, isRangeDash)) return '';
  const { next: top } = dash;
  if (top.shape === 'number') return '';
  return `, surface to ${top.text}${isOneOf(top.next, 'AGL AMSL MSL') ? ` ${top.next.text}` : ''}`;
}

/** Summarises `NV..AIRSPACE RENO, NV..TEMPORARY FLIGHT RESTRICTIONS` by its place and its top. */
function summarizeFlightRestriction(first: Token): string | undefined {
  const keyword = findAirspaceHeading(first);
  const placeEnd = keyword && findToken(keyword, BOUNDARY, ({ raw }) => raw.startsWith('..'));
  if (!keyword || placeEnd?.next.raw !== 'TEMPORARY' || placeEnd.next.next.raw !== 'FLIGHT') return undefined;
  const place = keyword.next === placeEnd ? '' : ` (${buildExcerpt(keyword.next, placeEnd)})`;
  return `Temporary flight restriction${place}${describeVerticalRange(placeEnd)}`;
}

export function summarizeAirspace(source: SummarySource): string {
  const { first, clauses } = source;
  const restriction = summarizeFlightRestriction(first);
  if (restriction) return restriction;
  const summary = summarizeStatement(source);
  const lacksRange =
    summary.length < MAX_SHORT_SUMMARY_LENGTH &&
    clauses.length <= MAX_LEAD_CLAUSES &&
    !/\d (?:ft|m)|FL\d|surface|not affected|exceptions/.test(summary);
  return lacksRange ? summary + describeVerticalRange(first) : summary;
}
