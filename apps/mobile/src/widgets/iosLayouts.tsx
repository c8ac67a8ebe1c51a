// The 'widget' directive compiles each function to a string that runs in the widget extension. It can use
// @expo/ui's exports and its own parameters, and nothing else from this module.
import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout, WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from './content';

/** `props` is empty while the system draws a placeholder. */
export function WidgetLayout(props: Partial<WidgetContent>, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { label, title, detail, url, palette, countdownEndMs, source } = props;
  if (!palette || !url) return <Text modifiers={[containerBackground('clear', 'widget')]}>Downroute</Text>;

  const rootModifiers = [containerBackground(palette.background, 'widget'), widgetURL(url)];
  if (environment.widgetFamily === 'accessoryInline')
    return <Text modifiers={rootModifiers}>{`${title} · ${detail}`}</Text>;

  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const labelModifiers = [
    font({ size: 12, weight: 'bold', design: 'monospaced' }),
    foregroundStyle(palette.accent),
    lineLimit(1),
  ];
  const noteModifiers = [
    font({ size: 11 }),
    foregroundStyle(palette.detail),
    lineLimit(1),
    minimumScaleFactor(0.8),
  ];
  const countdownModifiers = isLockScreen
    ? labelModifiers
    : [
        font({ size: 20, weight: 'bold' }),
        foregroundStyle(palette.accent),
        monospacedDigit(),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ];
  const countdown =
    countdownEndMs === undefined ? null : (
      <Text date={new Date(countdownEndMs)} dateStyle="relative" modifiers={countdownModifiers} />
    );

  return (
    <VStack
      alignment="leading"
      spacing={isLockScreen ? 0 : 3}
      modifiers={[frame({ maxWidth: 1000, alignment: 'leading' }), ...rootModifiers]}
    >
      <HStack spacing={4}>
        <Text modifiers={labelModifiers}>{label?.toUpperCase()}</Text>
        {isLockScreen ? countdown : null}
      </HStack>
      <Text
        modifiers={[
          font({ size: isLockScreen ? 15 : 24, weight: 'semibold', design: 'serif' }),
          foregroundStyle(palette.title),
          lineLimit(1),
          minimumScaleFactor(0.5),
        ]}
      >
        {title}
      </Text>
      <Text
        modifiers={[
          font({ size: isLockScreen ? 12 : 14 }),
          foregroundStyle(palette.detail),
          lineLimit(isLockScreen ? 1 : 2),
        ]}
      >
        {detail}
      </Text>
      {isLockScreen ? null : countdown}
      {isLockScreen ? null : <Spacer />}
      {source ? (
        // The widget runtime drops a Text that is nested in another.
        <HStack spacing={4}>
          <Text modifiers={noteModifiers}>{`${source.name} age`}</Text>
          <Text date={new Date(source.timeMs)} dateStyle="relative" modifiers={noteModifiers} />
        </HStack>
      ) : null}
    </VStack>
  );
}

export type CountdownContent = WidgetContent & { countdownStartMs: number; countdownEndMs: number };

export function CountdownLayout(props: CountdownContent): LiveActivityLayout {
  'widget';
  const { label, title, detail, palette, countdownStartMs, countdownEndMs } = props;
  const interval = { lower: new Date(countdownStartMs), upper: new Date(countdownEndMs) };
  // A timer text takes all available width unless it has a frame.
  const renderTimer = (size: number): ReactElement => (
    <Text
      timerInterval={interval}
      countsDown
      modifiers={[
        font({ size, weight: 'bold' }),
        foregroundStyle(palette.accent),
        monospacedDigit(),
        multilineTextAlignment('trailing'),
        frame({ width: size * 4.4 }),
      ]}
    />
  );
  const icon = <Image systemName="airplane" color={palette.accent} />;
  const renderRow = (timerSize: number, inset: number): ReactElement => (
    <HStack modifiers={[padding({ all: inset }), activityBackgroundTint(palette.background)]}>
      <VStack alignment="leading" spacing={2}>
        <Text
          modifiers={[
            font({ size: 12, weight: 'bold', design: 'monospaced' }),
            foregroundStyle(palette.accent),
          ]}
        >
          {label.toUpperCase()}
        </Text>
        <Text
          modifiers={[
            font({ size: 20, weight: 'semibold', design: 'serif' }),
            foregroundStyle(palette.title),
            lineLimit(1),
            minimumScaleFactor(0.5),
          ]}
        >
          {title}
        </Text>
        <Text
          modifiers={[
            font({ size: 13 }),
            foregroundStyle(palette.detail),
            lineLimit(1),
            minimumScaleFactor(0.6),
          ]}
        >
          {detail}
        </Text>
      </VStack>
      <Spacer />
      {renderTimer(timerSize)}
    </HStack>
  );
  return {
    banner: renderRow(28, 16),
    bannerSmall: renderRow(14, 6),
    compactLeading: icon,
    compactTrailing: renderTimer(14),
    minimal: icon,
    expandedBottom: renderRow(28, 8),
  };
}
