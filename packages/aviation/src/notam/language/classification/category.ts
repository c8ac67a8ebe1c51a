import { containsWord, findToken } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import { splitWords } from '../lexicon/lexicon';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { WordClass } from '../lexicon/wordClasses';

/** Keyed by the two subject letters of a Q code, or by the first of them. */
const Q_SUBJECT_CATEGORIES: Readonly<Record<string, NotamCategory>> = {
  A: 'airspace',
  C: 'communication',
  F: 'service',
  FA: 'aerodrome',
  FH: 'aerodrome',
  FP: 'aerodrome',
  G: 'navigation',
  I: 'navigation',
  K: 'administrative',
  L: 'lighting',
  M: 'runway',
  MA: 'aerodrome',
  MB: 'aerodrome',
  MG: 'taxiway',
  MK: 'apron',
  MN: 'apron',
  MO: 'lighting',
  MP: 'apron',
  MX: 'taxiway',
  MY: 'taxiway',
  N: 'navigation',
  O: 'administrative',
  OB: 'obstacle',
  OL: 'obstacle',
  P: 'procedure',
  R: 'airspace',
  S: 'service',
  W: 'airspace',
};

const KEYWORDS: Partial<Record<NotamCategory, string>> = {
  administrative: 'CHECKLIST TRIGGER',
  aerodrome: 'AD AP AERODROME AIRPORT BIRD BIRDS WILDLIFE',
  airspace: `AIRSPACE UAS UAV UA RPAS UNMANNED DRONE PJE FRNG FIRING DANGER TFR MOA FIREWORKS AEROBATIC AEROBATICS
    PARACHUTE AWY VOLCANIC VOLCANO EXERCISES ROUTE RTE GLIDER BALLOON RESTRICTED PROHIBITED SEGREGATED RESERVED PARAGLIDING PARAGLIDER EXERCISE LASER SEARCHLIGHT OVERFLY OVERFLYING OVERFLIGHT TERRITORY`,
  apron: 'APN APRON RAMP STAND STANDS PRKG GATE',
  communication: 'COM FREQ CPDLC RCO',
  lighting: 'LGT LGTS LIGHT LIGHTS LIGHTING PAPI VASI ALS REIL REDL RCLL MALSR ALSF ABN',
  navigation: 'NAV ILS LOC LLZ GP VOR DVOR DME NDB TACAN VORTAC GPS GNSS GBAS',
  obstacle: 'OBST OBSTACLE OBSTACLES CRANE CRANES MAST WINDTURBINE WINDTURBINES',
  procedure: 'IAP SID STAR ODP IAC PROC PROCEDURE PROCEDURES MINIMA MINIMUMS RNP RNAV OCA MDA',
  runway: 'RWY RWYS RUNWAY THR RSC TORA LDA',
  service: 'SVC FUEL AVGAS RFFS ARFF RFF ATIS TWR ATC AFIS CUSTOMS METAR TAF RVR RADAR',
  taxiway: 'TWY TWYS TAXIWAY TXL TAXILANE TAX TAXI',
};

/** A keyword of these categories may only say where the subject is, as in `RWY 09 PAPI U/S`. */
const LOCATION_CATEGORIES: readonly NotamCategory[] = ['aerodrome', 'runway', 'taxiway', 'apron'];
const EQUIPMENT_CATEGORIES: readonly NotamCategory[] = ['lighting', 'navigation', 'procedure', 'obstacle'];
/** The keywords that open most notices without a Q code, and that state their subject. */
const FAA_KEYWORDS = 'OBST RWY TWY APRON NAV AD COM SVC';
const DIRECTIVE_WORDS = new Set(['CARRIERS', 'RUSSIAN', 'BELARUSIAN']);
const FIRST_KEYWORD_WINDOW = 300;
const KEYWORD_WINDOW = 60;

let keywordCategories: Map<string, NotamCategory> | undefined;

