import type { GlossaryTerm, NoResultsView } from '@downroute/client';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, Column, EmptyState, Section, Text } from '../ui';
import { TermRow } from './TermRow';

interface NoResultsProps extends NoResultsView {
  onOpen: (term: GlossaryTerm) => void;
  onClearCategory: () => void;
  onClearQuery: () => void;
}

export function NoResults({
  title,
  suggestions,
  isInOtherCategory,
  onOpen,
  onClearCategory,
  onClearQuery,
}: NoResultsProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {suggestions.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={title}
          message="Try the first letters, or one word of the meaning."
        >
          <Button label="Browse A–Z" variant="secondary" onPress={onClearQuery} />
        </EmptyState>
      ) : (
        // No illustration here, so that the suggestions stay above the keyboard.
        <Column gap="md">
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          <Section title={isInOtherCategory ? 'In other categories' : 'Did you mean'}>
            <Column>
              {suggestions.map((term) => (
                <TermRow key={term.entry.abbreviation} term={term} onPress={onOpen} />
              ))}
            </Column>
          </Section>
          {isInOtherCategory && (
            <Button label="Search all categories" variant="secondary" onPress={onClearCategory} />
          )}
        </Column>
      )}
    </ScrollView>
  );
}
