import {
  getEntryConflict,
  getSingleChange,
  PREVIOUS_EXPERIENCE_KEY,
  type QueuedWrite,
} from '@downroute/client';

/** Returns the path of the editor of a rejected write, or null for another feature's write. */
export function getLogbookEditPath(write: QueuedWrite): string | null {
  if (write.type === PREVIOUS_EXPERIENCE_KEY) return '/logbook/previous-experience';
  if (getEntryConflict(write)) return `/logbook/review/${write.id}`;
  const change = getSingleChange(write);
  if (change?.kind === 'logEntry') return `/logbook/entry/${change.id}`;
  return change?.kind === 'document' ? `/documents/edit/${change.id}` : null;
}
