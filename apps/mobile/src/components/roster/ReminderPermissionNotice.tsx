import { useClient } from '@downroute/client';
import type { ReactElement } from 'react';

import { useReminderPermissionRequest } from '../../hooks/useReminderPermissionRequest';
import { useServices } from '../../services/context';
import { useReminderStatusStore } from '../../store/reminderStatus';
import { Notice } from '../ui';

/** Shows nothing while reminders work; otherwise says why they do not, and offers the fix. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { push } = useServices();
  const { refresh } = useClient();
  const requestPermission = useReminderPermissionRequest();
  const { permission, hasSchedulingFailed } = useReminderStatusStore();

  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications-outline"
        title="Turn on reminders"
        message="Get a notification before you report and before a document expires."
        onPress={requestPermission}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title="Reminders are off"
        message="Allow notifications for Downroute in your phone’s settings."
        onPress={push.openPermissionSettings}
      />
    );
  }
  return hasSchedulingFailed ? (
    <Notice tone="warning" title="Reminders could not be set" message="Tap to try again." onPress={refresh} />
  ) : null;
}
