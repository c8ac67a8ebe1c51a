export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** The device's storage failed to read or write a value, for example because it is full. */
export class StorageError extends Error {
  override name = 'StorageError';

  constructor(key: string, cause: unknown) {
    super(`Storage access failed for key "${key}".`, { cause });
  }
}

/** Runs `operation` and rethrows any failure as a `StorageError`. */
export async function accessStorage<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new StorageError(key, error);
  }
}
