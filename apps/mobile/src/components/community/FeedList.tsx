import type { Feed } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsTablet } from '../../hooks/useIsTablet';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  type IconName,
  ListCell,
  RefreshControl,
  Skeleton,
} from '../ui';

interface FeedListProps<Item> {
  feed: Feed<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Beside the list on a tablet, and above `header` on a phone. */
  aside?: ReactNode;
  /** Completes "Couldn't load". */
  noun: string;
  emptyState: { icon: IconName; title: string; message: string };
  /** Uses two columns on a tablet. */
  isGrid?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

export const getId = ({ id }: { id: string }): string => id;

/** A list with its loading, error and empty states, pull to refresh and infinite scroll. */
export function FeedList<Item>({
  feed,
  getKey,
  renderItem,
  header,
  aside,
  noun,
  emptyState,
  isGrid,
  ref,
}: FeedListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  const isTablet = useIsTablet();
  const columnCount = isTablet && isGrid ? 2 : 1;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { items, isLoading, error, nextPage } = feed;

  function refreshFeed(): void {
    setIsRefreshing(true);
    void feed.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={styles.frame}>
      {isTablet && aside && (
        <Column fill>
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.cell, styles.aside, { paddingBottom }]}
          >
            {aside}
          </ScrollView>
        </Column>
      )}
      <Column fill>
        <FlashList
          CellRendererComponent={ListCell}
          key={columnCount}
          ref={ref}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
          numColumns={columnCount}
          masonry={columnCount > 1}
          // New posts arrive at the top, and must not be inserted out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom }}
          onEndReached={nextPage?.load}
          refreshControl={<RefreshControl isRefreshing={isRefreshing} onRefresh={refreshFeed} />}
          ListHeaderComponent={
            header || (aside && !isTablet) ? (
              <Column gap="md" style={styles.cell}>
                {!isTablet && aside}
                {header}
              </Column>
            ) : null
          }
          ListFooterComponent={
            <View style={styles.cell}>
              {isLoading && <Skeleton />}
              {error && <ErrorState title={`Couldn’t load ${noun}`} error={error} onRetry={feed.refetch} />}
              {!isLoading && !error && items.length === 0 && <EmptyState {...emptyState} />}
              {nextPage?.isLoading && <ActivityIndicator color={colors.accent} aria-label="Loading more" />}
              {nextPage?.hasFailed && (
                <Button label="Couldn’t load more. Retry" variant="text" onPress={nextPage.load} />
              )}
            </View>
          }
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', gap: spacing.lg, marginHorizontal: -spacing.xs },
  aside: { gap: spacing.md },
  cell: { padding: spacing.xs },
});
