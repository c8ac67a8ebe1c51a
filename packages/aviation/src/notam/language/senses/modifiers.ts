import { FACILITY_LABELS, WordClass } from '../lexicon/wordClasses';
import { isLocationCode } from '../names/identifiers';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
  endsPhrase,
  followsBe,
  isDistance,
  isModifier,
  isNounPosition,
  isPredicate,
  startsPhrase,
} from './context';
import type { Reading, ReadingTable } from './readings';

/** The nouns of fixed phrases such as `RESTRICTED AREA`, whose participle is no predicate. */
const QUALIFIED_NOUNS = 'AREA AREAS AIRSPACE ZONE ZONES DIST DISTANCE DISTANCES THR THRESHOLD';
const PLACES = 'APN APRON RAMP GATE STAND STANDS ACFT';

/** `TEMPO CLSD`, but not `TEMPO RESTRICTED AREA` or `A TEMPO COMBINED PAD`. */
function modifiesPredicate({ previous, next }: Token): boolean {
  if (isOneOf(next, 'NOT OUT')) return true;
  if (!isPredicate(next) || isOneOf(next.next, QUALIFIED_NOUNS) || isOneOf(previous, 'AN THE')) return false;
  return previous.text !== 'a' && (next.next.raw !== 'OF' || next.raw.endsWith('ED'));
}

function modifiesStatement(token: Token): boolean {
  if (modifiesPredicate(token) || followsBe(token)) return true;
  if (isOneOf(token.previous, 'SUSPENDED WITHDRAWN') && token.gap === ' ') return true;
  return !startsPhrase(token) && (endsPhrase(token) || isOneOf(token.next, 'DUE BY TO AS'));
}

function precedesPlace({ next }: Token): boolean {
  return next.gap === ' ' && (hasClass(next, FACILITY_LABELS) || isOneOf(next, PLACES));
}

/** `DUE WIP`, but not `DUE TO`, `DUE NORTH` or `WITH DUE CARE`. */
function introducesReason({ previous, next }: Token): boolean {
  return (
    (next.shape === 'word' || hasDigits(next)) &&
    !isOneOf(next, 'TO DATE REGARD COURSE ON BY FOR') &&
    !(hasClass(next, WordClass.Direction) && !isModifier(next)) &&
    !isOneOf(previous, 'WITH IN')
  );
}

const APPROXIMATE: Reading = {
  text: 'approximate',
  before: 'BRG COORD COORDS PSN POSITION HGT HEIGHT ELEV DIST DISTANCE LOCATION AREA ALT TIME DURATION SIZE',
};
const TEMPORARILY: Reading = { text: 'temporarily', when: modifiesStatement };

/** The adjectives that can be adverbs or nouns, and the terms that imply a preposition. */
export const MODIFIER_READINGS: ReadingTable = {
  ADDN: [
    { text: 'addition', after: 'IN' },
    { text: 'additionally', before: 'ACT ACTIVE AVBL OPN' },
    {
      text: 'additionally',
      when: (token) => !startsPhrase(token) && (endsPhrase(token) || token.next.raw === '('),
    },
  ],
  ADJ: [
    {
      text: 'adjacent to',
      when: (token) =>
        !hasClass(token.previous, WordClass.Function) &&
        token.previous.raw !== 'X' &&
        (precedesPlace(token) || hasClass(token.next, WordClass.Direction)),
    },
  ],
  APPROX: [APPROXIMATE],
  APRX: [APPROXIMATE],
  AVBL: [{ text: 'availability', after: 'SUBJ TO FOR DUE THE NON', when: isNounPosition }],
  CHEM: [{ text: 'chemically', when: modifiesPredicate }],
  CLSD: [
    { text: 'closure', before: 'WILL', when: ({ previous }) => hasClass(previous, WordClass.RunwayLabel) },
  ],
  CONS: [{ text: 'continuous', when: isModifier }, { text: 'continuously' }],
  CONST: [{ text: 'constructed', after: 'NEWLY BEEN BEING' }],
  DUE: [{ text: 'due to', when: introducesReason }],
  EFF: [
    { text: 'effect from', after: 'WITH', when: ({ next }) => hasDigits(next) },
    { text: 'effect', after: 'WITH IN INTO IMMEDIATE' },
  ],
  IVO: [{ text: 'in the vicinity', before: 'OF' }],
  PERM: [
    { text: 'permanently', when: modifiesPredicate },
    // The city, with its location code.
    { text: 'Perm', before: '(', when: ({ next }) => isLocationCode(next.next) },
  ],
  POSS: [{ text: 'possibly', before: 'LOST UNREL UNRELIABLE UNAVAILABLE' }],
  REST: [{ text: 'remaining', before: 'HR HRS HOURS', when: ({ previous }) => previous.raw !== 'CREW' }],
  SUBJ: [{ text: 'subject', before: 'TO :' }],
  TEMP: [
    {
      text: 'temperature',
      when: ({ previous, next }) => hasDigits(next) && !isOneOf(previous, 'OBST OBSTACLE'),
    },
    { text: 'temperature', before: 'AND / SENSOR BLW ABV IS' },
    { text: 'temperature', before: '-', when: ({ next }) => next.next.shape === 'number' },
    { text: 'temperature', after: 'AIR / COLD LOW' },
    TEMPORARILY,
  ],
  TEMPO: [TEMPORARILY],
  TIL: [
    { text: 'TIL', before: '-', when: ({ next }) => next.isAttached },
    { text: 'TIL', after: '-', when: ({ previous }) => previous.previous.text === 'TIL' },
    { text: 'up to', when: ({ next }) => isDistance(next) || /^(?:FL\d*|TWY|THR|INT|CAT)$/.test(next.raw) },
  ],
  VCY: [
    {
      text: 'in the vicinity',
      before: 'OF',
      when: ({ previous }) => !hasClass(previous, WordClass.Function | WordClass.Direction),
    },
    { text: 'vicinity of', after: 'IN THE WI', when: precedesPlace },
    {
      text: 'in the vicinity of',
      when: (token) => isModifier(token) && !hasClass(token.previous, WordClass.Function),
    },
  ],
};
