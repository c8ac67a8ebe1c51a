import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function ProfileEditScreen(): ReactElement {
  return <Screen title="ProfileEdit">{null}</Screen>;
}
