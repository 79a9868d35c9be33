import { countRemainingAnalyses } from '@/lib/uploadQueue/selectors';

import { useProfile } from './useProfile';
import { useQueueState } from './useQueueState';

export function useRemainingAnalysisCount(): number {
  return countRemainingAnalyses(useProfile().quota, useQueueState().items);
}
