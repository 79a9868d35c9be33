import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { useClipThumbnailUri } from '@/hooks/useClipThumbnailUri';
import { useProfile } from '@/hooks/useProfile';
import { ERROR_WORDING } from '@/lib/api/errorWording';
import type { AnalysisSummary } from '@/lib/api/types';
import { getNoThrowTitle } from '@/lib/processing/noThrowWording';
import { createImageSource } from '@/utils/imageSource';

import { describeThrow } from './describeThrow';
import { ThrowRow } from './ThrowRow';

interface AnalysisRowProps {
  analysis: AnalysisSummary;
  onPress: () => void;
  /** Shows the day before the time, for a list without day headings. */
  hasDay?: boolean;
  badge?: string;
}

function getStatusText({ status, errorCode, noThrow }: AnalysisSummary): string | undefined {
  switch (status) {
    case 'queued':
      return 'In the queue';
    case 'analysing':
      return 'Analysing';
    case 'failed':
      if (noThrow) return getNoThrowTitle(noThrow.reason);
      return ERROR_WORDING[errorCode ?? 'internal_error'].title;
    case 'complete':
      return undefined;
  }
}

export function AnalysisRow({ analysis, onPress, hasDay = false, badge }: AnalysisRowProps) {
  const { units } = useProfile();
  const queue = useUploadQueue();
  const { id, status, thumbnailUrl } = analysis;
  // The server has no thumbnail until it has cut the clip, and until then the phone has the file.
  const localThumbnailUri = useClipThumbnailUri(queue.findItem(id)?.editedClip ?? null);
  const thumbnailUri = thumbnailUrl ?? localThumbnailUri;
  return (
    <ThrowRow
      {...describeThrow(analysis, units, hasDay)}
      statusText={getStatusText(analysis)}
      badge={badge}
      outcome={analysis.score ?? (status === 'failed' ? 'failed' : 'pending')}
      thumbnail={thumbnailUri ? createImageSource(thumbnailUri) : null}
      onPress={onPress}
    />
  );
}
