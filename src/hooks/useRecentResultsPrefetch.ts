import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAnalysisQueryOptions } from '@/lib/query/analysisCache';

import { useAnalysisList } from './useAnalysisList';

const PREFETCHED_RESULT_COUNT = 10;

/** Caches the newest results, so that they open without a connection. */
export function useRecentResultsPrefetch(): void {
  const queryClient = useQueryClient();
  const { data: analyses } = useAnalysisList();

  useEffect(() => {
    const completed = analyses?.filter(({ status }) => status === 'complete') ?? [];
    for (const { id } of completed.slice(0, PREFETCHED_RESULT_COUNT)) {
      void queryClient.prefetchQuery({ ...getAnalysisQueryOptions(id), staleTime: Infinity });
    }
  }, [analyses, queryClient]);
}
