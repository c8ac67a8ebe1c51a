import { describeLightSegments, type LightPhase, type LightSegment } from '@downroute/aviation';
import { colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../ui';

export const LIGHT_PHASES: Record<LightPhase, { color: string; icon: IconName }> = {
  day: { color: colors.gold, icon: 'sunny' },
  twilight: { color: colors.violet, icon: 'partly-sunny' },
  night: { color: colors.night, icon: 'moon' },
};

/** The fraction of the bar that an icon needs. */
const MIN_ICON_WIDTH = 0.07;

/** The block time from left to right, divided into day, twilight and night. */
export function DayNightBar({ segments }: { segments: LightSegment[] }): ReactElement {
  const totalMinutes = segments.reduce((total, { minutes }) => total + minutes, 0);
  return (
    <View accessible role="img" aria-label={describeLightSegments(segments)} style={styles.bar}>
      {segments.map(({ phase, minutes }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: minutes, backgroundColor: LIGHT_PHASES[phase].color }]}
        >
          {minutes / totalMinutes >= MIN_ICON_WIDTH && (
            <Icon name={LIGHT_PHASES[phase].icon} size={14} color={colors.textOnAccent} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 26, flexDirection: 'row', gap: spacing.xxs, borderRadius: radii.input, overflow: 'hidden' },
  segment: { alignItems: 'center', justifyContent: 'center' },
});
