import type { FlightCategory } from '@downroute/aviation';
import { colors, flightCategoryColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoTimeOutline } from 'react-icons/io5';

import { Badge } from '../ui';

export function getCategoryColor(category: FlightCategory | undefined): string {
  return category ? flightCategoryColors[category] : colors.textSecondary;
}

export function CategoryBadge({
  category,
  isTemporary,
}: {
  category?: FlightCategory;
  isTemporary?: boolean;
}): ReactElement | null {
  return category ? (
    <Badge label={category} color={getCategoryColor(category)} isDashed={isTemporary} />
  ) : null;
}

export function OutdatedBadge(): ReactElement {
  return <Badge label="Outdated" icon={IoTimeOutline} color={colors.gold} />;
}
