import { formatUtcClock, HOUR_MS, MAX_ROSTER_FILE_BYTES, MINUTE_MS } from '@downroute/aviation';
import { formatWeekdayDate, type SyncedRecord } from '@downroute/client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeFiles } from '../../../dev/fakes/files';
import { createFakePush } from '../../../dev/fakes/push';
import { createCalendar, createEvent } from '../../../packages/aviation/src/roster/tests/builders';
import { createDocument, createDuty } from '../../../packages/client/tests/records';
import { pressButton, renderApp, TEST_USER, typeText } from './renderApp';

const START_MS = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const getTime = (hourCount: number) => new Date(START_MS + hourCount * HOUR_MS);

function createTimedDuty(type: SyncedRecord<'duty'>['type'], startHour: number, endHour: number) {
  return createDuty(`${type}-${startHour}`, {
    type,
    reportAt: getTime(startHour).toISOString(),
    endAt: getTime(endHour).toISOString(),
  });
}

async function chooseOption(name: string): Promise<void> {
  const option = await screen.findByRole('radio', { name });
  await act(() => Promise.resolve(fireEvent.press(option)));
}

describe('Home', () => {
  it('does not claim an empty roster when the download failed', async () => {
    await renderApp({
      routes: { 'GET /sync': { status: 503, data: { code: 'unavailable', message: 'Try later.' } } },
    });
    expect(await screen.findByText('Your roster could not be loaded')).toBeTruthy();
    expect(screen.queryByText('No duties yet')).toBeNull();
  });

  it('flags short rest in words', async () => {
    await renderApp({
      records: { duty: [createTimedDuty('training', 2, 8), createTimedDuty('standby', 19, 25)] },
    });
    expect(await screen.findByText('Rest 11:00')).toBeTruthy();
    expect(screen.getByText('under the 12:00 minimum')).toBeTruthy();
  });

  it('follows the clock after a return from the background', async () => {
    const { client } = await renderApp({ records: { duty: [createTimedDuty('standby', 2, 8)] } });
    await screen.findByText('Next duty');
    jest.useFakeTimers({ now: getTime(3), advanceTimers: true });
    try {
      await act(() => client.refresh());
      expect(await screen.findByRole('button', { name: 'Called out' })).toBeTruthy();
    } finally {
      jest.useRealTimers();
    }
  });

  it('offers the next day for a report time that has just passed', async () => {
    const { client } = await renderApp({ records: { duty: [createTimedDuty('reserve', -4, 6)] } });
    await pressButton('Called out');
    await typeText('Report time', formatUtcClock(getTime(-3)));
    await chooseOption(formatWeekdayDate(getTime(21)));
    await pressButton('Confirm call-out');
    await waitFor(() =>
      expect(client.listRecords('duty')).toMatchObject([{ reportAt: getTime(21).toISOString() }]),
    );
  });

  it('undoes a call-out, with the note of the standby', async () => {
    const standby = { ...createTimedDuty('standby', -2, 6), title: 'Crew room 2' };
    const { api } = await renderApp({ records: { duty: [standby] } });
    await pressButton('Called out');
    await typeText('Report time', formatUtcClock(getTime(1)));
    await pressButton('Confirm call-out');
    expect(await screen.findByText(/3:00 on standby/)).toBeTruthy();
    await pressButton('Undo');
    await screen.findByText('On standby');
    await waitFor(() =>
      expect(api.listRecords(TEST_USER.id, 'duty')).toEqual([
        { ...standby, version: expect.any(Number) as number },
      ]),
    );
  });
});

