import type { RunwayCondition } from '@downroute/aviation';
import { listRunwayThirds, type RunwayThirdModel } from '@downroute/client';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '../ui';

function Third({ third }: { third: RunwayThirdModel }): ReactElement {
  const { code, surface, braking, accessibilityLabel } = third;
  const color = colors[third.color];
  return (
    <Column fill gap="xs" accessible role="img" aria-label={accessibilityLabel}>
      <View style={[styles.pavement, { backgroundColor: applyOpacity(color, 0.16), borderColor: color }]}>
        <Text variant="code" color={color} align="center">
          {code}
        </Text>
      </View>
      <Column style={styles.description}>
        <Text variant="caption" color={colors.text} align="center">
          {surface}
        </Text>
        {braking !== undefined && (
          <Text variant="caption" color={color} align="center">
            {braking}
          </Text>
        )}
      </Column>
    </Column>
  );
}

/** A runway as three thirds in the direction of its designator, colored by condition. */
export function RunwayThirds({ condition }: { condition: RunwayCondition }): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="label" color={colors.gold}>
          Runway {condition.runway}
        </Text>
        {condition.isReportedByThird && <Icon name="arrow-forward" size={12} color={colors.gold} />}
      </Row>
      <Row gap="xxs" align="flex-start">
        {listRunwayThirds(condition).map((third, index) => (
          <Third key={index} third={third} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pavement: {
    paddingVertical: spacing.xs,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radii.badge / 2,
  },
  description: { paddingHorizontal: spacing.xxs },
});
