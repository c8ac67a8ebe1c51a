import { HOUR_MS, MINUTE_MS, padTwoDigits, type WeatherRecord } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createFakeLocation } from '../../../dev/fakes/location';
import { createFakeWeatherCache } from '../../../dev/fakes/weatherCache';
import { createErrorResponse } from '../../../packages/client/tests/fakeApi';
import { createDuty } from '../../../packages/client/tests/records';
import { pressButton, renderApp, type Routes, typeText } from './renderApp';

const START_MS = Date.now();
const getTime = (hours: number) => new Date(START_MS + hours * HOUR_MS);
const formatDayHour = (time: Date) => padTwoDigits(time.getUTCDate()) + padTwoDigits(time.getUTCHours());
const formatIssueTime = (time: Date) => `${formatDayHour(time)}${padTwoDigits(time.getUTCMinutes())}Z`;
const formatRange = (fromHours: number, toHours: number) =>
  `${formatDayHour(getTime(fromHours))}/${formatDayHour(getTime(toHours))}`;

const TEMPO_GROUP = `TEMPO ${formatRange(2, 6)} 2000 RA`;

function createWeather(icao: string, ageHours = 0.2): WeatherRecord {
  const issuedAt = getTime(-ageHours);
  return {
    icao,
    metarRaw: `${icao} ${formatIssueTime(issuedAt)} 30020KT 9999 FEW030 08/04 Q1013`,
    observedAt: issuedAt.toISOString(),
    tafRaw: `TAF ${icao} ${formatIssueTime(issuedAt)} ${formatRange(-1, 24)} 27010KT 9999 BKN020 ${TEMPO_GROUP} BECMG ${formatRange(9, 11)} CAVOK`,
    tafIssuedAt: issuedAt.toISOString(),
    source: null,
    fetchedAt: issuedAt.toISOString(),
  };
}

const CLOSURE_NOTAM = {
  id: 'A0001/27',
  text: 'RWY 09L/27R CLSD DUE TO WIP',
  validFrom: getTime(-24).toISOString(),
  validTo: getTime(24).toISOString(),
};

const ARRIVAL_DUTY = createDuty('duty-1', {
  reportAt: getTime(1).toISOString(),
  endAt: getTime(5).toISOString(),
  sectors: [
    {
      id: 'sector-1',
      flightNo: 'DR1',
      dep: 'EDDF',
      arr: 'EGLL',
      std: getTime(2).toISOString(),
      sta: getTime(3.5).toISOString(),
      isPositioning: false,
    },
  ],
});

function createRoutes(favorites: string[] = []): Routes {
  const getIcao = (url: string) => url.split('/')[2] ?? '';
  return {
    'GET /airports/weather': ({ query }) => ({
      data: {
        items: String(query.icaos)
          .split(',')
          .map((icao) => createWeather(icao)),
      },
    }),
    'GET /airports/*/weather': ({ url }) => ({ data: createWeather(getIcao(url)) }),
    'GET /airports/*/notams': ({ url }) => ({
      data:
        getIcao(url) === 'EGLL'
          ? {
              icao: 'EGLL',
              checkedAt: new Date(START_MS - MINUTE_MS).toISOString(),
              source: null,
              notams: [CLOSURE_NOTAM],
            }
          : { icao: getIcao(url), checkedAt: null, source: null, notams: [] },
    }),
    'GET /me/favorites': () => ({
      data: { items: favorites.map((icao) => ({ icao, createdAt: '2027-01-01T00:00:00Z' })) },
    }),
    'PUT /me/favorites/*': ({ url }) => {
      favorites.push(url.slice(-4));
      return { status: 204 };
    },
  };
}

