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