describe('reminders', () => {
  it('silences only the reminders during leave', async () => {
    const push = createFakePush();
    const duty = [
      createTimedDuty('annual_leave', -24, 48),
      createTimedDuty('training', 5, 10),
      createTimedDuty('training', 60, 66),
    ];
    await renderApp({ records: { duty }, services: { push } });
    expect(await screen.findByText(/reminder is silent: you are on leave/)).toBeTruthy();
    await waitFor(() =>
      expect(push.scheduledReminders).toMatchObject([
        { fireAt: getTime(3.5), isMuted: true },
        { fireAt: getTime(58.5), isMuted: false },
      ]),
    );
  });

  it('schedules the nearest 64, and stores all on the server', async () => {
    const push = createFakePush();
    const duty = Array.from({ length: 70 }, (_, day) =>
      createTimedDuty('training', 24 * (70 - day), 24 * (70 - day) + 6),
    );
    const document = [
      createDocument('medical', {
        expiryDate: getTime(24 * 400)
          .toISOString()
          .slice(0, 10),
      }),
    ];
    const { api } = await renderApp({
      records: { duty, document },
      routes: { 'PUT /me/reminders': { status: 204 } },
      services: { push },
    });
    await waitFor(() => expect(push.scheduledReminders).toHaveLength(64));
    expect(push.scheduledReminders[63]?.targetId).toBe(`training-${24 * 64}`);
    await waitFor(() =>
      expect(api.requests.find(({ url }) => url === '/me/reminders')?.body.reminders).toHaveLength(73),
    );
  });

  it('follows a new lead time, and is cleared by sign-out', async () => {
    const push = createFakePush();
    const { client } = await renderApp({
      path: 'settings',
      records: { duty: [createTimedDuty('training', 5, 10)] },
      services: { push },
    });
    await chooseOption('2:00');
    await waitFor(() => expect(push.scheduledReminders).toMatchObject([{ fireAt: getTime(3) }]));
    await act(() => client.auth.signOut());
    expect(push.scheduledReminders).toEqual([]);
  });

  it('asks for permission on request, then opens the duty of a tapped reminder', async () => {
    const push = createFakePush('undetermined');
    await renderApp({ records: { duty: [createTimedDuty('training', 5, 10)] }, services: { push } });
    await pressButton(/Turn on reminders/);
    await waitFor(() => expect(push.scheduledReminders).toHaveLength(1));
    act(() => push.openReminder(push.scheduledReminders[0]!));
    expect(await screen.findByRole('button', { name: 'Delete duty' })).toBeTruthy();
  });

  it('says when notifications are denied', async () => {
    await renderApp({
      records: { duty: [createTimedDuty('training', 5, 10)] },
      services: { push: createFakePush('denied') },
    });
    expect(await screen.findByText('Reminders are off')).toBeTruthy();
  });
});

describe('duty editor', () => {
  it('saves an overlap only after confirmation', async () => {
    const stored = createDuty('stored', {
      type: 'training',
      reportAt: '2027-10-04T08:00:00Z',
      endAt: '2027-10-04T12:00:00Z',
    });
    const { client } = await renderApp({ path: 'roster/edit?date=2027-10-04', records: { duty: [stored] } });
    await chooseOption('Standby');
    await typeText('Report time', '0600');
    await typeText('End time', '1400');
    await pressButton('Save duty');
    await pressButton('Keep editing');
    expect(client.listRecords('duty')).toHaveLength(1);
    await pressButton('Save duty');
    await pressButton('Save anyway');
    await waitFor(() => expect(client.listRecords('duty')).toHaveLength(2));
  });

  it('starts a sector at the last arrival, and keeps instants when switching to local time', async () => {
    await renderApp({ path: 'roster/edit?date=2027-10-04' });
    await typeText('Sector 1 arrival', 'ams');
    await typeText('Sector 1 STD', '0700');
    await typeText('Sector 1 STA', '0815');
    await pressButton('Add sector');
    await chooseOption('Local');
    expect(screen.getByLabelText('Sector 2 departure')).toHaveDisplayValue('AMS');
    expect(screen.getByLabelText('Sector 1 STA')).toHaveDisplayValue('10:15');
  });

  it('saves a standby of 24 hours only after the pilot confirms it, also across a clock change', async () => {
    const { client } = await renderApp({ path: 'roster/edit?date=2027-10-30' });
    await chooseOption('Standby');
    await typeText('Report time', '0600');
    await typeText('End time', '0600');
    await pressButton('Save duty');
    await screen.findByText('The duty must end after its report time.');
    fireEvent.press(screen.getByRole('checkbox', { name: /exactly 24:00/ }));
    await waitFor(() => expect(screen.queryByText('The duty must end after its report time.')).toBeNull());
    await chooseOption('Local');
    await pressButton('Save duty');
    await waitFor(() =>
      expect(client.listRecords('duty')).toMatchObject([
        { reportAt: '2027-10-30T06:00:00.000Z', endAt: '2027-10-31T06:00:00.000Z', isAllDay: false },
      ]),
    );
  });

  it('restores a deleted duty', async () => {
    const { client } = await renderApp({
      path: 'duties/training-5',
      records: { duty: [createTimedDuty('training', 5, 10)] },
    });
    await pressButton('Delete duty');
    await waitFor(() => expect(client.listRecords('duty')).toEqual([]));
    await pressButton('Undo');
    await waitFor(() => expect(client.listRecords('duty')).toMatchObject([{ id: 'training-5' }]));
  });
});

