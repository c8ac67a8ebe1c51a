import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function BlockTimeScreen(): ReactElement {
  return <Screen title="BlockTime">{null}</Screen>;
}
