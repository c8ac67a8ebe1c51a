import { findToken } from '../clauses';
import { isPosition } from '../summary/details';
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
  readAircraft,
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
import { hasClass, hasDigits, isOneOf } from '../tokens';
import { WordClass } from '../wordClasses';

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
  ACFT: readAircraft,
  AIRCRAFT: readAircraft,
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
  AN: ({ next }) => (next.raw === '-' && next.isAttached && hasDigits(next.next) ? 'An' : undefined),
  APN: ({ next }) => (next.raw === 'APRON' ? '' : undefined),
  APP: ({ next }) => (/^\d/.test(next.raw) && next.raw.length < 3 ? 'APP' : undefined),
  AR: ({ previous }) => (previous.raw === 'RNP' ? 'AR' : undefined),
  ARR: ({ previous, next }) =>
    isOneOf(previous, 'ACFT FLT FLTS FLIGHTS') && next.raw !== '/' ? 'arriving' : undefined,
  ASR: ({ previous }) => (previous.raw === '(' ? 'antenna registration' : undefined),
  AUTH: (token) =>
    (isOneOf(token.previous, 'PRIOR SPECIAL WITHOUT WO OF FOR SUBJ ATC') || isOneOf(token.next, 'HAS IS')) &&
    !isOneOf(token.next, 'AIRPORTS AP AD PERSONNEL')
      ? 'authorisation'
      : undefined,
  BA: ({ next }) => (isOneOf(next, 'GOOD MEDIUM POOR NIL') ? undefined : 'BA'),
  // The name of the Italian low flying zones.
  BOAT: ({ previous }) => (previous.raw === 'ZONE' ? 'BOAT' : undefined),
  CAT: ({ next }) =>
    next.lexeme.form === 'unlisted' && !/^[A-F]+$|^I+[A-C]$/.test(next.raw) ? 'CAT' : undefined,
  CATS: ({ previous, next }) =>
    previous.raw === 'ALL' || next.role === 'identifier' ? 'categories' : undefined,
  CH: ({ next }) => (next.shape === 'number' || /^\d+[XY]$/.test(next.raw) ? undefined : 'CH'),
  CHEM: ({ next }) => (next.raw.endsWith('ED') ? 'chemically' : undefined),
  CHG: (token) => {
    if (isOneOf(token.previous, 'FLW FOLLOWING WO WITHOUT NO')) return 'changes';
    const isState = followsBe(token) || isOneOf(token.next, 'TO AS FM FROM DUE') || endsPhrase(token);
    return isState && !isVerbPosition(token) ? 'changed' : undefined;
  },
  CLR: (token) => (token.next.raw === 'OF' ? 'clear' : inflect('clear', 'cleared')(token)),
  CLSD: ({ previous, next }) =>
    hasClass(previous, WordClass.RunwayLabel) && next.raw === 'WILL' ? 'closure' : undefined,
  CNL: inflect('cancel', 'cancelled'),
  CONS: ({ next }) => (next.shape === 'word' ? 'continuous' : 'continuously'),
  CONT: ({ next }) => (isOneOf(next, 'OPS OPR WATCH') ? 'continuous' : undefined),
  COOR: (token) => {
    if (isOneOf(token.previous, 'FLW FOLLOWING PSN THR DTHR') || isPosition(token.next)) return 'coordinates';
    return token.gap === '\n' && isOneOf(token.next, 'TWR APP')
      ? 'coordinate with'
      : inflect('coordinate', 'coordinated')(token);
  },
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
  DT: ({ next }) => (next.shape === 'number' && hasClass(next.next, WordClass.Month) ? 'dated' : undefined),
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
  DEL: ({ previous, next }) => (previous.raw === ',' && next.lexeme.form === 'word' ? 'delete' : undefined),
  BC: ({ previous }) => (isOneOf(previous, 'LOC DME') ? 'back course' : undefined),
  GA: ({ next }) => (next.shape === 'word' || next.raw === '/' ? 'GA' : undefined),
  GEO: ({ previous }) => (previous.raw.endsWith('DEG') ? 'true' : undefined),
  INSTL: (token) => {
    const lead = findToken(token.previous.previous.previous.previous, token, (word) =>
      isOneOf(word, 'DUE FOR'),
    );
    return lead || token.next.raw === 'OF' ? 'installation' : undefined;
  },
  REP: ({ previous, next }) => {
    if (previous.raw === 'NOT') return 'reported';
    return previous.raw === 'PILOT' || next.raw === 'TO' ? 'report' : undefined;
  },
  FLY: ({ previous, next }) => (previous.raw === 'AVOID' || next.raw === 'ACT' ? 'flying' : undefined),
  ENR: ({ previous, next }) =>
    !isOneOf(previous, 'AIP AND -') &&
    (next.lexeme.form === 'word' || next.raw === 'SUP' || previous.raw === 'SERVICE')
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
  HAS: ({ previous, next }) => (previous.raw === '/' && hasDigits(next) ? 'HAS' : undefined),
  HEL: pluralizeTraffic('helicopters'),
  HELI: ({ previous, next }) => (previous.raw === '(' && next.raw === ')' ? 'heliport' : undefined),
  HOL: ({ previous }) => (isOneOf(previous, 'AND EXC EXCEPT , PUBLIC PUB') ? 'holidays' : undefined),
  HR: ({ previous }) => (isOneOf(previous, 'PER ONE AN HALF EVERY') ? 'hour' : 'hours'),
  ID: ({ previous }) => (previous.raw === 'END' ? 'identifier' : 'ID'),
  INSTR: ({ previous, next }) =>
    isOneOf(previous, 'ATC TWR ATS FLW') && !isOneOf(next, 'APCH DEP') ? 'instructions' : undefined,
  LCA: ({ previous, next }) => {
    if (next.next.raw === 'DME') return 'LCA';
    if (next.raw === ':' || isOneOf(previous, 'AT AROUND')) return 'location';
    return hasDigits(next) || hasClass(next, WordClass.Function | WordClass.Direction)
      ? 'located'
      : undefined;
  },
  LGT: readLight,
  LOC: ({ previous, next }) =>
    isOneOf(previous, 'OR - /') || isOneOf(next, '- /') ? undefined : 'localiser',
  LONG: ({ previous }) =>
    previous.raw === 'LAT' || previous.previous.raw === 'LAT' ? 'longitude' : undefined,
  MAX: ({ previous }) =>
    /^B?737$/.test(previous.raw) ||
    /^B?737$/.test(previous.previous.raw) ||
    /^B?737$/.test(previous.previous.previous.raw)
      ? 'MAX'
      : undefined,
  MAY: readMay,
  MIN: readMinutes,
  MM: ({ previous, next }) =>
    previous.raw === 'ILS' || hasClass(next, WordClass.Outage | WordClass.RunwayLabel)
      ? 'middle marker'
      : undefined,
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
  ON: (token) =>
    token.previous.raw === ',' && (endsPhrase(token) || token.next.raw === '(') ? 'ON' : undefined,
  OPR: readOperating,
  OPS: ({ previous }) =>
    previous.raw === 'OF' && isOneOf(previous.previous, 'HR HRS HOURS') ? 'operation' : undefined,
  PARA: ({ next }) => {
    if (next.raw.startsWith('DROP') || next.raw.startsWith('JUMP')) return 'parachute';
    return hasDigits(next) || isOneOf(next, '. (') ? 'paragraph' : 'PARA';
  },
  PERM: readPermanent,
  PPR: ({ previous, next }) =>
    isExceptionNotice(previous) ||
    isOneOf(previous.previous, 'WITH ON') ||
    isOneOf(previous, 'WITH WITHOUT BY ON TO OBTAIN') ||
    isOneOf(next, 'REQUIRED IS ARE APPROVED REQUEST REQUESTS NR NUMBER')
      ? 'prior permission'
      : undefined,
  PROC: pluralize('procedures'),
  PUB: ({ next }) => (next.raw.startsWith('HOL') ? 'public' : undefined),
  REF: ({ next }) => (next.raw === 'TO' ? 'refer' : undefined),
  REQ: readRequest,
  RQ: (token) => {
    if (followsBe(token)) return 'requested';
    return hasDigits(token.next) ? 'require' : undefined;
  },
  RT: ({ previous, next }) => (previous.raw === ',' && next.raw === ',' ? 'right turns' : undefined),
  RTE: pluralize('routes'),
  SAT: readWeekday('SAT'),
  // SE is also a Spanish and Portuguese pronoun.
  SE: ({ next }) => (next.lexeme.form === 'unlisted' && /[AE]R[AE]N?$/.test(next.raw) ? 'SE' : undefined),
  SER: (token) => (isOneOf(token.previous, 'HR HRS') ? 'of service' : pluralizeService(token)),
  SKED: (token) => {
    if (token.next.raw === 'SER') return 'schedule of';
    return endsPhrase(token) || token.previous.raw === 'ATS' ? 'schedule' : undefined;
  },
  TEL: ({ next }) => (next.raw === 'AVIV' ? 'Tel' : undefined),
  STD: ({ next }) => (next.shape === 'number' && next.raw.length <= 3 ? 'STD' : undefined),
  SUBJ: ({ next }) => (next.raw === 'TO' ? 'subject' : undefined),
  SUM: ({ next }) => (next.raw === 'OF' ? 'sum' : undefined),
  SUN: readWeekday('sun'),
  SVC: pluralizeService,
  TAX: (token) => {
    if (isOneOf(token.previous, 'PAY SALES FUEL')) return 'tax';
    return isVerbPosition(token) ||
      isOneOf(token.next, 'RTE ROUTE OUT IN') ||
      (token.previous.raw === '.' && token.next.raw === 'WITH')
      ? 'taxi'
      : undefined;
  },
  TEMP: (token) =>
    (hasDigits(token.next) && !isOneOf(token.previous, 'OBST OBSTACLE')) ||
    isOneOf(token.next, 'AND / SENSOR BLW ABV IS') ||
    isOneOf(token.previous, 'AIR AND /')
      ? 'temperature'
      : readTemporary(token),
  TEMPO: readTemporary,
  // `UA/A 451` names an upper and a lower airway.
  UA: (token) => (token.next.next.raw === 'A' && token.next.raw === '/' ? 'UA' : readUnmannedAircraft(token)),
  UAS: readUnmannedAircraft,
  US: ({ previous }) => (isOneOf(previous, 'CONTACT CTC INFORM') ? undefined : 'US'),
  X: ({ previous, next }) => (hasDigits(previous) && /^\d+(?:M|FT)?$/.test(next.raw) ? '×' : undefined),
  WS: ({ previous, next }) =>
    previous.previous.raw === 'MBST' || isOneOf(next, 'DETECTION WARNING WRNG ALERT')
      ? 'wind shear'
      : undefined,
};
