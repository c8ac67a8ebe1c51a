import type { CalendarDate } from '@downroute/aviation';
import { useClient, useSyncStatus } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, ErrorState, Skeleton } from '../ui';

interface EmptyRosterProps {
  title: string;
  message: string;
  /** The date that a new duty starts with. */
  date?: CalendarDate;
}

/** Offers Import and Add. Until the first download is complete, it does not claim that there are no duties. */
export function EmptyRoster({ title, message, date }: EmptyRosterProps): ReactElement {
  const navigation = useNavigation();
  const { refresh } = useClient();
  const { hasAllRecords, error } = useSyncStatus();
  if (!hasAllRecords)
    return error ? (
      <ErrorState title="Your roster could not be loaded" error={error} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  return (
    <EmptyState icon="calendar-outline" title={title} message={message}>
      <Button
        label="Import roster"
        icon="download-outline"
        onPress={() => navigation.navigate('RosterImport')}
      />
      <Button
        label="Add duty"
        icon="add"
        variant="secondary"
        onPress={() => navigation.navigate('DutyEditor', { date })}
      />
    </EmptyState>
  );
}
