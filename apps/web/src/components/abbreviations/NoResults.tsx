import type { GlossaryTerm, NoResultsView } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

import { Button, Card, Column, EmptyState, Section } from '../ui';
import { TermButton } from './TermSummary';

interface NoResultsProps extends NoResultsView {
  onOpen: (term: GlossaryTerm) => void;
  onClearCategory: () => void;
}

export function NoResults({
  title,
  suggestions,
  isInOtherCategory,
  onOpen,
  onClearCategory,
}: NoResultsProps): ReactElement {
  return (
    <Column role="status">
      <EmptyState
        icon={IoSearchOutline}
        title={title}
        message="Try the first letters, or one word of the meaning."
      >
        {isInOtherCategory && (
          <Button label="Search all categories" variant="secondary" onClick={onClearCategory} />
        )}
      </EmptyState>
      {suggestions.length > 0 && (
        <Section title={isInOtherCategory ? 'In other categories' : 'Did you mean'}>
          <Card isFlush>
            {suggestions.map((term) => (
              <TermButton key={term.entry.abbreviation} term={term} onOpen={onOpen} />
            ))}
          </Card>
        </Section>
      )}
    </Column>
  );
}
