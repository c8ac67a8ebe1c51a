import { containsWord, findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { PROCEDURE_LABELS } from '../../phrases/faaKeywords';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { joinList, type LabelRule, listLabels, removeDuplicates } from '../wording';
import { nameRunways } from './procedureNames';

const MAX_HEADING_LENGTH = 120;
const MAX_TITLES_LENGTH = 100;
const MAX_RUNWAY_COUNT = 4;
const TITLE_RUNWAY_PATTERN = / runway (\d+[LRC]?(?:\/\w+)*)/;
const CATEGORIES: readonly LabelRule[] = [
  ['special authorisation', /SA CAT/],
  ['CAT II/III', /\(CAT II/],
];
const TITLE_END_PATTERN = / ?,? (?:AMD?T|ORIG)\b.*|(?: \(\w+\.\w+\))?[ .:]+$/;
const ROUTE_TITLE_PATTERN = /\b(?:DEPARTURE|ARRIVAL)\b(?! PROC)/;

function endsHeading({ raw, lexeme, previous, next }: Token): boolean {
  // The heading of a Pacific island has a territory or nothing in place of a state.
  if (previous.raw === ',' && (raw === '.' || (raw.length === 2 && next.raw === '.'))) return true;
  return (lexeme.classes & WordClass.UsState) !== 0 && (previous.raw === ',' || next.raw.startsWith('.'));
}

/** Returns the token after a heading that `markProcedureHeading` rejects, as `IAP PLANT 4, SALEM OR.` */
export function findLooseHeadingEnd(first: Token): Token | undefined {
  if (!isOneOf(first, PROCEDURE_LABELS) && !isOneOf(first.next, PROCEDURE_LABELS)) return undefined;
  const state = findToken(
    first,
    BOUNDARY,
    (token) => token.offset > MAX_HEADING_LENGTH || endsHeading(token),
  );
  if (!state || !endsHeading(state) || !containsWord(first, ',', state)) return undefined;
  return state.next.shape === 'symbol' ? state.next.next : state.next;
}

function formatTitle(source: string): string {
  return source
    .replace(TITLE_END_PATTERN, '')
    .replace(/^, /, '')
    .replace(/TAKE.?OFF MINIMUMS AND.*/, 'departures (ODP)')
    .replace(/\bRWY\b/g, 'runway')
    .replace(
      /\b(?:OR|AND|SPECIAL|DEPARTURE|ARRIVAL|VISUAL|COPTER|CONVERGING|DIVERSE VECTOR AREA|AIRPORT DIAGRAM|OBSTACLE)\b/g,
      (word) => word.toLowerCase(),
    );
}

/** Joins the titles that differ only in their runway: `ILS (CAT II) runways 9 and 27`. */
function groupTitles(titles: readonly string[]): string {
  const runwaysByName = new Map<string, string[]>();
  for (const title of titles) {
    const runway = TITLE_RUNWAY_PATTERN.exec(title)?.[1];
    const name = title.replace(TITLE_RUNWAY_PATTERN, '');
    if (!runway) return joinList(titles);
    runwaysByName.set(name, [...(runwaysByName.get(name) ?? []), runway]);
  }
  if (runwaysByName.size === titles.length) return joinList(titles);
  return Array.from(runwaysByName, ([name, runways]) => `${name} ${nameRunways(runways)}`).join(', ');
}

/** Without their category, low-visibility approaches would read as the ordinary ILS approaches. */
function describeCategories(titles: readonly string[]): string {
  const isLowVisibility = titles.every((title) => /\b(?:SA CAT|CAT II)/.test(title));
  return isLowVisibility ? `${joinList(listLabels(titles.join(' '), CATEGORIES))} ILS ` : '';
}

/** Names the procedures of an FAA notice from their titles, or counts them when the names are too long. */
export function describeTitles(sources: readonly string[]): string {
  const titles = removeDuplicates(sources.map(formatTitle));
  const text = groupTitles(titles);
  if (titles.length === 1 || text.length <= MAX_TITLES_LENGTH) return text;
  if (ROUTE_TITLE_PATTERN.test(sources[0] ?? ''))
    return `${titles.length} ${text.includes('arrival') ? 'arrivals' : 'departures'}`;
  const runways = removeDuplicates(titles.map((title) => TITLE_RUNWAY_PATTERN.exec(title)?.[1] ?? ''));
  const isListable = runways.length <= MAX_RUNWAY_COUNT && !runways.includes('');
  return `${titles.length} ${describeCategories(titles)}approaches${isListable ? ` to ${nameRunways(runways)}` : ''}`;
}
