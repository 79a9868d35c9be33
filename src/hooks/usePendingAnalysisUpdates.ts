import { notifyManager, useQueries, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { subscribeToAnalysisStatus } from '@/lib/api/statusSocket';
import {
  getAnalysisQueryOptions,
  getPendingAnalysisIds,
  POLL_INTERVAL_MS,
} from '@/lib/query/analysisCache';
import { queryKeys } from '@/lib/query/queryKeys';

import { useIsOnline } from './useIsOnline';

function usePendingAnalysisIds(): string[] {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  // React compares snapshots by identity, so the snapshot is a string and not an array.
  const joinedIds = useSyncExternalStore(subscribe, () =>
    getPendingAnalysisIds(queryClient).join(),
  );
  return joinedIds ? joinedIds.split(',') : [];
}

/**
 * Polls every pending analysis in the cache and listens for its status pushes. A socket holds a
 * server thread, so it is connected only while an analysis is pending.
 */
export function usePendingAnalysisUpdates(): void {
  const queryClient = useQueryClient();
  const { apiUrl } = useServices();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const pendingIds = usePendingAnalysisIds();
  const isSocketNeeded = isOnline && pendingIds.length > 0;

  useQueries({
    queries: pendingIds.map((id) => ({
      ...getAnalysisQueryOptions(id),
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });

  useEffect(() => {
    if (!isSocketNeeded) return;
    return subscribeToAnalysisStatus(apiUrl, token, ({ id }) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.analysis(id) });
    });
  }, [apiUrl, isSocketNeeded, queryClient, token]);
}
