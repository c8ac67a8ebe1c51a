import { isBearing, isExceptionNotice } from './senses/senses';
import { hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** Adds the small words and punctuation that the telegraphic style leaves out around `token`. */
export type PhraseRule = (token: Token) => void;

const SNOW_OBSTRUCTIONS = 'SNOWBANKS SNOWDRIFTS SNOWPILES BERMS DRIFTS WINDROWS';
const SURFACE_REMARKS = 'DEICED PLOWED SWEPT SANDED SCARIFIED BA REMAINDER OBS';
const HEIGHT_PATTERN = /^(?:[\d.]+(?:FT|M)|FL\d+|UNL)$/;

function omit(token: Token): void {
  token.gap = token.text = '';
  token.role = 'text';
}

/** Returns the label of the designator that ends at `token`, as `RWY` of `RWY 09/27`. */
function findLabel(token: Token): Token | undefined {
  if (token.role !== 'identifier') return undefined;
  return token.previous.raw === '/' ? token.previous.previous.previous : token.previous;
}

/** The second label of `TWY TWY` or `RWY 09 RWY END LGT`. */
function isRepeatedLabel({ raw, gap, previous, next }: Token): boolean {
  if (gap !== ' ') return false;
  if (previous.raw === raw) return true;
  return findLabel(previous)?.raw === raw && next.shape === 'word' && next.role === 'pending';
}

/** `RWY 09 REDL`, whose last term has "runway" in its meaning. */
const shortenRunwayTerm: PhraseRule = (term) => {
  if (term.gap === ' ' && findLabel(term.previous)?.raw === 'RWY')
    term.text = term.text.replace(/^runway /, '');
};

/** Separates the parts of a surface report: `5/5/5 100 PCT WET DEICED SOLID 2FT BERMS BA GOOD`. */
const punctuateSurfaceReport: PhraseRule = (keyword) => {
  for (let token = keyword.next.next; token.gap !== '\n' && token.shape !== 'boundary'; token = token.next) {
    const { previous, next } = token;
    if (token.raw === '.' || hasClass(token, WordClass.SurfaceReport)) return;
    if (token.gap !== ' ' || previous.shape === 'symbol' || previous.raw === 'AND') continue;
    const followsCodes = previous.raw.length === 1 && previous.previous.previous.previous.raw === '/';
    const isObstruction =
      token.shape === 'code' && (isOneOf(next, SNOW_OBSTRUCTIONS) || next.next.raw === 'PILES');
    if (followsCodes || isObstruction || isOneOf(token, SURFACE_REMARKS)) token.gap = ', ';
  }
};

/** `TWY B7, B8` and `FLW TWY` name several. */
const pluralizeLabel: PhraseRule = (label) => {
  const { previous } = label;
  if (isRepeatedLabel(label)) return omit(label);
  const first = label.next.raw === 'NR' ? label.next.next : label.next;
  const last = first.next.raw === '/' && first.next.next.role === 'identifier' ? first.next.next : first;
  const isList =
    first.role === 'identifier' && isOneOf(last.next, ', AND &') && last.next.next.role === 'identifier';
  const isRange =
    first.role === 'identifier' &&
    label.raw === 'TWY' &&
    first.next.raw === '-' &&
    first.next.next.shape === 'code' &&
    first.raw[0] === first.next.next.raw[0];
  const isCollective =
    isOneOf(previous, 'FLW FOLLOWING ALL') &&
    first.role !== 'identifier' &&
    !(first.raw === '-' && first.isAttached) &&
    (first.shape !== 'word' || hasClass(first, WordClass.Closed | WordClass.Function));
  if (isList || isRange || isCollective) label.text += 's';
};

/** `SFC-400FT` and `3000FT AMSL-FL100`. */
export const rewordHeightRange: PhraseRule = (dash) => {
  const { previous, next } = dash;
  if (next.shape === 'symbol' || previous.role === 'coordinate' || previous.role === 'time') return;
  if (!HEIGHT_PATTERN.test(next.raw) && !isOneOf(next.next, 'FT M')) return;
  if (!isOneOf(previous, 'SFC GND AMSL AGL MSL') && !/^(?:\d+FT|FL\d+)$/.test(previous.raw)) return;
  if (dash.gap === '\n') return;
  dash.gap = next.gap = ' ';
  dash.text = 'to';
};

/** `RAMP WIP CONST EAST SHOULDER`. */
const rewordConstructionWork: PhraseRule = (construction) => {
  const { previous, next } = construction;
  if (previous.raw !== 'WIP') return;
  const subject = previous.previous;
  if (
    previous.gap === ' ' &&
    subject.shape !== 'symbol' &&
    subject.raw !== 'DUE' &&
    !hasClass(subject, WordClass.Function)
  )
    previous.gap = ': ';
  previous.text = `construction ${previous.text}`;
  omit(construction);
  if (next.gap === ' ' && next.shape === 'word' && !hasClass(next, WordClass.Function)) next.gap = ', ';
};

const joinPredicate: PhraseRule = (predicate) => {
  if (!predicate.isAttached || predicate.previous.raw !== '-') return;
  omit(predicate.previous);
  predicate.gap = ' ';
};

export const PHRASE_RULES: Readonly<Record<string, PhraseRule>> = {
  CLSD: joinPredicate,
  'U/S': (token) => {
    joinPredicate(token);
    const { previous, next } = token;
    const namesObstacle =
      next.gap === ' ' && next.shape === 'word' && isOneOf(next, 'TOWER SMOKE CRANE WIND');
    if (previous.previous.raw === 'OBST' && namesObstacle) next.gap = ' on ';
  },
  APN: (token) => {
    if (token.previous.raw === 'APN' && token.gap === ' ') omit(token);
  },
  NA: ({ next }) => {
    if (next.raw === '-' && next.isAttached && next.next.lexeme.form === 'word')
      next.gap = next.next.gap = ' ';
  },
  PSN: (token) => {
    const { previous, next } = token;
    const followsSubject = previous.raw === 'OPR' || isOneOf(previous, 'OPERATING ERECTED CRANE');
    if (followsSubject && token.gap === ' ' && next.shape === 'code') token.gap = ' at ';
  },
  ARP: (token) => {
    const distance = token.previous.role === 'identifier' ? token.previous.previous : token.previous;
    if (distance.raw.endsWith('NM') && distance.next.gap === ' ') distance.next.gap = ' from ';
  },
  FLT: (token) => {
    if (token.previous.raw === 'FLT' && token.lineBreakCount > 0) token.gap = '; ';
  },
  LGT: (token) => {
    const { next } = token;
    if (next.raw !== "'" || next.next.raw !== 'D') return;
    token.text = 'lighted';
    omit(next);
    omit(next.next);
  },
  DER: (token) => {
    if (token.next.raw === 'RWY') token.text = 'departure end of';
  },
  FICON: punctuateSurfaceReport,
  RSC: (keyword) => {
    const { next } = keyword;
    const lastRunway = next.next.raw === '/' ? next.next.next : next;
    if (lastRunway.role === 'identifier' && lastRunway.next.gap === ' ') lastRunway.next.gap = ': ';
    punctuateSurfaceReport(keyword);
  },
  RCLL: shortenRunwayTerm,
  REDL: shortenRunwayTerm,
  RENL: shortenRunwayTerm,
  RTHL: shortenRunwayTerm,
  RTZL: shortenRunwayTerm,
  CONST: rewordConstructionWork,
  PPR: ({ previous, next }) => {
    if (!isExceptionNotice(previous)) return;
    previous.gap = ' with ';
    if (next.shape === 'number' && next.gap === ' ') next.gap = ' on ';
  },
  RADIUS: ({ previous, next }) => {
    const followsDistance = hasDigits(previous) || isOneOf(previous, 'NM KM M');
    const precedesPosition = isOneOf(next, 'PSN COORD') || /^\d{4,}[\d.,]*[NS]/.test(next.raw);
    if (followsDistance && precedesPosition) next.gap = ' of ';
  },
  RMK: ({ next }) => {
    if (next.raw !== '/' || next.next.shape === 'boundary' || next.next.gap === '\n') return;
    next.gap = '';
    next.text = ':';
    next.next.gap = ' ';
  },
  RWY: pluralizeLabel,
  STAND: pluralizeLabel,
  TWY: pluralizeLabel,
  WINGSPAN: (token) => {
    if (token.previous.raw !== 'ACFT' || !isOneOf(token.next, 'MORE LESS GREATER')) return;
    token.gap = ' with a ';
    token.next.gap = ' of ';
  },
};

/** Adds the "of" that `3NM NW ALPHA AD` leaves out after the compass point `token`. */
export function rewordBearing(token: Token): void {
  const { previous, next } = token;
  if (next.gap !== ' ' || next.shape !== 'word' || !isBearing(token)) return;
  const isLongDistance = previous.raw.endsWith('NM') || previous.raw.endsWith('KM');
  const namesOrigin = isLongDistance
    ? !hasClass(next, WordClass.Function | WordClass.Direction | WordClass.Closed) &&
      !isOneOf(next, 'SIDE END')
    : isOneOf(next, 'EXTENDED RCL THR APCH AD ARP');
  if (namesOrigin) next.gap = ' of ';
}
