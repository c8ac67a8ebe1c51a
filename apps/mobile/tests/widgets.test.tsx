import { AndroidWidget } from '../src/widgets/AndroidWidget';
import { getDutyContent, getWeatherContent } from '../src/widgets/content';
import { CountdownLayout, WidgetLayout } from '../src/widgets/iosLayouts';
import { createTimeline } from '../src/widgets/timeline';
import { renderIosLayout } from './iosWidgetRuntime';
import { NOW, SUMMARY } from './widgetFixtures';

const { buildWidgetTree } = jest.requireActual<{ buildWidgetTree: (element: unknown) => unknown }>(
  'react-native-android-widget/src/api/build-widget-tree',
);

const STATES = [
  ['signed out', getDutyContent(null, NOW), 'Signed out', 'downroute://'],
  ['no duty', getDutyContent({ ...SUMMARY, duties: [] }, NOW), 'No duties', 'downroute://roster'],
  ['next duty', getDutyContent(SUMMARY, NOW), 'Mon 2 Mar 08:00Z', 'downroute://duties/flight'],
  [
    'standby',
    getDutyContent(SUMMARY, new Date('2026-03-03T06:00:00Z')),
    'Until 13:00Z',
    'downroute://duties/standby',
  ],
  ['free', getWeatherContent({ ...SUMMARY, proUntil: null }, NOW), 'With Pro', 'downroute://subscription'],
  ['weather', getWeatherContent(SUMMARY, NOW), 'MVFR', 'downroute://airports/EDDF'],
  [
    'outdated',
    getWeatherContent(SUMMARY, new Date('2026-03-02T09:00:00Z')),
    'OUTDATED',
    'downroute://airports/EDDF',
  ],
  [
    'no report',
    getWeatherContent({ ...SUMMARY, weather: [] }, NOW),
    'NO REPORT',
    'downroute://airports/EDDF',
  ],
] as const;

describe.each(STATES)('the %s state', (_, content, expectedText, expectedUrl) => {
  it.each(['systemSmall', 'accessoryRectangular'])(
    'renders with its link as an iOS %s widget',
    (widgetFamily) => {
      const tree = renderIosLayout(WidgetLayout, content, { widgetFamily });
      expect(tree).toContain(expectedText);
      expect(tree).toContain(`"url":"${expectedUrl}"`);
    },
  );

  it('renders with its link as an Android widget', () => {
    const tree = JSON.stringify(buildWidgetTree(<AndroidWidget content={content} now={NOW} />));
    expect(tree).toContain(expectedText);
    expect(tree).toContain(`"uri":"${expectedUrl}"`);
  });

  it('holds no null or undefined, which a property list cannot store', () => {
    expect(Object.values(content).filter((value) => value === null || value === undefined)).toEqual([]);
  });
});

it('the iOS placeholder renders without props', () => {
  expect(renderIosLayout(WidgetLayout, {}, { widgetFamily: 'systemSmall' })).toContain('Downroute');
});

it("the iOS widget shows the data's age", () => {
  const tree = renderIosLayout(WidgetLayout, getWeatherContent(SUMMARY, NOW), {
    widgetFamily: 'systemSmall',
  });
  expect(tree).toContain(`"date":${Date.parse('2026-03-02T05:50Z')}`);
});

it('the Live Activity counts down to the report', () => {
  const props = { ...getDutyContent(SUMMARY, NOW), countdownStartMs: NOW.getTime() };
  expect(renderIosLayout(CountdownLayout, props)).toContain(`"upper":${Date.parse('2026-03-02T08:00Z')}`);
});

it('the duty timeline moves on at each report and end', () => {
  expect(
    createTimeline(SUMMARY, NOW, getDutyContent).map(
      ({ date, props }) => `${date.toISOString().slice(8, 16)} ${props.label} ${props.title}`,
    ),
  ).toEqual([
    '02T06:00 Report LHR–FRA',
    '02T08:00 On duty LHR–FRA',
    '02T11:00 Starts Standby',
    '03T05:00 On standby Standby',
    '03T13:00 Next duty No duties',
  ]);
});

it('the weather timeline turns outdated, follows the roster and ends with Pro', () => {
  expect(
    createTimeline(SUMMARY, NOW, getWeatherContent).map(({ props }) => `${props.title} ${props.label}`),
  ).toEqual(['EDDF MVFR', 'EDDF Outdated', 'EGLL No report', 'With Pro Weather']);
});

it('a timeline ends after 30 days', () => {
  const summary = { ...SUMMARY, proUntil: '2026-04-02T00:00:00Z' };
  expect(createTimeline(summary, NOW, getWeatherContent).at(-1)?.props.title).toBe('EGLL');
});
