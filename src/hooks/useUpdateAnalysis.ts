import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateAnalysis } from '@/lib/api/analyses';
import type { AnalysisUpdate } from '@/lib/api/types';
import { storeEditedAnalysis } from '@/lib/query/analysisCache';

export function useUpdateAnalysis(analysisId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: AnalysisUpdate) => updateAnalysis(analysisId, update),
    onSuccess: (analysis) => storeEditedAnalysis(queryClient, analysis),
  });
}
