import { useIsPro, useSession } from '@downroute/client';
import type { ReactElement } from 'react';

import { ProOffer } from '../../components/subscription/ProOffer';
import { ProStatus } from '../../components/subscription/ProStatus';

export function SubscriptionScreen(): ReactElement {
  const proUntil = useSession().user?.proUntil;
  return useIsPro() && proUntil ? <ProStatus proUntil={proUntil} /> : <ProOffer />;
}
