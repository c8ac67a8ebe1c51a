import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { connectRealtime, type RealtimeSocket } from './realtime';

const sockets: (RealtimeSocket & { send: jest.Mock })[] = [];
const fetchReplies = jest.fn(() => Promise.resolve([]));
let stopConnection: () => void;

function openSocket(): RealtimeSocket {
  const socket = { onopen: null, onmessage: null, onclose: null, send: jest.fn(), close: jest.fn() };
  sockets.push(socket);
  return socket;
}

async function receiveEvent(event: object): Promise<void> {
  sockets.at(-1)!.onmessage!({ data: JSON.stringify(event) });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  sockets.length = 0;
  const queryClient = new QueryClient();
  stopConnection = connectRealtime(queryClient, openSocket);
  sockets[0]!.onopen!();
  const queryKey = ['community', 'thread', 'topic-1', 'replies'];
  new QueryObserver(queryClient, { queryKey, queryFn: fetchReplies }).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  fetchReplies.mockClear();
});

afterEach(() => jest.useRealTimers());

test('watches an open thread, and refetches it only for its own events', async () => {
  await receiveEvent({ type: 'thread', postId: 'topic-2' });
  await receiveEvent({ type: 'thread', postId: 'topic-1' });

  expect(sockets[0]!.send).toHaveBeenLastCalledWith('{"watch":["topic-1"]}');
  expect(fetchReplies).toHaveBeenCalledTimes(1);
});

test('doubles the delay between failed connections', () => {
  for (const [index, delayMs] of [1000, 2000, 4000].entries()) {
    sockets[index]!.onclose!({ code: 1006 });
    jest.advanceTimersByTime(delayMs - 1);
    expect(sockets).toHaveLength(index + 1);
    jest.advanceTimersByTime(delayMs / 2 + 1);
    expect(sockets).toHaveLength(index + 2);
  }
});

test('watches and refetches again after a reconnection', async () => {
  sockets[0]!.onclose!({ code: 1006 });
  jest.advanceTimersByTime(1500);
  sockets[1]!.onopen!();
  await receiveEvent({ type: 'watching' });

  expect(sockets[1]!.send).toHaveBeenCalledWith('{"watch":["topic-1"]}');
  expect(fetchReplies).toHaveBeenCalledTimes(1);
});

test('does not reconnect after it is stopped', () => {
  sockets[0]!.onclose!({ code: 1006 });
  stopConnection();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
