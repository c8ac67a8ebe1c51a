import { joinList, type LabelRule, listLabels, listMatches, removeDuplicates } from '../wording';

const MAX_NAMES_LENGTH = 85;
const MAX_RUNWAY_COUNT = 3;

export const NUMERAL = '(?:ONE|TWO|THREE|FOUR|FIVE|SIX|SEVEN|EIGHT|NINE)';
const AID = '(?:ILS|LOC|LLZ|RNP|RNAV|D?VOR|NDB|TACAN|GLS|IGS|SRA|PAR|ASR)';
const AID_PATTERN = new RegExp(`\\b${AID}\\b`, 'g');
/** `ILS`, `VOR/DME Z` or `RNAV (GNSS) Y`. */
const APPROACH_TYPE = `${AID}(?: ?\\((?:GNSS|GPS|RNP|[LW-Z])\\)|[/ ]DME| GNSS| AR| CAT[ -]I+)*(?:[ -][A-NP-Z]\\b)?(?: CAT[ -]I+)?`;
const APPROACH_TYPES = `\\b${APPROACH_TYPE}(?:(?: O[RU]? | ?/ ?| AND |, ?| )${APPROACH_TYPE}){0,3}`;
const RUNWAY =
  '\\d\\d?[LRC]?(?:(?: ?/ ?| AND | ET |, ?|-| (?=\\d\\d[LRC]))\\d\\d[LRC]?\\b(?![.(]\\d)|/[LRC]\\b)*\\b';
const APPROACH_PATTERN = new RegExp(
  `(?=[DGILNPRSTV])(?:(${APPROACH_TYPES})(?: (?:APCH|APPROACH|PROC|PROCEDURE|IAP|FOR|I-\\w+))* (?:RWY|RUNWAY) (${RUNWAY})|RWY (${RUNWAY}) (?:FNA )?(${APPROACH_TYPES}))`,
  'g',
);
/** The rest of a name that `APPROACH_PATTERN` did not match, as in `RNP Y AND Z RWY 09`. */
const LEFTOVER_PATTERN = new RegExp(
  `\\b${AID}\\b(?:.{0,14}RWY|[^\\n:.]{0,24}(?: (?:OR?|AND|ET|/)|,) ?\\n)|RWY \\d{3}|\\n ?(?:/|OR|AND) (?:${AID}|CAT)\\b|\\b(?:[LW-Z]|ARA|[LV]NAV|LPV) RWY|\\b${AID} \\d\\d[LRC]?(?:\\n|$)`,
);
const RUNWAY_PATTERN = new RegExp(`\\b(?:RWYS?|RUNWAYS?|PISTES?) ${RUNWAY}`, 'g');
/** `KLO 1A`, `BAKOL2B`, `BAKOL 2B/2C` or the `BAKOL TWO` of `BAKOL TWO DEP`. */
const ROUTE_NAME_PATTERN = new RegExp(
  `\\b(?!(?:RWYS?|AND|SID|STAR|IAC|CAT|FOR|PAGE|AMDT|TABLE|CHART|RNAV|ITEM)\\b)[A-Z]{3,5} ?\\d[A-Z](?:/\\d?[A-Z])*\\b(?: \\([A-Z]+\\d[A-Z]\\))?|\\b[A-Z]+ ${NUMERAL}(?= (?:ARR|DEP))`,
  'g',
);

/** The labels and chart numbers that stand around the names in a list of procedures. */
const LIST_WORD_PATTERN =
  /\b(?:(?:IAC|SID|STAR)[ -]?\d+(?: ?[A-Z]\b)?|AD ?2[ .-][A-Z]{4}[ -]*\d+|SIDS?|STARS?|IA[CP]S?|INSTR(?:UMENT)?|APCH|APPROACH(?:ES)?|PROC(?:EDURES?)?|CHARTS?|THE|FLW|FOLLOWING|AND|FOR|IS|ARE)\b/g;

/** The start or the end of a route, which stands for any procedure. */
const PLACEHOLDER_PATTERN = /RELEVANT\s(?:SID|STAR)\b/g;

const APPROACH = 'approach';
const KINDS: readonly LabelRule[] = [
  [
    'SID',
    new RegExp(`\\b(?=[A-Z])(?:SIDS?\\b|(?:STANDARD(?: INSTRUMENT| INSTR)?|ALL|IFR|INSTR|${NUMERAL}) DEP)`),
  ],
  ['STAR', new RegExp(`\\b(?=[A-Z])(?:STARS?\\b|(?:STANDARD(?: INSTRUMENT| INSTR)?|${NUMERAL}) ARR)`)],
  [
    APPROACH,
    /\b(?=[A-Z])(?:(?<!TO )IA[CP]S?|OC[AH]|MD[AH]|LNAV|LPV|CIRCLING|ILS|(?:INSTR\w*|MISSED) AP\w+|AP\w+ PROC\w*|RWY \w+ APCH)\b/,
  ],
];

