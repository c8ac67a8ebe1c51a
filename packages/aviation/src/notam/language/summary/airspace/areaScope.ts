import { containsWord, findWord } from '../../clauses/clauses';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { joinList } from '../wording';
import { readActivityPhrase, startsTakePlace } from './activityPhrase';
import { type Fact, findCue, findFact, hasLabel, listLabels, precedes } from './facts';
import { FALLING_DEBRIS, SPACE_LAUNCH, UNMANNED_ACTIVITY, VOLCANIC_ACTIVITY } from './keywords';
import { type AirspaceNotice, findClause, findNearby } from './notice';

/** These are the reason for an area wherever the text names them. */
const HAZARDS = [FALLING_DEBRIS, SPACE_LAUNCH, VOLCANIC_ACTIVITY];
const MAX_PURPOSE_TOKEN_COUNT = 4;
const MAX_ANNOUNCEMENT_TOKEN_COUNT = 5;

/** Returns the words that link the area to `activity`, when the text gives that as its purpose or its reason. */
function findPurposeLink({ label, first, end }: Fact, notice: AirspaceNotice): string | undefined {
  if (HAZARDS.includes(label)) return 'due to';
  let token = first.previous;
  for (let count = 0; count < MAX_PURPOSE_TOKEN_COUNT && token.shape === 'word'; count++) {
    if (token.raw === 'DUE') return 'due to';
    if (token.raw === 'FOR' || token.raw === 'POUR') return 'for';
    token = token.previous;
  }
  const isAnnounced = findNearby(end, MAX_ANNOUNCEMENT_TOKEN_COUNT, (word) =>
    isOneOf(word, 'TAKE CONTAINED'),
  );
  const isLabelled = token.raw === ':' && isOneOf(token.previous, 'ACTIVITY PURPOSE RESTRICTION');
  const isInOpening =
    precedes(first, notice.end) &&
    !containsWord(notice.start, 'NO NOT COUNTER ANTI ,', first) &&
    !isOneOf(end, 'RANGE AREA ZONE') &&
    end.shape !== 'number';
  return isAnnounced || isLabelled || isInOpening ? 'for' : undefined;
}

/** Whether the only ban of the text is said of unmanned aircraft alone: `UAS FLT PROHIBITED`, `PROHIBITED TO ANY UAS`. */
export function bansOnlyUnmannedAircraft(notice: AirspaceNotice): boolean {
  const { facts } = notice;
  if (!hasLabel(facts, UNMANNED_ACTIVITY)) return false;
  const bans = facts.filter(({ label }) => label === 'ban' || label === 'suspended');
  const ban = bans.length === 1 ? bans[0] : undefined;
  const clause = ban && findClause(notice, ban.first);
  if (!ban || !clause) return false;
  const object = isOneOf(ban.end.next, 'ANY ALL') ? ban.end.next.next : ban.end.next;
  const hasObject = ban.end.raw === 'TO';
  const traffic = facts.find(({ first }) =>
    hasObject ? first === object : first.offset >= clause.first.offset,
  );
  if (traffic?.label !== UNMANNED_ACTIVITY) return false;
  const end = hasObject ? (findWord(ban.end, 'EXC EXCEPT', clause.end) ?? clause.end) : ban.first;
  return !containsWord(clause.first, 'MANNED INCLUDING INCL INCLUDED AND OR ANTI OTHER NON', end);
}

/** Quotes the purpose after `FOR` or `DUE TO`, unless that names only unmanned aircraft, which have one wording. */
function quotePurpose({ start, end, facts, isForeign }: AirspaceNotice, limit: Token): string | undefined {
  const link = isForeign ? undefined : findWord(start, 'FOR DUE', end);
  if (!link || !precedes(link, limit)) return undefined;
  const first = link.next.raw === 'TO' ? link.next.next : link.next;
  const phrase = isOneOf(first, 'INFO INFORMATION FURTHER MORE DETAILS')
    ? undefined
    : readActivityPhrase(first);
  if (!phrase || phrase.end.raw === ':' || (limit !== BOUNDARY && precedes(limit, phrase.end)))
    return undefined;
  const activity = findFact(facts, 'activity', phrase.end);
  const isUnmannedOnly =
    activity?.label === UNMANNED_ACTIVITY && !containsWord(first, 'AND WITH BY COUNTER ANTI', phrase.end);
  return isUnmannedOnly ? undefined : ` ${link.raw === 'DUE' ? 'due to' : 'for'} ${phrase.text}`;
}

/** Quotes `GLD AND SPORT FLT` from a later statement that says what will take place. */
function quoteAnnouncedActivity(notice: AirspaceNotice): string | undefined {
  const first = notice.end;
  const phrase = !notice.isForeign && findCue(notice, 'announcement') && readActivityPhrase(first);
  const isAnnounced =
    phrase && startsTakePlace(phrase.end) && phrase.end !== first.next && first.raw !== 'THIS';
  return isAnnounced ? ` for ${uncapitalize(phrase.text, first)}` : undefined;
}

/** Says whom the area applies to, or else what it is for. */
export function describeScope(notice: AirspaceNotice): string {
  const { facts } = notice;
  const activity = findFact(facts, 'activity');
  if (activity?.label === UNMANNED_ACTIVITY && activity.end.raw === 'ONLY')
    return ' for unmanned aircraft only';
  // An activity that is named after a ban is what the ban covers or exempts.
  const limit = facts.find(({ label }) => label === 'ban' || label === 'exemption')?.first ?? BOUNDARY;
  const quoted = quotePurpose(notice, limit) ?? quoteAnnouncedActivity(notice);
  if (quoted || !activity || !precedes(activity.first, limit)) return quoted ?? '';
  const link = findPurposeLink(activity, notice);
  const statementEnd = findClause(notice, activity.first)?.end ?? BOUNDARY;
  const activities = facts.filter(
    ({ type, first }) => type === 'activity' && precedes(first, statementEnd) && precedes(first, limit),
  );
  return link ? ` ${link} ${joinList(listLabels(activities))}` : '';
}
