import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { endsPhrase, isModifier, startsPhrase } from './context';
import { isPlural } from './nouns';
import { inflect, type Reading, type ReadingTable } from './readings';

/** The nouns that `ACT` follows as "activity"; after an airspace or its name it is "active". */
const ACTIVITY_KINDS = `BIRD BIRDS WILDLIFE WATERFOWL ANIMAL MIL MILITARY UA UAS UAV RPA RPAS DRONE DRONES ACFT AIRCRAFT
  VEHICLE VEHICLES SYSTEM SYSTEMS UNMANNED VOLCANIC VOLCANO PJE PARACHUTE PARAJUMP GLD GLIDER GLIDERS PARAGLIDER
  PARAMOTOR MICROLIGHT ULTRALIGHT AEROMODEL MODEL KITE HEL HELICOPTER BALLOON BALLOONS ROCKET LAUNCH LASER FIREWORK
  FIREWORKS PYROTECHNIC FRNG BURN FLY FLT FLIGHT AIR AERIAL AEROBATIC AEROBATICS ACROBATIC SPORT SPORTS SURVEY TRG
  TRANSPORTATION CONST CONSTRUCTION MAINT CRANE DEFENCE RESPONSE REAL ACTUAL TIME SPECIAL INTENSE INCREASED OTHER ABV
  BAT BATS VIP PLANNED SPRAY DRG DURING CHECK`;
const OPERATION_STATES = 'UNREL UNRELIABLE PROHIBITED SUSPENDED PERMITTED ALLOWED AUTH';
const HOURS = 'HR HRS HOURS HOUR TIME TIMES';

function precedesYear({ next }: Token): boolean {
  const year = next.raw === '(' ? next.next : next;
  return /^(?:19|20)\d\d$/.test(year.raw) && (year !== next || !year.next.isAttached);
}

function followsGerund({ previous }: Token): boolean {
  return previous.role === 'text' && previous.raw.endsWith('ING');
}

/** Whether `token` follows `BY AD` or `FM THE AP`. */
function followsAerodromeAgent(token: Token): boolean {
  const { previous } = token;
  return (
    hasClass(previous, WordClass.AerodromeLabel) &&
    (isOneOf(previous.previous, 'THE BY FM FROM WITH TO CTC CONTACT') || token.next.raw === ':') &&
    !isModifier(token)
  );
}

/** `OPR OF UAS SHALL`. */
function isSubjectOfObligation({ next }: Token): boolean {
  const end = next.next.next.next.next;
  return findToken(next, end, (word) => isOneOf(word, 'SHALL MUST SHOULD')) !== undefined;
}

/** `UAS (DRONE) WILL TAKE PLACE`, where the aircraft stand for their activity. */
function isSubjectOfTakePlace({ previous, next }: Token): boolean {
  if (isOneOf(previous.raw === 'UNMANNED' ? previous.previous : previous, 'BY OF WITH')) return false;
  const parenthesisEnd =
    next.raw === '(' ? findToken(next, next.next.next.next.next, ({ raw }) => raw === ')') : undefined;
  const verb = parenthesisEnd?.next ?? next;
  return isOneOf(verb.raw === 'WILL' ? verb.next : verb, 'TAKE TAKES TAKING');
}

const OPERATE: Reading[] = inflect(
  { verb: 'operate', gerund: 'operating', plural: 'operators', noun: 'operation', other: 'operating' },
  [
    { text: 'operating', before: HOURS },
    { text: 'operating', before: 'BUT', when: ({ next }) => isOneOf(next.next, 'GND GROUND') },
    { text: 'operational', before: 'AIR', when: ({ next }) => isOneOf(next.next, 'TFC TRAFFIC') },
    { text: 'operational', after: 'FOR EXC EXCEPT', before: 'AND MIL FLT FLTS FLIGHTS TFC TRAFFIC' },
    { text: 'operation', after: 'GNSS GPS' },
    {
      text: 'operational',
      before:
        'REASON REASONS RQ RQMNTS RQMTS LIMITATIONS REQUIREMENT REQUIREMENTS RESTRICTIONS CONSTRAINTS NEEDS STATUS BUT',
    },
    { text: 'operational', after: 'YET FULLY NON REMAIN REMAINS' },
    {
      text: 'operations',
      after: 'FLT FLIGHT IFR VFR NGT NIGHT DAY DAYLIGHT MIL CIV',
      when: (token) => !isModifier(token),
    },
    { text: 'operation', before: 'WILL', when: ({ next }) => next.next.raw === 'TAKE' },
    { text: 'operators', after: 'ALL PRIVATE SKED AIRLINE BASED', when: (token) => !isModifier(token) },
    { text: 'operator', before: 'CTC CONTACT TEL MUST SHALL SHOULD WILL' },
    { text: 'operator', before: ':', when: startsPhrase },
    { text: 'operator', before: 'OF', when: isSubjectOfObligation },
    { text: 'operator', after: 'BASE', when: ({ previous }) => previous.previous.raw === 'FIXED' },
    { text: 'operator', after: 'OR', when: ({ previous }) => previous.previous.raw === 'OWNER' },
    { text: 'operator', after: 'THE BY', when: (token) => !isModifier(token) && token.next.raw !== 'OF' },
    { text: 'operator', when: followsAerodromeAgent },
    { text: 'operation', after: 'CRANE', when: ({ previous }) => previous.previous.raw === 'NO' },
    { text: 'operated', before: 'BY' },
    { text: 'operation', after: 'INTO IN' },
    { text: 'operation', after: 'FM FROM', when: ({ previous }) => previous.previous.raw === 'WITHDRAWN' },
    { text: 'operation', when: ({ next }) => next.gap === ' ' && isOneOf(next, OPERATION_STATES) },
    { text: 'operations', after: 'FLT', when: ({ previous }) => isOneOf(previous.previous, 'DRG DURING') },
    { text: 'operation', after: 'OF', when: ({ previous }) => isOneOf(previous.previous, HOURS) },
    { text: 'operational', when: (token) => token.previous.role === 'identifier' && endsPhrase(token) },
  ],
);

