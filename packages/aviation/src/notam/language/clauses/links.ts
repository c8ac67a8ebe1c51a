import { isOneOf, markVerbatim, type Token } from '../tokens';

const AIRWAY_PATTERN = /^(?:U?[A-Z]|RTE)\d{1,3}$/;

/** Whether `token`, which is `@` or has the class `Link`, shows that it is part of a web or mail address. */
export function isLinkMarker(token: Token): boolean {
  if (token.shape === 'symbol') return token.isAttached && token.raw === '@';
  if (isOneOf(token, 'WWW HTTP HTTPS')) return token.next.isAttached;
  return token.isAttached && token.previous.raw === '.' && token.previous.isAttached;
}

/** Whether the point `token` follows the airway of a route string such as `Y12.ABKOL..KXYZ`. */
export function isRoutePoint({ previous, next }: Token): boolean {
  const isChained = next.next.isAttached && next.next.next.isAttached && isOneOf(next.next, '. ..');
  return isChained && next.shape === 'word' && next.raw.length > 2 && AIRWAY_PATTERN.test(previous.raw);
}

/** Marks the address or the route string around `marker` and returns its last token. */
export function markLink(marker: Token): Token {
  const isRoute = marker.raw === '.';
  let first = marker;
  if (!isOneOf(marker, 'WWW HTTP HTTPS')) {
    while (first.isAttached && first.previous.raw !== ':') first = first.previous;
  }
  if (isRoute && first.lineBreakCount > 0) first.gap = '\n';
  let last = isRoute ? marker.next : marker;
  while (last.next.isAttached) last = last.next;
  while (last !== marker && isOneOf(last, '. , ) ;')) last = last.previous;
  for (let token = first; token !== last.next; token = token.next) {
    markVerbatim(token, isRoute ? 'identifier' : 'link');
    if (token !== first) token.gap = '';
  }
  return last;
}
