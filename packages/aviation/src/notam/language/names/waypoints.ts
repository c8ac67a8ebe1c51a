import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isListedName, isProcedureNumber, isUnlisted, type NameContext, WAYPOINT_LENGTH } from './names';
import { isRareWord } from './rareWords';

/** Five-letter words that keep their meaning beside a route or a fix. */
const ROUTE_VOCABULARY = `ABOUT ABEAM ADDED AFTER ALONG AMEND ANGLE BASED CHART CLIMB CROSS DAILY DELAY ENTER ENTRY EVERY FILED FINAL FIRST
  FIXES INDEX INNER LEAST LEAVE LEVEL LIMIT LOCAL LOWER MILES MOVED NAMED NIGHT NOTES OCCUR OTHER OUTER PAGES PRIOR RADAR RADIO REACH
  READS REFER ROUTE SHORT SINCE SPEED START STILL TABLE THEIR THERE TIMES TITLE TRACK TRIAL TURNS UNLIT UPPER USAGE USING VALID VALUE WHERE
  WIDTH WRONG`;

const FIX_INTRODUCERS = 'DCT DIRECT WPT WAYPOINT IAF FAF';
const FIX_LABELS = 'INT DCT FIX WP WPT LOM';
const PROCEDURE_NOUNS = 'DEPARTURE DEPARTURES ARRIVAL ARRIVALS DEP ARR TRANSITION';

const PROCEDURE_SUFFIX_PATTERN = /^\d[A-Z]$/;
const AIRWAY_PATTERN = /^U?[ABGJL-NPQRTVWYZ]\d{1,3}[A-Z]?$/;

export function isAirway({ raw, shape }: Token): boolean {
  return shape === 'code' && AIRWAY_PATTERN.test(raw);
}

function isTrackPoint({ raw, role, shape }: Token): boolean {
  return shape === 'word' && raw.length === WAYPOINT_LENGTH && (role === 'identifier' || role === 'unknown');
}

export function isUnlistedWaypoint({ raw, lexeme }: Token): boolean {
  return raw.length === WAYPOINT_LENGTH && lexeme.form === 'unlisted';
}

/** Whether a hyphen without spaces joins `token` to a waypoint, as in `LAKAD-TOWER`. */
function isJoinedToWaypoint({ previous, next }: Token): boolean {
  if (previous.raw === '-' && previous.isAttached) return isUnlistedWaypoint(previous.previous);
  return next.raw === '-' && next.isAttached && isUnlistedWaypoint(next.next);
}

export function precedesProcedureSuffix({ next }: Token): boolean {
  return next.shape === 'code' && PROCEDURE_SUFFIX_PATTERN.test(next.raw);
}

function isRouteElement(token: Token): boolean {
  return token.shape === 'code' || token.role === 'identifier' || isUnlisted(token);
}

/** `THANK` in the FAA's route string `CHEDR.L458.THANK..PLING`. */
export function isInDottedRoute({ previous, next }: Token): boolean {
  const isBetweenDots = (next.raw === '.' || next.raw === '..') && isOneOf(previous, '. ..');
  return isBetweenDots && next.next.isAttached && [previous.previous, next.next].every(isRouteElement);
}

/** `TULIP 1A`, or the FAA's `WHITE DEPARTURES` at the start of a phrase. */
function namesProcedure(token: Token): boolean {
  const { previous, next } = token;
  const opensPhrase =
    previous.shape === 'symbol' || (previous.raw === 'AND' && previous.previous.role === 'identifier');
  return precedesProcedureSuffix(token) || (opensPhrase && isOneOf(next, PROCEDURE_NOUNS));
}

/** `TO ALGAE, LA`, where the FAA adds the state, or the offshore area, to a fix. */
function isFixWithState({ previous, next }: Token): boolean {
  return (
    (previous.raw === 'TO' || isAirway(previous)) &&
    next.raw === ',' &&
    (hasClass(next.next, WordClass.UsState) || isOneOf(next.next, 'OA OG OP'))
  );
}

