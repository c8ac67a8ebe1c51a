import { findToken } from '../clauses/clauses';
import { splitWords } from '../lexicon/lexicon';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';

/** Procedures; reserved airspace; GNSS; warnings; declared distances; the fire service; and limiting conditions. */
const CAUTION_CODE_PATTERN = /^Q(?:[PRGW]|MD|FF|..(?:A[CHPRSUW]|C[DFGMPT]|H|L))/;
/** Publications; bearing strength; and a facility that is restored, completed, installed or renamed. */
const INFORMATION_CODE_PATTERN = /^Q(?:OA|MB|..(?:A[KO]|C[CINS]))/;

/** Words of a new or restored facility, of an editorial correction, and of administrative details. */
const INFORMATION_WORDS = new Set(
  splitWords(`INSTALLED INSTL COMMISSIONED RESUMED RESTORED COMPLETED CMPL RENAMED READ INSTEAD LIRE PCN PCR VARIATION
    CHARGES FEES CERTIFICATE CERTIFIED TELEPHONE PHONE FAX EMAIL`),
);
/** Words of a limit, a duty or a defect, which outweigh the words above. */
const LIMIT_WORDS = new Set(
  splitWords(`ONLY SHALL MUST REQUIRED MANDATORY PPR PN MAX MAXIMUM WINGSPAN MINIMA MEA MOCA MCA MSA OCA MDA CLOSURE DLA DELAYS MISSING
    OBSC OBSCURED UNLIT DAMAGED DEGRADED FAILURE TEST RFFS ARFF PROHIBIT SECURITY DISPL INCORRECT ERASED HR HOURS EXERCISE`),
);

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

/** `PAPI RWY 09 AVBL` and `TWY A PUT INTO OPR`, as opposed to `AVBL FOR CODE C`. */
function statesAvailability(token: Token): boolean {
  if (token.raw === 'PUT') return token.next.raw === 'INTO';
  return token.next.next === BOUNDARY && isOneOf(token, 'AVBL AVAILABLE OPR OPERATIONAL OPN SERVICEABLE');
}

/**
 * Whether a notice without an outage or a restriction is known to need no caution. Limits are worded in too many
 * ways to list, so a notice that shows no such evidence is not informational.
 */
export function isInformational(first: Token, qCode: string, category: NotamCategory): boolean {
  if (category === 'procedure' || CAUTION_CODE_PATTERN.test(qCode)) return false;
  const isTrigger = first.raw === 'TRIGGER' || qCode.endsWith('TT');
  if (category === 'airspace' && !isTrigger) return false;
  let hasEvidence = isTrigger || INFORMATION_CODE_PATTERN.test(qCode);
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'word') continue;
    if (LIMIT_WORDS.has(token.raw)) return false;
    hasEvidence ||=
      token.offset < MAX_EVIDENCE_OFFSET && (INFORMATION_WORDS.has(token.raw) || statesAvailability(token));
  }
  return hasEvidence;
}
