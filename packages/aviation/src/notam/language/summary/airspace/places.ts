import { findToken, findWord } from '../../clauses/clauses';
import { toTitleCase } from '../../lexicon/lexicon';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { findQuotedName } from './areaName';
import { readDesignator } from './designators';
import { type AirspaceNotice, findNearby } from './notice';

const MAX_PLACE_TOKEN_COUNT = 10;
const MAX_AIRSPACE_NAME_TOKEN_COUNT = 4;
const MAX_IDENTIFIER_LENGTH = 4;
const NAME_PARTICLES = 'DE DEL DA DO DI LA LAS LE LES LOS EL SAN IN';

/** A word that the lexicon lacks is a name here, because it stands where the text names a place. */
function isProperName({ role, shape, raw, lexeme }: Token): boolean {
  return (
    role === 'name' ||
    (shape === 'word' &&
      raw.length > MAX_IDENTIFIER_LENGTH &&
      (lexeme.form === 'unlisted' || lexeme.form === 'name'))
  );
}

function isPlacePart(token: Token): boolean {
  if (token.shape !== 'word') return isOneOf(token, ", - / '");
  if (isProperName(token) || isOneOf(token, NAME_PARTICLES)) return true;
  if (hasClass(token, WordClass.Function)) return isOneOf(token, 'IN OF AND');
  return token.role === 'text' && token.lexeme.form === 'word' && !hasClass(token, WordClass.Geometry);
}

/** Capitalises a word of a place name. Identifiers and words of two letters keep their capitals. */
function formatPlacePart(token: Token): string {
  const { raw, role, shape, text } = token;
  if (shape !== 'word' || role === 'term' || hasClass(token, WordClass.Function)) return text;
  if (isOneOf(token, NAME_PARTICLES) && text === raw) return toTitleCase(raw);
  const isIdentifier = text === raw && role !== 'name' && raw.length <= MAX_IDENTIFIER_LENGTH;
  if (text === raw) return isIdentifier || raw.length <= 2 ? raw : toTitleCase(raw);
  return role === 'name' ? text : toTitleCase(raw);
}

/** Joins the tokens of a place name, in which ordinary words such as `STADIUM` are capitalised too. */
export function joinPlaceName(first: Token, end: Token): string {
  let name = '';
  for (let token = first; token !== end; token = token.next) {
    const isJoined = isOneOf(token.previous, '- /') ? token.previous.isAttached : token.gap === '';
    name += (name === '' || isJoined ? '' : ' ') + formatPlacePart(token);
  }
  return name;
}

/** Returns the place name from `first` on, when it has a proper name and `isEnd` holds for the token after it. */
function readPlaceName(first: Token, isEnd: (token: Token) => boolean): string | undefined {
  const end = findNearby(first, MAX_PLACE_TOKEN_COUNT, (token) => isEnd(token) || !isPlacePart(token));
  if (!end || !isEnd(end) || first.shape !== 'word' || hasClass(first, WordClass.Function)) return undefined;
  const isProper = findToken(first, end, isProperName) && !hasClass(end.previous, WordClass.Function);
  const isIdentifier =
    first.next === end && first.raw.length <= MAX_IDENTIFIER_LENGTH && first.lexeme.form !== 'name';
  return isProper && !isIdentifier ? joinPlaceName(first, end.raw === 'AD' ? end.next : end) : undefined;
}

function endsTrailingName(token: Token): boolean {
  return token === BOUNDARY || token.gap === '\n' || isOneOf(token, '. ( RMK');
}

/** Reads `(SALEM)`, `/SALEM/` or `SALEM` at `first`. */
export function readLabel(first: Token): string | undefined {
  if (first.raw === '(')
    return readPlaceName(first.next, ({ raw, next }) => raw === ')' || (raw === '.' && next.raw === ')'));
  if (first.raw === '/') return readPlaceName(first.next, ({ raw }) => raw === '/');
  const end = findNearby(first, MAX_PLACE_TOKEN_COUNT, endsTrailingName);
  const isProper =
    end &&
    !findToken(
      first,
      end,
      (token) => token.shape === 'word' && !isProperName(token) && !isOneOf(token, NAME_PARTICLES),
    );
  return isProper ? readPlaceName(first, endsTrailingName) : undefined;
}

/** Returns the name that labels the positions of the text, unless a further position follows it. */
function findPositionLabel({ positions }: AirspaceNotice): string | undefined {
  const last = positions.find(({ next }) => startsLabel(next));
  return last && last === positions[positions.length - 1] ? readLabel(last.next) : undefined;
}

function startsLabel(token: Token): boolean {
  return token.raw === '(' || isProperName(token) || (token.raw === '/' && !isPosition(token.next));
}

/** Returns the name of `SALEM QUARRY (401122N 0801122W): ...`. */
function findLeadingName({ start, positions }: AirspaceNotice): string | undefined {
  if (positions[0]?.previous.raw !== '(') return undefined;
  return readPlaceName(start, ({ raw, next }) => raw === '(' && isPosition(next));
}

function endsPlaceName(token: Token): boolean {
  if (token.raw === '-') return token.next.raw === 'RDL';
  return (
    token === BOUNDARY ||
    isOneOf(token, ', . : ( AD RDL AT WI WITHIN ZONE SECT COORDINATE') ||
    hasClass(token, WordClass.Geometry)
  );
}

/** Returns ` within Salem TMA` or ` at Salem` for a preposition and its object `next`. */
function readPlacePhrase({ raw }: Token, next: Token): string | undefined {
  if (raw === 'AT' || raw === 'OVER') {
    const name = next.raw === "'" ? findQuotedName(next)?.slice(1, -1) : readPlaceName(next, endsPlaceName);
    return name && ` ${raw.toLowerCase()} ${name}`;
  }
  if (next.role !== 'name' && next.role !== 'identifier' && next.next.raw !== 'ATZ') return undefined;
  const label = findNearby(next, MAX_AIRSPACE_NAME_TOKEN_COUNT, (token) =>
    isOneOf(token, 'TMA MTMA CTR ATZ FIR'),
  );
  const isSingle = label && !isOneOf(label.next, 'AND / ,') && !findToken(next, label, hasDigits);
  return isSingle ? ` within ${joinPlaceName(next, label.next)}` : undefined;
}

/** Returns the place of the activity with its leading space, or nothing when the text names none or several. */
export function describePlace(notice: AirspaceNotice): string {
  if (notice.isForeign) return '';
  const preposition = findWord(notice.start, 'AT OVER WI WITHIN', notice.end);
  const object = preposition?.next.raw === ':' ? preposition.next.next : preposition?.next;
  const phrase = preposition && object && readPlacePhrase(preposition, object);
  if (phrase) return phrase;
  const name = findPositionLabel(notice) ?? findLeadingName(notice);
  const area = object && readDesignator(object);
  const areaPhrase = area && !isOneOf(area.end, 'AND / ,') ? ` within ${area.text}` : '';
  return name ? `${areaPhrase} (${name})` : areaPhrase;
}
