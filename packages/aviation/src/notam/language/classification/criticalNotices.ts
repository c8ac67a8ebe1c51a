import { containsWord, findToken } from '../clauses/clauses';
import { isOutage } from '../outages';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { WordClass } from '../lexicon/wordClasses';

const FIRE_SERVICE_WORDS = 'RFFS RFF ARFF FIRE FIREFIGHTING';
const LANDING_AID_CODE_PATTERN = /^QI[CGLSTU]A[SUW]$/;
/** The DME, a marker or a locator of an ILS. */
const ILS_ACCESSORY_CODE_PATTERN = /^QI[DIMOXY]/;
/** An ILS stays usable when only its monitor, its identification or the edge of its coverage is affected. */
const MINOR_ILS_WORDS = 'UNMONITORED BEYOND HUD';

function isForeign(first: Token): boolean {
  return findToken(first, BOUNDARY, ({ role }) => role === 'foreign') !== undefined;
}

/** Whether the last aid named before the first outage is the ILS, its localiser or its glide path. */
function statesLandingAidOutage(first: Token, qCode: string): boolean {
  const outage = findToken(first, BOUNDARY, isOutage);
  if (!outage || isOneOf(first, 'OM MM IM OUTER MIDDLE INNER')) return false;
  const aids = ILS_ACCESSORY_CODE_PATTERN.test(qCode)
    ? 'LOC LLZ GP'
    : 'ILS LOC LLZ GP LOCALIZER LOCALISER GLIDE GLIDESLOPE';
  for (let token = outage; token !== BOUNDARY && token.raw !== '.'; token = token.previous) {
    if (isOneOf(token, aids)) return true;
    const isOtherAid = isOneOf(token, 'IM MM OM MARKER') || hasClass(token, WordClass.Navaid);
    if (isOtherAid && !isOneOf(token.previous, '/ AND ,')) return false;
  }
  return false;
}

function isLandingAidOutage(first: Token, qCode: string, hasRestriction: boolean): boolean {
  const isOutOfService =
    LANDING_AID_CODE_PATTERN.test(qCode) || (hasRestriction && statesLandingAidOutage(first, qCode));
  return isOutOfService && !containsWord(first, MINOR_ILS_WORDS);
}

function isFireCategoryNotice(first: Token): boolean {
  return containsWord(first, FIRE_SERVICE_WORDS) && containsWord(first, 'CAT CATEGORY INDEX LEVEL LVL');
}

function isFireServiceDowngrade(first: Token, qCode: string): boolean {
  const isCoded = qCode === 'QFFCG' || qCode === 'QFFAU';
  if (!isCoded && !isFireCategoryNotice(first)) return false;
  if (containsWord(first, 'DOWNGRADED DOWNGRADE REDUCED DECREASED')) return true;
  return isCoded && !containsWord(first, 'UPGRADED INCREASED RAISED');
}

/** `FUEL NOT AVBL`, as opposed to `FUEL TRUCK U/S` and `FUEL NOT AVBL ON STAND 4`. */
function statesFuelOutage(first: Token): boolean {
  const outage = findToken(first, BOUNDARY, isOutage);
  if (!outage || !isOneOf(outage.previous, 'FUEL REFUELLING REFUELING') || outage.raw !== 'NOT') return false;
  const { next } = outage.next;
  const isUnlimited = next === BOUNDARY || isOneOf(next, '. DUE');
  const qualifier = outage.previous.previous;
  return (
    isUnlimited && (qualifier === BOUNDARY || qualifier.raw === 'JET' || qualifier.previous.raw === 'JET')
  );
}

function isJetFuelOutage(first: Token, qCode: string): boolean {
  if (qCode !== 'QFUAU' && !statesFuelOutage(first)) return false;
  const namesAvgas = findToken(first, BOUNDARY, ({ raw }) => /^(?:AVGAS|MOGAS|100LL|UL91)$/.test(raw));
  return !namesAvgas || findToken(first, BOUNDARY, ({ raw }) => raw.startsWith('JET')) !== undefined;
}

/** A change of only the TODA and its gradient leaves the length of the runway as it is. */
function changesRunwayLength(first: Token, qCode: string): boolean {
  if (qCode === 'QMTCM' || containsWord(first, 'DISPLACED TORA')) return true;
  return /^QMD(?:CH|XX|LT)$/.test(qCode) && (containsWord(first, 'LDA ASDA REDUCED') || isForeign(first));
}

/** `RWY 09/27 DOWNGRADED TO TWY`. */
function becomesTaxiway(first: Token): boolean {
  const downgrade = findToken(first, BOUNDARY, ({ raw }) => raw === 'DOWNGRADED');
  if (!downgrade) return false;
  const object = downgrade.next.next;
  return hasClass(object.raw === 'A' ? object.next : object, WordClass.TaxiwayLabel);
}

/** Offices also give a closure code to notices that only mention a runway, so the text must agree. */
function isCodedClosure(first: Token, qCode: string, hasRestriction: boolean): boolean {
  if (qCode !== 'QMRLC' && qCode !== 'QFALC') return false;
  return hasRestriction || containsWord(first, 'CLOSURE') || isForeign(first);
}

/** Whether a notice without a closure in its text takes away something that an airline flight depends on. */
export function isCriticalNotice(
  first: Token,
  qCode: string,
  category: NotamCategory,
  hasRestriction: boolean,
): boolean {
  if (isCodedClosure(first, qCode, hasRestriction)) return true;
  if (category === 'runway')
    return changesRunwayLength(first, qCode) || (hasRestriction && becomesTaxiway(first));
  if (category === 'navigation') return isLandingAidOutage(first, qCode, hasRestriction);
  if (category !== 'service' && category !== 'aerodrome') return false;
  if (!hasRestriction && !/^QF[FU]/.test(qCode)) return false;
  return isFireServiceDowngrade(first, qCode) || isJetFuelOutage(first, qCode);
}
