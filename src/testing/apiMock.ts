import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/lib/api/client';

/** Answers the API client's requests. A request without a handler fails as a network error. */
export const apiMock = new AxiosMockAdapter(apiClient);

/** Returns the parsed JSON bodies of the requests so far with this method and path. */
export function getRequestBodies(method: 'post' | 'patch' | 'put', path: string): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === path)
    .map((request) => request.data && JSON.parse(request.data));
}
