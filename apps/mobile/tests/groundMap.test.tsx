import { createRunwayLayout } from '@downroute/aviation';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeGroundMapStore } from '../../../dev/fakes/groundMapStore';
import { pressButton, renderApp } from './renderApp';

const PATH = 'airports/EDDF?tab=map';
const ROUTE = 'GET /airports/EDDF/ground-map';
const MAP = {
  icao: 'EDDF',
  source: '© OpenStreetMap contributors',
  surveyedAt: '2026-01-05T00:00:00Z',
  layout: {
    ...createRunwayLayout({ lat: 0, lon: 0 }, []),
    taxiways: [{ ref: 'N', points: [-2000, 0, 2000, 0] }],
  },
};
const CREDIT = '© OpenStreetMap contributors · 5 Jan 2026';

describe('Map tab', () => {
  it('shows the credit, and a scale bar that follows the zoom', async () => {
    await renderApp({ path: PATH, routes: { [ROUTE]: { data: MAP } } });
    await screen.findByText(CREDIT);
    const layout = { width: 360, height: 500 };
    fireEvent(screen.getByTestId('ground-map-frame'), 'layout', { nativeEvent: { layout } });
    await screen.findByText('1,000 m');

    await pressButton('Zoom in');

    expect(screen.getByText('500 m')).toBeOnTheScreen();
  });

  it('says when it has only the runways', async () => {
    await renderApp({ path: PATH, routes: { [ROUTE]: { data: { ...MAP, layout: null } } } });

    expect(await screen.findByText('Runways only')).toBeOnTheScreen();
  });

  it('shows an old saved map when the download fails, until sign-out removes it', async () => {
    const groundMapStore = createFakeGroundMapStore();
    await groundMapStore.writeMap('EDDF', JSON.stringify({ schemaVersion: 1, savedAt: 0, map: MAP }));
    const routes = { [ROUTE]: { data: '<html>', contentType: 'text/html' } };
    const { client } = await renderApp({ path: PATH, routes, services: { groundMapStore } });
    await screen.findByText(CREDIT);

    await act(() => client.auth.signOut());

    expect(await groundMapStore.readMap('EDDF')).toBeNull();
  });

  it('replaces a damaged file', async () => {
    const groundMapStore = createFakeGroundMapStore();
    await groundMapStore.writeMap('EDDF', '{"schemaVer');
    await renderApp({ path: PATH, routes: { [ROUTE]: { data: MAP } }, services: { groundMapStore } });

    await screen.findByText(CREDIT);

    expect(await groundMapStore.readMap('EDDF')).toContain('OpenStreetMap');
  });
});