describe('Airports tab', () => {
  it('opens an airport from a search without accents', async () => {
    await renderApp({ path: 'airports', routes: createRoutes() });
    await typeText('Search airports', 'zurich');
    await pressButton(/LSZH/);
    expect(await screen.findByText('300° at 20 kt')).toBeOnTheScreen();
  });

  it('loads the weather of the nearby airports in one request', async () => {
    const location = createFakeLocation({ lat: 51.47, lon: -0.46 });
    const { api } = await renderApp({ path: 'airports', routes: createRoutes(), services: { location } });
    await pressButton(/Enable location/);
    await waitFor(() => expect(screen.getAllByText('300° 20 kt')).toHaveLength(5));
    expect(api.requests.filter(({ url }) => url.endsWith('/weather'))).toHaveLength(1);
  });

  it('keeps the favorites of a lapsed subscription, and says that more need Pro', async () => {
    const routes = createRoutes(['EGLL', 'EDDF', 'EHAM', 'LSZH', 'KJFK', 'ESSA']);
    await renderApp({ path: 'airports', routes });
    expect(await screen.findByText('6, Pro needed for more')).toBeOnTheScreen();
  });

  it('keeps the prompt and the favorites when location is denied', async () => {
    await renderApp({ path: 'airports', routes: createRoutes(['ESSA']) });
    await pressButton(/Enable location/);
    expect(await screen.findByText(/Allow location for Downroute/)).toBeOnTheScreen();
    expect(await screen.findByText('ESSA')).toBeOnTheScreen();
  });
});

