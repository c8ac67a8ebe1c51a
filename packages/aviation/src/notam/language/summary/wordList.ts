import { BOUNDARY, type Token } from '../tokens';

const SEPARATORS = '.,;:-';

/** A token that a summary keeps, with its text there and the space before it. */
export interface Word {
  token: Token;
  text: string;
}

export function getLastToken(words: readonly Word[]): Token {
  return words[words.length - 1]?.token ?? BOUNDARY;
}

export function isSeparator({ shape, text }: Token): boolean {
  return shape === 'symbol' && SEPARATORS.includes(text.charAt(0));
}

export function removeTrailing(words: Word[], isRemoved: (token: Token) => boolean): void {
  while (words.length > 0 && isRemoved(getLastToken(words))) words.pop();
}
