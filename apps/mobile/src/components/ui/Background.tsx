import { backgroundGlows, backgroundGradient } from '@downroute/theme';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

export function Background(): ReactElement {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {backgroundGradient.map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
        {backgroundGlows.map(({ color, opacity }, index) => (
          <RadialGradient key={color} id={`${id}-${index}`}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={1} height={1} fill={`url(#${id})`} />
      {backgroundGlows.map((glow, index) => (
        <Ellipse
          key={glow.color}
          cx={glow.centerX}
          cy={glow.centerY}
          rx={glow.radiusX}
          ry={glow.radiusY}
          fill={`url(#${id}-${index})`}
        />
      ))}
    </Svg>
  );
}
