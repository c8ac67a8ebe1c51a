import { getWrittenPost, type Post, type QueuedWrite } from '@downroute/client';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

const AIRPORT_EDITORS = { note: 'NoteEditor', noise: 'NoiseEditor', spot: 'SpotEditor' };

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
