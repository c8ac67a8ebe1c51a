import { findWord } from '../../clauses/clauses';
import { toTitleCase } from '../../lexicon/lexicon';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { type Designator, joinDesignators, listDesignators, readDesignator } from './designators';
import { type Fact, findFact, findPosition, precedes } from './facts';
import { LIGHTS_OUT_TRAINING } from './keywords';
import { type AirspaceNotice, findNearby } from './notice';

/** Consonants only, or a Roman numeral. */
const UNPRONOUNCEABLE_PATTERN = /^(?:[^AEIOU]+|[IVX]+)$/;
const PUNCTUATION_PATTERN = /[(',/-]/;
const MAX_QUOTE_DISTANCE = 4;
const MAX_QUOTED_TOKEN_COUNT = 10;
const MAX_NAME_LENGTH = 60;
const MAX_LIST_INTRODUCTION_TOKEN_COUNT = 6;
const MAX_KIND_PHRASE_COUNT = 3;
const MAX_NAME_LABEL_COUNT = 2;
const SUBJECT_END_WORDS = 'WI WITHIN FOR DUE BOUNDED WILL EXC EXCEPT';

/** Words around the name of an area that the composed line says in its own way. */
const FILLER_WORDS =
  'AIRSPACE AREA AREAS ZONE ZONES THE FOLLOWING FLW IS ARE NEW TEMPO TEMPORARY COMPLETELY NOTAM';

function isNamePart(token: Token): boolean {
  if (token.role === 'coordinate' || token.role === 'time' || isOneOf(token, '. : ; AIP')) return false;
  if (token.lexeme.form === 'contraction' && token.role === 'term')
    return hasClass(token, WordClass.Direction);
  return (
    token.raw === 'AND' ||
    !hasClass(token, WordClass.Function | WordClass.Geometry | WordClass.Reference | WordClass.Navaid)
  );
}

/** A name is capitalised even where it is spelled like an English word, as in `HOG LOW MOA`. */
function formatNamePart(token: Token): string {
  const { raw, role, text } = token;
  if (raw === 'AND') return 'and';
  const precedesTown = text.endsWith(' of') || (token.previous.raw === '-' && token.next.role === 'name');
  if (precedesTown && hasClass(token, WordClass.Direction)) return `${text.replace(' of', '')} of`;
  if (raw.length <= 2 && !isOneOf(token, 'DE DU DI DA LA LE EL EN')) return raw;
  if (role === 'name' && text !== raw) return text;
  const isEnclosed = token.previous.raw === '(' && token.next.raw === ')';
  const isCode = raw.length <= 4 && (role === 'term' || isEnclosed || UNPRONOUNCEABLE_PATTERN.test(raw));
  return hasDigits(token) || isCode ? raw : toTitleCase(raw);
}

/**
 * Returns the designators and names from `first` up to but excluding `end`, without the phrases `kinds`.
 * Returns undefined when the tokens hold more than a name.
 */
function readAreaName(first: Token, end: Token, kinds: readonly Fact[]): string | undefined {
  let name = '';
  for (let token = first; token !== BOUNDARY && precedes(token, end);) {
    const kind = kinds.find((fact) => fact.first === token);
    const designator = readDesignator(token);
    const isArticle = token === first && token.raw === 'A';
    if ((designator ?? !kind) && !isArticle && !isOneOf(token, FILLER_WORDS)) {
      if ((!designator && !isNamePart(token)) || name.length > MAX_NAME_LENGTH) return undefined;
      name += (token.isAttached ? '' : ' ') + (designator?.text ?? formatNamePart(token));
    }
    token = (designator ?? kind)?.end ?? token.next;
  }
  if (!PUNCTUATION_PATTERN.test(name)) return name.trim();
  return name
    .replace(/\((?:TRA|'?\s*'?)\)|''/g, '')
    .replace(/ ?- ?(?=(?:north|south|east|west)\S* of)/, ', ')
    .replace(/(\w) \/ ?([^/]*[^/ ]) ?\/$/, '$1 ($2)')
    .replace(/^[\s,/-]+|[\s,/-]+$/g, '')
    .replace(/\s+/g, ' ')
    .replace('( ', '(');
}

/** Returns the name of `ZIT 'SAINT ROCH'`, whose quotation opens a few tokens from `first` on. */
export function findQuotedName(first: Token): string | undefined {
  const opening = findNearby(first, MAX_QUOTE_DISTANCE, (token) => token.raw === "'" && !token.isAttached);
  // The apostrophe of `D'AZUR` does not close the quotation.
  const isClosing = ({ raw, next }: Token): boolean =>
    raw === "'" && !(next.isAttached && next.shape === 'word');
  const closing = opening && findNearby(opening.next, MAX_QUOTED_TOKEN_COUNT, isClosing);
  if (!closing) return undefined;
  let name = '';
  for (let token = opening.next; token !== closing; token = token.next) {
    name += (token.isAttached ? '' : ' ') + formatNamePart(token);
  }
  return `'${name.trim()}'`;
}

/** Returns the name of `RESERVED AREA (SALEM):`, where `opening` is the parenthesis. */
function readEnclosedName(opening: Token): string | undefined {
  const closing =
    opening.raw === '(' && findNearby(opening, MAX_QUOTED_TOKEN_COUNT, ({ raw }) => raw === ')');
  return closing && closing.next.raw === ':' ? readAreaName(opening.next, closing, []) : undefined;
}

/** Lists the areas of `DANGER AREAS ACT: EGD1A, EGD1B`, which are named after their state. */
function listLaterDesignators(state: Fact | undefined): Designator[] {
  const isIntroduction = (token: Token): boolean =>
    token.shape === 'symbol' || isOneOf(token, 'AS FLW FOLLOWS AREA AREAS ZONE');
  const first =
    state && findNearby(state.end, MAX_LIST_INTRODUCTION_TOKEN_COUNT, (token) => !isIntroduction(token));
  const designator = first && readDesignator(first);
  if (!designator) return [];
  const prefix = designator.text.slice(0, designator.text.search(/\d/));
  return listDesignators(first, BOUNDARY).filter(({ text }) => text.startsWith(prefix));
}

/** Returns the token at which the subject of the opening statement ends at the latest. */
function findSubjectEnd(notice: AirspaceNotice, state: Fact | undefined): Token {
  const { start, isForeign } = notice;
  const stateStart = state && state.first !== start ? state.first : notice.end;
  const position = findPosition(notice, stateStart);
  const end = position && position.offset > start.offset ? position : stateStart;
  return isForeign ? end : (findWord(start.next, SUBJECT_END_WORDS, end) ?? end);
}

/** Skips the words before a kind that a designator follows, and the FAA's phrase for night training. */
function findNameStart({ start, facts }: AirspaceNotice): Token {
  const fact = facts[0];
  if (fact?.label === LIGHTS_OUT_TRAINING) return fact.end;
  return fact?.type === 'area' && readDesignator(fact.end) ? fact.first : start;
}

/** Returns the name that the author gives the area, when nothing else stands before the state. */
function readStatedName(notice: AirspaceNotice, state: Fact, hasDesignator: boolean): string | undefined {
  const { facts, isForeign } = notice;
  const isDescribed = state.label === 'changed' || findFact(facts, 'activity', state.first) !== undefined;
  if (isForeign || (hasDesignator && isDescribed)) return undefined;
  const kinds = facts.filter(({ type }) => type === 'area').slice(0, MAX_KIND_PHRASE_COUNT);
  return readAreaName(findNameStart(notice), state.first, kinds);
}

/** Joins the values of the lines `IDENTIFICATION XX P1` and `NAME: SALEM`, unless the text names several areas. */
function readLabelledName({ cues }: AirspaceNotice): string {
  const labels = cues.filter(
    ({ label, end }) => label === 'areaName' && (end.raw === ':' || readDesignator(end)),
  );
  if (labels.length > MAX_NAME_LABEL_COUNT || labels[0]?.first.raw === labels[1]?.first.raw) return '';
  const names = labels.map(({ end }) => {
    const first = end.raw === ':' ? end.next : end;
    const lineEnd = findNearby(
      first.next,
      MAX_QUOTED_TOKEN_COUNT,
      (token) => token === BOUNDARY || token.lineBreakCount > 0,
    );
    return lineEnd && readAreaName(first, lineEnd, []);
  });
  return names.filter(Boolean).join(' ');
}

function findCommonKind(designators: readonly Designator[]): string | undefined {
  const kind = designators[0]?.kind;
  return designators.every((designator) => designator.kind === kind) ? kind : undefined;
}

/** Returns the kind and the name of the area, as in `danger area EGD1 Salem`. */
export function describeAreaSubject(
  notice: AirspaceNotice,
  area: Fact | undefined,
  state: Fact | undefined,
): string | undefined {
  const subjectEnd = findSubjectEnd(notice, state);
  const earlier = listDesignators(notice.start, subjectEnd);
  const later = earlier.length > 0 ? [] : listLaterDesignators(state);
  const designators = earlier.length > 0 ? earlier : later;
  if (!area && designators.length === 0) return notice.isForeign ? notice.codedKind : undefined;
  const kind = area?.label ?? findCommonKind(designators) ?? notice.codedKind ?? 'area';
  // `TSA2A (XXTSA2A)` is one area.
  const hasSecondArea = designators.slice(1).some(({ text }) => !text.endsWith(designators[0]?.text ?? ''));
  const isPlural = designators.length > 0 ? hasSecondArea : area?.end.previous.raw === 'AREAS';
  const isNamedBeforeState = subjectEnd === state?.first && later.length === 0;
  const statedName = isNamedBeforeState ? readStatedName(notice, state, earlier.length > 0) : undefined;
  const quotedName =
    area && designators.length === 0 ? (findQuotedName(area.end) ?? readEnclosedName(area.end)) : undefined;
  const name =
    (statedName ?? quotedName ?? joinDesignators(designators)) || (isPlural ? '' : readLabelledName(notice));
  return `${kind}${isPlural ? 's' : ''} ${name}`.trimEnd();
}
