import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), mutationId: z.string().nullish() });

/** The codes of failures that have no error body from the API. */
export type TransportErrorCode = 'offline' | 'timeout' | 'network' | 'cancelled' | 'http_error';

/** A failed request. The message holds no URL or response text, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    /** The API's error code, or a `TransportErrorCode`. */
    readonly code: string,
    readonly mutationId: string | null = null,
  ) {
    super(`API request failed with status ${status} and code ${code}`);
  }

  /**
   * True when the request itself was rejected, so that repeating it would not help. A proxy's own
   * 4xx says nothing about the request, unless it is 413.
   */
  get isRefusal(): boolean {
    const { status, code } = this;
    if (status === null || code === 'http_error') {
      return status === 413;
    }
    return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  }
}

function getTransportErrorCode(axiosCode: string | undefined): TransportErrorCode {
  switch (axiosCode) {
    case 'ECONNABORTED':
    case 'ETIMEDOUT':
      return 'timeout';
    case 'ERR_CANCELED':
      return 'cancelled';
    default:
      return 'network';
  }
}

/** Converts an axios error, and returns any other `error` unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(null, getTransportErrorCode(error.code));
  }
  const body = errorBodySchema.safeParse(error.response.data).data;
  return new ApiError(error.response.status, body?.code ?? 'http_error', body?.mutationId);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export type RequestFailure = 'offline' | 'timeout' | 'sessionExpired' | 'rateLimited' | 'other';

/** The reason to show a user for a failure that the caller has no specific text for. */
export function classifyRequestFailure(error: unknown): RequestFailure {
  if (hasErrorCode(error, 'timeout')) {
    return 'timeout';
  }
  if (error instanceof ApiError && error.status === null) {
    return 'offline';
  }
  if (hasErrorStatus(error, 401)) {
    return 'sessionExpired';
  }
  return hasErrorStatus(error, 429) ? 'rateLimited' : 'other';
}
