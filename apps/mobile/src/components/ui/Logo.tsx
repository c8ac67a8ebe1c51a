import { colors, logoMark } from '@downroute/theme';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Row } from './Stack';
import { Text } from './Text';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={logoMark.viewBox}>
      <Path
        d={logoMark.routePath}
        stroke={colors.accent}
        strokeWidth={logoMark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle {...logoMark.origin} fill={colors.gold} />
      <Path d={logoMark.aircraftPath} fill={colors.text} />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  return (
    <Row>
      <Logo size={44} />
      <Text variant="display">Downroute</Text>
    </Row>
  );
}
