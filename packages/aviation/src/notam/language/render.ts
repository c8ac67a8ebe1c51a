import { type Clause, skipListMarker } from './clauses/clauses';
import type { Lexeme } from './lexicon/lexicon';
import { WordClass } from './lexicon/wordClasses';
import { markEnclosedName } from './names/enclosedNames';
import { findNameRule, type NameRule } from './names/englishNames';
import { findIdentifierRule, type IdentifierRule, recordIdentifier } from './names/identifiers';
import { markNameRun } from './names/nameRuns';
import { isBearingOrigin, isListedName, markName, type NameContext } from './names/names';
import { resolveUnlistedWord } from './names/unlistedWords';
import { PHRASE_RULES, type PhraseRule, rewordBearing, rewordHeightRange } from './phrases/phrases';
import { formatUnit, renderCode, renderNumber } from './phrases/quantities';
import { type Reading, selectReading } from './senses/readings';
import { READINGS_BY_TERM } from './senses/senseRules';
import { markVerbatim, type Token, type TokenRole } from './tokens';

/** What the renderer needs of a spelling, decided once so that an ordinary word takes few comparisons. */
export interface WordRules {
  identifier: IdentifierRule | undefined;
  readings: readonly Reading[] | undefined;
  phrase: PhraseRule | undefined;
  name: NameRule | undefined;
  /** The role of a word or a term that has one reading. */
  fixedRole: TokenRole | undefined;
}

function findWordRules(lexeme: Lexeme): WordRules {
  const { raw, form, text, abbreviation } = lexeme;
  const readings = READINGS_BY_TERM[raw];
  const hasOneReading =
    !readings && text !== '' && (form === 'word' || form === 'contraction' || form === 'acronym');
  const role = abbreviation ? 'term' : 'text';
  return {
    identifier: findIdentifierRule(lexeme),
    readings,
    phrase: PHRASE_RULES[raw],
    name: findNameRule(raw),
    fixedRole: hasOneReading ? role : undefined,
  };
}

export function capitalize(text: string): string {
  const code = text.charCodeAt(0);
  return code >= 97 && code <= 122 ? String.fromCharCode(code - 32) + text.slice(1) : text;
}

function renderUnit(token: Token): boolean {
  const { previous, next } = token;
  if (previous.role === 'identifier' || token.gap === '\n') return false;
  const unit = formatUnit(token.raw, previous.raw);
  if (!unit || (token.raw === 'M' && next.raw === '-' && previous.raw.length < 3)) return false;
  token.gap = '';
  token.text = unit;
  token.role = 'text';
  return true;
}

/** Renders a word whose reading depends on its neighbours. */
function renderAmbiguousWord(token: Token, readings: WordRules['readings'], context: NameContext): void {
  const { form, text, abbreviation } = token.lexeme;
  const sense = readings && selectReading(readings, token);
  if (sense === undefined && (form === 'unlisted' || form === 'glossary')) {
    if (!markNameRun(token, context)) resolveUnlistedWord(token, context);
  } else if (sense === undefined && form === 'name') {
    if (!isListedName(token) || !markNameRun(token, context))
      markName(token, token.raw.length > 3 ? undefined : token.raw);
  } else {
    token.text = sense ?? text;
    const isOtherUse =
      sense?.length === token.raw.length && sense.toUpperCase() === token.raw && sense !== token.raw;
    token.role = abbreviation && !isOtherUse && token.text ? 'term' : 'text';
    if (form === 'literal' && sense === undefined) token.role = 'identifier';
    // An omitted word leaves one of the two spaces around it.
    if (!token.text) (token.next.gap === ' ' ? token.next : token).gap = '';
  }
}

function renderWord(
  token: Token,
  { identifier, readings, fixedRole }: WordRules,
  context: NameContext,
): void {
  if (token.previous.shape === 'number' && renderUnit(token)) return;
  if (identifier?.(token, context)) {
    if (isBearingOrigin(token)) token.gap = ' of ';
    recordIdentifier(token, context);
    markVerbatim(token, 'identifier');
  } else if (fixedRole) {
    token.text = token.lexeme.text;
    token.role = fixedRole;
  } else renderAmbiguousWord(token, readings, context);
}

/** Sets the text and the role of every token of `clause`. */
export function renderClause(clause: Clause, context: NameContext): void {
  for (let token = clause.first; token !== clause.end; token = token.next) {
    const { shape, raw, lexeme } = token;
    if (shape === 'word') {
      const rules = (lexeme.rules ??= findWordRules(lexeme));
      const { name, phrase } = rules;
      if (token.role === 'pending') renderWord(token, rules, context);
      if (name) name(token, context);
      if (token.classes & WordClass.Direction) rewordBearing(token);
      if (phrase && (token.role === 'term' || token.role === 'text')) phrase(token);
    } else if (token.role === 'pending') {
      if (shape === 'code') renderCode(token);
      else renderNumber(token);
    } else if (token.role === 'text') {
      if (raw === '-') rewordHeightRange(token);
      else if (raw === '(' || raw === "'") markEnclosedName(token, clause, context);
    }
  }
  const start = skipListMarker(clause);
  const isSkipped = start.shape === 'symbol' || start.text === '';
  const initial = isSkipped && start.next !== clause.end ? start.next : start;
  if (initial.shape === 'word') initial.text = capitalize(initial.text);
}
