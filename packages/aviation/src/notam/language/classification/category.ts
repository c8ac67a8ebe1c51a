import { containsWord } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { followsWord } from './operationalEffects';
import { indexWords } from './wordIndex';

/** Keyed by the two subject letters of a Q code, or by the first of them. */
const Q_SUBJECT_CATEGORIES = indexWords<NotamCategory>({
  administrative: 'K O',
  aerodrome: 'FA FH FP MA MB',
  airspace: 'A R W',
  apron: 'MK MN MP',
  communication: 'C',
  lighting: 'L MO',
  navigation: 'G I N',
  obstacle: 'OB OL',
  procedure: 'P',
  runway: 'M',
  service: 'F S',
  taxiway: 'MG MX MY',
});

const KEYWORDS: Partial<Record<NotamCategory, string>> = {
  administrative: 'CHECKLIST TRIGGER',
  aerodrome: 'AD AP AERODROME AIRPORT BIRD BIRDS WILDLIFE',
  airspace: `AIRSPACE UAS UAV UA RPAS UNMANNED DRONE PJE FRNG FIRING DANGER TFR MOA FIREWORKS AEROBATIC AEROBATICS
    PARACHUTE AWY VOLCANIC VOLCANO EXERCISES ROUTE RTE GLIDER BALLOON BALLOONS RESTRICTED PROHIBITED SEGREGATED RESERVED PARAGLIDING PARAGLIDER EXERCISE LASER SEARCHLIGHT OVERFLY OVERFLYING OVERFLIGHT TERRITORY`,
  apron: 'APN APRON RAMP STAND STANDS PRKG GATE',
  communication: 'COM FREQ CPDLC RCO',
  lighting: 'LGT LGTS LIGHT LIGHTS LIGHTING PAPI VASI ALS REIL REDL RCLL MALSR ALSF ABN',
  navigation: 'NAV ILS LOC LLZ GP VOR DVOR DME NDB TACAN VORTAC GPS GNSS GBAS',
  obstacle: 'OBST OBSTACLE OBSTACLES CRANE CRANES MAST TURBINE TURBINES WINDTURBINE WINDTURBINES',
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
const MIN_DIRECTIVE_KEYWORD_LENGTH = 5;
const FIRST_KEYWORD_WINDOW = 300;
const KEYWORD_WINDOW = 60;

let keywordCategories: Map<string, NotamCategory> | undefined;

/** `STAND 4 RESTRICTED` and `TAXI ROUTE` are not about airspace, and a cause or a late `OBSTACLE` is no subject. */
function isOtherSense(token: Token): boolean {
  if (isOneOf(token, 'RESTRICTED PROHIBITED RESERVED DANGER'))
    return !isOneOf(token.next, 'AREA AREAS AIRSPACE ZONE') && !isOneOf(token.next.next, 'LAND ENTER');
  if (isOneOf(token, 'ROUTE RTE')) return isOneOf(token.previous, 'TAX TAXI TAXIING TOWING');
  if (isOneOf(token, KEYWORDS.obstacle ?? '') && followsWord(token, 'DUE')) return true;
  return token.offset > KEYWORD_WINDOW && isOneOf(token, 'OBSTACLE OBSTACLES CRANE');
}

function getKeywordCategory(token: Token): NotamCategory | undefined {
  const { raw, role, text, previous } = token;
  keywordCategories ??= indexWords(KEYWORDS);
  const category = role === 'term' || role === 'text' ? keywordCategories.get(raw) : undefined;
  if (!category) return undefined;
  // In `SIGN FOR ILS RWY 09` and `ILS HLDG PSN`, the ILS is not the subject.
  const isReference =
    (raw === 'AD' && text === raw) ||
    previous.previous.raw === 'SIGN' ||
    (raw === 'ILS' && (previous.previous.raw === 'MARKINGS' || token.next.next.raw === 'PSN')) ||
    ((category === 'airspace' || category === 'obstacle') && isOtherSense(token));
  return isReference ? undefined : category;
}

function endsSubject({ raw, classes }: Token): boolean {
  return (
    raw === '.' || raw === 'DUE' || raw === 'FICON' || raw === 'WIP' || (classes & WordClass.Closed) !== 0
  );
}

function findTextCategory(first: Token): NotamCategory | undefined {
  let location: NotamCategory | undefined;
  let windowEnd = FIRST_KEYWORD_WINDOW;
  for (let token = first; token !== BOUNDARY && token.offset < windowEnd; token = token.next) {
    if (location && endsSubject(token)) break;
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

function isDirectiveKeyword({ raw, previous, next }: Token): boolean {
  if (raw === 'SECURITY') return previous.raw === 'SPECIAL' || previous.raw === 'AIRSPACE';
  if (raw === 'TURKISH' || raw === 'GREEK') return next.raw.startsWith('NOTAM');
  return raw === 'CARRIERS' || raw === 'RUSSIAN' || raw === 'BELARUSIAN';
}

/** Advice to a state's carriers, a sanction, a dispute or a security instruction, which names its airspace only late. */
function isAirspaceDirective(first: Token): boolean {
  let keyword = first;
  while (keyword.raw.length < MIN_DIRECTIVE_KEYWORD_LENGTH || !isDirectiveKeyword(keyword)) {
    keyword = keyword.next;
    if (keyword === BOUNDARY || keyword.offset > FIRST_KEYWORD_WINDOW) return false;
  }
  if (keyword.next.raw.startsWith('NOTAM')) return true;
  if (keyword.raw === 'SECURITY' || containsWord(first, 'PROHIBIT PROHIBITED PROHIBITION')) return true;
  return containsWord(first, 'CARRIERS') && containsWord(first, 'FIR AIRSPACE OVERFLY');
}

/** The text decides unless the Q code names a specific subject; a runway or aerodrome closure always does. */
export function getCategory(
  first: Token,
  qCode: string | undefined,
  closures: StatedClosure[],
): NotamCategory {
  if (closures.some(({ facility }) => facility === 'aerodrome')) return 'aerodrome';
  if (closures.some(({ facility }) => facility === 'runway')) return 'runway';
  const subject = qCode ? qCode.slice(1, 3) : 'XX';
  const mayBeDirective = subject === 'XX' || subject === 'OA' || subject === 'OE';
  if (mayBeDirective && !isOneOf(first, FAA_KEYWORDS) && isAirspaceDirective(first)) return 'airspace';
  const coded = Q_SUBJECT_CATEGORIES.get(subject) ?? Q_SUBJECT_CATEGORIES.get(subject.charAt(0));
  const isGeneric = qCode === 'QFAXX' || subject === 'MA' || (subject[0] === 'M' && qCode?.endsWith('XX'));
  if (coded && !isGeneric) return coded;
  return closures.length > 0 ? 'taxiway' : (findTextCategory(first) ?? coded ?? 'other');
}
