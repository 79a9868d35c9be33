import { useQuery } from '@tanstack/react-query';

import { listComparisonSuggestions } from '@/lib/api/analyses';
import { queryKeys } from '@/lib/query/queryKeys';

export function useComparisonSuggestions(analysisId: string) {
  return useQuery({
    queryKey: queryKeys.comparisonSuggestions(analysisId),
    queryFn: () => listComparisonSuggestions(analysisId),
  });
}
