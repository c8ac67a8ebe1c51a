import { WordClass } from '../lexicon/wordClasses';
import { isDuration, isExceptionNotice, isModifier } from '../senses/context';
import { hasClass, isOneOf, type Token } from '../tokens';
import { GEOMETRY_RULES } from './geometryPhrases';

export { rewordBearing, rewordHeightRange } from './geometryPhrases';

/** Adds the small words and punctuation that the telegraphic style leaves out around `token`. */
export type PhraseRule = (token: Token) => void;

const SNOW_OBSTRUCTIONS = 'SNOWBANKS SNOWDRIFTS SNOWPILES BERMS DRIFTS WINDROWS';
const WORK_KINDS = `CONST SN SNOW GRASS MOWING OPN SFC HVY RESURFACING SURVEYING PAINTING STEEL RUBBER LINE CRACK
  TRENCHING EXCAVATION ELECTRICAL SWEEPING PAVEMENT MAINT MEN`;
const HYPHENATED_LIGHT_WORDS = 'TWY RWY CL EDGE THR END TDZ APCH GUARD STOP BAR ENTRANCE TKOF HOLD HLDG PSN';
const SURFACE_REMARKS = 'DEICED PLOWED SWEPT SANDED SCARIFIED BA REMAINDER OBS';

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

/** `TWY A WIP GRASS CUTTING` has a subject, and then the kind of work. */
const punctuateWork: PhraseRule = (work) => {
  const { previous, next } = work;
  introduceReason(work);
  if (next.gap !== ' ' || !isOneOf(next, WORK_KINDS)) return;
  const hasSubject =
    previous.shape !== 'symbol' && previous.shape !== 'boundary' && !hasClass(previous, WordClass.Function);
  if (hasSubject && work.gap === ' ') work.gap = ': ';
  next.gap = ', ';
};

/** `WIP CONST EAST SHOULDER`. */
const rewordConstructionWork: PhraseRule = (construction) => {
  const { previous, next } = construction;
  introduceReason(construction);
  if (previous.raw !== 'WIP' || next.raw === 'OF') return;
  previous.text = `construction ${previous.text}`;
  omit(construction);
  if (next.gap === ' ' && next.shape === 'word' && !hasClass(next, WordClass.Function)) next.gap = ', ';
};

/** `CLSD LGTD AND BARRICADED`. */
const separateMarkingStatus: PhraseRule = (barricaded) => {
  const { previous } = barricaded;
  const first = previous.raw === 'AND' && previous.previous.raw === 'LGTD' ? previous.previous : barricaded;
  const lead = first.previous;
  if (first.gap !== ' ' || lead.shape === 'symbol' || hasClass(lead, WordClass.Function)) return;
  if (first !== barricaded || hasClass(lead, WordClass.Closed) || lead.raw === 'ADJ') first.gap = ', ';
};

const rewordLight: PhraseRule = (light) => {
  const { previous, next } = light;
  // `TWY-CL-LGT` is one noun phrase.
  for (
    let word = light;
    word.isAttached && isOneOf(word.previous.previous, HYPHENATED_LIGHT_WORDS);
    word = word.previous.previous
  )
    removeHyphen(word);
  // In `SIGN FOR RWY 09 LGT U/S`, the light is the sign's.
  const label = findLabel(previous);
  if (next.raw === 'U/S' && light.gap === ' ' && label?.previous.raw === 'FOR') light.gap = ': ';
  if (next.raw !== "'" || next.next.raw !== 'D') return;
  light.text = 'lighted';
  omit(next);
  omit(next.next);
};

/** `MON WED FRI`. */
const separateWeekdays: PhraseRule = (day) => {
  const { previous } = day;
  const followsDay = hasClass(previous, WordClass.Weekday) && !isOneOf(previous, 'DLY DAILY');
  if (followsDay && day.gap === ' ') day.gap = ', ';
};

/** `CLSD WIP` and `U/S MAINT` give a reason. */
function introduceReason(reason: Token): void {
  if (reason.gap === ' ' && isOneOf(reason.previous, 'CLSD U/S WITHDRAWN')) reason.gap = ' for ';
}

