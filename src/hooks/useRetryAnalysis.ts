import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { retryAnalysis } from '@/lib/api/analyses';
import type { AnalysisDetail } from '@/lib/api/types';
import { storeAnalysis } from '@/lib/query/analysisCache';
import { queryKeys } from '@/lib/query/queryKeys';

export function useRetryAnalysis(
  analysisId: string,
): UseMutationResult<AnalysisDetail, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => retryAnalysis(analysisId),
    onSuccess: (analysis) => storeAnalysis(queryClient, analysis),
    // The server may have accepted the retry although its response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.analysis(analysisId) }),
  });
}
