import { colors, radii } from '@downroute/theme';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';
import { Column } from './Stack';

const LINE_WIDTHS = ['40%', '92%', '70%'] as const;

/** Pulsing cards that stand in for content while it loads. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <Column gap="md">
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { height: 12, borderRadius: radii.badge, backgroundColor: colors.border },
});
