import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function AbbreviationsScreen(): ReactElement {
  return <Screen title="Abbreviations">{null}</Screen>;
}
