import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../../constants/layout';

interface SlidingThumbProps {
  index: number;
  segmentCount: number;
  style: StyleProp<ViewStyle>;
}

function Thumb({
  index,
  width,
  style,
}: Omit<SlidingThumbProps, 'segmentCount'> & { width: number }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(index * width, SPRING_CONFIG) }],
  }));
  return (
    <Animated.View style={[styles.thumb, { width }, animatedStyle]}>
      <View style={[styles.thumb, style]} />
    </Animated.View>
  );
}

/** Fills its parent and marks segment `index` of `segmentCount` equal segments. */
export function SlidingThumb({ index, segmentCount, style }: SlidingThumbProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(0);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      {trackWidth > 0 && index >= 0 && (
        <Thumb key={trackWidth} index={index} width={trackWidth / segmentCount} style={style} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ thumb: { flex: 1 } });
