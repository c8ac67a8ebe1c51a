import type * as NodeCrypto from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakePdf } from '../../../dev/fakes/pdf';
import { createFakeScreenPrivacy } from '../../../dev/fakes/screenPrivacy';
import { createDuty, createLogEntry, createSector } from '../../../packages/client/tests/records';
import { pressButton, renderApp, TEST_USER, typeText } from './renderApp';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: (algorithm: string, text: string) =>
    Promise.resolve(
      jest.requireActual<typeof NodeCrypto>('node:crypto').createHash(algorithm).update(text).digest('hex'),
    ),
}));

const PIN = '2759';
const ENTRY = createLogEntry('entry');

async function enterPin(digits: string): Promise<void> {
  for (const digit of digits) await pressButton(digit);
}

async function choosePin(digits: string): Promise<void> {
  await enterPin(digits);
  await pressButton('Continue');
  await enterPin(digits);
}

async function renderUnlocked(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await choosePin(PIN);
  return { ...app, listEntries: () => app.api.listRecords(TEST_USER.id, 'logEntry') };
}

async function changeAppState(state: AppStateStatus): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- React Native's Jest preset mocks it.
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() =>
    Promise.resolve(calls.forEach(([event, listener]) => event === 'change' && listener(state))),
  );
}

async function leaveApp(durationMs: number): Promise<void> {
  await changeAppState('background');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await changeAppState('active');
  now.mockRestore();
}

beforeEach(() => jest.clearAllMocks());

describe('the PIN', () => {
  it.each([
    'logbook',
    'logbook/entry/entry',
    'logbook/roster',
    'logbook/review/1',
    'logbook/previous-experience',
    'logbook/export',
  ])('covers the link %s', async (path) => {
    await renderApp({ path, records: { logEntry: [ENTRY] } });
    await screen.findByText('Choose a logbook PIN');
    expect(screen.queryByText(/G-ABCD|Save entry|Export as PDF/, { includeHiddenElements: true })).toBeNull();
  });

  it('hides the logbook from the app switcher', async () => {
    const screenPrivacy = createFakeScreenPrivacy();
    await renderUnlocked({ path: 'logbook', services: { screenPrivacy } });
    await changeAppState('inactive');
    expect(screen.getByLabelText('Logbook hidden')).toBeOnTheScreen();
    expect(screenPrivacy.activeKeys.size).toBe(1);
  });

  it('locks after five minutes in the background, and keeps what was typed', async () => {
    await renderUnlocked({ path: 'logbook/entry' });
    await typeText('Remarks', 'Go-around');
    await leaveApp(5 * 60_000);
    expect(screen.queryByDisplayValue('Go-around')).toBeNull();
    await enterPin(PIN);
    expect(await screen.findByDisplayValue('Go-around')).toBeOnTheScreen();
  });

  it('changes only after the current PIN', async () => {
    await renderUnlocked({ path: 'logbook' });
    fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
    await pressButton(/Settings/);
    await pressButton(/Change PIN/);
    await enterPin('0000');
    await screen.findByText('Wrong PIN. 4 tries left.');
    await enterPin(PIN);
    expect(await screen.findByText('Choose a new PIN')).toBeOnTheScreen();
  });

  it('is removed at sign-out', async () => {
    const { client, services } = await renderUnlocked({ path: 'logbook' });
    expect(await services.secureStorage.getItem('downroute.pin')).not.toBeNull();
    await act(() => client.auth.signOut());
    expect(await services.secureStorage.getItem('downroute.pin')).toBeNull();
  });
});

