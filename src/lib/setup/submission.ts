import type { AnalysisDetail } from '@/lib/api/types';
import type { EditedClip } from '@/lib/clips/types';
import { isItemUploaded } from '@/lib/uploadQueue/selectors';
import type { QueueItem } from '@/lib/uploadQueue/types';
import type { Submission } from '@/lib/uploadQueue/UploadQueue';

import type { SetupOutput } from './setupForm';

export interface SetupSource {
  /** A new clip, or an earlier one that was trimmed again. It has to be uploaded. */
  editedClip?: EditedClip;
  /** The earlier analysis of the same throw. */
  analysis?: AnalysisDetail;
  /** The earlier submission of the same throw, if the phone still has it. */
  item?: QueueItem;
}

export function buildSubmission(
  output: SetupOutput,
  { editedClip, analysis, item }: SetupSource,
): Submission {
  const earlierDetails = analysis ?? item?.details;
  const isUploaded = analysis || (item && isItemUploaded(item));
  const needsUpload = editedClip || (!isUploaded && item?.editedClip);
  return {
    details: {
      ...output,
      title: earlierDetails?.title ?? null,
      thrownAt: earlierDetails?.thrownAt ?? new Date().toISOString(),
    },
    editedClip: editedClip ?? item?.editedClip ?? null,
    uploadedVideoId: needsUpload ? undefined : (analysis ?? item)?.videoId,
    replacedId: analysis?.status === 'complete' ? undefined : (analysis ?? item)?.id,
  };
}
