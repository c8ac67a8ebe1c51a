import { useStore } from 'zustand';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import type { AccountData } from '../session/accountData';
import { useAccountData } from '../session/hooks';
import { PinLock, removeStoredPin, type PinState } from './pinLock';

type HashText = (text: string) => Promise<string>;

const locks = new WeakMap<AccountData, PinLock>();

function getPinLock(client: Client, account: AccountData, hashText: HashText): PinLock {
  const existingLock = locks.get(account);
  if (existingLock) return existingLock;

  const { secureStorage, createId } = client;
  const userId = client.session.state.getState().user?.id;
  const lock = new PinLock({ userId: userId ?? '', secureStorage, createSalt: createId, hashText });
  locks.set(account, lock);
  if (userId === undefined) return lock;
  const removeListener = client.addSignOutListener(() => {
    removeListener();
    return removeStoredPin(secureStorage);
  });
  void lock.load();
  return lock;
}

/** Returns the open account's lock, which all callers share. `hashText` is the platform's SHA-256. */
export function usePinLock(hashText: HashText): PinState & { lock: PinLock } {
  const lock = getPinLock(useClient(), useAccountData(), hashText);
  return { ...useStore(lock.state), lock };
}
