import { type TermSelection, useTermHistory } from '@downroute/client';
import { spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, EmptyState, Text } from '../ui';
import { TermDetail } from './TermDetail';

function SelectedTerm({ selection }: { selection: TermSelection }): ReactElement {
  const history = useTermHistory(selection);
  return (
    <ScrollView
      key={history.title}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text variant="display" role="heading">
        {history.title}
      </Text>
      <TermDetail history={history} />
    </ScrollView>
  );
}

/** A tablet's detail pane. */
export function TermPane({ selection }: { selection?: TermSelection }): ReactElement {
  return (
    <Card isFlush style={styles.pane}>
      {selection ? (
        <SelectedTerm selection={selection} />
      ) : (
        <EmptyState
          icon="book-outline"
          title="Choose a term"
          message="Its meanings, explanation and related terms appear here."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center', marginBottom: spacing.lg },
  content: { gap: spacing.lg, padding: spacing.xl },
});
