import { MINUTE_MS } from '@downroute/aviation';
import {
  useClient,
  useSyncNotices,
  useNow,
  usePendingWrites,
  useSession,
  useSyncStatus,
  setOfflineAccess,
} from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { UnsentChangeCard } from '../../components/sync/UnsentChangeCard';
import { Button, Column, EmptyState, Notice, Screen } from '../../components/ui';

export function UnsentChangesScreen(): ReactElement {
  const { refresh } = useClient();
  const isExpired = useSession().status === 'expired';
  const notices = useSyncNotices();
  const { isSyncing } = useSyncStatus();
  const writes = usePendingWrites();
  const now = useNow(MINUTE_MS);

  return (
    <Screen
      title="Unsent changes"
      isScrollable={false}
      footer={
        isExpired ? (
          <Button label="Sign in" onPress={() => setOfflineAccess(false)} />
        ) : (
          <Button label="Sync now" icon="sync" variant="secondary" isLoading={isSyncing} onPress={refresh} />
        )
      }
    >
      <FlatList
        data={writes}
        renderItem={({ item }) => <UnsentChangeCard write={item} now={now} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          notices.length === 0 ? null : (
            <Column gap="sm">
              {notices.map((notice) => (
                <Notice key={notice.title} {...notice} />
              ))}
            </Column>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            color={colors.success}
            title="Nothing waiting"
            message="Every change you made has reached your account."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, paddingBottom: spacing.xl } });
