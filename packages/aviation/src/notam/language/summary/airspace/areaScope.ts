import { containsWord, findToken } from '../../clauses/clauses';
import { hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { type Fact, findFact, precedes } from './facts';
import { LIGHTS_OUT_TRAINING, UNMANNED_ACTIVITY } from './keywords';
import { type AirspaceNotice, findNearby } from './notice';

const MAX_PURPOSE_TOKEN_COUNT = 4;

/** Returns the words that link the area to `activity`, when the text gives that as its purpose or its reason. */
function findPurposeLink({ first, end }: Fact): string | undefined {
  let token = first.previous;
  for (let count = 0; count < MAX_PURPOSE_TOKEN_COUNT && token.shape === 'word'; count++) {
    if (token.raw === 'DUE') return 'due to';
    if (token.raw === 'FOR' || token.raw === 'POUR') return 'for';
    token = token.previous;
  }
  return findNearby(end, MAX_PURPOSE_TOKEN_COUNT, ({ raw }) => raw === 'TAKE') ? 'for' : undefined;
}

/** Whether the only ban of the text is said of unmanned aircraft alone, as in `OTHER UAS FLT PROHIBITED`. */
function bansOnlyUnmannedAircraft({ clauses, facts }: AirspaceNotice): boolean {
  const [ban, secondBan] = facts.filter(({ label }) => label === 'ban');
  const clause = ban && !secondBan ? clauses.find(({ end }) => precedes(ban.first, end)) : undefined;
  if (!ban || !clause) return false;
  const subject = facts.find(({ first }) => first.offset >= clause.first.offset);
  if (subject?.label !== UNMANNED_ACTIVITY) return false;
  return !containsWord(clause.first, 'MANNED INCLUDING INCL INCLUDED AND OR ANTI', ban.first);
}

/** Whether `token` is the `VFR` of `PROHIBITED AREA FOR VFR FLT`. */
function namesAffectedRules(token: Token): boolean {
  return (
    isOneOf(token, 'VFR IFR') && isOneOf(token.previous, 'FOR TO') && hasClass(token.next, WordClass.Traffic)
  );
}

/** Says whom the area applies to, or else what it is for. */
export function describeScope(notice: AirspaceNotice): string {
  const { start, end, facts } = notice;
  const rules = findToken(start, end, namesAffectedRules);
  if (rules) return ` for ${rules.raw} flights`;
  const activity = findFact(facts, 'activity');
  if (!activity) return '';
  if (activity.label === LIGHTS_OUT_TRAINING) return ` for ${LIGHTS_OUT_TRAINING}`;
  if (activity.label === UNMANNED_ACTIVITY && activity.end.raw === 'ONLY')
    return ' for unmanned aircraft only';
  if (bansOnlyUnmannedAircraft(notice)) return ', unmanned flights restricted';
  // An activity that is named after a ban is what the ban covers or exempts.
  const condition = facts.find(({ label }) => label === 'ban' || label === 'exemption');
  const link =
    !condition || precedes(activity.first, condition.first) ? findPurposeLink(activity) : undefined;
  return link ? ` ${link} ${activity.label}` : '';
}
