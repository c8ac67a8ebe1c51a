import { type LogbookResult, useClient, usePendingWrites, useUnloggedSectors } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getLogbookEditAction } from '../../navigation/routes/logbookEditors';
import { Button, Notice } from '../ui';

/** Says that totals may be too low until the whole logbook is on the device. */
export function IncompleteNotice({ isComplete, loadError }: LogbookResult): ReactElement | null {
  const { refresh } = useClient();
  if (isComplete) return null;
  if (!loadError)
    return (
      <Notice
        icon="cloud-download-outline"
        title="Downloading your logbook"
        message="Totals are not final yet."
      />
    );
  return (
    <Notice
      tone="warning"
      title="Your logbook is not fully downloaded"
      message="Totals may be too low. Connect, then tap to retry."
      onPress={refresh}
    />
  );
}

export function FailedEntryNotice(): ReactElement | null {
  const navigation = useNavigation();
  const failedWrite = usePendingWrites({ type: 'record.logEntry' }).find((write) => write.error);
  const action = failedWrite && getLogbookEditAction(failedWrite);
  if (!action) return null;
  return (
    <Notice
      tone="error"
      title={`${failedWrite.label} needs review`}
      message={failedWrite.error?.message}
      onPress={() => navigation.dispatch(action)}
    />
  );
}

export function LogFromRosterButton({ isAlwaysShown }: { isAlwaysShown?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const sectorCount = useUnloggedSectors().length;
  if (sectorCount === 0 && !isAlwaysShown) return null;
  return (
    <Button
      label={sectorCount > 0 ? `Log from roster (${sectorCount})` : 'Log from roster'}
      icon="calendar-outline"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('LogFromRoster')}
    />
  );
}
