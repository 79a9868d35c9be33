import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { queryKeys } from '@/lib/query/queryKeys';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';

export type ClipStatus = 'loading' | 'ready' | 'failed';

interface LoadAttempt {
  attemptNumber: number;
  url: string;
  wasOnline: boolean;
  status: ClipStatus;
}

export interface ClipSource extends LoadAttempt {
  isRefreshingUrl: boolean;
  setStatus: (status: ClipStatus) => void;
  retry: () => void;
}

/**
 * Every fetch of an analysis signs its clip's URL anew, and a new URL would restart playback. The
 * URL is therefore kept until it fails, and then a newer one or a new connection is tried.
 */
export function useClipSource({ id, result }: CompletedAnalysis): ClipSource {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = queryKeys.analysis(id);
  const isRefreshingUrl = useIsFetching({ queryKey }) > 0;
  const createAttempt = (attemptNumber: number): LoadAttempt => ({
    attemptNumber,
    url: result.clip.url,
    wasOnline: isOnline,
    status: isOnline ? 'loading' : 'failed',
  });
  const [attempt, setAttempt] = useState(() => createAttempt(1));
  const startNextAttempt = () => setAttempt(createAttempt(attempt.attemptNumber + 1));

  const isOutdated = attempt.url !== result.clip.url || attempt.wasOnline !== isOnline;
  if (attempt.status === 'failed' && isOutdated) startNextAttempt();

  return {
    ...attempt,
    isRefreshingUrl,
    setStatus: (status) =>
      setAttempt((current) => (current.status === status ? current : { ...current, status })),
    retry: () => {
      startNextAttempt();
      void queryClient.invalidateQueries({ queryKey });
    },
  };
}
