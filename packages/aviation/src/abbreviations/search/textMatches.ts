import type { AbbreviationCategory } from '../categories';
import { matchDocument, type PhraseTerm } from './documentMatch';
import { listPhrasings, type PhraseWord } from './phrasings';
import { createQueryTerm, type QueryTerm } from './queryTerms';
import type { IndexedDocument, TextIndex } from './textIndex';
import type { AbbreviationMatch, MatchKind, SearchOptions } from './types';

const IDENTICAL_TEXT_COST = -0.5;

/**
 * Groups the possible matches by their word count. Every match contains the rarest term, or one of the two
 * rarest when a term may stay unmatched.
 */
function groupCandidates(
  terms: QueryTerm[],
  kind: MatchKind,
  category?: AbbreviationCategory,
): IndexedDocument[][] {
  const longTerms = terms.filter((term) => !term.isShort);
  const rarestTerms = (longTerms.length > 0 ? longTerms : terms.slice(0, 1))
    .sort((left, right) => left.documentCount - right.documentCount)
    .slice(0, kind === 'partial' ? 2 : 1);
  const groups: IndexedDocument[][] = [];
  const addDocument = (document: IndexedDocument): void => {
    if (category && document.sense.category !== category) return;
    (groups[document.mainWordCount] ??= []).push(document);
  };
  rarestTerms.forEach((term) => term.costs.forEach((_, word) => word.documents.forEach(addDocument)));
  return groups;
}

/** Matches the lowercase words of one query against the documents of one index. */
export class TextMatcher {
  private readonly phrasings: PhraseWord[][];
  private readonly termsByText = new Map<string, QueryTerm>();
  private readonly compactText: string;

  constructor(
    private readonly index: TextIndex,
    private readonly words: string[],
    private readonly options: SearchOptions & { limit: number; correctsUnknownWords: boolean },
  ) {
    this.phrasings = listPhrasings(index, words);
    this.compactText = words.join('');
  }

  /** The result is unordered, and an entry can occur in it more than once. */
  findMatches(kind: Extract<MatchKind, 'meaning' | 'explanation' | 'partial'>): AbbreviationMatch[] {
    return this.phrasings.flatMap((phrasing) => {
      const terms = phrasing.map((word) => ({ ...this.getTerm(word.text), ...word }));
      return this.matchTerms(terms, kind);
    });
  }

  /** Finds misspellings that are valid words themselves, as in "breaking action". */
  findValidWordMisspellings(): AbbreviationMatch[] {
    const [phrasing = []] = this.phrasings;
    if (!this.words.every((word) => this.index.hasPrefix(word))) return [];
    const terms = phrasing.map((word) => ({ ...createQueryTerm(this.index, word.text, 'always'), ...word }));
    return this.matchTerms(terms, 'meaning');
  }

  private getTerm(text: string): QueryTerm {
    const correction = this.options.correctsUnknownWords ? 'unknown' : 'never';
    const term = this.termsByText.get(text) ?? createQueryTerm(this.index, text, correction);
    this.termsByText.set(text, term);
    return term;
  }

  private matchTerms(terms: PhraseTerm[], kind: MatchKind): AbbreviationMatch[] {
    const { category, limit } = this.options;
    const matches: AbbreviationMatch[] = [];
    groupCandidates(terms, kind, category).forEach((documents) => {
      // Once shorter documents fill the limit, only a common term can still outrank them.
      const isLimitReached = matches.length >= limit;
      documents.forEach((document) => {
        if (isLimitReached && document.entry.tier > 1) return;
        const match = matchDocument(document, terms, kind);
        if (match && document.compactText === this.compactText) match.cost += IDENTICAL_TEXT_COST;
        if (match) matches.push(match);
      });
    });
    return matches;
  }
}
