import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function BlockedPilotsScreen(): ReactElement {
  return <Screen title="BlockedPilots">{null}</Screen>;
}
