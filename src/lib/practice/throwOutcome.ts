import type { AnalysisDetail } from '@/lib/api/types';
import { describeNoThrow } from '@/lib/processing/noThrowWording';
import type { QueueItem } from '@/lib/uploadQueue/types';

import type { ThrowOutcome } from './types';

export function getThrowOutcome(
  item: QueueItem | undefined,
  analysis: AnalysisDetail | undefined,
  isOnline: boolean,
): ThrowOutcome {
  if (analysis?.result) {
    return { kind: 'scored', score: analysis.result.score, cue: analysis.result.cue };
  }
  if (analysis?.noThrow) return { kind: 'noThrow', message: describeNoThrow(analysis.noThrow) };
  if (analysis?.status === 'failed' || item?.state.status === 'failed') return { kind: 'failed' };
  if (item?.state.status === 'held') return { kind: 'overQuota' };
  // On a weak signal the phone reports a connection while its requests fail.
  const isUnreachable = !isOnline || (item?.failureCount ?? 0) > 1;
  return { kind: isUnreachable ? 'offline' : 'pending' };
}
