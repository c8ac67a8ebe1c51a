import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function SubscriptionScreen(): ReactElement {
  return <Screen title="Subscription">{null}</Screen>;
}
