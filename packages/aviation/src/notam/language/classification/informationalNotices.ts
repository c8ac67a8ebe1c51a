import { containsWord, findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage } from '../outages';
import { BOUNDARY, getWordSet, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { followsWord } from './operationalEffects';

/** Procedures; reserved airspace; GNSS; warnings; declared distances; the fire service; and limiting conditions. */
const CAUTION_CODE_PATTERN = /^Q(?:[PRGW]|MD|FF|..(?:A[CHPRSUW]|C[DFGMPT]|H|L))/;
/** Publications; bearing strength; and a facility that is restored, completed, installed or renamed. */
const INFORMATION_CODE_PATTERN = /^Q(?:OA|MB|..(?:A[KO]|C[CINS]))/;
/** The hours of an aerodrome or a service, the fire service, and a facility that is installed. */
const SERVICE_CODE_PATTERN = /^Q(?:[FSOCN].AH|FF|A[CETZ](?:AH|CA)|[CILNS].CS|FMXX)/;
const SERVICE_CATEGORIES: readonly NotamCategory[] = ['aerodrome', 'service', 'communication', 'navigation'];

/** Words of a new or restored facility, of an editorial correction, and of administrative details. */
const INFORMATION_WORDS =
  getWordSet(`INSTALLED INSTL COMMISSIONED RESUMED RESTORED COMPLETED CMPL RENAMED READ INSTEAD LIRE PCN PCR VARIATION
    CHARGE CHARGES FEES LED FINISHED CERTIFICATE CERTIFIED TELEPHONE PHONE FAX EMAIL`);
/** Words of a limit, a duty or a defect, which outweigh the words above. */
const LIMIT_WORDS =
  getWordSet(`ONLY SHALL MUST REQUIRED MANDATORY PPR PN MAX MAXIMUM WINGSPAN MINIMA MEA MOCA MCA MSA OCA MDA CLOSURE DLA DELAYS MISSING
    OBSC OBSCURED UNLIT DAMAGED DEGRADED FAILURE TEST RFFS ARFF PROHIBIT SECURITY DISPL INCORRECT ERASED HR HOURS EXERCISE`);
/** The words of `LIMIT_WORDS` that only name the subject when hours are extended or the fire service is upgraded. */
const SERVICE_WORDS = 'HR HOURS RFFS ARFF';
/** Limits in English and French that are too rare to look for before a notice has other evidence. */
const LIMIT_PATTERN =
  /^(?:LIMITE|LIMITATION|RESTRICTION|OBLIGATOIRE|INTERDI|PROHIBI|FERMETURE|CLOSURES|INUTILIS|INDISPO|REGLEMENTE|DANGEREUSE|SUBJ$|MNM$|MINIMUM|LSALT|IRREGULAR|UNSERVICEAB|REQUIREMENTS|TROUEE|AGN$|STD$)/;
const WORKS_WORDS = 'WORK WORKS CONSTRUCTION RECONSTRUCTION REHABILITATION TRAVAUX';
const COMPLETION_WORDS = 'COMPLETED CMPL FINISHED COMPLETION CNL';
/** Data that a crew sets or reads back, so that its correction is not editorial. */
const OPERATIONAL_DATA_WORDS = 'FREQ FREQUENCY WAYPOINT WAYPOINTS CAT';
const PROCEDURE_EFFECT_WORDS =
  'MINIMA MINIMUMS OCA OCH MDA PDG SID STAR IAC IAP PROCEDURE PROCEDURES CIRCLING CLEARANCE CLEARENCE VSS INTERRUPTION';
/** Subjects whose Q code is a caution even in a trigger notice. */
const UNCODED_CAUTION_WORDS =
  'DECLARED INSTRUMENT RESERVED DANGER WARNING EXER PARACHUTE UNMANNED UAS ACTIVE';
/** Without a Q code, only these data tell an editorial correction from one of a minimum, a track or a limit. */
const EDITORIAL_DATA_WORDS =
  'PCN PCR STRENGTH RESISTANCE VARIATION DECLINATION CHARGES ADMINISTRATIVE MEHT SPACING';
const WITHDRAWAL_CODE_PATTERN = /^Q(?:[RW].(?:AW|CD|CN|XX)|[FINO].(?:LT|XX))/;
const WITHDRAWAL_WORDS = getWordSet(
  'WITHDRAWN DEACTIVATED CNL CANCELLED SUPPRIME SUPPRIMEE SUSPENDUE DESACTIVEE',
);
const WITHDRAWAL_LIMIT_WORDS =
  'ACT ACTIVE ACTIVATED ESTABLISHED EXC EXCEPT SAUF NOT EXEMPTION EXEMPTIONS PERMISSION';
const MAX_LIGHT_DISTANCE = 12;

/** A later word is no longer about the subject of the notice. */
const MAX_EVIDENCE_OFFSET = 200;

/** Whether the notice only ends the restrictions of a supplement that it cites. */
export function isCancellation(first: Token): boolean {
  if (!isOneOf(first, 'REF AIP SUP AIS')) return false;
  const ending = findToken(first, BOUNDARY, ({ raw, previous }) =>
    raw === 'CNL'
      ? isOneOf(previous, 'SUP HEREBY') || previous.shape === 'number'
      : raw === 'FORCE' && previous.previous.raw === 'LONGER',
  );
  return ending !== undefined && ending.next.next === BOUNDARY;
}

/** Returns the verb that ends the only sentence of the text with `WITHDRAWN`, before any position or citation. */
function findWithdrawalVerb(first: Token): Token | undefined {
  for (let token = first; token !== BOUNDARY && token.offset < MAX_EVIDENCE_OFFSET; token = token.next) {
    if (token.raw === '.' || token.classes & WordClass.Auxiliary) break;
    if (token.shape !== 'word' || !WITHDRAWAL_WORDS.has(token.raw)) continue;
    const rest = token.next.raw === '.' ? token.next.next : token.next;
    return rest === BOUNDARY || isOneOf(rest, 'REF PSN') ? token : undefined;
  }
  return undefined;
}

/**
 * Whether the text only ends a restricted area, an activity, a limitation or a supplement. A deactivated control zone
 * is a caution: its service ends too. `classes` is the union for all tokens.
 */
export function isWithdrawal(first: Token, qCode: string, classes: number): boolean {
  // `CNL`, `DEACTIVATED` and the French verbs have no word class.
  const hasVerbClass = (classes & (WordClass.Outage | WordClass.Restriction)) !== 0;
  if (!hasVerbClass && first.raw !== 'ACTIVITE' && !qCode.endsWith('CD') && qCode[1] !== 'I') return false;
  if (qCode && !WITHDRAWAL_CODE_PATTERN.test(qCode)) return false;
  const verb = findWithdrawalVerb(first);
  if (!verb || containsWord(first, WITHDRAWAL_LIMIT_WORDS, verb)) return false;
  if (/^QR.CD/.test(qCode)) return true;
  if (isOneOf(first.next, 'SUP SUPPLEMENT')) return verb.previous.raw === 'COMPLETELY';
  const isHazard = !qCode || /^Q[RW]/.test(qCode);
  if (isHazard && containsWord(first, 'DANGER RESTRICTED ACTIVITY ACTIVITE', verb)) return true;
  // In `LIMITATION: PROC WITHDRAWN`, the withdrawal is the limitation.
  const isSubject = verb.previous.raw === ')' || !containsWord(first, ':', verb);
  return isSubject && containsWord(first, 'LIMITATION RESTRICTIONS', verb);
}

/** Whether `predicate` is an outage or `UNLIT`, and follows `OBSTRUCTION LIGHT` in its sentence. */
export function isObstacleLightOutage(predicate: Token): boolean {
  if (predicate.raw !== 'UNLIT' && (!isOutage(predicate) || isOneOf(predicate, 'CLSD CLOSED'))) return false;
  if (predicate.previous === BOUNDARY) return predicate.next.raw.startsWith('OBST');
  let token = predicate.previous;
  for (let count = 0; count < MAX_LIGHT_DISTANCE && token.raw !== '.'; count++, token = token.previous) {
    if (token.previous.raw.startsWith('OBST') && isOneOf(token, 'LGT LGTS LIGHT LIGHTS'))
      return !isOneOf(token.previous.previous, 'AND ,') && token.next.raw !== 'AND';
  }
  return false;
}

/** `OPR HR EXTENDED`, `ADDN HR OF SER`, a final `H24` and `RFFS UPGRADED`. */
function improvesService({ raw, previous, next }: Token): boolean {
  if (raw === 'EXTENDED' || raw === 'EXTD')
    return isOneOf(previous, 'HR HRS HOURS OPERATION SER SERVICE') || next.raw === 'HR';
  if (raw === 'ADDN') return next.raw === 'HR' || next.next.raw === 'HR';
  if (raw === 'H24') return next === BOUNDARY || isOneOf(next, '. , REF INSTL');
  if (raw === 'UPGRADE') return previous.raw === 'FIGHTING';
  if (raw !== 'UPGRADED') return raw === 'YUKSELTILMISTIR';
  return previous.raw !== 'BE' && followsWord(next, 'RFFS RFF ARFF FIRE FIREFIGHTING CAT CATEGORY');
}

/** Whether the text only adds hours or raises the fire category. */
function isServiceImprovement(first: Token): boolean {
  const evidence = findToken(first, BOUNDARY, improvesService);
  if (!evidence || evidence.offset > MAX_EVIDENCE_OFFSET) return false;
  // `H24` may be one period of several, or the hours of a lower fire category.
  const narrowsHours = ({ raw, offset, next }: Token): boolean =>
    (raw.length === 4 && next.raw === '-') || (raw.startsWith('CAT') && offset < evidence.offset);
  const isLimit = (token: Token): boolean =>
    (LIMIT_WORDS.has(token.raw) && !isOneOf(token, SERVICE_WORDS)) ||
    isOneOf(token, 'EXC EXCEPT NO O/R REQ ATIS') ||
    (evidence.raw === 'H24' && narrowsHours(token));
  return !findToken(first, BOUNDARY, isLimit);
}

function statesLimit({ raw, shape, previous }: Token): boolean {
  if (raw === 'COURSE') return previous.raw !== 'DUE';
  if (raw === 'ISSUED') return previous.raw === 'NOT';
  if (raw === 'ACT' || raw === 'ACTIVATED') return previous.previous.raw === 'PHASE';
  return shape === 'word' && LIMIT_PATTERN.test(raw);
}

/** Whether a text without a Q code concerns a procedure or corrects published data. */
export function hasUncodedEffect(first: Token, qCode: string, category: NotamCategory): boolean {
  if (qCode !== '') return false;
  if (containsWord(first, PROCEDURE_EFFECT_WORDS)) return true;
  if (category === 'obstacle') return false;
  if (containsWord(first, UNCODED_CAUTION_WORDS)) return true;
  return containsWord(first, 'READ INSTEAD LIRE') && !containsWord(first, EDITORIAL_DATA_WORDS);
}

/** Whether the text has a limit, unfinished works or corrected operational data, which outweigh any evidence. */
function hasCounterevidence(first: Token): boolean {
  if (findToken(first, BOUNDARY, statesLimit)) return true;
  if (containsWord(first, WORKS_WORDS) && !containsWord(first, COMPLETION_WORDS)) return true;
  return containsWord(first, 'READ LIRE') && containsWord(first, OPERATIONAL_DATA_WORDS);
}

/** `PAPI RWY 09 AVBL`, `TWY A PUT INTO OPR` and `SUP 4/26 CNL`, as opposed to `AVBL FOR CODE C`. */
function statesNeutralFact(token: Token): boolean {
  if (token.raw === 'PUT') return token.next.raw === 'INTO';
  if (token.raw === 'NIL')
    return followsWord(token, 'AIRAC') || isOneOf(token.next, 'AIRAC AIP NOTIFICATION');
  if (token.raw === 'IMPACT') return token.previous.raw === 'NO';
  if (token.raw === 'AVBL' && followsWord(token, 'CPDLC')) return true;
  if (token.raw === 'CNL' || token.raw === 'CANCELLED') return followsWord(token, 'SUP');
  if (token.raw === 'AVBL' && token.previous.raw === 'NOW')
    return followsWord(token.previous.previous, 'AMDT AIRAC');
  const isFinalState =
    token.next.next === BOUNDARY && isOneOf(token, 'AVBL AVAILABLE OPR OPERATIONAL OPN OPEN SERVICEABLE');
  return isFinalState && !followsWord(token, 'NO NIL');
}

/**
 * Whether a notice without an outage or a restriction is known to need no caution. Limits are worded in too many
 * ways to list, so a notice that shows no such evidence is not informational.
 */
export function isInformational(first: Token, qCode: string, category: NotamCategory): boolean {
  const isService = qCode ? SERVICE_CODE_PATTERN.test(qCode) : SERVICE_CATEGORIES.includes(category);
  if (isService && isServiceImprovement(first)) return true;
  if (category === 'procedure' || CAUTION_CODE_PATTERN.test(qCode)) return false;
  const isTrigger = first.raw === 'TRIGGER' || qCode.endsWith('TT');
  if (category === 'airspace' && !isTrigger) return false;
  let hasEvidence = isTrigger || INFORMATION_CODE_PATTERN.test(qCode);
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'word') continue;
    if (LIMIT_WORDS.has(token.raw)) return isObstacleLightOutage(token);
    hasEvidence ||=
      token.offset < MAX_EVIDENCE_OFFSET && (INFORMATION_WORDS.has(token.raw) || statesNeutralFact(token));
  }
  return hasEvidence && !hasCounterevidence(first);
}
