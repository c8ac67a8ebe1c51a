import { createErrorResponse, FakeApi, type FakeResponse } from '../../tests/fakeApi';
import { startDevice, type TestDevice } from '../../tests/testDevice';
import { getErrorMessage, StorageError, type WriteInput } from '..';

let api: FakeApi;
let device: TestDevice;
beforeEach(async () => {
  api = new FakeApi();
  device = await startDevice(api);
});
afterEach(() => jest.useRealTimers());

function createPost(text: string, resourceKey = text): WriteInput {
  const request = { method: 'post', url: '/posts', body: { text } } as const;
  return { type: 'post.create', label: text, request, resourceKeys: [resourceKey] };
}

/** Accepts each post except those with the text "bad". */
function acceptPosts(): void {
  api.intercept = ({ url, body }) => {
    if (url !== '/posts') return undefined;
    return body.text === 'bad' ? createErrorResponse(422, 'validation_failed', 'Too short.') : { data: body };
  };
}

const listPostedTexts = () => api.appliedWrites.map(({ body }) => body.text);

async function enqueuePosts(...posts: WriteInput[]): Promise<void> {
  for (const post of posts) await device.client.enqueueWrite(post);
  await device.flush();
}

test('200 writes arrive once and in order through restarts, outages and lost responses', async () => {
  const texts = Array.from({ length: 200 }, (_, index) => `post ${index}`);
  api.isOffline = true;
  await enqueuePosts(...texts.map((text) => createPost(text)));
  api.isOffline = false;
  let requestCount = 0;
  api.intercept = ({ url, body }) => {
    if (url !== '/posts') return undefined;
    requestCount += 1;
    if (requestCount % 17 === 0) return createErrorResponse(503, 'unavailable');
    if (requestCount % 11 === 0) api.lostResponseCount = 1;
    return { data: body };
  };

  while (device.writes.length > 0) await device.restart();

  expect(listPostedTexts()).toEqual(texts);
});

test.each<[string, FakeResponse]>([
  ['a captive portal page', { data: '<html>Welcome</html>', contentType: 'text/html' }],
  ["a proxy's JSON error", { status: 403, data: { error: 'blocked' } }],
  ['truncated JSON', { data: '{"id":', contentType: 'application/json' }],
  ['429', createErrorResponse(429, 'rate_limited')],
  ['500', createErrorResponse(500, 'internal_error')],
])('a write stays pending after %s', async (_, response) => {
  api.intercept = () => response;
  await enqueuePosts(createPost('hello'));
  expect(device.writes).toMatchObject([{ status: 'pending' }]);
});

test('a plain-text 413 rejects the write', async () => {
  api.intercept = () => ({ status: 413, data: 'Content Too Large', contentType: 'text/plain' });
  await enqueuePosts(createPost('hello'));
  expect(device.writes).toMatchObject([{ status: 'rejected', error: { code: 'too_large' } }]);
});

test('retries without a call from the app', async () => {
  jest.useFakeTimers();
  acceptPosts();
  api.isOffline = true;
  await enqueuePosts(createPost('hello'));
  api.isOffline = false;
  await jest.advanceTimersByTimeAsync(2_000);
  expect(listPostedTexts()).toEqual(['hello']);
  expect(device.client.activity.getState().isOnline).toBe(true);
});

describe('a rejected write', () => {
  let rejectedId: string;
  beforeEach(async () => {
    acceptPosts();
    await enqueuePosts(createPost('bad', 'topic'), createPost('reply', 'topic'), createPost('other'));
    rejectedId = device.writes[0]?.id ?? '';
  });

  test('blocks only writes to the same resource', () => {
    expect(listPostedTexts()).toEqual(['other']);
  });

  test('keeps its message after a restart', async () => {
    await device.restart();
    expect(device.writes[0]).toMatchObject({ status: 'rejected', error: { message: 'Too short.' } });
  });

  test('keeps its position when it is replaced', async () => {
    await device.client.replaceWrite(rejectedId, createPost('good', 'topic'));
    await device.flush();
    expect(listPostedTexts()).toEqual(['other', 'good', 'reply']);
  });

  test('releases the blocked writes when it is discarded', async () => {
    await device.client.discardWrite(rejectedId);
    await device.flush();
    expect(listPostedTexts()).toEqual(['other', 'reply']);
  });

  test('can be retried', async () => {
    api.intercept = ({ body }) => ({ data: body });
    await device.client.retryWrite(rejectedId);
    await device.flush();
    expect(listPostedTexts()).toEqual(['other', 'bad', 'reply']);
  });
});

describe('submitWrite', () => {
  beforeEach(acceptPosts);

  test('returns the response', async () => {
    expect(await device.client.submitWrite(createPost('hi'))).toEqual({
      status: 'sent',
      response: { text: 'hi' },
    });
  });

  test('queues the write when offline', async () => {
    api.isOffline = true;
    expect(await device.client.submitWrite(createPost('hi'))).toEqual({ status: 'queued' });
    expect(device.writes).toHaveLength(1);
  });

  test('throws the rejection and leaves nothing in the queue', async () => {
    await expect(device.client.submitWrite(createPost('bad'))).rejects.toThrow('Too short.');
    expect(device.writes).toEqual([]);
  });
});

test('invalidates the named queries after success', async () => {
  acceptPosts();
  const { queryClient } = device.client;
  queryClient.setQueryData(['posts', 'all'], []);
  await enqueuePosts({ ...createPost('hello'), invalidates: [['posts']] });
  expect(queryClient.getQueryState(['posts', 'all'])?.isInvalidated).toBe(true);
});

test('a full store refuses the write with an error that names the cause', async () => {
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  const error: unknown = await device.client
    .enqueueWrite(createPost('hello'))
    .catch((thrown: unknown) => thrown);
  expect(error).toBeInstanceOf(StorageError);
  expect(getErrorMessage(error)).toContain('storage space');
  expect(device.writes).toEqual([]);
});

test('a write that is unreadable at one start is sent after the next', async () => {
  acceptPosts();
  api.isOffline = true;
  await enqueuePosts(createPost('first'));
  const getItem = jest
    .spyOn(device.storage, 'getItem')
    .mockImplementation((key) =>
      key.includes('/writes/')
        ? Promise.reject(new Error('I/O error'))
        : Promise.resolve(device.values.get(key) ?? null),
    );
  await device.restart();
  await enqueuePosts(createPost('second'));

  getItem.mockRestore();
  api.isOffline = false;
  await device.restart();
  expect(listPostedTexts()).toEqual(['first', 'second']);
});
