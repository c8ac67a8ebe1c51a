import {
  decodeWeatherRecord,
  DUTY_TYPE_LABELS,
  type Duty,
  findCurrentOrNextDuty,
  findNextArrival,
  formatDutyName,
  formatUtcDayMonth,
  formatUtcTime,
  formatUtcWeekday,
  formatWind,
  isMetarOutdated,
  isStandbyType,
} from '@downroute/aviation';
import { colors, flightCategoryColors } from '@downroute/theme';

import type { Summary } from '../services/widgets';

/** What one widget shows at one time. iOS stores it as a property list, so no value may be null or undefined. */
export interface WidgetContent {
  label: string;
  title: string;
  detail: string;
  url: string;
  palette: { background: string; accent: string; title: string; detail: string };
  /** The end of the countdown, in epoch milliseconds. */
  countdownEndMs?: number;
  /** The data's name and time, from which the widget shows its age. */
  source?: { name: string; timeMs: number };
}

type ContentFields = Omit<WidgetContent, 'url' | 'palette'> & { path: string; accent?: string };

function createContent({ path, accent = colors.accent, ...fields }: ContentFields): WidgetContent {
  return {
    ...fields,
    url: `downroute://${path}`,
    palette: { background: colors.card, accent, title: colors.text, detail: colors.textSoft },
  };
}

const SIGNED_OUT_CONTENT = createContent({
  label: 'Downroute',
  title: 'Signed out',
  detail: 'Tap to sign in',
  path: '',
});

/** The fields that a summary lacks do not affect a widget, and get neutral values. */
function parseDuties({ duties }: Summary): Duty[] {
  return duties.map((duty) => ({
    ...duty,
    source: 'manual',
    importUid: null,
    importKey: null,
    callOut: null,
    isAugmented: false,
    title: '',
    isAllDay: false,
    isReportEstimated: false,
    isEndEstimated: false,
    reportAt: new Date(duty.reportAt),
    endAt: new Date(duty.endAt),
    sectors: duty.sectors.map((sector) => ({
      ...sector,
      std: new Date(sector.std),
      sta: new Date(sector.sta),
    })),
  }));
}

export function getDutyContent(summary: Summary | null, now: Date): WidgetContent {
  if (!summary) return SIGNED_OUT_CONTENT;
  const source = { name: 'Roster', timeMs: Date.parse(summary.generatedAt) };
  const duty = findCurrentOrNextDuty(parseDuties(summary), now);
  if (!duty)
    return createContent({
      label: 'Next duty',
      title: 'No duties',
      detail: 'Tap to open your roster',
      path: 'roster',
      source,
    });

  const fields = { title: formatDutyName(duty), path: `duties/${duty.id}`, source };
  const { reportAt, endAt, type } = duty;
  if (now < reportAt) {
    const detail = `${formatUtcWeekday(reportAt)} ${formatUtcDayMonth(reportAt)} ${formatUtcTime(reportAt)}`;
    return createContent({
      ...fields,
      label: isStandbyType(type) ? 'Starts' : 'Report',
      detail,
      countdownEndMs: reportAt.getTime(),
    });
  }
  const detail = `Until ${formatUtcTime(endAt)}`;
  if (!isStandbyType(type))
    return createContent({ ...fields, label: 'On duty', detail, accent: colors.success });
  return createContent({
    ...fields,
    label: `On ${DUTY_TYPE_LABELS[type].toLowerCase()}`,
    detail,
    accent: colors.gold,
    countdownEndMs: endAt.getTime(),
  });
}

/** Shows the METAR of the next arrival, or else of the home base. */
export function getWeatherContent(summary: Summary | null, now: Date): WidgetContent {
  if (!summary) return SIGNED_OUT_CONTENT;
  if (!summary.proUntil || new Date(summary.proUntil) <= now) {
    return createContent({
      label: 'Weather',
      title: 'With Pro',
      detail: 'The METAR of your next arrival',
      path: 'subscription',
      accent: colors.gold,
    });
  }
  const icao = findNextArrival(parseDuties(summary), now)?.arr ?? summary.homeBase ?? '';
  const fields = { title: icao, path: `airports/${icao}` };
  const report = summary.weather.find((item) => item.icao === icao);
  const weather = report && decodeWeatherRecord({ ...report, fetchedAt: summary.generatedAt });
  if (!weather?.metarRaw || !weather.observedAt)
    return createContent({
      ...fields,
      label: 'No report',
      detail: 'Tap to check again',
      accent: colors.gold,
    });

  const source = { name: 'METAR', timeMs: weather.observedAt.getTime() };
  if (isMetarOutdated(weather, now))
    return createContent({
      ...fields,
      label: 'Outdated',
      detail: 'Tap to refresh',
      accent: colors.gold,
      source,
    });
  const category = weather.metar?.confirmedCategory;
  const detail = weather.metar?.wind ? formatWind(weather.metar.wind) : weather.metarRaw;
  return createContent({
    ...fields,
    label: category ?? 'Weather',
    detail,
    accent: category && flightCategoryColors[category],
    source,
  });
}
