import { MORE_SUFFIX } from '../suffixes';
import {
  CHANGE_PATTERN,
  joinList,
  type LabelRule,
  listLabels,
  listMatches,
  OUTAGE_PATTERN,
  removeDuplicates,
} from '../wording';
import { hasPredicate } from './statements';

const MINIMA = 'minima';
const MISSED_APPROACH = 'missed approach';
export const OTHER_PART = 'other data';

/** The parts of a procedure whose new values are too many to quote. */
const PARTS: readonly LabelRule[] = [
  [
    MINIMA,
    /\b(?:MINIMAS?|MINIMUMS|MNM OPERATIONNELS|OC[AH]|MD[AH]|DA ?[(/]D?H)\b(?! \(MSA| MINIMUM \d)|\bCAT [A-D]\S* \d{3,4} ?\(\d+\)|\bVIS\b.*\d,?\d00 M/,
  ],
  [MISSED_APPROACH, /(?:^(?:\w+ ){0,2}|CHANGES? TO )MISSED AP(?!.*GRAD)|MISSED AP\w+ (?:INSTR|PROC|TURN)/],
  // Beside minima, a gradient labels a row. On an approach chart, the design gradient can be a descent.
  [
    'climb gradient',
    /^(?!.*(?:\b(?:OC[AH]|MINIMA|NOT CONSIDERED|THEORETICAL)\b|\d{3} ?\(\d+\))).*\b(?:CLIMB|ADDITIONAL) GRAD/,
  ],
  ['procedure design gradient', /\bPDG\b(?!.*CLIMB GRAD)/],
  ['close-in obstacles', /\bCLOSE-IN OBST/],
  ['minimum sector altitudes', /\b(?:MSA|(?:MINIMUM|MNM) SECTOR ALT\w*)\b/],
  ['minimum altitudes', /\b(?:MOCA|TAA|MHA|(?:MINIMUM|MNM|MIN SEGMENT) (?!SECTOR)(?:\w+ ){0,2}ALT\w*)\b/],
];
/** Data that any instruction can mention, so that only a line which replaces a value counts. */
const DETAILS: readonly LabelRule[] = [
  ['courses', /\b(?:HDG|HEADING|COURSE|TRACK|ORIENTATION|RADIAL|BEARING|BRG)\b|\b\d{3} DEG/],
  ['elevation', /\bELEV|\bALT THR/],
  ['speed limits', /\bIAS\b|\d KT\b/],
  ['frequencies', /\d [KM]HZ\b/],
  ['coordinates', /\bCOORD|\d{6}(?:\.\d+)?[NS]\b/],
];
/** In a note or a denial, the name of a part does not mean that the part changes. */
const MENTION_PATTERN = /\b(?:UNCHANGED|NOT? (?:CHANGE|AFFECT)\w*|NOTES?|REMARKS?|RMK)\b/;
const VALUE_PATTERN = /\d{3}|\d ?(?:PCT|PER ?CENT|%)/;
/** A row of minima or of sector altitudes, or a table or a remark that follows from them. */
const ROW_PATTERN = /\b(?:CAT|NOTE|RMK|SECTOR \d|DIST\/ALT|IN FORCE)\b/;
const TAKEOFF_PATTERN = /\b(?:TKOF|TAKE.?OFF)\b/;
/** `GP U/S` names a line of minima. */
const MINIMA_LINE_PATTERN = /\bGP U\/S/g;
const MANOEUVRE_PATTERN = /\b(?:CLIMB (?:ON|TO|STRAIGHT)|TURN|PROCEED|CROSS)\b/;
const NO_FACT_PATTERN =
  /\b(?:FLW|FOLLOW\w*|UNCHANGED|NO CHANGE|CRANES?|OBST\w*|CAT|SECTOR \d|DIST\/ALT)\b|(?:READ|AMD|INSTEAD OF)$/;
/** `VM(C)` is the British term for circling. */
const CIRCLING_PATTERN = /\bCIRCLING\b|VM\(C\)/;
const OTHER_MINIMA_PATTERN =
  /\b(?:STRAIGHT|ALTERNATE|S-I|[LV]NAV|LPV|DA|(?:ILS|LOC|VOR|NDB|RNP)\b.*\d{3} ?(?:FT ?)?\()/;

/** The lines of minima on a chart, and the approaches whose minima have no line of their own. */
const MINIMA_KIND_PATTERN =
  /\b(?:LNAV[ /-]+VNAV|LNAV|LPV|CAT[ -]?(?:I+|[123])\b|III|LOC|LLZ|VOR|NDB|TACAN|GLS|PAR|SRA|CIRCL\w+|MV[LI]|GP)\b/g;

export function statesOutage(source: string): boolean {
  return OUTAGE_PATTERN.test(source.replace(MINIMA_LINE_PATTERN, ''));
}

/** Lists the parts that `line` gives a change or a value for. The values of a table header are in `nextLine`. */
function listChangedParts(line: string, nextLine = ''): string[] {
  const isChange = VALUE_PATTERN.test(line) || VALUE_PATTERN.test(nextLine) || CHANGE_PATTERN.test(line);
  return isChange && !MENTION_PATTERN.test(line) ? listLabels(line, PARTS) : [];
}

/** Lists the data that `line` gives a new value for, unless it is a row of a part. */
function listChangedDetails(line: string): string[] {
  const isChange = CHANGE_PATTERN.test(line) || /\bFM \d{3} DEG TO \d/.test(line);
  if (!isChange || !/\d{3}|\d\.\d/.test(line) || ROW_PATTERN.test(line)) return [];
  const details = MANOEUVRE_PATTERN.test(line) ? [] : listLabels(line, DETAILS);
  return details.length > 0 ? details : [OTHER_PART];
}

/** Whether `line` gives an instruction or a fact, as opposed to a row of values or a heading. */
function statesFact(line: string): boolean {
  return MANOEUVRE_PATTERN.test(line) || (hasPredicate(line) && !NO_FACT_PATTERN.test(line));
}

/** Names the line of minima that changes, if it stands before the first row and no other line is named. */
function nameMinima(source: string): string {
  const heading = source.replace(/(?:\d{3} ?(?:FT ?)?[(/]|(?:MINIMA|OC[AH]\S*) AND)[^]*/, '');
  if (CIRCLING_PATTERN.test(heading) && !OTHER_MINIMA_PATTERN.test(source)) return `circling ${MINIMA}`;
  const [kind = '', otherKind] = listMatches(source, MINIMA_KIND_PATTERN);
  const isOnlyLine = !otherKind && heading.includes(kind) && !CIRCLING_PATTERN.test(source);
  const isLine = kind.startsWith('CAT')
    ? !/RN[PA]/.test(source)
    : /^L[NP]/.test(kind) && !/ILS|NAV ONLY/.test(source);
  return isOnlyLine && isLine ? `${kind} ${MINIMA}` : MINIMA;
}

/** An increase for inoperative lights is a note, and says nothing about the new minima. */
function describeDirection(source: string): string {
  if (/\bDELETED\b/.test(source) && !/\d{3} ?\(|\n/.test(source)) return 'deleted';
  const isRaised = /INCR|RAISED/.test(source.replace(/INOP.*/g, '')) && !/DECR|REDUCED/.test(source);
  return isRaised ? 'raised' : 'changed';
}

/** Names the parts that change, unless one is taken out of use. `DETAILS` count alone only if `acceptsDetails`. */
export function describeChangedParts(source: string, acceptsDetails: boolean): string | undefined {
  if (statesOutage(source) || TAKEOFF_PATTERN.test(source)) return undefined;
  const lines = source.split('\n');
  const partsByLine = lines.map((line, index) => listChangedParts(line, lines[index + 1]));
  const parts = removeDuplicates(partsByLine.flat());
  if (parts.length === 0 && !acceptsDetails) return undefined;
  const otherLines = lines.filter((_, index) => !partsByLine[index]?.length);
  const details = removeDuplicates(otherLines.flatMap(listChangedDetails));
  const names = [...parts, ...details.filter((detail) => detail !== OTHER_PART)];
  if (names.length === 0) return undefined;
  if (details.includes(OTHER_PART)) names.push(OTHER_PART);
  const direction = names.length === 1 && parts.length === 1 ? describeDirection(source) : 'changed';
  const text = `${joinList(names)} ${direction}`;
  // The first line is the heading, and a missed approach takes several lines.
  const omitsFact =
    !details.includes(OTHER_PART) &&
    !parts.includes(MISSED_APPROACH) &&
    otherLines.some((line) => line !== lines[0] && statesFact(line) && listChangedDetails(line).length === 0);
  return text.replace(MINIMA, () => nameMinima(source)) + (omitsFact ? MORE_SUFFIX : '');
}
