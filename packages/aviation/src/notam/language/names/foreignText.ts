import type { Clause } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, markVerbatim, type Token } from '../tokens';
import {
  FOREIGN_ENDING_PATTERN,
  FOREIGN_PAIR_PATTERN,
  FOREIGN_PARTICLES,
  isForeignWord,
  LINKING_PARTICLES,
  SHARED_WORDS,
  SPANISH_REFLEXIVE_VERBS,
} from './foreignWords';
import { isRareWord } from './rareWords';

interface LanguageEvidence {
  /** The number of words that only another language has. */
  markerCount: number;
  foreignScore: number;
  /** The number of function words and participles. Nouns such as `ALTITUDE` are spelled alike in other languages. */
  englishGrammarCount: number;
  englishScore: number;
}

const IDENTIFIER_LABELS = WordClass.Navaid | WordClass.TaxiwayLabel | WordClass.DesignatorLabel;
/** Terms that can follow a particle in English text, as in `DE VOR` or `COSTA DEL MAR`. */
const NAME_FOLLOWERS = WordClass.Navaid | WordClass.Function | WordClass.Month;
const MAX_PARTICLE_LENGTH = 3;
const MARKER_WEIGHT = 3;
const FUNCTION_WORD_WEIGHT = 3;
/** A shorter unlisted word is more often an identifier or a contraction. */
const MIN_UNLISTED_LENGTH = 5;
const MIN_UNLISTED_RUN_LENGTH = 4;
const MIN_INFLECTED_LENGTH = 9;
/** An English notice can quote a foreign name, so a clause of it needs this many markers to be foreign. */
const MIN_EMBEDDED_MARKER_COUNT = 2;

/** A particle after a label or a symbol may be an identifier, as in `NDB DE 350`, and one before a name belongs to it. */
function isLinkingParticle(token: Token): boolean {
  const { previous, next } = token;
  if (previous.shape === 'symbol' || previous === BOUNDARY || hasClass(previous, IDENTIFIER_LABELS))
    return false;
  const { form } = next.lexeme;
  const precedesCommonTerm =
    (next.shape === 'number' && previous.shape !== 'word' && !hasClass(next.next, WordClass.Month)) ||
    ((form === 'contraction' || form === 'acronym') && !hasClass(next, NAME_FOLLOWERS));
  return precedesCommonTerm && isOneOf(token, LINKING_PARTICLES);
}

function isInForeignPair({ previous, raw, next }: Token): boolean {
  // The Spanish reflexive pronoun is spelled like the compass point.
  if (raw === 'SE') return isOneOf(next, SPANISH_REFLEXIVE_VERBS);
  return FOREIGN_PAIR_PATTERN.test(`${previous.raw} ${raw}`);
}

function isForeignMarker(token: Token): boolean {
  if (token.role !== 'pending') return false;
  if (token.raw.length <= MAX_PARTICLE_LENGTH)
    return hasClass(token, WordClass.Foreign) && (isLinkingParticle(token) || isInForeignPair(token));
  // `LIRE` is also the location code of an Italian airfield.
  if (token.raw === 'LIRE' && (token.previous.shape === 'number' || token.previous.raw === 'AD'))
    return false;
  // Before another word, this starts a place name such as `NUEVO LEON`.
  if (token.raw === 'NUEVO') return isOneOf(token.next, 'SKED PCR PCN RWY TWY HLP FREQ');
  if (token.raw === 'ASSURE' || token.raw === 'ASSURES') return token.previous.raw === 'NON';
  // The English verb has an object, and the French participle has none.
  if (token.raw === 'MODIFIES') return isOneOf(token.next, ': ( . - POUR CAUSE COMME');
  return (
    isForeignWord(token.raw) ||
    (token.raw.length >= MIN_INFLECTED_LENGTH &&
      token.lexeme.form === 'unlisted' &&
      FOREIGN_ENDING_PATTERN.test(token.raw))
  );
}

/** Whether a text has a word of a listed language, or so many unlisted words in a row that it may be in another. */
function hasForeignWords(first: Token): boolean {
  let unlistedCount = 0;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const isUnlisted = token.lexeme.form === 'unlisted';
    const mayBeMarker = isUnlisted || token.classes & WordClass.Foreign || token.raw === 'MODIFIES';
    if (mayBeMarker && isForeignMarker(token)) return true;
    unlistedCount = isUnlisted && token.raw.length > MIN_UNLISTED_LENGTH ? unlistedCount + 1 : 0;
    if (unlistedCount === MIN_UNLISTED_RUN_LENGTH) return true;
  }
  return false;
}

