import { confirmAction as confirmWithAnyIcon, type DialogOptions } from '@downroute/client';

import type { IconName } from '../components/ui/Icon';

export const confirmAction: (options: DialogOptions & { icon?: IconName }) => Promise<boolean> =
  confirmWithAnyIcon;
