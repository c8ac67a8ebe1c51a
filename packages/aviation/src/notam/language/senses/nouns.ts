import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
  hasInPhrase,
  isDistance,
  isDuration,
  isExceptionNotice,
  isModifier,
  isNounPosition,
  precedesDigits,
  precedesPluralVerb,
} from './context';
import type { Reading, ReadingTable } from './readings';

const PLURAL_QUANTIFIERS = 'ALL BOTH THESE THOSE SEVERAL MULTIPLE VARIOUS NUMEROUS TWO THREE FOUR FIVE SIX';
const SINGULAR_DETERMINERS = 'A AN THE EACH EVERY THIS ANY ONE PER LAST FIRST NEXT INTENDED PRIOR';
const TRAFFIC_KINDS = `MIL CIV IFR VFR SAR HOSP HUM EMERG MEDEVAC HEMS STATE POLICE TRG TRAINING SKED COMMERCIAL DOM INTL
  INTERNATIONAL PRIVATE CARGO CHARTER AMBULANCE MEDICAL RESCUE SAN GA BASED`;
const FLIGHT_SINGULAR_LEADS = 'IN ON DRG DURING BFR BEFORE AFT AFTER DUE TO OVER ITS THEIR ( ) /';
const FLIGHT_SINGULAR_FOLLOWERS =
  'IS HAS WAS - / : ACT OPS PLAN LVL LEVEL AREA INFO PLANNED TESTED CHECKED INSPECTED';
const EQUIPMENT = 'CRANE CRANES VEHICLE EQUIPMENT SENSOR ANEMOMETER CEILOMETER TRANSMISSOMETER WINDSOCK';
const SURFACE_TREATMENTS = 'PLOWED SWEPT SANDED LIQUID SOLID';
const MOVEMENTS_PATTERN = /^(?:arrival|departure|take-off|landing)s$/;
const MAX_MODIFIER_COUNT = 3;
const MAX_LINE_TOKEN_COUNT = 40;

/** Returns the function word, symbol or number that opens the noun phrase of `noun`, or its earliest word in reach. */
function findPhraseLead(noun: Token): Token {
  let lead = noun.previous;
  for (let count = 0; count < MAX_MODIFIER_COUNT; count++, lead = lead.previous) {
    // `U.S.` is one modifier.
    if (lead.raw === '.' && lead.previous.previous.raw === '.') lead = lead.previous.previous.previous;
    const isLead =
      lead.shape !== 'word' ||
      lead.next.gap === '\n' ||
      hasClass(lead, WordClass.Function) ||
      isOneOf(lead, PLURAL_QUANTIFIERS) ||
      isOneOf(lead, SINGULAR_DETERMINERS);
    if (isLead) break;
  }
  return lead;
}

/** Whether `lead` ends `BTN THE` or `ONE OF THE`. */
function impliesSeveral(lead: Token): boolean {
  const { raw, previous } = lead.raw === 'THE' ? lead.previous : lead;
  return raw === 'BTN' || raw === 'BETWEEN' || (raw === 'OF' && isOneOf(previous, 'ONE ANY EACH'));
}

function findNextLineStart(token: Token): Token | undefined {
  let { next } = token;
  for (let count = 0; count < MAX_LINE_TOKEN_COUNT; count++, next = next.next)
    if (next.gap === '\n') return next;
  return undefined;
}

/** Whether the two lines after that of `token` open alike, as the items of a list do. */
function precedesList(token: Token): boolean {
  const first = findNextLineStart(token);
  const second = first && findNextLineStart(first);
  return second !== undefined && (second.raw === first?.raw || second.raw === '2');
}

