import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
  endsPhrase,
  getValue,
  hasInPhrase,
  isDuration,
  isGerundPosition,
  isModifier,
  isPredicatePosition,
  precedesDigits,
  startsPhrase,
} from './context';
import { pluralize } from './nouns';
import { inflect, type Reading, type ReadingTable } from './readings';

const TRAFFIC = 'A/C ACFT AIRCRAFT TFC TRAFFIC FLT FLTS FLIGHT FLIGHTS';
const ATS_UNITS = 'ATC ATS TWR APP ACC AFIS FIS';
const STATIONS = 'TWR APP ACC RDO RADIO';
/** The things that a notice demands, so that `REQ` after them means "required". */
const PREREQUISITES = `PPR PN PERMISSION APPROVAL AUTH COOR COORD COORDINATION NOTICE BOOKING FPL TRANSPONDER XPDR DME
  GNSS GPS RADAR RDO RADIO`;

function precedesPosition(token: Token): boolean {
  const value = getValue(token);
  return /^[NS]?\d/.test(value.raw) && !isDuration(value) && !isDuration(value.next);
}

/** `TWR`, or the name of a place before `TWR` or `RADIO`. */
function precedesUnitName({ next }: Token): boolean {
  if (next.gap === '\n' || next.shape !== 'word' || next.lexeme.form === 'word') return false;
  return isOneOf(next, ATS_UNITS) || isOneOf(next.next, STATIONS) || isOneOf(next.next.next, STATIONS);
}

/** `DEP TFC`, `ARR AND DEP ACFT` or `ACFT DEP FM`. */
function describesTraffic({ previous, next }: Token): boolean {
  const following = isOneOf(next, '/ AND OR') && isOneOf(next.next, 'ARR DEP') ? next.next.next : next;
  const noun = isOneOf(following, 'IFR VFR') ? following.next : following;
  if (isOneOf(noun, TRAFFIC) && following.gap !== '\n')
    return !isOneOf(previous, 'BFR BEFORE AFTER AFT') && noun.next.raw !== 'PLAN';
  const partner = previous.previous.raw === 'TO' ? previous.previous.previous : previous.previous;
  if (isOneOf(previous, '/ AND OR') && isOneOf(partner, 'ARR DEP')) return /ing$/.test(partner.text);
  // `FOR EDDF DEP FM LOWW`
  if (previous.role === 'identifier' && /^[A-Z]{4}$/.test(previous.raw)) return isOneOf(next, 'FM FROM');
  return (
    isOneOf(previous, TRAFFIC) &&
    (isOneOf(following, 'FM FROM TO AT RWY') || following.lexeme.form === 'unlisted')
  );
}

/** `AIP PART 3, PARA 2.1 REF.` at the end of a notice. */
function closesCitation({ previous, next, lineBreakCount }: Token): boolean {
  const isLast = (next.raw === '.' ? next.next : next).shape === 'boundary';
  return isLast && lineBreakCount === 0 && (hasDigits(previous) || previous.raw === '.');
}

const COORDINATE: Reading[] = inflect({ verb: 'coordinate', participle: 'coordinated' }, [
  { text: 'coordinate', before: 'SYSTEM' },
  {
    text: 'coordination with',
    after: 'SUBJ PRIOR PREVIOUS / HR',
    when: precedesUnitName,
  },
  { text: 'coordinated with', after: 'OPS', when: precedesUnitName },
  { text: 'coordination', after: 'PRIOR PREVIOUS PREV SUBJ AFTER UNDER' },
  { text: 'coordination', before: 'WITH BTN BTW BETWEEN TEL PHONE REQUIRED' },
  { text: 'coordinates', after: 'FLW FOLLOWING PSN THR DTHR GEO WI AT CENTER CENTRE' },
  { text: 'coordinates', when: precedesPosition },
]);

