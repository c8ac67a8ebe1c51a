import { splitWords } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';

/** How strongly a token at the edge of a line speaks for a statement boundary (positive) or against one. */
export const EdgeWeight = {
  Never: -9,
  Rare: -2,
  Neutral: 0,
  Possible: 1,
  Likely: 2,
  Strong: 3,
  Certain: 4,
} as const;

type WeightTable = readonly (readonly [weight: number, words: string])[];

const FOREIGN_FUNCTION_WORDS = `DE DU DES ET OU AU AUX DANS SUR SOUS POUR AVEC SANS SONT QUI QUE ENTRE DEL POR CON DI
  DELLA UND VON VE VEYA ILE ORAZ`;

/** Overrides the default of a last word, which is `Never` for a function word and `Neutral` for another. */
const LAST_WORD_WEIGHTS: WeightTable = [
  [
    EdgeWeight.Never,
    `${FOREIGN_FUNCTION_WORDS} LE LES LA UN UNE EN EL LOS LAS INCLUDING INCL EXCLUDING REGARDING CONCERNING USING
    REQUIRING ALONG AROUND ABOUT ACROSS THRU THROUGH TOWARDS ONTO UPON BEYOND BEHIND ABEAM ABM TILL UPTO PLUS THEN
    WHERE EITHER BOTH EVERY ALSO DOES CANNOT COULD WOULD WEF DATED IAW ACCORDING INSTEAD STRONGLY KINDLY PLEASE PLS
    TAKE TAKING SEE REFER MIGHT TYPICALLY`,
  ],
  [
    EdgeWeight.Rare,
    `RWY RWYS RUNWAY TWY TWYS TAXIWAY TXL THR STAND STANDS SPOT GATE CAT CATEGORY CLASS CODE NR PAGE PAGES ITEM PARA
    SECTION AIRAC REF TEL FREQ RDL RADIAL BRG HGT ELEV DIST RADIUS RDO CENTRE CENTER CENTRED CENTERED MAX MNM MAXIMUM
    MINIMUM APRX APPROX TEMPORARY TEMPO NEW AIR FLIGHT UNMANNED FURTHER INSTR INSTRUMENT VISUAL LATERAL VERTICAL
    HORIZONTAL INNER OUTER UPPER LOWER PRIOR SPECIAL MISSED MOBILE MILITARY CIVIL CIV DECLARED EFFECTIVE SUITABLE
    ADDITIONAL ALTERNATIVE RELEVANT ASSOCIATED AERONAUTICAL COMMERCIAL FOREIGN MULTIPLE SIGNIFICANT EXTREME FIRST
    LAST NEXT FULL ONE TWO THREE LOCATED BOUNDED DEFINED JOINING BEGINNING ENTERING DEPARTING ARRIVING OVERFLYING
    OPERATING PENETRATING INCLUDE INCREASE EXPECT EXP AVOID MAINTAIN ENTER FOLLOW CTC CONTACT EXER OUTSIDE SAN FORT
    ENHANCED ALTIMETER ALTERNATE CATS DISREGARD SURVEILLANCE VIS
    UP OUT STNR PBN TRAINING IRREGULAR CIRCLING MDA VISIBILITY EQUIPPED DIRECT DCT REGISTERED CRUISING
    COMPACTED RUSSIAN RESERVED SUBJ ADJ GEO MOCA DELETE ADD AMEND CARGO WING EXIT POWER PROFILE
    CURRENT PRKG POTENTIAL EXISTING DIFFERENT VOLCANIC PROVIDE REPLACES ENSURE ARFF`,
  ],
  [EdgeWeight.Neutral, 'OFF IT BELOW BLW ABOVE ABV'],
  [EdgeWeight.Possible, 'ONLY'],
  [
    EdgeWeight.Likely,
    `AVBL AVAILABLE AGL AMSL UNL LGTD LIGHTED MARKED BARRICADED WIP MAINT MAINTENANCE PROGRESS FAILURE FLTCK
    AMD AMENDED UPDATED CHANGED UNCHANGED MODIFIED ADDED REMOVED DELETED ERASED CNL CANCELLED ACTIVATED DEACTIVATED
    INSTALLED INSTL COMMISSIONED SUSPENDED WITHDRAWN FADED MISSING OBSC ACCORDINGLY REASONS PURPOSES FOLLOWS UNREL
    UNUSABLE UNMONITORED CLSD CLOSED`,
  ],
  [EdgeWeight.Certain, 'U/S UNSERVICEABLE OTS INOP UNAVAILABLE NIL'],
];

