import { getWrittenPost, type Post, type QueuedWrite, type Schemas } from '@downroute/client';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

const AIRPORT_EDITORS = { note: 'NoteEditor', noise: 'NoiseEditor', spot: 'SpotEditor' };

/** Returns the action that opens the screen on which `post` is shown. */
export function getPostOpenAction(post: Schemas['PostSummary']): NavigationAction {
  const { id, type, icao } = post.parent ?? post;
  if (type === 'topic') return CommonActions.navigate('Topic', { id });
  if (type === 'spot') return CommonActions.navigate('Spot', { icao, id });
  return CommonActions.navigate('Airport', { icao, tab: type === 'note' ? 'notes' : 'noise' });
}

export function getPostEditAction(post: Post): NavigationAction {
  const { id } = post;
  if (post.type === 'topic') return CommonActions.navigate('TopicEditor', { id });
  if (post.type === 'reply') return CommonActions.navigate('ReplyEditor', { id, parentId: post.parentId });
  return CommonActions.navigate(AIRPORT_EDITORS[post.type], { id, icao: post.icao });
}

/** Returns the action that opens the editor of a rejected write, or null for another feature's write. */
export function getCommunityEditAction(write: QueuedWrite): NavigationAction | null {
  const post = getWrittenPost(write);
  return post && getPostEditAction(post);
}
