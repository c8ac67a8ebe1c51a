import { createStore } from 'zustand/vanilla';
import type { ErrorBody } from '../api/errors';
import { getSingleChange, OwnVersions, rebaseWrite } from '../records/recordWrites';
import { getRecordKey, type RecordChange } from '../records/types';
import type { AccountStorage } from '../storage/accountStorage';
import { createMutex } from '../storage/mutex';
import type { QueuedWrite, WriteInput } from './types';

const KEY_PREFIX = 'writes/';

export interface WriteState {
  /** In the order of sending. */
  writes: readonly QueuedWrite[];
  /** Stored writes that could not be read. They stay in storage, and the next start reads them again. */
  unreadableCount: number;
}

function hasSameRecord(first: WriteInput, second: WriteInput): boolean {
  const firstChange = getSingleChange(first);
  const secondChange = getSingleChange(second);
  return !!firstChange && !!secondChange && getRecordKey(firstChange) === getRecordKey(secondChange);
}

/** The unconfirmed writes of one account. Each change reaches storage before it reaches `state`. */
export class WriteQueue {
  readonly state = createStore<WriteState>(() => ({ writes: [], unreadableCount: 0 }));
  private readonly runExclusive = createMutex();
  private readonly ownVersions = new OwnVersions();
  private nextSequence = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly createId: () => string,
  ) {}

  get writes(): readonly QueuedWrite[] {
    return this.state.getState().writes;
  }

  async load(): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const values = await Promise.all(
      keys.map((key) => this.storage.read<QueuedWrite>(key).catch(() => null)),
    );
    const writes = values.filter((write) => write !== null).sort((a, b) => a.sequence - b.sequence);
    // The key holds the sequence number, so a new write also follows the unreadable ones.
    this.nextSequence = Math.max(-1, ...keys.map((key) => parseInt(key.slice(KEY_PREFIX.length), 10))) + 1;
    this.state.setState({ writes, unreadableCount: keys.length - writes.length });
  }

  findWrite(writeId: string): QueuedWrite | undefined {
    return this.writes.find((write) => write.id === writeId);
  }

  /** Returns the first pending write that shares no resource with an earlier failed or blocked write. */
  findNextWrite(): QueuedWrite | undefined {
    const blockedKeys = new Set<string>();
    return this.writes.find((write) => {
      if (write.status === 'pending' && !write.resourceKeys.some((key) => blockedKeys.has(key))) return true;
      write.resourceKeys.forEach((key) => blockedKeys.add(key));
      return false;
    });
  }

  /** Appends a write. A write of one record takes the position of a failed write of that record. */
  add(input: WriteInput): Promise<QueuedWrite> {
    return this.runExclusive(() => {
      const failedWrite = this.writes.find((write) => write.error && hasSameRecord(write, input));
      const isLastOfRecord = this.writes.filter((write) => hasSameRecord(write, input)).pop() === failedWrite;
      return this.storePending(
        this.ownVersions.updateBaseVersion(input),
        isLastOfRecord ? failedWrite : undefined,
      );
    });
  }

  /** Makes a failed write pending again with new content, in the same position. */
  replace(writeId: string, input: WriteInput): Promise<QueuedWrite> {
    return this.runExclusive(() => {
      const write = this.findWrite(writeId);
      if (!write?.error) throw new Error(`Write ${writeId} cannot be replaced: it has not failed.`);
      return this.storePending(input, write);
    });
  }

  remove(writeId: string): Promise<void> {
    return this.runExclusive(() => this.removeWrite(writeId));
  }

  /** Marks a write as failed. It is removed instead if a later write holds a newer state of its record. */
  markFailed(writeId: string, error: ErrorBody): Promise<void> {
    return this.runExclusive(async () => {
      const write = this.findWrite(writeId);
      if (!write) return;
      if (this.writes.some((other) => other.sequence > write.sequence && hasSameRecord(other, write))) {
        return this.removeWrite(writeId);
      }
      const isConflict = error.code === 'version_conflict' && getSingleChange(write) !== undefined;
      await this.storeWrite({ ...write, status: isConflict ? 'conflict' : 'rejected', error });
    });
  }

  /**
   * Removes a confirmed write, after basing later writes on the versions in `confirmedChanges`.
   * If the app stops in between, the write is sent again and gets the same response.
   */
  markConfirmed(write: QueuedWrite, confirmedChanges: RecordChange[]): Promise<void> {
    return this.runExclusive(async () => {
      const confirmedByKey = new Map(confirmedChanges.map((change) => [getRecordKey(change), change]));
      for (const laterWrite of this.writes.filter((other) => other.sequence > write.sequence)) {
        const change = getSingleChange(laterWrite);
        const confirmed = change && confirmedByKey.get(getRecordKey(change));
        if (confirmed)
          await this.storeWrite(rebaseWrite(laterWrite, change, confirmed.record?.version ?? null));
      }
      await this.removeWrite(write.id);
      for (const change of confirmedChanges) this.ownVersions.addResponse(write, change);
    });
  }

  private async storePending(input: WriteInput, replacedWrite?: QueuedWrite): Promise<QueuedWrite> {
    const sequence = replacedWrite?.sequence ?? this.nextSequence++;
    const write: QueuedWrite = {
      ...input,
      id: replacedWrite?.id ?? `${sequence}-${this.createId()}`,
      sequence,
      idempotencyKey: this.createId(),
      createdAt: new Date().toISOString(),
      resourceKeys: [...new Set([...(input.resourceKeys ?? []), ...(input.changes ?? []).map(getRecordKey)])],
      status: 'pending',
      error: undefined,
    };
    await this.storeWrite(write);
    return write;
  }

  private async storeWrite(write: QueuedWrite): Promise<void> {
    await this.storage.write(KEY_PREFIX + write.id, write);
    const writes = this.findWrite(write.id)
      ? this.writes.map((other) => (other.id === write.id ? write : other))
      : [...this.writes, write];
    this.state.setState({ writes });
  }

  private async removeWrite(writeId: string): Promise<void> {
    await this.storage.remove(KEY_PREFIX + writeId);
    this.state.setState({ writes: this.writes.filter((write) => write.id !== writeId) });
  }
}
