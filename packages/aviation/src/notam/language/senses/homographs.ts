import { WordClass } from '../lexicon/wordClasses';
import { isUnlistedWaypoint } from '../names/waypoints';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
  endsPhrase,
  getValue,
  isBearing,
  isDistance,
  isDuration,
  isModifier,
  precedesDigits,
  startsPhrase,
} from './context';
import { isPlural, pluralize } from './nouns';
import type { Reading, ReadingTable } from './readings';

/** `AD 2.8` and `AIP AD` name a part of the AIP. */
function isAipSection({ previous, next }: Token): boolean {
  const { raw } = isOneOf(next, '. -') && next.isAttached ? next.next : next;
  return (
    (/^[0-4](?:$|\.|[A-Z]{4})/.test(raw) && (raw.length < 3 || raw[1] === '.')) ||
    isOneOf(previous, 'AIP PAGE PAGES MILAIP PART') ||
    (previous.raw === '-' && previous.isAttached) ||
    (previous.raw === 'REF' && next.raw === '-') ||
    // The page `AD LIRS 1-18`.
    (next.raw.length === 4 && next.next.raw.length === 1 && next.next.next.raw === '-')
  );
}

/** In a runway condition report, `NR` stands in place of a value. */
function isMissingValue({ previous, next }: Token): boolean {
  const value = isOneOf(next, '. :') && next.next.lineBreakCount === 0 ? next.next : next;
  if (hasDigits(value)) return false;
  // A friction report lists the surfaces without a value, as in `NR: TWY A` or `NR: N-APN`.
  if (next.raw === ':' && isOneOf(value.next.raw === '-' ? value.next.next : value, 'TWY APN SPOT'))
    return true;
  const followsRunway = previous.role === 'identifier' && /^\d\d[LRC]?$/.test(previous.raw);
  return followsRunway || previous.raw === '/' || next.raw === '/';
}

function isBoeing737({ raw }: Token): boolean {
  return raw === '737' || raw === 'B737';
}

/** `B737 MAX` or `B737-8 MAX`. */
function followsBoeing737({ previous }: Token): boolean {
  return isBoeing737(previous) || isBoeing737(previous.previous) || isBoeing737(previous.previous.previous);
}

function precedesUnlistedWord({ next }: Token): boolean {
  const following = next.raw === '-' && next.isAttached ? next.next : next;
  return following.lexeme.form === 'unlisted' && following.gap !== '\n';
}

/** Matches a word and its continuation, with or without a hyphen between them. */
function readPrefix(text: string, continuations: string): Reading {
  return { text, when: ({ next }) => isOneOf(next.raw === '-' ? next.next : next, continuations) };
}

