import { WordClass } from '../lexicon/wordClasses';
import { isUnlisted, WAYPOINT_LENGTH } from '../names/names';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';

const MAX_STAND_LIST_LENGTH = 20;
const STAND_PATTERN = /^\d{1,3}M$/;
const MAGNETIC_BEARING_PATTERN = /^[0-3]\d\d(?:\.\d)?M$/;
const BEARING_LABELS = 'TRACK TR HDG HEADING COURSE CRS BRG BEARING RDL RADIAL QDM QDR';

/** `2M` in `SID KLO 2M`, `OSVAK 2M` or `DESIGNATION 2M, 2N`. */
function isProcedureSuffix({ raw, previous, next }: Token): boolean {
  if (raw.length !== 2 || isOneOf(next, 'AGL AMSL HGT HEIGHT HIGH WIDE')) return false;
  if (previous.role === 'identifier' || isOneOf(previous, 'DESIGNATION DESIGNATOR DESIGNATORS')) return true;
  if (isUnlisted(previous) && previous.raw.length <= WAYPOINT_LENGTH) return true;
  const sibling = previous.raw === ',' ? previous.previous : next.next;
  return (previous.raw === ',' || next.raw === ',') && /^\d[A-LN-Z]$/.test(sibling.raw);
}

/** `12M` in `STANDS 10L-11R, 12M`, but not the distance of `STAND 10, 12M EAST OF TWY A`. */
function isInStandList(token: Token): boolean {
  if (!STAND_PATTERN.test(token.raw) || hasClass(token.next, WordClass.Direction | WordClass.Locator))
    return false;
  let item = token;
  for (let count = 0; count < MAX_STAND_LIST_LENGTH && isOneOf(item.previous, ', - / AND TO'); count++) {
    item = item.previous.previous;
    if (!hasDigits(item)) return false;
  }
  return isOneOf(item.previous, 'STAND STANDS SPOT SPOTS GATE GATES');
}

/** Whether `token`, a number with the suffix M, is a designator or a magnetic bearing instead of a length in metres. */
export function isLengthLikeDesignator(token: Token): boolean {
  const isBearing = MAGNETIC_BEARING_PATTERN.test(token.raw) && isOneOf(token.previous, BEARING_LABELS);
  return isBearing || isProcedureSuffix(token) || isInStandList(token);
}
