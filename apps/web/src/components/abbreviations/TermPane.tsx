import { type TermSelection, useTermHistory } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoBookOutline } from 'react-icons/io5';

import { Card, EmptyState, Text } from '../ui';
import styles from './Glossary.module.css';
import { TermDetail } from './TermDetail';

function SelectedTerm({ selection }: { selection: TermSelection }): ReactElement {
  const history = useTermHistory(selection);
  return (
    <>
      <Text as="h2" variant="display">
        {history.title}
      </Text>
      <TermDetail history={history} />
    </>
  );
}

export function TermPane({ selection }: { selection?: TermSelection }): ReactElement {
  return (
    <aside aria-label="Selected term" className={styles.pane}>
      <Card>
        {selection ? (
          <SelectedTerm selection={selection} />
        ) : (
          <EmptyState
            icon={IoBookOutline}
            title="Choose a term"
            message="Type to search, and move through the list with the arrow keys."
          />
        )}
      </Card>
    </aside>
  );
}
