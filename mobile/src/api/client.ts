import { create as createAxios } from 'axios';

import { convertRequestError, hasErrorCode } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type BodyOption<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: infer Body }
    ? { body: JsonOf<NonNullable<Body>> }
    : never;

type OptionsOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'cookie'> & BodyOption<Operation> & { signal?: AbortSignal }
  : never;

type SuccessOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The success body of an operation, such as `ResponseOf<'/me'>`. */
export type ResponseOf<P extends keyof paths, M extends Method = 'get'> = SuccessOf<paths[P][M]>;

/** The query string parameters of a GET operation. */
export type QueryOf<P extends keyof paths> = paths[P]['get'] extends {
  parameters: { query?: infer Query };
}
  ? NonNullable<Query>
  : never;

type RequestFunction<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: object extends OptionsOf<paths[P][M]>
    ? [OptionsOf<paths[P][M]>?]
    : [OptionsOf<paths[P][M]>]
) => Promise<ResponseOf<P, M>>;

export type ApiClient = { [M in Method]: RequestFunction<M> };

interface RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

interface ClientOptions {
  apiUrl: string;
  token: string | null;
  onSessionExpired?: () => void;
}

const REQUEST_TIMEOUT_MS = 15_000;

function fillPathTemplate(template: string, parameters: RequestOptions['path']): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters?.[name] ?? ''),
  );
}

/** An HTTP client whose paths, parameters and bodies are typed by the generated OpenAPI schema. */
export function createApiClient({ apiUrl, token, onSessionExpired }: ClientOptions): ApiClient {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  function bindMethod(method: Method) {
    return async (template: string, { path, query, header, body, signal }: RequestOptions = {}) => {
      try {
        const url = fillPathTemplate(template, path);
        const response = await http.request({
          method,
          url,
          params: query,
          headers: header,
          data: body,
          signal,
        });
        return response.data;
      } catch (requestError) {
        const error = convertRequestError(requestError);
        // The code decides, not the status: broker_connection_expired is a 401 that keeps the session.
        if (hasErrorCode(error, 'session_expired')) onSessionExpired?.();
        throw error;
      }
    };
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}
