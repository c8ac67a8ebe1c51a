// The iOS implementation. Metro prefers widgets.android.tsx on Android only while both have the same extension.
import { HOUR_MS } from '@downroute/aviation';
import { createLiveActivity, createWidget } from 'expo-widgets';

import { getDutyContent, getWeatherContent, type WidgetContent } from '../../widgets/content';
import { CountdownLayout, WidgetLayout } from '../../widgets/iosLayouts';
import { createTimeline } from '../../widgets/timeline';
import type { Widgets } from '../widgets';
import { connectWatch } from './watch';

/** The system ends a Live Activity after this time. */
const MAX_ACTIVITY_DURATION_MS = 8 * HOUR_MS;

const dutyWidget = createWidget('NextDuty', WidgetLayout);
const weatherWidget = createWidget('AirportWeather', WidgetLayout);
const countdownActivities = createLiveActivity('DutyCountdown', CountdownLayout);

// An activity's link and its 8 hours cannot be renewed, so each countdown gets its own activity.
let activityKey: string | undefined;

async function showCountdown(content: WidgetContent, now: Date): Promise<void> {
  const { countdownEndMs = Infinity, url } = content;
  const isDue = countdownEndMs - now.getTime() <= MAX_ACTIVITY_DURATION_MS;
  const key = isDue ? `${url} ${countdownEndMs}` : undefined;
  const props = { ...content, countdownStartMs: now.getTime(), countdownEndMs };
  const activities = countdownActivities.getInstances();
  if (isDue && key === activityKey) {
    // There is no instance if the pilot dismissed the activity; it then stays dismissed.
    await Promise.all(activities.map((activity) => activity.update(props, new Date(countdownEndMs))));
    return;
  }
  const endings = activities.map((activity) => activity.end('immediate'));
  // `start` throws while the app is in the background, and the next call then repeats it.
  if (isDue) countdownActivities.start(props, url, new Date(countdownEndMs));
  activityKey = key;
  await Promise.all(endings);
}

export const deviceWidgets: Widgets = {
  async showSummary(summary) {
    const now = new Date();
    dutyWidget.updateTimeline(createTimeline(summary, now, getDutyContent));
    weatherWidget.updateTimeline(createTimeline(summary, now, getWeatherContent));
    await showCountdown(getDutyContent(summary, now), now);
  },

  setWatchAccess: connectWatch(),
};
