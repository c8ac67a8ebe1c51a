import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function CommunityScreen(): ReactElement {
  return <Screen title="Community">{null}</Screen>;
}
