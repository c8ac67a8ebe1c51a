import { containsWord, findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage } from '../outages';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { followsWord } from './operationalEffects';

const FIRE_SERVICE_WORDS = 'RFFS RFF ARFF FIRE FIREFIGHTING';
/** The last word of the name of the service, as opposed to one of its vehicles. */
const FIRE_SERVICE_ENDINGS = 'RFFS RFF ARFF FIREFIGHTING FIGHTING';
/** Fuel stays available when the notice is about one way of supplying it. */
const FUEL_EQUIPMENT_WORDS = 'HYDRANT PRESSURE PUMP SELF STAND STANDS PRKG';

/** `CAT 7 TO CAT 5`, `LIMITED TO CAT 5` and `NIVEAU 5 MAXIMUM`. */
function lowersCategory(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw === 'MAXIMUM') return previous.shape === 'number' && followsWord(token, 'CAT NIVEAU');
  if (isOneOf(token, 'LIMITED LTD LIMITE')) return isOneOf(next.next, 'CAT CATEGORY LEVEL LVL NIVEAU');
  if (raw !== 'TO' || !isOneOf(previous.previous, 'CAT CATEGORY') || !isOneOf(next, 'CAT CATEGORY'))
    return false;
  return Number(next.next.raw) < Number(previous.raw);
}

/** `RFFS NOT AVBL`, `FIRE FIGHTING SERVICE CAT 6 U/S` and `RFFS WO CAT`. */
function withdrawsFireService(token: Token): boolean {
  if (isOneOf(token, 'WO WITHOUT SEM SIN')) return token.next.raw === 'CAT';
  if (!isOutage(token)) return false;
  if (token.previous.previous.raw === 'CAT') return true;
  const name = isOneOf(token.previous, 'SER SVC SERVICE SERVICES') ? token.previous.previous : token.previous;
  return isOneOf(name, FIRE_SERVICE_ENDINGS);
}

export function isFireServiceDowngrade(first: Token, qCode: string): boolean {
  if (!qCode.startsWith('QFF') && !containsWord(first, FIRE_SERVICE_WORDS)) return false;
  if (containsWord(first, 'DOWNGRADED DOWNGRADE DOWNGRATED')) return true;
  if (containsWord(first, 'UNCHANGED')) return false;
  if (containsWord(first, 'REDUCED DECREASED') && containsWord(first, 'CAT CATEGORY INDEX LEVEL LVL'))
    return true;
  if (findToken(first, BOUNDARY, (token) => lowersCategory(token) || withdrawsFireService(token)))
    return true;
  return /^QFF(?:CG|A[SUW])$/.test(qCode) && !containsWord(first, 'UPGRADED INCREASED RAISED BOAT BOATS SEA');
}

/** Whether a fuel outage that is followed by `token` applies to a visiting flight. */
function isUnlimited(token: Token): boolean {
  if (token.raw === 'AT') return hasClass(token.next.next, WordClass.AerodromeLabel);
  if (token.raw === 'EXC') return containsWord(token, 'HEL HEMS SAR BASED STATE MIL');
  return token === BOUNDARY || isOneOf(token, '. DUE') || isOneOf(token.next, 'VISITING TRANSIENT');
}

/** `FUEL NOT AVBL` and `NO JET FUEL`, as opposed to `FUEL TRUCK U/S` and `FUEL NOT AVBL ON STAND 4`. */
function statesFuelOutage(token: Token): boolean {
  if (token.raw === 'YAKIT')
    return token.previous === BOUNDARY && containsWord(token, 'YAPILAMAMAKTADIR VERILEMEMEKTEDIR');
  if (token.raw === 'FUELLING' && isOneOf(token.previous, ', :') && token.next.raw === ',')
    return followsWord(token, 'NOT');
  if (token.raw !== 'FUEL' && token.raw !== 'REFUELLING' && token.raw !== 'REFUELING') return false;
  const { previous } = token;
  const lead = previous.raw === 'JET' ? previous.previous : previous;
  if (lead.raw === 'NO') {
    const limit = isOneOf(token.next, 'AVBL AVAILABLE') ? token.next.next : token.next;
    return limit.raw === 'OF' || isUnlimited(limit);
  }
  const predicate = token.next.next.raw === 'OIL' ? token.next.next.next : token.next;
  if (predicate.raw !== 'NOT' || !isOutage(predicate)) return false;
  return (
    isUnlimited(predicate.next.next) &&
    (previous === BOUNDARY || isOneOf(previous, 'AP AERODROME') || followsWord(token, 'JET'))
  );
}

export function isJetFuelOutage(first: Token, qCode: string): boolean {
  if (!/^QFUA[UW]$/.test(qCode) && !findToken(first, BOUNDARY, statesFuelOutage)) return false;
  if (containsWord(first, FUEL_EQUIPMENT_WORDS)) return false;
  const namesFuel = (pattern: RegExp): boolean =>
    !!findToken(first, BOUNDARY, ({ raw }) => pattern.test(raw));
  return !namesFuel(/^(?:AVGAS|MOGAS|100LL|UL91|JP4)$/) || namesFuel(/^(?:JET|JA$|AVTUR$)/);
}
