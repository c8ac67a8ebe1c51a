import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, markVerbatim, type Token } from '../tokens';

/** Whether `token` shows that it is part of a web or mail address. */
export function isLinkMarker(token: Token): boolean {
  if (token.shape === 'symbol') return token.isAttached && token.raw === '@';
  if (!hasClass(token, WordClass.Link)) return false;
  if (isOneOf(token, 'WWW HTTP HTTPS')) return token.next.isAttached;
  return token.isAttached && token.previous.raw === '.' && token.previous.isAttached;
}

/** Marks the address around `marker` and returns its last token. */
export function markLink(marker: Token): Token {
  let first = marker;
  if (!isOneOf(marker, 'WWW HTTP HTTPS')) {
    while (first.isAttached && first.previous.raw !== ':') first = first.previous;
  }
  let last = marker;
  while (last.next.isAttached) last = last.next;
  while (last !== marker && isOneOf(last, '. , ) ;')) last = last.previous;
  for (let token = first; token !== last.next; token = token.next) {
    markVerbatim(token, 'link');
    if (token !== first) token.gap = '';
  }
  return last;
}
