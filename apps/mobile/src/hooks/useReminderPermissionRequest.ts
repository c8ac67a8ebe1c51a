import { useClient } from '@downroute/client';

import { useServices } from '../services/context';
import { confirmAction } from '../store/dialog';
import { useReminderStatusStore } from '../store/reminderStatus';

/** Returns a function that asks for notifications, and for exact alarms where needed, unless already decided. */
export function useReminderPermissionRequest(): () => Promise<void> {
  const { push } = useServices();
  const { refresh } = useClient();

  return async () => {
    if (useReminderStatusStore.getState().permission !== 'undetermined') return;
    const permission = await push.requestPermission();
    useReminderStatusStore.setState({ permission });
    if (permission !== 'granted') return;
    // A refresh schedules the reminders.
    void refresh();
    if (!push.openExactAlarmSettings) return;
    const isConfirmed = await confirmAction({
      title: 'Get reminders on time',
      message: 'Android can delay a reminder unless you allow alarms for Downroute.',
      confirmLabel: 'Allow alarms',
      cancelLabel: 'Not now',
      icon: 'alarm-outline',
    });
    if (isConfirmed) await push.openExactAlarmSettings();
  };
}
