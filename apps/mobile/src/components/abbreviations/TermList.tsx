import { type GlossaryList, type GlossaryTerm, useSavedTerms } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, ListCell, Row, SectionHeader } from '../ui';
import { AlphabetIndex } from './AlphabetIndex';
import { TermRow } from './TermRow';

type ListRow = GlossaryList['rows'][number];

interface TermListProps {
  rows: ListRow[];
  /** Adds the A-Z index. */
  headings?: GlossaryList['headings'];
  header?: ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey: string;
  selectedAbbreviation?: string;
  onOpen: (term: GlossaryTerm) => void;
}

const getRowKey = (row: ListRow): string =>
  typeof row === 'string' ? `heading ${row}` : row.entry.abbreviation;
const getRowType = (row: ListRow): string => typeof row;

export function TermList({
  rows,
  headings,
  header,
  scrollResetKey,
  selectedAbbreviation,
  onOpen,
}: TermListProps): ReactElement {
  const { starred } = useSavedTerms();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  const renderRow = ({ item }: { item: ListRow }): ReactElement =>
    typeof item === 'string' ? (
      <View style={styles.heading}>
        <SectionHeader title={item} color={colors.gold} />
      </View>
    ) : (
      <TermRow
        term={item}
        isStarred={starred.includes(item.entry.abbreviation)}
        isSelected={item.entry.abbreviation === selectedAbbreviation}
        onPress={onOpen}
      />
    );

  return (
    <Row fill align="stretch" style={styles.container}>
      <Column fill>
        <FlashList
          CellRendererComponent={ListCell}
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          ListHeaderComponent={header}
          // By default the list follows the top row to its new position, which hides the best matches.
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={!headings}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </Column>
      {headings && (
        <AlphabetIndex
          headings={headings}
          onSelect={(index) => void listRef.current?.scrollToIndex({ index, animated: false })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { gap: 0 },
  heading: { paddingVertical: spacing.sm },
  content: { paddingBottom: spacing.lg },
});
