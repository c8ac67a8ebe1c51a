import type { ReactElement } from 'react';

export function SubscriptionCard(): ReactElement | null {
  return null;
}
