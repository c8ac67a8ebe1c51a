import { colors, logoMark } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Row } from './Layout';
import { Text } from './Text';

export function Wordmark({ isLarge }: { isLarge?: boolean }): ReactElement {
  return (
    <Row>
      <svg aria-hidden width={isLarge ? 64 : 32} viewBox={logoMark.viewBox}>
        <path
          d={logoMark.routePath}
          stroke={colors.accent}
          strokeWidth={logoMark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <circle {...logoMark.origin} fill={colors.gold} />
        <path d={logoMark.aircraftPath} fill={colors.text} />
      </svg>
      <Text variant={isLarge ? 'hero' : 'heading'}>Downroute</Text>
    </Row>
  );
}
