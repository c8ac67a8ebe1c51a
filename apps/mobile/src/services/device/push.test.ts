import type { Reminder } from '@downroute/aviation';
import * as Notifications from 'expo-notifications';

import { devicePush } from './push';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, LOW: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const REMINDER: Reminder = {
  id: 'report/1',
  kind: 'report',
  targetId: '1',
  fireAt: new Date('2027-10-04T05:00Z'),
  isMuted: false,
  title: 'Standby',
  body: 'Starts at 06:30Z',
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-10-04T04:00Z') }));

it.each([
  [false, { sound: true, interruptionLevel: 'active' }, 'reminders'],
  [true, { sound: false, interruptionLevel: 'passive' }, 'reminders-during-leave'],
])('schedules a reminder with isMuted %s', async (isMuted, content, channelId) => {
  await devicePush.scheduleNotification({ ...REMINDER, isMuted });
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { content, trigger: { date: REMINDER.fireAt.getTime(), channelId } },
  ]);
});

it('gives a future trigger to a reminder that became due during scheduling', async () => {
  jest.setSystemTime(REMINDER.fireAt);
  await devicePush.scheduleNotification(REMINDER);
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { trigger: { date: Date.parse('2027-10-04T05:00:02Z') } },
  ]);
});
