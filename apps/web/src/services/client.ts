import { type Client, createClient, type KeyValueStorage } from '@downroute/client';
import { del, get, keys, set } from 'idb-keyval';

const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: () => keys<string>(),
};

/** Creates the client on IndexedDB, and refreshes it when the tab or the network returns. */
export function startBrowserClient(apiUrl: string): Client {
  const client = createClient({
    apiUrl,
    storage,
    secureStorage: storage,
    createId: () => crypto.randomUUID(),
  });
  void client.start();

  addEventListener('online', () => void client.refresh());
  document.addEventListener('visibilitychange', () => !document.hidden && void client.refresh());

  // Other tabs hold the account's data in memory, so they reload after a sign-out.
  const signOutChannel = new BroadcastChannel('sign-out');
  signOutChannel.onmessage = () => location.reload();
  client.addSignOutListener(() => signOutChannel.postMessage(null));
  return client;
}
