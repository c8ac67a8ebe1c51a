import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { SendRequest } from '../api/api';
import { ApiError, createSignedOutError } from '../api/errors';
import type { Transport } from '../api/transport';
import { SavedQueries } from '../queries/savedQueries';
import { RecordStore } from '../records/recordStore';
import { createViewSelector, type RecordView } from '../records/recordView';
import type { RecordKind } from '../records/types';
import type { AccountStorage } from '../storage/accountStorage';
import { Synchronizer } from '../writes/synchronizer';
import { WriteQueue } from '../writes/writeQueue';

interface AccountOptions {
  storage: AccountStorage;
  transport: Transport;
  queryClient: QueryClient;
  createId: () => string;
  onUnauthorized: () => void;
}

/** Everything that belongs to one account. A change of account replaces the whole object. */
export class AccountData {
  /** Null after the API refused it. */
  token: string | null = null;
  readonly storage: AccountStorage;
  readonly queue: WriteQueue;
  readonly records: RecordStore;
  readonly savedQueries: SavedQueries;
  readonly synchronizer: Synchronizer;
  /** Holds the last storage failure that no caller could report. */
  readonly storageStatus = createStore<{ error: unknown }>(() => ({ error: null }));
  private readonly abortController = new AbortController();
  private readonly viewSelectors = {
    duty: createViewSelector('duty'),
    logEntry: createViewSelector('logEntry'),
    document: createViewSelector('document'),
  };

  constructor(private readonly options: AccountOptions) {
    const { signal } = this.abortController;
    const { queryClient } = options;
    this.storage = options.storage;
    this.queue = new WriteQueue(this.storage, options.createId);
    this.records = new RecordStore(this.storage);
    this.savedQueries = new SavedQueries(queryClient, this.storage, this.reportStorageError);
    const { queue, records, savedQueries, sendRequest } = this;
    this.synchronizer = new Synchronizer({ queue, records, queryClient, savedQueries, sendRequest, signal });
    signal.addEventListener('abort', savedQueries.subscribe());
  }

  readonly sendRequest: SendRequest = async (request, { signal, ...options } = {}) => {
    const { token } = this;
    if (token === null) throw createSignedOutError();
    try {
      const signals = [signal, this.abortController.signal];
      return await this.options.transport(request, { ...options, token, signals });
    } catch (error) {
      // The pilot may have signed in again while this request was in progress.
      if (error instanceof ApiError && error.kind === 'unauthorized' && this.token === token) {
        this.token = null;
        this.options.onUnauthorized();
      }
      throw error;
    }
  };

  readonly reportStorageError = (error: unknown): void => this.storageStatus.setState({ error });

  async load(): Promise<void> {
    await Promise.all([this.queue.load(), this.records.load().catch(this.reportStorageError)]);
  }

  getRecordView<Kind extends RecordKind>(kind: Kind): RecordView<Kind> {
    const confirmed = this.records.state.getState().records[kind];
    return this.viewSelectors[kind](confirmed, this.queue.writes) as RecordView<Kind>;
  }

  /** Aborts the requests and timers. Stored data remains. */
  async close(): Promise<void> {
    this.token = null;
    this.abortController.abort();
    await this.storage.close();
    this.options.queryClient.clear();
  }

  /** Closes the account and removes its stored data. */
  async erase(): Promise<void> {
    // A cursor that survives an interrupted erase would hide the missing records from the next sync.
    await this.records.removeCursor().catch(this.reportStorageError);
    await this.close();
    await this.storage.erase();
  }
}
