import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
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
/** The words before `LGT` that name a row of lights. */
const LIGHT_ROWS = `CL RCL C/L CENTERLINE CENTRELINE EDGE THR APCH APPROACH TDZ GUARD ID IDENT END RWY TWY APN APRON BAR
  STOPBAR RAI FLG OFF ON GUIDANCE PAPI PAD SWY ALL FLW`;
const EQUIPMENT = 'CRANE CRANES VEHICLE EQUIPMENT SENSOR ANEMOMETER CEILOMETER TRANSMISSOMETER WINDSOCK';
const SURFACE_TREATMENTS = 'PLOWED SWEPT SANDED LIQUID SOLID';
const MAX_MODIFIER_COUNT = 3;

/** Returns the function word, symbol or number that opens the noun phrase of `noun`, or its earliest word in reach. */
function findPhraseLead(noun: Token): Token {
  let lead = noun.previous;
  for (let count = 0; count < MAX_MODIFIER_COUNT; count++, lead = lead.previous) {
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

/** `ALL IFR DEP`, `PROC ARE` or `2 DEP PER HR`. */
function isPlural(token: Token): boolean {
  const { next } = token;
  if (hasDigits(next)) return false;
  if (precedesPluralVerb(token)) return true;
  if (isModifier(token) || (next.isAttached && isOneOf(next, '- / ('))) return false;
  const lead = findPhraseLead(token);
  // `ALPHA TWO DEP` names one procedure.
  const isProcedureName =
    hasClass(lead, WordClass.Numeral) && lead.next === token && isOneOf(token, 'ARR DEP');
  if (isProcedureName || lead.next.gap === '\n') return false;
  return (
    isOneOf(lead, PLURAL_QUANTIFIERS) || (next.raw === 'PER' && lead.shape === 'number' && lead.raw !== '1')
  );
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

/** `RWY 09 LGT`, `TWY-CL-LGT` or `CENTRE LINE LGT`. */
function isLightRow({ previous, next }: Token): boolean {
  if (next.raw === 'IS') return false;
  const kind = previous.raw === '-' && previous.isAttached ? previous.previous : previous;
  if (kind.raw === 'LINE') return isOneOf(kind.previous, 'CENTRE CENTER');
  if (kind.role !== 'identifier') return isOneOf(kind, LIGHT_ROWS);
  const label = isOneOf(kind.previous, '/ , AND') ? kind.previous.previous.previous : kind.previous;
  // In `SIGN FOR RWY 09 LGT`, the light is that of the sign.
  return hasClass(label, WordClass.RunwayLabel | WordClass.TaxiwayLabel) && label.previous.raw !== 'FOR';
}

/** Whether `PPR` is the permission itself, as in `WITH 24HR PPR` or `PPR MUST BE`. */
function isPermission(token: Token): boolean {
  const { previous } = token;
  if (isExceptionNotice(previous) || isNounPosition(token)) return true;
  const lead = isDuration(previous) ? previous.previous : previous;
  return isOneOf(hasDigits(lead) ? lead.previous : lead, 'WITH WITHOUT BY ON UPON TO A OBTAIN');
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
    /^[\d.]*(?:FT|M)$/.test(previous.raw) &&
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
    ...pluralize('altitudes'),
  ],
  APCH: pluralize('approaches'),
  ATTN: [{ text: 'attended', before: 'HR HRS HOURS' }],
  AWY: pluralize('airways'),
  BLDG: pluralize('buildings'),
  COND: [{ text: 'condition', before: 'REPORT REPORTS REPORTING CODE CODES IS' }, { text: 'conditions' }],
  DIST: [
    { text: 'distances', after: 'DECLARED', when: (token) => !precedesDigits(token) },
    ...pluralize('distances'),
  ],
  FAC: pluralize('facilities'),
  FLT: pluralizeTraffic('flights'),
  FREQ: pluralize('frequencies'),
  GND: [{ text: 'above ground', when: isHeightDatum }],
  HEL: [
    { text: 'helicopters', after: 'OF', when: (token) => !isModifier(token) },
    ...pluralizeTraffic('helicopters'),
  ],
  HOL: [{ text: 'holidays' }],
  HR: [{ text: 'hour', after: 'PER ONE AN HALF EVERY EACH' }, { text: 'hours' }],
  IDENT: [{ text: 'identification', before: 'LGT LGTS LIGHT LIGHTS BCN CODE CODES' }],
  LEN: [{ text: 'long', when: describesMeasure }],
  LGT: [
    { text: 'light', before: 'EQPT', when: ({ previous }) => isOneOf(previous.previous, 'HVY HEAVY MEN') },
    { text: 'lighting', before: 'SYSTEM SYSTEMS EQPT FAC = DAY NIL' },
    { text: 'lighting', after: 'OTHER AD' },
    { text: 'lighting', before: ':', when: ({ previous }) => previous.raw !== 'OBST' },
    { text: 'lighted', after: 'NOT IS ARE BE' },
    { text: 'lighted', before: 'AT', when: ({ next }) => isOneOf(next.next, 'NGT NIGHT') },
    { text: 'lighted', after: 'AND', when: ({ previous }) => isOneOf(previous.previous, 'MARKED MKD') },
    { text: 'lighting', after: 'AND / WO WITHOUT NO', when: (token) => !isModifier(token) },
    { text: 'lights', before: 'OUT', when: ({ next }) => next.next.raw !== 'OF' },
    { text: 'light', before: 'INTST INTENSITY WORK WORKS FAILURE' },
    { text: 'light', when: ({ next }) => (next.raw === '-' ? next.next : next).raw === 'BCN' },
    { text: 'lights', when: isLightRow },
    ...pluralize('lights'),
  ],
  LVP: [{ text: 'low-visibility', before: 'PROC PROCEDURE PROCEDURES OPS OPERATIONS COND CONDITIONS' }],
  OBST: pluralize('obstacles'),
  PPR: [
    { text: 'PPR', after: 'EXC EXCEPT OR', when: isModifier },
    { text: 'with prior permission', after: 'EXC EXCEPT' },
    { text: 'prior permission', when: isPermission },
    {
      text: 'prior permission',
      before:
        'REQUIRED REQ MANDATORY APPROVED APPROVAL OBTAINED GRANTED REQUEST REQUESTS NR NUMBER NUMBERS FORM RULES',
    },
    { text: 'with prior permission', after: 'AVBL AVAILABLE', when: ({ gap }) => gap === ' ' },
  ],
  PROC: pluralize('procedures'),
  PSN: [{ text: 'positioned', after: EQUIPMENT, before: 'IN AT ON NEAR' }, ...pluralize('positions')],
  RTE: pluralize('routes'),
  SECT: pluralize('sectors'),
  SER: [{ text: 'of service', after: 'HR HRS' }, ...pluralize('services')],
  SVC: pluralize('services'),
  WID: [
    { text: 'wide', before: 'AREA' },
    { text: 'wide', when: describesMeasure },
  ],
  WPT: pluralize('waypoints'),
};
