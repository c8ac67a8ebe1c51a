import { type DutyMilestone, formatCountdown, useNow } from '@downroute/client';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text } from '../ui';

const COUNTDOWN_INTERVAL_MS = 1000;

interface ReadoutProps {
  label: string;
  value: string;
  color: string;
  role?: 'timer';
}

function Readout({ label, value, color, role }: ReadoutProps): ReactElement {
  return (
    <View accessible role={role ?? 'group'} aria-label={`${label} ${value}`} style={styles.readout}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text variant="clock" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** A component of its own, so that nothing else renders each second. */
function Countdown({ milestone, color }: { milestone: DutyMilestone; color: string }): ReactElement {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const value = formatCountdown(milestone.time.getTime() - now.getTime());
  return <Readout role="timer" label={milestone.countdownLabel} value={value} color={color} />;
}

export function DutyReadouts({
  milestone,
  color,
}: {
  milestone: DutyMilestone;
  color: string;
}): ReactElement {
  return (
    <Column gap="sm" fill>
      <Countdown milestone={milestone} color={color} />
      <Readout label={`${milestone.label} UTC`} value={milestone.utcClock} color={colors.text} />
      <Readout label="Local" value={milestone.localClock} color={colors.textSoft} />
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: applyOpacity(colors.page, 0.6),
  },
  label: { flex: 1, letterSpacing: 0.4 },
  value: { flexShrink: 0 },
});
