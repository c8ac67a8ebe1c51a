import type { AccountStorage } from '../storage/accountStorage';
import type { RecordChange, SyncedRecord } from './types';

const RECORDS_PER_CHUNK = 200;

type Chunk = Map<string, SyncedRecord>;

/** The server's records of one kind. A record stays in its chunk, so one change rewrites one stored value. */
export class ChunkedTable {
  private readonly chunks: Chunk[] = [];
  private readonly chunkIndexById = new Map<string, number>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Reads the stored chunks, and returns the keys of those that are unreadable. */
  async load(): Promise<string[]> {
    const unreadableKeys: string[] = [];
    for (const key of await this.storage.listKeys(this.keyPrefix)) {
      try {
        const records = (await this.storage.read<SyncedRecord[]>(key)) ?? [];
        const chunk = new Map(records.map((record) => [record.id, record]));
        this.setChunk(Number(key.slice(this.keyPrefix.length)), chunk);
      } catch {
        unreadableKeys.push(key);
      }
    }
    return unreadableKeys;
  }

  getRecord(id: string): SyncedRecord | undefined {
    return this.chunks[this.chunkIndexById.get(id) ?? -1]?.get(id);
  }

  listRecords(): SyncedRecord[] {
    const records: SyncedRecord[] = [];
    this.chunks.forEach((chunk) => chunk.forEach((record) => records.push(record)));
    return records;
  }

  /** Stores each changed chunk before it becomes readable, so memory never differs from storage. */
  async applyChanges(changes: RecordChange[]): Promise<void> {
    const drafts = new Map<number, Chunk>();
    const addedIndexById = new Map<string, number>();
    let freeIndex = 0;
    const findFreeIndex = (): number => {
      while (((drafts.get(freeIndex) ?? this.chunks[freeIndex])?.size ?? 0) >= RECORDS_PER_CHUNK)
        freeIndex += 1;
      return freeIndex;
    };

    for (const { id, record } of changes) {
      let index = this.chunkIndexById.get(id) ?? addedIndexById.get(id);
      if (index === undefined) {
        if (!record) continue;
        index = findFreeIndex();
        addedIndexById.set(id, index);
      }
      const draft = drafts.get(index) ?? new Map(this.chunks[index]);
      drafts.set(index, draft);
      if (record) draft.set(id, record);
      else draft.delete(id);
    }

    for (const [index, draft] of drafts) {
      await this.storage.write(this.keyPrefix + index, Array.from(draft.values()));
      this.setChunk(index, draft);
    }
  }

  private setChunk(index: number, chunk: Chunk): void {
    this.chunks[index]?.forEach((_, id) => this.chunkIndexById.delete(id));
    this.chunks[index] = chunk;
    chunk.forEach((_, id) => this.chunkIndexById.set(id, index));
  }
}
