import { useNextArrival } from '@downroute/client';
import type { ReactElement } from 'react';

import { BriefingCard } from '../weather/BriefingCard';

export function ArrivalBriefingCard(): ReactElement | null {
  const sector = useNextArrival();
  return sector ? <BriefingCard sector={sector} to={`/airports/${sector.arr}`} /> : null;
}
