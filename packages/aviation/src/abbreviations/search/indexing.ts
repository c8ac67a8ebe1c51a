import { listAbbreviations } from '../glossary';
import type { AbbreviationEntry } from '../types';
import { TextIndex } from './textIndex';

// Each step takes a few milliseconds on Hermes.
const MEANING_STEP_SIZE = 50;
const EXPLANATION_STEP_SIZE = 15;

interface TextIndexes {
  meanings: TextIndex;
  explanations: TextIndex;
}

let textIndexes: TextIndexes | undefined;
let pendingSteps: (() => void)[] | undefined;

/** Returns the indexes with the entries that `advanceAbbreviationIndex` has added so far. */
export function getTextIndexes(): TextIndexes {
  return (textIndexes ??= { meanings: new TextIndex(), explanations: new TextIndex() });
}

function createSteps(
  entries: AbbreviationEntry[],
  stepSize: number,
  indexEntry: (entry: AbbreviationEntry) => void,
): (() => void)[] {
  return Array.from(
    { length: Math.ceil(entries.length / stepSize) },
    (_, index) => () => entries.slice(index * stepSize, (index + 1) * stepSize).forEach(indexEntry),
  );
}

function planSteps(): (() => void)[] {
  const { meanings, explanations } = getTextIndexes();
  const listTier = (tier: number): AbbreviationEntry[] =>
    listAbbreviations().filter((entry) => entry.tier === tier);
  // Common terms come first, so that an incomplete index already answers most queries.
  const commonEntries = listTier(1).concat(listTier(2));
  return [
    ...createSteps(commonEntries.concat(listTier(3)), MEANING_STEP_SIZE, (entry) =>
      entry.senses.forEach((sense) => meanings.addDocument(entry, sense, sense.meaning)),
    ),
    ...createSteps(commonEntries, EXPLANATION_STEP_SIZE, (entry) =>
      entry.senses.forEach((sense) => {
        if (sense.explanation) explanations.addDocument(entry, sense, sense.explanation);
      }),
    ),
  ];
}

export function isAbbreviationIndexComplete(): boolean {
  return pendingSteps?.length === 0;
}

/** Runs one short step of building the search index. A screen calls it between frames. */
export function advanceAbbreviationIndex(): void {
  if (pendingSteps) pendingSteps.shift()?.();
  else pendingSteps = planSteps();
}
