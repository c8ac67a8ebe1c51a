import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function CrosswindScreen(): ReactElement {
  return <Screen title="Crosswind">{null}</Screen>;
}
