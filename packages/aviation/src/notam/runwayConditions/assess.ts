import { interpretNotamBody, type NotamInterpretation, type NotamSeverity } from '../language';
import { SEVERITY_RANKS } from '../severity';
import { describeBraking, formatConditionCodes, rateSurface } from './describe';
import { describeHazards, hasHazard } from './hazards';
import type { Contaminant, RunwayCondition, RunwayThird } from './types';

const CLEAR_SURFACE = /^(?:dry|wet|damp|clear and dry|wet or water patches)$/;
/** Up to this coverage, the Global Reporting Format does not count a third as contaminated. */
const MAX_UNCONTAMINATED_PERCENT = 25;
const MAX_CONDITIONS_LENGTH = 130;
const SNOW_CLOSURE = /\bSNO(?:CLO|W\s?(?:CLSD|CLOSED)\b)/;
const UNCLEARED_EDGES = /\b(?:REMAINDER|REMAINING\s+WIDTH)\s+(?!(?:DRY|WET)(?:\.|\s+OBS))/;
const LOW_FRICTION_INDEX = /\bCRFI (\S+) -?\d+C (\.[012]\d)\b/;
const OUTAGE_REMARK =
  /\b(?=[NU])(?:U\/S|UNSERVICEABLE|UNAVAILABLE|NOT\s+(?:AVBL|AVAILABLE)|NO\s+(?:JET\s+)?FUEL)\b/;
const MAX_OUTAGE_REMARKS = 2;

function isExtensiveIce({ description = '', coveragePercent = 100 }: Contaminant): boolean {
  return /^(?:wet )?ice$|(?:over|of) ice$/.test(description) && coveragePercent > MAX_UNCONTAMINATED_PERCENT;
}

function rateSeverity(third: RunwayThird): NotamSeverity {
  const rating = rateSurface(third);
  const { contaminants } = third;
  if (rating === 'poor' || (rating === 'unrated' && contaminants.some(isExtensiveIce))) return 'critical';
  const isClear = contaminants.every(({ description = '' }) => CLEAR_SURFACE.test(description));
  const isUnreported = rating === 'unrated' && contaminants.length === 0;
  return rating === 'medium' || !isClear || isUnreported ? 'caution' : 'information';
}

/** Returns the friction of the worst third of a report in the old format, unless it is good. */
function describeLowFriction({ thirds }: RunwayCondition): string | undefined {
  const worst =
    thirds.find((third) => rateSurface(third) === 'poor') ??
    thirds.find((third) => rateSurface(third) === 'medium');
  return worst && describeBraking(worst);
}

function summarizeSurface(condition: RunwayCondition): string {
  const contaminants = condition.thirds.flatMap((third) => third.contaminants);
  // A condition code accounts for the coverage, but "ice (6/6/6)" would contradict itself without it.
  const showsCoverage =
    !condition.isReportedByThird || condition.thirds.every(({ conditionCode }) => conditionCode === 6);
  const descriptions = contaminants.flatMap(({ description, coveragePercent }) => {
    if (description === undefined) return [];
    const isCoverageRelevant = showsCoverage && coveragePercent !== undefined && description !== 'dry';
    return isCoverageRelevant ? `${coveragePercent}% ${description}` : description;
  });
  const surface = [...new Set(descriptions)].join(', ') || 'surface not reported';
  const rating = formatConditionCodes(condition) ?? describeLowFriction(condition);
  return rating ? `${surface} (${rating})` : surface;
}

/** Returns what the remarks add to the surface: uncleared edges, and a Canadian friction index below 0.30. */
function summarizeRemarks(text: string, runwayCount: number): string[] {
  const nameRunways = (runways: string[]): string =>
    runways.length > 0 && runways.length < runwayCount ? ` on runway ${runways.join(' and runway ')}` : '';
  const remarks: string[] = [];
  if (text.includes('REMAIN') && UNCLEARED_EDGES.test(text)) {
    const narrowRunways = text
      .split(/\bRSC\s+(?=\d\d)/)
      .flatMap((report) => (UNCLEARED_EDGES.test(report) ? (/^\d\d[LRC]?\b\S*/.exec(report) ?? []) : []));
    remarks.push(`Not cleared to full width${nameRunways(narrowRunways)}`);
  }
  const friction = text.includes('CRFI') && LOW_FRICTION_INDEX.exec(text);
  if (friction) remarks.push(`Low friction index (0${friction[2]})${nameRunways([friction[1] ?? ''])}`);
  return remarks;
}