/** The contractions that stand for a verb and its derivatives. */
export const VERB_READINGS: ReadingTable = {
  ACPT: inflect({ verb: 'accept', noun: 'acceptance', opening: 'accept', other: 'accepted' }),
  ADZ: inflect({ verb: 'advise' }, [
    // ADZ is also an air defence zone.
    { text: 'ADZ', after: 'THE AROUND WI WITHIN INSIDE OUTSIDE OF INTO ENTER ENTERING' },
    { text: 'advise', before: ATS_UNITS, when: startsPhrase },
  ]),
  AFCT: inflect({ verb: 'affect', other: 'affected' }),
  AMD: inflect(
    {
      verb: 'amend',
      participle: 'amended',
      plural: 'amendments',
      noun: 'amendment',
      opening: 'amend',
      other: 'amended',
    },
    [
      { text: 'AMD', when: ({ next }) => next.raw === 'U/S' },
      // A common misspelling of AND.
      { text: 'AMD', before: 'TWY', when: ({ previous }) => previous.role === 'identifier' },
      { text: 'amend', before: 'EN ENR AIP THE FLW', when: (token) => !endsPhrase(token) },
      { text: 'amendment', after: 'AIP AIRAC' },
      { text: 'amended', before: 'AS', when: (token) => !startsPhrase(token) },
      { text: 'amend', when: (token) => token.lineBreakCount > 0 && !endsPhrase(token) },
    ],
  ),
  AMDT: inflect({ verb: 'amend', participle: 'amended', plural: 'amendments' }),
  ARR: inflect({ verb: 'arrive', gerund: 'arriving' }, [
    { text: 'arriving', when: describesTraffic },
    ...pluralize('arrivals'),
  ]),
  AUTH: inflect({ verb: 'authorise', participle: 'authorised', noun: 'authorisation' }, [
    { text: 'authorised', before: `${TRAFFIC} PERSONNEL` },
    {
      text: 'authority',
      after: 'AD AP AIRPORT AVIATION CONTROLLING',
      when: ({ next }) => !isOneOf(next, 'FOR TO ONLY'),
    },
    { text: 'authorisation by', after: 'SUBJ WITH /', when: precedesUnitName },
    { text: 'authorisation', after: 'PRIOR PREVIOUS SPECIAL WITH WITHOUT WO SUBJ ATC UNIT OBTAIN /' },
    { text: 'authorisation', before: 'REQUIRED REQ FM FROM', when: startsPhrase },
  ]),
  CHG: inflect(
    { verb: 'change', participle: 'changed', plural: 'changes', noun: 'change', predicate: 'changed' },
    [{ text: 'changes', after: 'FLW FOLLOWING WO WITHOUT NO' }],
  ),
  CK: inflect({ participle: 'checked' }, [{ text: 'checked', after: 'GND', before: 'ONLY' }]),
  CLR: inflect({ verb: 'clear' }, [
    { text: 'clear', before: 'OF THE' },
    { text: 'clear', after: 'REMAIN KEEP STAY' },
    { text: 'cleared', before: 'FL LVL LEVEL ALT' },
    { text: 'cleared', after: 'IS ARE BE BEEN NOT UNLESS IF WHEN' },
  ]),
  CMB: inflect({ verb: 'climb' }, [{ text: 'climb', before: 'GRADIENT STRAIGHT UNDER' }]),
  CMPL: inflect({ verb: 'complete', noun: 'completion' }, [{ text: 'completely', before: 'WITHDRAWN CLSD' }]),
  CNL: inflect({ verb: 'cancel', noun: 'cancellation', predicate: 'cancelled', opening: 'cancel' }),
  COOR: COORDINATE,
  COORD: COORDINATE,
  CTC: inflect({ verb: 'contact', participle: 'contacted' }),
  CTL: inflect({ participle: 'controlled' }, [
    { text: 'controlled', before: 'AIRSPACE' },
    { text: 'controlled', after: 'PILOT' },
  ]),
  DCMSN: inflect({ verb: 'decommission', noun: 'decommissioning', other: 'decommissioned' }),
  DEP: inflect({ verb: 'depart', gerund: 'departing' }, [
    { text: 'departing', when: describesTraffic },
    { text: 'departures', before: 'WILL SHALL MUST', when: startsPhrase },
    ...pluralize('departures'),
  ]),
  DLA: inflect({ verb: 'delay', participle: 'delayed' }, pluralize('delays')),
  EQUIP: inflect({ verb: 'equip', participle: 'equipped' }),
  EXP: inflect({ verb: 'expect', participle: 'expected', other: 'expect' }, [
    { text: 'expected', before: 'FLT TIME DURATION FLOATING AREA ALT HGT DATE ABV BLW' },
    { text: 'expected', before: 'TO', when: (token) => startsPhrase(token) && token.next.next.raw === 'BE' },
    { text: 'expected', after: 'DLA DELAY DELAYS THE' },
    {
      text: 'expected',
      when: (token) => isPredicatePosition(token) && !isOneOf(token.previous, 'AND OR BUT'),
    },
  ]),
  EXTD: inflect({ verb: 'extend', participle: 'extended', noun: 'extension' }),
  FLY: [
    { text: 'flying', after: 'AVOID WHEN WHILE GLD' },
    { text: 'flying', before: 'ACT INPR' },
  ],
  INSTL: inflect({ verb: 'install', participle: 'installed', noun: 'installation' }, [
    { text: 'installation', when: (token) => hasInPhrase(token, 'DUE FOR') },
  ]),
  INTRP: inflect({ verb: 'interrupt', participle: 'interrupted', other: 'interruption' }),
  MNT: inflect(
    {
      verb: 'monitor',
      participle: 'monitored',
      gerund: 'monitoring',
      noun: 'monitoring',
      predicate: 'monitored',
    },
    [
      { text: 'monitoring', after: 'ARFF' },
      { text: 'monitoring', before: 'EQPT EQUIPMENT SYSTEM' },
    ],
  ),
  MNTN: inflect({ participle: 'maintained' }),
  MOV: inflect({ verb: 'move', participle: 'moved', gerund: 'moving', other: 'movement' }, [
    { text: 'movements', after: 'ALL', when: (token) => !isModifier(token) },
    { text: 'moving', before: 'OBST OBSTACLE LASER TOWARDS' },
    { text: 'moving', when: ({ next }) => hasClass(next, WordClass.Direction) },
    { text: 'moved', after: 'TWR THR', before: 'TO' },
    ...pluralize('movements'),
  ]),
  OPN: inflect({ noun: 'opening' }, [{ text: 'opening', before: 'HR HRS HOURS' }]),
  PCD: [{ text: 'proceeding', after: TRAFFIC, before: 'TO OUT FM VIA' }],
  PUB: inflect({ verb: 'publish' }, [{ text: 'public', before: 'HOL HOLS HOLIDAY HOLIDAYS' }]),
  REF: [
    { text: 'refer', before: 'TO', when: ({ previous }) => !isOneOf(previous, 'WITH IN') },
    { text: 'refers', when: closesCitation },
  ],
  REP: inflect({ verb: 'report', participle: 'reported' }, [
    { text: 'reporting point', when: precedesDigits },
    { text: 'report', after: 'PILOT PSN' },
    { text: 'report', before: 'TO' },
    { text: 'reporting point', after: 'VISUAL VFR COMPULSORY' },
  ]),
  REQ: inflect({ verb: 'request' }, [
    {
      text: 'required',
      after: PREREQUISITES,
      when: (token) => isPredicatePosition(token) && token.next.next.raw !== 'BE',
    },
    { text: 'required', after: 'NOT IF AS' },
    { text: 'requests', after: 'ADDITIONAL ADDN ALL', before: 'FM FROM FOR' },
    { text: 'requested', after: 'IS ARE BE BEEN' },
    { text: 'requested', after: 'PILOTS CREWS OPERATORS ACFT', before: 'TO' },
  ]),
  RPLC: inflect({ verb: 'replace', noun: 'replacement', opening: 'replace', other: 'replaced' }, [
    { text: 'replaced', before: 'BY' },
    { text: 'replace', after: 'AIP REF' },
  ]),
  // Australian offices write RQ for "require".
  RQ: inflect({ verb: 'require', participle: 'required', predicate: 'required', other: 'require' }, [
    { text: 'RQ', before: '-' },
    { text: 'requirement', after: 'OPR OPERATIONAL' },
    { text: 'request', after: 'ON UPON BY AT PRIOR' },
  ]),
  SKED: inflect({ verb: 'schedule', participle: 'scheduled', other: 'schedule' }, [
    { text: 'schedule of', before: 'SER' },
    { text: 'schedule', after: 'ATS AFIS ATC RFFS THESE FLT' },
    { text: 'schedule', before: 'CHANGE CHANGES CHG INFO' },
    { text: 'scheduled', after: 'NON' },
    { text: 'scheduled', after: '-', when: ({ previous }) => previous.previous.raw === 'NON' },
    { text: 'scheduled', before: 'AND OR /', when: ({ next }) => isOneOf(next.next, 'NON NOT') },
    { text: 'scheduled', when: isModifier },
  ]),
  TAX: inflect({ verb: 'taxi', gerund: 'taxiing' }, [
    { text: 'taxi', before: 'RTE ROUTE ROUTES OUT IN PWR CLR' },
    { text: 'taxi', before: 'WITH VIA', when: startsPhrase },
  ]),
  TKOF: [
    { text: 'taking off', after: 'WHEN WHILE', when: (token) => !isModifier(token) },
    { text: 'taking off', after: 'AND OR /', when: ({ previous }) => isGerundPosition(previous.previous) },
    ...pluralize('take-offs'),
  ],
};
