import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { endsPhrase, isDistance, isModifier, precedesWaypoint } from './context';
import type { Reading, ReadingTable } from './readings';

const ARTICLE_VERBS = `ADD NOTICE OBSERVE SEE EXPERIENCE ENCOUNTER ESTABLISH CREATE RECEIVE GIVE TRANSMIT REQUIRE REQUIRES
  FILE OPERATE PLAN SUBMIT USE INCLUDE INCLUDES CONTAIN CONTAINS OBTAIN MAKE EXPECT PROVIDE PROVIDES POSE POSES MAINTAIN
  SEND CARRY REQUEST CAUSE PERFORM THROUGH ALONG AROUND SUCH OPR AGAINST REFLECT BOOK CONSTITUTE CONSTITUTES SET KEEP
  ISSUE PROMULGATE ABEAM INDICATE FOLLOW CONDUCT EXECUTE ENSURE PRESENT BECOME REMAINS DISPLAY PREVENT COMMENCE MEANS ONTO UPTO BEHIND UPON INSIDE OUTSIDE`;
/** The words that follow an article and hardly ever a designator. */
const ARTICLE_FOLLOWERS = `NEW FEW MINIMUM MAXIMUM VALID CIRCLE RADIUS STRAIGHT POLYGON DAY WEEK MONTH YEAR SEPARATE SPECIAL
  TEMPORARY RESULT PORTION DISTANCE HEIGHT`;
/** The words that follow an article if a function word or punctuation precedes it. */
const WEAK_ARTICLE_FOLLOWERS = 'CRANE FOLLOW HYDRANT LINE SECTOR STANDARD STAR THIRD';
const MEASURES = 'HGT HEIGHT ELEV ELEVATION ALT DIST DISTANCE DIMENSIONS LEN WID TORA TODA ASDA LDA';
const SIDE_NOUNS = 'OF SIDE END EDGE PART PORTION HALF SHOULDER CORNER APN APRON RAMP';

function precedesNoun({ next }: Token): boolean {
  const { form } = next.lexeme;
  const isNoun = hasDigits(next) || (form !== 'unlisted' && form !== 'glossary' && form !== 'literal');
  return (
    isNoun && !next.isAttached && !hasClass(next, WordClass.Function | WordClass.Closed | WordClass.Outage)
  );
}

function isArticle(token: Token): boolean {
  const { previous, next } = token;
  if (previous.raw === 'ON' && next.raw === 'CLSD') return isModifier(next);
  if (!precedesNoun(token)) return false;
  if (previous.shape === 'boundary' || previous.raw === '.' || isOneOf(next, ARTICLE_FOLLOWERS)) return true;
  if (isOneOf(next, 'APN APRON RAMP')) return false;
  if (isOneOf(next, WEAK_ARTICLE_FOLLOWERS) && isOneOf(previous, ', : VIA')) return true;
  // `BTN B AND A TWY` lists designators.
  if (isOneOf(previous, 'AND OR TO') && previous.previous.role === 'identifier') return next.raw === 'POINT';
  if (previous.raw === ',') return previous.previous.lexeme.form === 'word' && next.lexeme.form === 'word';
  if (hasClass(previous, WordClass.Function)) return !isOneOf(previous, 'VIA BTN BETWEEN');
  const followsParticiple =
    /(?:ED|ING)$/.test(previous.raw) && !isOneOf(previous, 'BUILDING PARKING LANDING');
  return followsParticiple || isOneOf(previous, ARTICLE_VERBS);
}

/** `3NM N`, `N SIDE`, or the closed length in `RWY 09/27 E 500FT CLSD`. */
function isCompassPoint({ previous, next }: Token): boolean {
  if (next.isAttached && next.shape === 'symbol' && !isOneOf(next, ') ,')) return false;
  if (isDistance(previous) || isOneOf(next, SIDE_NOUNS)) return true;
  // `S AND W OF`
  const hasSecondPoint = isOneOf(next, 'AND OR') && hasClass(next.next, WordClass.Direction);
  if (hasSecondPoint) return isOneOf(next.next.next, SIDE_NOUNS);
  if (hasClass(previous, WordClass.Closed)) return hasDigits(next);
  if (!isDistance(next) || previous.raw === 'AND') return false;
  if (previous.raw === 'RAMP' || previous.previous.raw === 'SAFETY') return true;
  return hasClass(next.next, WordClass.Closed) || next.next.raw === 'WIP';
}

/** The direction from a town in a site name, as in `/ALPHA - N BRAVO/`. */
function precedesTown({ next }: Token): boolean {
  const isName = next.lexeme.form === 'name' || next.lexeme.form === 'unlisted';
  return isName && next.raw.length > 3 && isOneOf(next.next, '/ )');
}

/** `L ABC 325KHZ`, `L ABC FREQ 325 KHZ` or `DUE TO L AB U/S`. */
function isLocator({ previous, next }: Token): boolean {
  const frequency = next.next.raw === 'FREQ' ? next.next.next : next.next;
  return (
    next.shape === 'word' &&
    next.raw.length <= 3 &&
    (frequency.raw.endsWith('KHZ') ||
      frequency.next.raw === 'KHZ' ||
      (previous.raw === 'TO' && next.lexeme.form === 'unlisted' && hasClass(frequency, WordClass.Outage)))
  );
}

/** `HGT (M)` or `(565)M`. */
function isMetreSymbol({ previous, next, isAttached }: Token): boolean {
  if (previous.raw === ')') return isAttached && previous.previous.shape === 'number';
  return previous.raw === '(' && next.raw === ')' && isOneOf(previous.previous, MEASURES);
}

/** `FLG W`, `FLG/R/W`, `LGTD F R` or `LGT DAY W, NIGHT R`. */
function isLightColor(token: Token): boolean {
  const { text, raw } = token.previous.raw === '/' ? token.previous.previous : token.previous;
  if (raw === 'DAY' || raw === 'NIGHT') return endsPhrase(token);
  return raw === 'FLG' || (raw.length === 1 && (text === 'fixed' || text === 'red'));
}

function listCompassReadings(text: string): Reading[] {
  return [
    { text, when: isCompassPoint },
    { text: `${text} of`, after: '-', when: precedesTown },
    { text: `${text} of`, after: 'REMAIN STAY LOCATED ERECTED INFIELD MAST', before: 'TWY RWY THR APN' },
    {
      text: `${text} of`,
      after: 'WINDPARK WINDMILL WINDMILLS',
      when: ({ next }) => next.lexeme.form === 'unlisted',
    },
  ];
}

/** The single letters that can be words. Otherwise they are designators. */
export const LETTER_READINGS: ReadingTable = {
  A: [{ text: 'a', when: isArticle }],
  F: [{ text: 'fixed', after: 'LGTD LGT', before: 'R W' }],
  L: [{ text: 'locator', when: isLocator }],
  LO: [{ text: 'outer locator', when: isLocator }],
  M: [{ text: 'm', when: isMetreSymbol }],
  N: listCompassReadings('north'),
  R: [{ text: 'red', when: isLightColor }],
  S: [
    { text: 's', after: "'", when: ({ previous }) => previous.isAttached },
    ...listCompassReadings('south'),
  ],
  E: listCompassReadings('east'),
  W: [{ text: 'white', when: isLightColor }, ...listCompassReadings('west')],
  X: [
    { text: 'cross', after: 'TO', when: precedesWaypoint },
    { text: '×', when: ({ previous, next }) => hasDigits(previous) && /^[\d.]+(?:M|FT)?$/.test(next.raw) },
  ],
};
