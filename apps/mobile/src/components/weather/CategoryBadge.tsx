import type { FlightCategory } from '@downroute/aviation';
import { colors, flightCategoryColors, radii } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../ui';

interface CategoryBadgeProps {
  category: FlightCategory | undefined;
  /** Draws a dashed border, for conditions that are temporary or only probable. */
  isTemporary?: boolean;
}

export function getCategoryColor(category: FlightCategory | undefined): string {
  return category ? flightCategoryColors[category] : colors.textSecondary;
}

export function CategoryBadge({ category, isTemporary }: CategoryBadgeProps): ReactElement | null {
  if (!category) return null;
  return (
    <View style={styles.backing}>
      <Badge label={category} color={getCategoryColor(category)} isDashed={isTemporary} />
    </View>
  );
}

export function OutdatedBadge(): ReactElement {
  return <Badge label="Outdated" icon="time-outline" color={colors.gold} />;
}

// The opaque backing keeps a 4.5:1 contrast on tinted rows.
const styles = StyleSheet.create({ backing: { backgroundColor: colors.card, borderRadius: radii.badge } });
