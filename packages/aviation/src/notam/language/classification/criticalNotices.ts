import { containsWord, findToken } from '../clauses/clauses';
import { excludesMinorTraffic } from '../closures/closureQualifiers';
import { readRunways, skipWords } from '../closures/designators';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage } from '../outages';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { isFireServiceDowngrade, isJetFuelOutage } from './groundServices';
import { followsWord } from './operationalEffects';

const LANDING_AID_CODE_PATTERN = /^QI[CGLSTU](?:A[SUW]|CT)$/;
/** The DME, a marker or a locator of an ILS. */
const ILS_ACCESSORY_CODE_PATTERN = /^QI[DIMOXY]/;
const DISTANCE_CODE_PATTERN = /^QMD(?:CH|XX|LT|TT)$/;
/** An ILS stays usable when only its monitor, its identification or the edge of its coverage is affected. */
const MINOR_ILS_WORDS = 'UNMONITORED BEYOND HUD';

/** Surfaces that are no runway for aeroplanes. */
const MINOR_SURFACE_WORDS = 'GLIDER ULM HLP HELIPAD HELIPORT FATO PAD APN APRON RAMP TXWY TXWYS';
const SUBJECT_END_CLASSES = WordClass.RunwayLabel | WordClass.Closed | WordClass.Negation;
const RUNWAY_NAME_WORDS = 'NORTH SOUTH EAST WEST PARALLEL SECONDARY GRASS UNPAVED';

/** `U/S`, `ON TEST`, `DO NOT USE` or `NOT TO BE USED`. */
function isUnusable(token: Token): boolean {
  if (token.raw === 'REMOVED') return token.previous.raw === 'COMPLETELY';
  if (token.raw === 'TEST') return isOneOf(token.previous, 'ON UNDER');
  if (token.raw === 'USED') return token.previous.raw === 'BE' && isOneOf(token.previous.previous, 'NOT TO');
  return isOutage(token);
}

function isForeign(first: Token): boolean {
  return findToken(first, BOUNDARY, ({ role }) => role === 'foreign') !== undefined;
}

/** Whether the last aid named before the first outage is the ILS, its localiser or its glide path. */
function statesLandingAidOutage(first: Token, qCode: string): boolean {
  const outage = findToken(first, BOUNDARY, isUnusable);
  if (!outage || isOneOf(first, 'OM MM IM OUTER MIDDLE INNER')) return false;
  // `CAT II/III NA` and `NOT USABLE FOR AUTOLAND` leave category I.
  if (outage.raw === 'NA' && isOneOf(outage.previous, 'II III II/III')) return false;
  if (outage.next.next.next.raw === 'AUTOLAND') return false;
  const aids = ILS_ACCESSORY_CODE_PATTERN.test(qCode)
    ? 'LOC LLZ GP'
    : 'ILS LOC LLZ GP LOCALIZER LOCALISER GLIDE GLIDESLOPE';
  for (let token = outage; token !== BOUNDARY && token.raw !== '.'; token = token.previous) {
    // `GP LIMITATION: BLW 2DEG U/S`, `ILS HLDG PSN SIGN U/S` and `IN CASE OF ALS U/S` leave the aid in service.
    if (token.raw === 'LIMITATION' || (token.raw === 'SIGN' && token.previous.raw !== 'CALL')) return false;
    if (token.raw === 'CASE') return false;
    if (isOneOf(token, 'LGT LIGHT') && isOneOf(token.previous, 'ACTIVATION STATUS WARNING')) return false;
    if (isOneOf(token, aids) || (token.raw === 'ILS' && token.next.raw === 'AND')) return true;
    const isOtherAid = isOneOf(token, 'IM MM OM MARKER') || hasClass(token, WordClass.Navaid);
    if (isOtherAid && !isOneOf(token.previous, '/ AND ,')) return false;
  }
  return false;
}

function isLandingAidOutage(first: Token, qCode: string): boolean {
  const isOutOfService = LANDING_AID_CODE_PATTERN.test(qCode) || statesLandingAidOutage(first, qCode);
  return isOutOfService && !containsWord(first, MINOR_ILS_WORDS);
}

/** False for the adjective of `PAST THE DISPLACED THR` and `THR DISPLACED MARKINGS FADED`. */
function statesDisplacement({ previous, next }: Token): boolean {
  if (isOneOf(previous, 'THE OF FM FROM AT BEFORE BFR AFTER AFT PAST BEYOND NEAR ABEAM')) return false;
  return ![next, next.next].some((token) => isOneOf(token, 'MARKING MARKINGS LGT LGTS LIGHTS'));
}

/** `LDA 2000M`, `TODA: 2500`, or the column heading `TORA TODA`. */
function statesDistance({ role, previous, next }: Token): boolean {
  // `LINE UP AT TWY C INT (TORA 2500M)` only quotes a published distance.
  if (role === 'foreign' || (previous.raw === '(' && isOneOf(previous.previous, 'INT INTERSECTION')))
    return false;
  return isOneOf(next, 'TORA TODA ASDA LDA') || hasDigits(next) || hasDigits(next.next) || next.raw === '(';
}

