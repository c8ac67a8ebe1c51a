import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { uncapitalize } from './excerpt';
import { type Lead, MAX_LEAD_CLAUSES, readSentence } from './lead';
import { isRemark } from './lists';
import { isDenial } from './predicates';

const MAX_JOINED_LENGTH = 145;
const CHANGE_WORDS =
  'CHANGED CHG AMENDED RENAMED DISPLACED REDUCED DOWNGRADED INSTALLED COMMISSIONED RELOCATED REMOVED';
const LIMIT_WORDS = 'LTD LIMITED RESTRICTED ONLY WINGSPAN';
/** A sentence about these only draws the consequence of the outage before it. */
const CONSEQUENCE_WORDS = 'FLW FOLLOWING CHART CHARTS PROCEDURE DO WHEN CASE IT THEY MAY POSSIBLE';

const REQUEST_WORDS = 'PPR PN O/R PRIOR REQ REQUEST';
const DENIAL_END_PATTERN = /(?:closed|unserviceable|not available|prohibited)$/;

type StatementKind = 'restrictions' | 'changes' | 'categories';

function exemptsMannedAircraft(first: Token, end: Token): boolean {
  const negation = findToken(first, end, ({ raw, next }) => raw === 'NOT' && next.raw.startsWith('AFFECT'));
  return negation !== undefined && containsWord(first, 'MANNED', end);
}

/** Returns the first word of `clause` after a marker and a `RMK:` label. */
function skipRemarkLabel(clause: Clause): Token {
  const start =
    clause.first.shape === 'number' && clause.first.next.shape === 'word'
      ? clause.first.next
      : skipListMarker(clause);
  return hasClass(start, WordClass.Reference) && start.next.shape === 'symbol' ? start.next.next : start;
}

/** Whether `clause` is `AVBL PPR 10 MIN` or `IT WILL BE MADE AVBL O/R`, which lifts the outage before it. */
function grantsOnRequest({ first, end }: Clause): boolean {
  const isAboutSameSubject =
    isOneOf(first, 'AVBL AVAILABLE') || (first.raw === 'IT' && containsWord(first, 'AVBL AVAILABLE', end));
  return isAboutSameSubject && containsWord(first, REQUEST_WORDS, end);
}

