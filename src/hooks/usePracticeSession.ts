import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { PracticeSession } from '@/lib/practice/PracticeSession';
import { submitPracticeVideo } from '@/lib/practice/submitPracticeVideo';
import { getThrowOutcome } from '@/lib/practice/throwOutcome';
import type { PracticeSettings, PracticeState, ThrowOutcome } from '@/lib/practice/types';

import { useIsOnline } from './useIsOnline';
import { useLeaveForegroundEffect } from './useLeaveForegroundEffect';
import { useRemainingAnalysisCount } from './useRemainingAnalysisCount';
import { useSubmittedThrow } from './useSubmittedThrow';

export interface Practice {
  session: PracticeSession;
  state: PracticeState;
  /** Null before the first throw. */
  lastOutcome: ThrowOutcome | null;
}

/** Creates a PracticeSession and passes it the quota, the results and the app's state. */
export function usePracticeSession(settings: PracticeSettings): Practice {
  const { speech } = useServices();
  const queue = useUploadQueue();
  const [session] = useState(
    () =>
      new PracticeSession(settings, {
        speech,
        submitVideo: (video) => submitPracticeVideo(queue, settings.details, video),
      }),
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);

  const remainingCount = useRemainingAnalysisCount();
  useEffect(() => session.reportQuota(remainingCount), [session, remainingCount]);

  const isOnline = useIsOnline();
  const lastAnalysisId = state.analysisIds.at(-1);
  const { item, analysisQuery } = useSubmittedThrow(lastAnalysisId);
  const outcome = getThrowOutcome(item, analysisQuery.data, isOnline);
  useEffect(() => {
    if (lastAnalysisId) session.reportOutcome(lastAnalysisId, outcome);
  }, [session, lastAnalysisId, outcome]);

  useLeaveForegroundEffect(() => session.pause('background'));
  useEffect(() => () => session.stop(), [session]);

  return { session, state, lastOutcome: lastAnalysisId ? outcome : null };
}
