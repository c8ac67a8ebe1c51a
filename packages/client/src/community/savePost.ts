import { createRequest, type TypedRequest } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { useOwnPilot } from './pilots';
import { parseBody } from './mentionText';
import { POST_NOUNS } from './labels';
import { createPostWrite, isUnsent } from './pendingPosts';
import type { Post } from './types';

const MAX_LABEL_LENGTH = 80;

type CommonField = 'id' | 'author' | 'createdAt' | 'editedAt' | 'mentions';

function createSaveRequest(post: Post, isNew: boolean): TypedRequest<unknown> {
  const { id, body: text } = post;
  const path = { post_id: id };
  switch (post.type) {
    case 'topic': {
      const body = { title: post.title, body: text };
      return isNew
        ? createRequest('post', '/topics', { body: { id, ...body } })
        : createRequest('put', '/topics/{post_id}', { path, body });
    }
    case 'reply':
      return isNew
        ? createRequest('post', '/replies', { body: { id, parentId: post.parentId, body: text } })
        : createRequest('put', '/replies/{post_id}', { path, body: { body: text } });
    case 'note': {
      const body = { noteCategory: post.noteCategory, flightDate: post.flightDate, body: text };
      return isNew
        ? createRequest('post', '/airports/{icao}/notes', {
            path: { icao: post.icao },
            body: { id, ...body },
          })
        : createRequest('put', '/notes/{post_id}', { path, body });
    }
    case 'noise':
      return isNew
        ? createRequest('post', '/airports/{icao}/noise', {
            path: { icao: post.icao },
            body: { id, body: text },
          })
        : createRequest('put', '/noise/{post_id}', { path, body: { body: text } });
    case 'spot': {
      const body = { title: post.title, spotKind: post.spotKind, lat: post.lat, lon: post.lon, body: text };
      return isNew
        ? createRequest('post', '/airports/{icao}/spots', {
            path: { icao: post.icao },
            body: { id, ...body },
          })
        : createRequest('put', '/spots/{post_id}', { path, body });
    }
  }
}

/** "topic: Holding at Lambourne" */
export function describePost(post: Post): string {
  const text = 'title' in post ? post.title : parseBody(post).text;
  const characters = [...text];
  const excerpt =
    characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…` : text;
  return `${POST_NOUNS[post.type]}: ${excerpt}`;
}

async function queuePost(client: Client, editedPost: Post, hasBeenSaved: boolean): Promise<void> {
  const { write, ...post } = editedPost;
  const isNew = !hasBeenSaved || (isUnsent(editedPost) && !!write?.error);
  const input = createPostWrite(
    `${isNew ? 'New' : 'Edited'} ${describePost(post)}`,
    createSaveRequest(post, isNew),
    {
      action: isNew ? 'create' : 'edit',
      post,
    },
  );
  if (write?.error) await client.replaceWrite(write.id, input);
  else await client.submitWrite(input);
}

/**
 * Returns the function that applies `content` to `post`, or to a new post with `initialFields`.
 * The function works offline, and resolves with the post's id.
 */
export function useSavePost<Item extends Post, Content extends Partial<Item>>(
  post: Item | undefined,
  initialFields: Omit<Item, CommonField | keyof Content>,
): (content: Content) => Promise<string> {
  const client = useClient();
  const author = useOwnPilot();
  return async (content) => {
    const createdAt = new Date().toISOString();
    const base = post ?? {
      ...initialFields,
      id: client.createId(),
      author,
      createdAt,
      editedAt: null,
      mentions: [],
    };
    await queuePost(client, { ...base, ...content } as unknown as Item, post !== undefined);
    return base.id;
  };
}
