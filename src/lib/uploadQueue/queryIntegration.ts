import { hashKey, onlineManager, type QueryClient } from '@tanstack/react-query';

import { removeAnalysis, storeAnalysis } from '@/lib/query/analysisCache';
import { subscribeToRetryEvents } from '@/lib/query/deviceListeners';
import { queryKeys } from '@/lib/query/queryKeys';
import type { Services } from '@/services/types';

import { UploadQueue } from './UploadQueue';

/** Returns a queue that writes the server's answers to the query cache. */
export function createUploadQueue(
  userId: string,
  services: Services,
  queryClient: QueryClient,
): UploadQueue {
  return new UploadQueue(userId, {
    services,
    isOnline: () => onlineManager.isOnline(),
    onAnalysisReceived: (analysis) => storeAnalysis(queryClient, analysis),
    onAnalysisDeleted: (analysisId) => removeAnalysis(queryClient, analysisId),
  });
}

/** Starts queue and passes it the app's events. The returned function stops it. */
export function connectUploadQueue(queue: UploadQueue, queryClient: QueryClient): () => void {
  const unsubscribeCallbacks = [
    subscribeToRetryEvents(() => void queue.retryNow()),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const isQueuedAnalysis = queue.store
        .getState()
        .items.some(({ id }) => hashKey(queryKeys.analysis(id)) === event.query.queryHash);
      if (isQueuedAnalysis) void queue.handleAnalysisStatus(event.query.state.data);
    }),
  ];
  void queue.start();

  return () => {
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    queue.stop();
  };
}
