import { type Clause, containsWord, findToken, skipListMarker } from '../clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';
import { uncapitalize } from './excerpt';
import { type Lead, MAX_LEAD_CLAUSES, readSentence } from './lead';
import { isRemark } from './lists';
import { isDenial } from './predicates';

const MAX_JOINED_LENGTH = 140;
const CHANGE_WORDS = 'CHANGED CHG AMENDED RENAMED DISPLACED REDUCED DOWNGRADED INSTALLED COMMISSIONED';
const LIMIT_WORDS = 'LTD LIMITED RESTRICTED ONLY';
/** A sentence about these only draws the consequence of the outage before it. */
const CONSEQUENCE_WORDS = 'FLW FOLLOWING CHART CHARTS DO IF WHEN CASE IT THEY MAY POSSIBLE';

type StatementKind = 'restrictions' | 'changes';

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
    if (classes & WordClass.Exception && hasClass(skipRemarkLabel(clause), WordClass.Exception))
      return /except|changed$|English/.test(summary) ? undefined : ' (with exceptions)';
  }
  return undefined;
}

function getKind(first: Token, end: Token): StatementKind | undefined {
  if (findToken(first, end, (token) => isDenial(token) || isOneOf(token, LIMIT_WORDS))) return 'restrictions';
  return containsWord(first, CHANGE_WORDS, end) ? 'changes' : undefined;
}

/** Returns the kind of a later clause that may matter as much as a lead of `leadKind` does. */
function getPeerKind(clause: Clause, leadKind: StatementKind | undefined): StatementKind | undefined {
  const { first, end } = clause;
  if (
    isRemark(clause) ||
    skipListMarker(clause).shape !== 'word' ||
    hasClass(first, WordClass.Exception) ||
    containsWord(first, CONSEQUENCE_WORDS, end)
  )
    return undefined;
  const kind = getKind(first, end);
  return kind === 'changes' && leadKind === 'restrictions' ? undefined : kind;
}

/** Adds the outages, limits and changes that follow `lead`: in full while they fit, and then by their kind. */
export function appendPeerStatements(summary: string, lead: Lead, clauses: readonly Clause[]): string {
  if (lead.nextIndex >= clauses.length) return summary;
  const leadKind = getKind(lead.first, lead.cut);
  const endIndex = Math.min(clauses.length, lead.nextIndex + MAX_LEAD_CLAUSES);
  let text = summary;
  for (let index = lead.nextIndex; index < endIndex; index++) {
    const clause = clauses[index];
    // The lines under a later heading make no sense without it.
    if (!clause || clause.first.previous.raw === ':' || clause.first.role === 'foreign') break;
    const kind = getPeerKind(clause, leadKind);
    if (!kind) continue;
    const sentence = readSentence(clauses, index);
    const addition = sentence && uncapitalize(sentence.text, sentence.first);
    if (!addition || text.length + addition.length > MAX_JOINED_LENGTH) {
      return kind === leadKind || text !== summary ? `${text}; other ${kind}` : text;
    }
    if (!text.toLowerCase().includes(addition.toLowerCase())) text += `; ${addition}`;
    index = sentence.nextIndex - 1;
  }
  return text;
}
