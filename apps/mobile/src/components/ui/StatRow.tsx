import { applyOpacity, colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SINGLE_LINE, Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  note?: string;
  color?: string;
}

const getLineProps = (text: string): object => (/\s/.test(text) ? {} : SINGLE_LINE);

/** Equal cells with dividers, for the bottom edge of a flush card. Up to four fit a phone. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, note, color }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.divider]}>
          <Text
            variant="label"
            color={colors.gold}
            align="center"
            style={styles.label}
            {...getLineProps(label)}
          >
            {label}
          </Text>
          <Text variant="value" color={color} align="center" {...getLineProps(value)}>
            {value}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color={colors.textSoft} align="center">
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const DIVIDER_COLOR = applyOpacity(colors.accent, 0.18);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: DIVIDER_COLOR },
  cell: { flex: 1, gap: spacing.xxs, paddingVertical: 10, paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderColor: DIVIDER_COLOR },
  label: { letterSpacing: 0.4 },
});
