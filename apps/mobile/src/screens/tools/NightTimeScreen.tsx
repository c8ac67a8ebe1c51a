import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function NightTimeScreen(): ReactElement {
  return <Screen title="NightTime">{null}</Screen>;
}
