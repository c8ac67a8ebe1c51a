import { findToken, findWord } from '../../clauses/clauses';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import type { SummarySource } from '../types';
import { findCue, precedes } from './facts';
import type { AirspaceNotice } from './notice';

const LOCATION_PATTERN = /^U[A-Z]{3}$/;

/** The notice that another one quotes, and the indicator of the aerodrome or region that it is about. */
interface EnclosedNotice {
  location: string;
  source: SummarySource;
}

function isLocationLabel({ raw, previous }: Token): boolean {
  return isOneOf(previous, ': AERODROME') && LOCATION_PATTERN.test(raw);
}

/**
 * Reads the Russian notice about Ukraine that follows a disclaimer, between `QUOTE` and `UNQUOTE`. Unlinks the tokens
 * from `UNQUOTE` on, because a quotation runs to the end of the text.
 */
export function readEnclosedNotice(
  source: SummarySource,
  notice: AirspaceNotice,
): EnclosedNotice | undefined {
  const opening = findCue(notice, 'quotation');
  if (!opening || !findWord(source.first, 'RUSSIAN', opening) || !findWord(opening, 'SAFETY AERODROME'))
    return undefined;
  const end = findWord(opening, 'UNQUOTE') ?? BOUNDARY;
  const location = findToken(opening, end, isLocationLabel);
  const first =
    location &&
    findToken(
      location.next,
      end,
      ({ raw, lineBreakCount }) => raw !== 'QUOTE' && (raw !== 'AD' || lineBreakCount > 0),
    );
  if (!first) return undefined;
  const clauses = source.clauses
    .filter((clause) => precedes(first, clause.end) && precedes(clause.first, end))
    .map((clause) => ({
      ...clause,
      first: precedes(clause.first, first) ? first : clause.first,
      end: precedes(clause.end, end) ? clause.end : BOUNDARY,
    }));
  if (end !== BOUNDARY) end.previous.next = BOUNDARY;
  return { location: location.raw, source: { ...source, first, clauses } };
}
