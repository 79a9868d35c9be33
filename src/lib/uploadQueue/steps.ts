import { createAnalysis, deleteAnalysis, getAnalysis } from '@/lib/api/analyses';
import { ignoreNotFound } from '@/lib/api/ApiError';
import { getProfile } from '@/lib/api/profile';
import type { AnalysisDetail } from '@/lib/api/types';
import { createVideo } from '@/lib/api/videos';
import type { Services } from '@/services/types';

import type { QueueAction, QueueItem } from './types';
import { uploadWithStallTimeout } from './uploadWithStallTimeout';

/** The server's timeout runs from submission, so a backlog waits on the phone instead. */
const MAX_PENDING_ANALYSIS_COUNT = 2;
export const PENDING_COUNT_POLL_INTERVAL_MS = 3_000;

export interface QueueDependencies {
  services: Pick<Services, 'clipFiles' | 'keepAwake' | 'uploader' | 'videoMetadata'>;
  isOnline(): boolean;
  onAnalysisReceived(analysis: AnalysisDetail): void;
  onAnalysisDeleted(analysisId: string): void;
}

export interface StepContext extends QueueDependencies {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Every step can be repeated, because the phone generates the ids that it sends. */
export type Step = (item: QueueItem, context: StepContext) => Promise<QueueAction>;

export const uploadVideo: Step = async (
  { id, videoId, editedClip, state },
  { services, signal, onProgress },
) => {
  if (!editedClip || (state.status === 'held' && state.isUploaded)) {
    return { type: 'uploadFinished', id };
  }
  const { clip, trimRange, rotationDeg } = editedClip;
  const { uploadTarget } = await createVideo(
    {
      id: videoId,
      sizeBytes: clip.sizeBytes,
      contentType: clip.contentType,
      trimStartSec: trimRange.startSec,
      trimEndSec: trimRange.endSec,
      rotationDeg,
    },
    signal,
  );
  if (uploadTarget) {
    const uri = await services.clipFiles.getFileUri(clip.fileName);
    if (!uri) {
      return { type: 'requestRejected', id, errorCode: 'file_missing' };
    }
    // A locked screen suspends the app, and a suspended upload starts again from the first byte.
    const releaseLock = services.keepAwake.acquireLock();
    await uploadWithStallTimeout(services.uploader, {
      file: { uri, contentType: clip.contentType },
      target: uploadTarget,
      signal,
      onProgress,
    }).finally(releaseLock);
  }
  return { type: 'uploadFinished', id };
};

export const submitAnalysis: Step = async (
  { id, videoId, details, replacedAnalysisId },
  { signal, onAnalysisReceived, onAnalysisDeleted },
) => {
  const { pendingAnalysisCount } = await getProfile();
  if (pendingAnalysisCount >= MAX_PENDING_ANALYSIS_COUNT) {
    return { type: 'submissionsDeferred', untilMs: Date.now() + PENDING_COUNT_POLL_INTERVAL_MS };
  }
  const analysis = await createAnalysis({ id, videoId, ...details }, signal);
  // The server deletes a video with its last analysis, so the replacement has to exist first.
  if (replacedAnalysisId) {
    await deleteAnalysis(replacedAnalysisId).catch(ignoreNotFound);
    onAnalysisDeleted(replacedAnalysisId);
  }
  onAnalysisReceived(analysis);
  return getConfirmationAction(analysis);
};

/** Reads what became of an analysis while the app was closed. */
export const checkAnalysis: Step = async ({ id }, { onAnalysisReceived }) => {
  const analysis = await getAnalysis(id).catch(ignoreNotFound);
  if (!analysis) {
    return { type: 'itemRemoved', id };
  }
  onAnalysisReceived(analysis);
  return getConfirmationAction(analysis);
};

function getConfirmationAction({ id, status }: AnalysisDetail): QueueAction {
  return { type: status === 'complete' ? 'itemRemoved' : 'analysisConfirmed', id };
}
