import type { Clause } from '../clauses/clauses';
import type { LexemeForm } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { markSiteHeading } from './headings';
import {
  isAcronymOfPrecedingWords,
  isBracketed,
  isUnlisted,
  type NameContext,
  WAYPOINT_LENGTH,
} from './names';
import {
  classifyNameWord,
  isAbbreviationInName,
  isDivisionSuffix,
  isInnerParticle,
  isPlaceNoun,
  isVillagePrefix,
  markNameWords,
} from './nameWords';

const MAX_ENCLOSED_TOKEN_COUNT = 90;
/** This many words after a position say where it is, even if all are English. */
const MAX_ENGLISH_NAME_WORD_COUNT = 2;
/** Contractions that mean something else in an address: `KG` is the Malay for village. */
const ADDRESS_CONTRACTIONS = 'KG LDG ST MT';
const TERM_FORMS: readonly LexemeForm[] = ['contraction', 'acronym', 'literal'];

/** Lists the words after `opening` up to its closing mark, unless they include a verb, or a figure that does not end an address. */
function listEnclosedWords(opening: Token, { end }: Clause): Token[] | undefined {
  const closing = opening.raw === '(' ? ')' : opening.raw;
  const words: Token[] = [];
  let token = opening.next;
  for (let count = 0; token.raw !== closing || (closing !== ')' && isApostrophe(token)); count++) {
    if (token === end || count > MAX_ENCLOSED_TOKEN_COUNT) return undefined;
    const endsAddress = opening.previous.role === 'coordinate' && words.length > 2 && token.next.raw === ')';
    if (hasDigits(token) && !(endsAddress && token.raw.length <= 2)) return undefined;
    if (hasClass(token, WordClass.Auxiliary)) return undefined;
    if (token.shape === 'word' && token.role === 'pending') words.push(token);
    token = token.next;
  }
  return words;
}

function isApostrophe({ isAttached, next }: Token): boolean {
  return isAttached && next.isAttached && next.shape === 'word';
}

function isNameMember(word: Token, context: NameContext): boolean {
  if (word.raw.length === 1) return word.previous.raw === "'" && word.raw === 'S';
  if (isInnerParticle(word)) return true;
  if (isOneOf(word, 'AROUND EXCLUDING INCLUDING INSIDE NEXT OUTSIDE')) return false;
  if (word.lexeme.form === 'contraction') return isOneOf(word, ADDRESS_CONTRACTIONS);
  return !hasClass(word, WordClass.Function) && classifyNameWord(word, context) !== 'code';
}

/** A five-letter or shorter unlisted word may be a waypoint or an acronym, so it proves nothing. */
function provesName(word: Token, context: NameContext): boolean {
  const isLongOrKnown = !isUnlisted(word) || word.raw.length > WAYPOINT_LENGTH || isDivisionSuffix(word);
  return isLongOrKnown && classifyNameWord(word, context) === 'name';
}

/** An English word that is no usual part of a name, unlike `NORTH`, `HOSPITAL` or `LAKE`. */
function isOrdinaryWord(word: Token, context: NameContext): boolean {
  const isNamePart =
    isPlaceNoun(word) || hasClass(word, WordClass.Direction) || isOneOf(word, 'DISTRICT HOSPITAL PROVINCE');
  return !isNamePart && classifyNameWord(word, context) === 'english';
}

function isAddressLabel(word: Token): boolean {
  return isDivisionSuffix(word) || isVillagePrefix(word) || isOneOf(word, 'DISTRICT PROVINCE');
}

function isPlaceName(opening: Token, words: readonly Token[], context: NameContext): boolean {
  const followsPosition = opening.previous.role === 'coordinate';
  if (followsPosition && words.length <= MAX_ENGLISH_NAME_WORD_COUNT && !isVillagePrefix(opening.next))
    return words.every(({ lexeme }) => !TERM_FORMS.includes(lexeme.form));
  if (!words.some((word) => provesName(word, context) || (followsPosition && isAddressLabel(word))))
    return false;
  const englishCount = words.filter((word) => isOrdinaryWord(word, context)).length;
  const maxEnglishCount = (followsPosition ? 3 : 1) * (words.length - englishCount);
  return englishCount <= maxEnglishCount;
}

/** Whether `word` may be an acronym or a waypoint, which must keep its capitals. */
function isDoubtful(word: Token, context: NameContext): boolean {
  if (context.isRouteText && word.raw.length === WAYPOINT_LENGTH && isUnlisted(word)) return true;
  return (word.raw.length < 4 || isBracketed(word)) && classifyNameWord(word, context) === 'doubtful';
}

/** Marks the words between parentheses or quotes that hold a place name, such as `(SPITAL TONGUES, NEWCASTLE)`. */
export function markEnclosedName(opening: Token, clause: Clause, context: NameContext): void {
  if (hasClass(opening.next, WordClass.Function)) return;
  if (opening.next.shape === 'code' && context.locations[0]?.startsWith('FA')) markSiteHeading(opening);
  if (opening.raw !== '(' && (opening.isAttached || opening.next.next.raw === opening.raw)) return;
  const words = listEnclosedWords(opening, clause);
  if (!words || !isPlaceName(opening, words, context) || isAcronymOfPrecedingWords(opening)) return;
  const isAddress = words.some(isAddressLabel);
  // In an address, a syllable such as `RAI` is no glossary term.
  const members = words.filter(
    (word) => isNameMember(word, context) || (isAddress && isUnlisted(word) && !isAbbreviationInName(word)),
  );
  markNameWords(members, isAddress || !members.some((word) => isDoubtful(word, context)));
}
