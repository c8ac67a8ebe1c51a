import { describeQCode } from '../../abbreviations/qCodes';
import { isOutage } from './classify';
import { type Clause, findToken, skipListMarker } from './clauses';
import type { StatedClosure } from './closures';
import { buildExcerpt, MAX_SUMMARY_LENGTH } from './excerpt';
import { capitalize } from './render';
import { BOUNDARY, hasClass, isOneOf, type Token } from './tokens';
import type { NotamCategory } from './types';
import { WordClass } from './wordClasses';

const MAX_LISTED_DESIGNATORS = 5;
const MAX_CLOSURE_GROUPS = 3;
const MAX_OBSTACLE_NAME_LENGTH = 60;
const MAX_LEAD_CLAUSES = 6;
const MIN_LEAD_WORD_COUNT = 3;

function listDesignators(designators: string[]): string {
  const shown = designators.slice(0, MAX_LISTED_DESIGNATORS);
  const hiddenCount = designators.length - shown.length;
  const last = hiddenCount > 0 ? `${hiddenCount} more` : shown.pop();
  return shown.length > 0 ? `${shown.join(', ')} and ${last}` : (last ?? '');
}

function describeClosureGroup(closure: StatedClosure, designators: string[], isOnlyGroup: boolean): string {
  const { facility, extent, condition, clause, isAll } = closure;
  const isPlural = designators.length > 1 || designators.some((designator) => /\d-[A-Z]*\d/.test(designator));
  const subject =
    isAll && designators.length === 0
      ? `all ${facility}s`
      : `${facility}${isPlural ? 's' : ''} ${listDesignators(designators)}`.trim();
  const state = closure.predicate?.raw === 'NOT' ? 'not available' : 'closed';
  const predicate = extent === 'partial' ? 'partly closed' : state;
  const preposition = condition && isOneOf(condition, 'LDG TKOF ARR DEP') ? 'for ' : '';
  if (condition && isOnlyGroup) {
    const end = findToken(condition, clause.end, (token) => token.raw === ';') ?? clause.end;
    return `${subject} ${predicate} ${preposition}${buildExcerpt(condition, end, MAX_SUMMARY_LENGTH - 30)}`;
  }
  if (extent !== 'conditional') return `${subject} ${predicate}`;
  if (!condition || hasClass(condition, WordClass.Exception)) return `${subject} ${state}, with exceptions`;
  return `${subject} ${state} ${preposition}${buildExcerpt(condition, findConditionEnd(condition, clause), 30)}`;
}

function findConditionEnd(condition: Token, { end }: Clause): Token {
  return (
    findToken(condition, end, (token) => hasClass(token, WordClass.RunwayLabel | WordClass.TaxiwayLabel)) ??
    end
  );
}

function summarizeClosures(closures: readonly StatedClosure[]): string {
  const groups = new Map<string, { closure: StatedClosure; designators: Set<string> }>();
  for (const facility of ['aerodrome', 'runway', 'taxiway']) {
    for (const closure of closures) {
      if (closure.facility !== facility) continue;
      const key = `${facility} ${closure.extent} ${closure.condition?.offset}`;
      const group = groups.get(key) ?? { closure, designators: new Set() };
      if (closure.designator) group.designators.add(closure.designator);
      groups.set(key, group);
    }
  }
  const text = [...groups.values()]
    .slice(0, MAX_CLOSURE_GROUPS)
    .map(({ closure, designators }) => describeClosureGroup(closure, [...designators], groups.size === 1))
    .join('; ');
  return groups.size > MAX_CLOSURE_GROUPS ? `${text}; other closures` : text;
}

