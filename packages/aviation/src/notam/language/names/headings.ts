import { type Clause, findToken } from '../clauses/clauses';
import { toTitleCase } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { PROCEDURE_LABELS } from '../phrases/faaKeywords';
import { isBearing } from '../senses/context';
import { BOUNDARY, hasClass, hasDigits, isOneOf, markVerbatim, type Token } from '../tokens';
import { isProcedureNumber, isUnlisted, markName } from './names';
import { isAbbreviationInName } from './nameWords';

const MAX_HEADING_LENGTH = 120;
const MAX_CANADIAN_HEADING_LENGTH = 80;
export const CANADIAN_CODE_PATTERN = /^C[A-Z]{2}\d$/;
const MAX_INITIALS_LENGTH = 3;
const HEADING_ACRONYMS = 'AFB DOD IL';
const SOUTHERN_LATITUDE_PATTERN = /^\d{6}(?:\.\d+)?S/;

function markHeadingWord(token: Token): void {
  if (isOneOf(token, 'OF AND AT')) return;
  if (token.raw === 'S' && token.previous.raw === "'") return markName(token, 's');
  const isAbbreviation =
    isOneOf(token, HEADING_ACRONYMS) ||
    (token.raw.length <= MAX_INITIALS_LENGTH && isAbbreviationInName(token));
  markName(token, isAbbreviation ? token.raw : undefined);
}

/** Returns the state that ends a heading such as `SALEM MUNI, SALEM, OR.` at `start`. */
function findHeadingEnd(start: Token, minCommaCount: number): Token | undefined {
  let commaCount = 0;
  for (let token = start; token !== BOUNDARY && token.offset < MAX_HEADING_LENGTH; token = token.next) {
    if (hasDigits(token) || hasClass(token, WordClass.RunwayLabel | WordClass.Navaid)) return undefined;
    if (token.raw === ',') commaCount++;
    const isState = token.previous.raw === ',' && (hasClass(token, WordClass.UsState) || token.raw === 'MP');
    if (isState && (token.next.raw.startsWith('.') || isProcedureNumber(token.next.next))) {
      return commaCount >= minCommaCount ? token : undefined;
    }
  }
  return undefined;
}

/** Marks the names in the heading of an FAA procedure notice, and returns the token after the heading. */
export function markProcedureHeading(first: Token): Token | undefined {
  if (first.next.raw === '..' || first.shape === 'symbol' || first.next.raw === 'SECURITY') return undefined;
  if (
    first.lexeme.form === 'contraction' &&
    !isOneOf(first, PROCEDURE_LABELS) &&
    !isOneOf(first.next, PROCEDURE_LABELS)
  )
    return undefined;
  const hasLocation =
    first.raw.length === 3 &&
    !isOneOf(first, PROCEDURE_LABELS) &&
    (first.lexeme.form !== 'name' || isOneOf(first.next, PROCEDURE_LABELS));
  const label =
    hasLocation && (isUnlisted(first) || isOneOf(first.next, PROCEDURE_LABELS)) ? first.next : first;
  const hasLabel = isOneOf(label, PROCEDURE_LABELS);
  const lastLabel = label.raw === 'SPECIAL' && isOneOf(label.next, PROCEDURE_LABELS) ? label.next : label;
  const start = hasLabel ? lastLabel.next : label;
  const state = findHeadingEnd(start, hasLabel ? 1 : 2);
  if (!state) return undefined;
  if (label !== first) markVerbatim(first, 'identifier');
  if (hasLabel) start.gap = ': ';
  else if (label !== first) start.gap = ' – ';
  for (let token = start; token !== state; token = token.next) {
    if (token.gap === '\n') token.gap = ' ';
    if (token.shape !== 'word') continue;
    const isExpanded =
      isOneOf(token, 'INTL NTL RGNL MUNI FLD EXEC MEML ARPT AFLD TRML INTCNTL') &&
      token.lexeme.form === 'contraction';
    if (isExpanded) markName(token, toTitleCase(token.lexeme.text.toUpperCase()));
    else markHeadingWord(token);
  }
  if (state.next.shape === 'symbol') return state.next.next;
  markVerbatim(state, 'identifier');
  state.next.gap = '\n';
  return state.next;
}

/** Returns the keyword of `NV..AIRSPACE RENO, NV..`, which opens an FAA flight restriction. */
export function findAirspaceHeading(first: Token): Token | undefined {
  let token = first.next.next.raw === '..' ? first.next : first;
  while (token.next.raw === '..' && token.raw.length === 2) token = token.next.next;
  return token.raw === 'AIRSPACE' && token.previous.raw === '..' ? token : undefined;
}

/** Marks the place name in the heading of an FAA flight restriction. */
export function markAirspaceHeading(first: Token): void {
  const keyword = findAirspaceHeading(first);
  if (!keyword) return;
  const comma = findToken(keyword, BOUNDARY, ({ raw, offset }) => raw === ',' || offset > MAX_HEADING_LENGTH);
  if (!comma || !hasClass(comma.next, WordClass.UsState)) return;
  for (let token = comma.previous; token !== keyword; token = token.previous) {
    if (token.shape !== 'word' || token.raw === 'OF' || isBearing(token)) break;
    markHeadingWord(token);
  }
}

/** Marks the site with which a South African NOTAM opens, up to the parenthesis `opening` of its position. */
export function markSiteHeading(opening: Token): void {
  if (opening.offset > MAX_HEADING_LENGTH || !SOUTHERN_LATITUDE_PATTERN.test(opening.next.raw)) return;
  const words: Token[] = [];
  for (let token = opening.previous; token !== BOUNDARY; token = token.previous) {
    const isProse = hasClass(token, WordClass.Function | WordClass.Geometry) && !isOneOf(token, 'AND OF');
    if (isProse || hasDigits(token) || isOneOf(token, '. :')) return;
    const { form } = token.lexeme;
    const isTerm = form === 'contraction' || form === 'acronym' || isAbbreviationInName(token);
    if (token.shape === 'word' && !isTerm) words.push(token);
  }
  words.forEach(markHeadingWord);
}

/** A Canadian NOTAM for a small aerodrome opens with a line of its identifier and name. */
export function isCanadianAerodromeLine({ first, end }: Pick<Clause, 'first' | 'end'>): boolean {
  return (
    first.previous === BOUNDARY &&
    end.gap === '\n' &&
    CANADIAN_CODE_PATTERN.test(first.raw) &&
    end.previous.raw !== '.'
  );
}

export function markCanadianAerodromeName(clause: Clause | undefined): void {
  if (clause?.first.shape !== 'code' || !CANADIAN_CODE_PATTERN.test(clause.first.raw)) return;
  const end = findToken(clause.first.next, BOUNDARY, (token) => token.lineBreakCount > 0);
  if (!end || end.previous.raw === '.' || end.offset > MAX_CANADIAN_HEADING_LENGTH) return;
  for (let token = clause.first.next; token !== end; token = token.next) {
    if (token.shape === 'word' && token.lexeme.form !== 'contraction') markHeadingWord(token);
  }
}
