import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/contexts/ToastContext';
import { deleteAnalysis } from '@/lib/api/analyses';
import { ignoreNotFound } from '@/lib/api/ApiError';
import { removeAnalysis } from '@/lib/query/analysisCache';

export function useDeleteAnalysis(analysisId: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => deleteAnalysis(analysisId).catch(ignoreNotFound),
    onSuccess: () => {
      onDeleted();
      removeAnalysis(queryClient, analysisId);
      showToast('Analysis deleted');
    },
  });
}
