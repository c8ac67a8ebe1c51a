import {
  type AbbreviationCategory,
  type AbbreviationEntry,
  type AbbreviationSense,
  findAbbreviation,
  findSense,
  resolveAbbreviation,
} from '@downroute/aviation';
import { useState } from 'react';

import type { GlossaryTerm } from './glossaryRows';
import { useSavedTerms } from './useSavedTerms';

export interface TermSelection {
  abbreviation: string;
  /** The senses in this category are listed first: in a weather report, RA is rain. */
  category?: AbbreviationCategory;
  /** The sense with this meaning, in any case, is listed first. */
  meaning?: string;
}

export interface TermHistory {
  title: string;
  /** Undefined when the glossary lacks the term. */
  entry?: AbbreviationEntry;
  senses: AbbreviationSense[];
  relatedTerms: GlossaryTerm[];
  /** Names the sense that `relatedTerms` belong to, when another one is listed first. */
  relatedTitle: string;
  /** The abbreviation that `goBack` returns to. */
  previousTitle?: string;
  openRelated: (term: GlossaryTerm) => void;
  goBack: () => void;
}

export function createTermSelection({ entry, sense }: GlossaryTerm): TermSelection {
  return { abbreviation: entry.abbreviation, meaning: sense.meaning };
}

function orderSenses(
  { senses }: AbbreviationEntry,
  { category, meaning }: TermSelection,
): AbbreviationSense[] {
  const preferredSenses = senses.filter(
    (sense) => sense.category === category || sense.meaning.toLowerCase() === meaning?.toLowerCase(),
  );
  return [...preferredSenses, ...senses.filter((sense) => !preferredSenses.includes(sense))];
}

/** Shows each related entry by its sense in the category of `entry`: beside DZ, RA is rain. */
function listRelatedTerms(entry: AbbreviationEntry): GlossaryTerm[] {
  return entry.related
    .flatMap((abbreviation) => findAbbreviation(abbreviation) ?? [])
    .map((related) => ({
      entry: related,
      sense: findSense(related, entry.senses[0].category) ?? related.senses[0],
    }));
}

/** Follows related terms from `origin` and back. A new `origin` object restarts the history. */
export function useTermHistory(origin: TermSelection): TermHistory {
  const { addRecent } = useSavedTerms();
  const [state, setState] = useState({ origin, stack: [origin] });
  const stack = state.origin === origin ? state.stack : [origin];
  const [current = origin, previous] = stack;
  const entry = resolveAbbreviation(current.abbreviation);
  const senses = entry ? orderSenses(entry, current) : [];

  return {
    title: entry?.abbreviation ?? current.abbreviation,
    entry,
    senses,
    relatedTitle: senses[0] === entry?.senses[0] ? 'Related' : `Related to ${entry?.senses[0].meaning}`,
    relatedTerms: entry ? listRelatedTerms(entry) : [],
    previousTitle: previous?.abbreviation,
    openRelated: (term) => {
      addRecent(term.entry.abbreviation);
      setState({ origin, stack: [createTermSelection(term), ...stack] });
    },
    goBack: () => setState({ origin, stack: stack.slice(1) }),
  };
}