/** Overrides the default of a first word, which is `Never` for a function word and `Neutral` for another. */
const FIRST_WORD_WEIGHTS: WeightTable = [
  [
    EdgeWeight.Never,
    `${FOREIGN_FUNCTION_WORDS} BEING REMAINS CLSD U/S UNSERVICEABLE AGL AMSL MSL FT NM KM MHZ KHZ DEG UTC INTL RGNL
    MUNI FLD TAKING DATED THRU INSTEAD INCLUDING INCL EXCLUDING REGARDING USING ALONG AROUND THROUGH TOWARDS BEYOND
    TILL UPTO IS ARE BE REQUIRING HEAVIER SAYS`,
  ],
  [
    EdgeWeight.Rare,
    `IF WEF THEN ACCORDING CLOSED NA AVBL AVAILABLE UNAVAILABLE UNUSABLE UNREL REQUIRED PROVIDED PUBLISHED AUTHORIZED
    PERMITTED ALLOWED PROHIBITED ESTABLISHED ACTIVATED INSTALLED ERECTED LOCATED CHANGED AMENDED ADJUSTED SUSPENDED
    WITHDRAWN LIMITED DOWNGRADED ADVISED ADZ DEFINED BOUNDED DELIMITED CENTRED CENTERED PENETRATING CLOCKWISE RADIUS CENTRE CENTER SIDE SYSTEM FACILITY PLACE ARP FIR NEXT COMPLETELY PARTLY PARTIALLY TEMPORARILY
    SETTING OUTSIDE MORE LESS UPON RESERVATION OPS AREAS FLYING VIEW COUNTY FIELD SM FEET BASIS
    TOWARD O/R PENETRATES`,
  ],
  [EdgeWeight.Neutral, 'ANY AN ONLY'],
  [
    EdgeWeight.Possible,
    'ALTN INFRINGES THE ALL NO IT PSN HGT HEIGHT ELEV ELEVATION OBST RWY TWY CHANGE READ USE GND SFC POSSIBLE',
  ],
  [
    EdgeWeight.Likely,
    `THIS THESE THERE DO PILOTS CREWS EXPECT EXP CTC CAUTION CTN PLEASE PLS ADD DELETE AMEND INSERT REMOVE
    DISREGARD PRESENCE LATEST SEE REFER`,
  ],
  [EdgeWeight.Certain, 'REF REMARKS RMK RMKS'],
];

/** These continue a sentence, but also open one, as in `AFTER HOURS PPR`. */
const STATEMENT_OPENERS = 'AFTER AFT BEFORE BFR DURING DRG WHEN FOR FROM FM IN ON AT INSTEAD SHOULD UP';

/** The last word of a set phrase, and the words that can precede it there. */
const PHRASE_LEADS: Readonly<Record<string, string>> = {
  APPROACH: 'INITIAL FINAL',
  CAUTION: 'EXERCISE EXER EXTREME USE',
  CODE: 'ACFT AIRCRAFT ICAO',
  CREWS: 'GROUND FLIGHT FLT ACFT AIR',
  END: 'APCH APPROACH DEP DEPARTURE',
  FREQ: 'ATIS D-ATIS',
  MINIMUMS: 'TAKEOFF FIX',
  NOTE: 'CHART REQUIREMENTS OBSTACLE PLANVIEW PROFILE VIEW',
  NOTES: 'OBSTACLE',
  REF: 'FUA',
  RWY: 'GRASS UNPAVED PAVED VCY',
  TURN: 'LEFT RIGHT CLIMBING',
  VEHICLE: 'AIRCRAFT AERIAL',
  VEHICLES: 'AIRCRAFT AERIAL',
  POINTS: 'HLDG HOLDING CONTROL CTL',
};

