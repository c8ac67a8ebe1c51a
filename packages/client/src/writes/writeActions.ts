import { ApiError } from '../api/errors';
import { getConflictingRecord, getSingleChange, rebaseWrite } from '../records/recordWrites';
import type { AccountData } from '../session/accountData';
import type { QueuedWrite, WriteInput } from './types';

/** The longest that a form waits for the server before it reports its write as queued. */
const SUBMIT_TIMEOUT_MS = 4_000;

export type SubmitResult<Response> = { status: 'sent'; response: Response } | { status: 'queued' };

/** Each function throws `StorageError` if the device cannot store the change. */
export interface WriteActions {
  /** Resolves when the write is stored. It is sent in the background. */
  enqueueWrite: (input: WriteInput) => Promise<QueuedWrite>;
  /**
   * Enqueues a write and waits briefly for its response, for forms that show the server's answer.
   * If the server rejects it in that time, the write is removed and its `ApiError` is thrown.
   */
  submitWrite: <Response>(input: WriteInput<Response>) => Promise<SubmitResult<Response>>;
  retryWrite: (writeId: string) => Promise<void>;
  /** Replaces a rejected write with its edited form. */
  replaceWrite: (writeId: string, input: WriteInput) => Promise<void>;
  discardWrite: (writeId: string) => Promise<void>;
  /** Resolves a conflict by overwriting the server's record. */
  keepMine: (writeId: string) => Promise<void>;
  /** Resolves a conflict by dropping this device's changes to the record. */
  keepTheirs: (writeId: string) => Promise<void>;
}

async function awaitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([promise, new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)))]);
  clearTimeout(timer);
}

export function createWriteActions(getAccount: () => AccountData): WriteActions {
  /** Applies `change` to the current account's queue and starts sending. */
  async function changeQueue<Result>(
    change: (queue: AccountData['queue']) => Promise<Result>,
  ): Promise<Result> {
    const { queue, synchronizer } = getAccount();
    const result = await change(queue);
    void synchronizer.flush();
    return result;
  }

  const discardWrite = (writeId: string): Promise<void> => changeQueue((queue) => queue.remove(writeId));

  return {
    enqueueWrite: (input) => changeQueue((queue) => queue.add(input)),

    async submitWrite<Response>(input: WriteInput<Response>) {
      const { queue, synchronizer } = getAccount();
      const { id } = await queue.add(input);
      let result: SubmitResult<Response> = { status: 'queued' };
      synchronizer.responseListeners.set(id, (response) => {
        result = { status: 'sent', response: response as Response };
      });
      await awaitWithTimeout(synchronizer.flush(), SUBMIT_TIMEOUT_MS);
      synchronizer.responseListeners.delete(id);

      const write = queue.findWrite(id);
      if (write?.status !== 'rejected' || !write.error) return result;
      await queue.remove(id);
      throw new ApiError('rejected', write.error);
    },

    retryWrite: (writeId) =>
      changeQueue(async (queue) => {
        const write = queue.findWrite(writeId);
        if (write?.error) await queue.replace(writeId, write);
      }),

    replaceWrite: (writeId, input) =>
      changeQueue(async (queue) => {
        await queue.replace(writeId, input);
      }),

    discardWrite,

    keepMine: (writeId) =>
      changeQueue(async (queue) => {
        const write = queue.findWrite(writeId);
        const change = write && getSingleChange(write);
        if (!change || write.status !== 'conflict') return;
        await queue.replace(
          writeId,
          rebaseWrite(write, change, getConflictingRecord(write)?.version ?? null),
        );
      }),

    // The record store took the server's record when the conflict arrived.
    keepTheirs: discardWrite,
  };
}
