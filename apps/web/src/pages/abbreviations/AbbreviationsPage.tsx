import { ABBREVIATION_CATEGORIES, type AbbreviationCategory, formatThousands } from '@downroute/aviation';
import {
  createTermSelection,
  type GlossaryList,
  type GlossaryTerm,
  listCategoryOptions,
  showGlossaryTerm,
  type TermSelection,
  useGlossarySearch,
  useSavedTerms,
} from '@downroute/client';
import { type KeyboardEvent, type ReactElement, useMemo, useState } from 'react';
import { useSearchParams } from 'react-router';

import { AlphabetIndex } from '../../components/abbreviations/AlphabetIndex';
import styles from '../../components/abbreviations/Glossary.module.css';
import { NoResults } from '../../components/abbreviations/NoResults';
import { SavedTerms } from '../../components/abbreviations/SavedTerms';
import { getTermOptionId, TERM_LISTBOX_ID, TermListbox } from '../../components/abbreviations/TermListbox';
import { TermPane } from '../../components/abbreviations/TermPane';
import { Choice, Column, Page, Skeleton, TextField } from '../../components/ui';

const NARROW_WINDOW_QUERY = '(width < 1000px)';
const ARROW_KEY_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface Filter {
  query: string;
  category?: AbbreviationCategory;
  letter?: string;
}

/** Holds the filter in state, so that typing never waits for the router, and mirrors it in the URL. */
function useFilter(): [Filter, (filter: Filter) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const [filter, setFilter] = useState<Filter>(() => ({
    query: searchParams.get('query') ?? '',
    category: ABBREVIATION_CATEGORIES.find((category) => category === searchParams.get('category')),
    letter: searchParams.get('letter') ?? undefined,
  }));
  const updateFilter = (newFilter: Filter): void => {
    setFilter(newFilter);
    const entries = Object.entries(newFilter).filter((entry): entry is [string, string] => Boolean(entry[1]));
    setSearchParams(entries, { replace: true, preventScrollReset: true });
  };
  return [filter, updateFilter];
}

/** Returns the section for `letter`, or the first section when the list has none for it. */
function findSection(
  { rows, headings }: GlossaryList,
  letter?: string,
): { letter?: string; terms: GlossaryTerm[] } {
  const index = Math.max(
    0,
    headings.findIndex(({ title }) => title === letter),
  );
  const sectionRows = rows.slice(headings[index]?.rowIndex, headings[index + 1]?.rowIndex);
  return { letter: headings[index]?.title, terms: sectionRows.filter((row) => typeof row !== 'string') };
}

export function AbbreviationsPage(): ReactElement {
  const { addRecent } = useSavedTerms();
  const [filter, updateFilter] = useFilter();
  const [chosenSelection, setChosenSelection] = useState<TermSelection>();
  const { list, results } = useGlossarySearch(filter.query, filter.category);
  const section = useMemo(() => findSection(list, filter.letter), [list, filter.letter]);

  const foundTerms = results?.status === 'found' ? results.terms : undefined;
  const terms = results ? foundTerms : section.terms;
  const bestSelection = useMemo(() => foundTerms?.[0] && createTermSelection(foundTerms[0]), [foundTerms]);
  const selection = chosenSelection ?? bestSelection;
  const selectedIndex = terms?.findIndex(({ entry }) => entry.abbreviation === selection?.abbreviation) ?? -1;

  const changeFilter = (change: Partial<Filter>): void => {
    updateFilter({ ...filter, ...change });
    setChosenSelection(undefined);
  };
  const openSelection = (newSelection: TermSelection): void => {
    addRecent(newSelection.abbreviation);
    setChosenSelection(newSelection);
    if (matchMedia(NARROW_WINDOW_QUERY).matches) showGlossaryTerm(newSelection);
  };
  const openTerm = (term: GlossaryTerm): void => openSelection(createTermSelection(term));
  const handleKeyDown = (event: KeyboardEvent): void => {
    const step = ARROW_KEY_STEPS[event.key];
    if (!step && event.key !== 'Enter') return;
    event.preventDefault();
    const term = terms?.[selectedIndex + (step ?? 0)];
    if (term && step) setChosenSelection(createTermSelection(term));
    else if (term) openTerm(term);
  };

  return (
    <Page
      title="Abbreviations"
      subtitle={`${formatThousands(list.termCount)} terms, available offline`}
      backTo="/tools"
      hasDisclaimer
    >
      <Column gap="md" className={styles.content}>
        <TextField
          label="Search abbreviations"
          placeholder="Term, meaning or Q code"
          type="search"
          role="combobox"
          aria-expanded={terms !== undefined}
          aria-controls={TERM_LISTBOX_ID}
          aria-activedescendant={selectedIndex < 0 ? undefined : getTermOptionId(selectedIndex)}
          autoComplete="off"
          autoFocus
          spellCheck={false}
          value={filter.query}
          onChange={(query) => changeFilter({ query })}
          onKeyDown={handleKeyDown}
        />
        <Choice<AbbreviationCategory | undefined>
          label="Category"
          options={listCategoryOptions()}
          value={filter.category}
          onChange={(category) => changeFilter({ category })}
        />
        {!results && (
          <>
            <SavedTerms
              onOpen={(abbreviation) => openSelection({ abbreviation })}
              onSearch={(query) => changeFilter({ query })}
            />
            <AlphabetIndex
              letters={list.headings.map(({ title }) => title)}
              selectedLetter={section.letter}
              onSelect={(letter) => changeFilter({ letter })}
            />
          </>
        )}
        <div className={styles.columns}>
          {terms && (
            <TermListbox
              terms={terms}
              selectedIndex={selectedIndex}
              onOpen={openTerm}
              onKeyDown={handleKeyDown}
            />
          )}
          {results?.status === 'searching' && <Skeleton />}
          {results?.status === 'notFound' && (
            <NoResults
              {...results}
              onOpen={openTerm}
              onClearCategory={() => changeFilter({ category: undefined })}
            />
          )}
          <TermPane selection={selection} />
        </div>
      </Column>
    </Page>
  );
}
