import { describeQCode } from '../../../abbreviations/qCodes';
import { containsWord, findToken } from '../clauses/clauses';
import { BOUNDARY, type Token } from '../tokens';
import { isDenial } from './predicates';

/**
 * What a text is about, by its keywords, the most telling first. Each is a topic rather than a claim, so that it
 * stays true whatever the sentence around the keyword says.
 */
const EFFECTS = [
  ['special security instructions', 'SSI'],
  ['laser activity', 'LASER LASERS'],
  ['bird or wildlife hazard', 'BIRDS WILDLIFE'],
  ['volcanic activity', 'VOLCANO VOLCANIC'],
  ['jamming or spoofing', 'JAMMING SPOOFING'],
  ['slippery surface', 'SLIPPERY'],
  ['declared distances', 'TORA ASDA'],
  ['pavement strength', 'PCN PCR'],
  ['coverage limits', 'COVERAGE COV RECEPTION'],
  ['work in progress', 'WIP CONSTRUCTION'],
  ['prior permission or notice', 'PPR PN'],
  ['aircraft size limits', 'WINGSPAN'],
  ['ground movement instructions', 'TOW TOWED TOWING PUSHBACK MARSHALLER TAXIING'],
] as const;

/** Conditions that add nothing to a subject, or that a long text nearly always qualifies. */
const UNRELIABLE_CONDITION_PATTERN = /(?:XX|TT|A[CSUW]|L[CPTW]|C[AS])$/;

/** Says what happens to the subject, from the keywords of the text from `first` on and the Q code. */
export function describeChange(first: Token, qCode = ''): string | undefined {
  const condition = UNRELIABLE_CONDITION_PATTERN.test(qCode) ? undefined : describeQCode(qCode)?.condition;
  const isRestricted = findToken(first, BOUNDARY, isDenial) !== undefined;
  return (
    condition?.replace(/^./, (initial) => initial.toLowerCase()) ??
    EFFECTS.find(([, words]) => containsWord(first, words))?.[0] ??
    (isRestricted ? 'restrictions (details in the text)' : undefined)
  );
}
