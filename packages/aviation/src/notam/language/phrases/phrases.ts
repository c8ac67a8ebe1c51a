import { WordClass } from '../lexicon/wordClasses';
import { isDuration, isExceptionNotice, startsPhrase } from '../senses/context';
import { hasClass, isOneOf, type Token } from '../tokens';
import { encloseSite } from './bearings';
import { OBSTACLE_KINDS } from './faaKeywords';
import { GEOMETRY_RULES } from './geometryPhrases';
import { mapKeywords, omit, type PhraseRule, replaceSpace } from './phraseRule';
import { SURFACE_RULES } from './surfacePhrases';

export { rewordBearing } from './bearings';
export { rewordHeightRange } from './geometryPhrases';
export type { PhraseRule } from './phraseRule';

const LIGHTED_FIXTURES = 'SIGN SIGNS WINDCONE CONE WINDSOCK SOCK WDI INDICATOR';
const MAX_FIXTURE_LOCATION_LENGTH = 20;
const LIGHT_WORDS = 'TWY RWY CL EDGE THR END TDZ APCH GUARD STOP BAR ENTRANCE TKOF HOLD HLDG PSN';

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

/** `TWY ALL` and `APN ALL APN` as the subject of a statement. */
function rewordAllSurfaces(label: Token): void {
  const { previous, next } = label;
  // A location may precede the FAA keyword.
  if (next.raw !== 'ALL' || next.gap !== ' ' || !(startsPhrase(label) || previous.offset === 0)) return;
  label.text = `all ${label.text}s`;
  omit(next);
  if (next.next.raw.startsWith(label.raw)) omit(next.next);
}

/** `TWY B7, B8` and `FLW TWY` name several. */
const pluralizeLabel: PhraseRule = (label) => {
  const { previous } = label;
  if (!label.text || isRepeatedLabel(label)) return omit(label);
  const first = label.next.raw === 'NR' ? label.next.next : label.next;
  const last = first.next.raw === '/' && first.next.next.role === 'identifier' ? first.next.next : first;
  const second = last.next.next;
  // The comma of `14,16L` lacks its space; that of `2,300FT` separates thousands.
  const lacksSpace = last.role === 'identifier' && last.next.raw === ',' && second.gap === '';
  if (lacksSpace && !/^\d{3}/.test(second.raw)) second.gap = ' ';
  const isList = first.role === 'identifier' && isOneOf(last.next, ', AND &') && second.role === 'identifier';
  const isRange =
    label.raw === 'TWY' && last.next.raw === '-' && second.shape === 'code' && first.raw[0] === second.raw[0];
  const isCollective =
    isOneOf(previous, 'FLW FOLLOWING ALL BOTH') &&
    first.role !== 'identifier' &&
    !(first.raw === '-' && first.isAttached) &&
    (first.shape !== 'word' || hasClass(first, WordClass.Closed | WordClass.Function));
  if (isList || isRange || isCollective) label.text += 's';
  else rewordAllSurfaces(label);
};

/** Whether a fixture and its location precede `light`, as in `SIGN BTN TWY A AND TWY B LGT`. */
function followsLocatedFixture(light: Token): boolean {
  let token = light;
  for (let count = 0; count < MAX_FIXTURE_LOCATION_LENGTH; count++, token = token.previous) {
    if (isOneOf(token.previous, LIGHTED_FIXTURES))
      return isOneOf(token, 'FOR AT ON RWY APCH') || hasClass(token, WordClass.Locator | WordClass.Direction);
    if (isOneOf(token.previous, '. , : LGT U/S')) return false;
  }
  return false;
}

const rewordLight: PhraseRule = (light) => {
  const { previous, next } = light;
  // `TWY-CL-LGT` is one noun phrase.
  let word = light;
  for (; word.isAttached && isOneOf(word.previous.previous, LIGHT_WORDS); word = word.previous.previous)
    removeHyphen(word);
  const endsLocation = previous.role === 'identifier' || isOneOf(previous, 'SIDE END RAMP APN APRON');
  if (endsLocation && hasClass(next, WordClass.Outage) && followsLocatedFixture(light)) {
    replaceSpace(light, ': ');
    light.text = 'light';
  }
  if (next.raw !== "'" || next.next.raw !== 'D') return;
  light.text = 'lighted';
  omit(next);
  omit(next.next);
};

/** `MON WED FRI`. */
const separateWeekdays: PhraseRule = (day) => {
  const { previous } = day;
  if (hasClass(previous, WordClass.Weekday) && !isOneOf(previous, 'DLY DAILY')) replaceSpace(day, ', ');
};

