import type { ApiErrorCode } from '@/lib/api/ApiError';
import type { AnalysisDetail } from '@/lib/api/types';
import type { EditedClip, StoredClip } from '@/lib/clips/types';

export type ThrowDetails = Pick<
  AnalysisDetail,
  | 'event'
  | 'focusAreas'
  | 'handedness'
  | 'shotStyle'
  | 'athleteLabel'
  | 'distance'
  | 'implementWeightKg'
  | 'title'
  | 'note'
  | 'thrownAt'
>;

export type QueueErrorCode = ApiErrorCode | 'file_missing';

export type ItemState =
  | { status: 'waiting' }
  | { status: 'uploading'; fraction: number }
  /** The object store has the video, and POST /analyses is next. */
  | { status: 'uploaded' }
  /** The daily quota is used up until resetsAt. In a backlog it can run out after the upload. */
  | { status: 'held'; resetsAt: string; isUploaded: boolean }
  /** The server has the analysis. The item only keeps the file until the analysis completes. */
  | { status: 'submitted' }
  | { status: 'failed'; errorCode: QueueErrorCode }
  | { status: 'cancelled' };

export type ItemStatus = ItemState['status'];

export interface QueueItem {
  /** The id of the analysis, both before and after the server has it. */
  id: string;
  videoId: string;
  details: ThrowDetails;
  /** Null for a re-analysis of a video that only the server has. */
  editedClip: EditedClip | null;
  /** An earlier analysis of the same throw, deleted once the server accepts this one. */
  replacedAnalysisId: string | null;
  state: ItemState;
  /** Epoch milliseconds, or null when the runner has no step to run. */
  nextAttemptAtMs: number | null;
  /** Consecutive transient failures; sets the backoff. */
  failureCount: number;
  /** Uploads that the object store refused or lost. */
  rejectedUploadCount: number;
}

export interface QueueState {
  /** Clips that were recorded or imported, and not submitted yet. */
  drafts: StoredClip[];
  /** In order of submission. */
  items: QueueItem[];
}

export type ItemEvent =
  | { type: 'uploadProgressed'; fraction: number }
  | { type: 'uploadFinished' }
  | { type: 'uploadRejected'; nowMs: number }
  | { type: 'attemptFailed'; nowMs: number; minimumDelayMs: number }
  | { type: 'quotaExceeded'; nowMs: number; resetsAt: string }
  | { type: 'requestRejected'; errorCode: QueueErrorCode }
  | { type: 'analysisConfirmed' }
  | { type: 'uploadCancelled' };

export type QueueAction =
  | { type: 'draftAdded'; clip: StoredClip }
  | { type: 'draftRemoved'; fileName: string }
  | { type: 'itemAdded'; item: QueueItem; replacedItemId: string | null }
  | { type: 'itemRemoved'; id: string }
  | { type: 'submissionsDeferred'; untilMs: number }
  | { type: 'delaysCleared' }
  | { type: 'queueCleared' }
  | (ItemEvent & { id: string });
