import { isOutage } from '../classify';
import { type Clause, containsWord, findToken } from '../clauses';
import { buildExcerpt } from './excerpt';
import { findLead, uncapitalize } from './lead';
import { hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

const MAX_TITLE_LENGTH = 70;

/** The FAA ends a change with its reason: `..., ABC VOR OUT OF SERVICE.` */
function findReasonStart(first: Token, end: Token): Token {
  return (
    findToken(first, end, ({ raw, next }) => raw === ',' && hasClass(next.next, WordClass.Navaid)) ?? end
  );
}

/** Names the part of the procedure that `change` rewrites, since a few of its words would say too little. */
function describeChange({ first, end }: Clause, hasMinima: boolean): string | undefined {
  const hasWord = (words: string): boolean => containsWord(first, words, end);
  if (hasWord('OBSTACLE') && hasWord('NOTE NOTES')) return 'takeoff obstacle notes changed';
  if (hasWord('TAKEOFF TAKE') && hasWord('MINIMUMS')) return 'takeoff minimums changed';
  if (hasWord('ALTERNATE') && hasWord('MINIMUMS')) return 'alternate minimums changed';
  if (hasWord('MISSED')) return 'missed approach changed';
  if (hasMinima) return 'minima changed';
  if (hasWord('NOTE NOTES ATTENTION')) return 'notes changed';
  if (hasWord('TRANSITION')) return 'transition changed';
  if (hasWord('ROUTE')) return 'route description changed';
  return end.previous.raw === ':' ? 'procedure changed' : undefined;
}

/** A chart notice has a title without an amendment. */
function summarizeChart({ first, end }: Clause): string {
  return `${buildExcerpt(first, findToken(first, end, ({ raw }) => raw === '(') ?? end, MAX_TITLE_LENGTH)}: chart corrected`;
}

/** In an FAA procedure notice, each title ends with an amendment and three dots, and the change follows. */
export function summarizeProcedures(clauses: readonly Clause[], start: Token): string | undefined {
  const body = clauses.filter(({ first }) => first.offset >= start.offset);
  const isTitle = ({ first, end }: Clause): boolean =>
    !!findToken(
      first,
      end,
      ({ raw, previous }) => raw === '...' || (previous.raw === ',' && (raw === 'AMDT' || raw === 'ORIG')),
    );
  const changeIndex = body.findIndex((clause) => !isTitle(clause));
  const isChartNotice = body.some(({ first }) => first.raw === 'CORRECT');
  const [title] = body;
  const change = body[changeIndex];
  if (!title || !change) return undefined;
  if (changeIndex === 0) return isChartNotice ? summarizeChart(title) : findLead(body);
  const titleEnd = findToken(title.first, title.end, (token) => isOneOf(token, 'AMDT ORIG')) ?? title.end;
  const others = changeIndex > 1 ? ` and ${changeIndex - 1} more` : '';
  const outage = findToken(change.first, change.end, isOutage);
  const hasMinima = findToken(change.first, change.end, (token) =>
    isOneOf(token, 'DA MDA RVR VIS VISIBILITY HAT HAA'),
  );
  const statement =
    change.first.raw === 'NOTE' && change.first.next.raw === ':' ? change.first.next.next : change.first;
  const sentence = buildExcerpt(statement, findReasonStart(statement, change.end));
  const isRewrite = isOneOf(change.first, 'MISSED DISREGARD DELETE CHANGE');
  const isComplete = !isRewrite && (outage !== undefined || /required|^add note/i.test(sentence));
  const effect = (isComplete ? sentence : describeChange(change, hasMinima !== undefined)) ?? sentence;
  if (title.first.raw === 'TAKEOFF' && /^take-?off|^add take/i.test(effect)) return effect;
  return `${buildExcerpt(title.first, titleEnd, MAX_TITLE_LENGTH)}${others}: ${uncapitalize(effect, statement)}`;
}
