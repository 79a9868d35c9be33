import type { StoredClip } from '@/lib/clips/types';

import { isItemCancellable } from './selectors';
import type { ItemEvent, ItemState, QueueAction, QueueItem, QueueState } from './types';

export const EMPTY_QUEUE_STATE: QueueState = { drafts: [], items: [] };

const INITIAL_BACKOFF_MS = 2_000;
export const MAX_BACKOFF_MS = 60_000;
export const MAX_REJECTED_UPLOAD_COUNT = 5;

function stopItem(item: QueueItem, state: ItemState): QueueItem {
  return { ...item, state, nextAttemptAtMs: null };
}

function scheduleRetry(item: QueueItem, nowMs: number, minimumDelayMs = 0): QueueItem {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** item.failureCount, MAX_BACKOFF_MS);
  return {
    ...item,
    state: item.state.status === 'uploading' ? { status: 'waiting' } : item.state,
    failureCount: item.failureCount + 1,
    nextAttemptAtMs: nowMs + Math.max(backoffMs, minimumDelayMs),
  };
}

function reduceItem(item: QueueItem, event: ItemEvent): QueueItem {
  // A step can report after the user has cancelled it.
  if (item.state.status === 'cancelled') {
    return item;
  }
  switch (event.type) {
    case 'uploadProgressed':
      return { ...item, state: { status: 'uploading', fraction: event.fraction } };
    case 'uploadFinished':
      return { ...item, state: { status: 'uploaded' }, failureCount: 0, nextAttemptAtMs: 0 };
    case 'uploadRejected': {
      const rejectedUploadCount = item.rejectedUploadCount + 1;
      return rejectedUploadCount < MAX_REJECTED_UPLOAD_COUNT
        ? scheduleRetry({ ...item, rejectedUploadCount, state: { status: 'waiting' } }, event.nowMs)
        : stopItem(item, { status: 'failed', errorCode: 'upload_missing' });
    }
    case 'attemptFailed':
      return scheduleRetry(item, event.nowMs, event.minimumDelayMs);
    case 'quotaExceeded':
      return {
        ...item,
        state: {
          status: 'held',
          resetsAt: event.resetsAt,
          isUploaded: item.state.status === 'uploaded',
        },
        failureCount: 0,
        // The lower bound stops a phone whose clock is fast from retrying in a loop.
        nextAttemptAtMs: Math.max(Date.parse(event.resetsAt), event.nowMs + MAX_BACKOFF_MS),
      };
    case 'requestRejected':
      return stopItem(item, { status: 'failed', errorCode: event.errorCode });
    case 'analysisConfirmed':
      return stopItem({ ...item, failureCount: 0 }, { status: 'submitted' });
    case 'uploadCancelled':
      return isItemCancellable(item) ? stopItem(item, { status: 'cancelled' }) : item;
  }
}

/** A file belongs to one draft or item, so a clip that is submitted twice is queued once. */
function addItem(
  { drafts, items }: QueueState,
  item: QueueItem,
  replacedItemId: string | null,
): QueueState {
  const isSameFile = (clip: StoredClip) => clip.fileName === item.editedClip?.clip.fileName;
  const isReplaced = ({ id, editedClip }: QueueItem) =>
    id === replacedItemId || (editedClip !== null && isSameFile(editedClip.clip));
  return {
    drafts: drafts.filter((draft) => !isSameFile(draft)),
    items: [...items.filter((queuedItem) => !isReplaced(queuedItem)), item],
  };
}

export function reduceQueue(state: QueueState, action: QueueAction): QueueState {
  const { drafts, items } = state;
  const updateItems = (
    isTarget: (item: QueueItem) => boolean,
    updateItem: (item: QueueItem) => QueueItem,
  ): QueueState => ({
    drafts,
    items: items.map((item) => (isTarget(item) ? updateItem(item) : item)),
  });

  switch (action.type) {
    case 'draftAdded':
      return { drafts: [...drafts, action.clip], items };
    case 'draftRemoved':
      return { drafts: drafts.filter(({ fileName }) => fileName !== action.fileName), items };
    case 'itemAdded':
      return addItem(state, action.item, action.replacedItemId);
    case 'itemRemoved':
      return { drafts, items: items.filter(({ id }) => id !== action.id) };
    case 'submissionsDeferred':
      return updateItems(
        (item) => item.state.status === 'uploaded',
        (item) => ({ ...item, failureCount: 0, nextAttemptAtMs: action.untilMs }),
      );
    case 'delaysCleared':
      return updateItems(
        (item) => item.nextAttemptAtMs !== null,
        (item) => ({ ...item, nextAttemptAtMs: 0 }),
      );
    case 'queueCleared':
      return EMPTY_QUEUE_STATE;
    default:
      return updateItems(
        (item) => item.id === action.id,
        (item) => reduceItem(item, action),
      );
  }
}
