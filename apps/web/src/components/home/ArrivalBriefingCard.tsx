import type { ReactElement } from 'react';

export function ArrivalBriefingCard(): ReactElement | null {
  return null;
}
