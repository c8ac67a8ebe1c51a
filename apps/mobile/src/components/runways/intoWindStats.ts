import { formatCrosswind, formatHeadwind, type IntoWindRunway, isTailwind } from '@downroute/aviation';
import { colors } from '@downroute/theme';

import type { Stat } from '../ui';

export function createIntoWindStats({
  idents,
  wind: { steady, gust },
}: IntoWindRunway): Record<'identStat' | 'headwindStat' | 'crosswindStat', Stat> {
  return {
    identStat: { label: 'Into wind', value: idents.join(' ') },
    headwindStat: {
      label: 'Headwind',
      value: formatHeadwind(steady),
      note: gust && `Gust ${formatHeadwind(gust)}`,
      color: isTailwind(steady) ? colors.gold : undefined,
    },
    crosswindStat: {
      label: 'Crosswind',
      value: formatCrosswind(steady),
      note: gust && `Gust ${gust.crosswindKt} kt`,
    },
  };
}
