import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function MaxFdpScreen(): ReactElement {
  return <Screen title="MaxFdp">{null}</Screen>;
}