/** Returns what a later sentence adds to an outage in `summary`, when the summary would mislead without it. */
export function describeLaterWarning(clauses: readonly Clause[], summary: string): string | undefined {
  for (const clause of clauses) {
    const { first, end, classes } = clause;
    if (first.previous === BOUNDARY) continue;
    if (first.raw === 'DO' && first.next.raw === 'NOT' && first.next.next.raw === 'USE') {
      return /not use|unserviceable/.test(summary) ? undefined : ', do not use';
    }
    if (classes & WordClass.Negation && exemptsMannedAircraft(first, end))
      return summary.includes('not affected') ? undefined : ', manned aircraft not affected';
    if (first.raw === 'HOWEVER')
      return /\(with|however|changed$/.test(summary) ? undefined : ' (with conditions)';
    if (grantsOnRequest(clause) && DENIAL_END_PATTERN.test(summary)) return ', but available on request';
    if (classes & WordClass.Exception && hasClass(skipRemarkLabel(clause), WordClass.Exception))
      return /except|changed$|English/.test(summary) ? undefined : ' (with exceptions)';
  }
  return undefined;
}

/** The participle of `ON CLSD SEGMENT` or `DISPLACED THR MARKED`, which reports nothing new. */
function isAdjective({ previous, next }: Token): boolean {
  const startsPhrase = previous.raw === '.' || isOneOf(previous, 'OF ON THE AT FOR');
  return startsPhrase && next.shape === 'word' && !hasClass(next, WordClass.Function);
}

function statesDenial(token: Token): boolean {
  // A bare `NOT USABLE.` only repeats the outage before it.
  if (token.raw === 'NOT')
    return isDenial(token) && !(token.previous.raw === '.' && isOneOf(token.next.next, '. DUE'));
  return isDenial(token) && !isAdjective(token);
}

function getKind(first: Token, end: Token): StatementKind | undefined {
  if (findToken(first, end, (token) => statesDenial(token) || isOneOf(token, LIMIT_WORDS)))
    return 'restrictions';
  if (findToken(first, end, (token) => isOneOf(token, CHANGE_WORDS) && !isAdjective(token))) return 'changes';
  return containsWord(first, 'CAT CATEGORY', end) && containsWord(first, 'AVBL AVAILABLE PROVIDED', end)
    ? 'categories'
    : undefined;
}

/** Returns the kind of a later clause that may matter as much as a lead of `leadKind` does. */
function getPeerKind(clause: Clause, leadKind: StatementKind | undefined): StatementKind | undefined {
  const { first, end } = clause;
  if (
    isRemark(clause) ||
    skipListMarker(clause).shape !== 'word' ||
    hasClass(first, WordClass.Exception) ||
    skipListMarker(clause).raw === 'IF' ||
    containsWord(first, CONSEQUENCE_WORDS, end)
  )
    return undefined;
  const kind = getKind(first, end);
  if (kind === 'categories') return leadKind === kind ? kind : undefined;
  return kind === 'changes' && leadKind === 'restrictions' ? undefined : kind;
}

/** Reads the clause at `index` when it stands alone and still says what makes it a peer. */
function readPeer(clauses: readonly Clause[], index: number): Lead | undefined {
  const sentence = readSentence(clauses, index);
  return sentence && getKind(sentence.first, sentence.cut) ? sentence : undefined;
}

/** Announces a peer that is not shown; a mere limit or a change beside an outage is left to the text. */
function announcePeer(
  { first, end }: Clause,
  kind: StatementKind,
  leadKind: StatementKind | undefined,
): string {
  if (kind !== 'restrictions') return leadKind === kind ? `; other ${kind}` : '';
  const denial = leadKind && findToken(first, end, statesDenial);
  if (!denial) return '';
  if (hasClass(denial, WordClass.Closed)) return '; other closures';
  return isOneOf(denial, 'U/S UNSERVICEABLE OTS OUT') ? '; other outages' : '; other restrictions';
}

/** Whether `clause` is paragraph 2 of a notice whose lead is paragraph 1. */
function startsNextParagraph({ first }: Clause, lead: Lead): boolean {
  return first.raw === '2' && first.next.raw === '.' && lead.first.previous.previous.raw === '1';
}

/** Adds the outages, limits and changes that follow `lead`: in full while they fit, and then by their kind. */
export function appendPeerStatements(summary: string, lead: Lead, clauses: readonly Clause[]): string {
  if (lead.nextIndex >= clauses.length) return summary;
  let leadKind = getKind(lead.first, lead.cut);
  const endIndex = Math.min(clauses.length, lead.nextIndex + MAX_LEAD_CLAUSES);
  let text = summary;
  let isUnderHeading = false;
  for (let index = lead.nextIndex; index < endIndex; index++) {
    const clause = clauses[index];
    if (!clause || clause.first.role === 'foreign') break;
    // The lines under a later heading make no sense without it, up to the next numbered paragraph.
    isUnderHeading =
      clause.first.previous.raw === ':' || (isUnderHeading && !startsNextParagraph(clause, lead));
    if (isUnderHeading) continue;
    const kind = getPeerKind(clause, leadKind);
    if (!kind) continue;
    const peer = readPeer(clauses, index);
    const addition = peer && uncapitalize(peer.text, peer.first);
    if (!addition || text.length + addition.length > MAX_JOINED_LENGTH)
      return text + announcePeer(clause, kind, leadKind);
    if (!text.toLowerCase().includes(addition.toLowerCase())) text += `; ${addition}`;
    leadKind ??= kind;
    index = peer.nextIndex - 1;
  }
  return text;
}
