import type { RunwayCondition } from '@downroute/aviation';
import { listRunwayThirds } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoArrowForward } from 'react-icons/io5';

import { Column, Row, Text } from '../ui';
import styles from './Diagrams.module.css';

/** A runway as three thirds in the direction of its designator, colored by condition. */
export function RunwayThirds({ condition }: { condition: RunwayCondition }): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="label" color={colors.gold}>
          Runway {condition.runway}
        </Text>
        {condition.isReportedByThird && <IoArrowForward aria-hidden size={12} color={colors.gold} />}
      </Row>
      <div className={styles.thirds}>
        {listRunwayThirds(condition).map(({ code, surface, braking, color, accessibilityLabel }, index) => (
          <Column key={index} role="img" aria-label={accessibilityLabel}>
            <Text variant="code" color={colors[color]} className={styles.pavement}>
              {code}
            </Text>
            <Text variant="caption" color={colors.text}>
              {surface}
            </Text>
            {braking !== undefined && (
              <Text variant="caption" color={colors[color]}>
                {braking}
              </Text>
            )}
          </Column>
        ))}
      </div>
    </Column>
  );
}