/** The spellings that stand for unrelated words, or for a word and an identifier. */
export const HOMOGRAPH_READINGS: ReadingTable = {
  'A/C': [{ text: 'A/C', after: 'TWY TWYS' }],
  AD: [
    readPrefix('ad', 'HOC'),
    { text: '', after: 'AERODROME', when: ({ next }) => next.shape === 'word' },
    { text: 'the aerodrome', when: ({ previous }) => isBearing(previous) },
    { text: 'AD', when: isAipSection },
    { text: 'aerodromes', after: 'ALL OTHER BOTH THESE', when: isPlural },
  ],
  ALTN: [
    { text: 'ALTN', when: (token) => isDistance(getValue(token)) },
    { text: 'alternating', before: 'WHITE GREEN RED FLG' },
  ],
  AN: [
    { text: 'An', before: '-', when: ({ next }) => next.isAttached && hasDigits(next.next) },
    { text: 'AN', before: '/', when: ({ previous }) => previous.raw !== "'" },
  ],
  AP: [
    {
      text: 'autopilot',
      when: ({ previous, next }) => isOneOf(previous.previous, 'FD HUD') || isOneOf(next.next, 'FD HUD'),
    },
    { text: '', after: 'AD' },
    { text: 'AP', before: 'ILS NDB VOR RNAV RNP', when: startsPhrase },
    // The area planning volume of the FLIP, and the aircraft parking/docking chart.
    { text: 'AP', when: ({ previous, next }) => previous.raw === 'FLIP' || next.next.raw === 'DC' },
    ...pluralize('airports'),
  ],
  APN: [{ text: '', before: 'APRON APRN' }],
  APP: [{ text: 'APP', when: ({ next }) => next.shape === 'number' && next.raw.length < 3 }],
  APT: [{ text: 'APT', after: 'ID IDENT' }],
  AR: [{ text: 'AR', after: 'RNP' }],
  ASR: [
    {
      text: 'antenna registration',
      after: '(',
      when: ({ next }) => hasDigits(next) || next.raw === 'UNKNOWN',
    },
  ],
  BA: [{ text: 'BA', when: ({ next }) => !isOneOf(next, 'GOOD MEDIUM POOR NIL') }],
  // The name of the Italian low flying zones.
  BOAT: [{ text: 'BOAT', after: 'ZONE' }],
  CAT: [
    { text: 'categories', after: 'ALL' },
    {
      text: 'CAT',
      when: ({ next }) => next.lexeme.form === 'unlisted' && !/^[A-F]+$|^I+[A-C]$/.test(next.raw),
    },
  ],
  CATS: [
    { text: 'categories', after: 'ALL' },
    { text: 'categories', when: ({ next }) => next.role === 'identifier' },
  ],
  CONC: [
    { text: 'concentration', after: 'BIRD BIRDS HIGH' },
    { text: 'concentration', before: 'OF' },
  ],
  DE: [readPrefix('de', 'ICE ICED ICING ICER')],
  DEL: [
    { text: 'delete', after: ',', when: ({ next }) => next.lexeme.form === 'word' },
    { text: 'delete', before: 'FRA THE FLW ALL NOTE RMK', when: startsPhrase },
  ],
  DEPT: [{ text: 'departure', before: 'END' }],
  DER: [{ text: 'der', after: 'AUF AN IN VON VAN' }],
  DISP: [
    { text: 'DISP', when: ({ next }) => !hasClass(next, WordClass.RunwayLabel) && !isOneOf(next, 'BY TO') },
  ],
  DUR: [{ text: 'during', before: 'LDG TKOF DEP APCH THE THIS' }],
  EB: [{ text: 'EB', after: 'BULLETIN' }],
  EN: [readPrefix('en', 'ROUTE RTE')],
  // After a frequency, ENG is the language.
  ENG: [{ text: 'ENG', when: ({ previous }) => /^1\d\d\.\d/.test(previous.raw) }],
  ENR: [
    { text: 'ENR', after: 'AIP AND -' },
    { text: 'en-route', after: 'SERVICE SER SVC' },
    { text: 'en-route', when: ({ next }) => next.lexeme.form === 'word' || isOneOf(next, 'SUP WX') },
  ],
  EXT: [{ text: 'extension', when: (token) => token.next.raw === 'OF' || precedesDigits(token) }],
  FM: [{ text: 'FM', when: ({ previous }) => previous.previous.raw === 'TV' }],
  GEN: [{ text: 'general', before: 'AVIATION' }],
  HAS: [{ text: 'HAS', after: '/', when: precedesDigits }],
  HELI: [{ text: 'heliport', after: '(', before: ')' }],
  ID: [{ text: 'identifier', after: 'END' }, readPrefix('identification', 'LGT LGTS LIGHTS'), { text: 'ID' }],
  // IM, NA, SE and VOL are also words of German, Slavic and Romance languages.
  IM: [
    { text: 'IM', when: precedesUnlistedWord },
    { text: 'IM', before: '.', when: ({ previous }) => previous.role === 'name' },
  ],
  INT: [
    { text: 'intercept', before: 'ARC RDL RADIAL', when: startsPhrase },
    { text: 'international', before: 'AIRPORT AP FLT FLTS FLIGHTS' },
  ],
  LCA: [
    { text: 'LCA', when: ({ next }) => next.next.raw === 'DME' },
    { text: 'location', after: 'AT AROUND THE' },
    { text: 'located', before: 'AT IN ON WI BTN NEAR' },
    { text: 'at', before: 'PSN' },
    { text: 'located', when: ({ next }) => hasDigits(next) || hasClass(next, WordClass.Direction) },
    { text: 'local', before: 'TFC TIME EXER FLT FLTS ACFT AUTH REGULATIONS' },
    { text: 'location' },
  ],
  LONG: [
    { text: 'longitude', when: ({ previous }) => previous.raw === 'LAT' || previous.previous.raw === 'LAT' },
    { text: 'longitude', when: ({ next }) => /^(?:\d{6}|0\d\d)/.test(next.raw) },
  ],
  MAG: [{ text: 'MAG', after: ', AND', when: ({ next }) => hasClass(next, WordClass.Navaid) }],
  MARSHALL: [{ text: 'marshaller', before: 'INSTRUCTION INSTRUCTIONS SIGNALS O/R AVBL' }],
  MAX: [{ text: 'MAX', when: followsBoeing737 }],
  MET: [
    { text: 'meteorological', when: isModifier },
    { text: 'met', after: 'BE IS ARE NOT BEEN' },
    { text: 'MET' },
  ],
  MIL: [
    { text: 'MIL', before: '-', when: ({ previous }) => hasClass(previous, WordClass.TaxiwayLabel) },
    // The navaid of a route segment such as `(MIL-ABKOL)`.
    { text: 'MIL', before: '-', when: ({ next }) => isUnlistedWaypoint(next.next) },
    { text: 'MIL', after: '-', when: ({ previous }) => isUnlistedWaypoint(previous.previous) },
  ],
  NA: [{ text: 'NA', when: precedesUnlistedWord }],
  NB: [{ text: 'NB', before: ': .', when: startsPhrase }],
  NO: [
    { text: 'not', before: 'AVBL' },
    { text: 'No', before: '.', when: ({ next }) => hasDigits(next.next) },
  ],
  NR: [
    { text: 'not reported', when: isMissingValue },
    { text: 'NR', after: 'TWY', when: ({ next }) => hasClass(next, WordClass.Closed | WordClass.Function) },
  ],
  OBS: [
    { text: 'obstacle', before: 'LGT LGTS LIGHT LIGHTS LIGHTING CRANE ERECTED' },
    { text: 'obstacle', after: 'PERM TEMP TEMPO EXISTING NEW' },
    { text: 'observation', after: 'NEXT WX MET WEATHER LAST THE OF NO BY CONTROLLERS AUTO WIND RADAR DATA' },
    { text: 'observation', before: ':', when: ({ next }) => isOneOf(next.next, 'HALF HOURLY') },
    // French and Spanish offices head a remark with "observations".
    { text: 'remark', before: ':', when: startsPhrase },
    // `MAST AT 1002 OBS` may state an obstacle or the time of an observation.
    { text: 'OBS', when: ({ previous, next }) => previous.shape === 'number' && next.raw !== 'AT' },
    { text: 'observation', before: 'OF' },
  ],
  ON: [{ text: 'ON', after: ',', when: (token) => endsPhrase(token) || token.next.raw === '(' }],
  PARA: [
    { text: 'paragraph', before: '. ( AD' },
    { text: 'paragraph', when: precedesDigits },
    readPrefix('para', 'GLD GLIDER GLIDERS GLIDING'),
    { text: 'PARA' },
  ],
  PAX: [{ text: 'passenger', when: isModifier }],
  PCT: [{ text: 'PCT', after: '-' }],
  PN: [{ text: 'PN', after: 'GATE STAND APN APRON' }],
  RDO: [
    {
      text: 'radius',
      when: ({ next }) => isDistance(next) || next.next.raw === 'NM' || /^\d\d?NM$/.test(next.next.next.raw),
    },
    { text: 'radius', when: ({ previous, gap }) => gap === ' ' && /^[\d.]*(?:NM|KM)$/.test(previous.raw) },
  ],
  RDR: [{ text: 'runway distance remaining', before: 'SIGN SIGNS MARKER MARKERS' }],
  REC: [
    { text: 'receiver', before: 'CHECKPOINT' },
    { text: 'receiver', after: '/', when: ({ previous }) => previous.previous.raw === 'TRANS' },
  ],
  RUN: [{ text: 'RUN', before: 'AIP' }],
  // Argentina numbers its restricted areas as `SAR 104`.
  SAR: [{ text: 'SAR', when: ({ next }) => /^\d{2,3}$/.test(next.raw) && !isDuration(next.next) }],
  SB: [{ text: 'SB', when: ({ previous, next }) => next.shape === 'code' || previous.raw === '(' }],
  SE: [{ text: 'SE', when: (token) => precedesUnlistedWord(token) && /[AE]R[AE]N?$/.test(token.next.raw) }],
  SOLO: [{ text: 'only for', after: 'AVBL' }],
  STD: [
    { text: 'stand', after: 'ABEAM ABM ACFT PRKG PARKING', when: precedesDigits },
    { text: 'STD', when: ({ next }) => next.shape === 'number' && next.raw.length <= 3 && next.gap === ' ' },
  ],
  TEL: [{ text: 'Tel', before: 'AVIV' }],
  VIS: [
    { text: 'visual', before: 'APCH APPROACH AID AIDS CTC REF SFC SFCS SEGMENT' },
    { text: 'VIS', after: 'NOTICE ALERT', when: precedesDigits },
  ],
  VOL: [
    { text: 'VOL', after: 'DE EN' },
    { text: 'VOL', before: 'LIBRE' },
  ],
  WS: [{ text: 'wind shear', before: 'DETECTION WARNING WRNG ALERT' }],
};
