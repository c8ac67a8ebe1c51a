import { findToken } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import { isCriticalNotice } from './criticalNotices';
import { describeObstacleEffect, statesMovementBan } from './operationalEffects';
import { isCancellation, isInformational } from '../informationalNotices';
import { isOutage, OUTAGE_CLASSES } from '../outages';
import { getSurfaceSeverity } from './surfaceSeverity';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import type { NotamCategory, NotamSeverity } from '../types';
import { WordClass } from '../lexicon/wordClasses';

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
  if (describeObstacleEffect(first)) return statesMovementBan(first) ? 'critical' : 'caution';
  if (qCode.startsWith('QO')) return 'information';
  const subject = findToken(first, BOUNDARY, (token) => token.raw.startsWith('OBS') || isOutage(token));
  return subject && isOutage(subject) ? 'caution' : 'information';
}

/** A notice is a caution unless it is known to be critical or informational. */
export function getSeverity(
  first: Token,
  qCode: string | undefined,
  category: NotamCategory,
  closures: readonly StatedClosure[],
): NotamSeverity {
  if (closures.some(({ facility, affectsMostTraffic }) => facility !== 'taxiway' && affectsMostTraffic)) {
    return 'critical';
  }
  // A closure of a taxiway, or for minor traffic, may come with a displaced threshold.
  if (closures.length > 0) return isCriticalNotice(first, '', category, true) ? 'critical' : 'caution';
  const code = qCode ?? '';
  if (code.endsWith('KK') || first.raw === 'CHECKLIST' || isCancellation(first)) return 'information';
  if (first.raw === 'TEST' && first.next.raw === 'NOTAM') return 'information';
  if (category === 'obstacle') return getObstacleSeverity(first, code);
  let hasRestriction = false;
  for (let token = first; token !== BOUNDARY && !hasRestriction; token = token.next) {
    if (token.classes & WordClass.SurfaceReport) return getSurfaceSeverity(token, category);
    if (token.classes & RESTRICTION_CLASSES) hasRestriction = isRestriction(token);
  }
  if (isCriticalNotice(first, code, category, hasRestriction)) return 'critical';
  if (hasRestriction && statesMovementBan(first)) return 'critical';
  return !hasRestriction && isInformational(first, code, category) ? 'information' : 'caution';
}
