import type { Token } from '../tokens';

/** Adds the small words and punctuation that the telegraphic style leaves out around `token`. */
export type PhraseRule = (token: Token) => void;

export function omit(token: Token): void {
  token.gap = token.text = '';
  token.role = 'text';
}

/** Puts `gap` before `token`, unless the layout has already set a gap other than a space. */
export function replaceSpace(token: Token, gap: string): void {
  if (token.gap === ' ') token.gap = gap;
}

/** Returns the table entries that give `rule` to each of the space-separated `keywords`. */
export function mapKeywords(keywords: string, rule: PhraseRule): Record<string, PhraseRule> {
  return Object.fromEntries(keywords.split(' ').map((keyword) => [keyword, rule]));
}
