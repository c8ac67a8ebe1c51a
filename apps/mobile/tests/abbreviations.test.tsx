import { showGlossaryTerm } from '@downroute/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { useIsTablet } from '../src/hooks/useIsTablet';
import { pressButton, renderApp, typeText } from './renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));
jest.mock('../src/hooks/useIsTablet');

const TODA_EXPLANATION = /take-off run available plus any clearway/;

async function renderSearch(query: string): Promise<void> {
  await renderApp({ path: 'tools/abbreviations' });
  await typeText('Search abbreviations', query);
}

beforeEach(() => jest.mocked(useIsTablet).mockReturnValue(false));

it('opens a result, follows a related term and returns', async () => {
  await renderSearch('toda');
  await pressButton(/^TODA,/);
  await pressButton('CWY, Clearway');
  expect(screen.queryByText(TODA_EXPLANATION)).toBeNull();
  await pressButton('Back to TODA');
  expect(screen.getByText(TODA_EXPLANATION)).toBeOnTheScreen();
});

it('copies a term with all its meanings', async () => {
  await renderSearch('cb');
  await pressButton(/^CB,/);
  await pressButton('Copy');
  await screen.findAllByText('Copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('CB: Cumulonimbus; Circuit breaker');
});

it('opens the best match with the search key', async () => {
  await renderSearch('toda');
  await act(() => Promise.resolve(fireEvent(screen.getByLabelText('Search abbreviations'), 'submitEditing')));
  expect(screen.getByText(TODA_EXPLANATION)).toBeOnTheScreen();
});

it('offers matches outside the selected category', async () => {
  await renderSearch('lifus');
  fireEvent.press(screen.getByRole('radio', { name: 'Weather' }));
  await pressButton('Search all categories');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('shortens a very long query in the no-result state', async () => {
  await renderSearch('x'.repeat(1000));
  expect(await screen.findByText(`Nothing for “${'x'.repeat(30)}…”`)).toBeOnTheScreen();
});

it('previews the best match beside the list on a tablet', async () => {
  jest.mocked(useIsTablet).mockReturnValue(true);
  await renderSearch('toda');
  expect(screen.getByText(TODA_EXPLANATION)).toBeOnTheScreen();
});

it.each([
  { abbreviation: 'RA', category: 'weather' },
  { abbreviation: 'RA', meaning: 'rain' },
] as const)('lists the sense that %j selects first', async (selection) => {
  await renderApp({ path: 'tools' });
  await act(() => Promise.resolve(showGlossaryTerm(selection)));
  expect((await screen.findAllByText(/^(Rain|Resolution advisory)$/))[0]).toHaveTextContent('Rain');
});

it('says when the glossary lacks a term', async () => {
  await renderApp({ path: 'tools' });
  await act(() => Promise.resolve(showGlossaryTerm({ abbreviation: 'HEATHROW' })));
  expect(screen.getByText('Not in the glossary')).toBeOnTheScreen();
});