it('opens the roster month of a chosen date', async () => {
  const duty = createDuty('old', {
    type: 'training',
    reportAt: '2019-07-15T08:00:00Z',
    endAt: '2019-07-15T12:00:00Z',
  });
  await renderApp({ path: 'roster', records: { duty: [duty] } });
  await pressButton(/Go to a date/);
  await typeText('Date as YYYY-MM-DD', '2019-07-20');
  await pressButton('Done');
  expect(await screen.findByText('July 2019')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Training, Mon 15 Jul, 08:00–12:00Z' })).toBeOnTheScreen();
});

describe('import', () => {
  it.each([
    ['No duties found in this file', 'Dear crew,'],
    ['This file is larger than 5 MB', ' '.repeat(MAX_ROSTER_FILE_BYTES + 1)],
  ])('shows "%s"', async (message, text) => {
    await renderApp({ path: 'roster/import', services: { files: createFakeFiles(text) } });
    await pressButton('Choose file');
    expect(await screen.findByText(message)).toBeTruthy();
  });

  it('shows progress while it reads the file in the chosen zone', async () => {
    const text = createCalendar([createEvent('SBY', '05 08:00', '05 12:00')]).replaceAll('00Z', '00');
    await renderApp({ path: 'roster/import', services: { files: createFakeFiles(text) } });
    await pressButton('Choose file');
    fireEvent.press(await screen.findByRole('button', { name: /Zulu times/ }));
    expect(screen.getByText('Reading your file…')).toBeOnTheScreen();
    expect(await screen.findByText('5 Oct – 5 Oct 2027')).toBeOnTheScreen();
  });

  it('asks before it discards changes to the preview', async () => {
    const text = createCalendar([createEvent('SBY', '05 08:00', '05 12:00')]);
    await renderApp({ path: 'roster/import', services: { files: createFakeFiles(text) } });
    await pressButton('Choose file');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Import Standby/ }));
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByRole('checkbox', { name: /^Import Standby/ })).not.toBeChecked();
  });

  it('queues the ticked duties, with a changed type, as one write', async () => {
    const text = createCalendar([
      createEvent('Q7', '04 08:00', '04 12:00'),
      createEvent('SBY', '05 08:00', '05 12:00'),
    ]);
    const { api, client } = await renderApp({
      path: 'roster/import',
      services: { files: createFakeFiles(text) },
    });
    api.isOffline = true;
    await pressButton('Choose file');
    await pressButton(/^Change type from Flight/);
    await chooseOption('Training');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Import Standby/ }));
    await pressButton('Import 1 duty');
    await waitFor(() =>
      expect(client.listRecords('duty')).toMatchObject([{ type: 'training', source: 'import' }]),
    );
    expect(client.session.account.queue.writes).toMatchObject([{ request: { url: '/duties/import' } }]);
  });
});

describe('FDP table', () => {
  it('names the EASA table when the pilot has no own table', async () => {
    await renderApp({ path: 'tools/max-fdp' });
    await typeText('Report time', '0800');
    await chooseOption('Own');
    expect(await screen.findByText(/not entered your own table. This is EASA table 2/)).toBeOnTheScreen();
  });

  it("saves and selects the pilot's own table", async () => {
    const { api } = await renderApp({ path: 'settings/fdp-table' });
    await typeText('Row 5 max FDP', '1230');
    await pressButton('Save and use');
    await waitFor(() => expect(api.settings.fdpTable).toBe('custom'));
    expect(api.settings.customFdpTable?.bands[4]).toEqual({
      startMinute: 360,
      limitsMin: [750, 750, 720, 690, 660, 630, 600, 570, 540, 540],
    });
  });
});
