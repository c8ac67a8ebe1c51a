import type { Schemas } from '../api/api';
import { accessStorage, type KeyValueStorage, type SecureStorage } from '../storage/types';

const USER_KEY = 'downroute/user';
const TOKEN_KEY = 'downroute.token';

export type User = Schemas['User'];

interface StoredToken {
  userId: string;
  token: string;
}

async function readJson<Value>(storage: SecureStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    // The pilot signs in again, which keeps the account's stored data.
    return null;
  }
}

/** Keeps the token in secure storage and the profile in ordinary storage. */
export class SessionStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly secureStorage: SecureStorage,
  ) {}

  /** A token without its user is ignored: the iOS keychain outlives an uninstall. */
  async read(): Promise<{ user: User; token: string | null } | null> {
    const [user, stored] = await Promise.all([
      readJson<User>(this.storage, USER_KEY),
      readJson<StoredToken>(this.secureStorage, TOKEN_KEY),
    ]);
    return user && { user, token: stored?.userId === user.id ? stored.token : null };
  }

  writeUser(user: User): Promise<void> {
    return accessStorage(USER_KEY, () => this.storage.setItem(USER_KEY, JSON.stringify(user)));
  }

  writeToken(stored: StoredToken): Promise<void> {
    return accessStorage(TOKEN_KEY, () => this.secureStorage.setItem(TOKEN_KEY, JSON.stringify(stored)));
  }

  removeUser(): Promise<void> {
    return accessStorage(USER_KEY, () => this.storage.removeItem(USER_KEY));
  }

  removeToken(): Promise<void> {
    return accessStorage(TOKEN_KEY, () => this.secureStorage.removeItem(TOKEN_KEY));
  }
}
