import { EXAMPLE_QUERIES, useSavedTerms } from '@downroute/client';
import { spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, Column, Row, SectionHeader, showErrorToast } from '../ui';

interface SavedTermsProps {
  onOpen: (abbreviation: string) => void;
  onSearch: (query: string) => void;
}

interface ChipSectionProps {
  title: string;
  labels: string[];
  icon?: 'star' | 'search';
  action?: ReactElement;
  onPress: (label: string) => void;
}

function ChipSection({ title, labels, icon, action, onPress }: ChipSectionProps): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={title} action={action} />
      <Row wrap style={styles.chips}>
        {labels.map((label) => (
          <Chip key={label} label={label} icon={icon} onPress={() => onPress(label)} />
        ))}
      </Row>
    </Column>
  );
}

/** Starred and recent terms, or example searches until there are any. */
export function SavedTerms({ onOpen, onSearch }: SavedTermsProps): ReactElement {
  const { starred, recent, clearRecent } = useSavedTerms();
  const examples = starred.length + recent.length === 0 ? EXAMPLE_QUERIES : [];
  const clearButton = (
    <Button
      label="Clear"
      aria-label="Clear recent terms"
      variant="text"
      onPress={() => clearRecent().catch(showErrorToast)}
      style={styles.clearButton}
    />
  );
  return (
    <Column gap="sm" style={styles.container}>
      <ChipSection title="Try" labels={examples} icon="search" onPress={onSearch} />
      <ChipSection title="Starred" labels={starred} icon="star" onPress={onOpen} />
      <ChipSection title="Recent" labels={recent} action={clearButton} onPress={onOpen} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  // Keeps the heading as low as the ones without a button.
  clearButton: { marginVertical: -spacing.md },
  chips: { columnGap: 6, rowGap: 0 },
});
