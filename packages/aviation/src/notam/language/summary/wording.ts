import { BOUNDARY, type Token } from '../tokens';
import { EXCEPTION_SUFFIX } from './suffixes';
import { getRunningText } from './words';

/** A label that applies when its pattern matches the source text. */
export type LabelRule = readonly [label: string, pattern: RegExp];

/** Joins the source text of the tokens on one line, with a space between a label and its number: `RWY 09`. */
export function joinSource(first: Token, end: Token = BOUNDARY): string {
  let text = '';
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    const isAttached = token.isAttached && (token.shape === 'symbol' || token.previous.shape === 'symbol');
    text += isAttached || token === first ? token.raw : ` ${token.raw}`;
  }
  return text;
}

/** Joins the plain text of the tokens on one line. */
export function joinText(first: Token, end: Token): string {
  let text = '';
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    text += text ? getRunningText(token) : token.text;
  }
  return text;
}

/** Returns `A`, `A and B` or `A, B and C`. */
export function joinList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function hasBalancedParentheses(text: string): boolean {
  return text.split('(').length === text.split(')').length;
}

export function removeDuplicates(items: readonly string[]): string[] {
  return items.length < 2 ? items.slice() : Array.from(new Set(items));
}

/** Lists the distinct matches of the global `pattern`. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return removeDuplicates(text.match(pattern) ?? []);
}

export function listLabels(text: string, rules: readonly LabelRule[]): string[] {
  return rules.filter(([, pattern]) => pattern.test(text)).map(([label]) => label);
}

export function findLabel(text: string, rules: readonly LabelRule[]): string | undefined {
  return rules.find(([, pattern]) => pattern.test(text))?.[0];
}

// The look-ahead `(?=[A-Z])` skips the alternatives at each word end, which is faster on Hermes.
export const CHANGE_PATTERN =
  /\b(?=[A-Z])(?:CHANGE[DS]?|CHG|AMEND\w*|AMD|MODIF\w+|READS?|LIRE|INSTEAD|RPLCD?|REPLACED?|RENAMED|REVISED|CORRECT(?:ED|IONS?)?|INCREASED?|INCR|RAISED|UPDATED?|ADD(?:ED)?|INSERT|DELETE|REMOVE|SAYS?|ADJUST\w*)\b/;
export const OUTAGE_PATTERN =
  /\b(?=[A-Z])(?:NOT? (?:AVBL|AVAILABLE|AUTH\w*|USABLE|USE|TO BE USED)|U\/S|(?<!-)NA|SUSPEND\w+|WITHDRAWN|UNUSABLE|UNAVAILABLE|UNSERVICEABLE|PROHIBITED|FORBIDDEN|CLSD|CLOSED)\b/;

export function describeExceptions(text: string): string {
  const mayExcept = text.includes('EXC') || text.includes('UNLESS');
  return mayExcept && /\b(?:EXC|EXCEPT|UNLESS)\b/.test(text) ? EXCEPTION_SUFFIX : '';
}