const AIRCRAFT: Reading[] = [{ text: 'aircraft activity', after: 'UNMANNED', when: isSubjectOfTakePlace }];
const UNMANNED_ACTIVITY: Reading = { text: 'unmanned aircraft activity', when: isSubjectOfTakePlace };

/** The terms that say that something operates or takes place. */
export const OPERATION_READINGS: ReadingTable = {
  ACFT: AIRCRAFT,
  AIRCRAFT,
  ACT: inflect({ verb: 'act', participle: 'active', plural: 'activities', noun: 'activity' }, [
    {
      text: 'Act',
      after: 'AVIATION AERONAUTICS NAVIGATION SECURITY FEDERAL',
      when: ({ next }) => next.raw !== 'WILL',
    },
    { text: 'Act', when: (token) => token.previous.lexeme.form === 'word' && precedesYear(token) },
    { text: 'ACT', when: ({ next }) => hasClass(next, WordClass.Navaid) && next.gap === ' ' },
    { text: 'active', after: 'WHEN IF WHILE REMAIN REMAINS BECOMES' },
    {
      text: 'activation',
      before: 'OF',
      when: (token) => startsPhrase(token) || isOneOf(token.next.next, 'AREA AREAS AIRSPACE'),
    },
    { text: 'activities', before: 'ARE' },
    { text: 'activities', after: ACTIVITY_KINDS, when: isPlural },
    { text: 'activity', after: ACTIVITY_KINDS },
    { text: 'activity', when: ({ previous }) => previous.text === 'aircraft' },
    {
      text: 'activity',
      before: 'INCREASED INCREASES ANNOUNCED TAKING KNOWN INPR INFO INFORMATION PERIOD TIMINGS HR',
    },
    { text: 'activity', before: 'SUBJ SUBJECT', when: ({ previous }) => !hasDigits(previous) },
    { text: 'activity', when: followsGerund },
    { text: 'activity', when: ({ previous }) => isOneOf(previous.previous, 'DRG DURING') },
    { text: 'activity', when: (token) => startsPhrase(token) && token.next.raw === 'COORDINATED' },
    { text: 'activity', after: 'THIS THE OF', when: ({ next }) => !isOneOf(next, 'AREA AREAS AIRSPACE RWY') },
  ]),
  // French offices write `MINIMA OPS`; the reading of OPS has both words, in English order.
  MINIMA: [{ text: '', before: 'OPS', when: ({ next }) => next.gap === ' ' }],
  MNM: [
    { text: 'minima', after: 'WX', when: (token) => !isModifier(token) },
    { text: 'minima', after: 'TKOF LDG AD', before: 'RWY RNP' },
    { text: 'minima', before: 'LNAV LPV ILS' },
    { text: 'minima', before: 'RNP LOC VOR NDB', when: ({ next }) => isOneOf(next.next, 'RWY X Y Z') },
    { text: 'minima', before: 'AMD AMENDED CHG CHANGED MODIFIED' },
  ],
  OPER: OPERATE,
  OPR: OPERATE,
  OPS: [
    { text: 'operating minima', after: 'MINIMA', when: ({ previous }) => previous.text === '' },
    { text: 'OPS', after: 'PANS' },
    { text: 'OPS', when: ({ previous }) => isOneOf(previous.previous, 'PANS PAPI') },
    { text: 'operating', before: HOURS },
    { text: 'operation', after: 'IN INTO', when: (token) => !isModifier(token) },
    {
      text: 'of operation',
      after: 'HR HRS HOURS',
      when: (token) => token.lineBreakCount === 0 && endsPhrase(token),
    },
    { text: 'operation', after: 'OF', when: ({ previous }) => isOneOf(previous.previous, HOURS) },
  ],
  // `UA/A 451` names an upper and a lower airway.
  UA: [
    { text: 'UA', before: '/', when: ({ next }) => next.next.raw === 'A' },
    { text: 'unmanned', before: 'ACFT AIRCRAFT' },
    { text: 'unmanned aerial', before: 'VEHICLE VEHICLES' },
    UNMANNED_ACTIVITY,
  ],
  UAS: [UNMANNED_ACTIVITY],
};