/** Interprets each remark such as `NO FUEL` or `PAPI U/S` as a notice of its own. Closures are reported apart. */
function interpretOutages(text: string): NotamInterpretation[] {
  if (!OUTAGE_REMARK.test(text)) return [];
  return text
    .split(/\.\s|RMK:/)
    .filter((sentence) => OUTAGE_REMARK.test(sentence) && !/FICON|RSC|\d\/\d\/\d/.test(sentence))
    .slice(0, MAX_OUTAGE_REMARKS)
    .map((sentence) => interpretNotamBody({ text: sentence, locations: [] }))
    .filter(({ closures }) => closures.length === 0);
}

/** Orders reports from the worst: by severity, then by the lowest condition code, which is 4 where none is given. */
function rankCondition({ thirds }: RunwayCondition): number {
  return Math.min(
    ...thirds.map((third) => 10 * SEVERITY_RANKS[rateSeverity(third)] + (third.conditionCode ?? 4)),
  );
}

/** Names together the runways that share a description. */
function summarizeConditions(conditions: RunwayCondition[]): string {
  const runwaysBySurface = new Map<string, Set<string>>();
  for (const condition of conditions) {
    const surface = summarizeSurface(condition);
    runwaysBySurface.set(surface, (runwaysBySurface.get(surface) ?? new Set<string>()).add(condition.runway));
  }
  const phrases = [...runwaysBySurface].map(
    ([surface, runways]) =>
      `${runways.size > 1 ? 'runways' : 'runway'} ${[...runways].join(', ')}: ${surface}`,
  );
  const text = `R${phrases.join('; ').slice(1)}`;
  if (phrases.length === 1 || text.length <= MAX_CONDITIONS_LENGTH) return text;
  const worst = conditions.reduce((left, right) =>
    rankCondition(right) < rankCondition(left) ? right : left,
  );
  return `Runway ${worst.runway}: ${summarizeSurface(worst)}; other runways in the text`;
}

/**
 * Returns the fields of `interpretation` that the runway reports in `text` determine. The severity is that
 * of the worst third, closure or remark; a closure leads the summary.
 */
export function assessRunwayConditions(
  conditions: RunwayCondition[],
  text: string,
  interpretation: NotamInterpretation,
): Pick<NotamInterpretation, 'summary' | 'severity' | 'category' | 'runways'> {
  const severities = new Set(conditions.flatMap((condition) => condition.thirds.map(rateSeverity)));
  const sentences = [summarizeConditions(conditions)];
  if (interpretation.closures.length > 0) {
    severities.add(interpretation.severity);

    sentences.unshift(interpretation.summary);
  } else if (text.includes('SNO') && SNOW_CLOSURE.test(text)) {
    severities.add('critical');
    sentences.unshift('Snow closure');
  }
  for (const outage of interpretOutages(text)) {
    severities.add(outage.severity);
    sentences.push(outage.summary);
  }
  const remarks = summarizeRemarks(text, conditions.length);
  if (remarks.length > 0) severities.add('caution');
  sentences.push(...remarks);
  if (severities.size === 1 && severities.has('information') && hasHazard(text)) {
    // "Dry" alone would hide the reason for the severity.
    if (sentences.length === 1) sentences.push(describeHazards(text, interpretation.plainText));
    severities.add('caution');
  }
  return {
    summary: [...new Set(sentences)].join('. '),
    severity: severities.has('critical') ? 'critical' : severities.has('caution') ? 'caution' : 'information',
    category: 'runway',
    runways: [...new Set([...conditions.map(({ runway }) => runway), ...interpretation.runways])],
  };
}
