import { useNextArrival } from '@downroute/client';
import type { ReactElement } from 'react';

import { Column, Text } from '../ui';
import { BriefingCard } from '../weather/BriefingCard';

export function ArrivalBriefingCard(): ReactElement | null {
  const sector = useNextArrival();
  if (!sector) return null;
  return (
    <Column gap="sm">
      <BriefingCard sector={sector} to={`/airports/${sector.arr}`} />
      <Text variant="caption" align="center">
        Not for navigational use. Check official sources.
      </Text>
    </Column>
  );
}
