import { MINUTE_MS } from '@downroute/aviation';
import {
  useClient,
  useConnection,
  useNow,
  usePendingWrites,
  useSession,
  useSyncStatus,
} from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { UnsentChangeCard } from '../../components/sync/UnsentChangeCard';
import { Button, Column, EmptyState, Notice, Screen } from '../../components/ui';
import { setOfflineAccess } from '../../store/offlineAccess';

export function UnsentChangesScreen(): ReactElement {
  const { refresh } = useClient();
  const isExpired = useSession().status === 'expired';
  const { isOnline } = useConnection();
  const { isSyncing, hasStorageFailure } = useSyncStatus();
  const writes = usePendingWrites();
  const now = useNow(MINUTE_MS);

  const notices = (
    <Column gap="sm">
      {isExpired && (
        <Notice
          tone="warning"
          title="You are signed out"
          message="Your changes stay on this device until you sign in again."
        />
      )}
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="You are offline"
          message="Saved pages and all tools work. Changes are sent when you reconnect."
        />
      )}
      {hasStorageFailure && (
        <Notice
          tone="error"
          title="This device could not store or read some data"
          message="Free up storage space, then reopen Downroute."
        />
      )}
    </Column>
  );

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
        ListHeaderComponent={notices}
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
