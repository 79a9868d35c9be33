import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { prefetchResultImages } from '@/lib/query/resultPrefetch';

/** Store the key frames in the disk cache, so that a collapsed fix or phase also opens offline. */
export function useKeyFramePrefetch(analysisId: string, isEnabled: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isEnabled) void prefetchResultImages(queryClient, analysisId);
  }, [analysisId, isEnabled, queryClient]);
}
