import { findToken } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage, OUTAGE_CLASSES } from '../outages';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import type { NotamCategory, NotamSeverity } from '../types';
import { isCriticalNotice } from './criticalNotices';
import {
  hasUncodedEffect,
  isCancellation,
  isInformational,
  isObstacleLightOutage,
  isWithdrawal,
} from './informationalNotices';
import { assessObstacle, statesMovementBan } from './operationalEffects';
import { getSurfaceSeverity } from './surfaceSeverity';
import { closesAerodromes } from './trafficBans';

const RESTRICTION_CLASSES = WordClass.Restriction | OUTAGE_CLASSES | WordClass.Negation;
/** Words after `NOT` that forbid or withdraw something. */
const NEGATED_WORDS = `ALLOWED PERMITTED APPROVED ACCEPTED POSSIBLE POSS OPERATIONAL OPERATIVE OPERATING WORKING SERVICEABLE MNT
  MONITORED VISIBLE RELIABLE SUITABLE LGTD LIGHTED ASSURED PROVIDED`;

function isRestriction(token: Token): boolean {
  if (hasClass(token, WordClass.Restriction) || isOutage(token)) return true;
  if (token.raw !== 'NOT') return false;
  const verb = token.next.raw === 'TO' ? token.next.next : token.next;
  if (verb.raw === 'BE') return isOneOf(verb.next, 'USED AVBL AVAILABLE ALLOWED PERMITTED');
  return isOneOf(verb, NEGATED_WORDS);
}

/** An obstacle matters to an airline only when the notice also restricts a procedure or reports another outage. */
function getObstacleSeverity(first: Token, qCode: string): NotamSeverity {
  if (assessObstacle(first).isHazard) return statesMovementBan(first) ? 'critical' : 'caution';
  if (hasUncodedEffect(first, qCode, 'obstacle')) return 'caution';
  if (qCode.startsWith('QO') || isOneOf(first, 'MAST WIND WINDTURBINE WINDTURBINES')) return 'information';
  const namesLight = (token: Token): boolean =>
    token.raw.startsWith('OBS') || (qCode === '' && isOneOf(token, 'LGT LGTS LIGHT LIGHTS LIGHTING'));
  const subject = findToken(first, BOUNDARY, (token) => namesLight(token) || isOutage(token));
  return subject && isOutage(subject) ? 'caution' : 'information';
}

/** A notice is a caution unless it is known to be critical or informational. `classes` is the union for its tokens. */
export function getSeverity(
  first: Token,
  qCode: string,
  category: NotamCategory,
  closures: readonly StatedClosure[],
  classes: number,
): NotamSeverity {
  if (closures.length > 0) {
    const isMajor = closures.some(
      ({ facility, affectsMostTraffic }) => facility !== 'taxiway' && affectsMostTraffic,
    );
    // A closure of a taxiway, or for minor traffic, may come with a displaced threshold.
    return isMajor || isCriticalNotice(first, '', category, true) ? 'critical' : 'caution';
  }
  const isTest = first.raw === 'TEST' && first.next.raw === 'NOTAM';
  if (qCode === 'QKKKK' || first.raw === 'CHECKLIST' || isTest || isCancellation(first)) return 'information';
  if (category === 'obstacle') return getObstacleSeverity(first, qCode);
  if (isWithdrawal(first, qCode, classes)) return 'information';
  let token = classes & (RESTRICTION_CLASSES | WordClass.SurfaceReport) ? first : BOUNDARY;
  for (; token !== BOUNDARY; token = token.next) {
    if (token.classes === 0) continue;
    if (token.classes & WordClass.SurfaceReport) return getSurfaceSeverity(token, category);
    if (token.classes & RESTRICTION_CLASSES && isRestriction(token)) break;
  }
  const hasRestriction = token !== BOUNDARY;
  if (isCriticalNotice(first, qCode, category, hasRestriction)) return 'critical';
  if (!hasRestriction)
    return isInformational(first, qCode, category) && !hasUncodedEffect(first, qCode, category)
      ? 'information'
      : 'caution';
  if (
    category !== 'procedure' &&
    isObstacleLightOutage(token) &&
    !findToken(token.next, BOUNDARY, isRestriction)
  )
    return 'information';
  return closesAerodromes(token) || statesMovementBan(first) ? 'critical' : 'caution';
}
