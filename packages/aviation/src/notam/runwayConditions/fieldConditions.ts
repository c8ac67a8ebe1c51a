import { UNDECODED_SURFACE } from './describe';
import type { Contaminant, RunwayCondition, RunwayThird } from './types';
import { collapseWhitespace } from './whitespace';

const RUNWAY = String.raw`(\d\d[LRC]?(?:/\d\d[LRC]?)?)`;
/** The runway must open its sentence: in "TWY B BTN TWY A AND RWY 12 FICON" the report is for the taxiway. */
const REPORT_START = new RegExp(
  String.raw`(?:(?:^(?:[A-Z0-9]{3,4} )?|\. )RWY ${RUNWAY} FICON|\bRSC ${RUNWAY})(?: ([0-6]/[0-6]/[0-6]))? `,
  'g',
);
const MATERIAL = String.raw`(?:(?:DRY|WET|COMPACTED) (?:SNOW|SN)|WET ICE|SLIPPERY (?:WHEN )?WET|STANDING WATER|WATER|SLUSH|FROST|ICE|MUD|ASH|OIL|SAND|DRY|WET)\b`;
const CONTAMINANT = new RegExp(
  String.raw`^(?:(\d{1,3}) PCT )?(?:(PATCHY) )?(?:(\d[\d/. ]{0,6}?) ?IN )?(${MATERIAL}(?: (?:OVER|ON TOP OF) ${MATERIAL})?)(,| AND\b)? ?`,
);
/** A FICON may report only what lies along the runway. */
const BANKS = /^(\d+) ?(IN|FT) (SNOWBANKS|BERMS|WINDROWS|DRIFTS)\b/;
const MAX_DESCRIPTION_LENGTH = 500;

/** Reads the comma-separated descriptions at the start of `text`, up to the first treatment or remark. */
function readSurfaces(text: string): Contaminant[][] {
  const [, height, unit, banks] = BANKS.exec(text) ?? [];
  if (banks) return [[{ description: banks.toLowerCase(), depth: `${height} ${unit?.toLowerCase()}` }]];
  const surfaces: Contaminant[][] = [];
  let remainingText = text;
  let separator: string | undefined = ',';
  while (separator !== undefined) {
    const match = CONTAMINANT.exec(remainingText);
    if (!match) break;
    const material = (match[4] ?? '').replace(/\bSN\b/g, 'SNOW').toLowerCase();
    if (separator === ',') surfaces.push([]);
    surfaces[surfaces.length - 1]?.push({
      description: match[2] ? `patchy ${material}` : material,
      coveragePercent: match[1] ? Number(match[1]) : undefined,
      depth: match[3] && `${match[3]} in`,
    });
    separator = match[5];
    remainingText = remainingText.slice(match[0].length);
  }
  return surfaces;
}

/** Finds the runway reports in a US FICON or a Canadian RSC notice. */
export function findFieldConditions(body: string): RunwayCondition[] {
  if (!body.includes('FICON') && !body.includes('RSC')) return [];
  const text = collapseWhitespace(body);
  const conditions: RunwayCondition[] = [];
  REPORT_START.lastIndex = 0;
  for (let match = REPORT_START.exec(text); match; match = REPORT_START.exec(text)) {
    let surfaces = readSurfaces(
      text.slice(REPORT_START.lastIndex, REPORT_START.lastIndex + MAX_DESCRIPTION_LENGTH),
    );
    // Any other count cannot be assigned to the thirds.
    if (surfaces.length !== 1 && surfaces.length !== 3) surfaces = [[UNDECODED_SURFACE]];
    const codes = match[3]?.split('/').map(Number);
    const thirds = [0, 1, 2].map((index): RunwayThird => ({
      conditionCode: codes?.[index],
      contaminants: surfaces[index] ?? surfaces[0] ?? [],
    }));
    const isReportedByThird = codes !== undefined || surfaces.length === 3;
    conditions.push({ runway: match[1] ?? match[2] ?? '', thirds, isReportedByThird });
  }
  return conditions;
}
