import { type LogbookResult, useClient, usePendingWrites } from '@downroute/client';
import type { ReactElement } from 'react';

import { getLogbookEditPath } from '../../routes/logbookEditors';
import { Button, Notice } from '../ui';

/** Says that totals may be too low until the whole logbook is in the browser. */
export function IncompleteNotice({ isComplete, loadError }: LogbookResult): ReactElement | null {
  const { refresh } = useClient();
  if (isComplete) return null;
  if (!loadError) return <Notice title="Downloading your logbook" message="Totals are not final yet." />;
  return (
    <Notice
      tone="warning"
      title="Your logbook is not fully downloaded"
      message="Totals may be too low."
      action={<Button label="Retry" variant="text" onClick={refresh} />}
    />
  );
}

export function FailedEntryNotice(): ReactElement | null {
  const failedWrite = usePendingWrites({ type: 'record.logEntry' }).find((write) => write.error);
  const path = failedWrite && getLogbookEditPath(failedWrite);
  if (!path) return null;
  return (
    <Notice
      tone="error"
      title={`${failedWrite.label} needs review`}
      message={failedWrite.error?.message}
      action={<Button label="Review" variant="text" to={path} />}
    />
  );
}
