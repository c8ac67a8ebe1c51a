import { getSingleChange, type QueuedWrite } from '@downroute/client';
import { type NavigationAction, StackActions } from '@react-navigation/native';

/** Returns the action that opens the editor of a rejected write, or null for another feature's write. */
export function getRosterEditAction(write: QueuedWrite): NavigationAction | null {
  const change = getSingleChange(write);
  return change?.kind === 'duty' && change.record ? StackActions.push('DutyEditor', { id: change.id }) : null;
}