/** `ERECTED` or `LGTD`. */
function isEnglishParticiple({ raw, lexeme }: Token): boolean {
  return raw.length > 3 && raw.endsWith('D') && lexeme.text.endsWith('ed');
}

/** Most contractions count for neither language, since offices use them in both. */
function collectEvidence(first: Token, end: Token): LanguageEvidence {
  const evidence = { markerCount: 0, foreignScore: 0, englishGrammarCount: 0, englishScore: 0 };
  for (let token = first; token !== end; token = token.next) {
    if (token.shape !== 'word' || token.role !== 'pending') continue;
    const { form } = token.lexeme;
    if (isForeignMarker(token)) {
      evidence.markerCount++;
      evidence.foreignScore += MARKER_WEIGHT;
    } else if (
      (form === 'unlisted' && token.raw.length >= MIN_UNLISTED_LENGTH) ||
      isOneOf(token, FOREIGN_PARTICLES)
    ) {
      evidence.foreignScore++;
    } else if (isEnglishParticiple(token)) {
      evidence.englishGrammarCount++;
      evidence.englishScore++;
    } else if (form === 'word' && !isOneOf(token, SHARED_WORDS) && !isRareWord(token)) {
      const isFunctionWord = hasClass(token, WordClass.Function);
      if (isFunctionWord) evidence.englishGrammarCount++;
      evidence.englishScore += isFunctionWord ? FUNCTION_WORD_WEIGHT : 1;
    }
  }
  return evidence;
}

function isForeign({ markerCount, foreignScore, englishScore }: LanguageEvidence): boolean {
  return markerCount > 0 && foreignScore > englishScore;
}

function isEnglish(evidence: LanguageEvidence): boolean {
  const { markerCount, englishGrammarCount, foreignScore, englishScore } = evidence;
  return markerCount === 0 && englishGrammarCount > 0 && englishScore > 2 * foreignScore;
}

function markClause({ first, end }: Clause): void {
  for (let token = first; token !== end; token = token.next) markVerbatim(token, 'foreign');
}

/** Canadian NOTAMs repeat their text in French after `FR:`. */
export function startsFrenchTranslation({ first }: Clause): boolean {
  return first.raw === 'FR' && first.next.raw === ':';
}

/** Also true for the label of the Italian text of a bilingual NOTAM. */
export function startsTranslation(clause: Clause): boolean {
  return clause.first.raw === 'TESTO' || startsFrenchTranslation(clause);
}

/** Marks the clauses that a label assigns to another language, and returns whether there are any. */
function markLabeledTranslation(clauses: readonly Clause[]): boolean {
  let isTranslation = false;
  let hasTranslation = false;
  for (const clause of clauses) {
    isTranslation = startsTranslation(clause) || (isTranslation && clause.first.raw !== 'ENGLISH');
    if (isTranslation) markClause(clause);
    hasTranslation ||= isTranslation;
  }
  return hasTranslation;
}

/** A clause such as `PSN: ...` shows no language, so it has that of the clause before it. */
function markAllButEnglishClauses(clauses: readonly Clause[]): void {
  let isInForeignText = true;
  for (const clause of clauses) {
    if (clause.first.raw === 'ENGLISH' && clause.first.next.raw === 'TEXT') return;
    const evidence = collectEvidence(clause.first, clause.end);
    isInForeignText = isForeign(evidence) || (isInForeignText && !isEnglish(evidence));
    if (isInForeignText) markClause(clause);
  }
}

function markEmbeddedForeignClauses(clauses: readonly Clause[]): void {
  for (const clause of clauses) {
    const evidence = collectEvidence(clause.first, clause.end);
    if (evidence.markerCount >= MIN_EMBEDDED_MARKER_COUNT && isForeign(evidence)) markClause(clause);
  }
}

/** Keeps text in another language as written: its words are not English contractions. */
export function markForeignText(clauses: readonly Clause[]): void {
  const first = clauses[0]?.first ?? BOUNDARY;
  if (markLabeledTranslation(clauses) || !hasForeignWords(first)) return;
  const evidence = collectEvidence(first, BOUNDARY);
  if (isForeign(evidence) || evidence.englishScore === 0) markAllButEnglishClauses(clauses);
  else markEmbeddedForeignClauses(clauses);
}
