import type { WeekStripDay } from '@downroute/aviation';
import { describeScheduleDay } from '@downroute/client';
import { applyOpacity, colors, fontSizes, radii, spacing } from '@downroute/theme';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, SINGLE_LINE, Text, Touchable } from '../ui';

const TRACK_HEIGHT = 48;
const MIN_PERIOD_HEIGHT = 2;

/** Runs from 00:00Z at the top to 24:00Z at the bottom. */
function DayTrack({ day }: { day: WeekStripDay }): ReactElement {
  return (
    <View style={styles.track}>
      {day.periods.map(({ startFraction, endFraction }) => {
        const height = Math.max(MIN_PERIOD_HEIGHT, (endFraction - startFraction) * TRACK_HEIGHT);
        return (
          <View key={startFraction} style={[styles.period, { top: startFraction * TRACK_HEIGHT, height }]} />
        );
      })}
      {day.markerFraction !== undefined && (
        <View style={[styles.marker, { top: day.markerFraction * (TRACK_HEIGHT - styles.marker.height) }]} />
      )}
    </View>
  );
}

/** Seven days of a schedule. A tap on a day shows its times. */
export function WeekStrip({
  days,
  scheduleText,
}: {
  days: WeekStripDay[];
  scheduleText: string;
}): ReactElement {
  const [selectedIndex, setSelectedIndex] = useRecyclingState(0, [scheduleText]);
  const selectedDay = days[selectedIndex];
  return (
    <Column gap="xs">
      <Text variant="label" numberOfLines={2}>
        {scheduleText}
      </Text>
      <Row gap="xxs" role="radiogroup" aria-label="Schedule">
        {days.map((day, index) => (
          <Touchable
            key={day.weekday}
            role="radio"
            aria-label={describeScheduleDay(day)}
            aria-checked={index === selectedIndex}
            haptic="selection"
            onPress={() => setSelectedIndex(index)}
            style={[styles.day, index === selectedIndex && styles.selectedDay]}
          >
            <Text
              variant="caption"
              align="center"
              {...SINGLE_LINE}
              style={styles.weekday}
              color={index === selectedIndex ? colors.text : undefined}
            >
              {day.weekday}
            </Text>
            <DayTrack day={day} />
          </Touchable>
        ))}
        <Column aria-hidden justify="space-between" style={styles.axis}>
          <Text variant="caption">00Z</Text>
          <Text variant="caption">24Z</Text>
        </Column>
      </Row>
      {selectedDay && (
        <Text variant="small" color={colors.text}>
          {describeScheduleDay(selectedDay)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.badge + 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  weekday: { fontSize: fontSizes.label },
  axis: { height: TRACK_HEIGHT + spacing.sm, alignSelf: 'flex-end' },
  selectedDay: { borderColor: colors.inputBorder },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.badge,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  period: { position: 'absolute', left: 0, right: 0, backgroundColor: applyOpacity(colors.accent, 0.6) },
  marker: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.text },
});
