import type { FlightCategory } from '@downroute/aviation';
import { colors, flightCategoryColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoTimeOutline } from 'react-icons/io5';

import { Badge } from '../ui';
import styles from './Weather.module.css';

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
  if (!category) return null;
  return (
    <span className={styles.categoryBadge}>
      <Badge label={category} color={getCategoryColor(category)} isDashed={isTemporary} />
    </span>
  );
}

export function OutdatedBadge(): ReactElement {
  return <Badge label="Outdated" icon={IoTimeOutline} color={colors.gold} />;
}
