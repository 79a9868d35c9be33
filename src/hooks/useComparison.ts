import { useQuery } from '@tanstack/react-query';

import { useAnalysis } from '@/hooks/useAnalysis';
import { getComparison } from '@/lib/api/analyses';
import type { Comparison } from '@/lib/api/types';
import { queryKeys } from '@/lib/query/queryKeys';
import { isCompleted, type CompletedAnalysis } from '@/lib/result/completedAnalysis';

export interface ComparedThrows extends Comparison {
  earlier: CompletedAnalysis;
  later: CompletedAnalysis;
}

/** Load two analyses and their comparison. `data` is undefined until all three are available. */
export function useComparison(analysisId: string, otherAnalysisId: string) {
  const analysisQueries = [useAnalysis(analysisId), useAnalysis(otherAnalysisId)];
  const comparisonQuery = useQuery({
    queryKey: queryKeys.comparison(analysisId, otherAnalysisId),
    queryFn: () => getComparison(analysisId, otherAnalysisId),
  });

  const comparison = comparisonQuery.data;
  const analyses = analysisQueries.map((query) => query.data).filter(isCompleted);
  const earlier = analyses.find(({ id }) => id === comparison?.earlierAnalysisId);
  const later = analyses.find(({ id }) => id === comparison?.laterAnalysisId);
  const data: ComparedThrows | undefined = comparison &&
    earlier &&
    later && { ...comparison, earlier, later };
  const queries = [...analysisQueries, comparisonQuery];
  return {
    data,
    error: queries.find((query) => query.error)?.error,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