const DAY_PATTERN = /^\d\d?(?:TH)?$/;

function indexWeights(table: WeightTable): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [weight, words] of table) splitWords(words).forEach((word) => weights.set(word, weight));
  return weights;
}

let lastWordWeights: Map<string, number> | undefined;
let firstWordWeights: Map<string, number> | undefined;

function getLastSymbolWeight({ raw, isAttached, previous, next }: Token): number {
  // The plus sign of `FL100+` means "or above" and joins nothing.
  if (raw === '+' && isAttached && previous.shape === 'code' && next.shape === 'word')
    return EdgeWeight.Possible;
  if (raw === ';' || raw === '?' || raw === '!') return EdgeWeight.Certain;
  if (raw === '/' && next.shape === 'word') return EdgeWeight.Neutral;
  return ',-/(&+='.includes(raw) ? EdgeWeight.Never : EdgeWeight.Possible;
}

/** Whether `token` completes a phrase that ends a statement, such as `NOT AVBL` or `AS FLW`. */
function endsClosingPhrase({ raw, previous, next }: Token): boolean {
  if (previous.raw === 'NOT') return raw === 'AVBL' || raw === 'AVAILABLE' || raw === 'USE';
  if (previous.raw === 'BE') return raw === 'CLARIFIED' || raw === 'CONFIRMED';
  if (previous.raw === 'AS') return raw === 'FLW' || raw === 'FOLLOWS';
  if (previous.raw === 'AND') return raw === 'NIGHT' && next.shape === 'word' && hasDigits(next.next);
  if (previous.raw === ':') return raw === 'NO' || raw === 'YES';
  return raw === 'SERVICE' && previous.raw === 'OF' && previous.previous.raw === 'OUT';
}

/** Returns the `EdgeWeight` of `token` as the last of a statement. */
export function getEndWeight(token: Token): number {
  if (token.shape === 'symbol') return getLastSymbolWeight(token);
  if (token.shape !== 'word') return EdgeWeight.Possible;
  if (endsClosingPhrase(token)) return EdgeWeight.Certain;
  if (token.classes & WordClass.Function && hasDigits(token.next) && isOneOf(token, 'BELOW BLW ABOVE ABV'))
    return EdgeWeight.Never;
  // After `WILL BE CLOSED`, the sentence goes on to say when.
  if (token.previous.raw === 'BE') return EdgeWeight.Rare;
  if (token.raw === 'INOP' && isOneOf(token.previous, 'FOR CHANGE DELETE')) return EdgeWeight.Never;
  if (token.raw === 'RADIUS' && token.previous.shape === 'code') return EdgeWeight.Possible;
  if (
    token.previous.raw === ',' &&
    hasClass(token, WordClass.UsState) &&
    !hasClass(token, WordClass.Function)
  )
    return EdgeWeight.Possible;
  const weight = (lastWordWeights ??= indexWeights(LAST_WORD_WEIGHTS)).get(token.raw);
  if (weight !== undefined) return weight;
  if (hasClass(token, WordClass.Function | WordClass.Determiner | WordClass.Auxiliary))
    return EdgeWeight.Never;
  const isUnitOrIdentifier =
    token.lexeme.form === 'literal' || (hasDigits(token.previous) && isOneOf(token, 'FT NM KM MHZ KHZ UTC'));
  return isUnitOrIdentifier ? EdgeWeight.Possible : EdgeWeight.Neutral;
}

/** Whether `token` is the month of a date that wrapped after its day, as in `20` and `JAN 2027`. */
function continuesDate(token: Token): boolean {
  return (
    hasClass(token, WordClass.Month) &&
    DAY_PATTERN.test(token.previous.raw) &&
    !DAY_PATTERN.test(token.next.raw)
  );
}

