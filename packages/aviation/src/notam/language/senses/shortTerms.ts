import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
  endsPhrase,
  getValue,
  hasInPhrase,
  isDistance,
  isDuration,
  precedesDigits,
  precedesWaypoint,
} from './context';
import type { Reading, ReadingTable } from './readings';

const MAX_MESSAGE_DISTANCE = 12;
const APPROACH_FIXES = 'IAF FAF FAP MAPT';
const STATION_KINDS = 'ATIS CONTROL INFORMATION RADAR RADIO TOWER';
const SEVERE_WEATHER = 'TS WS DS SS WINDS GUSTS STORMS THUNDERSTORMS DOWNDRAFTS CONDITIONS DELAYS';
const EQUIPMENT_STATES = 'U/S UNSERVICEABLE OTS OUT NOT';

function followsFraction({ previous }: Token): boolean {
  return previous.shape === 'number' && (previous.raw.includes('.') || previous.previous.raw === '/');
}

function precedesNumber({ next }: Token): boolean {
  return next.shape === 'number';
}

/** `AVBL HO` or `HOURS: HS`, but not the hot spot `HS 2`. */
function statesHours(token: Token): boolean {
  return (
    isOneOf(token.previous, 'AVBL : AIS ATS FUEL') &&
    (endsPhrase(token) || isOneOf(token.next, 'REF AND INSTEAD'))
  );
}

/** `IAF/IF`, `(IF)` or `IF 11D`. */
function isApproachFix(token: Token): boolean {
  const { previous, next } = token;
  if (previous.raw === '/') return isOneOf(previous.previous, APPROACH_FIXES) || precedesWaypoint(token);
  if (/^(?:D\d|[\d.]+D(?:ME)?$)/.test(next.raw) || precedesWaypoint(token)) return true;
  return isOneOf(next, ') / , . -') || isOneOf(previous, 'THE AT TO FM FROM OF BTN');
}

/** `CS: KOTA TOWER` or `CS KOTA-ATIS`, but not the taxiway of `TWY CS: 23M`. */
function labelsCallSign({ previous, next }: Token): boolean {
  if (hasClass(previous, WordClass.TaxiwayLabel)) return false;
  const station = next.next.raw === '-' ? next.next.next : next.next;
  return isOneOf(next, ": ' CHANGED BECOMES") || (next.shape === 'word' && isOneOf(station, STATION_KINDS));
}

/** The beacon of `588 SN`, or the serial number of `SN 060`. */
function isOutsideSnowReport({ previous, next }: Token): boolean {
  if (isOneOf(previous, 'DRY WET COMPACTED OF')) return false;
  return /^\d{3}$/.test(previous.raw) || /^\d{3}/.test(next.raw);
}

/** Whether `token` is in running text, and not in a code, a route or its own definition in brackets. */
function isInRunningText({ previous, next, isAttached }: Token): boolean {
  if (isAttached && previous.raw !== ':') return false;
  if (next.isAttached && isOneOf(next, '- /')) return false;
  return !isOneOf(next, '( ) DCT R') && !isOneOf(previous, '( DCT VIA SID STAR');
}

function expand(text: string): Reading[] {
  return [{ text, when: isInRunningText }];
}

/** Short terms that are also identifiers or English words, with the neighbours that show which they are. */
/** A departure clearance by data link has the messages RCD, CLD and CDA. */
function isDataLinkMessage(token: Token): boolean {
  let word = token.previous;
  for (let count = 0; count < MAX_MESSAGE_DISTANCE; count++, word = word.previous) {
    if (isOneOf(word, 'DCL RCD CDA')) return true;
  }
  return isOneOf(token.next, 'MSG MESSAGE');
}

