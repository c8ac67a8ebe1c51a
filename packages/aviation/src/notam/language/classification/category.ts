import { containsWord, findToken } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage } from '../outages';
import { findObstacleKinds } from '../summary/obstacles/obstacleKinds';
import { BOUNDARY, hasDigits, isOneOf, type Token } from '../tokens';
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
  aerodrome: 'AD AP AERODROME AIRPORT BIRD BIRDS WILDLIFE MIGRATION',
  airspace: `AIRSPACE UAS UAV UA RPAS UNMANNED DRONE PJE FRNG FIRING DANGER TFR MOA FIREWORKS AEROBATIC AEROBATICS PARACHUTE
    AWY VOLCANIC VOLCANO EXERCISES ROUTE RTE GLIDER BALLOON BALLOONS RESTRICTED PROHIBITED SEGREGATED RESERVED PARAGLIDING
    PARAGLIDER PARAGLIDERS EXERCISE EXER LASER SEARCHLIGHT OVERFLY OVERFLYING OVERFLIGHT TERRITORY AWYS AIRWAY AIRWAYS
    ROUTES CDR TDM TRA TSA RESERVATION PARACHUTING PARAJUMP PARAJUMPS PARADROPS GLD GLIDING AEROMODEL AEROMODELISM KITE
    KITES PILOTED AREA SKYDIVING FIREWORK LASERS SEARCHLIGHTS OVERFLIGHTS AIRSHOW SHOOTING GUNNERY BLASTING MODEL AERIAL
    PLACE WRNG ACT ACTIVE ACTIVATED ACTIVITY DEACTIVATED`,
  apron: 'APN APRON RAMP STAND STANDS PRKG GATE',
  communication: 'COM FREQ CPDLC RCO',
  lighting: 'LGT LGTS LIGHT LIGHTS LIGHTING PAPI VASI ALS REIL REDL RCLL MALSR ALSF ABN',
  navigation: 'NAV ILS LOC LLZ LOCALIZER LOCALISER GP VOR DVOR DME NDB TACAN VORTAC GPS GNSS GBAS',
  obstacle:
    'OBST OBSTS OBSTACLE OBSTACLES OBSTRUCTION CRANE CRANES MAST TURBINE TURBINES WINDTURBINE WINDTURBINES',
  procedure:
    'IAP SID SIDS STAR STARS ODP IAC DAP PROC PROCEDURE PROCEDURES MINIMA MINIMUMS RNP RNAV OCA MOCA MDA PDG MISSED INSTRUMENT INSTR',
  runway: 'RWY RWYS RUNWAY RUNWAYS THR DTHR RSC TORA LDA DECLARED',
  service:
    'SVC FUEL FUELLING FUELING REFUELLING REFUELING AVGAS RFFS ARFF RFF FIREFIGHTING FIGHTING ATIS TWR ATC AFIS CUSTOMS METAR TAF RVR RADAR',
  taxiway: 'TWY TWYS TAXIWAY TXL TAXILANE TAX TAXI',
};

/** A keyword of these categories may only say where the subject is, as in `RWY 09 PAPI U/S`. */
const LOCATION_CATEGORIES: readonly NotamCategory[] = ['aerodrome', 'runway', 'taxiway', 'apron'];
const EQUIPMENT_CATEGORIES: readonly NotamCategory[] = ['lighting', 'navigation', 'procedure', 'obstacle'];
/** The keywords that open most notices without a Q code, and that state their subject. */
const FAA_KEYWORDS = 'OBST RWY TWY APRON NAV AD COM SVC';
/** These airspace keywords also describe works and equipment. */
const ACTIVITY_WORDS = 'PLACE ACT ACTIVE ACTIVATED ACTIVITY DEACTIVATED AERIAL';
const GROUND_WORK_WORDS = 'WIP WORK WORKS MAINT MAINTENANCE CONST CONSTRUCTION CUTTING MOWING PHASE SUP DUE';
const OTHER_SUBJECT_WORDS = `${GROUND_WORK_WORDS} MEN CAUTION READ TABLE`;
const HEIGHT_WORDS = 'AGL AMSL MSL HGT HEIGHT ELEV ELEVATION LGTD PENETRATING';
const CHART_WORDS = 'APCH APPROACH PROC PROCEDURE PROCEDURES MINIMA CIRCLING OCA MOCA OPERATIONS';
const MAX_CHART_WORD_DISTANCE = 80;
const MIN_DIRECTIVE_KEYWORD_LENGTH = 5;
const FIRST_KEYWORD_WINDOW = 300;
const KEYWORD_WINDOW = 60;

let keywordCategories: Map<string, NotamCategory> | undefined;

/** `WILL TAKE PLACE`, `MIL ACT` and `ZZR12 ACTIVE`, unless the subject is work on the ground. */
function statesAirspaceActivity(token: Token): boolean {
  const { raw, previous, next } = token;
  if (followsWord(token, GROUND_WORK_WORDS)) return false;
  if (raw === 'PLACE') return isOneOf(previous, 'TAKE TAKING');
  if (raw === 'AERIAL') return isOneOf(next, 'WORK SURVEY PHOTOGRAPHY ACT ACTIVITY DISPLAY');
  if (isOneOf(next, 'AREA AREAS') || followsWord(token, 'AREA AREAS ZONE MIL MILITARY FLYING FLT FLIGHT'))
    return true;
  return hasDigits(previous) || hasDigits(previous.previous) || previous.raw === ')' || previous.raw === "'";
}

