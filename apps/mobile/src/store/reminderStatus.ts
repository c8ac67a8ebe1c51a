import { create } from 'zustand';

import type { NotificationPermission } from '../services/push';

interface ReminderStatus {
  /** Null until the device has answered. */
  permission: NotificationPermission | null;
  /** The device refused the last attempt to schedule the reminders. */
  hasSchedulingFailed: boolean;
}

export const useReminderStatusStore = create<ReminderStatus>(() => ({
  permission: null,
  hasSchedulingFailed: false,
}));
