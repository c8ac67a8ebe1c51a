import { ZERO_TOTALS, type LogTotals } from '@downroute/aviation';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { DEFAULT_SETTINGS, type Settings, type User } from '../src';
import { RECORD_KINDS, RECORD_PATHS, type RecordKind, type SyncedRecord } from '../src/records/types';

export interface FakeRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  userId?: string;
  idempotencyKey?: string;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  contentType?: string;
}

interface Row {
  userId: string;
  kind: RecordKind;
  id: string;
  version: number;
  record: SyncedRecord | null;
}

const SYNC_PAGE_SIZE = 500;

export function createUser(id: string, overrides: Partial<User> = {}): User {
  return {
    id,
    email: `${id}@example.com`,
    displayName: 'Alex Moreau',
    rank: 'captain',
    homeBase: 'EGLL',
    airline: null,
    avatarUrl: null,
    coverUrl: null,
    isModerator: false,
    proUntil: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function createErrorResponse(status: number, code: string, message = 'Refused.'): FakeResponse {
  return { status, data: { code, message, fieldErrors: {} } };
}

/** An in-memory API for sessions, settings, records and sync. Any password signs in `<id>@example.com`. */
export class FakeApi {
  isOffline = false;
  /** The number of coming writes that are applied but whose response does not arrive. */
  lostResponseCount = 0;
  /** The number of records and deletions that `GET /sync` has sent. */
  syncedRecordCount = 0;
  /** Answers a request instead of the built-in routes, unless it returns undefined. */
  intercept?: (request: FakeRequest) => FakeResponse | undefined | Promise<FakeResponse | undefined>;
  settings = DEFAULT_SETTINGS;
  previousExperience: Record<keyof LogTotals, number> = ZERO_TOTALS;
  readonly users = new Map<string, User>();
  readonly userIdByToken = new Map<string, string>();
  readonly requests: FakeRequest[] = [];
  /** The writes that succeeded, without replays. */
  readonly appliedWrites: FakeRequest[] = [];
  private readonly rows = new Map<string, Row>();
  private readonly responsesByKey = new Map<string, FakeResponse>();
  private counter = 0;

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isOffline) throw new AxiosError('Network Error');
    const request = this.parseRequest(config);
    this.requests.push(request);
    const { status = 200, data, contentType = 'application/json' } = await this.respondOnce(request);
    if (request.idempotencyKey && this.lostResponseCount > 0) {
      this.lostResponseCount -= 1;
      throw new AxiosError('Network Error');
    }
    const text = typeof data === 'string' ? data : JSON.stringify(data);
    return { status, statusText: '', data: text, headers: { 'content-type': contentType }, config };
  };

  /** Changes a record as another device would. A null `record` deletes it. */
  storeRecord(userId: string, kind: RecordKind, id: string, record: object | null): SyncedRecord | null {
    const version = ++this.counter;
    const stored = record && ({ ...record, id, version } as SyncedRecord);
    this.rows.delete(id);
    this.rows.set(id, { userId, kind, id, version, record: stored });
    return stored;
  }

  listRecords<Kind extends RecordKind>(userId: string, kind: Kind): SyncedRecord<Kind>[] {
    const rows = [...this.rows.values()].filter((row) => row.userId === userId && row.kind === kind);
    return rows.flatMap((row) => (row.record ? [row.record as SyncedRecord<Kind>] : []));
  }

  private parseRequest({
    method = '',
    url = '',
    params,
    data,
    headers,
  }: InternalAxiosRequestConfig): FakeRequest {
    return {
      method,
      url,
      query: (params ?? {}) as FakeRequest['query'],
      body: typeof data === 'string' ? (JSON.parse(data) as FakeRequest['body']) : {},
      userId: this.userIdByToken.get(String(headers.Authorization).replace('Bearer ', '')),
      idempotencyKey: headers['Idempotency-Key'] as string | undefined,
    };
  }

  private async respondOnce(request: FakeRequest): Promise<FakeResponse> {
    const replay = request.userId && this.responsesByKey.get(request.idempotencyKey ?? '');
    if (replay) return replay;
    const response = (await this.intercept?.(request)) ?? this.route(request);
    if (request.idempotencyKey && (response.status ?? 200) < 300 && !response.contentType) {
      this.responsesByKey.set(request.idempotencyKey, response);
      this.appliedWrites.push(request);
    }
    return response;
  }

  private route(request: FakeRequest): FakeResponse {
    const { method, url, body, userId } = request;
    if (url === '/auth/login' || url === '/auth/register') return this.signIn(String(body.email));
    if (!userId) return createErrorResponse(401, 'unauthorized');
    if (url === '/auth/logout') return { status: 204 };
    if (url === '/sync') return this.listChanges(userId, Number(request.query.cursor ?? 0));
    if (url === '/me') {
      this.users.set(userId, { ...createUser(userId), ...this.users.get(userId), ...body });
      return { data: this.users.get(userId) };
    }
    if (url === '/me/settings') {
      if (method === 'put') this.settings = body as Settings;
      return { data: this.settings };
    }
    if (url === '/me/previous-experience') {
      if (method === 'put') this.previousExperience = body as typeof this.previousExperience;
      return { data: this.previousExperience };
    }
    const kind = RECORD_KINDS.find((candidate) => url.startsWith(`${RECORD_PATHS[candidate]}/`));
    return kind ? this.writeRecord(userId, kind, request) : createErrorResponse(404, 'not_found');
  }

  private signIn(email: string): FakeResponse {
    const userId = email.split('@')[0] ?? '';
    const token = `token-${++this.counter}`;
    this.userIdByToken.set(token, userId);
    return { data: { token, user: this.users.get(userId) ?? createUser(userId) } };
  }

  private writeRecord(
    userId: string,
    kind: RecordKind,
    { method, url, body, query }: FakeRequest,
  ): FakeResponse {
    const id = url.slice(url.lastIndexOf('/') + 1);
    const { baseVersion, ...fields } = method === 'put' ? body : query;
    const current = this.rows.get(id)?.record ?? null;
    if (method === 'delete' && !current) return { status: 204 };
    if (baseVersion !== (current?.version ?? null)) {
      return {
        status: 409,
        data: { code: 'version_conflict', message: 'Changed on another device.', current },
      };
    }
    const stored = this.storeRecord(userId, kind, id, method === 'put' ? fields : null);
    return stored ? { data: stored } : { status: 204 };
  }

  private listChanges(userId: string, cursor: number): FakeResponse {
    const changedRows = [...this.rows.values()].filter(
      (row) => row.userId === userId && row.version > cursor,
    );
    const rows = changedRows.slice(0, SYNC_PAGE_SIZE);
    this.syncedRecordCount += rows.length;
    const listKind = (kind: RecordKind) => rows.flatMap((row) => (row.kind === kind && row.record) || []);
    return {
      data: {
        duties: listKind('duty'),
        logEntries: listKind('logEntry'),
        documents: listKind('document'),
        deletions: rows.filter((row) => !row.record).map(({ kind, id }) => ({ kind, id })),
        cursor: rows[rows.length - 1]?.version ?? cursor,
        hasMore: changedRows.length > rows.length,
      },
    };
  }
}
