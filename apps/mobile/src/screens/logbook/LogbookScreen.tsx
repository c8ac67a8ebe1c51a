import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function LogbookScreen(): ReactElement {
  return <Screen title="Logbook">{null}</Screen>;
}
