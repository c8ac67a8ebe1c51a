import { MINUTE_MS } from '@downroute/aviation';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../storage/mutex';
import { accessStorage, type SecureStorage } from '../storage/types';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;
const WAIT_MS = MINUTE_MS;
const BACKGROUND_LIMIT_MS = 5 * MINUTE_MS;
const STORAGE_KEY = 'downroute.pin';

interface StoredPin {
  userId: string;
  salt: string;
  hash: string;
  length: number;
  failureCount: number;
  /** Milliseconds since the epoch. */
  waitUntil: number;
}

export interface PinState {
  /** With `unreadable`, secure storage failed, which must not count as having no PIN. */
  status: 'loading' | 'unreadable' | 'unset' | 'locked' | 'unlocked';
  pinLength: number;
  remainingAttempts: number;
  /** `verifyPin` refuses every PIN before this time, in milliseconds since the epoch. */
  waitUntil: number;
}

interface PinLockOptions {
  userId: string;
  secureStorage: SecureStorage;
  createSalt: () => string;
  /** Returns the SHA-256 digest of `text`. */
  hashText: (text: string) => Promise<string>;
}

export function removeStoredPin(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}

/** The logbook's PIN for one account. A new instance starts locked. */
export class PinLock {
  readonly state = createStore<PinState>(() => ({
    status: 'loading',
    pinLength: MAX_PIN_LENGTH,
    remainingAttempts: MAX_ATTEMPT_COUNT,
    waitUntil: 0,
  }));
  private readonly runExclusive = createMutex();
  private pin?: StoredPin;
  private backgroundTime?: number;

  constructor(private readonly options: PinLockOptions) {}

  async load(): Promise<void> {
    try {
      const pin = JSON.parse(
        (await this.options.secureStorage.getItem(STORAGE_KEY)) ?? 'null',
      ) as StoredPin | null;
      if (pin?.userId !== this.options.userId) return this.state.setState({ status: 'unset' });
      // A clock that was set back must not extend the wait.
      this.publishPin({ ...pin, waitUntil: Math.min(pin.waitUntil, Date.now() + WAIT_MS) });
      this.lock();
    } catch {
      this.state.setState({ status: 'unreadable' });
    }
  }

  /** Stores a new PIN and unlocks. The caller first checks the current PIN or the pilot's sign-in. */
  async setPin(digits: string): Promise<void> {
    if (!/^\d+$/.test(digits) || digits.length < MIN_PIN_LENGTH || digits.length > MAX_PIN_LENGTH) {
      throw new RangeError(`A PIN must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`);
    }
    const { userId, createSalt, hashText } = this.options;
    const salt = createSalt();
    await this.storePin({
      userId,
      salt,
      hash: await hashText(salt + digits),
      length: digits.length,
      failureCount: 0,
      waitUntil: 0,
    });
    this.state.setState({ status: 'unlocked' });
  }

  /** Unlocks and returns true if `digits` is the PIN. Every fifth failure in a row starts the wait. */
  verifyPin(digits: string): Promise<boolean> {
    return this.runExclusive(async () => {
      const { pin } = this;
      if (!pin || Date.now() < pin.waitUntil) return false;
      const isCorrect = (await this.options.hashText(pin.salt + digits)) === pin.hash;
      const failureCount = isCorrect ? 0 : pin.failureCount + 1;
      const hasToWait = failureCount >= MAX_ATTEMPT_COUNT;
      // The attempt is stored before its result is known to the caller, so a restart cannot undo it.
      await this.storePin({
        ...pin,
        failureCount: hasToWait ? 0 : failureCount,
        waitUntil: hasToWait ? Date.now() + WAIT_MS : 0,
      });
      if (isCorrect) this.state.setState({ status: 'unlocked' });
      return isCorrect;
    });
  }

  lock(): void {
    if (this.pin) this.state.setState({ status: 'locked' });
  }

  /** Locks when the app returns after five minutes or more. Timers do not run in the background. */
  setForeground(isForeground: boolean): void {
    if (!isForeground) {
      this.backgroundTime ??= Date.now();
      return;
    }
    const elapsedMs = this.backgroundTime === undefined ? 0 : Date.now() - this.backgroundTime;
    this.backgroundTime = undefined;
    if (elapsedMs >= BACKGROUND_LIMIT_MS || elapsedMs < 0) this.lock();
  }

  private async storePin(pin: StoredPin): Promise<void> {
    await accessStorage(STORAGE_KEY, () =>
      this.options.secureStorage.setItem(STORAGE_KEY, JSON.stringify(pin)),
    );
    this.publishPin(pin);
  }

  private publishPin(pin: StoredPin): void {
    this.pin = pin;
    this.state.setState({
      pinLength: pin.length,
      remainingAttempts: MAX_ATTEMPT_COUNT - pin.failureCount,
      waitUntil: pin.waitUntil,
    });
  }
}