/** `ALL IFR DEP`, `PROC ARE` or `2 DEP PER HR`. */
export function isPlural(token: Token): boolean {
  const { next } = token;
  if (hasDigits(next)) return false;
  if (precedesPluralVerb(next.raw === '/' ? next.next : token)) return true;
  const isRate = (isOneOf(next, 'IFR VFR') ? next.next : next).raw === 'PER';
  const isHead = isRate || !isModifier(token) || (next.raw === 'RWY' && hasDigits(next.next));
  if (!isHead || (next.isAttached && isOneOf(next, '- / ('))) return false;
  const { previous } = token;
  if (previous.raw === 'OF' && isOneOf(previous.previous, 'NR NUMBER')) return true;
  // `ALL ARR AND DEP`
  if (isOneOf(previous, 'AND OR /') && MOVEMENTS_PATTERN.test(previous.previous.text)) return true;
  const lead = findPhraseLead(token);
  // `ALPHA TWO DEP` names one procedure.
  const isProcedureName =
    hasClass(lead, WordClass.Numeral) && lead.next === token && isOneOf(token, 'ARR DEP');
  if (isProcedureName || lead.next.gap === '\n') return false;
  const isAnnounced = hasInPhrase(token, 'FLW FOLLOWING') && lead.previous.raw !== 'SEGMENT';
  if (isAnnounced && (impliesSeveral(lead) || precedesList(token))) return true;
  return isOneOf(lead, PLURAL_QUANTIFIERS) || (isRate && lead.shape === 'number' && lead.raw !== '1');
}

/** Whether `token` names a class of traffic, as in `EXC MIL FLT` or `FOR HEL ONLY`. */
function isTrafficClass(token: Token): boolean {
  const { previous, next } = token;
  const isHead =
    !isModifier(token) &&
    !hasDigits(next) &&
    (!hasClass(next, WordClass.Auxiliary) ||
      (isOneOf(next, 'SHALL SHOULD MUST MAY') && isOneOf(previous, TRAFFIC_KINDS))) &&
    !isOneOf(next, '- / ACT');
  if (!isHead) return false;
  const lead = findPhraseLead(token);
  if (isOneOf(lead, SINGULAR_DETERMINERS) || lead.previous.raw === 'PRIOR' || lead.shape === 'number')
    return false;
  return (
    isOneOf(previous, TRAFFIC_KINDS) || previous.raw === 'FLW' || isOneOf(lead, 'FOR EXC EXCEPT AND OR TO')
  );
}

/** `FLT` without a determiner is generic, except in `BFR FLT` or `TIME OF FLT`. */
function isGenericFlight(token: Token): boolean {
  const { previous, next } = token;
  if (isModifier(token) || hasDigits(next) || isOneOf(next, FLIGHT_SINGULAR_FOLLOWERS)) return false;
  const lead = findPhraseLead(token);
  if (lead.raw === 'OF') return lead !== previous;
  if (lead.raw === '-') return lead.gap === '\n';
  return (
    lead.shape !== 'number' && !isOneOf(lead, SINGULAR_DETERMINERS) && !isOneOf(lead, FLIGHT_SINGULAR_LEADS)
  );
}

/** Whether `PPR` is the permission itself, as in `WITH 24HR PPR` or `PPR MUST BE`. */
function isPermission(token: Token): boolean {
  const { previous } = token;
  if (isExceptionNotice(previous) || isNounPosition(token)) return true;
  const lead = isDuration(previous) ? previous.previous : previous;
  return isOneOf(hasDigits(lead) ? lead.previous : lead, 'WITH WITHOUT BY ON UPON TO A OBTAIN OBTAINED GET');
}

/** Whether `token` describes the measure before it, as in `20M WID`, and introduces no other. */
function describesMeasure(token: Token): boolean {
  const { previous, next } = token;
  if (!isDistance(previous) || token.gap !== ' ' || isOneOf(next, 'OF :')) return false;
  return !hasDigits(next) || isOneOf(previous.previous, SURFACE_TREATMENTS);
}

/** `150FT GND`, but not the lower limit in `RADIUS 500M GND-900FT`. */
function isHeightDatum({ previous, next, lineBreakCount }: Token): boolean {
  return (
    lineBreakCount === 0 &&
    /^[\d.]*(?:FT|M)$/.test(previous.raw === ')' ? previous.previous.raw : previous.raw) &&
    !isOneOf(next, '- TO UP') &&
    previous.previous.raw !== 'RADIUS' &&
    previous.previous.previous.raw !== 'RADIUS'
  );
}

/** Lists the readings of a countable noun, whose contraction is the same in the singular and the plural. */
export function pluralize(plural: string): Reading[] {
  return [{ text: plural, when: isPlural }];
}

function pluralizeTraffic(plural: string): Reading[] {
  return [{ text: plural, when: isTrafficClass }, ...pluralize(plural)];
}

