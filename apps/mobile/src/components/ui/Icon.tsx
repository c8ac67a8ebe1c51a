import { applyOpacity, colors, radii } from '@downroute/theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.textSecondary }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** An icon on a tinted square whose side is `size`. */
export function IconTile({ name, size = 36, color = colors.accent }: IconProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: applyOpacity(color, 0.13),
          borderRadius: Math.max(radii.input, size * 0.3),
        },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
