import type { DecodedNotam, NotamGroup } from '@downroute/aviation';
import { describeEmptyNotamFilter, type NotamListState, useNotamList, useNotamRows } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { Badge, Button, Column, EmptyState, ListCell, Row, Text } from '../ui';
import { NotamCard } from './NotamCard';
import { NotamFilterBar } from './NotamFilterBar';

interface NotamListProps {
  /** Memoize this array: a new one is filtered and sorted again. */
  notams: readonly DecodedNotam[];
  /** The time of the statuses until the pilot chooses one. Defaults to the present. */
  arrivalTime?: Date;
  /** For the notices of a single airport: no airport headings, and each card starts with a Decode button. */
  isForOneAirport?: boolean;
  header?: ReactNode;
  footer?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
}

function GroupHeading({ group }: { group: NotamGroup }): ReactElement {
  return (
    <Row style={styles.groupHeading}>
      <Column fill>
        <Text variant={group.code === undefined ? 'heading' : 'title'} role="heading">
          {group.code ?? group.name}
        </Text>
        {group.code !== undefined && group.name !== undefined && <Text variant="caption">{group.name}</Text>}
      </Column>
      {group.criticalCount > 0 && <Badge label={`${group.criticalCount} critical`} color={colors.danger} />}
    </Row>
  );
}

function FilteredOutState({ state }: { state: NotamListState }): ReactElement {
  return (
    <EmptyState icon="funnel-outline" {...describeEmptyNotamFilter(state.filter)}>
      <Button label="Show all" variant="secondary" onPress={state.showAll} />
    </EmptyState>
  );
}

/** A virtualized list of at least one notice, with its filters. It fills its parent and scrolls itself. */
export function NotamList({
  notams,
  arrivalTime,
  isForOneAirport,
  header,
  footer,
  refreshControl,
}: NotamListProps): ReactElement {
  const state = useNotamList(notams, arrivalTime);
  const { at } = state.filter;
  const paddingBottom = useBottomInset();
  const rows = useNotamRows(state.list.groups, !isForOneAirport);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      extraData={at}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('notam' in row ? 'notam' : 'group')}
      renderItem={({ item: row }) =>
        'notam' in row ? (
          <View style={styles.item}>
            <NotamCard notam={row.notam} at={at} startsUndecoded={isForOneAirport} />
          </View>
        ) : (
          <GroupHeading group={row} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <NotamFilterBar state={state} />
        </Column>
      }
      ListEmptyComponent={<FilteredOutState state={state} />}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  groupHeading: { paddingVertical: spacing.sm },
  item: { paddingBottom: spacing.md },
});
