import { findToken } from './clauses';
import type { StatedClosure } from './closures';
import { isCriticalNotice, isFireCategoryNotice } from './criticalNotices';
import { splitWords } from './lexicon';
import { isOutage, OUTAGE_CLASSES } from './outages';
import { getSurfaceSeverity } from './surfaceSeverity';
import { BOUNDARY, hasClass, isOneOf, type Token } from './tokens';
import type { NotamCategory, NotamSeverity } from './types';
import { FOREIGN_CLOSED_WORDS, WordClass } from './wordClasses';

const RESTRICTION_CLASSES = WordClass.Restriction | OUTAGE_CLASSES | WordClass.Negation;

/** Procedures; reserved airspace; GNSS; declared distances; hazardous activities; and conditions that limit any subject. */
const CAUTION_Q_CODE_PATTERN =
  /^Q(?:P[ADHIMOU]|R|G|MD|W[ABDEFHMPRSW]|..(?:A[CHPRSUW]|C[DFGMPT]|H[GHWXK]|L[^W]))/;

const DEFECT_WORDS = 'MISSING OBSC OBSCURED UNLIT DAMAGED DEFECTIVE BROKEN FAULTY FAILURE';
const MOVEMENT_AREA_WORDS = `${DEFECT_WORDS} ONLY PPR CLOSURE FOD POTHOLES SLIPPERY WORKING IRREGULAR PONDING ANIMALS DLA DELAYS`;
const EQUIPMENT_WORDS = `${DEFECT_WORDS} DEGRADED INTERMITTENT OUTAGE`;
/** Words that make a notice of the category a caution, although other categories use them harmlessly. */
const CAUTION_WORDS: Partial<Record<NotamCategory, string>> = {
  aerodrome: `${MOVEMENT_AREA_WORDS} BIRD BIRDS WILDLIFE`,
  airspace: `FIRING FRNG SEGREGATED MOA PJE PARACHUTE PARACHUTING ROCKET MISSILE EXPLOSIVES BLASTING AEROBATIC AEROBATICS LASER
    RESERVATION RESERVATIONS VOLCANIC AIRDROP SUPERSONIC AVOIDANCE TFR EXERCISE MEA MOCA`,
  apron: MOVEMENT_AREA_WORDS,
  communication: EQUIPMENT_WORDS,
  lighting: `${EQUIPMENT_WORDS} ONLY`,
  navigation: EQUIPMENT_WORDS,
  other: DEFECT_WORDS,
  runway: `${MOVEMENT_AREA_WORDS} FADED FRICTION CRACKS`,
  service: EQUIPMENT_WORDS,
  taxiway: MOVEMENT_AREA_WORDS,
};
/** Words after `NOT` that forbid or withdraw something. */
const NEGATED_WORDS = `ALLOWED PERMITTED APPROVED ACCEPTED POSSIBLE POSS OPERATIONAL OPERATIVE OPERATING WORKING SERVICEABLE MNT
  MONITORED VISIBLE RELIABLE SUITABLE LGTD LIGHTED`;
/** Words of an outage or a prohibition in text of another language. */
const FOREIGN_RESTRICTION_WORDS = `U/S CLSD WIP CTN HORS PANNE INTERDIT INTERDITE INTERDITS INTERDITES INDISPONIBLE INUTILISABLE PRUDENCE
  FUERA PROHIBIDO PROHIBIDA INOPERATIVO INOPERANTE CALISMAMAKTADIR YASAKTIR YASAKLANMISTIR ${FOREIGN_CLOSED_WORDS}`;
const OBSTACLE_EFFECT_WORDS = 'PROHIBITED SUSPENDED';

const cautionWordSets = new Map(
  Object.entries(CAUTION_WORDS).map(([category, words]) => [category, new Set(splitWords(words))]),
);

function isRestriction(token: Token): boolean {
  if (hasClass(token, WordClass.Restriction) || isOutage(token)) return true;
  if (token.raw !== 'NOT') return false;
  const verb = token.next.raw === 'TO' ? token.next.next : token.next;
  return (
    isOneOf(verb, NEGATED_WORDS) ||
    (verb.raw === 'BE' && isOneOf(verb.next, 'USED AVBL AVAILABLE ALLOWED PERMITTED'))
  );
}

function isCautionWord(token: Token, cautionWords: ReadonlySet<string> | undefined): boolean {
  return token.role === 'foreign'
    ? isOneOf(token, FOREIGN_RESTRICTION_WORDS)
    : (cautionWords?.has(token.raw) ?? false);
}

/** An obstacle matters to an airline only when the notice also restricts a procedure. */
function getObstacleSeverity(first: Token): NotamSeverity {
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (!(token.classes & RESTRICTION_CLASSES)) continue;
    const isForbidden = token.raw === 'NOT' && isOneOf(token.next, 'ALLOWED AUTHORIZED AUTHORISED');
    if (isForbidden || isOneOf(token, OBSTACLE_EFFECT_WORDS)) return 'caution';
  }
  return 'information';
}

/** Whether the notice only ends the restrictions of a supplement that it cites. */
function isCancellation(first: Token): boolean {
  if (first.raw !== 'REF') return false;
  const ending = findToken(first, BOUNDARY, ({ raw, previous }) =>
    raw === 'CNL' ? isOneOf(previous, 'SUP HEREBY') : raw === 'FORCE' && previous.previous.raw === 'LONGER',
  );
  return ending !== undefined && ending.next.next === BOUNDARY;
}

function isCautionSubject(first: Token, qCode: string, category: NotamCategory): boolean {
  if (category === 'procedure' || CAUTION_Q_CODE_PATTERN.test(qCode)) return true;
  if (category === 'service' || category === 'aerodrome') return isFireCategoryNotice(first);
  return first.raw === 'AIRSPACE' && /^[PRW]\d/.test(first.next.raw);
}

export function getSeverity(
  first: Token,
  qCode: string | undefined,
  category: NotamCategory,
  closures: readonly StatedClosure[],
): NotamSeverity {
  if (closures.some(({ facility, affectsMostTraffic }) => facility !== 'taxiway' && affectsMostTraffic)) {
    return 'critical';
  }
  const code = qCode ?? '';
  // A closure of a taxiway, or for minor traffic, may come with a displaced threshold.
  if (closures.length > 0) return isCriticalNotice(first, '', category, true) ? 'critical' : 'caution';
  if (code.endsWith('KK') || first.raw === 'CHECKLIST' || isCancellation(first)) return 'information';
  if (category === 'obstacle') return getObstacleSeverity(first);
  const cautionWords = cautionWordSets.get(category);
  let isCaution = isCautionSubject(first, code, category);
  let hasRestriction = false;
  for (let token = first; token !== BOUNDARY && !hasRestriction; token = token.next) {
    if (token.classes & WordClass.SurfaceReport) return getSurfaceSeverity(token, category);
    if (token.classes & RESTRICTION_CLASSES) hasRestriction = isRestriction(token);
    else if (!isCaution && token.shape === 'word') isCaution = isCautionWord(token, cautionWords);
  }
  if (isCriticalNotice(first, code, category, hasRestriction)) return 'critical';
  return hasRestriction || isCaution ? 'caution' : 'information';
}
