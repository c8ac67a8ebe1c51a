import type { FlightCategory } from '@downroute/aviation';
import { colors, flightCategoryColors } from '@downroute/theme';
import type { ReactElement } from 'react';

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
  return category ? (
    <Badge label={category} color={getCategoryColor(category)} isDashed={isTemporary} />
  ) : null;
}

export function OutdatedBadge(): ReactElement {
  return <Badge label="Outdated" icon="time-outline" color={colors.gold} />;
}
