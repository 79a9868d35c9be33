import { create, isAxiosError, isCancel, type AxiosError } from 'axios';

import { ApiError } from './ApiError';
import { errorCodeValues } from './schema';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

export type TokenRejection = 'unauthorised' | 'account_deleted';

interface Credentials {
  token: string;
  /** Called when the server refuses `token`. */
  onRejected: (rejection: TokenRejection) => void;
}

let credentials: Credentials | null = null;
let expiryDeferral: { rejectedToken?: string } | null = null;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

export function setApiCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
  apiClient.defaults.headers.common.Authorization =
    credentials && formatBearerHeader(credentials.token);
}

/** Until the returned function is called, a 401 fails its request but does not end the session. */
export function deferSessionExpiry(): () => void {
  expiryDeferral = {};
  return () => {
    const rejectedToken = expiryDeferral?.rejectedToken;
    expiryDeferral = null;
    if (credentials && credentials.token === rejectedToken) credentials.onRejected('unauthorised');
  };
}

function createApiError({ response, message }: AxiosError<ErrorResponse | undefined>): ApiError {
  if (!response) return new ApiError({ errorCode: 'network_error', message });
  const { status, data } = response;
  if (data?.errorCode) {
    // A newer server can send a code that this build has no wording for.
    const errorCode = errorCodeValues.includes(data.errorCode) ? data.errorCode : 'internal_error';
    return new ApiError({ ...data, errorCode, status });
  }
  // A body without an errorCode came from a proxy or a captive portal, not from the API.
  return status >= 500
    ? new ApiError({ errorCode: 'service_unavailable', status, message })
    : new ApiError({ errorCode: 'network_error', message });
}

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError<ErrorResponse | undefined>(error)) throw error;
  const apiError = createApiError(error);
  const { errorCode } = apiError;
  // A late response to an earlier account's request must not end the current session.
  if (
    (errorCode === 'unauthorised' || errorCode === 'account_deleted') &&
    credentials &&
    error.config?.headers.Authorization === formatBearerHeader(credentials.token)
  ) {
    if (errorCode === 'unauthorised' && expiryDeferral) {
      expiryDeferral.rejectedToken = credentials.token;
    } else {
      credentials.onRejected(errorCode);
    }
  }
  throw apiError;
});
