import type { QueryKey } from '@tanstack/react-query';
import type { TypedRequest } from '../api/api';
import type { ErrorBody } from '../api/errors';
import type { RecordChange } from '../records/types';

export type WriteStatus = 'pending' | 'rejected' | 'conflict';

export interface WriteInput<Response = unknown> {
  /** Identifies the feature and the action, for example `topic.create`. */
  type: string;
  /** Describes the write to the pilot, for example "Reply to Crosswind technique". */
  label: string;
  request: TypedRequest<Response>;
  /** The resources that the write changes or needs. A failed write blocks later writes that share a key. */
  resourceKeys?: string[];
  /** The synced records that the write changes. Screens show them until the server confirms the write. */
  changes?: RecordChange[];
  /** Queries to refetch after success. */
  invalidates?: QueryKey[];
  /** A saved query that takes the response as its data. */
  responseQueryKey?: QueryKey;
  /** JSON that the feature needs to show the write before it is sent. */
  meta?: unknown;
}

export interface QueuedWrite extends WriteInput {
  id: string;
  sequence: number;
  idempotencyKey: string;
  /** ISO 8601 */
  createdAt: string;
  resourceKeys: string[];
  status: WriteStatus;
  /** Set unless `status` is `pending`. */
  error?: ErrorBody;
}

export interface WriteFilter {
  /** Matches this type and, for `topic`, also `topic.create`. */
  type?: string;
  resourceKey?: string;
  status?: WriteStatus;
}
