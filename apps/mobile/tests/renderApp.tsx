import { randomUUID } from 'node:crypto';

import { type Client, createClient, type RecordKind, type User } from '@downroute/client';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BrowserDatePicker } from '../../../dev/browser/DatePicker';
import { createFakeBilling } from '../../../dev/fakes/billing';
import { createFakeFiles } from '../../../dev/fakes/files';
import { createFakeGroundMapStore } from '../../../dev/fakes/groundMapStore';
import { createFakeLocation } from '../../../dev/fakes/location';
import { createFakePdf } from '../../../dev/fakes/pdf';
import { createFakePhotos } from '../../../dev/fakes/photos';
import { createFakePlatformSignIn } from '../../../dev/fakes/platformSignIn';
import { createFakePush } from '../../../dev/fakes/push';
import { createFakeScreenPrivacy } from '../../../dev/fakes/screenPrivacy';
import { openFakeSocket } from '../../../dev/fakes/socket';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createFakeWeatherCache } from '../../../dev/fakes/weatherCache';
import { createFakeWidgets } from '../../../dev/fakes/widgets';
import {
  createUser,
  FakeApi,
  type FakeRequest,
  type FakeResponse,
} from '../../../packages/client/tests/fakeApi';
import { App } from '../src/App';
import type { AppServices } from '../src/services';

configure({ asyncUtilTimeout: 15_000 });

export const TEST_USER = createUser('pilot');

/** Keys are "METHOD /path", where `*` matches one segment. They take priority over `FakeApi`'s routes. */
export type Routes = Record<
  string,
  FakeResponse | ((request: FakeRequest) => FakeResponse | Promise<FakeResponse>)
>;

interface RenderOptions {
  /** The deep link that opens the app, for example "tools/notam". */
  path?: string;
  /** Null starts signed out. */
  user?: Partial<User> | null;
  /** The account's records on the server. */
  records?: Partial<Record<RecordKind, { id: string }[]>>;
  routes?: Routes;
  services?: Partial<AppServices>;
}

const clients: Client[] = [];

afterEach(() => Promise.all(clients.splice(0).map((client) => client.stop())));

function createTestServices(): AppServices {
  return {
    apiUrl: 'http://api.invalid',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createId: randomUUID,
    billing: createFakeBilling(),
    DatePicker: BrowserDatePicker,
    files: createFakeFiles(),
    groundMapStore: createFakeGroundMapStore(),
    location: createFakeLocation(),
    openSocket: openFakeSocket,
    pdf: createFakePdf(),
    photos: createFakePhotos(),
    platformSignIn: createFakePlatformSignIn(),
    push: createFakePush(),
    screenPrivacy: createFakeScreenPrivacy(),
    weatherCache: createFakeWeatherCache(),
    widgets: createFakeWidgets(),
  };
}

function createApi({ user, records = {}, routes = {} }: RenderOptions): FakeApi {
  const api = new FakeApi();
  api.users.set(TEST_USER.id, { ...TEST_USER, ...user });
  for (const [kind, recordsOfKind] of Object.entries(records)) {
    for (const record of recordsOfKind) api.storeRecord(TEST_USER.id, kind as RecordKind, record.id, record);
  }
  api.intercept = (request) => {
    const requestLine = `${request.method.toUpperCase()} ${request.url}`;
    const [, route] =
      Object.entries(routes).find(([pattern]) =>
        new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(requestLine),
      ) ?? [];
    return typeof route === 'function' ? route(request) : route;
  };
  return api;
}

/** Renders the whole app on fake services and a fake API. */
export async function renderApp(
  options: RenderOptions = {},
): Promise<{ api: FakeApi; client: Client; services: AppServices }> {
  const services = { ...createTestServices(), ...options.services };
  const api = createApi(options);
  const client = createClient({ ...services, adapter: api.adapter });
  clients.push(client);
  await client.start();
  if (options.user !== null) await client.auth.signIn({ email: TEST_USER.email, password: 'any' });
  await client.refresh();

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`downroute://${options.path ?? ''}`);
  render(<App client={client} services={services} />);
  await act(() => Promise.resolve());
  return { api, client, services };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await act(() => Promise.resolve(fireEvent.press(buttons[buttons.length - 1]!)));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(input, text)));
}
