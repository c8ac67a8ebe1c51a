import { getMonogram, type Pilot, useClient } from '@downroute/client';
import { colors, createTint, radii } from '@downroute/theme';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '../ui';

/** The photo covers the initials, which therefore show while it is unavailable. */
export function Avatar({ pilot, size = 36 }: { pilot: Pilot | null; size?: number }): ReactElement {
  const { apiUrl } = useClient();
  const { label, tone } = getMonogram(pilot);
  return (
    <View aria-hidden style={[styles.avatar, createTint(colors[tone]), { width: size, height: size }]}>
      <Text
        variant="code"
        color={colors[tone]}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.38), lineHeight: size * 0.6 }}
      >
        {label}
      </Text>
      {pilot?.avatarUrl && (
        <Image source={{ uri: apiUrl + pilot.avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
