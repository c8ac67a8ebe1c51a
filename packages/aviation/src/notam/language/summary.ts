import { isOutage } from './classify';
import { type Clause, findToken } from './clauses';
import type { StatedClosure } from './closures';
import { buildExcerpt, MAX_SUMMARY_LENGTH } from './excerpt';
import { MAX_LEAD_CLAUSES, summarizeLead, uncapitalize } from './lead';
import { capitalize } from './render';
import { BOUNDARY, hasClass, isOneOf, type Token } from './tokens';
import type { NotamCategory } from './types';
import { WordClass } from './wordClasses';

const MAX_LISTED_DESIGNATORS = 5;
const MAX_CLOSURE_GROUPS = 3;
const MAX_TITLE_LENGTH = 70;
const MAX_SHORT_SUMMARY_LENGTH = 60;
const MAX_CONDITION_LENGTH = 80;
const MAX_CORRECTION_CLAUSES = 4;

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
  return `${subject} ${state} ${preposition}${buildExcerpt(condition, findConditionEnd(condition, clause), MAX_CONDITION_LENGTH)}`;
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

/** The FAA ends a change with its reason: `..., ABC VOR OUT OF SERVICE.` */
function findReasonStart(first: Token, end: Token): Token {
  return (
    findToken(first, end, ({ raw, next }) => raw === ',' && hasClass(next.next, WordClass.Navaid)) ?? end
  );
}

/** In an FAA procedure notice, each title ends with an amendment and three dots, and the change follows. */
function summarizeProcedures(clauses: readonly Clause[], start: Token): string | undefined {
  const body = clauses.filter(({ first }) => first.offset >= start.offset);
  const isTitle = ({ first, end }: Clause): boolean =>
    !!findToken(
      first,
      end,
      ({ raw, previous }) => raw === '...' || (previous.raw === ',' && (raw === 'AMDT' || raw === 'ORIG')),
    );
  const changeIndex = body.findIndex((clause) => !isTitle(clause));
  const [title] = body;
  const change = body[changeIndex];
  if (!title || !change) return undefined;
  if (changeIndex === 0) return summarizeLead(body, undefined);
  const titleEnd = findToken(title.first, title.end, (token) => isOneOf(token, 'AMDT ORIG')) ?? title.end;
  const others = changeIndex > 1 ? ` and ${changeIndex - 1} more` : '';
  const outage = findToken(change.first, change.end, isOutage);
  const hasMinima = findToken(change.first, change.end, (token) =>
    isOneOf(token, 'DA MDA RVR VIS VISIBILITY HAT HAA'),
  );
  const statement =
    change.first.raw === 'NOTE' && change.first.next.raw === ':' ? change.first.next.next : change.first;
  const isHeading = change.end.previous.raw === ':' && statement === change.first;
  const sentence = isHeading
    ? summarizeLead(body.slice(changeIndex), undefined)
    : buildExcerpt(statement, findReasonStart(statement, change.end));
  const effect = hasMinima && !outage ? 'minima changed' : sentence;
  if (title.first.raw === 'TAKEOFF' && /takeoff/i.test(effect)) return effect;
  return `${buildExcerpt(title.first, titleEnd, MAX_TITLE_LENGTH)}${others}: ${uncapitalize(effect, statement)}`;
}

/** Returns what a later sentence adds to an outage in `summary`, when the summary would mislead without it. */
function describeLaterWarning(clauses: readonly Clause[], summary: string): string | undefined {
  for (const { first } of clauses.slice(1)) {
    if (first.raw === 'DO' && first.next.raw === 'NOT' && first.next.next.raw === 'USE') {
      return /not use|unserviceable/.test(summary) ? undefined : ', do not use';
    }
    if (hasClass(first, WordClass.Exception))
      return /except/.test(summary) ? undefined : ' (with exceptions)';
  }
  return undefined;
}

/** Returns the first height above ground, as `, 150 ft above ground level`. */
function describeHeight(first: Token): string {
  const datum = findToken(
    first,
    BOUNDARY,
    ({ raw, role, previous }) => raw === 'AGL' && role === 'term' && /^[\d.]+(?:FT|M)$/.test(previous.raw),
  );
  return datum && datum.previous.previous.raw !== ',' ? `, ${datum.previous.text} ${datum.text}` : '';
}

/** Returns `, surface to 400 ft above ground level` when the text has exactly one such range. */
function describeVerticalRange(first: Token): string {
  const isRangeDash = ({ raw, text }: Token): boolean => raw === '-' && text === 'to';
  const dash = findToken(first, BOUNDARY, isRangeDash);
  if (!dash || dash.previous.raw !== 'SFC' || findToken(dash.next, BOUNDARY, isRangeDash)) return '';
  const { next: top } = dash;
  if (top.shape === 'number') return '';
  return `, surface to ${top.text}${isOneOf(top.next, 'AGL AMSL MSL') ? ` ${top.next.text}` : ''}`;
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
  const summary = capitalize(
    (procedureStart && summarizeProcedures(clauses, procedureStart)) ?? summarizeLead(clauses, qCode),
  );
  const warning = describeLaterWarning(clauses, summary);
  if (warning) return summary + warning;
  const isCorrection =
    !procedureStart &&
    !/ (?:is|are|will|shall) /.test(summary) &&
    clauses.some(({ classes }, index) => index < MAX_CORRECTION_CLAUSES && classes & WordClass.Correction);
  if (isCorrection && !/read\b.|instead|delet|amend|chang|modif|correct/i.test(summary))
    return `Correction: ${summary.replace(/(?::| to| should)? read$/, '')}`;
  if (
    category === 'airspace' &&
    clauses.length <= MAX_LEAD_CLAUSES &&
    summary.length < MAX_SHORT_SUMMARY_LENGTH &&
    !/\d (?:ft|m)|FL\d|surface/.test(summary)
  ) {
    return summary + describeVerticalRange(clauses[0]?.first ?? BOUNDARY);
  }
  const lacksHeight =
    category === 'obstacle' && summary.length < MAX_SHORT_SUMMARY_LENGTH && !/\d|service/.test(summary);
  return lacksHeight ? summary + describeHeight(clauses[0]?.first ?? BOUNDARY) : summary;
}
