import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { EXCEPTION_SUFFIX } from '../suffixes';
import { COVERING_ACTIVITIES, type Cue, type FactType, PHRASE_TABLES } from './keywords';

/** A phrase of the keyword tables, from `first` up to but excluding `end`. */
export interface Fact {
  type: FactType;
  label: string;
  first: Token;
  end: Token;
}

interface Phrase extends Pick<Fact, 'type' | 'label'> {
  words: readonly string[];
}

/** What one pass over the text finds, each list in the order of the text. */
export interface TextScan {
  facts: readonly Fact[];
  cues: readonly Fact[];
  /** The tokens of all latitudes and longitudes. */
  positions: readonly Token[];
}

/** The length of `IHA0`, which spares a look-up of every longer code. */
const MAX_CODE_KEYWORD_LENGTH = 4;

const UNAFFECTED_TRAFFIC: Readonly<Record<string, string>> = {
  MANNED: 'manned aircraft',
  IFR: 'IFR traffic',
};

let phrasesByFirstWord: Map<string, Phrase[]> | undefined;

function indexPhrases(): Map<string, Phrase[]> {
  const index = new Map<string, Phrase[]>();
  for (const { type, table } of PHRASE_TABLES) {
    for (const label of Object.keys(table)) {
      table[label]?.split(',').forEach((text) => {
        const words = text.trim().split(' ');
        const firstWord = words[0] ?? '';
        const phrases = index.get(firstWord);
        if (phrases) phrases.push({ type, label, words });
        else index.set(firstWord, [{ type, label, words }]);
      });
    }
  }
  return index;
}

/** Returns the longest of `phrases`, which all start with the word `first`, that the text continues with. */
function matchPhrase(first: Token, phrases: readonly Phrase[]): Fact | undefined {
  let fact: Fact | undefined;
  let longestCount = 0;
  // Hermes runs `for...of` through an iterator object, which costs more than the match.
  for (let index = 0, phrase = phrases[0]; phrase; phrase = phrases[++index]) {
    const { type, label, words } = phrase;
    let end = first.next;
    let count = 1;
    while (count < words.length && (end.raw === 'AREAS' ? 'AREA' : end.raw) === words[count]) {
      end = end.next;
      count++;
    }
    if (count < words.length || count <= longestCount) continue;
    fact = { type, label, first, end };
    longestCount = count;
  }
  return fact;
}

/** Finds the phrases of the keyword tables and the positions from `first` on. */
export function scanText(first: Token): TextScan {
  const index = (phrasesByFirstWord ??= indexPhrases());
  const facts: Fact[] = [];
  const cues: Fact[] = [];
  const positions: Token[] = [];
  for (let token = first; token.shape !== 'boundary';) {
    const { raw, shape } = token;
    const mayBeKeyword = shape === 'word' || (shape === 'code' && raw.length <= MAX_CODE_KEYWORD_LENGTH);
    const phrases = mayBeKeyword ? index.get(raw) : undefined;
    const fact = phrases && matchPhrase(token, phrases);
    if (fact) (fact.type === 'cue' ? cues : facts).push(fact);
    else if (token.role === 'coordinate' || (shape === 'code' && isPosition(token))) positions.push(token);
    token = fact ? fact.end : token.next;
  }
  return { facts, cues, positions };
}

/** Returns the first fact of `type`, if it starts before the token `end`. */
export function findFact(facts: readonly Fact[], type: FactType, end = BOUNDARY): Fact | undefined {
  const fact = facts.find((candidate) => candidate.type === type);
  return fact && precedes(fact.first, end) ? fact : undefined;
}

export function findLabel(facts: readonly Fact[], label: string): Fact | undefined {
  return facts.find((fact) => fact.label === label);
}

export function hasLabel(facts: readonly Fact[], label: string): boolean {
  return facts.some((fact) => fact.label === label);
}

/** Returns the first token of the first `cue`, if it starts before the token `end`. */
export function findCue({ cues }: TextScan, cue: Cue, end = BOUNDARY): Token | undefined {
  const first = findLabel(cues, cue)?.first;
  return first && precedes(first, end) ? first : undefined;
}

/** Returns the first position, if it comes before the token `end`. */
export function findPosition({ positions }: TextScan, end = BOUNDARY): Token | undefined {
  const position = positions[0];
  return position && precedes(position, end) ? position : undefined;
}

/** Lists the distinct labels of `facts`, without those that a more specific one covers. */
export function listLabels(facts: readonly Fact[]): string[] {
  const labels = facts.map(({ label }) => label);
  if (labels.length < 2) return labels;
  return [...new Set(labels)].filter(
    (label) => !labels.some((other) => other !== label && COVERING_ACTIVITIES[label]?.test(other)),
  );
}

/** Whether a ban or an outage starts before the token `end`. */
export function hasBanOrOutage(facts: readonly Fact[], end: Token): boolean {
  return facts.some(({ label, first }) => (label === 'ban' || label === 'outage') && precedes(first, end));
}

/** Whether `token` comes before `end`, where `BOUNDARY` is the end of the text. */
export function precedes(token: Token, end: Token): boolean {
  return end === BOUNDARY || token.offset < end.offset;
}

/** Names the traffic of `MANNED ACFT NOT AFFECTED` or `NOT AFFECT IFR TFC`, when that includes every airline flight. */
function describeUnaffectedTraffic({ label, first, end }: Fact): string | undefined {
  if (label !== 'exemption' || !end.previous.raw.startsWith('AFFECT')) return undefined;
  const isActive = end.previous.raw === 'AFFECT';
  const subject = isOneOf(first.previous, 'IS ARE WILL') ? first.previous.previous : first.previous;
  const noun = isActive ? end.next : subject;
  const edge = isActive ? noun.next : noun.previous.previous;
  const isWhole = edge === BOUNDARY || edge.raw === '.' || (!isActive && edge.raw === ':');
  return isWhole && hasClass(noun, WordClass.Traffic) ? UNAFFECTED_TRAFFIC[noun.previous.raw] : undefined;
}

/** Returns the suffix for an exemption from a ban, which the kind of an area can imply (`isBanImplied`). */
export function describeExemption(facts: readonly Fact[], isBanImplied = false): string {
  const ban = findLabel(facts, 'ban');
  if (!ban && !isBanImplied) return '';
  const later = ban ? facts.slice(facts.indexOf(ban)) : facts;
  const traffic = later.map(describeUnaffectedTraffic).find(Boolean);
  if (traffic) return `; ${traffic} not affected`;
  // Without a stated ban, only `EXC` at the start of a line or an item is sure to concern the whole area.
  const isGeneral = (token: Token): boolean =>
    isOneOf(token, 'EXC EXCEPT') && (token.lineBreakCount > 0 || token.previous.raw === '-');
  return later.some(({ label, first }) => label === 'exemption' && (ban ?? isGeneral(first)))
    ? EXCEPTION_SUFFIX
    : '';
}
