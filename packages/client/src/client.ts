import { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWeatherCache, type WeatherCache } from './airports/weatherCache';
import { createApi, type Api, type Schemas } from './api/api';
import { createTransport } from './api/transport';
import { createRecordActions, type RecordActions } from './records/recordActions';
import { createAuth, type Auth } from './session/auth';
import { Session, type SignOutListener } from './session/session';
import type { KeyValueStorage, SecureStorage } from './storage/types';
import { createWriteActions, type WriteActions } from './writes/writeActions';

const STALE_TIME_MS = 30_000;

export type ProfileUpdate = Schemas['ProfileUpdate'];

export interface ClientOptions {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** Returns a random UUID. */
  createId: () => string;
  /** Defaults to a cache in `storage`. */
  weatherCache?: WeatherCache;
  onSignOut?: SignOutListener;
  /** Replaces the network layer of axios. */
  adapter?: AxiosAdapter;
}

export interface ActivityState {
  /** False from a request that did not reach the API until one that does. */
  isOnline: boolean;
  /** Increases with each call of `refresh`. */
  refreshCount: number;
}

export interface Client extends WriteActions, RecordActions {
  apiUrl: string;
  /** Sends the session token. */
  api: Api;
  /** Sends no token, and a 401 leaves the session open. */
  publicApi: Api;
  auth: Auth;
  session: Session;
  activity: StoreApi<ActivityState>;
  queryClient: QueryClient;
  weatherCache: WeatherCache;
  secureStorage: SecureStorage;
  createId: () => string;
  /** Resolves when the stored session is open, without waiting for the network. */
  start: () => Promise<void>;
  /** Aborts requests and timers. Stored data remains. */
  stop: () => Promise<void>;
  /** Sends queued writes, downloads records and the profile, and refetches queries. Never rejects. */
  refresh: () => Promise<void>;
  updateProfile: (update: ProfileUpdate) => Promise<void>;
  /** Registers clean-up of what a feature keeps outside the account's storage. Returns its removal. */
  addSignOutListener: (listener: SignOutListener) => () => void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The client detects the connection itself, and refetches in `refresh`.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function createClient(options: ClientOptions): Client {
  const {
    apiUrl,
    adapter,
    storage,
    secureStorage,
    createId,
    weatherCache = createWeatherCache(storage),
  } = options;
  const activity = createStore<ActivityState>(() => ({ isOnline: true, refreshCount: 0 }));
  const queryClient = createQueryClient();
  const transport = createTransport({ apiUrl, adapter, onReachability: handleReachability });
  const session = new Session({ storage, secureStorage, transport, queryClient, createId });
  const api = createApi((request, callOptions) => session.account.sendRequest(request, callOptions));
  const publicApi = createApi((request, callOptions) =>
    transport(request, { signals: [callOptions?.signal] }),
  );
  const writeActions = createWriteActions(() => session.account);
  session.signOutListeners.add(() => weatherCache.clearRecords());
  if (options.onSignOut) session.signOutListeners.add(options.onSignOut);

  function handleReachability(isOnline: boolean): void {
    const { synchronizer } = session.account;
    // The retry also detects the return of the connection.
    if (!isOnline) synchronizer.scheduleRetry();
    if (isOnline === activity.getState().isOnline) return;
    activity.setState({ isOnline });
    if (!isOnline) return;
    void synchronizer.flush();
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  async function refresh(): Promise<void> {
    activity.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));
    const { status, account } = session.state.getState();
    if (status !== 'signedIn') return;
    // A failure that persists is reported again when the refetched pages are stored.
    account.reportStorageError(null);
    await account.synchronizer.sync();
    await Promise.allSettled([
      api.get('/me').then((user) => session.setUser(user)),
      queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    ]);
  }

  return {
    ...writeActions,
    ...createRecordActions(() => session.account, writeActions.enqueueWrite),
    apiUrl,
    api,
    publicApi,
    auth: createAuth(publicApi, session, () => void refresh()),
    session,
    activity,
    queryClient,
    weatherCache,
    secureStorage,
    createId,
    async start() {
      await session.restore();
      void refresh();
    },
    stop: () => session.account.close(),
    refresh,
    updateProfile: async (body) => session.setUser(await api.patch('/me', { body })),
    addSignOutListener(listener) {
      session.signOutListeners.add(listener);
      return () => session.signOutListeners.delete(listener);
    },
  };
}
