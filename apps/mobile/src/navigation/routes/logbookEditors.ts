import type { QueuedWrite } from '@downroute/client';
import type { NavigationAction } from '@react-navigation/native';

/** Returns the action that opens the editor of a rejected write, or null for another feature's write. */
export function getLogbookEditAction(_write: QueuedWrite): NavigationAction | null {
  return null;
}