/** In an FAA procedure notice, each title ends with an amendment and three dots, and the change follows. */
function summarizeProcedures(clauses: readonly Clause[], start: Token): string | undefined {
  const body = clauses.filter(({ first }) => first.offset >= start.offset);
  const isTitle = ({ first, end }: Clause): boolean =>
    !!findToken(first, end, (token) => token.raw === '...');
  const changeIndex = body.findIndex((clause) => !isTitle(clause));
  const [title] = body;
  const change = body[changeIndex];
  if (!title || !change) return undefined;
  if (changeIndex === 0) return buildExcerpt(title.first, title.end);
  const titleEnd = findToken(title.first, title.end, (token) => isOneOf(token, 'AMDT ORIG')) ?? title.end;
  const others = changeIndex > 1 ? ` and ${changeIndex - 1} more` : '';
  const outage = findToken(change.first, change.end, isOutage);
  const hasMinima = findToken(change.first, change.end, (token) =>
    isOneOf(token, 'DA MDA RVR VIS VISIBILITY HAT'),
  );
  const effect = hasMinima && !outage ? 'minima changed' : buildExcerpt(change.first.raw === 'NOTE' && change.first.next.raw === ':' ? change.first.next.next : change.first, change.end, 70);
  return `${buildExcerpt(title.first, titleEnd, 50)}${others}: ${effect.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase())}`;
}

function countWords({ first, end }: Clause): number {
  let count = 0;
  findToken(first, end, (token) => token.shape === 'word' && ++count >= MIN_LEAD_WORD_COUNT);
  return count;
}

/** Returns where the statement of `clause` starts, after a leading reason; undefined when it has none. */
function findStatement(clause: Clause): Token | undefined {
  let start = skipListMarker(clause);
  if (start.role === 'identifier' && hasClass(start.next, WordClass.RunwayLabel | WordClass.TaxiwayLabel)) {
    start = start.next;
  }
  if (start.role === 'coordinate' || countWords(clause) === 0) return undefined;
  if (start.raw !== 'DUE' && !hasClass(start, WordClass.Reference)) return start;
  const separator = findToken(start.next.next, clause.end, (token) => isOneOf(token, ', :'));
  const hasStatement = separator && separator.next !== clause.end && separator.next.lexeme.form !== 'literal';
  if (hasStatement && start.raw === 'DUE') return separator.next;
  return start.raw === 'DUE' ? start : undefined;
}

function summarizeLead(clauses: readonly Clause[], qCode: string | undefined): string {
  const parts: string[] = [];
  for (const clause of clauses.slice(0, MAX_LEAD_CLAUSES)) {
    if (clause.first.role === 'foreign') break;
    const start = findStatement(clause);
    if (!start) continue;
    parts.push(buildExcerpt(start, clause.end, MAX_SUMMARY_LENGTH - (parts[0]?.length ?? 0)));
    const isStatement = countWords(clause) >= MIN_LEAD_WORD_COUNT || findToken(start, clause.end, isOutage);
    if (isStatement || parts.length > 1 || /^RSC|ACT$/.test(start.raw)) break;
  }
  if (parts.length > 0) return parts.join(': ');
  const description = qCode?.endsWith('XX') ? undefined : describeQCode(qCode ?? '');
  const [firstClause] = clauses;
  return description?.text ?? (firstClause ? buildExcerpt(firstClause.first, firstClause.end) : '');
}

/** Returns the first height above ground, as `, 150 ft above ground level`. */
function describeHeight(first: Token): string {
  const datum = findToken(first, BOUNDARY, ({ raw, role, previous }) => raw === 'AGL' && role === 'term' && /^[\d.]+(?:FT|M)$/.test(previous.raw));
  return datum && datum.previous.previous.raw !== ',' ? `, ${datum.previous.text} ${datum.text}` : '';
}

export interface SummarySource {
  category: NotamCategory;
  clauses: readonly Clause[];
  closures: readonly StatedClosure[];
  qCode: string | undefined;
  /** The token after the heading of an FAA procedure notice. */
  procedureStart: Token | undefined;
}

export function buildSummary({ category, clauses, closures, qCode, procedureStart }: SummarySource): string {
  if (qCode === 'QKKKK' || clauses[0]?.first.raw === 'CHECKLIST') return 'Checklist of valid NOTAMs';
  if (closures.length > 0) return capitalize(summarizeClosures(closures));
  const summary = capitalize((procedureStart && summarizeProcedures(clauses, procedureStart)) ?? summarizeLead(clauses, qCode));
const lacksHeight = category === 'obstacle' && summary.length < MAX_OBSTACLE_NAME_LENGTH && !/\d|unserviceable/.test(summary);
return lacksHeight ? summary + describeHeight(clauses[0]?.first ?? BOUNDARY) : summary;
}
