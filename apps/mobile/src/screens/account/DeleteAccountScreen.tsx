import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function DeleteAccountScreen(): ReactElement {
  return <Screen title="DeleteAccount">{null}</Screen>;
}
