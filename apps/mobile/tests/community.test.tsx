import { prefetchAirportPosts, type RealtimeSocket, type Schemas } from '@downroute/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, RefreshControl, View } from 'react-native';

import { createFakeLocation } from '../../../dev/fakes/location';
import { openFakeSocket } from '../../../dev/fakes/socket';
import { createDuty } from '../../../packages/client/tests/records';
import { pressButton, renderApp, type Routes, TEST_USER, typeText } from './renderApp';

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
    routes: {
      'GET /airports/*/spots': createPage([{ ...SPOT, title: 'Pie & Mash (T5)' }]),
      'GET /replies': createPage([]),
    },
  });

  await pressButton('Open in Maps');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/51\.500000,-0\.460000.*Pie%20%26%20Mash%20%28T5%29/),
  );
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

test('pulling the feed refetches it', async () => {
  const topics = [TOPIC];
  await renderApp({ path: 'community', routes: { 'GET /topics': () => createPage([...topics]) } });
  await screen.findByText(TOPIC.title);

  topics.unshift({ ...TOPIC, id: 'topic-2', title: 'A newer topic' });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('A newer topic')).toBeTruthy();
});

test.each([true, false])('the Reports button follows the moderator flag %s', async (isModerator) => {
  await renderApp({ path: 'community', user: { isModerator }, routes: { 'GET /topics': createPage([]) } });
  await screen.findByText('No topics yet');

  expect(screen.queryAllByRole('button', { name: 'Reports' })).toHaveLength(Number(isModerator));
});

test('a category changed offline shows at once, and cannot be changed again', async () => {
  const ownTopic = { ...TOPIC, author: { ...AUTHOR, id: TEST_USER.id } };
  const { api } = await renderApp({
    path: 'community/topics/topic-1',
    routes: { ...TOPIC_ROUTES, 'GET /topics/*': { status: 200, data: ownTopic } },
  });
  await screen.findByText('Ops');
  api.isOffline = true;

  await pressButton(/^Options for topic/);
  await pressButton('Change category');
  await pressButton('Careers');
  await screen.findByText('Moved to Careers');
  await pressButton(/^Options for topic/);

  expect(screen.queryByText('Ops')).toBeNull();
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Change category' })).toBeNull();
});

test('a note suggests the dates of past flights at its airport', async () => {
  const createFlight = (flightNo: string, dayOffset: number) => {
    const getTime = (hourOffset: number): string =>
      new Date(Date.now() + (dayOffset * 24 + hourOffset) * 3_600_000).toISOString();
    const sector = { id: flightNo, flightNo, dep: 'EGLL', arr: 'EDDF', std: getTime(1), sta: getTime(2) };
    return { ...createDuty(flightNo, { reportAt: getTime(0), endAt: getTime(3) }), sectors: [sector] };
  };
  await renderApp({
    path: 'airports/EDDF/edit/note',
    records: { duty: [createFlight('AB1', -3), createFlight('AB2', 3)] },
  });

  expect(await screen.findByRole('radio', { name: /AB1$/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /AB2$/ })).toBeNull();
});

describe('a profile', () => {
  const profile: Schemas['PilotProfile'] = {
    pilot: AUTHOR,
    coverUrl: null,
    followerCount: 6,
    followingCount: 2,
    topicCount: 0,
    isFollowed: false,
    isBlocked: false,
  };
  const parent = { id: TOPIC.id, type: 'topic', title: TOPIC.title, icao: null };
  const summaries = {
    replies: { ...POST, id: 'reply-1', type: 'reply', body: 'Same here.', parent },
    airports: { ...POST, id: 'note-1', type: 'note', body: 'Long taxi.', icao: 'EDDF', parent: null },
  };
  const routes: Routes = {
    ...TOPIC_ROUTES,
    'GET /topics': createPage([]),
    'GET /pilots/*': { status: 200, data: profile },
    'GET /pilots/*/posts': ({ query }) => createPage([summaries[(query as { kind: 'replies' }).kind]]),
  };

  test('lists airport posts, and replies that open their topic', async () => {
    await renderApp({ path: `community/pilots/${AUTHOR.id}`, routes });

    fireEvent.press(await screen.findByRole('radio', { name: 'Airports' }));
    await screen.findByText('Note at EDDF');
    fireEvent.press(screen.getByRole('radio', { name: 'Replies' }));
    await pressButton(/^Reply in “Holding at Lambourne”/);

    expect(await screen.findByText(TOPIC.body)).toBeTruthy();
  });

  test('counts a follow made offline', async () => {
    const { api } = await renderApp({ path: `community/pilots/${AUTHOR.id}`, routes });
    await screen.findByText('6');
    api.isOffline = true;

    await pressButton('Follow');

    expect(await screen.findByRole('button', { name: 'Unfollow' })).toBeTruthy();
    expect(screen.getByText('7')).toBeTruthy();
  });
});

describe('a crew spot of a saved airport, opened offline for the first time,', () => {
  const reply = { ...POST, id: 'reply-1', type: 'reply', body: 'Cash only.', score: 0, myVote: 0 };

  async function openSpotOffline(replyCount: number, savedReplies: object[]): Promise<void> {
    const { api, client } = await renderApp({
      path: 'airports/EGLL?tab=spots',
      routes: {
        'GET /airports/*/spots': createPage([{ ...SPOT, replyCount }]),
        'GET /airports/*/spot-replies': createPage(savedReplies),
      },
    });
    await act(() => prefetchAirportPosts(client, 'EGLL'));
    client.queryClient.removeQueries({ type: 'inactive' });
    api.isOffline = true;
    await pressButton(/Pie & Mash/);
  }

  test('shows its own replies', async () => {
    const otherReply = { ...reply, id: 'reply-2', parentId: 'spot-2', body: 'Closed on Mondays.' };

    await openSpotOffline(1, [{ ...reply, parentId: SPOT.id }, otherReply]);

    expect(await screen.findByText('Cash only.')).toBeTruthy();
    expect(screen.queryByText(otherReply.body)).toBeNull();
  });

  test('says that it has no replies', async () => {
    await openSpotOffline(0, []);

    expect(await screen.findByText('No replies yet')).toBeTruthy();
  });

  test('does not show unsaved replies as none', async () => {
    await openSpotOffline(1, []);

    expect(await screen.findByText('Couldn’t load the replies')).toBeTruthy();
  });
});

test('a press without coordinates places the pin at the airport', async () => {
  await renderApp({ path: 'airports/EGLL/edit/spot' });
  const map = await screen.findByRole('button', { name: 'Map around EGLL' });
  const measure = jest.spyOn(View.prototype, 'measure');
  measure.mockImplementationOnce((callback) => callback(0, 0, 300, 280, 16, 400));

  fireEvent.press(map, { nativeEvent: {} });

  expect(await screen.findByText('At EGLL')).toBeTruthy();
});
