import { isAxiosError } from 'axios';

/** An error response of the API, or (status null) a request that got no response. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

interface ErrorBody {
  code?: string;
  message?: string;
  details?: Record<string, unknown>;
}

/** Converts an axios error, which holds the bearer token, to an ApiError, which does not. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error)) return error;
  if (!error.response) {
    return new ApiError(
      error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
      error.message,
      null,
    );
  }
  const { status, data } = error.response;
  return new ApiError(
    data?.code ?? 'internal_error',
    data?.message ?? error.message,
    status,
    data?.details,
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the same request may succeed later: it got no response or a 5xx. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
