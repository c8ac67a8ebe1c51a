import type { PostLabel } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Badge } from '../ui';

export function LabelBadge({ value }: { value: PostLabel | null }): ReactElement | null {
  return value && <Badge label={value.label} color={colors[value.tone]} />;
}
