import { BOUNDARY, type Token } from '../../tokens';
import {
  ACTIVITIES,
  AREA_KINDS,
  CONDITIONS,
  COVERING_ACTIVITIES,
  type PhraseTable,
  STATES,
} from './keywords';

export type FactType = 'area' | 'activity' | 'state' | 'condition';

/** A phrase of the keyword tables, from `first` up to but excluding `end`. */
export interface Fact {
  type: FactType;
  label: string;
  first: Token;
  end: Token;
}

interface Phrase {
  type: FactType;
  label: string;
  words: readonly string[];
}

export const EXEMPTION_SUFFIX = ' (with exceptions)';

let phrasesByFirstWord: Map<string, Phrase[]> | undefined;

function listPhrases(type: FactType, table: PhraseTable): Phrase[] {
  return Object.entries(table).flatMap(([label, phrases]) =>
    phrases.split(',').map((phrase) => ({ type, label, words: phrase.trim().split(' ') })),
  );
}

/** Indexes the keyword tables, with the longest phrase of each first word first. */
function indexPhrases(): Map<string, Phrase[]> {
  const phrases = [
    ...listPhrases('area', AREA_KINDS),
    ...listPhrases('activity', ACTIVITIES),
    ...listPhrases('state', STATES),
    ...listPhrases('condition', CONDITIONS),
  ].sort((left, right) => right.words.length - left.words.length);
  const index = new Map<string, Phrase[]>();
  for (const phrase of phrases) {
    const [firstWord = ''] = phrase.words;
    index.set(firstWord, [...(index.get(firstWord) ?? []), phrase]);
  }
  return index;
}

function matchPhrase(first: Token, phrases: readonly Phrase[]): Fact | undefined {
  for (const { type, label, words } of phrases) {
    let end = first;
    let matchCount = 0;
    while (end.raw === words[matchCount] || (end.raw === 'AREAS' && words[matchCount] === 'AREA')) {
      end = end.next;
      matchCount++;
    }
    if (matchCount === words.length) return { type, label, first, end };
  }
  return undefined;
}

/** Lists the phrases of the keyword tables in the order of the text. */
export function findFacts(first: Token): Fact[] {
  phrasesByFirstWord ??= indexPhrases();
  const facts: Fact[] = [];
  for (let token = first; token !== BOUNDARY;) {
    const phrases = token.shape === 'symbol' ? undefined : phrasesByFirstWord.get(token.raw);
    const fact = phrases && matchPhrase(token, phrases);
    if (fact) facts.push(fact);
    token = fact ? fact.end : token.next;
  }
  return facts;
}

/** Returns the first fact of `type` that starts before the token `end`. */
export function findFact(facts: readonly Fact[], type: FactType, end = BOUNDARY): Fact | undefined {
  const fact = facts.find((candidate) => candidate.type === type);
  return fact && precedes(fact.first, end) ? fact : undefined;
}

export function hasLabel(facts: readonly Fact[], label: string): boolean {
  return facts.some((fact) => fact.label === label);
}

/** Lists the distinct labels of `facts`, without those that a more specific one covers. */
export function listLabels(facts: readonly Fact[]): string[] {
  const labels = [...new Set(facts.map(({ label }) => label))];
  return labels.filter(
    (label) => !labels.some((other) => other !== label && COVERING_ACTIVITIES[label]?.test(other)),
  );
}

export function isBanOrOutage({ label }: Fact): boolean {
  return label === 'ban' || label === 'outage';
}

/** Whether `token` comes before `end`, where `BOUNDARY` is the end of the text. */
export function precedes(token: Token, end: Token): boolean {
  return end === BOUNDARY || token.offset < end.offset;
}

/** Returns ` (with exceptions)` when an exemption follows a ban. */
export function describeExemption(facts: readonly Fact[]): string {
  const banIndex = facts.findIndex(({ label }) => label === 'ban');
  return banIndex >= 0 && hasLabel(facts.slice(banIndex), 'exemption') ? EXEMPTION_SUFFIX : '';
}
