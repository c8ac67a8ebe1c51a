import { describeRunwayCondition, UNDECODED_SURFACE } from './describe';
import { parseLegacySnowtam } from './legacySnowtam';
import type { RunwayCondition, RunwayThird, SnowtamReport } from './types';
import { collapseWhitespace } from './whitespace';

/** Longer descriptions precede those that they start with. */
const SURFACES = [
  '(?:(?:DRY|WET) SNOW|WATER) ON TOP OF COMPACTED SNOW',
  '(?:(?:DRY|WET) SNOW|SLUSH) ON TOP OF ICE',
  'SPECIALLY PREPARED WINTER RUNWAY|STANDING WATER|SLIPPERY WET|WET ICE',
  '(?:COMPACTED|DRY|WET) SNOW|SLUSH|FROST|DRY|WET|ICE|NR',
];

function repeatForThirds(pattern: string): string {
  return `((?:(?:${pattern})\\s?/\\s?){2}(?:${pattern}))`;
}

/** Time, runway, condition codes, coverage, depth, surface and the optional width of the assessed strip. */
const RUNWAY_LINE = new RegExp(
  [
    String.raw`(\d{8})`,
    String.raw`(\d\d[LRC]?)`,
    repeatForThirds('[0-6]|NR'),
    repeatForThirds(String.raw`\d{1,3}|NR`),
    repeatForThirds(String.raw`\d{1,3}|NR`),
    String.raw`${repeatForThirds(SURFACES.join('|'))}\b(?: (\d\d)(?![\d/A-Z]))?`,
  ].join(' '),
  'g',
);
/** The start of a runway line, for those that `RUNWAY_LINE` does not match. */
const MALFORMED_RUNWAY_LINE = /(?:^| )(\d{8}) (\d\d[LRC]?)\b(?: ([0-6])\/([0-6])\/([0-6]))?/g;
const GRF_VALIDITY_HOURS = 8;
/** The European AIS Database wraps a report that was filed in the old format. */
const QUOTED_LEGACY_REPORT = /\bQUOTE (B\).*?)\)? UNQUOTE\b/;
/** The side and the distance in metres, as in "SNOW BANK LR22 FM CL". A line break may follow the decimal point. */
const SNOWBANK_POSITION = /\b(SNOW ?BANKS?) (LR|L|R) ?(\d{1,3}(?:\.\d|\. \d(?= FM\b))?)\b/g;
const SIDE_NAMES: Record<string, string> = { L: 'LEFT', R: 'RIGHT', LR: 'LEFT AND RIGHT' };

function expandSnowbanks(text: string): string {
  if (!text.includes('BANK')) return text;
  return text.replace(
    SNOWBANK_POSITION,
    (_, label: string, side: string, distance: string) =>
      `${label} ${SIDE_NAMES[side]}, ${distance.replace(' ', '')}M`,
  );
}

function splitThirds(field = ''): (string | undefined)[] {
  return field.split('/').map((value) => (value.trim() === 'NR' ? undefined : value.trim()));
}

function parseThirds(match: RegExpExecArray): RunwayThird[] {
  const [coverages, depths, surfaces] = [splitThirds(match[4]), splitThirds(match[5]), splitThirds(match[6])];
  return splitThirds(match[3]).map((code, index) => {
    const [coverage, depth, surface] = [coverages[index], depths[index], surfaces[index]];
    const contaminant = {
      description: surface?.toLowerCase(),
      coveragePercent: coverage === undefined ? undefined : Number(coverage),
      depth: depth === undefined ? undefined : `${Number(depth)} mm`,
    };
    return {
      conditionCode: code === undefined ? undefined : Number(code),
      contaminants: (coverage ?? depth ?? surface) === undefined ? [] : [contaminant],
    };
  });
}

/** Keeps `text` for interpretation, and records what is legible of any runway line in it. */
function addFreeText(report: SnowtamReport, text: string): void {
  report.passages.push({ text: expandSnowbanks(text), isDecoded: false });
  for (const [, time = '', runway = '', ...codes] of text.matchAll(MALFORMED_RUNWAY_LINE)) {
    const thirds = codes.map((code) => ({
      conditionCode: code ? Number(code) : undefined,
      contaminants: [UNDECODED_SURFACE],
    }));
    report.runwayConditions.push({ runway, thirds, isReportedByThird: codes[0] !== undefined });
    report.observationTimes.push(time);
  }
}

/** Parses the body of a SNOWTAM in the Global Reporting Format. */
export function parseGrfSnowtam(body: string): SnowtamReport {
  const text = collapseWhitespace(body);
  const quotation = text.includes('UNQUOTE') ? QUOTED_LEGACY_REPORT.exec(text) : null;
  if (quotation) {
    const legacyReport = parseLegacySnowtam(quotation[1] ?? '');
    const notice = text.slice(0, quotation.index).replace(/^\d{8} \d\d[LRC]? /, '');
    legacyReport.passages.push({
      text: notice + text.slice(quotation.index + quotation[0].length),
      isDecoded: false,
    });
    return legacyReport;
  }
  const report: SnowtamReport = {
    runwayConditions: [],
    observationTimes: [],
    validityHours: GRF_VALIDITY_HOURS,
    passages: [],
  };
  let endIndex = 0;
  RUNWAY_LINE.lastIndex = 0;
  for (let match = RUNWAY_LINE.exec(text); match; match = RUNWAY_LINE.exec(text)) {
    const condition: RunwayCondition = {
      runway: match[2] ?? '',
      thirds: parseThirds(match),
      isReportedByThird: true,
    };
    const width = match[7] ? ` The codes apply to a width of ${match[7]} m.` : '';
    addFreeText(report, text.slice(endIndex, match.index));
    report.runwayConditions.push(condition);
    report.observationTimes.push(match[1] ?? '');
    report.passages.push({ text: describeRunwayCondition(condition, match[1]) + width, isDecoded: true });
    endIndex = RUNWAY_LINE.lastIndex;
  }
  addFreeText(report, text.slice(endIndex));
  return report;
}
