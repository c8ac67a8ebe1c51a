import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function ReportsScreen(): ReactElement {
  return <Screen title="Reports">{null}</Screen>;
}
