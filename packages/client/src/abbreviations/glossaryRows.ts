import {
  ABBREVIATION_CATEGORIES,
  ABBREVIATION_CATEGORY_LABELS,
  type AbbreviationCategory,
  type AbbreviationEntry,
  type AbbreviationMatch,
  findSense,
  highlightAbbreviation,
  highlightWords,
  listAbbreviations,
  type HighlightSegment,
} from '@downroute/aviation';

export const EXAMPLE_QUERIES = ['TSAT', 'QMRLC', 'wind shear'];

const NON_LETTER_HEADING = '#';
const EXCERPT_LEAD_LENGTH = 24;

/** An entry in a list: a search match, or a plain entry while browsing. */
export type GlossaryTerm = Pick<AbbreviationMatch, 'entry' | 'sense'> & Partial<AbbreviationMatch>;

export interface GlossaryList {
  /** A string is a section heading. */
  rows: (GlossaryTerm | string)[];
  headings: { title: string; rowIndex: number }[];
  termCount: number;
}

export interface TermSummary {
  abbreviation: HighlightSegment[];
  meaning: HighlightSegment[];
  /** The matching part of the explanation, or else the category and the other meanings. */
  detail: HighlightSegment[];
}

export function listCategoryOptions(): { value: AbbreviationCategory | undefined; label: string }[] {
  return [
    { value: undefined, label: 'All' },
    ...ABBREVIATION_CATEGORIES.map((value) => ({ value, label: ABBREVIATION_CATEGORY_LABELS[value] })),
  ];
}

/** Lists the entries that have a sense in `category`, under their initial letters. */
export function createAlphabeticalList(category?: AbbreviationCategory): GlossaryList {
  const list: GlossaryList = { rows: [], headings: [], termCount: 0 };
  let currentTitle = '';
  const entries = listAbbreviations();
  // Terms that start with a digit or a sign go last, as in a contact list.
  const firstLetterIndex = entries.findIndex((entry) => entry.abbreviation >= 'A');
  entries
    .slice(firstLetterIndex)
    .concat(entries.slice(0, firstLetterIndex))
    .forEach((entry) => {
      const sense = findSense(entry, category);
      if (!sense) return;
      const title = entry.abbreviation < 'A' ? NON_LETTER_HEADING : entry.abbreviation.charAt(0);
      if (title !== currentTitle) {
        currentTitle = title;
        list.headings.push({ title, rowIndex: list.rows.length });
        list.rows.push(title);
      }
      list.rows.push({ entry, sense });
      list.termCount += 1;
    });
  return list;
}

/** Starts `segments` shortly before the first match, so that a single line shows it. */
function createExcerpt(segments: HighlightSegment[]): HighlightSegment[] {
  const [first, ...rest] = segments;
  if (!first || first.isMatch || first.text.length <= EXCERPT_LEAD_LENGTH) return segments;
  const lead = first.text.slice(-EXCERPT_LEAD_LENGTH).replace(/^\S*\s/, '');
  return [{ text: `…${lead}`, isMatch: false }, ...rest];
}

export function summarizeTerm({
  entry,
  sense,
  kind,
  matchedLength,
  matchedWords,
}: GlossaryTerm): TermSummary {
  const abbreviation = highlightAbbreviation(entry.abbreviation, matchedLength);
  if (kind === 'explanation') {
    const detail = createExcerpt(highlightWords(sense.explanation ?? '', matchedWords));
    return { abbreviation, meaning: highlightWords(sense.meaning), detail };
  }
  const category = ABBREVIATION_CATEGORY_LABELS[sense.category];
  const otherMeanings = entry.senses.filter((other) => other !== sense).map((other) => other.meaning);
  const detail = otherMeanings.length > 0 ? `${category} · Also: ${otherMeanings.join('; ')}` : category;
  return {
    abbreviation,
    meaning: highlightWords(sense.meaning, matchedWords),
    detail: highlightWords(detail),
  };
}

export function formatEntryText(entry: AbbreviationEntry): string {
  return `${entry.abbreviation}: ${entry.senses.map((sense) => sense.meaning).join('; ')}`;
}
