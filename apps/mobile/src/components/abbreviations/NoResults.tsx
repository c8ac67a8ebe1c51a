import type { GlossaryTerm } from '@downroute/client';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, Column, EmptyState, Section, Text } from '../ui';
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
  const title = `Nothing for “${shortenQuery(query)}”`;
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
            {isInOtherCategory ? `${title} in this category` : title}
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