/** `BOXER` in a track such as `AMAKR BOXER FULMR`, which has no word between its waypoints. */
function isInTrack({ previous, next }: Token): boolean {
  if (isUnlistedWaypoint(next)) return isTrackPoint(previous) || isUnlistedWaypoint(next.next);
  if (isAirway(previous)) return isAirway(next);
  return isTrackPoint(previous) && (isTrackPoint(previous.previous) || isAirway(previous.previous));
}

/** `EAGLE/ABC 12 DME`, `EAGLE/ABC VORTAC 12 DME` or `EAGLE (ABC 12.5)`. */
function precedesFixDefinition({ next }: Token): boolean {
  if ((next.raw !== '/' && next.raw !== '(') || next.next.raw.length !== 3) return false;
  const afterStation = next.next.next;
  if (hasClass(afterStation, WordClass.Navaid)) return next.raw === '/';
  if (afterStation.shape !== 'number') return false;
  return afterStation.next.raw === 'DME' || (afterStation.next.raw === ')' && isUnlisted(next.next));
}

/** A rare word that is no part of a noun phrase, as in `R-175 TO ALGAE NA`. */
function isRareWordFix(token: Token, { isRouteText }: NameContext): boolean {
  const { previous, next } = token;
  if (previous.shape === 'word' && !isOneOf(previous, 'TO FROM FM AT OVER VIA BTN BETWEEN AND OR'))
    return false;
  // `DRYER (DJB) VOR` is the name of a navaid.
  if (token.classes !== 0 || (next.raw === '(' && next.next.raw.length === 3)) return false;
  const endsPhrase = next.shape !== 'word' || hasClass(next, WordClass.Function | WordClass.Outage);
  if (!(endsPhrase || next.raw === 'ROUTE' || isUnlisted(next)) || !isRareWord(token)) return false;
  return (
    isRouteText ||
    hasClass(previous.previous, WordClass.Navaid) ||
    (previous.raw === 'FROM' && isAirway(next.next))
  );
}

function isInRoutePosition(token: Token): boolean {
  const { previous, next } = token;
  // A known name without a label, unlike `CAIRO FIR` or `AIP INDIA`, has no other reason to be in a route.
  const endsPhrase = next.shape !== 'word' || next.raw === 'I' || hasClass(next, WordClass.Function);
  if (endsPhrase && isListedName(token) && isOneOf(previous, 'TO AT FROM FM VIA OVER . ... :')) return true;
  if (previous.raw === ')' && isOneOf(previous.previous, 'IAF IF FAF')) return true;
  return (
    isOneOf(previous, FIX_INTRODUCERS) ||
    namesProcedure(token) ||
    (isOneOf(next, ', / AND OR TO') && isUnlistedWaypoint(next.next))
  );
}

/** Whether the five-letter contraction `token` is a waypoint, as in `HURCN FOUR DEPARTURE`. */
export function isContractionLikeWaypoint(token: Token, { provenIdentifiers }: NameContext): boolean {
  return provenIdentifiers?.has(token.raw) || isProcedureNumber(token.next) || isInDottedRoute(token);
}

/** Whether the five-letter word or name `token` is a waypoint, as in `WIDER INT`, `CHAMP ONE ARRIVAL` or `SID TULIP 1A`. */
export function isWordLikeWaypoint(token: Token, context: NameContext): boolean {
  const { previous, next, classes } = token;
  const { isRouteText, provenIdentifiers } = context;
  if (provenIdentifiers?.has(token.raw)) return true;
  if (isJoinedToWaypoint(token)) return isRouteText || token.lexeme.form === 'word';
  if (isRouteText && precedesFixDefinition(token)) return !isOneOf(token, ROUTE_VOCABULARY);
  if (classes & ~WordClass.PlaceNoun) return false;
  const isInFixPosition =
    previous.raw === 'DCT' ||
    isOneOf(next, FIX_LABELS) ||
    isFixWithState(token) ||
    isInTrack(token) ||
    isInDottedRoute(token) ||
    isProcedureNumber(next) ||
    (previous.previous.raw === 'INSTEAD' && previous.previous.previous.role === 'identifier') ||
    (isRouteText && isInRoutePosition(token)) ||
    isRareWordFix(token, context);
  return isInFixPosition && !isOneOf(token, ROUTE_VOCABULARY);
}
