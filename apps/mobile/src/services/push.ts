import type { Reminder } from '@downroute/aviation';
import type { Schemas } from '@downroute/client';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type ReminderTarget = Pick<Reminder, 'kind' | 'targetId'>;

export interface Push {
  /** Resolves to `undetermined` while the system can still ask the pilot. */
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openPermissionSettings: () => Promise<void>;
  /** Opens the switch for exact alarms. Null where reminders are on time without it. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Resolves to null when the device has no push token. */
  registerDevice: () => Promise<Schemas['DeviceRegistration'] | null>;
  scheduleNotification: (reminder: Reminder) => Promise<void>;
  cancelNotifications: () => Promise<void>;
  /** Reports each tap on a reminder once, including the tap that launched the app. Returns its removal. */
  addOpenListener: (listener: (target: ReminderTarget) => void) => () => void;
}
