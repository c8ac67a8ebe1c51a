import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { ApiError, createAbortedError, createNoConnectionError, type ErrorBody } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A request as plain data, so that the write queue can store it. */
export interface ApiRequest {
  method: HttpMethod;
  url: string;
  query?: object;
  body?: unknown;
  /** The response is a JPEG image, and is returned as an `ArrayBuffer`. */
  isImage?: boolean;
}

export interface SendOptions {
  /** The request is cancelled when any of these signals aborts. */
  signals?: (AbortSignal | undefined)[];
  token?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** Resolves with the response body, or throws an `ApiError`. */
export type Transport = (request: ApiRequest, options?: SendOptions) => Promise<unknown>;

function isErrorBody(data: unknown): data is ErrorBody {
  const body = data as Partial<ErrorBody> | null;
  return typeof body?.code === 'string' && typeof body.message === 'string';
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

/** An error response to an image request has a JSON body, which axios leaves as bytes. */
function decodeImageError(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (!hasContentType(response, 'application/json')) return response;
  return { ...response, data: JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer)) as unknown };
}

/** Returns false for a response that a captive portal or a proxy wrote. */
function isApiResponse(request: ApiRequest, response: AxiosResponse<unknown>): boolean {
  const { status, data } = response;
  if (status === 204 || status === 413) return true;
  if (status >= 300) return isErrorBody(data);
  return (
    hasContentType(response, request.isImage ? 'image/jpeg' : 'application/json') && typeof data === 'object'
  );
}

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  // Proxies and FastAPI send 413 as plain text.
  const body = isErrorBody(data) ? data : { code: 'too_large', message: 'This is too large to send.' };
  if (status === 429 || status >= 500) return new ApiError('offline', body, status);
  return new ApiError(status === 401 ? 'unauthorized' : 'rejected', body, status);
}

interface TransportOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  /** Called after each request that was not aborted, with whether the API answered. */
  onReachability: (isReachable: boolean) => void;
}

export function createTransport({ apiUrl, adapter, onReachability }: TransportOptions): Transport {
  const http = axios.create({
    baseURL: apiUrl,
    adapter,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  return async (request, options = {}) => {
    const { signals = [], token, idempotencyKey, timeoutMs = REQUEST_TIMEOUT_MS } = options;
    if (signals.some((signal) => signal?.aborted)) throw createAbortedError();

    // Expo's AbortSignal.any would leave a listener on the account's signal after each request.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    for (const signal of signals) signal?.addEventListener('abort', abortRequest);
    const response = await http
      .request<unknown>({
        method: request.method,
        url: request.url,
        params: request.query,
        data: request.body,
        headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
        signal: controller.signal,
        timeout: timeoutMs,
        responseType: request.isImage ? 'arraybuffer' : undefined,
      })
      .then((rawResponse) => (request.isImage ? decodeImageError(rawResponse) : rawResponse))
      .catch(() => null);
    for (const signal of signals) signal?.removeEventListener('abort', abortRequest);

    if (controller.signal.aborted) throw createAbortedError();
    const isReachable = response !== null && isApiResponse(request, response);
    onReachability(isReachable);
    if (!isReachable) throw createNoConnectionError();
    if (response.status >= 300) throw createResponseError(response);
    return response.status === 204 ? null : response.data;
  };
}
