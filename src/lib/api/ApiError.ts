import type { ErrorCode, ErrorResponse } from './types';

/** The server's error codes, and network_error for a request that got no response. */
export type ApiErrorCode = ErrorCode | 'network_error';

interface ApiErrorDetails extends Partial<Omit<ErrorResponse, 'errorCode'>> {
  errorCode: ApiErrorCode;
  status?: number | null;
}

export class ApiError extends Error {
  readonly errorCode: ApiErrorCode;
  /** The HTTP status, or null if there was no response. */
  readonly status: number | null;
  readonly resetsAt: string | null;
  readonly retryAfterSec: number | null;

  constructor({ errorCode, status, message, resetsAt, retryAfterSec }: ApiErrorDetails) {
    super(message ?? `Request failed with errorCode=${errorCode}`);
    this.name = 'ApiError';
    this.errorCode = errorCode;
    this.status = status ?? null;
    this.resetsAt = resetsAt ?? null;
    this.retryAfterSec = retryAfterSec ?? null;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || this.errorCode === 'rate_limited';
  }
}

export function hasErrorCode(error: unknown, ...errorCodes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

/** A rejection handler that returns null for errorCode=not_found, and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
