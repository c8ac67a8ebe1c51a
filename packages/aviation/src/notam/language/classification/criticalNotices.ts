import { containsWord, findToken } from '../clauses/clauses';
import { readRunways } from '../closures/designators';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage } from '../outages';
import { BOUNDARY, getWordSet, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { isFireServiceDowngrade, isJetFuelOutage } from './groundServices';
import { followsWord } from './operationalEffects';
import { excludesAirlineTraffic } from './trafficBans';

const LANDING_AID_CODE_PATTERN = /^QI[CGLNSTU](?:A[SUW]|CT)$/;
/** The DME, a marker or a locator of an ILS. */
const ILS_ACCESSORY_CODE_PATTERN = /^QI[DIMOXY]/;
const DISTANCE_CODE_PATTERN = /^QMD(?:CH|XX|LT|TT)$/;
/** An ILS stays usable when only its monitor, its identification or the edge of its coverage is affected. */
const MINOR_ILS_WORDS = 'UNMONITORED BEYOND HUD';

/** Surfaces that are no runway for aeroplanes. */
const MINOR_SURFACE_WORDS = 'GLIDER ULM HLP HELIPAD HELIPORT FATO PAD APN APRON RAMP TXWY TXWYS';
const RUNWAY_ANNEX_WORDS = 'RESA STRIP SWY CWY TWY';
const LENGTH_KEYWORDS = getWordSet(
  'DISPLACED DOWNGRADED TORA TODA ASDA LDA CHANGED DECLARED DTHR RELOCATED DECLAREES MESAFESI LENGTH LEN SHORTENED',
);
const SUBJECT_END_CLASSES = WordClass.RunwayLabel | WordClass.Closed | WordClass.Negation;

/** `U/S`, `ON TEST`, `DO NOT USE` or `NOT TO BE USED`. */
function isUnusable(token: Token): boolean {
  if (token.shape !== 'word') return false;
  if (token.raw === 'REMOVED') return token.previous.raw === 'COMPLETELY';
  if (isOneOf(token, 'TEST CLBR GNDCK')) return isOneOf(token.previous, 'ON UNDER');
  if (token.raw === 'USED') return token.previous.raw === 'BE' && isOneOf(token.previous.previous, 'NOT TO');
  return token.raw === 'SHUTDOWN' || isOutage(token);
}

function isForeign(first: Token): boolean {
  return findToken(first, BOUNDARY, ({ role }) => role === 'foreign') !== undefined;
}

/** `ILS AND DME`, and `ILS/DME` unless a channel shows that only the DME is meant. */
function namesIlsWithOtherAid(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw === 'ILS' && next.raw === 'AND') return true;
  const opensWithPair = previous === BOUNDARY && `${raw}${next.raw}${next.next.raw}`.startsWith('ILS/DME');
  return opensWithPair && !findToken(token, BOUNDARY, (word) => word.raw.startsWith('CH'));
}

/** In `DME ASSOCIATED WITH ILS` and `LOCATOR AT OUTER MARKER ILS`, `ils` only identifies another aid. */
function isIlsAttribute(ils: Token): boolean {
  const { previous } = ils.previous.previous.raw === 'RWY' ? ils.previous.previous : ils;
  return previous.raw === 'MARKER' || (previous.raw === 'WITH' && previous.previous.raw === 'ASSOCIATED');
}

