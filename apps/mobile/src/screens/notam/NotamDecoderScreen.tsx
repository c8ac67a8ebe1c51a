import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function NotamDecoderScreen(): ReactElement {
  return <Screen title="NotamDecoder">{null}</Screen>;
}
