import { type AbbreviationCategory, formatThousands } from '@downroute/aviation';
import {
  createTermSelection,
  type GlossaryTerm,
  listCategoryOptions,
  showGlossaryTerm,
  type TermSelection,
  useGlossarySearch,
  useSavedTerms,
} from '@downroute/client';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { NoResults } from '../../components/abbreviations/NoResults';
import { SavedTerms } from '../../components/abbreviations/SavedTerms';
import { TermList } from '../../components/abbreviations/TermList';
import { TermPane } from '../../components/abbreviations/TermPane';
import { ChipGroup, Column, Row, Screen, SearchField, Skeleton } from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';

export function AbbreviationsScreen(): ReactElement {
  const isTablet = useIsTablet();
  const { addRecent } = useSavedTerms();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<AbbreviationCategory>();
  const [chosenSelection, setChosenSelection] = useState<TermSelection>();
  const { list, results } = useGlossarySearch(query, category);

  // A tablet's pane previews the best match until the pilot chooses another one.
  const bestTerm = results?.status === 'found' ? results.terms[0] : undefined;
  const bestSelection = useMemo(() => bestTerm && createTermSelection(bestTerm), [bestTerm]);
  const paneSelection = isTablet ? (chosenSelection ?? bestSelection) : undefined;

  const changeQuery = (text: string): void => {
    setQuery(text);
    setChosenSelection(undefined);
  };
  const openSelection = (selection: TermSelection): void => {
    Keyboard.dismiss();
    addRecent(selection.abbreviation);
    if (isTablet) setChosenSelection(selection);
    else showGlossaryTerm(selection);
  };
  const openTerm = (term: GlossaryTerm): void => openSelection(createTermSelection(term));

  const renderContent = (): ReactElement => {
    if (results?.status === 'searching') return <Skeleton />;
    if (results?.status === 'notFound') {
      return (
        <NoResults
          {...results}
          onOpen={openTerm}
          onClearCategory={() => setCategory(undefined)}
          onClearQuery={() => changeQuery('')}
        />
      );
    }
    const savedTerms = (
      <SavedTerms onOpen={(abbreviation) => openSelection({ abbreviation })} onSearch={changeQuery} />
    );
    return (
      <TermList
        rows={results?.terms ?? list.rows}
        headings={results ? undefined : list.headings}
        header={results || category ? undefined : savedTerms}
        scrollResetKey={`${category} ${query}`}
        selectedAbbreviation={paneSelection?.abbreviation}
        onOpen={openTerm}
      />
    );
  };

  return (
    <Screen
      title="Abbreviations"
      subtitle={`${formatThousands(list.termCount)} terms, available offline`}
      isScrollable={false}
      isWide
      hasDisclaimer
      toolbar={
        <Column>
          <SearchField
            label="Search abbreviations"
            placeholder="Term, meaning or Q code"
            value={query}
            onChangeText={changeQuery}
            onSubmitEditing={() => bestTerm && openTerm(bestTerm)}
          />
          <ChipGroup<AbbreviationCategory | undefined>
            label="Category"
            options={listCategoryOptions()}
            value={category}
            onChange={setCategory}
          />
        </Column>
      }
    >
      <Row fill align="stretch" gap="xl">
        <Column fill>{renderContent()}</Column>
        {isTablet && <TermPane selection={paneSelection} />}
      </Row>
    </Screen>
  );
}