/** Whether the last aid named before `outage` is the ILS, its localiser or its glide path. */
function statesLandingAidOutage(first: Token, outage: Token | undefined, qCode: string): boolean {
  if (!outage || isOneOf(first, 'OM MM IM OUTER MIDDLE INNER')) return false;
  // `CAT II/III NA` and `NOT USABLE FOR AUTOLAND` leave category I.
  if (outage.raw === 'NA' && isOneOf(outage.previous, 'II III II/III') && !containsWord(first, 'I', outage))
    return false;
  if (outage.next.next.raw === 'FOR' && outage.next.next.next.raw === 'AUTOLAND') return false;
  const aids = ILS_ACCESSORY_CODE_PATTERN.test(qCode)
    ? 'LOC LLZ GP LOCALIZER LOCALISER'
    : 'ILS LOC LLZ GP LOCALIZER LOCALISER GLIDE GLIDESLOPE';
  for (let token = outage; token !== BOUNDARY && token.raw !== '.'; token = token.previous) {
    // `GP LIMITATION: BLW 2DEG U/S`, `ILS HLDG PSN SIGN U/S` and `IN CASE OF ALS U/S` leave the aid in service.
    if (token.raw === 'LIMITATION' || (token.raw === 'SIGN' && token.previous.raw !== 'CALL')) return false;
    if (token.raw === 'CASE') return false;
    if (isOneOf(token, 'LGT LIGHT') && isOneOf(token.previous, 'ACTIVATION STATUS WARNING')) return false;
    if (token.raw === 'ILS' && isIlsAttribute(token)) continue;
    if (isOneOf(token, aids) || namesIlsWithOtherAid(token)) return true;
    const isOtherAid = isOneOf(token, 'IM MM OM MARKER') || hasClass(token, WordClass.Navaid);
    const connector = token.previous.raw === 'ASSOCIATED' ? token.previous.previous : token.previous;
    if (isOtherAid && (!isOneOf(connector, '/ AND ,') || token.next.raw === 'PART')) return false;
  }
  return false;
}

function startsLandingAidCause({ raw, next }: Token): boolean {
  return raw === 'DUE' && isOneOf(next.next, 'ILS LOC LLZ GP');
}

function isLandingAidOutage(first: Token, qCode: string): boolean {
  const outage = findToken(first, BOUNDARY, isUnusable);
  // The FAA also gives the code of the whole ILS to an outage of a marker or of runway lights.
  const isAccessoryOutage =
    outage !== undefined && isOneOf(outage.previous, 'OM MM IM LGT') && !followsWord(outage, 'AND , /');
  const test =
    outage && findToken(outage.next, BOUNDARY, (token) => token.raw === 'TEST' && isUnusable(token));
  const isOutOfService =
    (LANDING_AID_CODE_PATTERN.test(qCode) && !isAccessoryOutage) ||
    statesLandingAidOutage(first, outage, qCode) ||
    statesLandingAidOutage(first, test, qCode);
  return isOutOfService && !containsWord(first, MINOR_ILS_WORDS);
}

/** False for the adjective of `PAST THE DISPLACED THR` and `THR DISPLACED MARKINGS FADED`. */
function statesDisplacement({ previous, next }: Token): boolean {
  if (isOneOf(previous, 'THE OF FM FROM AT BEFORE BFR AFTER AFT PAST BEYOND NEAR ABEAM')) return false;
  return ![next, next.next].some((token) => isOneOf(token, 'MARKING MARKINGS LGT LGTS LIGHTS RESA'));
}

/** `LDA 2000M`, `TODA: 2500`, `900M TORA`, `READ TORA`, or the column heading `TORA TODA`. */
function statesDistance({ role, previous, next }: Token): boolean {
  // `LINE UP AT TWY C INT (TORA 2500M)` only quotes a published distance.
  if (role === 'foreign' || (previous.raw === '(' && isOneOf(previous.previous, 'INT INTERSECTION')))
    return false;
  if (previous.raw === 'BEYOND') return false;
  if (next.raw === 'REDUCED' || isOneOf(next.next, 'READ CHANGED')) return true;
  if (previous.raw === 'READ' || /^\d+(?:M|FT)$/.test(previous.raw)) return true;
  return isOneOf(next, 'TORA TODA ASDA LDA') || hasDigits(next) || hasDigits(next.next) || next.raw === '(';
}

/** `RWY 09/27 DIMENSIONS CHANGED` and `RWY 09/27 CHANGED TO 6000FT X 100FT`. */
function changesDimensions(token: Token): boolean {
  const { previous, next } = token;
  const hasLabel = isOneOf(previous, 'DIMENSION DIMENSIONS');
  const runway = hasLabel ? previous.previous : previous;
  const isRunway = runway.raw === 'RWY' || (runway.role === 'identifier' && runway.previous.raw === '/');
  return isRunway && (hasLabel || next.next.next.raw === 'X') && !followsWord(token, RUNWAY_ANNEX_WORDS);
}