/** `AVBL RWY LENGTH`, `USABLE LENGTH` and `RWY 09 THR RELOCATED`, but not the length of a strip or a safety area. */
function statesShortening(token: Token): boolean {
  if (token.raw === 'RELOCATED') return isOneOf(token.previous, 'THR THRESHOLD');
  if (token.raw === 'DECLAREES') return token.previous.previous.raw === 'NOUVELLES';
  if (token.raw === 'MESAFESI') return token.previous.previous.raw === 'KULLANILABILIR';
  if (token.raw !== 'LENGTH' && token.raw !== 'LEN') return token.raw === 'SHORTENED';
  const attribute = token.previous.raw === 'RWY' ? token.previous.previous : token.previous;
  if (!isOneOf(attribute, 'AVBL AVAILABLE USABLE USEABLE REDUCED')) return false;
  return !followsWord(token, 'RESA STRIP SWY CWY TWY');
}

function changesRunwayLength(first: Token, qCode: string): boolean {
  if (qCode === 'QMTCM') return true;
  const isCoded = DISTANCE_CODE_PATTERN.test(qCode);
  if (isCoded && (containsWord(first, 'DECLARED TORA TODA ASDA LDA REDUCED') || isForeign(first)))
    return true;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const { raw } = token;
    if (token.shape !== 'word') continue;
    if ((raw === 'DISPLACED' && statesDisplacement(token)) || statesShortening(token)) return true;
    // `RWY 09/27 DOWNGRADED TO TWY` leaves no length at all.
    if (raw === 'DOWNGRADED' && hasClass(token.next.next, WordClass.TaxiwayLabel)) return true;
    if ((raw === 'TORA' || raw === 'TODA' || raw === 'ASDA' || raw === 'LDA') && statesDistance(token))
      return true;
  }
  return false;
}

/** `SOUTH PARALLEL RWY CLSD` is not listed as a closure, since no designator tells it from the other runways. */
function closesNamedRunway(first: Token): boolean {
  const label = skipWords(first, RUNWAY_NAME_WORDS);
  if (!isOneOf(label, 'RWY RUNWAY')) return false;
  const { last } = readRunways(label);
  const next = skipWords(last.next, '( GRASS )');
  if ((label === first && next === last.next) || !isOneOf(next, 'CLSD CLOSED , AND')) return false;
  const predicate = findToken(next, BOUNDARY, (token) => isOneOf(token, 'CLSD CLOSED .'));
  return predicate !== undefined && predicate.raw !== '.' && !excludesMinorTraffic(predicate.next);
}

/** A runway that opens a closed list or is closed to take-off or landing, unless for training or VFR flights. */
function closesRunwayInTurkish(first: Token): boolean {
  const verb = findToken(first, BOUNDARY, (token) => isOneOf(token, 'KAPALIDIR KAPATILMISTIR'));
  if (!verb || containsWord(first, 'EGITIM VFR', verb)) return false;
  return containsWord(first, 'INIS INISE KALKIS KALKISA', verb) || readRunways(first).last.next.raw === ',';
}

/** `ALL FLT OPS SUSPENDED` and `ALL FLIGHTS TO/FROM ZZZZ AD ARE PROHIBITED` at the start of the text. */
function suspendsAllFlights(first: Token): boolean {
  if (first.raw !== 'ALL' || !first.next.raw.startsWith('FL')) return false;
  const token = skipWords(first.next, 'FLT FLTS FLIGHT FLIGHTS OPS OPERATIONS TO/FROM TO / FROM');
  const predicate = skipWords(token.next.raw === 'AD' ? token.next : token, 'AD ARE TEMPO');
  const isUnlimited = predicate.next === BOUNDARY || isOneOf(predicate.next, '. DUE');
  return isUnlimited && isOneOf(predicate, 'SUSPENDED PROHIBITED');
}

/** Offices also give a closure code to notices that only mention a runway, so the text must agree. */
function isCodedClosure(first: Token, qCode: string, hasRestriction: boolean): boolean {
  if (qCode !== 'QMRLC' && qCode !== 'QFALC') return false;
  const subjectEnd = findToken(first, BOUNDARY, (token) => hasClass(token, SUBJECT_END_CLASSES));
  if (containsWord(first, MINOR_SURFACE_WORDS, subjectEnd ?? first.next.next)) return false;
  // `CLSD RWY REMAINS VISIBLE` only describes a former runway.
  if (hasClass(first, WordClass.Closed) && hasClass(first.next.next, WordClass.Auxiliary)) return false;
  const predicate = first.raw === 'RWY' ? readRunways(first).last.next : BOUNDARY;
  const isUnavailable = predicate.raw === 'NO' && predicate.next.raw === 'AVBL';
  return hasRestriction || containsWord(first, 'CLOSURE') || isUnavailable || isForeign(first);
}

/** Whether a notice without a closure in its text takes away something that an airline flight depends on. */
export function isCriticalNotice(
  first: Token,
  qCode: string,
  category: NotamCategory,
  hasRestriction: boolean,
): boolean {
  if (isCodedClosure(first, qCode, hasRestriction)) return true;
  if (/^QM[AR]L/.test(qCode) && first.raw === 'RWY' && closesRunwayInTurkish(first)) return true;
  if (category === 'runway') return changesRunwayLength(first, qCode) || closesNamedRunway(first);
  if (category === 'navigation') return isLandingAidOutage(first, qCode);
  if (category === 'aerodrome' && suspendsAllFlights(first)) return true;
  if (category === 'aerodrome' && !/^QF[HP]|TT$/.test(qCode) && changesRunwayLength(first, qCode))
    return true;
  if (category !== 'service' && category !== 'aerodrome' && category !== 'other') return false;
  if (!hasRestriction && first.raw !== 'NO' && !/^QF[FU]/.test(qCode)) return false;
  return isFireServiceDowngrade(first, qCode) || isJetFuelOutage(first, qCode);
}
