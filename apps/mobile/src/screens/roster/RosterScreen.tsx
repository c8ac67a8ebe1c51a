import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function RosterScreen(): ReactElement {
  return <Screen title="Roster">{null}</Screen>;
}
