import { createLiveActivity } from 'expo-widgets';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import { NOW, SUMMARY } from '../../../tests/widgetFixtures';
import { deviceWidgets } from './widgets';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => {
  const activities = { getInstances: () => [], start: jest.fn() };
  return { createWidget: () => ({ updateTimeline: jest.fn() }), createLiveActivity: () => activities };
});
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

describe('the Live Activity', () => {
  const startActivity = jest.spyOn(createLiveActivity('DutyCountdown', jest.fn()), 'start');

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    await deviceWidgets.showSummary(null);
    startActivity.mockClear();
  });

  it('starts once for one countdown', async () => {
    await deviceWidgets.showSummary(SUMMARY);
    await deviceWidgets.showSummary(SUMMARY);
    expect(startActivity).toHaveBeenCalledTimes(1);
  });

  it('starts again when a standby begins', async () => {
    for (const time of ['2026-03-03T04:00Z', '2026-03-03T06:00Z']) {
      jest.setSystemTime(new Date(time));
      await deviceWidgets.showSummary(SUMMARY);
    }
    expect(startActivity.mock.calls).toMatchObject([
      [{ label: 'Starts' }, expect.anything(), expect.anything()],
      [{ label: 'On standby' }, expect.anything(), expect.anything()],
    ]);
  });

  it('is retried after the system refused it', async () => {
    startActivity.mockImplementationOnce(() => {
      throw new Error('The app is in the background.');
    });
    await expect(deviceWidgets.showSummary(SUMMARY)).rejects.toThrow();
    await deviceWidgets.showSummary(SUMMARY);
    expect(startActivity).toHaveBeenCalledTimes(2);
  });
});

it('sends the token again once the watch app is installed', () => {
  deviceWidgets.setWatchAccess({ apiUrl: 'https://example.com', userId: 'pilot', token: 'watch-token' });
  jest.mocked(updateApplicationContext).mockClear();

  const listeners = Object.fromEntries(jest.mocked(watchEvents.on).mock.calls as [string, () => void][]);
  listeners.installed!();

  expect(updateApplicationContext).toHaveBeenCalledWith(expect.objectContaining({ token: 'watch-token' }));
});
