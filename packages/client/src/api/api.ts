import type { components, paths } from './schema.generated';
import type { ApiRequest, HttpMethod } from './transport';

/** The API's models by name, for example `Schemas['User']`. */
export type Schemas = components['schemas'];

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type RequestOptions<Operation> = ParameterOptions<Operation> & BodyOption<Operation> & CallOptions;

type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : null;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type ApiMethod<Method extends HttpMethod> = <Path extends PathWith<Method>>(
  path: Path,
  ...args: RequestArguments<paths[Path][Method]>
) => Promise<ResponseBody<paths[Path][Method]>>;

/** Calls typed by the OpenAPI document: `api.get('/airports/{icao}/weather', { path: { icao } })`. */
export type Api = { [Method in HttpMethod]: ApiMethod<Method> };

export interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
  /** Replaces the default of 15 s, for uploads. */
  timeoutMs?: number;
}

export type SendRequest = (request: ApiRequest, options?: CallOptions) => Promise<unknown>;

/** A request that remembers the type of its response. */
export type TypedRequest<Response> = ApiRequest & { responseType?: Response };

interface UntypedOptions extends CallOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function buildRequest(method: HttpMethod, template: string, options: UntypedOptions = {}): ApiRequest {
  const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(options.path?.[name] ?? ''),
  );
  return { method, url, query: options.query, body: options.body };
}

/** Describes a request without sending it, for the write queue. */
export function createRequest<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  path: Path,
  ...[options]: RequestArguments<paths[Path][Method]>
): TypedRequest<ResponseBody<paths[Path][Method]>> {
  return buildRequest(method, path, options);
}

export function createApi(sendRequest: SendRequest): Api {
  const createMethod = (method: HttpMethod) => (path: string, options?: UntypedOptions) =>
    sendRequest(buildRequest(method, path, options), options);
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  } as Api;
}
