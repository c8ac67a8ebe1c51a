import type { MonthSection } from '@downroute/client';
import { colors, radii, spacing } from '@downroute/theme';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { ListCell, Row, Text } from '../ui';

type ListItem<Item> =
  { section: MonthSection<Item>; item?: undefined } | { section: MonthSection<Item>; item: Item };

interface MonthListProps<Item> {
  sections: readonly MonthSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list in which each month looks like one card. */
export function MonthList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  emptyState,
}: MonthListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  const listItems = useMemo(
    () =>
      sections.flatMap((section): ListItem<Item>[] => [
        { section },
        ...section.items.map((item) => ({ section, item })),
      ]),
    [sections],
  );

  function renderListItem({ section, item }: ListItem<Item>): ReactElement {
    if (item)
      return (
        <View style={[styles.card, item === section.items.at(-1) && styles.lastRow]}>{renderRow(item)}</View>
      );
    return (
      <Row wrap justify="space-between" style={[styles.card, styles.heading]}>
        <Text variant="heading" role="heading">
          {section.title}
        </Text>
        <Text variant="label" color={colors.accent}>
          {section.detail}
        </Text>
      </Row>
    );
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={listItems}
      renderItem={({ item }) => renderListItem(item)}
      keyExtractor={({ section, item }) => item?.id ?? section.title}
      getItemType={({ item }) => (item ? 'row' : 'heading')}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopColor: colors.separator,
  },
  heading: {
    marginTop: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderTopColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
