import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/ApiError';

import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const POSES_GC_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unused queries stay in memory, because they are what the app shows offline.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
      },
      // A save without a connection fails visibly; the default would pause it in silence.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(queryKeys.allPoses, { gcTime: POSES_GC_TIME_MS });
  return queryClient;
}
