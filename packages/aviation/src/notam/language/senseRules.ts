import {
  endsPhrase,
  followsBe,
  inflect,
  isExceptionNotice,
  isVerbPosition,
  pluralize,
  pluralizeTraffic,
  readActivity,
  readAerodrome,
  readArticle,
  readCompassPoint,
  readFollowing,
  readLight,
  readMay,
  readMinutes,
  readNumber,
  readObservation,
  readOperating,
  readPermanent,
  readRequest,
  readTemporary,
  readUnmannedAircraft,
  readWeekday,
  type SenseRule,
} from './senses';
import { hasClass, hasDigits, isOneOf } from './tokens';
import { WordClass } from './wordClasses';

const pluralizeAltitude = pluralize('altitudes');
const pluralizeDeparture = pluralize('departures');
const pluralizeService = pluralize('services');

/** The terms whose wording depends on their neighbours. */
export const SENSE_RULES: Readonly<Record<string, SenseRule>> = {
  A: readArticle,
  N: readCompassPoint,
  S: (token) => (token.previous.raw === "'" && token.previous.isAttached ? 's' : readCompassPoint(token)),
  E: readCompassPoint,
  W: readCompassPoint,
  ACFT: (token) =>
    token.previous.raw === 'UNMANNED' && readUnmannedAircraft(token) ? 'aircraft activity' : undefined,
  ACT: readActivity,
  AD: (token) =>
    token.previous.raw === 'AERODROME' && token.next.shape === 'word' ? '' : readAerodrome(token),
  REC: ({ next }) => (next.raw === 'CHECKPOINT' ? 'receiver' : undefined),
  ADZ: (token) => (isVerbPosition(token) ? 'advise' : undefined),
  ALT: (token) =>
    isOneOf(token.next, 'AD AERODROME AIRPORT RTE ROUTE FREQ') ? 'alternate' : pluralizeAltitude(token),
  AMD: (token) => {
    if (isOneOf(token.previous, 'AIP AIRAC')) return 'amendment';
    const endsLine =
      token.next.lineBreakCount > 0 && token.lineBreakCount === 0 && token.previous.shape === 'word';
    return followsBe(token) || endsLine || token.next.raw === 'AS' || endsPhrase(token) ? undefined : 'amend';
  },
  AP: ({ previous, next }) => {
    if (isOneOf(previous.previous, 'FD HUD') || isOneOf(next.next, 'FD HUD')) return 'autopilot';
    return previous.raw === 'AD' ? '' : undefined;
  },
  AMDT: (token) => (isVerbPosition(token) ? 'amend' : undefined),
  APN: ({ next }) => (next.raw === 'APRON' ? '' : undefined),
  APP: ({ next }) => (/^\d/.test(next.raw) && next.raw.length < 3 ? 'APP' : undefined),
  AR: ({ previous }) => (previous.raw === 'RNP' ? 'AR' : undefined),
  ARR: ({ previous, next }) =>
    isOneOf(previous, 'ACFT FLT FLTS FLIGHTS') && next.raw !== '/' ? 'arriving' : undefined,
  ASR: ({ previous }) => (previous.raw === '(' ? 'antenna registration' : undefined),
  AUTH: (token) =>
    isOneOf(token.previous, 'PRIOR SPECIAL WITHOUT WO OF FOR SUBJ ATC') ? 'authorisation' : undefined,
  BA: ({ next }) => (isOneOf(next, 'GOOD MEDIUM POOR NIL') ? undefined : 'BA'),
  // The name of the Italian low flying zones.
  BOAT: ({ previous }) => (previous.raw === 'ZONE' ? 'BOAT' : undefined),
  CAT: ({ next }) =>
    next.lexeme.form === 'unlisted' && !/^[A-F]+$|^I+[A-C]$/.test(next.raw) ? 'CAT' : undefined,
  CATS: ({ previous, next }) =>
    previous.raw === 'ALL' || next.role === 'identifier' ? 'categories' : undefined,
  CH: ({ next }) => (next.shape === 'number' || /^\d+[XY]$/.test(next.raw) ? undefined : 'CH'),
  CHEM: ({ next }) => (next.raw.endsWith('ED') ? 'chemically' : undefined),
  CHG: (token) =>
    followsBe(token) || isOneOf(token.next, 'TO AS') || endsPhrase(token) ? 'changed' : undefined,
  CLR: (token) => (token.next.raw === 'OF' ? 'clear' : inflect('clear', 'cleared')(token)),
  CNL: inflect('cancel', 'cancelled'),
  CONS: ({ next }) => (next.shape === 'word' ? 'continuous' : undefined),

  CONT: ({ next }) => (isOneOf(next, 'OPS OPR WATCH') ? 'continuous' : undefined),
  COOR: (token) =>
    isOneOf(token.previous, 'FLW FOLLOWING PSN')
      ? 'coordinates'
      : inflect('coordinate', 'coordinated')(token),
  COORD: (token) =>
    inflect(
      'coordinate',
      'coordinated',
      isOneOf(token.previous, 'PRIOR PREVIOUS AFTER') || token.next.raw === 'WITH'
        ? 'coordination'
        : undefined,
    )(token),
  CTC: inflect('contact', 'contacted'),
  DE: ({ next }) => (next.next.raw.startsWith('IC') || next.raw.startsWith('IC') ? 'de' : undefined),
  DEP: (token) => {
    if (isVerbPosition(token)) return 'depart';
    if (token.next.raw === 'PER' && token.previous.shape === 'number') return pluralizeDeparture(token);
    return isOneOf(token.previous, 'ACFT FLT FLTS FLIGHTS') && token.next.raw !== '/'
      ? 'departing'
      : undefined;
  },
  DIST: pluralize('distances'),
  DUE: ({ previous, next }) =>
    next.shape !== 'symbol' &&
    next.shape !== 'boundary' &&
    !isOneOf(next, 'TO DATE REGARD COURSE ON BY FOR') &&
    !hasClass(next, WordClass.Direction) &&
    !isOneOf(previous, 'WITH IN')
      ? 'due to'
      : undefined,
  EN: ({ next }) => (next.raw === 'ROUTE' || next.next.raw === 'ROUTE' ? 'en' : undefined),
  DES: ({ next }) => (isOneOf(next, 'TO GRADIENT') ? 'descent' : undefined),
  ENR: ({ previous, next }) =>
    next.shape === 'word' && !isOneOf(previous, 'AIP AND -') && next.lexeme.form === 'word'
      ? 'en-route'
      : undefined,
  EST: ({ previous }) => (hasDigits(previous) ? undefined : 'EST'),
  EXP: (token) => (followsBe(token) || endsPhrase(token) || token.next.raw === 'TO' ? 'expected' : undefined),
  EXT: ({ next }) => (hasDigits(next) || hasDigits(next.next) ? 'extension' : undefined),
  FLT: pluralizeTraffic('flights'),
  FLW: readFollowing,
  FM: ({ previous, next }) =>
    isOneOf(next, 'RADIO BROADCAST IMMUNITY') || previous.previous.raw === 'TV' ? 'FM' : undefined,
  FREQ: pluralize('frequencies'),
  HEL: pluralizeTraffic('helicopters'),
  HOL: ({ previous }) => (isOneOf(previous, 'AND EXC EXCEPT , PUBLIC PUB') ? 'holidays' : undefined),
  HR: ({ previous }) => (isOneOf(previous, 'PER ONE AN HALF EVERY') ? 'hour' : 'hours'),
  ID: ({ previous }) => (previous.raw === 'END' ? 'identifier' : 'ID'),
  INSTR: ({ previous, next }) =>
    isOneOf(previous, 'ATC TWR ATS FLW') && !isOneOf(next, 'APCH DEP') ? 'instructions' : undefined,
  LCA: ({ previous, next }) => {
    if (next.raw === ':' || isOneOf(previous, 'AT AROUND')) return 'location';
    return hasDigits(next) || hasClass(next, WordClass.Function | WordClass.Direction)
      ? 'located'
      : undefined;
  },
  LGT: readLight,
  LOC: ({ previous, next }) =>
    isOneOf(previous, 'OR - /') || isOneOf(next, '- /') ? undefined : 'localiser',
  LONG: ({ previous }) => (previous.previous.raw === 'LAT' ? 'longitude' : undefined),
  MAX: ({ previous }) =>
    /^B?737$/.test(previous.raw) || /^B?737$/.test(previous.previous.previous.raw) ? 'MAX' : undefined,
  MAY: readMay,
  MIN: readMinutes,
  MNT: (token) => inflect('monitor', 'monitored', endsPhrase(token) ? 'monitored' : undefined)(token),
  MOD: ({ next }) => (isOneOf(next, 'TURB TURBULENCE ICE ICING') ? 'moderate' : undefined),
  MOV: ({ next, previous }) =>
    isOneOf(next, 'AREA AREAS') || isOneOf(previous, 'GND ACFT EACH') ? 'movement' : undefined,
  // NA is also a preposition in Slavic languages and Portuguese, and part of Thai names.
  NA: ({ next }) => {
    const following = next.raw === '-' && next.isAttached ? next.next : next;
    return following.lexeme.form === 'unlisted' && following.gap !== '\n' ? 'NA' : undefined;
  },
  NAV: ({ next }) => (next.raw === 'CANADA' ? 'NAV' : undefined),
  NO: ({ next }) => (next.raw === '.' && hasDigits(next.next) ? 'No' : undefined),
  NR: readNumber,
  OBS: readObservation,
  OBST: pluralize('obstacles'),
  OPR: readOperating,
  OPS: ({ previous }) =>
    previous.raw === 'OF' && isOneOf(previous.previous, 'HR HRS HOURS') ? 'operation' : undefined,
  PARA: ({ next }) => (hasDigits(next) || isOneOf(next, '. (') ? 'paragraph' : 'PARA'),
  PERM: readPermanent,
  PPR: ({ previous, next }) =>
    isExceptionNotice(previous) ||
    isOneOf(previous.previous, 'WITH ON') ||
    isOneOf(previous, 'WITH WITHOUT BY ON TO') ||
    isOneOf(next, 'REQUIRED IS ARE APPROVED REQUEST REQUESTS NR NUMBER')
      ? 'prior permission'
      : undefined,
  PROC: pluralize('procedures'),
  PUB: ({ next }) => (next.raw.startsWith('HOL') ? 'public' : undefined),
  REF: ({ next }) => (next.raw === 'TO' ? 'refer' : undefined),
  REQ: readRequest,
  RQ: (token) => (followsBe(token) ? 'requested' : undefined),
  RT: ({ previous, next }) => (previous.raw === ',' && next.raw === ',' ? 'right turns' : undefined),
  RTE: pluralize('routes'),
  SAT: readWeekday('SAT'),
  // SE is also a Spanish and Portuguese pronoun.
  SE: ({ next }) => (next.lexeme.form === 'unlisted' && /[AE]R[AE]N?$/.test(next.raw) ? 'SE' : undefined),
  SER: (token) => (isOneOf(token.previous, 'HR HRS') ? 'of service' : pluralizeService(token)),
  STD: ({ next }) => (next.shape === 'number' && next.raw.length <= 3 ? 'STD' : undefined),
  SUBJ: ({ next }) => (next.raw === 'TO' ? 'subject' : undefined),
  SUM: ({ next }) => (next.raw === 'OF' ? 'sum' : undefined),
  SUN: readWeekday('sun'),
  SVC: pluralizeService,
  TAX: (token) => {
    if (isOneOf(token.previous, 'PAY SALES FUEL')) return 'tax';
    return isVerbPosition(token) || isOneOf(token.next, 'RTE ROUTE OUT IN') ? 'taxi' : undefined;
  },
  TEMP: (token) =>
    hasDigits(token.next) ||
    isOneOf(token.next, 'AND / SENSOR BLW ABV IS') ||
    isOneOf(token.previous, 'AIR AND /')
      ? 'temperature'
      : readTemporary(token),
  TEMPO: readTemporary,
  UA: readUnmannedAircraft,
  UAS: readUnmannedAircraft,
  US: ({ previous }) => (isOneOf(previous, 'CONTACT CTC INFORM') ? undefined : 'US'),
  WS: ({ previous, next }) =>
    previous.previous.raw === 'MBST' || isOneOf(next, 'DETECTION WARNING WRNG ALERT')
      ? 'wind shear'
      : undefined,
};
