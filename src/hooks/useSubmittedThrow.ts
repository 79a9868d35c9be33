import { selectUnsentItem } from '@/lib/uploadQueue/selectors';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { useAnalysis } from './useAnalysis';
import { useQueueState } from './useQueueState';

interface SubmittedThrow {
  /** Present while the phone keeps the throw, also after the server has accepted it. */
  item: QueueItem | undefined;
  /** The same item, but only while the server does not have the analysis. */
  unsentItem: QueueItem | undefined;
  analysisQuery: ReturnType<typeof useAnalysis>;
}

/** Follows a throw through the upload queue and then on the server. */
export function useSubmittedThrow(analysisId: string | undefined): SubmittedThrow {
  const item = useQueueState().items.find(({ id }) => id === analysisId);
  const unsentItem = selectUnsentItem(item);
  const analysisQuery = useAnalysis(analysisId ?? '', { enabled: !!analysisId && !unsentItem });
  return { item, unsentItem, analysisQuery };
}
