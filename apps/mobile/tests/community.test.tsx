import type { RealtimeSocket, Schemas } from '@downroute/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeLocation } from '../../../dev/fakes/location';
import { openFakeSocket } from '../../../dev/fakes/socket';
import { pressButton, renderApp, type Routes, typeText } from './renderApp';

const AUTHOR: Schemas['Pilot'] = {
  id: 'pilot-2',
  displayName: 'Robin Hale',
  rank: 'captain',
  airline: null,
  homeBase: 'EGLL',
  avatarUrl: null,
};
const POST = { author: AUTHOR, mentions: [], createdAt: '2026-03-02T10:00:00Z', editedAt: null };
const TOPIC: Schemas['Topic'] = {
  ...POST,
  id: 'topic-1',
  type: 'topic',
  title: 'Holding at Lambourne',
  body: 'Twenty minutes today.',
  topicCategory: 'ops',
  isCategoryChanged: false,
  score: 4,
  myVote: 0,
  replyCount: 0,
};
const SPOT: Schemas['Spot'] = {
  ...POST,
  id: 'spot-1',
  type: 'spot',
  icao: 'EGLL',
  title: 'Pie & Mash',
  body: 'Open until late.',
  spotKind: 'eat',
  lat: 51.5,
  lon: -0.46,
  replyCount: 0,
};

const createPage = (items: object[]) => ({ status: 200, data: { items, nextCursor: null } });
const TOPIC_ROUTES: Routes = {
  'GET /topics/*': { status: 200, data: TOPIC },
  'GET /replies': createPage([]),
};

test('a vote made offline shows at once and can be withdrawn', async () => {
  const { api } = await renderApp({ path: 'community/topics/topic-1', routes: TOPIC_ROUTES });
  await screen.findByLabelText('Score 4');
  api.isOffline = true;

  await pressButton('Vote down');
  expect(await screen.findByLabelText('Score 3')).toBeTruthy();
  await pressButton('Withdraw down vote');
  expect(await screen.findByLabelText('Score 4')).toBeTruthy();
});

test('an event adds a reply, by a deleted user, to the open topic', async () => {
  const replies: object[] = [];
  let socket!: RealtimeSocket;
  await renderApp({
    path: 'community/topics/topic-1',
    routes: { ...TOPIC_ROUTES, 'GET /replies': () => createPage([...replies]) },
    services: { openSocket: () => (socket = openFakeSocket()) },
  });
  await screen.findByText('No replies yet');

  replies.push({ ...POST, id: 'r', type: 'reply', author: null, body: 'Same here.', score: 0, myVote: 0 });
  act(() => socket.onmessage!({ data: JSON.stringify({ type: 'thread', postId: TOPIC.id }) }));

  expect(await screen.findByText('Same here.')).toBeTruthy();
  expect(screen.getByText('Deleted user')).toBeTruthy();
});

test('a queued reply that the server refuses keeps its text for editing', async () => {
  const refusal = { status: 422, data: { code: 'validation_failed', message: 'That cannot be posted.' } };
  const postReply = jest.fn().mockReturnValue(refusal);
  const { api, client } = await renderApp({
    path: 'community/topics/topic-1',
    routes: { ...TOPIC_ROUTES, 'POST /replies': postReply },
  });
  await screen.findByText('No replies yet');
  api.isOffline = true;
  await typeText('Your reply', 'First try');
  await pressButton('Post reply');
  await screen.findByText('Pending');
  api.isOffline = false;
  await act(() => client.refresh());

  await screen.findByText('That cannot be posted.');
  await pressButton(/^Options for reply/);
  await pressButton('Edit');
  expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('First try');
  await typeText('Reply', 'Second try');
  await pressButton('Save');

  expect(postReply).toHaveBeenLastCalledWith(
    expect.objectContaining({ body: expect.objectContaining({ body: 'Second try' }) as unknown }),
  );
});

test('a note needs a category and ten characters', async () => {
  await renderApp({ path: 'airports/EGLL/edit/note' });

  await typeText('Note', 'Short');
  await pressButton('Post');

  expect(await screen.findByText('Choose a category.')).toBeTruthy();
  expect(screen.getByText('Use at least 10 characters.')).toBeTruthy();
});

test.each([
  [{ lat: 51.5, lon: -0.46 }, /km N of EGLL/],
  [{ lat: 40.4, lon: -3.7 }, /more than 150 km from EGLL/],
  [undefined, /Location is off/],
])('the device position %j places a pin or says why not', async (position, expectedText) => {
  await renderApp({ path: 'airports/EGLL/edit/spot', services: { location: createFakeLocation(position) } });

  await pressButton('Use my location');

  expect(await screen.findByText(expectedText)).toBeTruthy();
});

test('a crew spot opens the maps app at its pin', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({
    path: 'airports/EGLL/spots/spot-1',
    routes: { 'GET /airports/*/spots': createPage([SPOT]), 'GET /replies': createPage([]) },
  });

  await pressButton('Open in Maps');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/51\.500000,-0\.460000.*Pie%20%26%20Mash/));
});

test('a failed photo upload keeps the form and can be retried', async () => {
  const upload = jest
    .fn()
    .mockReturnValueOnce({ status: 503, data: { code: 'service_unavailable', message: 'Unavailable.' } })
    .mockReturnValue({ status: 201, data: { id: 'photo-1', url: '/media/photo-1' } });
  await renderApp({ path: 'profile/edit', routes: { 'POST /media': upload } });
  await typeText('Airline (optional)', 'Albion Air');

  await pressButton('Choose cover photo');
  await pressButton('Retry');

  expect(upload).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Airline (optional)')).toHaveDisplayValue('Albion Air');
});

test('the feed loads its next page at the end of the list', async () => {
  const listTopics: Routes[string] = ({ query }) =>
    (query as { cursor?: string }).cursor
      ? createPage([{ ...TOPIC, id: 'topic-2', title: 'An older topic' }])
      : { status: 200, data: { items: [TOPIC], nextCursor: 'page-2' } };
  await renderApp({ path: 'community', routes: { 'GET /topics': listTopics } });

  fireEvent(await screen.findByText(TOPIC.title), 'endReached');

  expect(await screen.findByText('An older topic')).toBeTruthy();
});
