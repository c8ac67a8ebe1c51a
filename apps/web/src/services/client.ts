import { type Client, createClient } from '@downroute/client';

import { indexedDbStorage } from './storage';

/** Creates the client on IndexedDB, and refreshes it when the tab or the network returns. */
export function startBrowserClient(apiUrl: string): Client {
  const client = createClient({
    apiUrl,
    storage: indexedDbStorage,
    secureStorage: indexedDbStorage,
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
