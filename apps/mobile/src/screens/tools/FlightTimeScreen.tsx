import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function FlightTimeScreen(): ReactElement {
  return <Screen title="FlightTime">{null}</Screen>;
}