/** `STAND 4 RESTRICTED` and `TAXI ROUTE` are not about airspace, and a cause or a late `OBSTACLE` is no subject. */
function isOtherSense(token: Token): boolean {
  if (isOneOf(token, 'RESTRICTED PROHIBITED RESERVED DANGER'))
    return !isOneOf(token.next, 'AREA AREAS AIRSPACE ZONE') && !isOneOf(token.next.next, 'LAND ENTER');
  if (isOneOf(token, 'ROUTE ROUTES RTE')) return isOneOf(token.previous, 'TAX TAXI TAXIING TOWING');
  if (isOneOf(token, ACTIVITY_WORDS)) return !statesAirspaceActivity(token);
  if (isOneOf(token, 'EXER EXERCISE')) return isOneOf(token.next, 'CTN CAUTION EXTREME');
  if (token.raw === 'MODEL') return !isOneOf(token.next, 'FLYING FLT ACFT AIRCRAFT ACT ACTIVITY');
  if (token.raw === 'AREA')
    return token.offset > KEYWORD_WINDOW / 2 || !isOneOf(token.previous, 'AN TRAINING');
  if (token.raw === 'WRNG') return token.previous.raw !== 'NAV';
  if (!isOneOf(token, KEYWORDS.obstacle ?? '')) return false;
  if (isOneOf(token.next, 'CLEARANCE CHART CONCENTRATION')) return true;
  if (followsWord(token, 'DUE')) return !followsWord(token, 'CTN CAUTION');
  return token.offset > KEYWORD_WINDOW && isOneOf(token, 'OBSTACLE OBSTACLES CRANE');
}

/** `TWR CRANE`, `NAV WRNG`, `ULTRA LIGHT` and `RNAV RTE`, in which another word names the subject. */
function isModifier({ raw, previous, next }: Token): boolean {
  if (raw === 'TWR') return next.raw === 'CRANE' || next.next.raw === 'CRANE';
  if (raw === 'NAV' || raw === 'REFUELLING') return next.raw === 'WRNG' || previous.raw === 'AIR';
  if (raw === 'RNAV') return isOneOf(next, 'RTE ROUTE ROUTES');
  if (raw === 'MISSED' || raw.startsWith('INSTR'))
    return !isOneOf(next, 'APCH APPROACH DEPARTURE DEPARTURES ARRIVALS');
  if (raw !== 'LIGHT' && raw !== 'LGT') return false;
  return isOneOf(previous, 'ULTRA SEARCH FREE') || isOneOf(next, 'ACFT AIRCRAFT FREE BEAM EMISSION OBST');
}

/** Whether `aid` opens the name of a procedure, as in `ILS Y RWY 09 APCH`, rather than the subject of an outage. */
function namesProcedure(aid: Token): boolean {
  const endsName = (token: Token): boolean =>
    isOutage(token) || isOneOf(token, '. DUE TEST') || token.offset > aid.offset + MAX_CHART_WORD_DISTANCE;
  const word = findToken(aid, BOUNDARY, (token) => endsName(token) || isOneOf(token, CHART_WORDS));
  return word !== undefined && !endsName(word) && !isOneOf(word.next, 'LGT LGTS LIGHT LIGHTS LIGHTING');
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
  if (isReference || isModifier(token)) return undefined;
  return category === 'navigation' && namesProcedure(token) ? 'procedure' : category;
}

function endsSubject({ raw, classes }: Token): boolean {
  return (
    raw === '.' || raw === 'DUE' || raw === 'FICON' || raw === 'WIP' || (classes & WordClass.Closed) !== 0
  );
}

/** Whether the text names a kind of obstacle before `end`, and gives its height or reports on its lights. */
function opensWithObstacle(first: Token, end: Token): boolean {
  const [kind] = findObstacleKinds(first, end);
  if (!kind || kind.noun.offset > 2 * KEYWORD_WINDOW) return false;
  const isLimit = (token: Token): boolean => isOutage(token) || isOneOf(token, OTHER_SUBJECT_WORDS);
  if (findToken(first, kind.noun, (token) => isLimit(token) && token.next !== kind.noun)) return false;
  return containsWord(first, HEIGHT_WORDS) || (kind.name.endsWith('rig') && containsWord(first, 'PSN'));
}

function findTextCategory(first: Token): NotamCategory | undefined {
  let location: NotamCategory | undefined;
  let windowEnd = FIRST_KEYWORD_WINDOW;
  let token = first;
  for (; token !== BOUNDARY && token.offset < windowEnd; token = token.next) {
    if (location && endsSubject(token)) break;
    const category = token.shape === 'word' ? getKeywordCategory(token) : undefined;
    if (!category || (location && (token.raw === 'FREQ' || isOneOf(token, ACTIVITY_WORDS)))) continue;
    const mayFollowObstacle = !location && token !== first && category !== 'airspace';
    if (mayFollowObstacle && opensWithObstacle(first, token)) return 'obstacle';
    if (!LOCATION_CATEGORIES.includes(category)) {
      const isIncidental = location && location !== 'aerodrome' && !EQUIPMENT_CATEGORIES.includes(category);
      return isIncidental ? location : category;
    }
    if (!location) windowEnd = token.offset + KEYWORD_WINDOW;
    if (!location || (location === 'aerodrome' && token.previous.raw === 'AD')) location = category;
  }
  return location ?? (opensWithObstacle(first, token) ? 'obstacle' : undefined);
}

function isDirectiveKeyword({ raw, previous, next }: Token): boolean {
  if (raw === 'SECURITY')
    return previous.raw === 'SPECIAL' || previous.raw === 'AIRSPACE' || next.raw.startsWith('..');
  if (raw === 'TURKISH' || raw === 'GREEK') return next.raw.startsWith('NOTAM');
  if (raw === 'OPERATORS') return previous.raw === 'AIR';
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
  return containsWord(first, 'CARRIERS OPERATORS') && containsWord(first, 'FIR AIRSPACE OVERFLY');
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
