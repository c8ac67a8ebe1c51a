import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Transport } from '../api/transport';
import { createAccountStorage } from '../storage/accountStorage';
import { createMutex } from '../storage/mutex';
import type { KeyValueStorage, SecureStorage } from '../storage/types';
import { AccountData } from './accountData';
import { SessionStorage, type User } from './sessionStorage';

/** With `expired`, the API refused the token. The account's saved data and queued writes remain. */
export type SessionStatus = 'loading' | 'signedOut' | 'expired' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  user: User | null;
  /** Empty and closed while there is no user, so that screens can render while they unmount. */
  account: AccountData;
}

export interface SignOutEvent {
  userId: string;
  /** True if another account signed in over an expired session whose unsent writes stay on the device. */
  isDataKept: boolean;
}

export type SignOutListener = (event: SignOutEvent) => void | Promise<void>;

interface SessionOptions {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  transport: Transport;
  queryClient: QueryClient;
  createId: () => string;
}

/** Opens and closes accounts, one change at a time. */
export class Session {
  readonly state: StoreApi<SessionState>;
  readonly signOutListeners = new Set<SignOutListener>();
  private readonly sessionStorage: SessionStorage;
  private readonly emptyAccount: AccountData;
  private readonly runExclusive = createMutex();

  constructor(private readonly options: SessionOptions) {
    this.sessionStorage = new SessionStorage(options.storage, options.secureStorage);
    this.emptyAccount = this.createAccount('none');
    void this.emptyAccount.close();
    this.state = createStore<SessionState>(() => ({
      status: 'loading',
      user: null,
      account: this.emptyAccount,
    }));
  }

  get account(): AccountData {
    return this.state.getState().account;
  }

  /** Opens the stored session without using the network. */
  restore(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.state.getState().status !== 'loading') return;
      const stored = await this.sessionStorage.read();
      const showSignIn = (): void => this.state.setState({ status: 'signedOut' });
      // If storage fails, signing in retries it and shows the error. No stored data is removed.
      if (stored) await this.openAccount(stored.user, stored.token).catch(showSignIn);
      else showSignIn();
    });
  }

  begin({ user, token }: { user: User; token: string }): Promise<void> {
    return this.runExclusive(async () => {
      const { user: previousUser, account } = this.state.getState();
      if (previousUser && previousUser.id !== user.id) {
        await this.closeAccount({ userId: previousUser.id, isDataKept: account.queue.writes.length > 0 });
      }
      await this.sessionStorage.writeUser(user);
      await this.sessionStorage.writeToken({ userId: user.id, token });
      if (previousUser?.id !== user.id) return this.openAccount(user, token);
      this.revokeToken(account.token);
      account.token = token;
      this.state.setState({ status: 'signedIn', user });
    });
  }

  end(): Promise<void> {
    return this.runExclusive(async () => {
      const { user } = this.state.getState();
      if (user) await this.closeAccount({ userId: user.id, isDataKept: false });
    });
  }

  /** Replaces the cached profile, unless the account has changed. */
  setUser(user: User): Promise<void> {
    return this.runExclusive(async () => {
      const { user: currentUser, account } = this.state.getState();
      if (currentUser?.id !== user.id || JSON.stringify(currentUser) === JSON.stringify(user)) return;
      this.state.setState({ user });
      await this.sessionStorage.writeUser(user).catch(account.reportStorageError);
    });
  }

  private createAccount(userId: string): AccountData {
    const { storage, transport, queryClient, createId } = this.options;
    return new AccountData({
      storage: createAccountStorage(storage, userId, createId),
      transport,
      queryClient,
      createId,
      onUnauthorized: () => void this.expire(),
    });
  }

  private async openAccount(user: User, token: string | null): Promise<void> {
    const account = this.createAccount(user.id);
    await account.load();
    account.token = token;
    this.state.setState({ status: token ? 'signedIn' : 'expired', user, account });
  }

  private async closeAccount(event: SignOutEvent): Promise<void> {
    const { account } = this;
    // The change of status unmounts the components that registered these listeners.
    const listeners = [...this.signOutListeners];
    await this.sessionStorage.removeToken();
    this.revokeToken(account.token);
    this.state.setState({ status: 'signedOut', user: null, account: this.emptyAccount });
    try {
      await (event.isDataKept ? account.close() : account.erase());
      await this.sessionStorage.removeUser();
    } finally {
      // A failed listener must not prevent the others from clearing their data.
      await Promise.allSettled(listeners.map(async (listener) => listener(event)));
    }
  }

  private expire(): Promise<void> {
    return this.runExclusive(async () => {
      const { status, account } = this.state.getState();
      if (status !== 'signedIn' || account.token !== null) return;
      this.state.setState({ status: 'expired' });
      await this.sessionStorage.removeToken().catch(account.reportStorageError);
    });
  }

  /** Does not wait for the response: sign-out works offline, and the token then expires on the server. */
  private revokeToken(token: string | null): void {
    if (token)
      this.options.transport({ method: 'post', url: '/auth/logout' }, { token }).catch(() => undefined);
  }
}
