import type { Reminder } from '@downroute/aviation';

import type { NotificationPermission, Push, ReminderTarget } from '../../apps/mobile/src/services/push';

export interface FakePush extends Push {
  /** The pending notifications, in the order in which they were scheduled. */
  scheduledReminders: Reminder[];
  /** Acts as a tap on the notification. */
  openReminder: (target: ReminderTarget) => void;
}

/** Records notifications without showing them. A request for an undetermined permission is granted. */
export function createFakePush(initialPermission: NotificationPermission = 'granted'): FakePush {
  let permission = initialPermission;
  const scheduledReminders: Reminder[] = [];
  const listeners = new Set<(target: ReminderTarget) => void>();
  return {
    scheduledReminders,
    openReminder: (target) => listeners.forEach((listener) => listener(target)),
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    openPermissionSettings: () => Promise.resolve(),
    openExactAlarmSettings: null,
    registerDevice: () => Promise.resolve(null),
    scheduleNotification: (reminder) => Promise.resolve(void scheduledReminders.push(reminder)),
    cancelNotifications: () => Promise.resolve(void scheduledReminders.splice(0)),
    addOpenListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
