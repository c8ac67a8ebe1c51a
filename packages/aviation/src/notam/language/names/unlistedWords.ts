import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, markVerbatim, type Token } from '../tokens';
import { isLocationCode } from './identifiers';
import { isBracketed, isNameLike, isQuoted, markName, type NameContext, WAYPOINT_LENGTH } from './names';
import { isPronounceable } from './nameWords';

const NAME_INTRODUCERS =
  'READ IDENTIFIER AT IN OF NEAR OVER FROM FM TO VIA BTN BETWEEN WI WITHIN ABM ABEAM AROUND DIRECT';
const NAME_CLASSES = WordClass.NameLabel | WordClass.Navaid | WordClass.PlaceNoun;
const QUANTITY_PATTERN = /^\d+(?:FT|M|MIN|HR)$/;

/** Returns the nearest token in `direction` that is not a separator within a name or a list of names. */
function findNeighbor(token: Token, direction: 'previous' | 'next'): Token {
  const neighbor = token[direction];
  return isOneOf(neighbor, `- / , : ' " ( ) AND OR`) ? neighbor[direction] : neighbor;
}

function followsNameContext(token: Token): boolean {
  const before = findNeighbor(token, 'previous');
  return (
    hasClass(before, NAME_CLASSES) ||
    before.role === 'name' ||
    before.previous.raw === 'ENR' ||
    before.role === 'coordinate' ||
    (before.role === 'identifier' && before.raw.length > 2)
  );
}

function precedesNameContext(token: Token): boolean {
  const after = findNeighbor(token, 'next');
  if (after.shape === 'code') return !QUANTITY_PATTERN.test(after.raw);
  const label = hasClass(after, WordClass.Numeral | WordClass.Direction) ? after.next : after;
  return (
    hasClass(label, NAME_CLASSES) || (isNameLike(after) && after.raw.length > 3 && isPronounceable(after.raw))
  );
}

function isBesideName(token: Token): boolean {
  return followsNameContext(token) || precedesNameContext(token) || isQuoted(token) || isBracketed(token);
}

function isShortIdentifier(token: Token): boolean {
  const { raw, previous, next } = token;
  const before = findNeighbor(token, 'previous');
  const after = findNeighbor(token, 'next');
  if (hasClass(before, WordClass.Navaid) || hasClass(after, WordClass.Navaid)) return true;
  const isJoined =
    (previous.isAttached && token.isAttached && isOneOf(previous, '- /')) ||
    (next.isAttached && next.next.isAttached && isOneOf(next, '- /'));
  if (isJoined && (hasDigits(before) || hasDigits(after) || before.role === 'identifier')) return true;
  if (raw.startsWith('I') && isOneOf(before, 'ILS LOC LLZ GP')) return true;
  const isFaaControlCenter = raw.length === 3 && raw[0] === 'Z';
  const isShownByContext =
    token.lexeme.form === 'glossary'
      ? isOneOf(previous, 'DCT IDENT ILS LOC') || isOneOf(next, 'DCT R')
      : isFaaControlCenter || isJoined || isBesideName(token);
  // The airport lookup is the slowest test.
  return isShownByContext || isLocationCode(token);
}

/** Decides whether an unlisted word outside a name is an identifier, a glossary term or unknown. It keeps its capitals. */
export function resolveUnlistedWord(token: Token, { isRouteText }: NameContext): void {
  const { raw, previous } = token;
  const isInGlossary = token.lexeme.form === 'glossary';
  const isIdentifier =
    raw.length < WAYPOINT_LENGTH
      ? isShortIdentifier(token)
      : !isInGlossary && raw.length === WAYPOINT_LENGTH && isRouteText;
  if (isIdentifier) markVerbatim(token, 'identifier');
  else if (isInGlossary) token.role = 'term';
  else if (raw.length < WAYPOINT_LENGTH || !(isBesideName(token) || isOneOf(previous, NAME_INTRODUCERS)))
    token.role = 'unknown';
  else if (raw.length > WAYPOINT_LENGTH && isPronounceable(raw)) markName(token, raw);
  else markVerbatim(token, 'identifier');
}
