import type { ReactElement } from 'react';

export function SubscriptionStatus(): ReactElement | null {
  return null;
}
