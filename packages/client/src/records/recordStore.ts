import { createStore } from 'zustand/vanilla';
import type { SendRequest } from '../api/api';
import type { AccountStorage } from '../storage/accountStorage';
import { ChunkedTable } from './chunkedTable';
import {
  listPageChanges,
  RECORD_KINDS,
  type RecordChange,
  type RecordKind,
  type SyncedRecord,
  type SyncPage,
} from './types';

const CURSOR_KEY = 'sync';

interface SyncPosition {
  cursor: SyncPage['cursor'];
  isComplete: boolean;
}

export interface RecordState {
  records: Record<RecordKind, readonly SyncedRecord[]>;
  /** False until this device has downloaded all of the account's records once. */
  isComplete: boolean;
}

/** The records that the server has confirmed, without pending writes. */
export class RecordStore {
  readonly state = createStore<RecordState>(() => ({
    records: { duty: [], logEntry: [], document: [] },
    isComplete: false,
  }));
  private readonly tables: Record<RecordKind, ChunkedTable>;
  private cursor?: SyncPage['cursor'];

  constructor(private readonly storage: AccountStorage) {
    const createTable = (kind: RecordKind): ChunkedTable => new ChunkedTable(storage, `records/${kind}/`);
    this.tables = {
      duty: createTable('duty'),
      logEntry: createTable('logEntry'),
      document: createTable('document'),
    };
  }

  async load(): Promise<void> {
    const unreadableKeys = (await Promise.all(RECORD_KINDS.map((kind) => this.tables[kind].load()))).flat();
    RECORD_KINDS.forEach((kind) => this.publishRecords(kind));
    if (unreadableKeys.length > 0) {
      await this.removeCursor();
      for (const key of unreadableKeys) await this.storage.remove(key);
      return;
    }
    const position = await this.storage.read<SyncPosition>(CURSOR_KEY).catch(() => null);
    this.cursor = position?.cursor;
    this.state.setState({ isComplete: position?.isComplete ?? false });
  }

  /** Without a stored cursor, the next start downloads every record again. */
  removeCursor(): Promise<void> {
    return this.storage.remove(CURSOR_KEY);
  }

  /** Stores changes that came from the server. Calls must not overlap. */
  async applyChanges(changes: RecordChange[]): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const table = this.tables[kind];
      const newChanges = changes.filter(
        (change) =>
          change.kind === kind &&
          (table.getRecord(change.id)?.version ?? -1) !== (change.record?.version ?? -1),
      );
      if (newChanges.length === 0) continue;
      await this.rewindStoredCursor();
      await table.applyChanges(newChanges);
      this.publishRecords(kind);
    }
  }

  /** Downloads the changes after the cursor. The cursor is stored after the records of its page. */
  async sync(sendRequest: SendRequest): Promise<void> {
    let page: SyncPage;
    do {
      page = (await sendRequest({ method: 'get', url: '/sync', query: { cursor: this.cursor } })) as SyncPage;
      await this.applyChanges(listPageChanges(page));
      const wasComplete = this.state.getState().isComplete;
      const position: SyncPosition = { cursor: page.cursor, isComplete: wasComplete || !page.hasMore };
      if (position.cursor === this.cursor && position.isComplete === wasComplete) continue;
      await this.storage.write(CURSOR_KEY, position);
      this.cursor = position.cursor;
      this.state.setState({ isComplete: position.isComplete });
    } while (page.hasMore);
  }

  /**
   * Another browser tab may have stored newer records and their cursor. This tab's chunks would replace those
   * records, so the stored cursor returns to this tab's, and the next start downloads them again.
   */
  private async rewindStoredCursor(): Promise<void> {
    const stored = await this.storage.read<SyncPosition>(CURSOR_KEY).catch(() => null);
    const cursor = this.cursor ?? 0;
    if (stored && stored.cursor > cursor) await this.storage.write(CURSOR_KEY, { ...stored, cursor });
  }

  private publishRecords(kind: RecordKind): void {
    this.state.setState(({ records }) => ({
      records: { ...records, [kind]: this.tables[kind].listRecords() },
    }));
  }
}
