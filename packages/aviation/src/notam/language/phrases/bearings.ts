import { FACILITY_LABELS, WordClass } from '../lexicon/wordClasses';
import { isNameLike } from '../names/names';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { endsDistance } from './geometryPhrases';
import { omit, type PhraseRule, replaceSpace } from './phraseRule';

const LANDMARKS = 'EXTENDED EXTD RCL APCH DEP DER ARP HRP FATO HLP HELIPAD HELIPORT BEGINNING';
const COMPASS_POINT_PATTERN = /^[NESW]{1,3}$/;
const MAX_TOWN_WORD_COUNT = 3;
const MAX_SITE_TOKEN_COUNT = 24;

/** Whether what follows the compass point `token` is the origin of the `distance` before it. */
function precedesOrigin(token: Token, distance: Token): boolean {
  const { next } = token;
  if (next.shape !== 'word' || hasClass(next, WordClass.Function | WordClass.Direction | WordClass.Closed))
    return false;
  if (/[NK]M$/.test(distance.raw) && !isOneOf(token, 'LEFT RIGHT')) return !isOneOf(next, 'SIDE END');
  // After a short distance, the compass point may qualify a noun: `500FT W END`, `20M S SHOULDER`.
  const isName = isNameLike(next) && (next.raw.length > 3 || next.next.raw === ')');
  return isName || isOneOf(next, LANDMARKS) || hasClass(next, FACILITY_LABELS);
}

/** `OPR SOUTH TWY C`. After most words, the direction is part of a name: `CARGO APN SOUTH TWY C`. */
function locatesByFacility({ previous, next }: Token): boolean {
  const isFacility =
    hasClass(next, WordClass.RunwayLabel | WordClass.TaxiwayLabel) && next.next.role === 'identifier';
  return isFacility && isOneOf(previous, 'OPR OPERATING ERECTED LOCATED WIP TWYS');
}

/** Whether `first` starts the name of a town that ends a site, as in `- NE ALPHA/`. */
function isClosingTown(first: Token): boolean {
  let last = first;
  for (let count = 1; count < MAX_TOWN_WORD_COUNT; count++) {
    if (last.next.shape === 'word' && last.next.gap === ' ') last = last.next;
  }
  const endsSite = isOneOf(last.next, '/ )') || last.next.gap === '\n';
  const isTown = last.shape === 'word' && last.raw.length > 3 && isNameLike(last);
  return endsSite && isTown && !hasClass(first, WordClass.Function);
}

/** Rewords `/ALPHA-NE BRAVO/` as "Alpha, north-east of Bravo". */
function rewordSiteDirection(direction: Token): void {
  const { previous, next } = direction;
  if (direction.role === 'identifier' || !COMPASS_POINT_PATTERN.test(direction.raw)) return;
  if (hasClass(previous.previous, WordClass.Direction) || !isClosingTown(next)) return;
  if (!direction.text.endsWith(' of')) replaceSpace(next, ' of ');
  if (previous.raw !== '-' || previous.gap === '\n') return;
  omit(previous);
  direction.gap = ', ';
}

/** Writes the slashes around the site after a token as parentheses: `SITE /ALPHA/` or `4811N01133E /ALPHA/`. */
export function encloseSite({ next: opening }: Token): void {
  let closing = opening.next;
  if (opening.text !== '/' || closing.shape !== 'word' || closing.raw.length === 1) return;
  for (let count = 0; closing.raw !== '/'; count++, closing = closing.next) {
    if (count > MAX_SITE_TOKEN_COUNT || hasDigits(closing)) return;
  }
  opening.text = '(';
  closing.text = ')';
  opening.next.gap = closing.gap = '';
  if (opening.gap === '') opening.gap = ' ';
  if (closing.next.gap === '' && closing.next.shape !== 'symbol') closing.next.gap = ' ';
}

/** Adds the "of" that `3NM NW ALPHA AD` leaves out after the compass point `token`. */
export const rewordBearing: PhraseRule = (token) => {
  const { raw, previous, next } = token;
  if (raw.endsWith('ERN')) return;
  if (previous.shape === 'symbol') return rewordSiteDirection(token);
  // `NORTH WEST` after a distance is one compass point.
  const isSecondPart =
    hasClass(previous, WordClass.Direction) && raw.length > 3 && endsDistance(previous.previous);
  if (isSecondPart) replaceSpace(token, '-');
  const distance = isSecondPart ? previous.previous : previous;
  if (endsDistance(distance) ? precedesOrigin(token, distance) : locatesByFacility(token))
    replaceSpace(next, ' of ');
};
