import { applyOpacity, colors, heroGradient, radii, spacing } from '@downroute/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: PressHandler;
  /** Colors the border. */
  color?: string;
  /** Removes the padding and the gap, for rows that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Card({ onPress, color, isFlush, style, ...props }: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    color !== undefined && { borderColor: applyOpacity(color, 0.4) },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

interface HeroCardProps extends Omit<CardProps, 'isFlush'> {
  label: string;
  /** Shown at the right end of the header. */
  detail?: string;
  /** Reaches the edges; usually a `StatRow`. */
  footer?: ReactNode;
}

/** The one emphasized card of a screen. Secondary text on it must use `colors.textSoft`. */
export function HeroCard({
  label,
  detail,
  footer,
  color = colors.accent,
  children,
  ...props
}: HeroCardProps): ReactElement {
  const gradient =
    color === colors.accent
      ? heroGradient
      : ([applyOpacity(color, 0.1), applyOpacity(color, 0.17), applyOpacity(color, 0.02)] as const);
  return (
    <Card isFlush color={color} {...props}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.padded}>
        <Row>
          <Text variant="label" color={color} style={styles.shrink}>
            {label}
          </Text>
          <View style={[styles.rule, { backgroundColor: applyOpacity(color, 0.25) }]} />
          {detail !== undefined && (
            <Text variant="label" color={colors.textSoft} style={styles.shrink}>
              {detail}
            </Text>
          )}
        </Row>
        {children}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
  rule: { flex: 1, height: 1 },
  shrink: { flexShrink: 1 },
});