describe('Airport screen', () => {
  it('highlights the prevailing group and the TEMPO at the arrival time', async () => {
    await renderApp({ path: 'airports/EGLL', routes: createRoutes(), records: { duty: [ARRIVAL_DUTY] } });
    const groups = await screen.findAllByTestId('arrival-period');
    expect(groups).toHaveLength(2);
    expect(within(groups[1]!).getByText(TEMPO_GROUP)).toBeOnTheScreen();
  });

  it('opens the glossary from a group of the raw METAR', async () => {
    await renderApp({ path: 'airports/EGLL', routes: createRoutes() });
    fireEvent.press(await screen.findByRole('link', { name: 'Q1013' }));
    expect(await screen.findByText(/^Altimeter setting/)).toBeOnTheScreen();
  });

  it('shows wind components, with a tailwind in amber', async () => {
    await renderApp({ path: 'airports/EGLL?tab=runways', routes: createRoutes() });
    expect(
      await screen.findByLabelText('Runway 27L, Now: headwind 17 kt, crosswind 10 kt from the right'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('−17')[0]).toHaveStyle({ color: colors.gold });
  });

  it('links a closed runway to its notice, and does not call it most into wind', async () => {
    await renderApp({ path: 'airports/EGLL?tab=runways', routes: createRoutes() });
    expect(await screen.findAllByText('Most into wind')).toHaveLength(1);
    await pressButton(/Closed now.*A0001\/27/);
    expect(await screen.findByText('Runway NOTAM')).toBeOnTheScreen();
  });

  it('says that the runway most into wind may not be in use', async () => {
    await renderApp({ path: 'airports/EGLL?tab=runways', routes: createRoutes() });
    expect(await screen.findByText(/may not be in use.*departures only/)).toBeOnTheScreen();
  });

  it('opens the glossary from within the sheet of a runway notice', async () => {
    await renderApp({ path: 'airports/EGLL?tab=runways', routes: createRoutes() });
    await pressButton(/Closed now.*A0001\/27/);
    fireEvent.press(await screen.findByRole('link', { name: 'work in progress' }));
    await screen.findByRole('heading', { name: 'WIP' });
    // iOS cannot present a second modal that is not inside the first.
    const sheet = screen
      .UNSAFE_getAllByType(Modal)
      .find((modal) => within(modal).queryByText('Runway NOTAM'));
    expect(within(sheet!).getByRole('heading', { name: 'WIP' })).toBeOnTheScreen();
  });

  it('warns on the Runways tab when the NOTAMs are outdated', async () => {
    const data = { icao: 'EGLL', checkedAt: getTime(-5).toISOString(), source: null, notams: [] };
    const routes = { ...createRoutes(), 'GET /airports/*/notams': { data } };
    await renderApp({ path: 'airports/EGLL?tab=runways', routes });
    expect(await screen.findByText('Closures were last checked 5 h ago.')).toBeOnTheScreen();
  });

  it('shows the NOTAMs at the arrival time, and returns to it from the present', async () => {
    const records = { duty: [ARRIVAL_DUTY] };
    await renderApp({ path: 'airports/EGLL?tab=notams', routes: createRoutes(), records });
    await pressButton(/^Change time: STA/);
    await pressButton('Now');
    await pressButton(/^Change time: Now/);
    await pressButton(/^At my arrival/);
    expect(await screen.findByRole('button', { name: /^Change time: STA/ })).toBeOnTheScreen();
  });

  it('does not present missing NOTAM data as no NOTAMs', async () => {
    await renderApp({ path: 'airports/ESSA?tab=notams', routes: createRoutes() });
    expect(await screen.findByText('No NOTAM data')).toBeOnTheScreen();
  });

  it('shows cached weather as saved and outdated when the server is unreachable', async () => {
    const weatherCache = createFakeWeatherCache([createWeather('ESSA', 4)]);
    await renderApp({
      path: 'airports/ESSA',
      routes: { 'GET /airports/*/weather': createErrorResponse(503, 'unavailable') },
      services: { weatherCache },
    });
    expect(await screen.findByText('Saved offline · 4 h ago')).toBeOnTheScreen();
    expect(screen.getAllByText('Outdated')).toHaveLength(2);
  });

  it('offers Retry when nothing is cached', async () => {
    const routes: Routes = { 'GET /airports/*/weather': createErrorResponse(503, 'unavailable') };
    await renderApp({ path: 'airports/ESSA', routes });
    await screen.findByText('Weather not loaded');
    routes['GET /airports/*/weather'] = { data: createWeather('ESSA') };
    await pressButton('Retry');
    expect(await screen.findByText('300° at 20 kt')).toBeOnTheScreen();
  });

  it('stores a favorite that is starred offline', async () => {
    const favorites: string[] = [];
    const { api, client } = await renderApp({ path: 'airports/ESSA', routes: createRoutes(favorites) });
    await screen.findByText('300° at 20 kt');
    api.isOffline = true;
    await pressButton('Add to favorites');
    await screen.findByRole('button', { name: 'Remove from favorites' });
    api.isOffline = false;
    await act(() => client.refresh());
    expect(favorites).toEqual(['ESSA']);
  });

  it('opens Subscription when the server refuses a favorite', async () => {
    const routes = {
      ...createRoutes(),
      'PUT /me/favorites/*': createErrorResponse(403, 'favorite_limit_reached'),
    };
    await renderApp({ path: 'airports/ESSA', routes });
    await pressButton('Add to favorites');
    expect(await screen.findByText(/Restore/)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('briefs the next arrival', async () => {
    await renderApp({ routes: createRoutes(), records: { duty: [ARRIVAL_DUTY] } });
    await screen.findByText('Critical at STA');
    expect(screen.getByRole('button', { name: /On arrival/ })).toHaveTextContent(
      /MVFR.*TEMPOIFR.*09L, 27R.*Into wind27L.*may not be in use/,
    );
  });
});

describe('Tools and settings', () => {
  it('calculates the crosswind', async () => {
    await renderApp({ path: 'tools/crosswind' });
    await typeText('Runway °M', '27');
    await typeText('Wind from °M', '300');
    await typeText('Speed, kt', '20');
    expect(screen.getByText('17 kt')).toBeOnTheScreen();
    expect(screen.getByText('10 kt R')).toBeOnTheScreen();
  });

  it('calculates night time past midnight', async () => {
    await renderApp({ path: 'tools/night-time' });
    await typeText('From', 'DGAA');
    await typeText('To', 'LOS');
    await typeText('Off blocks', '2330');
    await typeText('On blocks', '0040');
    expect(screen.getByLabelText('Night 1:10')).toBeOnTheScreen();
  });

  it('saves a unit', async () => {
    const { api } = await renderApp({ path: 'settings' });
    const option = await screen.findByRole('radio', { name: 'inHg' });
    await waitFor(() => expect(api.requests.some(({ url }) => url === '/me/settings')).toBe(true));
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
    fireEvent.press(option);
    await waitFor(() => expect(api.settings.pressureUnit).toBe('inhg'));
  });
});