/** `AVBL RWY LENGTH`, `USABLE LENGTH` and `RWY 09 THR RELOCATED`, but not the length of a strip or a safety area. */
function statesShortening(token: Token): boolean {
  if (token.raw === 'CHANGED') return changesDimensions(token);
  if (token.raw === 'DECLARED')
    return (
      token.next.raw.startsWith('DIST') &&
      (token.previous.raw === 'NEW' || isOneOf(token.next.next, 'CHANGED REDUCED'))
    );
  if (token.raw === 'DTHR') return token.next.next.raw === 'READ';
  if (token.raw === 'RELOCATED') return isOneOf(token.previous, 'THR THRESHOLD');
  if (token.raw === 'DECLAREES') return token.previous.previous.raw === 'NOUVELLES';
  if (token.raw === 'MESAFESI') return token.previous.previous.raw === 'KULLANILABILIR';
  if (token.raw !== 'LENGTH' && token.raw !== 'LEN') return token.raw === 'SHORTENED';
  const attribute = token.previous.raw === 'RWY' ? token.previous.previous : token.previous;
  if (!isOneOf(attribute, 'AVBL AVAILABLE USABLE USEABLE REDUCED')) return false;
  return !followsWord(token, RUNWAY_ANNEX_WORDS);
}

function changesRunwayLength(first: Token, qCode: string): boolean {
  if (qCode === 'QMTCM') return true;
  const isCoded = DISTANCE_CODE_PATTERN.test(qCode);
  if (isCoded && (containsWord(first, 'DECLARED TORA TODA ASDA LDA REDUCED LONG LENGTH') || isForeign(first)))
    return true;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const { raw } = token;
    if (token.shape !== 'word' || !LENGTH_KEYWORDS.has(raw)) continue;
    if ((raw === 'DISPLACED' && statesDisplacement(token)) || statesShortening(token)) return true;
    // `RWY 09/27 DOWNGRADED TO TWY` leaves no length at all.
    if (raw === 'DOWNGRADED' && hasClass(token.next.next, WordClass.TaxiwayLabel)) return true;
    if ((raw === 'TORA' || raw === 'TODA' || raw === 'ASDA' || raw === 'LDA') && statesDistance(token))
      return true;
  }
  return false;
}

/** A runway that opens a closed list or is closed to take-off or landing, unless for training or VFR flights. */
function closesRunwayInTurkish(first: Token): boolean {
  const verb = findToken(first, BOUNDARY, (token) => isOneOf(token, 'KAPALIDIR KAPATILMISTIR'));
  if (!verb || containsWord(first, 'EGITIM VFR', verb)) return false;
  return containsWord(first, 'INIS INISE KALKIS KALKISA', verb) || readRunways(first).last.next.raw === ',';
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
  if (category === 'navigation') return isLandingAidOutage(first, qCode);
  if (category === 'procedure' && hasRestriction) {
    const cause = findToken(first, BOUNDARY, startsLandingAidCause);
    return cause !== undefined && isLandingAidOutage(cause, '');
  }
  if (category === 'runway' || (category === 'aerodrome' && !/^QF[HP]|TT$/.test(qCode))) {
    if (changesRunwayLength(first, qCode) || excludesAirlineTraffic(first, qCode, hasRestriction))
      return true;
  }
  const mayStateBan = qCode
    ? category === 'lighting' && qCode === 'QMRXX'
    : category === 'lighting' || category === 'other';
  if (mayStateBan && excludesAirlineTraffic(first, qCode, hasRestriction)) return true;
  if (category !== 'service' && category !== 'aerodrome' && category !== 'other') return false;
  const isGroundService = qCode ? /^QF[FU]/.test(qCode) : category === 'service';
  if (!hasRestriction && first.raw !== 'NO' && !isGroundService) return false;
  return isFireServiceDowngrade(first, qCode) || isJetFuelOutage(first, qCode);
}
