import { describeQCode } from '../../../abbreviations/qCodes';
import { containsWord, findToken } from '../clauses/clauses';
import { BOUNDARY, type Token } from '../tokens';
import { isDenial } from './predicates';
import type { SummarySource } from './types';

/** Shorter or plainer names than those of the Q code table. */
const SUBJECT_NAMES: Readonly<Record<string, string>> = {
  CA: 'Radio communication',
  GA: 'GNSS',
  GW: 'GNSS',
  LR: 'Aerodrome lighting',
  MW: 'Runway strip or shoulder',
};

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

/** The Q code subjects that belong to one runway. */
const RUNWAY_EQUIPMENT_PATTERN = /^Q(?:I|L[AC-FH-MPS-TVZ]|M[CDHSTUW]|FT|CP|P[ADIOU])/;
/** Conditions that add nothing to a subject, or that a long text nearly always qualifies. */
const UNRELIABLE_CONDITION_PATTERN = /(?:XX|TT|A[CSUW]|L[CPTW]|C[AS])$/;

/** Names what a notice is about, from its Q code or its category. */
export function nameSubject({ qCode = '', category, runways }: SummarySource): string | undefined {
  const subjectCode = qCode.slice(1, 3);
  const codedSubject =
    subjectCode === 'XX' ? undefined : (SUBJECT_NAMES[subjectCode] ?? describeQCode(qCode)?.subject);
  const subject = codedSubject ?? (category === 'other' ? undefined : category);
  if (runways.length !== 1) return subject;
  if (subjectCode === 'MR') return `Runway ${runways[0]}`;
  return RUNWAY_EQUIPMENT_PATTERN.test(qCode) && subject ? `${subject} (runway ${runways[0]})` : subject;
}

/** Says what happens to the subject, from the keywords of the text from `first` on and the Q code. */
function describeChange(first: Token, qCode = ''): string | undefined {
  const condition = UNRELIABLE_CONDITION_PATTERN.test(qCode) ? undefined : describeQCode(qCode)?.condition;
  const isRestricted = findToken(first, BOUNDARY, isDenial) !== undefined;
  return (
    condition?.replace(/^./, (initial) => initial.toLowerCase()) ??
    EFFECTS.find(([, words]) => containsWord(first, words))?.[0] ??
    (isRestricted ? 'restrictions (details in the text)' : undefined)
  );
}

/** Composes a line for a notice whose text has no statement that can stand alone. */
export function composeSummary(source: SummarySource): string {
  const subject = nameSubject(source);
  const description = describeChange(source.first, source.qCode) ?? 'see the text';
  return subject ? `${subject}: ${description}` : description;
}
