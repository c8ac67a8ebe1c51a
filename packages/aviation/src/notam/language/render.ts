import { type Clause, skipListMarker } from './clauses';
import { markEnclosedName } from './enclosedNames';
import {
  isBearingOrigin,
  isCertainIdentifier,
  isPartOfName,
  markName,
  type NameContext,
  resolveUnlistedWord,
} from './names';
import { PHRASE_RULES, type PhraseRule, rewordFaaKeyword } from './phrases';
import { formatUnit, renderCode, renderNumber } from './quantities';
import { SENSE_RULES } from './senseRules';
import type { SenseRule } from './senses';
import { BOUNDARY, markVerbatim, type Token } from './tokens';
import type { TextSegment } from './types';

let phraseRules: Map<string, PhraseRule> | undefined;
let senseRules: Map<string, SenseRule> | undefined;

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

function renderWord(token: Token, context: NameContext): void {
  if (token.previous.shape === 'number' && renderUnit(token)) return;
  if (isCertainIdentifier(token, context)) {
    if (isBearingOrigin(token)) token.gap = ' of ';
    markVerbatim(token, 'identifier');
    return;
  }
  const { form, text, abbreviation } = token.lexeme;
  senseRules ??= new Map(Object.entries(SENSE_RULES));
  const sense = senseRules.get(token.raw)?.(token);
  if (sense === undefined && (form === 'unlisted' || form === 'glossary')) {
    resolveUnlistedWord(token, context);
  } else if (form === 'name' || (form === 'word' && isPartOfName(token))) {
    markName(token);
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

/** Sets the text and the role of every token of `clause`. */
export function renderClause(clause: Clause, context: NameContext): void {
  phraseRules ??= new Map(Object.entries(PHRASE_RULES));
  for (let token = clause.first; token !== clause.end; token = token.next) {
    if (token.role !== 'pending') {
      if (token.role === 'text' && (token.raw === '(' || token.raw === "'")) markEnclosedName(token, clause);
    } else if (token.shape === 'word') renderWord(token, context);
    else if (token.shape === 'code') renderCode(token);
    else renderNumber(token);
    if (token.shape === 'number' || token.shape === 'code') continue;
    if (token.role === 'term' || token.role === 'text') phraseRules.get(token.raw)?.(token);
  }
  const start = skipListMarker(clause);
  if (start.offset === 0) rewordFaaKeyword(start.role === 'identifier' ? start.next : start);
  const isSkipped = start.shape === 'symbol' || start.text === '';
  const initial = isSkipped && start.next !== clause.end ? start.next : start;
  if (initial.shape === 'word') initial.text = capitalize(initial.text);
}

/** A name or an identifier that the context proved once is known wherever else it occurs in the notice. */
export function resolveRepeatedNames(first: Token): void {
  const provenTokens = new Map<string, Token>();
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.role === 'name' || token.role === 'identifier') provenTokens.set(token.raw, token);
  }
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.role !== 'unknown') continue;
    const { role, text } = provenTokens.get(token.raw) ?? token;
    token.role = role;
    token.text = text;
  }
}

/** Joins the rendered tokens into segments. */
export function buildSegments(first: Token): TextSegment[] {
  const segments: TextSegment[] = [];
  let pendingText = '';
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const { role, text } = token;
    pendingText += token.gap;
    if (role !== 'term' && role !== 'unknown') {
      pendingText += text;
      continue;
    }
    if (pendingText) segments.push({ kind: 'text', text: pendingText });
    pendingText = '';
    const abbreviation = role === 'term' ? token.lexeme.abbreviation : undefined;
    segments.push(abbreviation ? { kind: 'term', text, abbreviation } : { kind: 'unknown', text });
  }
  if (pendingText) segments.push({ kind: 'text', text: pendingText });
  return segments;
}
