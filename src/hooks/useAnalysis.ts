import { useQuery } from '@tanstack/react-query';

import { getAnalysisQueryOptions } from '@/lib/query/analysisCache';

/** Loads one analysis, and polls it while it is pending. */
export function useAnalysis(analysisId: string, { enabled = true }: { enabled?: boolean } = {}) {
  return useQuery({ ...getAnalysisQueryOptions(analysisId), enabled });
}