const removeHyphen: PhraseRule = (word) => {
  if (!word.isAttached || word.previous.raw !== '-') return;
  omit(word.previous);
  word.gap = ' ';
};

const omitRepetition: PhraseRule = (token) => {
  if (token.previous.raw === token.raw && token.gap === ' ') omit(token);
};

/** In `MAY 03 HR 1200-1400`, the day is not a number of hours. */
const separateHoursLabel: PhraseRule = (label) => {
  const { previous, next } = label;
  const followsDay =
    previous.shape === 'number' &&
    (hasClass(previous.previous, WordClass.Month) || previous.previous.shape !== 'word');
  if (!followsDay || label.gap !== '' || !/^\d{4}$/.test(next.raw) || next.next.raw !== '-') return;
  label.gap = ', ';
  label.text = 'hours';
};

/** `NR/NR/NR` reports none of the three runway thirds. */
const mergeMissingValues: PhraseRule = (last) => {
  const first = last.previous.previous.previous.previous;
  if (first.raw !== 'NR' || last.previous.previous.raw !== 'NR' || last.previous.raw !== '/') return;
  for (let token = last; token !== first; token = token.previous) omit(token);
};

/** `THR IDENT LGT (RTIL)` defines the term. */
const keepInBrackets: PhraseRule = (token) => {
  if (token.previous.raw === '(' && token.next.raw === ')') token.text = token.raw;
};

/** `AVBL 10MIN PN` states a condition. */
function introduceNoticePeriod({ previous }: Token): void {
  const period = previous.previous.shape === 'number' ? previous.previous : previous;
  if (isDuration(previous) && period.gap === ' ' && isOneOf(period.previous, 'AVBL AVAILABLE EXC'))
    period.gap = ' with ';
}

export const PHRASE_RULES: Readonly<Record<string, PhraseRule>> = {
  ...GEOMETRY_RULES,
  PAL: keepInBrackets,
  RTIL: keepInBrackets,
  PN: introduceNoticePeriod,
  CLSD: removeHyphen,
  'U/S': (token) => {
    removeHyphen(token);
    const { previous, next } = token;
    const namesObstacle =
      next.gap === ' ' && next.shape === 'word' && isOneOf(next, 'TOWER SMOKE CRANE WIND');
    if (previous.previous.raw === 'OBST' && namesObstacle) next.gap = ' on ';
  },
  APN: omitRepetition,
  COORD: omitRepetition,
  HR: separateHoursLabel,
  NR: mergeMissingValues,
  DAY: ({ next }) => {
    if (next.gap === ' ' && isOneOf(next, 'NGT NIGHT')) next.gap = ' and ';
  },
  NA: ({ next }) => {
    if (next.raw === '-' && next.isAttached && next.next.lexeme.form === 'word')
      next.gap = next.next.gap = ' ';
  },
  FLT: (token) => {
    if (token.previous.raw === 'FLT' && token.lineBreakCount > 0) token.gap = '; ';
  },
  DER: (token) => {
    if (token.next.raw === 'RWY') token.text = 'departure end of';
  },
  'G/A': (token) => {
    const { next } = token;
    if (next.raw !== '/' || next.next.raw !== 'G') return;
    token.text = 'air-ground';
    omit(next);
    omit(next.next);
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
  WIP: punctuateWork,
  MAINT: (token) => {
    if (!isModifier(token)) introduceReason(token);
  },
  ABN: (token) => {
    if (token.previous.raw === 'AP') token.text = 'beacon';
  },
  MON: separateWeekdays,
  TUE: separateWeekdays,
  WED: separateWeekdays,
  THU: separateWeekdays,
  FRI: separateWeekdays,
  SAT: separateWeekdays,
  SUN: separateWeekdays,
  BARRICADED: separateMarkingStatus,
  LGT: rewordLight,
  PPR: ({ previous, next }) => {
    if (!isExceptionNotice(previous)) return;
    previous.gap = ' with ';
    if (next.shape === 'number' && next.gap === ' ') next.gap = ' on ';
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
