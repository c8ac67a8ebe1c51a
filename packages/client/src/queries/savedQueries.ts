import { hashKey, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import type { AccountStorage } from '../storage/accountStorage';
import { QueryUsage } from './queryUsage';

const KEY_PREFIX = 'queries/';
const MAX_UNUSED_DAYS = 60;

interface SavedQuery {
  data: unknown;
  savedAt: number;
}

/** How much of a query's data is stored. The value is in the query's `meta.saved`. */
export type SavedExtent = 'all' | 'firstPage';

/** Returns true if the server no longer shows the resource to this pilot. */
export function isGoneError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

function getStorageKey(queryKey: QueryKey): string {
  return KEY_PREFIX + hashKey(queryKey);
}

function selectFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Stores the data of each query that has `meta.saved`, under its own key. */
export class SavedQueries {
  private readonly restoredTimes = new Map<string, number>();
  private readonly usage: QueryUsage;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: AccountStorage,
    private readonly onStorageError: (error: unknown) => void,
  ) {
    this.usage = new QueryUsage(storage);
  }

  /** Starts storing query results. Returns the function that stops it. */
  subscribe(): () => void {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || !event.query.meta?.saved) return;
      const queryKey = event.query.queryKey as QueryKey;
      const { data, dataUpdatedAt } = event.query.state as { data: unknown; dataUpdatedAt: number };
      if (event.action.type === 'error' && isGoneError(event.action.error)) {
        this.remove(queryKey).catch(this.onStorageError);
      } else if (event.action.type === 'success' && !this.isRestored(queryKey, dataUpdatedAt)) {
        const savedData =
          event.query.meta.saved === 'all' ? data : selectFirstPage(data as InfiniteData<unknown>);
        this.store(queryKey, { data: savedData, savedAt: dataUpdatedAt }).catch(this.onStorageError);
      }
    });
  }

  /** Returns true if the query's data of `dataUpdatedAt` was read from storage. */
  isRestored(queryKey: QueryKey, dataUpdatedAt: number): boolean {
    return this.restoredTimes.get(hashKey(queryKey)) === dataUpdatedAt;
  }

  /** Copies the stored data into the cache, unless the query has data. */
  async restore(queryKey: QueryKey): Promise<void> {
    const hasData = (): boolean => this.queryClient.getQueryData(queryKey) !== undefined;
    if (hasData()) return;
    // An unreadable copy counts as missing; the next response replaces it.
    const saved = await this.storage.read<SavedQuery>(getStorageKey(queryKey)).catch(() => null);
    if (!saved || hasData() || !this.queryClient.getQueryState(queryKey)) return;
    this.restoredTimes.set(hashKey(queryKey), saved.savedAt);
    this.queryClient.setQueryData(queryKey, saved.data, { updatedAt: saved.savedAt });
    this.markUsed(queryKey);
  }

  /** Sets the data of a query that may not be in the cache. */
  async setData(queryKey: QueryKey, data: unknown): Promise<void> {
    await this.store(queryKey, { data, savedAt: Date.now() });
    await this.queryClient.cancelQueries({ queryKey, exact: true });
    this.queryClient.setQueryData(queryKey, data);
  }

  remove(queryKey: QueryKey): Promise<void> {
    return this.storage.remove(getStorageKey(queryKey));
  }

  /** Removes the queries that were neither stored nor read for `MAX_UNUSED_DAYS`, unless they are in use. */
  async evictUnused(isPinned: (queryKey: QueryKey) => boolean): Promise<void> {
    const storedHashes = (await this.storage.listKeys(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
    for (const hash of await this.usage.listUnused(storedHashes, MAX_UNUSED_DAYS)) {
      // TanStack's hash of a key is its JSON.
      const queryKey = JSON.parse(hash) as QueryKey;
      if (!isPinned(queryKey) && !this.queryClient.getQueryState(queryKey)) await this.remove(queryKey);
    }
  }

  private markUsed(queryKey: QueryKey): void {
    this.usage.markUsed(hashKey(queryKey)).catch(this.onStorageError);
  }

  private store(queryKey: QueryKey, saved: SavedQuery): Promise<void> {
    this.markUsed(queryKey);
    return this.storage.write(getStorageKey(queryKey), saved);
  }
}
