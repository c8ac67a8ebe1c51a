import { describeRunwayCondition, formatObservationTime } from './describe';
import type { RunwayThird, SnowtamReport } from './types';
import { collapseWhitespace } from './whitespace';

/** Item F, indexed by deposit code. */
const DEPOSITS = [
  'clear and dry',
  'damp',
  'wet or water patches',
  'rime or frost',
  'dry snow',
  'wet snow',
  'slush',
  'ice',
  'compacted or rolled snow',
  'frozen ruts or ridges',
];
/** Item H, by one-digit code. */
const FRICTION_ESTIMATES: Record<string, string> = {
  1: 'poor',
  2: 'medium to poor',
  3: 'medium',
  4: 'medium to good',
  5: 'good',
  9: 'unreliable',
};
const ITEM_LABELS: Record<string, string> = {
  D: 'Cleared length (m)',
  E: 'Cleared width (m)',
  J: 'Critical snowbanks (height in cm, distance in m)',
  K: 'Runway lights obscured',
  L: 'Further clearance (length and width in m)',
  M: 'Clearance expected to be complete by',
  N: 'Taxiways',
  P: 'Taxiway snowbanks',
  R: 'Aprons',
  S: 'Next observation',
  T: 'Remarks',
};
const SURFACE_WORDS: Record<string, string> = {
  ALL: 'all',
  APRON: 'apron',
  APRONS: 'aprons',
  REMAINING: 'remaining',
  MIL: 'military',
  RWY: 'runway',
  TWY: 'taxiway',
  TWYS: 'taxiways',
};
const COVERAGE_REMARK = /\bCONTAMINATION\/([\d/]+)\/PERCENT/g;
const LEGACY_VALIDITY_HOURS = 24;

/** A code of several digits lists the layers from the top. Some offices write the deposit in words. */
function describeDeposit(code: string): string | undefined {
  if (code === 'NIL') return DEPOSITS[0];
  if (/^[A-Z ]{3,}$/.test(code)) return code.toLowerCase();
  if (!/^[1-9]{1,4}$/.test(code)) return undefined;
  return [...code].map((digit) => DEPOSITS[Number(digit)]).join(' over ');
}

/** Two digits are a measured coefficient in hundredths; ICAO Annex 15 gives the estimate for each band. */
function describeFriction(code: string): string | undefined {
  if (!/^\d\d$/.test(code)) return FRICTION_ESTIMATES[code];
  const estimateCode = [25, 29, 35, 39, 99].findIndex((upperBound) => Number(code) <= upperBound) + 1;
  return `${FRICTION_ESTIMATES[estimateCode]} (0.${code})`;
}

/** A single value applies to the whole runway. */
function splitThirds(item = ''): string[] {
  const values = item.split(/\s?\/\s?|(?<=[\dX]|NIL) /);
  return values.length === 1 ? [item, item, item] : values;
}

function describeSurfaceWord(word: string): string {
  return SURFACE_WORDS[word] ?? (word.length > 3 ? word.charAt(0) + word.slice(1).toLowerCase() : word);
}

/** Separates the names in a list of taxiways or aprons, which has no punctuation. */
function describeSurfaceNames(names: string): string {
  return names.replace(/(?<=\w) (?=APRON |ALL )/g, ', ').replace(/\b[A-Z]{3,}\b/g, describeSurfaceWord);
}

function parseThirds(items: Record<string, string>): RunwayThird[] {
  const [deposits, depths, frictions] = [items.F, items.G, items.H].map(splitThirds);
  return [0, 1, 2].map((index) => {
    const description = describeDeposit(deposits?.[index] ?? '');
    const depthCode = depths?.[index] ?? '';
    const depth = /^\d+$/.test(depthCode) ? `${Number(depthCode)} mm` : undefined;
    return {
      estimatedFriction: describeFriction(frictions?.[index] ?? ''),
      contaminants: description === undefined && depth === undefined ? [] : [{ description, depth }],
    };
  });
}

function describeItem(letter: string, value: string): SnowtamReport['passages'] {
  const label = ITEM_LABELS[letter] ?? `Item ${letter}`;
  if (letter === 'T')
    return [{ text: `RMK: ${value.replace(COVERAGE_REMARK, 'CONTAMINATION $1 PERCENT')}`, isDecoded: false }];
  let text = value;
  if (letter === 'S' && /^\d{8}$/.test(value)) text = formatObservationTime(value);
  if (letter === 'N' || letter === 'R') {
    // A deposit code follows the last slash of a group; "APRON 1/3 APRON 4/6" is ambiguous and stays.
    text = value
      .replace(/(^|[A-Z]\d?\/)(NIL|[1-9]{1,3})(?= |$)/g, (_, prefix: string, code: string) => {
        return `${prefix.replace('/', ' – ')}${describeDeposit(code)}${code === 'NIL' ? '' : ` (${code})`};`;
      })
      .replace(/\/CLSD\b/g, ' – closed;')
      .replace(/;$/, '');
    text = describeSurfaceNames(text);
  }
  return [{ text: `${label}: ${text}.`, isDecoded: true }];
}

/** Parses items B to T of a SNOWTAM in the format used until November 2021. */
export function parseLegacySnowtam(body: string): SnowtamReport {
  const [preamble = '', ...pieces] = collapseWhitespace(body).split(/(?:^| )([B-HJ-NPRST])\) ?/);
  const report: SnowtamReport = {
    runwayConditions: [],
    observationTimes: [],
    validityHours: LEGACY_VALIDITY_HOURS,
    passages: [{ text: preamble, isDecoded: false }],
  };
  let runwayItems: Record<string, string> = {};
  let laterPassages: SnowtamReport['passages'] = [];
  const finishRunway = (): void => {
    if (runwayItems.C !== undefined) {
      const condition = { runway: runwayItems.C, thirds: parseThirds(runwayItems), isReportedByThird: true };
      const observationTime = report.observationTimes[report.observationTimes.length - 1];
      report.runwayConditions.push(condition);
      report.passages.push({ text: describeRunwayCondition(condition, observationTime), isDecoded: true });
    }
    for (const passage of laterPassages) report.passages.push(passage);
    runwayItems = {};
    laterPassages = [];
  };
  for (let index = 0; index < pieces.length; index += 2) {
    const [letter = '', value = ''] = [pieces[index], pieces[index + 1]?.trim()];
    if (letter === 'B' || letter === 'C') finishRunway();
    const device = letter === 'H' ? /\s([A-Z]{3})$/.exec(value)?.[1] : undefined;
    if (device) laterPassages.push({ text: `Friction measured with ${device}.`, isDecoded: true });
    if (letter === 'B') report.observationTimes.push(value);
    else if ('CFGH'.includes(letter)) runwayItems[letter] = value;
    else laterPassages.push(...describeItem(letter, value));
  }
  finishRunway();
  return report;
}