function startsSchedule(token: Token): boolean {
  return hasClass(token, WordClass.Weekday) || (hasClass(token, WordClass.Month) && hasDigits(token.next));
}

/** Whether the word `token` is too little for a statement: the last of its sentence, or the participle of `ISSUED BY`. */
function isSentenceTail({ raw, lexeme, next }: Token): boolean {
  if (lexeme.form === 'contraction')
    return next.raw === '.' && raw !== 'CTN' && (next.next === BOUNDARY || next.next.lineBreakCount > 0);
  if (lexeme.form !== 'word') return false;
  return next === BOUNDARY || next.raw === '.' || (raw.endsWith('ED') && hasClass(next, WordClass.Function));
}

/** Whether `token` opens a subject with its verb, such as `UAS OPS WILL`, that the value before it cannot be part of. */
function isSubjectAfterValue({ previous, next }: Token): boolean {
  if (!hasDigits(previous) && !isOneOf(previous, ') RADIUS')) return false;
  return (
    hasClass(next, WordClass.Auxiliary) || (next.shape === 'word' && hasClass(next.next, WordClass.Auxiliary))
  );
}

/** Whether `token` ends a set phrase that the line before began, such as `EXERCISE CAUTION` or `4HR PPR`. */
function completesPhrase({ raw, previous, next }: Token): boolean {
  if (next.raw === ':' && (raw === 'CODE' || raw === 'FREQ')) return false;
  const leads = PHRASE_LEADS[raw];
  if (leads !== undefined) return isOneOf(previous, leads);
  if (raw === 'NO') return isOneOf(next, 'MORE LESS') && next.next.raw === 'THAN';
  if (raw === 'NR') return hasClass(previous, WordClass.DesignatorLabel);
  if (raw === 'CHANGE') return next.raw === 'TO' && next.next.raw !== 'READ' && hasDigits(previous);
  // The FAA's `BCST (TIS-B) SER MAY NOT BE AVBL`.
  if (raw === 'SER' || raw === 'SERVICES')
    return previous.raw === 'MAINT' || (previous.raw === ')' && previous.previous.raw.endsWith('S-B'));
  return (raw === 'PPR' || raw === 'PN') && /(?:HRS?|MIN)$/.test(previous.raw);
}

/** Whether the function word `token` can be the first of a statement. */
export function isStatementOpener(token: Token): boolean {
  return isOneOf(token, STATEMENT_OPENERS) || (token.raw === 'TO' && token.next.raw === 'READ');
}

/** Returns the `EdgeWeight` of `token` as the first of a statement. */
export function getStartWeight(token: Token): number {
  if (token.shape === 'symbol') return ',.:;()/'.includes(token.raw) ? EdgeWeight.Never : EdgeWeight.Rare;
  if (token.shape !== 'word') return EdgeWeight.Neutral;
  if (token.classes & (WordClass.Month | WordClass.Weekday)) {
    if (continuesDate(token)) return EdgeWeight.Rare;
    if (startsSchedule(token)) return EdgeWeight.Possible;
  }
  if (token.next.raw === 'OF' && hasClass(token, WordClass.Direction)) return EdgeWeight.Rare;
  // After a verb or before the last word of a sentence, `THE` opens an object.
  if (token.raw === 'THE' && (token.previous.raw.endsWith('ING') || token.next.next.raw === '.'))
    return EdgeWeight.Rare;
  if (completesPhrase(token)) return EdgeWeight.Never;
  const weight = (firstWordWeights ??= indexWeights(FIRST_WORD_WEIGHTS)).get(token.raw);
  if (weight !== undefined) return weight;
  if (hasClass(token, WordClass.Function) && (token.next.raw !== ':' || token.previous.raw === 'CHANGED'))
    return EdgeWeight.Never;
  if (isSentenceTail(token)) return EdgeWeight.Rare;
  return isSubjectAfterValue(token) ? EdgeWeight.Possible : EdgeWeight.Neutral;
}
