import { StorageError } from '../storage/types';

/**
 * - `offline`: the API did not process the request (no network, timeout, 429, 5xx, captive portal). Retry it.
 * - `unauthorized`: the API refused the credentials.
 * - `rejected`: the API refused the request. Sending it again gives the same result.
 * - `aborted`: the caller or a sign-out cancelled the request.
 */
export type ApiErrorKind = 'offline' | 'unauthorized' | 'rejected' | 'aborted';

/** The API's error schema. */
export interface ErrorBody {
  code: string;
  message: string;
  /** Messages by dotted field path, for example `sectors.0.dep`. */
  fieldErrors?: Record<string, string>;
  /** With `version_conflict`: the stored record, or null if it was deleted. */
  current?: unknown;
}

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    readonly body: ErrorBody,
    readonly status?: number,
  ) {
    super(body.message);
  }

  get code(): string {
    return this.body.code;
  }
}

export function createNoConnectionError(): ApiError {
  return new ApiError('offline', {
    code: 'no_connection',
    message: 'No connection. Try again when you are back online.',
  });
}

export function createAbortedError(): ApiError {
  return new ApiError('aborted', { code: 'aborted', message: 'Cancelled.' });
}

export function createSignedOutError(): ApiError {
  return new ApiError('unauthorized', { code: 'signed_out', message: 'Sign in again to continue.' });
}

/** Returns text that can be shown to the pilot for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof StorageError) {
    return 'Could not save on this device. Free up some storage space and try again.';
  }
  return 'Something went wrong. Try again.';
}
