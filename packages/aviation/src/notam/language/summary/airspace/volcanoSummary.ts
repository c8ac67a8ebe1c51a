import { findToken, findWord } from '../../clauses/clauses';
import { toTitleCase } from '../../lexicon/lexicon';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { findFact } from './facts';
import { VOLCANIC_ACTIVITY } from './keywords';
import type { AirspaceNotice } from './notice';

function isName(token: Token): boolean {
  return (
    token.shape === 'word' &&
    (token.role === 'name' || token.lexeme.form === 'unlisted') &&
    token.raw.length > 3
  );
}

/** Returns the name on either side of `VOLCANO`, when it is one word. */
function findVolcanoName(start: Token, end: Token): string | undefined {
  const label = findWord(start, 'VOLCANO VOLCAN', end);
  if (!label) return undefined;
  const { previous, next } = label;
  if (isName(previous)) return isName(previous.previous) ? undefined : toTitleCase(previous.raw);
  return isName(next) && !isName(next.next) ? toTitleCase(next.raw) : undefined;
}

/** Returns the aviation colour code, unless the text names several, as in a change from one to another. */
function findColourCode(start: Token): string | undefined {
  const isColour = (token: Token): boolean => isOneOf(token, 'GREEN YELLOW ORANGE RED');
  const label = findWord(start, 'COLOUR COLOR');
  const colour = label && findToken(label, BOUNDARY, isColour);
  const hasOther =
    colour && findToken(start, BOUNDARY, (token) => isColour(token) && token.raw !== colour.raw);
  return hasOther ? undefined : colour?.raw.toLowerCase();
}

export function summarizeVolcano({ start, end, facts, qSubject }: AirspaceNotice): string | undefined {
  if (qSubject !== 'WW' && findFact(facts, 'activity', end)?.label !== VOLCANIC_ACTIVITY) return undefined;
  const isAsh = start.raw === 'VA' || (start.raw === 'VOLCANIC' && start.next.raw === 'ASH');
  const name = findVolcanoName(start, end);
  const colour = findColourCode(start);
  const subject = isAsh ? 'volcanic ash advisory' : 'volcanic activity advisory';
  return `${subject}${name ? ` for ${name}` : ''}${colour ? `, colour code ${colour}` : ''}`;
}