/** `STAND 4 RESTRICTED` and `TAXI ROUTE` are not about airspace, and a late `OBSTACLE` is no subject. */
function isOtherSense(token: Token): boolean {
  if (isOneOf(token, 'RESTRICTED PROHIBITED RESERVED DANGER'))
    return !isOneOf(token.next, 'AREA AREAS AIRSPACE ZONE') && !isOneOf(token.next.next, 'LAND ENTER');
  if (isOneOf(token, 'ROUTE RTE')) return isOneOf(token.previous, 'TAX TAXI TAXIING TOWING');
  return token.offset > KEYWORD_WINDOW && isOneOf(token, 'OBSTACLE OBSTACLES CRANE');
}

function getKeywordCategory(token: Token): NotamCategory | undefined {
  const { raw, role, text, previous } = token;
  keywordCategories ??= new Map(
    Object.entries(KEYWORDS).flatMap(([category, words]) =>
      splitWords(words).map((word) => [word, category as NotamCategory] as const),
    ),
  );
  const category = role === 'term' || role === 'text' ? keywordCategories.get(raw) : undefined;
  if (!category) return undefined;
  // In `SIGN FOR ILS RWY 09`, the ILS is not the subject.
  const isReference =
    (raw === 'AD' && text === raw) || previous.previous.raw === 'SIGN' || isOtherSense(token);
  return isReference ? undefined : category;
}

function findTextCategory(first: Token): NotamCategory | undefined {
  let location: NotamCategory | undefined;
  let windowEnd = FIRST_KEYWORD_WINDOW;
  for (let token = first; token !== BOUNDARY && token.offset < windowEnd; token = token.next) {
    if (location && (isOneOf(token, '. DUE FICON WIP') || hasClass(token, WordClass.Closed))) break;
    const category = token.shape === 'word' ? getKeywordCategory(token) : undefined;
    if (!category) continue;
    if (!LOCATION_CATEGORIES.includes(category)) {
      const isIncidental = location && location !== 'aerodrome' && !EQUIPMENT_CATEGORIES.includes(category);
      return isIncidental ? location : category;
    }
    if (!location) windowEnd = token.offset + KEYWORD_WINDOW;
    if (!location || (location === 'aerodrome' && token.previous.raw === 'AD')) location = category;
  }
  return location;
}

/** Advice to a state's carriers, a sanction or a security instruction, which names its airspace only late. */
function isAirspaceDirective(first: Token): boolean {
  const keyword = findToken(
    first,
    BOUNDARY,
    ({ raw, offset, previous }) =>
      offset > FIRST_KEYWORD_WINDOW ||
      DIRECTIVE_WORDS.has(raw) ||
      (raw === 'SECURITY' && previous.raw === 'SPECIAL'),
  );
  if (!keyword || keyword.offset > FIRST_KEYWORD_WINDOW) return false;
  if (keyword.raw === 'SECURITY' || containsWord(first, 'PROHIBIT PROHIBITED PROHIBITION')) return true;
  return containsWord(first, 'CARRIERS') && containsWord(first, 'FIR AIRSPACE OVERFLY');
}

/** The text decides unless the Q code names a specific subject; a runway or aerodrome closure always does. */
export function getCategory(
  first: Token,
  qCode: string | undefined,
  closures: StatedClosure[],
): NotamCategory {
  for (const facility of ['aerodrome', 'runway'] as const) {
    if (closures.some((closure) => closure.facility === facility)) return facility;
  }
  const subject = qCode?.slice(1, 3) ?? '';
  if (/^(?:|XX|O[AE])$/.test(subject) && !isOneOf(first, FAA_KEYWORDS) && isAirspaceDirective(first))
    return 'airspace';
  const coded = Q_SUBJECT_CATEGORIES[subject] ?? Q_SUBJECT_CATEGORIES[subject.charAt(0)];
  const isGeneric =
    !coded || qCode === 'QFAXX' || subject === 'MA' || (subject[0] === 'M' && qCode?.endsWith('XX'));
  if (coded && !isGeneric) return coded;
  return closures.length > 0 ? 'taxiway' : (findTextCategory(first) ?? coded ?? 'other');
}
