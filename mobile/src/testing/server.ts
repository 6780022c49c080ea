import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface RecordedRequest {
  route: string;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

/**
 * Responses by route, such as "GET /companies/AAPL". A value is the JSON body, a result of
 * `failWith`, `NETWORK_FAILURE` or `PENDING`, or a function of the request that returns one.
 */
export type Responses = Record<string, unknown>;

class ErrorResponse {
  constructor(
    readonly status: number,
    readonly data: object,
  ) {}
}

export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');
export const PENDING = new Promise(() => undefined);

export function failWith(status: number, code = 'internal_error', details = {}) {
  return new ErrorResponse(status, { code, message: code, details });
}

/** Replaces axios's transport. A route without a response gets a 404. */
export function stubServer(initialResponses: Responses) {
  const responses = { ...initialResponses };
  const requests: RecordedRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data ? JSON.parse(config.data) : undefined,
    };
    requests.push(request);
    const stub = request.route in responses ? responses[request.route] : failWith(404, 'not_found');
    const result = await (typeof stub === 'function' ? stub(request) : stub);
    const response = { status: 200, statusText: '', headers: {}, config, data: result };
    if (result === NETWORK_FAILURE) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (result instanceof ErrorResponse) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, {
        ...response,
        ...result,
      });
    }
    return response;
  };

  return {
    setResponses: (changes: Responses) => void Object.assign(responses, changes),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
