import { createMutex } from './mutex';
import { accessStorage, type KeyValueStorage } from './types';

const SCHEMA_VERSION = 1;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps each stored value under 1 MB. */
const MAX_PART_LENGTH = 300_000;
/** Starts a stored value that lists the keys of its parts. No JSON text starts with it. */
const MANIFEST_PREFIX = '#';
const PART_PREFIX = 'part/';

/** JSON values of one account. Methods throw `StorageError`. */
export interface AccountStorage {
  read<Value>(key: string): Promise<Value | null>;
  /** Replaces the value atomically, whatever its size. */
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Waits for the operations in progress. Later reads and writes fail. */
  close(): Promise<void>;
  /** Closes the storage and removes every value of the account. */
  erase(): Promise<void>;
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if (/[\uD800-\uDBFF]/.test(text.charAt(end - 1))) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function parsePartKeys(storedText: string | null): string[] {
  return storedText?.startsWith(MANIFEST_PREFIX) ? storedText.slice(1).split(',') : [];
}

export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  createId: () => string,
): AccountStorage {
  const accountPrefix = `downroute/${userId}/`;
  const keyPrefix = `${accountPrefix}v${SCHEMA_VERSION}/`;
  const runExclusive = createMutex();
  let isClosed = false;

  const getText = (key: string): Promise<string | null> => storage.getItem(keyPrefix + key);

  function runWhileOpen<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    return accessStorage(key, () =>
      runExclusive(() => {
        if (isClosed) throw new Error(`The storage of account ${userId} is closed.`);
        return operation();
      }),
    );
  }

  async function removeKeys(keys: string[]): Promise<void> {
    for (const key of keys) await storage.removeItem(keyPrefix + key);
  }

  async function readValue<Value>(key: string): Promise<Value | null> {
    const storedText = await getText(key);
    if (storedText === null) return null;
    const partKeys = parsePartKeys(storedText);
    if (partKeys.length === 0) return JSON.parse(storedText) as Value;
    const parts = await Promise.all(partKeys.map(getText));
    if (parts.includes(null)) throw new Error(`A part of "${key}" is missing.`);
    return JSON.parse(parts.join('')) as Value;
  }

  async function writeParts(key: string, text: string): Promise<void> {
    const partKeys: string[] = [];
    try {
      for (const part of splitText(text)) {
        const partKey = PART_PREFIX + createId();
        await storage.setItem(keyPrefix + partKey, part);
        partKeys.push(partKey);
      }
      await storage.setItem(keyPrefix + key, MANIFEST_PREFIX + partKeys.join(','));
    } catch (error) {
      await removeKeys(partKeys);
      throw error;
    }
  }

  /** Runs `change`, then removes the parts of the value that it replaced. */
  function changeValue(key: string, change: () => Promise<void>): Promise<void> {
    return runWhileOpen(key, async () => {
      // An unreadable value must remain replaceable.
      const previousPartKeys = parsePartKeys(await getText(key).catch(() => null));
      await change();
      await removeKeys(previousPartKeys);
    });
  }

  async function listStorageKeys(prefix: string): Promise<string[]> {
    const keys = await accessStorage(prefix, () => storage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix));
  }

  const close = (): Promise<void> =>
    runExclusive(() => {
      isClosed = true;
      return Promise.resolve();
    });

  return {
    read: (key) => runWhileOpen(key, () => readValue(key)),
    write(key, value) {
      const text = JSON.stringify(value);
      return changeValue(key, () =>
        text.length > MAX_PART_LENGTH ? writeParts(key, text) : storage.setItem(keyPrefix + key, text),
      );
    },
    remove: (key) => changeValue(key, () => removeKeys([key])),
    async listKeys(prefix) {
      return (await listStorageKeys(keyPrefix + prefix)).map((key) => key.slice(keyPrefix.length));
    },
    close,
    async erase() {
      await close();
      for (const key of await listStorageKeys(accountPrefix)) {
        await accessStorage(key, () => storage.removeItem(key));
      }
    },
  };
}
