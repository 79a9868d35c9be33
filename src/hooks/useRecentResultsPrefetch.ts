import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { prefetchResults } from '@/lib/query/resultPrefetch';

import { useAnalysisList } from './useAnalysisList';

const PREFETCHED_RESULT_COUNT = 10;

/** Caches the newest results with their images, so that they open without a connection. */
export function useRecentResultsPrefetch(): void {
  const queryClient = useQueryClient();
  const { data: analyses } = useAnalysisList();

  useEffect(() => {
    const analysisIds = (analyses ?? [])
      .filter(({ status }) => status === 'complete')
      .slice(0, PREFETCHED_RESULT_COUNT)
      .map(({ id }) => id);
    const abortController = new AbortController();
    void prefetchResults(queryClient, analysisIds, abortController.signal);
    return () => abortController.abort();
  }, [analyses, queryClient]);
}
