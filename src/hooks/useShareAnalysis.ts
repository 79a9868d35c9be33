import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { getAnalysis } from '@/lib/api/analyses';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import { createClipFileName, createShareText } from '@/lib/result/shareContent';

export function useShareAnalysis(analysis: CompletedAnalysis) {
  const { sharing } = useServices();
  const { units } = useProfile();
  const showToast = useToast();

  async function shareClip(): Promise<void> {
    // The signed URL in the cached analysis may have expired.
    const { result } = await getAnalysis(analysis.id);
    const { url } = (result ?? analysis.result).clip;
    await sharing.shareRemoteClip({ url, fileName: createClipFileName(analysis) });
  }

  return useMutation({
    mutationFn: (content: 'text' | 'clip') =>
      content === 'clip' ? shareClip() : sharing.shareText(createShareText(analysis, units)),
    onError: () => showToast("We couldn't share that. Check your signal and try again.", 'error'),
  });
}
