import type { QueuedWrite } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoAlertCircle, IoTimeOutline } from 'react-icons/io5';

import { Badge } from '../ui';

/** Marks a record whose last change the server has not confirmed. */
export function WriteBadge({ write }: { write: QueuedWrite | undefined }): ReactElement | null {
  if (!write) return null;
  return write.error ? (
    <Badge label="Needs review" icon={IoAlertCircle} color={colors.danger} />
  ) : (
    <Badge label="Not sent yet" icon={IoTimeOutline} color={colors.gold} />
  );
}
