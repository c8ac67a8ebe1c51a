import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function AirportsScreen(): ReactElement {
  return <Screen title="Airports">{null}</Screen>;
}
