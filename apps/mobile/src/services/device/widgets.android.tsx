import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { AndroidWidget } from '../../widgets/AndroidWidget';
import { getDutyContent, getWeatherContent } from '../../widgets/content';
import type { Summary, Widgets } from '../widgets';

const SUMMARY_KEY = 'downroute/widget-summary';
const WIDGET_NAMES = ['NextDuty', 'AirportWeather'];

async function renderStoredSummary({ widgetName }: { widgetName: string }): Promise<ReactElement> {
  const summary = JSON.parse((await AsyncStorage.getItem(SUMMARY_KEY)) ?? 'null') as Summary | null;
  const getContent = widgetName === 'NextDuty' ? getDutyContent : getWeatherContent;
  const now = new Date();
  return <AndroidWidget content={getContent(summary, now)} now={now} />;
}

// The system runs this task without opening the app, so it is registered when the entry point loads.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
  renderWidget(await renderStoredSummary(widgetInfo)),
);

export const deviceWidgets: Widgets = {
  async showSummary(summary) {
    await AsyncStorage.setItem(SUMMARY_KEY, JSON.stringify(summary));
    await Promise.all(
      WIDGET_NAMES.map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget: renderStoredSummary }),
      ),
    );
  },

  // Wear OS shows the phone's notifications and needs no token.
  setWatchAccess: () => undefined,
};
