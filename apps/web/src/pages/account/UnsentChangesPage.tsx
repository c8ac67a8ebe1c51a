import { MINUTE_MS } from '@downroute/aviation';
import {
  setOfflineAccess,
  useClient,
  useNow,
  usePendingWrites,
  useSession,
  useSyncNotices,
  useSyncStatus,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoCloudDoneOutline } from 'react-icons/io5';

import { UnsentChangeCard } from '../../components/shell/UnsentChangeCard';
import { Button, Column, EmptyState, Notice, Page } from '../../components/ui';

export function UnsentChangesPage(): ReactElement {
  const { refresh } = useClient();
  const isExpired = useSession().status === 'expired';
  const { isSyncing } = useSyncStatus();
  const notices = useSyncNotices();
  const writes = usePendingWrites();
  const now = useNow(MINUTE_MS);

  return (
    <Page
      title="Unsent changes"
      backTo="/settings"
      isNarrow
      actions={
        isExpired ? (
          <Button label="Sign in" onClick={() => setOfflineAccess(false)} />
        ) : (
          <Button label="Sync now" variant="secondary" isLoading={isSyncing} onClick={refresh} />
        )
      }
    >
      <Column gap="md">
        {notices.map((notice) => (
          <Notice key={notice.title} {...notice} />
        ))}
        {writes.map((write) => (
          <UnsentChangeCard key={write.id} write={write} now={now} />
        ))}
        {writes.length === 0 && (
          <EmptyState
            icon={IoCloudDoneOutline}
            color={colors.success}
            title="Nothing waiting"
            message="Every change you made has reached your account."
          />
        )}
      </Column>
    </Page>
  );
}
