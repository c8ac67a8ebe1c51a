import { toTitleCase } from '../../lexicon/lexicon';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { joinList } from '../wording';
import { type Fact, findFact, findPosition, precedes } from './facts';
import { LIGHTS_OUT_TRAINING } from './keywords';
import { type AirspaceNotice, findNearby, findWord } from './notice';

/** `EGD009B`, `LF-R68`, `SBR 245`, `EN D354`, `OP/R-126`, `W110` or `TRA 38Z`: the first group is the kind. */
const DESIGNATOR_PATTERN =
  /^(?:[A-Z]{2}[-/ ]?(?=[RDPT]))?(TRA|TSA|TR|TS|AR(?=\d{3})|[RDP]|[WM](?! ))[- ]?\d{1,4}(?:[A-Z][A-Z\d]{0,5})?(?:[/-][A-Z]\d?\b)?(?![A-Z\d.]\w)/;
/** Contractions that look like a country prefix and a kind, as in `SUP 12`. */
const OTHER_LABELS = 'SUP AIP AMD ENR ARP APR MAR SEP TWR CTR FIR UIR VOR APP DEP ARR VFR IFR THR WED RAD';
/** Consonants only, or a Roman numeral. */
const UNPRONOUNCEABLE_PATTERN = /^(?:[^AEIOU]+|[IVX]+)$/;
const PUNCTUATION_PATTERN = /[(',/-]/;
const PART_PATTERN = /^[A-L]\d?$/;
const MAX_DESIGNATOR_TOKEN_COUNT = 7;
/** The number of `OP/R-126` is the fourth token after the first. */
const MAX_NUMBER_DISTANCE = 4;
const MAX_DESIGNATOR_PREFIX_LENGTH = 5;
const MAX_PART_COUNT = 12;
const MAX_LISTED_COUNT = 4;
const MAX_QUOTE_DISTANCE = 4;
const MAX_QUOTED_TOKEN_COUNT = 10;
const MAX_NAME_LENGTH = 60;
const MAX_LIST_INTRODUCTION_TOKEN_COUNT = 6;
const MAX_KIND_PHRASE_COUNT = 3;
const MAX_NAME_LABEL_COUNT = 2;
const SUBJECT_END_WORDS = 'WI WITHIN FOR DUE BOUNDED WILL EXC EXCEPT';

const KINDS_BY_LETTERS: Readonly<Record<string, string>> = {
  R: 'restricted area',
  D: 'danger area',
  P: 'prohibited area',
  AR: 'air refuelling track',
  W: 'warning area',
  TR: 'temporary reserved area',
  TRA: 'temporary reserved area',
  TS: 'temporary segregated area',
  TSA: 'temporary segregated area',
};

/** Words around the name of an area that the composed line says in its own way. */
const FILLER_WORDS = 'AIRSPACE AREA AREAS ZONE ZONES THE FOLLOWING FLW IS ARE NEW TEMPO TEMPORARY COMPLETELY';

interface Designator {
  text: string;
  kind: string | undefined;
  end: Token;
}

function canStartDesignator(token: Token): boolean {
  if (token.shape !== 'word' && token.shape !== 'code') return false;
  if (token.isAttached && !isOneOf(token.previous, "( ' , - :")) return false;
  if (token.shape === 'code') return token.role !== 'coordinate';
  if (token.raw.length > MAX_DESIGNATOR_PREFIX_LENGTH) return false;
  const hasNumber = findNearby(token.next, MAX_NUMBER_DISTANCE, hasDigits) !== undefined;
  return hasNumber && !hasClass(token, WordClass.Function) && !isOneOf(token, OTHER_LABELS);
}

/** Returns the next letter of `R68 A, B AND C`, which names the parts of an area. */
function findPart(token: Token): Token | undefined {
  const part = isOneOf(token, ', / AND ET') ? token.next : token;
  const isElision = part.next.raw === "'" && part.next.isAttached;
  return part.raw.length <= 2 && PART_PATTERN.test(part.raw) && part.lineBreakCount === 0 && !isElision
    ? part
    : undefined;
}

/** Reads the area designator that starts at `first`. */
export function readDesignator(first: Token): Designator | undefined {
  if (!canStartDesignator(first)) return undefined;
  let source = first.raw;
  let token = first.next;
  for (let count = 1; count < MAX_DESIGNATOR_TOKEN_COUNT; count++, token = token.next) {
    source += (token.isAttached ? '' : ' ') + token.raw;
  }
  const match = DESIGNATOR_PATTERN.exec(source);
  if (!match) return undefined;
  const text = match[0];
  let end = first;
  for (let remaining = text.replaceAll(' ', '').length; remaining > 0; end = end.next)
    remaining -= end.raw.length;
  const parts: string[] = [];
  for (let part = findPart(end); part && parts.length < MAX_PART_COUNT; part = findPart(end)) {
    parts.push(part.raw);
    end = part.next;
  }
  return {
    text: parts.length > 0 ? `${text} ${parts.join('/')}` : text,
    kind: KINDS_BY_LETTERS[match[1] ?? ''],
    end,
  };
}

/** Lists the distinct designators from `first` up to but excluding `end`. */
export function listDesignators(first: Token, end: Token): Designator[] {
  const designators = new Map<string, Designator>();
  for (let token = first; token !== BOUNDARY && precedes(token, end);) {
    const designator = readDesignator(token);
    if (designator) designators.set(designator.text, designator);
    token = designator ? designator.end : token.next;
  }
  return [...designators.values()];
}

export function joinDesignators(designators: readonly Designator[]): string {
  const texts = designators.map(({ text }) => text);
  return joinList(
    texts.length > MAX_LISTED_COUNT ? [...texts.slice(0, MAX_LISTED_COUNT - 1), 'others'] : texts,
  );
}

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
  const isPlural = designators.length > 0 ? designators.length > 1 : area?.end.previous.raw === 'AREAS';
  const isNamedBeforeState = subjectEnd === state?.first && later.length === 0;
  const statedName = isNamedBeforeState ? readStatedName(notice, state, earlier.length > 0) : undefined;
  const quotedName = area && designators.length === 0 ? findQuotedName(area.end) : undefined;
  const name =
    (statedName ?? quotedName ?? joinDesignators(designators)) || (isPlural ? '' : readLabelledName(notice));
  return `${kind}${isPlural ? 's' : ''} ${name}`.trimEnd();
}
