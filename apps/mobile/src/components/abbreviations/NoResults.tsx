import type { GlossaryTerm } from '@downroute/client';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, Column, EmptyState, Section } from '../ui';
import { TermRow } from './TermRow';

const MAX_QUOTED_LENGTH = 30;

interface NoResultsProps {
  query: string;
  suggestions: GlossaryTerm[];
  isInOtherCategory: boolean;
  onOpen: (term: GlossaryTerm) => void;
  onClearCategory: () => void;
  onClearQuery: () => void;
}

function shortenQuery(query: string): string {
  const characters = Array.from(query.trim());
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + (characters.length > MAX_QUOTED_LENGTH ? '…' : '');
}

export function NoResults({
  query,
  suggestions,
  isInOtherCategory,
  onOpen,
  onClearCategory,
  onClearQuery,
}: NoResultsProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <EmptyState
        icon="search-outline"
        title={`Nothing for “${shortenQuery(query)}”`}
        message={
          isInOtherCategory
            ? 'There are matches in other categories.'
            : 'Try the first letters, or one word of the meaning.'
        }
      >
        {isInOtherCategory && (
          <Button label="Search all categories" variant="secondary" onPress={onClearCategory} />
        )}
        {suggestions.length === 0 && <Button label="Browse A–Z" variant="secondary" onPress={onClearQuery} />}
      </EmptyState>
      {suggestions.length > 0 && (
        <Section title={isInOtherCategory ? 'Other categories' : 'Did you mean'}>
          <Column>
            {suggestions.map((term) => (
              <TermRow key={term.entry.abbreviation} term={term} onPress={onOpen} />
            ))}
          </Column>
        </Section>
      )}
    </ScrollView>
  );
}
