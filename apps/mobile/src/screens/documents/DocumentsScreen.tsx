import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function DocumentsScreen(): ReactElement {
  return <Screen title="Documents">{null}</Screen>;
}
