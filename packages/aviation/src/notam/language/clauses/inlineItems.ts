import type { Token } from '../tokens';
import type { Layout } from './lineBreaks';
import { EdgeWeight, getEndWeight } from './lineEdges';
import { continuesLine, isFieldRow } from './lineShapes';
import { findListMarkerEnd, isFirstMarker, isNextMarker } from './listMarkers';

/** Whether the dash `token` opens an item in `CRANE: -HEIGHT: 90FT -LIGHTING: NIL`, a list that lost its line breaks. */
function isInlineBullet({ isAttached, previous, next }: Token, layout: Layout): boolean {
  if (isAttached || next.shape !== 'word' || !continuesLine(next)) return false;
  const opensField = next.isAttached && next.next.raw === ':' && continuesLine(next.next.next);
  if (previous.raw === ':' || opensField) return true;
  const { lastBullet, rowFirst } = layout;
  if (!lastBullet) return false;
  const repeatsItem = next.raw === lastBullet.next.raw && next.lexeme.form !== 'unlisted';
  if (rowFirst.raw === '-') return repeatsItem && next.isAttached;
  if (repeatsItem || next.isAttached || previous.raw === ',') return true;
  return lastBullet.lineBreakCount === 0 && isFieldRow(next);
}

/** Whether a list item starts at `token` in the middle of a line, as the `2.` of `1. TWY A CLSD 2. TWY B CLSD` does. */
export function startsInlineItem(token: Token, isAfterSentence: boolean, layout: Layout): boolean {
  const { previous } = token;
  if (token.shape === 'symbol' && token.raw !== '(')
    return token.raw === '-' && (isAfterSentence || isInlineBullet(token, layout));
  const markerEnd = findListMarkerEnd(token);
  if (!markerEnd || markerEnd.next.lineBreakCount > 0 || previous.raw === '(') return false;
  // The `2)` of `(SEE ITEM 2)`.
  if (layout.parenthesisDepth > 0 && markerEnd.raw === ')' && token.raw !== '(') return false;
  if (isAfterSentence) return true;
  if (markerEnd.raw === '-' || markerEnd.raw === '/') return false;
  const isAfterLabel = previous.raw === ':' || (previous.raw === '/' && previous.previous.raw === 'RMK');
  if (isAfterLabel) return isFirstMarker(token) && (token.shape !== 'word' || !token.isAttached);
  if (token.isAttached || markerEnd.next.shape === 'symbol' || !isNextMarker(token, layout.listOrdinals))
    return false;
  return previous.raw === ',' || previous.raw === 'BELOW' || getEndWeight(previous) >= EdgeWeight.Neutral;
}
