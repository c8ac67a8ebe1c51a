import type { DutyGauge } from '@downroute/client';
import { applyOpacity, colors, dutyToneColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../ui';

const SIZE = 124;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
/** The text must stay inside the ring. */
const MAX_TEXT_SCALE = 1.15;

export function DutyGaugeRing({
  gauge,
  neutralColor,
}: {
  gauge: DutyGauge;
  neutralColor: string;
}): ReactElement {
  const color = gauge.tone === 'neutral' ? neutralColor : dutyToneColors[gauge.tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`${gauge.label} ${gauge.value}, ${gauge.caption}`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE_PROPS} stroke={applyOpacity(color, 0.16)} />
        {gauge.fraction !== undefined && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[gauge.fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {gauge.label}
      </Text>
      <Text variant="largeValue" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {gauge.value}
      </Text>
      <Text variant="caption" color={colors.textSoft} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {gauge.caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
