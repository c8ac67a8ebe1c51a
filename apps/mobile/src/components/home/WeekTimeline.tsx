import {
  type ChainDay,
  createUtcTime,
  formatDutyName,
  formatUtcWeekday,
  isWorkingType,
  padTwoDigits,
} from '@downroute/aviation';
import { formatWeekdayDate } from '@downroute/client';
import { applyOpacity, colors, dutyTypeColors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { DUTY_TYPE_ICONS } from '../roster/dutyIcons';
import { Card, Column, Icon, Row, Text } from '../ui';

const TRACK_HEIGHT = 120;
const ICON_SIZE = 13;
const HOUR_MARKS = [6, 12, 18];
/** Seven columns must fit a small phone. */
const MAX_TEXT_SCALE = 1.15;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function DayColumn({ day: { date, segments, nowFraction } }: { day: ChainDay }): ReactElement {
  const time = createUtcTime(date);
  const dutyNames = segments.map(({ duty }) => formatDutyName(duty)).join(', ');
  const textColor = nowFraction === undefined ? undefined : colors.accent;
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={`${formatWeekdayDate(time)}: ${dutyNames || 'nothing planned'}`}
    >
      <Text
        variant="label"
        color={textColor}
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.weekday}
      >
        {formatUtcWeekday(time)}
      </Text>
      <Text variant="strong" color={textColor} align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {time.getUTCDate()}
      </Text>
      <View style={styles.track}>
        {HOUR_MARKS.map((hour) => (
          <View key={hour} style={[styles.hourLine, { top: formatPercentage(hour / 24) }]} />
        ))}
        {segments.map(({ duty, startFraction, endFraction }) => {
          const color = dutyTypeColors[duty.type];
          const isSolid = isWorkingType(duty.type) && !duty.isAllDay;
          const heightFraction = endFraction - startFraction;
          return (
            <View
              key={duty.id}
              style={[
                styles.segment,
                { top: formatPercentage(startFraction), height: formatPercentage(heightFraction) },
                { backgroundColor: isSolid ? color : applyOpacity(color, 0.16) },
              ]}
            >
              {heightFraction * TRACK_HEIGHT > ICON_SIZE + spacing.xs && (
                <Icon
                  name={DUTY_TYPE_ICONS[duty.type]}
                  size={ICON_SIZE}
                  color={isSolid ? colors.textOnAccent : color}
                />
              )}
            </View>
          );
        })}
        {nowFraction !== undefined && (
          <View style={[styles.nowLine, { top: formatPercentage(nowFraction) }]} />
        )}
      </View>
    </Column>
  );
}

/** Seven days side by side, each from midnight to midnight at the home base. */
export function WeekTimeline({
  days,
  onPress,
}: {
  days: readonly ChainDay[];
  onPress: () => void;
}): ReactElement {
  return (
    <Card onPress={onPress} aria-label="Week at a glance. Open roster">
      <Row gap="xs" align="flex-end">
        <View style={styles.axis}>
          {HOUR_MARKS.map((hour) => (
            <Text
              key={hour}
              variant="label"
              maxFontSizeMultiplier={1}
              style={[styles.hourLabel, { top: formatPercentage(hour / 24) }]}
            >
              {padTwoDigits(hour)}
            </Text>
          ))}
        </View>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  weekday: { letterSpacing: 0.4 },
  track: {
    height: TRACK_HEIGHT,
    marginTop: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.page,
  },
  axis: { width: 18, height: TRACK_HEIGHT },
  hourLabel: { position: 'absolute', marginTop: -7.5, letterSpacing: 0 },
  hourLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.separator },
  segment: {
    position: 'absolute',
    left: 0,
    right: 0,
    minHeight: 3,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nowLine: {
    position: 'absolute',
    left: -2,
    right: -2,
    height: 2,
    marginTop: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
});
