import { randomUUID } from 'expo-crypto';

import { deleteAnalysis } from '@/lib/api/analyses';
import { ignoreNotFound } from '@/lib/api/ApiError';
import type { AnalysisSummary } from '@/lib/api/types';
import { deleteVideo } from '@/lib/api/videos';
import { inspectVideo } from '@/lib/clips/inspectVideo';
import type { ClipInspection, CaptureSource, EditedClip } from '@/lib/clips/types';
import type { ClipFiles, VideoFile } from '@/services/types';

import { QueueStore } from './QueueStore';
import { selectServerAnalysisId, selectUnsentItem } from './selectors';
import { StepRunner } from './StepRunner';
import { checkAnalysis, submitAnalysis, uploadVideo, type QueueDependencies } from './steps';
import type { QueueItem, ThrowDetails } from './types';

export interface Submission {
  details: ThrowDetails;
  editedClip: EditedClip | null;
  /** A video that the server already has, so that nothing is uploaded. */
  uploadedVideoId?: string;
  /** An item or an incomplete analysis of the same throw. */
  replacedId?: string;
}

/** Takes one account's throws from a file on the phone to an analysis on the server. */
export class UploadQueue {
  readonly store: QueueStore;
  private readonly runners: StepRunner[];

  constructor(
    userId: string,
    private readonly dependencies: QueueDependencies,
  ) {
    this.store = new QueueStore(userId, dependencies.services.clipFiles);
    this.runners = [
      new StepRunner(['waiting', 'uploading', 'held'], uploadVideo, this.store, dependencies),
      new StepRunner(['uploaded'], submitAnalysis, this.store, dependencies),
      new StepRunner(['submitted'], checkAnalysis, this.store, dependencies),
    ];
  }

  start(): Promise<void> {
    this.runners.forEach((runner) => runner.start());
    return this.store.loadState();
  }

  stop(): void {
    this.runners.forEach((runner) => runner.stop());
  }

  /** Skips every backoff and quota delay, for example when the connection returns. */
  retryNow(): Promise<void> {
    return this.store.dispatch({ type: 'delaysCleared' });
  }

  /** Moves video to the documents directory as a draft, or deletes it if it is outside the limits. */
  async importVideo(video: VideoFile, source: CaptureSource): Promise<ClipInspection> {
    const { clipFiles, videoMetadata } = this.dependencies.services;
    const inspection = await inspectVideo(video, source, videoMetadata);
    if ('clip' in inspection) await this.store.addDraft(inspection.clip, video.uri);
    else await clipFiles.deleteTemporaryFile(video.uri);
    return inspection;
  }

  discardDraft(fileName: string): Promise<void> {
    return this.store.dispatch({ type: 'draftRemoved', fileName });
  }

  /** Resolves to the id of the new analysis, once the item is persisted. */
  async submitThrow(submission: Submission): Promise<string> {
    const { details, editedClip, uploadedVideoId, replacedId } = submission;
    const unsentItem = selectUnsentItem(this.findItem(replacedId));
    const item: QueueItem = {
      // The server answers a repeated id with the analysis that it has, so an edit needs a new id.
      id: randomUUID(),
      videoId: uploadedVideoId ?? randomUUID(),
      details,
      editedClip,
      replacedAnalysisId: unsentItem ? selectServerAnalysisId(unsentItem) : (replacedId ?? null),
      state: { status: uploadedVideoId ? 'uploaded' : 'waiting' },
      nextAttemptAtMs: 0,
      failureCount: 0,
      rejectedUploadCount: 0,
    };
    await this.store.dispatch({ type: 'itemAdded', item, replacedItemId: replacedId ?? null });
    return item.id;
  }

  /** Runs no step of the item until the returned function is called. */
  pauseItem(id: string): () => void {
    this.runners.forEach((runner) => runner.setPausedItemId(id));
    return () => this.runners.forEach((runner) => runner.setPausedItemId(null));
  }

  /** Stops the upload and keeps the file, so that the user can still send it. */
  async cancelUpload(id: string): Promise<void> {
    await this.store.dispatch({ type: 'uploadCancelled', id });
    const item = this.findItem(id);
    if (item?.state.status === 'cancelled') {
      deleteUpload(item);
    }
  }

  /** Deletes a throw from the phone and the server. An unsent one needs no connection. */
  async discardThrow(id: string): Promise<void> {
    const unsentItem = selectUnsentItem(this.findItem(id));
    if (!unsentItem) await deleteAnalysis(id).catch(ignoreNotFound);
    await this.store.dispatch({ type: 'itemRemoved', id });
    if (unsentItem) deleteUpload(unsentItem);
  }

  /** Takes the latest status of an analysis from the app's poll or socket. */
  async handleAnalysisStatus({
    id,
    status,
  }: Pick<AnalysisSummary, 'id' | 'status'>): Promise<void> {
    if (status === 'complete' && this.findItem(id)?.state.status === 'submitted') {
      await this.store.dispatch({ type: 'itemRemoved', id });
    }
    // The pending count has dropped, and a failure has also refunded the quota.
    if (status === 'complete' || status === 'failed') {
      await this.retryNow();
    }
  }

  findItem(id: string | undefined): QueueItem | undefined {
    return this.store.getState().items.find((item) => item.id === id);
  }
}

/** A failure is ignored, because the server deletes an abandoned upload within a day. */
function deleteUpload({ videoId }: QueueItem): void {
  deleteVideo(videoId).catch(() => {});
}

/** Deletes the drafts, items and files of an account whose queue is not running. */
export async function clearUploadQueue(userId: string, clipFiles: ClipFiles): Promise<void> {
  await new QueueStore(userId, clipFiles).dispatch({ type: 'queueCleared' });
  await clipFiles.deleteTemporaryFiles();
}