describe('the entry form', () => {
  async function typeFlight(): Promise<void> {
    await pressButton(/^Date \(UTC\)/);
    await typeText('Date as YYYY-MM-DD', '2026-03-20');
    await pressButton('Done');
    for (const [label, text] of Object.entries({
      From: 'FRA',
      To: 'LEMG',
      'Off blocks': '1700',
      'On blocks': '2000',
    }))
      await typeText(label, text);
  }

  it('calculates block time, night time and the landing while the pilot types', async () => {
    const { listEntries } = await renderUnlocked({ path: 'logbook/entry' });
    await typeFlight();
    expect(screen.getByLabelText('Block time 3:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Night time 1:23')).toBeOnTheScreen();
    fireEvent(screen.getByLabelText('My landing'), 'valueChange', true);
    await pressButton('Save entry');
    await waitFor(() =>
      expect(listEntries()).toMatchObject([{ dep: 'EDDF', nightMin: 83, landingsDay: 0, landingsNight: 1 }]),
    );
  });

  it('saves equal times as 24 hours only when the pilot confirms them', async () => {
    const { listEntries } = await renderUnlocked({ path: 'logbook/entry' });
    await typeFlight();
    await typeText('On blocks', '1700');
    await pressButton('Save entry');
    await screen.findByText('Block time must be over 0:00.');
    fireEvent.press(screen.getByRole('checkbox', { name: /exactly 24:00/ }));
    await pressButton('Save entry');
    await waitFor(() => expect(listEntries()).toMatchObject([{ blockMin: 1440 }]));
  });

  it('withdraws the confirmation of 24 hours when a time changes', async () => {
    await renderUnlocked({ path: 'logbook/entry' });
    await typeFlight();
    await typeText('On blocks', '1700');
    fireEvent.press(screen.getByRole('checkbox', { name: /exactly 24:00/ }));
    await typeText('Off blocks', '1800');
    await typeText('On blocks', '1800');
    expect(screen.getByLabelText('Block time 0:00')).toBeOnTheScreen();
  });

  it('asks before it saves an overlapping entry', async () => {
    const { listEntries } = await renderUnlocked({ path: 'logbook/entry', records: { logEntry: [ENTRY] } });
    await typeFlight();
    await pressButton('Save entry');
    await screen.findByText('This overlaps another entry');
    expect(listEntries()).toHaveLength(1);
    await pressButton('Save anyway');
    await waitFor(() => expect(listEntries()).toHaveLength(2));
  });

  it('deletes with undo', async () => {
    const { listEntries } = await renderUnlocked({
      path: 'logbook/entry/entry',
      records: { logEntry: [ENTRY] },
    });
    await pressButton('Delete entry');
    await waitFor(() => expect(listEntries()).toEqual([]));
    await pressButton('Undo');
    await waitFor(() => expect(listEntries()).toMatchObject([{ id: 'entry', blockMin: 180 }]));
  });
});

describe('Log from roster', () => {
  const sectors = [
    createSector('logged', { flightNo: 'XY1' }),
    createSector('positioning', { flightNo: 'XY2', isPositioning: true }),
    createSector('future', { flightNo: 'XY3', std: '2199-01-01T10:00:00Z', sta: '2199-01-01T12:00:00Z' }),
    createSector('late', {
      flightNo: 'XY4',
      dep: 'LEMG',
      arr: 'EDDF',
      std: '2026-03-20T23:50:00Z',
      sta: '2026-03-21T02:50:00Z',
    }),
  ];
  const records = { duty: [createDuty('duty', { sectors })], logEntry: [{ ...ENTRY, sectorId: 'logged' }] };

  it('lists only past operated sectors without an entry', async () => {
    await renderUnlocked({ path: 'logbook/roster', records });
    await screen.findByText(/XY4/);
    expect(screen.queryByText(/XY[123]/)).toBeNull();
  });

  it('takes a delay past midnight and a diversion', async () => {
    const { listEntries } = await renderUnlocked({ path: 'logbook/entry?sectorId=late', records });
    await typeText('Off blocks', '0020');
    await typeText('To', 'CGN');
    expect(screen.getByText('Diversion: the roster has EDDF')).toBeOnTheScreen();
    await pressButton('Save entry');
    const expectedEntry = {
      sectorId: 'late',
      date: '2026-03-21',
      arr: 'EDDK',
      blockMin: 150,
      registration: ENTRY.registration,
    };
    await waitFor(() => expect(listEntries()[1]).toMatchObject(expectedEntry));
  });
});

it('adds previous experience to the totals, also offline', async () => {
  const { api } = await renderUnlocked({ path: 'logbook', records: { logEntry: [ENTRY] } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Totals' }));
  await pressButton(/Previous experience/);
  await typeText('Total time', '1250:30');
  api.isOffline = true;
  await pressButton('Save totals');
  expect(await screen.findByText('1253:30')).toBeOnTheScreen();
});

describe('PDF export', () => {
  it('shows progress, then shares the pages of a Pro pilot', async () => {
    const pdf = createFakePdf();
    await renderUnlocked({
      path: 'logbook/export',
      user: { proUntil: '2199-01-01T00:00:00Z' },
      records: { logEntry: [ENTRY] },
      services: { pdf },
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Create PDF' }));
    expect(screen.getByText('Creating PDF…')).toBeOnTheScreen();
    expect(pdf.files.size).toBe(0);
    await waitFor(() => expect(pdf.files.get('Pilot logbook.pdf')).toContain(ENTRY.registration));
  });

  it('offers Pro to a free pilot', async () => {
    await renderUnlocked({ path: 'logbook/export', records: { logEntry: [ENTRY] } });
    expect(await screen.findByRole('button', { name: 'Get Pro to export' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
  });
});
