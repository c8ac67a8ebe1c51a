import { splitWords } from '../../lexicon/lexicon';

/** An English wording, and the space-separated regular expressions that mean it. `_` stands for a space. */
export type PhraseRow = readonly [wording: string, phrases: string];

export interface PhraseMatch {
  wording: string;
  start: number;
  end: number;
}

const tablePatterns = new Map<readonly PhraseRow[], RegExp>();

/** Compiles `table` on first use into one pattern with a group for each row, so a phrase must not capture. */
function getTablePattern(table: readonly PhraseRow[]): RegExp {
  let pattern = tablePatterns.get(table);
  if (!pattern) {
    const groups = table.map(([, phrases]) => `(${splitWords(phrases).join('|')})`);
    pattern = new RegExp(`\\b(?=\\w)(?:${groups.join('|').split('_').join(' ')})\\b`);
    tablePatterns.set(table, pattern);
  }
  return pattern;
}

/** Lists the phrases of `text` that `table` lists, in their order. */
export function listPhrases(text: string, table: readonly PhraseRow[]): PhraseMatch[] {
  const phrases: PhraseMatch[] = [];
  let offset = 0;
  for (let match = findPhrase(text, table); match; match = findPhrase(text.slice(offset), table)) {
    phrases.push({ wording: match.wording, start: offset + match.start, end: offset + match.end });
    offset += match.end;
  }
  return phrases;
}

/** Returns the first phrase of `text` that `table` lists. Of two phrases at one offset, the earlier row is taken. */
export function findPhrase(text: string, table: readonly PhraseRow[]): PhraseMatch | undefined {
  const match = getTablePattern(table).exec(text);
  const row = match && table.find((_, index) => match[index + 1] !== undefined);
  return row ? { wording: row[0], start: match.index, end: match.index + match[0].length } : undefined;
}

export function removePhrases(text: string, table: readonly PhraseRow[]): string {
  return listPhrases(text, table).reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
    text,
  );
}
