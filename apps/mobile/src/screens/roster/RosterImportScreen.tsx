import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function RosterImportScreen(): ReactElement {
  return <Screen title="RosterImport">{null}</Screen>;
}
