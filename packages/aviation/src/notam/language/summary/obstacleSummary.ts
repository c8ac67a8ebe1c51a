import { isOutage } from '../classify';
import { findToken } from '../clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';
import { describeHeight } from './heights';
import { findLead } from './lead';
import { MAX_SHORT_SUMMARY_LENGTH, summarizeWithoutLead } from './statementSummary';
import type { SummarySource } from './types';

const MAX_OBSTACLE_LEAD_LENGTH = 70;
const OBSTACLE_NOUNS = `CRANE CRANES MAST MASTS POLE POLES TOWER TOWERS TURBINE TURBINES WINDTURBINE WINDTURBINES WINDMILL
  WINDMILLS WINDFARM WINDPARK FARM ANTENNA ANTENNAS BUILDING BUILDINGS BLDG RIG RIGS CHIMNEY CHIMNEYS STACK PYLON PYLONS
  CABLEWAY PLATFORM TREE TREES SILO BALLOON EQUIPMENT EQPT`;
const MODIFIERS = `MOBILE TOWER CRAWLER FIXED LIT WIND TURBINE ANEMOMETRIC MEASURING MEASUREMENT RADIO LINK SMOKE POWER LINE
  PILING DRILLING CONSTRUCTION MECHANICAL MOORED`;
const LIGHT_WORDS = 'LGT LGTS LIGHT LIGHTS LIGHTING';

function findNoun(first: Token, nouns: string): Token | undefined {
  return findToken(
    first,
    BOUNDARY,
    (token) => token.role !== 'name' && token.role !== 'foreign' && isOneOf(token, nouns),
  );
}

/** Returns the kind of the first obstacle that the text names, such as "mobile crane". */
function findObstacleKind(first: Token): string | undefined {
  let noun = findNoun(first, OBSTACLE_NOUNS);
  // A building beside a crane only says where the crane works.
  if (noun && isOneOf(noun, 'BUILDING BLDG EQUIPMENT EQPT')) noun = findNoun(noun, 'CRANE CRANES') ?? noun;
  if (!noun) return undefined;
  while (isOneOf(noun, MODIFIERS) && isOneOf(noun.next, OBSTACLE_NOUNS)) noun = noun.next;
  let kind = noun.text;
  for (let token = noun.previous; isOneOf(token, MODIFIERS); token = token.previous)
    kind = `${token.text} ${kind}`;
  return kind.toLowerCase();
}

/** False for `WILL NOT OPR` and `WHEN RWY 09 IS CLSD`, which say when a crane works. */
function isEquipmentOutage(token: Token): boolean {
  return isOutage(token) && token.next.raw !== 'OPR' && !hasClass(token, WordClass.Closed);
}

function isLightsOut({ raw, previous }: Token): boolean {
  return raw === 'OUT' && isOneOf(previous, LIGHT_WORDS);
}

function describeState(first: Token): string {
  const state = findToken(
    first,
    BOUNDARY,
    (token) =>
      isEquipmentOutage(token) ||
      isOneOf(token, 'REMOVED DISMANTLED CHANGED CHG READ ERECTED') ||
      isLightsOut(token),
  );
  if (!state || state.raw === 'ERECTED') return 'Obstacle';
  if (isOneOf(state, 'REMOVED DISMANTLED WITHDRAWN')) return 'Obstacle removed';
  if (!isOutage(state) && !isLightsOut(state)) return 'Obstacle data changed';
  return findToken(first, state, (token) => isOneOf(token, LIGHT_WORDS))
    ? 'Obstacle light unserviceable'
    : 'Obstacle';
}

/** Summarises an obstacle by its state and kind, as "Obstacle removed: radio mast". */
function describeObstacle(first: Token): string | undefined {
  const kind = findObstacleKind(first);
  const state = describeState(first);
  if (kind) return `${state}: ${kind}`;
  return state === 'Obstacle' ? undefined : state;
}

/** Keeps a short lead, or one that places the obstacle on the aerodrome; any other is mostly geometry. */
function chooseObstacleSummary(lead: string | undefined, first: Token): string | undefined {
  const isShort =
    lead !== undefined && lead.length <= MAX_OBSTACLE_LEAD_LENGTH && !/\d|zone|changed|^AIP/.test(lead);
  const isPlaced = lead !== undefined && /^Trigger|runway|threshold|taxiway|apron|surface/.test(lead);
  return isShort || isPlaced ? lead : (describeObstacle(first) ?? lead);
}

function isUnlit({ raw, next }: Token): boolean {
  return raw === 'NOT' && next.raw === 'LGTD';
}

export function summarizeObstacle(source: SummarySource): string {
  const { first, clauses } = source;
  const summary = chooseObstacleSummary(findLead(clauses), first) ?? summarizeWithoutLead(source);
  if (summary.length >= MAX_SHORT_SUMMARY_LENGTH || /\d|service|removed|changed|amended/.test(summary))
    return summary;
  return summary + describeHeight(first) + (findToken(first, BOUNDARY, isUnlit) ? ', not lighted' : '');
}
