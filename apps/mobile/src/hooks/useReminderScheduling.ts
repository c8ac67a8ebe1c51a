import type { Reminder } from '@downroute/aviation';
import { useClient, useConnection, useReminderUpdates } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../services/context';
import type { Push } from '../services/push';
import { useReminderStatusStore } from '../store/reminderStatus';

/** iOS keeps only this many pending notifications. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

type Scheduler = (reminders: readonly Reminder[]) => Promise<void>;

/** Returns a function that replaces the device's notifications. Calls run in order, and only the latest counts. */
function createScheduler(push: Push): Scheduler {
  let queue = Promise.resolve();
  let latestReminders: readonly Reminder[];

  async function replaceNotifications(reminders: readonly Reminder[]): Promise<void> {
    if (reminders !== latestReminders) return;
    const permission = await push.getPermission();
    useReminderStatusStore.setState({ permission });
    await push.cancelNotifications();
    if (permission !== 'granted') return;
    for (const reminder of reminders.slice(0, MAX_PENDING_NOTIFICATION_COUNT))
      await push.scheduleNotification(reminder);
  }

  return (reminders) => {
    latestReminders = reminders;
    queue = queue
      .then(() => replaceNotifications(reminders))
      .then(
        () => useReminderStatusStore.setState({ hasSchedulingFailed: false }),
        () => useReminderStatusStore.setState({ hasSchedulingFailed: true }),
      );
    return queue;
  };
}

/** Keeps the device's notifications equal to the account's nearest reminders, and opens a tapped one. */
export function useReminderScheduling(): void {
  const { push } = useServices();
  const { api, addSignOutListener } = useClient();
  const navigation = useNavigation();
  const { isOnline } = useConnection();
  const isGranted = useReminderStatusStore((state) => state.permission === 'granted');
  const [scheduleReminders] = useState(() => createScheduler(push));

  useReminderUpdates(useCallback((reminders) => void scheduleReminders(reminders), [scheduleReminders]));

  useEffect(() => addSignOutListener(() => scheduleReminders([])), [addSignOutListener, scheduleReminders]);

  useEffect(
    () =>
      push.addOpenListener(({ kind, targetId }) =>
        // Deferred, because after a launch from a notification the navigator mounts in this same commit.
        setTimeout(() =>
          kind === 'report'
            ? navigation.navigate('Duty', { id: targetId })
            : navigation.navigate('Documents'),
        ),
      ),
    [navigation, push],
  );

  useEffect(() => {
    if (!isGranted || !isOnline) return;
    // Reminders are local and do not need the token, so a failure waits for the next connection.
    push
      .registerDevice()
      .then((body) => body && api.put('/me/device-token', { body }))
      .catch(() => undefined);
  }, [api, isGranted, isOnline, push]);
}
