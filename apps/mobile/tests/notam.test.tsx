import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { createFakeFiles } from '../../../dev/fakes/files';
import { createIcaoNotam } from '../../../packages/aviation/tests/notamFixtures';
import { pressButton, renderApp, typeText } from './renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const PATH = 'tools/notam';
const RUNWAY_CLOSURE = createIcaoNotam({
  q: 'EDGG/QMRLC/IV/NBO/A/000/999/5002N00834E005',
  b: '2001010000',
  c: 'PERM',
  e: 'RWY 18 CLSD',
});
const ENDED_TAXIWAY_CLOSURE = '!SEA 05/044 SEA TWY Q CLSD 2005030600-2005281830';
const BRIEFING = `${RUNWAY_CLOSURE}\n\nPAGE 2\n\n${ENDED_TAXIWAY_CLOSURE}`;

async function decodeText(text: string) {
  await renderApp({ path: PATH });
  await typeText('NOTAM text', text);
  await pressButton('Decode');
  await screen.findByRole('radio', { name: 'In force' });
}

async function pressRadio(name: string | RegExp) {
  const radio = await screen.findByRole('radio', { name });
  await act(() => Promise.resolve(fireEvent.press(radio)));
}

describe('input', () => {
  it('decodes typed text under the name of its airport', async () => {
    await decodeText(RUNWAY_CLOSURE);
    expect(screen.getByText(/^Frankfurt/)).toBeOnTheScreen();
    expect(screen.getByText('In force, permanent')).toBeOnTheScreen();
  });

  it('decodes the clipboard', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(BRIEFING);
    await renderApp({ path: PATH });
    await pressButton('Paste and decode');
    expect(await screen.findByText('2 NOTAMs')).toBeOnTheScreen();
  });

  it('decodes a text file', async () => {
    await renderApp({ path: PATH, services: { files: createFakeFiles(BRIEFING) } });
    await pressButton(/Open a text file/);
    expect(await screen.findByText('2 NOTAMs')).toBeOnTheScreen();
  });

  it('refuses a file above 2 MB with a message', async () => {
    await renderApp({ path: PATH, services: { files: createFakeFiles('A'.repeat(2_200_000)) } });
    await pressButton(/Open a text file/);
    expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  });

  it('marks the example as invented', async () => {
    await renderApp({ path: PATH });
    await pressButton(/Try an example/);
    expect(await screen.findByText('Example: these notices are invented')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('counts what the time filter hides', async () => {
    await decodeText(BRIEFING);
    await pressRadio('In force');
    expect(screen.getByText('Hidden: 1 not in force')).toBeOnTheScreen();
    expect(screen.queryByText('KSEA')).toBeNull();
  });

  it('counts what the category filter hides', async () => {
    await decodeText(BRIEFING);
    await pressRadio('Taxiway (1)');
    expect(screen.getByText('Hidden: 1 in other categories')).toBeOnTheScreen();
  });

  it('offers to show all when the filter hides everything', async () => {
    await decodeText(ENDED_TAXIWAY_CLOSURE);
    await pressRadio('In force');
    await pressButton('Show all');
    expect(screen.getByText('KSEA')).toBeOnTheScreen();
  });

  it('evaluates a schedule at the chosen time', async () => {
    await decodeText(createIcaoNotam({ b: '2001010000', c: 'PERM', d: '0800-1000' }));
    await pressButton(/^Change time/);
    await typeText('Time (UTC)', '0900');
    await pressButton('Show NOTAMs in force');
    expect(screen.getByText('In force until 10:00Z')).toBeOnTheScreen();
  });

  it('shows the original and the Q line on a tap', async () => {
    await decodeText(RUNWAY_CLOSURE);
    await pressButton('Original');
    expect(screen.getByText(RUNWAY_CLOSURE)).toBeOnTheScreen();
    expect(screen.getByText('Runway: closed (QMRLC)')).toBeOnTheScreen();
  });

  it('shows a text that equals its summary once', async () => {
    await decodeText(RUNWAY_CLOSURE);
    expect(screen.getAllByText('Runway 18 closed')).toHaveLength(1);
  });

  it('opens the glossary for a term', async () => {
    await decodeText(createIcaoNotam({ e: 'APN 3 PPR' }));
    await act(() =>
      Promise.resolve(fireEvent.press(screen.getByRole('link', { name: /prior permission/i }))),
    );
    expect(await screen.findByRole('heading', { name: 'PPR' })).toBeOnTheScreen();
  });

  it('names the terms that it could not decode', async () => {
    await decodeText(createIcaoNotam({ e: 'TWY L CLSD DUE XQZVWK' }));
    expect(screen.getByText('Not decoded: XQZVWK')).toBeOnTheScreen();
  });

  it('describes each runway third', async () => {
    await decodeText('EFHK 01010150 15 5/3/1 100/50/25 NR/04/NR WET/DRY SNOW/ICE');
    expect(screen.getByLabelText('Last third: code 1, 25% ice, braking poor')).toBeOnTheScreen();
  });

  it('lists the skipped headings', async () => {
    await decodeText(BRIEFING);
    await pressButton('1 heading line skipped');
    expect(screen.getByText('PAGE 2')).toBeOnTheScreen();
  });

  it('copies and shares the decoding with its original', async () => {
    jest.mocked(Clipboard.setStringAsync).mockResolvedValue(true);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await decodeText(RUNWAY_CLOSURE);
    await pressButton('Copy');
    await pressButton('Share');
    const [message] = jest.mocked(Clipboard.setStringAsync).mock.lastCall ?? [];
    expect(message).toContain(RUNWAY_CLOSURE);
    expect(share).toHaveBeenCalledWith({ message });
  });
});
