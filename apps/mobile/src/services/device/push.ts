import type { Reminder } from '@downroute/aviation';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Push, ReminderTarget } from '../push';

const ANDROID_12_API_LEVEL = 31;
/** iOS truncates a trigger's date to seconds, and throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

// On Android the channel, not the notification, decides whether there is a sound.
const AUDIBLE_CHANNEL_ID = 'reminders';
const SILENT_CHANNEL_ID = 'reminders-during-leave';

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: 'Reminders during leave',
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  });
}

let channelCreation: Promise<void> | undefined;

function ensureChannels(): Promise<void> {
  channelCreation ??= createChannels();
  return channelCreation;
}

function readPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleNotification({
  id,
  kind,
  targetId,
  fireAt,
  isMuted,
  title,
  body,
}: Reminder): Promise<void> {
  await ensureChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { kind, targetId, isMuted },
      sound: !isMuted,
      interruptionLevel: isMuted ? 'passive' : 'active',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAt.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: isMuted ? SILENT_CHANNEL_ID : AUDIBLE_CHANNEL_ID,
    },
  });
}

function addOpenListener(listener: (target: ReminderTarget) => void): () => void {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) => {
      const isAudible = request.content.data?.isMuted !== true;
      return Promise.resolve({
        shouldShowBanner: isAudible,
        shouldShowList: true,
        shouldPlaySound: isAudible,
        shouldSetBadge: false,
      });
    },
  });
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const { kind, targetId } = response?.notification.request.content.data ?? {};
    if ((kind !== 'report' && kind !== 'expiry') || typeof targetId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener({ kind, targetId });
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  // Without the package, Android opens a list of all apps.
  const packageName = Constants.expoConfig?.android?.package;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: packageName && `package:${packageName}`,
  });
}

export const devicePush: Push = {
  getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannels();
    return readPermission(await Notifications.requestPermissionsAsync());
  },
  openPermissionSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL ? openExactAlarmSettings : null,
  async registerDevice() {
    const token: unknown = (await Notifications.getDevicePushTokenAsync()).data;
    return typeof token === 'string' ? { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' } : null;
  },
  scheduleNotification,
  cancelNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  addOpenListener,
};
