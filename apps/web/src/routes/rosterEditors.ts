import { getSingleChange, type QueuedWrite } from '@downroute/client';

/** Returns the path of the editor of a rejected write, or null for another feature's write. */
export function getRosterEditPath(write: QueuedWrite): string | null {
  const change = getSingleChange(write);
  return change?.kind === 'duty' && change.record ? `/roster/edit?id=${change.id}` : null;
}
