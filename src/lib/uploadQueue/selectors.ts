import type { Quota } from '@/lib/api/types';
import { getCurrentQuota } from '@/utils/quota';

import type { QueueItem, QueueState } from './types';

/** Whether the runner will send item without any action by the user. */
export function isItemPending({ state }: QueueItem): boolean {
  return ['waiting', 'uploading', 'uploaded', 'held'].includes(state.status);
}

/** After the upload the server may already have the analysis, so it is too late to cancel. */
export function isItemCancellable({ state }: QueueItem): boolean {
  return state.status === 'waiting' || state.status === 'uploading';
}

/** Returns item, unless the server has accepted its analysis. */
export function selectUnsentItem(item: QueueItem | undefined): QueueItem | undefined {
  return item?.state.status === 'submitted' ? undefined : item;
}

/** Whether the object store has the video of item, although the server has not confirmed item. */
export function isItemUploaded({ state }: QueueItem): boolean {
  return state.status === 'uploaded' || (state.status === 'held' && state.isUploaded);
}

/**
 * Returns the id of the analysis that the server may have for the throw of unsentItem. The server
 * can have accepted an uploaded item without its response arriving.
 */
export function selectServerAnalysisId(unsentItem: QueueItem): string | null {
  const { id, replacedAnalysisId, state } = unsentItem;
  return replacedAnalysisId ?? (state.status === 'uploaded' ? id : null);
}

/** Counts the throws that exist only on this phone. */
export function countUnsentClips({ drafts, items }: QueueState): number {
  return drafts.length + items.filter(selectUnsentItem).length;
}

export function listFileNames({ drafts, items }: QueueState): string[] {
  const itemClips = items.flatMap(({ editedClip }) => editedClip?.clip ?? []);
  return [...drafts, ...itemClips].map(({ fileName }) => fileName);
}

/** Counts today's analyses that neither the server nor a pending item has taken. */
export function countRemainingAnalyses(quota: Quota, items: QueueItem[]): number {
  const { dailyLimit, usedCount } = getCurrentQuota(quota);
  return Math.max(0, dailyLimit - usedCount - items.filter(isItemPending).length);
}
