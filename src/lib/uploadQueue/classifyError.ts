import { isAxiosError } from 'axios';

import { ApiError } from '@/lib/api/ApiError';

import type { ItemEvent, QueueItem } from './types';

/** Maps the error of a step to the event that decides what happens to item next. */
export function classifyError(error: unknown, item: QueueItem): ItemEvent {
  const nowMs = Date.now();
  if (!(error instanceof ApiError)) {
    // API requests reject with ApiError, so this response is the object store's.
    const isRefusal = isAxiosError(error) && error.response && error.response.status < 500;
    return isRefusal
      ? { type: 'uploadRejected', nowMs }
      : { type: 'attemptFailed', nowMs, minimumDelayMs: 0 };
  }

  const { errorCode, resetsAt, retryAfterSec } = error;
  if (errorCode === 'quota_exceeded' && resetsAt) {
    return { type: 'quotaExceeded', nowMs, resetsAt };
  }
  // A 401 signs the user out, which stops the queue until the same user signs in again.
  if (error.isTransient || errorCode === 'unauthorised') {
    return { type: 'attemptFailed', nowMs, minimumDelayMs: (retryAfterSec ?? 0) * 1000 };
  }
  // The server deletes an upload that is not cut within a day, and a video with its last analysis.
  if (errorCode === 'upload_missing') {
    return item.editedClip
      ? { type: 'uploadRejected', nowMs }
      : { type: 'requestRejected', errorCode: 'not_found' };
  }
  return { type: 'requestRejected', errorCode };
}