export interface ProcedureSubject {
  text: string;
  /** Whether `text` names each procedure, as opposed to their kind. */
  isNamed: boolean;
}

function listRunways(source: string): string[] {
  return listMatches(listMatches(source, RUNWAY_PATTERN).join(' '), /\d\d?[LRC]?(?:\/[LRC])*/g);
}

export function nameRunways(runways: readonly string[]): string {
  return `runway${runways.length > 1 ? 's' : ''} ${joinList(runways)}`;
}

/** Returns ` for runways 09 and 27`, or nothing for a long list. */
export function describeRunways(source: string): string {
  const runways = listRunways(source);
  if (runways.length === 0 || runways.length > MAX_RUNWAY_COUNT || /RWY \d{3}/.test(source)) return '';
  return ` for ${nameRunways(runways)}`;
}

/** Names the approaches runway by runway; undefined when `source` has a runway that none of them accounts for. */
function nameApproaches(source: string): string | undefined {
  if (!source.includes('RWY') && !source.includes('RUNWAY')) return undefined;
  const typesByRunway = new Map<string, string[]>();
  for (const match of source.matchAll(APPROACH_PATTERN)) {
    // The former name of an approach is not a second approach.
    if (source.endsWith('IN PLACE OF ', match.index)) continue;
    const runway = (match[2] ?? match[3] ?? '').replace(/ (?:AND|ET) /g, ' and ');
    const type = (match[1] ?? match[4] ?? '').replace(/ O[RU]? /g, ' or ').replace(/ AND /g, ' and ');
    typesByRunway.set(runway, removeDuplicates([...(typesByRunway.get(runway) ?? []), type]));
  }
  const runwaysByName = new Map<string, string[]>();
  for (const [runway, types] of typesByRunway) {
    const name = `${joinList(types)} ${types.length > 1 ? 'approaches' : 'approach'}`;
    runwaysByName.set(name, [...(runwaysByName.get(name) ?? []), runway]);
  }
  const text = joinList(Array.from(runwaysByName, ([name, runways]) => `${name} ${nameRunways(runways)}`));
  const isComplete =
    text !== '' &&
    listRunways(source).every((runway) => text.includes(runway)) &&
    !LEFTOVER_PATTERN.test(source.replace(APPROACH_PATTERN, '\n'));
  return isComplete ? text : undefined;
}

/** Names the SIDs or STARs; undefined when some are abridged, as in `KLO 1A, 1B`, or stand outside `source`. */
function nameRoutes(kind: string, source: string, wholeSource: string): string | undefined {
  const names = listMatches(source, ROUTE_NAME_PATTERN);
  const isComplete =
    names.length > 0 &&
    names.length === listMatches(wholeSource, ROUTE_NAME_PATTERN).length &&
    !/\b\d[A-Z]\b/.test(source.replace(ROUTE_NAME_PATTERN, ''));
  return isComplete ? `${kind}${names.length > 1 ? 's' : ''} ${joinList(names)}` : undefined;
}

/** Whether `name` is one approach that has every aid that `source` mentions. */
export function isSameApproach(name: string, source: string): boolean {
  return !name.includes('approaches') && listMatches(source, AID_PATTERN).every((aid) => name.includes(aid));
}

export function countProcedures(source: string): number {
  return listMatches(source, APPROACH_PATTERN).length + listMatches(source, ROUTE_NAME_PATTERN).length;
}

/** Returns the words of `source` other than the names, the labels and the runways of procedures. */
export function removeProcedureNames(source: string): string {
  return [APPROACH_PATTERN, ROUTE_NAME_PATTERN, RUNWAY_PATTERN, LIST_WORD_PATTERN, /\W+/g]
    .reduce((text, pattern) => text.replace(pattern, ' '), source)
    .trim();
}

function pluralizeKind(kind: string): string {
  return kind === APPROACH ? 'approach procedures' : `${kind}s`;
}

/** Names the procedures of `source`, or their kind and runways when the names are many or not recognised. */
export function findProcedureSubject(source: string, wholeSource: string): ProcedureSubject | undefined {
  const statedKinds = listLabels(source.replace(PLACEHOLDER_PATTERN, ''), KINDS);
  const approaches = (statedKinds[0] ?? APPROACH) === APPROACH ? nameApproaches(source) : undefined;
  const kind = statedKinds[0] ?? (approaches && APPROACH);
  if (!kind) return undefined;
  const names = kind === APPROACH ? approaches : nameRoutes(kind, source, wholeSource);
  if (names && names.length <= MAX_NAMES_LENGTH && statedKinds.length <= 1)
    return { text: names, isNamed: true };
  const kinds = statedKinds.length > 1 ? statedKinds : [kind];
  return { text: joinList(kinds.map(pluralizeKind)) + describeRunways(source), isNamed: false };
}
