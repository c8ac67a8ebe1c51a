import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { SendRequest } from '../api/api';
import { ApiError } from '../api/errors';
import type { SavedQueries } from '../queries/savedQueries';
import type { RecordStore } from '../records/recordStore';
import { getSingleChange, isEmptyDeletion, listResponseChanges } from '../records/recordWrites';
import type { SyncedRecord } from '../records/types';
import type { QueuedWrite } from './types';
import type { WriteQueue } from './writeQueue';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A large import that always timed out on a slow connection would block the queue. */
const BATCH_TIMEOUT_MS = 120_000;

export interface SynchronizerState {
  isRunning: boolean;
  /** The error that ended the last run, or null. */
  error: unknown;
}

interface Dependencies {
  queue: WriteQueue;
  records: RecordStore;
  queryClient: QueryClient;
  savedQueries: SavedQueries;
  sendRequest: SendRequest;
  signal: AbortSignal;
}

/**
 * Sends the queue and then downloads changed records. Runs never overlap, and the download starts only when
 * no write awaits a response, so an older response cannot replace a newer record.
 */
export class Synchronizer {
  readonly state = createStore<SynchronizerState>(() => ({ isRunning: false, error: null }));
  /** Receives the response of the write with this id. */
  readonly responseListeners = new Map<string, (response: unknown) => void>();
  private currentRun?: Promise<void>;
  private isDownloadRequested = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** Sends the pending writes. Never rejects: a failure is in `state`, and is retried. */
  flush(): Promise<void> {
    // The run starts in a microtask, so that it cannot end before `currentRun` is assigned.
    this.currentRun ??= Promise.resolve().then(() => this.run());
    return this.currentRun;
  }

  /** Like `flush`, and also downloads changed records. */
  sync(): Promise<void> {
    this.isDownloadRequested = true;
    return this.flush();
  }

  /** Calls `sync` after a delay that doubles with each failure. */
  scheduleRetry(): void {
    if (this.retryTimer !== undefined || this.dependencies.signal.aborted) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.sync();
    }, this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async run(): Promise<void> {
    const { queue, records, sendRequest } = this.dependencies;
    // A run with nothing to send leaves the previous failure in place.
    let { error } = this.state.getState();
    this.state.setState({ isRunning: true });
    try {
      while (queue.findNextWrite() || this.isDownloadRequested) {
        const write = queue.findNextWrite();
        if (write) {
          await this.sendWrite(write);
        } else {
          this.isDownloadRequested = false;
          await records.sync(sendRequest);
        }
        error = null;
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch (thrown) {
      error = thrown;
      if (!(thrown instanceof ApiError && thrown.kind === 'unauthorized')) this.scheduleRetry();
    }
    this.currentRun = undefined;
    this.state.setState({ isRunning: false, error });
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { queue, records, queryClient, savedQueries, sendRequest } = this.dependencies;
    if (isEmptyDeletion(write)) return queue.remove(write.id);

    let response: unknown;
    try {
      const timeoutMs = (write.changes?.length ?? 0) > 1 ? BATCH_TIMEOUT_MS : undefined;
      response = await sendRequest(write.request, { idempotencyKey: write.idempotencyKey, timeoutMs });
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'rejected') return this.handleRejection(write, error);
      throw error;
    }
    const changes = listResponseChanges(write, response);
    await records.applyChanges(changes);
    if (write.responseQueryKey) await savedQueries.setData(write.responseQueryKey, response);
    // The write stays visible until the queries that replace it have been refetched.
    await Promise.all(
      (write.invalidates ?? []).map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
    await queue.markConfirmed(write, changes);
    this.responseListeners.get(write.id)?.(response);
  }

  private async handleRejection(write: QueuedWrite, error: ApiError): Promise<void> {
    const change = getSingleChange(write);
    if (change && error.code === 'version_conflict') {
      const record = (error.body.current as SyncedRecord | undefined) ?? null;
      await this.dependencies.records.applyChanges([{ ...change, record }]);
    }
    await this.dependencies.queue.markFailed(write.id, error.body);
    // Another device may have caused the rejection, for example by logging the same sector.
    if (write.changes) this.isDownloadRequested = true;
  }
}