/** The nouns whose number or form depends on their neighbours. */
export const NOUN_READINGS: ReadingTable = {
  ALT: [
    { text: 'altimeter', before: 'CHK CHECKPOINT SETTING' },
    { text: 'alternate', before: 'AD AP AERODROME AIRPORT RTE ROUTE ROUTING FREQ' },
    { text: 'alternate', after: 'AS' },
    // Before the name of a system, ALT may be either.
    { text: 'ALT', after: '. :', when: ({ next }) => next.lexeme.form === 'glossary' },
    ...pluralize('altitudes'),
  ],
  APCH: pluralize('approaches'),
  ATTN: [
    { text: 'attended', before: 'HR HRS HOURS' },
    { text: 'attendance', after: 'HR ATS AFIS AIS MET AVSEC' },
  ],
  AWY: pluralize('airways'),
  BLDG: pluralize('buildings'),
  CERT: [{ text: 'certification', after: 'RWY TWY AD' }],
  COND: [{ text: 'condition', before: 'REPORT REPORTS REPORTING CODE CODES IS' }, { text: 'conditions' }],
  DIST: [
    { text: 'distances', after: 'DECLARED', when: (token) => !precedesDigits(token) },
    ...pluralize('distances'),
  ],
  FAC: pluralize('facilities'),
  FLT: [
    { text: 'flights', when: isGenericFlight },
    { text: 'flights', before: 'OPR', when: ({ next }) => isOneOf(next.next, 'IFR VFR UNDER') },
    ...pluralizeTraffic('flights'),
  ],
  FREQ: pluralize('frequencies'),
  GND: [{ text: 'above ground', when: isHeightDatum }],
  HEL: [
    { text: 'helicopters', after: 'OF', when: (token) => !isModifier(token) },
    ...pluralizeTraffic('helicopters'),
  ],
  HOL: [{ text: 'holiday', before: 'EVE' }, { text: 'holidays' }],
  HR: [{ text: 'hour', after: 'PER ONE AN HALF EVERY EACH' }, { text: 'hours' }],
  IAP: [{ text: 'instrument approach', before: 'PROC PROCEDURE PROCEDURES' }],
  IDENT: [{ text: 'identification', before: 'LGT LGTS LIGHT LIGHTS BCN CODE CODES' }],
  LDG: pluralize('landings'),
  LEN: [{ text: 'long', when: describesMeasure }],
  // `(LVP ONLY)` in a chart title is a misspelling of LPV.
  LVP: [
    { text: 'LVP', after: '(', before: 'ONLY' },
    { text: 'LVP', after: 'PROC' },
    { text: 'low-visibility', before: 'PROC PROCEDURE PROCEDURES OPS OPERATIONS COND CONDITIONS' },
  ],
  OBST: pluralize('obstacles'),
  PPR: [
    { text: 'PPR', after: 'EXC EXCEPT OR', when: isModifier },
    { text: 'with prior permission', after: 'EXC EXCEPT' },
    { text: 'prior permission', when: isPermission },
    { text: 'prior permission', after: 'FOR' },
    { text: 'with prior permission', before: 'ONLY', when: ({ next }) => !isOneOf(next.next, 'FOR TO') },
    {
      text: 'prior permission',
      before:
        'REQUIRED REQ RQ RQR RQRD MANDATORY APPROVED APPROVAL OBTAINED GRANTED REQUEST REQUESTS NR NUMBER NUMBERS FORM RULES',
    },
    { text: 'with prior permission', after: 'AVBL AVAILABLE', when: ({ gap }) => gap === ' ' },
  ],
  PROC: pluralize('procedures'),
  PSN: [{ text: 'positioned', after: EQUIPMENT, before: 'IN AT ON NEAR' }, ...pluralize('positions')],
  RTE: pluralize('routes'),
  SECT: pluralize('sectors'),
  SER: [{ text: 'of service', after: 'HR HRS' }, ...pluralize('services')],
  SVC: pluralize('services'),
  THR: [{ text: 'thresholds', after: 'BOTH ALL', when: (token) => !isModifier(token) }],
  WID: [
    { text: 'wide', before: 'AREA' },
    { text: 'wide', when: describesMeasure },
  ],
  WPT: pluralize('waypoints'),
};
