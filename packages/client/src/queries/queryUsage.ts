import { DAY_MS } from '@downroute/aviation';
import type { AccountStorage } from '../storage/accountStorage';

const STORAGE_KEY = 'queryUsage';

const getCurrentDay = (): number => Math.floor(Date.now() / DAY_MS);

/** The day on which each saved query was last stored or read, so that eviction need not parse the queries. */
export class QueryUsage {
  private daysByHash?: Promise<Map<string, number>>;

  constructor(private readonly storage: AccountStorage) {}

  /** Writes to storage at most once a day for each query. */
  async markUsed(queryHash: string): Promise<void> {
    const daysByHash = await this.load();
    if (daysByHash.get(queryHash) === getCurrentDay()) return;
    daysByHash.set(queryHash, getCurrentDay());
    await this.storage.write(STORAGE_KEY, [...daysByHash]);
  }

  /**
   * Returns those of `storedHashes` that have been unused for more than `dayCount` days. A query without a
   * recorded use counts from today, and the uses of queries that are no longer stored are dropped.
   */
  async listUnused(storedHashes: string[], dayCount: number): Promise<string[]> {
    const today = getCurrentDay();
    const daysByHash = await this.load();
    const entries = storedHashes.map((hash) => [hash, daysByHash.get(hash) ?? today] as const);
    daysByHash.clear();
    for (const [hash, day] of entries) daysByHash.set(hash, day);
    // A full device, which needs eviction most, refuses this write.
    await this.storage.write(STORAGE_KEY, entries).catch(() => undefined);
    return entries.filter(([, day]) => today - day > dayCount).map(([hash]) => hash);
  }

  private load(): Promise<Map<string, number>> {
    // An unreadable index counts as empty, which only postpones eviction.
    this.daysByHash ??= this.storage
      .read<[string, number][]>(STORAGE_KEY)
      .catch(() => null)
      .then((entries) => new Map(entries));
    return this.daysByHash;
  }
}