const removeHyphen: PhraseRule = (word) => {
  if (!word.isAttached || word.previous.raw !== '-' || word.previous.gap === '\n') return;
  omit(word.previous);
  word.gap = ' ';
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

/** `THR IDENT LGT (RTIL)` defines the term. */
const keepInBrackets: PhraseRule = (token) => {
  if (token.previous.raw === '(' && token.next.raw === ')') token.text = token.raw;
};

/** `AVBL 10MIN PN` and `EXC TAX 1 HR PPR` state a condition. */
const introduceNoticePeriod: PhraseRule = (notice) => {
  const { previous, next } = notice;
  const period =
    previous.previous.shape === 'number' && previous.shape === 'word' ? previous.previous : previous;
  const isCondition =
    isOneOf(period.previous, 'AVBL AVAILABLE EXC') || (notice.raw === 'PPR' && isExceptionNotice(previous));
  if (!isDuration(previous) || !isCondition) return;
  replaceSpace(period, ' with ');
  notice.text = notice.text.replace(' required', '');
  if (next.shape === 'number') replaceSpace(next, ' on ');
};

/** `AVBL PPR 30MIN`, whose duration is not that of the availability. */
function completeNoticePeriod({ previous, next }: Token): void {
  const unit = next.shape === 'number' ? next.next : next;
  const isComplete = isOneOf(unit.next, 'IN BEFORE BFR PRIOR PN NOTICE ADVANCE');
  if (previous.raw === 'AVBL' && isDuration(unit) && !isComplete) replaceSpace(next, ', lead time ');
}

/** `SFC-900FT AVOIDANCE ADZ DLY SR-SS` has limits, an advice and a schedule. */
const separateAdvice: PhraseRule = (advice) => {
  const { previous, next } = advice;
  if (!isOneOf(next, 'ADZ ADZD')) return;
  if (previous.shape !== 'symbol') replaceSpace(advice, '; ');
  if (next.next.raw === 'SFC' || hasClass(next.next, WordClass.Weekday)) replaceSpace(next.next, '; ');
};

/** `RMK/`. */
const rewordRemarkLabel: PhraseRule = ({ next }) => {
  if (next.raw !== '/' || next.next.shape === 'boundary') return;
  next.gap = '';
  next.text = ':';
  if (next.next.gap === '') next.next.gap = ' ';
};

export const PHRASE_RULES: Readonly<Record<string, PhraseRule>> = {
  ...GEOMETRY_RULES,
  ...SURFACE_RULES,
  ...mapKeywords('PAL RTIL RTILS', keepInBrackets),
  AVOIDANCE: separateAdvice,
  PN: introduceNoticePeriod,
  PPR: (token) => {
    if (token.previous.isAttached) keepInBrackets(token);
    introduceNoticePeriod(token);
    completeNoticePeriod(token);
    if (token.next.raw === 'REQUIRED') token.text = token.text.replace(' required', '');
  },
  ...mapKeywords('RMK REMARK', rewordRemarkLabel),
  ...mapKeywords('CLSD PARTLY INSTL TEMPO', removeHyphen),
  WI: (token) => {
    if (!token.isAttached || token.previous.raw !== '-' || token.previous.previous.shape !== 'word') return;
    omit(token.previous);
    token.gap = ', ';
  },
  // `RW18 1360` is a waypoint and its altitude.
  RW: ({ next }) => {
    if (next.isAttached && next.next.shape === 'number') replaceSpace(next.next, ', ');
  },
  'U/S': (token) => {
    removeHyphen(token);
    const { previous, next } = token;
    if (previous.previous.raw === 'OBST' && isOneOf(next, OBSTACLE_KINDS)) replaceSpace(next, ' on ');
    if (next.raw === 'ALTN') replaceSpace(next, '; ');
  },
  ...mapKeywords('APN APRON', rewordAllSurfaces),
  HR: separateHoursLabel,
  DAY: ({ next }) => {
    if (next.gap === ' ' && isOneOf(next, 'NGT NIGHT')) next.gap = ' and ';
  },
  NA: ({ next }) => {
    if (next.raw === '-' && next.isAttached && next.next.lexeme.form === 'word')
      next.gap = next.next.gap = ' ';
  },
  FLT: (token) => {
    if (token.previous.raw === 'FLT' && token.lineBreakCount > 0) replaceSpace(token, '; ');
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
  ...mapKeywords('RCLL REDL RENL RTHL RTZL', shortenRunwayTerm),
  ABN: (token) => {
    if (token.previous.raw === 'AP') token.text = 'beacon';
  },
  ...mapKeywords('MON TUE WED THU FRI SAT SUN', separateWeekdays),
  LGT: rewordLight,
  ...mapKeywords('RWY TWY STAND', pluralizeLabel),
  AREA: (token) => {
    if (!token.next.isAttached) encloseSite(token);
  },
  SITE: encloseSite,
  WINGSPAN: (token) => {
    if (token.previous.raw !== 'ACFT' || !isOneOf(token.next, 'MORE LESS GREATER')) return;
    token.gap = ' with a ';
    token.next.gap = ' of ';
  },
};
