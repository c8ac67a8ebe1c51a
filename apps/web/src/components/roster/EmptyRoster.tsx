import { useClient, useSyncStatus } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoAdd, IoCalendarOutline, IoDownloadOutline } from 'react-icons/io5';

import { Button, EmptyState, ErrorState, Page, Row, Skeleton } from '../ui';

export function RosterActions({ newDutyPath = '/roster/edit' }: { newDutyPath?: string }): ReactElement {
  return (
    <Row wrap>
      <Button label="Import roster" icon={IoDownloadOutline} variant="secondary" to="/roster/import" />
      <Button label="Add duty" icon={IoAdd} variant="secondary" to={newDutyPath} />
    </Row>
  );
}

/** Offers Import and Add. Until the first download is complete, it does not claim that there are no duties. */
export function EmptyRoster({ title, message }: { title: string; message: string }): ReactElement {
  const { refresh } = useClient();
  const { hasAllRecords, error } = useSyncStatus();
  if (!hasAllRecords)
    return error ? (
      <ErrorState title="Your roster could not be loaded" error={error} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  return (
    <EmptyState icon={IoCalendarOutline} title={title} message={message}>
      <RosterActions />
    </EmptyState>
  );
}

/** The page for a link to a duty that was deleted or is not downloaded yet. */
export function MissingDuty(): ReactElement {
  return (
    <Page title="Duty" backTo="/roster">
      <EmptyRoster
        title="This duty is not in your roster"
        message="It was deleted, or an import removed it."
      />
    </Page>
  );
}
