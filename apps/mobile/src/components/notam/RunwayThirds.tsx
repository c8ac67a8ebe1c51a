import {
  describeBraking,
  describeSurface,
  rateSurface,
  type RunwayCondition,
  type RunwayThird,
  type SurfaceRating,
} from '@downroute/aviation';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '../ui';

const RATING_COLORS: Record<SurfaceRating, string> = {
  good: colors.success,
  medium: colors.gold,
  poor: colors.danger,
  unrated: colors.textSecondary,
};
const THIRD_NAMES = ['First third', 'Middle third', 'Last third'];

function Third({ third, name }: { third: RunwayThird; name: string }): ReactElement {
  const color = RATING_COLORS[rateSurface(third)];
  const braking = describeBraking(third);
  const code = third.conditionCode === undefined ? undefined : `code ${third.conditionCode}`;
  const description = [code, describeSurface(third), braking].filter(Boolean).join(', ');
  return (
    <Column fill gap="xs" accessible role="img" aria-label={`${name}: ${description}`}>
      <View style={[styles.pavement, { backgroundColor: applyOpacity(color, 0.16), borderColor: color }]}>
        <Text variant="code" color={color} align="center">
          {third.conditionCode ?? '–'}
        </Text>
      </View>
      <Column style={styles.description}>
        <Text variant="caption" color={colors.text} align="center">
          {describeSurface(third).replace(/ (mm|in)\)/g, '\u00a0$1)')}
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
  const thirds = condition.isReportedByThird ? condition.thirds : condition.thirds.slice(0, 1);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="label" color={colors.gold}>
          Runway {condition.runway}
        </Text>
        {condition.isReportedByThird && <Icon name="arrow-forward" size={12} color={colors.gold} />}
      </Row>
      <Row gap="xxs" align="flex-start">
        {thirds.map((third, index) => (
          <Third
            key={index}
            third={third}
            name={condition.isReportedByThird ? (THIRD_NAMES[index] ?? '') : 'Whole runway'}
          />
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
