import {
  getEntryConflict,
  getSingleChange,
  PREVIOUS_EXPERIENCE_KEY,
  type QueuedWrite,
} from '@downroute/client';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

/** Returns the action that opens the editor of a failed write, or null for another feature's write. */
export function getLogbookEditAction(write: QueuedWrite): NavigationAction | null {
  if (write.type === PREVIOUS_EXPERIENCE_KEY) return CommonActions.navigate('PreviousExperience');
  if (getEntryConflict(write)) return CommonActions.navigate('EntryConflict', { writeId: write.id });
  const change = getSingleChange(write);
  if (change?.kind === 'logEntry') return CommonActions.navigate('LogEntry', { id: change.id });
  return change?.kind === 'document' ? CommonActions.navigate('DocumentEditor', { id: change.id }) : null;
}