export const SHORT_TERM_READINGS: ReadingTable = {
  ACID: [{ text: 'ACID', when: ({ previous }) => previous.raw === '(' || previous.raw === 'THE' }],
  AER: [{ text: 'approach end of runway', when: precedesDigits }],
  AFIL: expand('filed in the air'),
  AGN: expand('aircraft group number'),
  AID: [{ text: 'aid', after: 'DIRECTIONAL' }],
  AIPS: [{ text: 'AIP supplement', when: precedesNumber }],
  AS: [
    { text: 'AS', after: '-', when: (token) => token.isAttached && hasDigits(token.previous.previous) },
    { text: 'AS', after: ':', when: endsPhrase },
  ],
  ASC: [{ text: 'ascent', after: 'IN DRG DURING' }],
  AUTO: [
    { text: 'automatic', before: 'DEPENDENT' },
    { text: 'AUTO', after: 'METAR' },
  ],
  BND: [{ text: 'bound', after: 'IN OUT NORTH SOUTH EAST WEST' }],
  // In the title of a FLIP volume, C/S is Central and South America.
  'C/S': [{ text: 'call sign', when: (token) => !hasInPhrase(token, 'FLIP') }],
  CAR: [{ text: 'CAR', when: ({ next }) => /^\d{2,3}\b/.test(next.raw) || next.raw === 'SAM' }],
  CARS: [{ text: 'CARS', before: ') HR HOURS OPR CLSD FREQ U/S' }],
  CGL: [{ text: 'circling guidance lights', before: `FOR RWY ${EQUIPMENT_STATES}` }],
  CLBR: [{ text: 'calibrated', after: 'NOT BE BEEN' }],
  CLD: [{ text: 'CLD', when: isDataLinkMessage }],
  COR: [{ text: 'correct', before: 'TO' }],
  CRP: [{ text: 'compulsory reporting point', when: precedesWaypoint }],
  CS: [
    { text: 'call sign', after: 'ACFT UNIT' },
    { text: 'call sign', when: labelsCallSign },
  ],
  DES: [{ text: 'descent', after: 'IN DRG DURING', when: endsPhrase }],
  DIS: [{ text: 'distance', when: precedesDigits }],
  DIV: [
    { text: 'diversion', before: 'POSSIBLE POSS AD ONLY FLT DUE' },
    { text: 'diversion', after: 'OR' },
  ],
  DOC: [{ text: 'Doc', when: precedesNumber }],
  EOR: expand('end of runway'),
  ESCAT: expand('emergency security control of air traffic'),
  EV: [{ text: 'every', when: (token) => precedesNumber(token) || hasClass(token.next, WordClass.Weekday) }],
  FAR: [{ text: 'FAR', when: (token) => precedesNumber(token) || token.next.raw === 'PART' }],
  // FLS is also a flight suspension message and a landing system.
  FLS: [{ text: 'FLS', when: ({ previous }) => !isOneOf(previous, 'ODD EVEN ALL AVBL CRUISING FLW') }],
  FNA: [{ text: 'final approach', before: 'RWY COURSE AND' }],
  FR: [{ text: 'from', after: 'INCREASED REDUCED CHANGED', when: precedesDigits }],
  FRA: [{ text: 'free route airspace', before: 'RELEVANCE OPERATIONS OPS POINT POINTS' }],
  GA: [{ text: 'general aviation', before: 'RAMP APN APRON ACFT TFC FLT FLIGHTS TERMINAL PRKG PARKING' }],
  GEO: [
    { text: 'true', when: ({ previous }) => previous.raw.endsWith('DEG') },
    { text: 'geographic', before: 'COORD COORDS COORDINATES PSN POINT' },
    { text: '(geographic)', after: 'COORD' },
  ],
  GPA: expand('glide path angle'),
  GRAD: [
    { text: 'gradient', after: 'CLIMB DESCENT TODA' },
    { text: 'gradient', when: precedesDigits },
  ],
  HBN: expand('hazard beacon'),
  HEAD: [{ text: 'head-of-state', after: ',', before: ', AND' }],
  HO: [{ text: 'as needed for operations', when: statesHours }],
  HRP: expand('heliport reference point'),
  HS: [{ text: 'during scheduled operations', when: statesHours }],
  HX: [{ text: 'no specific hours', when: (token) => statesHours(token) || token.next.raw === ')' }],
  IF: [{ text: 'IF', when: isApproachFix }],
  IGA: [{ text: 'international general aviation', after: 'FOR TO EXC' }],
  INS: [{ text: 'inch', when: followsFraction }],
  INST: [{ text: 'instrument', before: 'APCH APPROACH DEP PROC FLT' }],
  LDI: expand('landing direction indicator'),
  LMT: [{ text: 'limit', after: 'DME UPPER LOWER' }],
  LT: [
    { text: 'left turns', after: ',', before: ',', when: ({ next }) => /^\d{3}/.test(next.next.raw) },
    { text: 'left turn', after: ',', before: ', ON TO DCT' },
  ],
  MA: [{ text: 'missed approach', before: 'CLIMB GRADIENT PROC PROCEDURE' }],
  MAP: [
    { text: 'missed approach point', after: 'TO', when: precedesDigits },
    { text: 'MAP', after: 'LOC LNAV VOR NDB PERCENT AT FAF' },
    { text: 'MAP', when: ({ previous }) => hasDigits(previous) || previous.raw === '(' },
  ],
  ME: [{ text: 'ME', when: ({ previous }) => !isOneOf(previous, '- FOLLOW FLW') }],
  MED: [{ text: 'medical', before: 'FLT FLTS FLIGHTS EVAC' }],
  MEHT: [{ text: 'minimum eye height over threshold', when: ({ next }) => next.raw !== ')' }],
  MSL: [{ text: 'above mean sea level', when: ({ previous }) => previous.raw.endsWith('FT') }],
  MX: [{ text: 'maintenance', when: ({ previous }) => previous.shape === 'word' }],
  'N/A': [{ text: 'not authorised', after: 'TRANSITION APCH APPROACH' }],
  NC: [{ text: 'unchanged', after: 'REST' }],
  NUM: [{ text: 'number', when: precedesNumber }],
  OTP: [{ text: 'of the top', after: 'ALT HGT' }],
  PAEW: expand('personnel and equipment working'),
  PAG: [{ text: 'page', before: 'AD GEN ENR' }],
  // In Canada, PAL with a frequency is a peripheral station.
  PAL: [{ text: 'PAL', when: precedesDigits }, ...expand('pilot-activated lighting')],
  PAR: [{ text: 'paragraph', when: ({ next }) => /^\d\.\d/.test(next.raw) && !isDistance(next) }],
  PDG: expand('procedure design gradient'),
  PER: [
    { text: 'performance', before: ': CLASSIFICATION', after: 'FACILITY FAC MEETING' },
    { text: 'per cent', before: 'UNTIL TIL UP TO DUE', when: followsFraction },
  ],
  PLN: [{ text: 'flight plan', after: 'ACCEPT FILE FILED' }],
  POS: [{ text: 'position', when: ({ next }) => next.raw === ':' || /^\d{6}/.test(next.raw) }],
  PS: [{ text: 'plus', when: ({ next }) => isDuration(next) }],
  PTD: [{ text: 'pilot-to-dispatcher radio', before: `FREQ ${EQUIPMENT_STATES}` }],
  RAC: [{ text: 'the rules of the air', after: 'WITH' }],
  RAD: [{ text: 'radius', when: (token) => isDistance(token.previous) || isDistance(getValue(token)) }],
  RAG: [{ text: 'runway arresting gear', before: '(' }, ...expand('runway arresting gear')],
  RAI: [{ text: 'runway alignment indicator', before: 'LGT LGTS LIGHTS U/S' }],
  RCF: expand('radio communication failure'),
  RCH: [{ text: 'reaching', after: 'TO BFR BEFORE AFT AFTER UNTIL', when: precedesWaypoint }],
  RCR: expand('runway condition report'),
  REG: [{ text: 'registration', after: 'WITH ACFT' }],
  RET: expand('rapid exit taxiway'),
  RETIL: expand('rapid exit taxiway indicator lights'),
  RMK: [{ text: 'RMK', after: `UNDER INSERT INCLUDE WITH ' "`, before: '/' }],
  ROC: [{ text: 'rate of climb', when: precedesDigits }],
  RT: [
    { text: 'right turns', after: ',', before: ',', when: ({ next }) => /^\d{3}/.test(next.next.raw) },
    { text: 'right turn', after: ',', before: ', ( ON TO DCT' },
  ],
  RTS: [{ text: 'routes', after: 'ABV ABOVE ATS FLW THESE' }],
  SA: [{ text: 'sand', after: 'PATCHY FICON' }],
  SAN: [
    { text: 'air ambulance', before: 'FLT FLTS FLIGHT FLIGHTS HEL ACFT AVIATION' },
    { text: 'air ambulance', before: 'AND ,', when: ({ next }) => isOneOf(next.next, 'HUM SAR STATE') },
  ],
  SDF: [
    { text: 'step-down fix', when: ({ previous }) => previous.shape === 'word' && previous.raw !== 'OF' },
    { text: 'step-down fix', before: 'IS AT AND REMOVED POSITION CROSSING ALT' },
    { text: 'step-down fix', when: ({ next }) => /^D?\d+\.\d/.test(next.raw) },
  ],
  SEC: [{ text: 'second', after: '/ BY PER', when: ({ previous }) => isDistance(previous.previous) }],
  SEQ: [{ text: 'sequence', when: (token) => precedesNumber(token) || isOneOf(token.next, 'NR NUM') }],
  SEV: [{ text: 'several', when: ({ next }) => next.raw.endsWith('S') && !isOneOf(next, SEVERE_WEATHER) }],
  SFL: [{ text: 'sequenced flashing lights', before: `FOR RWY ${EQUIPMENT_STATES}` }],
  SIG: [{ text: 'significant', before: 'POINT POINTS OBST WX' }],
  SMC: expand('surface movement control'),
  SMR: [{ text: 'surface movement radar', when: ({ previous }) => previous.raw !== '-' }],
  SN: [{ text: 'SN', when: isOutsideSnowReport }],
  TAR: [
    { text: 'terminal area radar', after: 'SVC BY' },
    { text: 'terminal area radar', before: `REQUIRED ${EQUIPMENT_STATES}` },
  ],
  TGL: expand('touch-and-go landings'),
  TOS: expand('traffic orientation scheme'),
  TR: [
    { text: 'track', after: 'MAG TAX TAXI THE ON' },
    { text: 'track', when: ({ next }) => /^\d{3}(?:DEG)?$/.test(next.raw) },
  ],
  TRANS: [{ text: 'transmitter', before: '/', when: ({ next }) => next.next.raw === 'REC' }],
  TRK: [{ text: 'track', when: ({ next }) => next.raw.length === 1 || hasDigits(next) }],
  TYP: [
    { text: 'types', before: 'OF' },
    { text: 'aircraft types', after: 'ALL OF' },
  ],
  ULM: expand('microlight'),
  UNA: [{ text: 'unable', after: 'IF' }],
  US: [
    { text: 'us', after: 'CONTACT CTC INFORM' },
    { text: 'unserviceable', when: (token) => token.previous.role === 'identifier' && endsPhrase(token) },
    { text: 'unserviceable', after: 'LGT LGTS LIGHT LIGHTS PAPI', when: endsPhrase },
    { text: 'US' },
  ],
  VAR: [
    { text: 'variation', after: 'MAG MAGNETIC' },
    { text: 'variation', when: precedesDigits },
  ],
  VER: [{ text: 'vertical', before: 'LIMIT LIMITS HGT' }],
  VERT: [{ text: 'overhead', after: 'PLACE' }],
};
