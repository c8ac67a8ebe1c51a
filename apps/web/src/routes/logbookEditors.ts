import type { QueuedWrite } from '@downroute/client';

/** Returns the path of the editor of a rejected write, or null for another feature's write. */
export function getLogbookEditPath(_write: QueuedWrite): string | null {
  return null;
}
