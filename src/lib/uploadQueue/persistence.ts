import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_QUEUE_STATE } from './reducer';
import type { QueueItem, QueueState } from './types';

// The version is part of the key, so that no release overwrites a format that it cannot read.
const FORMAT_VERSION = 1;

function getStorageKey(userId: string): string {
  return `uploadQueue.v${FORMAT_VERSION}.${userId}`;
}

/** Schedules the step that the app was running or waiting for when it closed. */
function restoreItem(item: QueueItem): QueueItem {
  switch (item.state.status) {
    case 'failed':
    case 'cancelled':
      return item;
    case 'uploading':
      return { ...item, state: { status: 'waiting' }, nextAttemptAtMs: 0 };
    default:
      return { ...item, nextAttemptAtMs: 0 };
  }
}

export async function loadQueueState(userId: string): Promise<QueueState> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  if (json === null) {
    return EMPTY_QUEUE_STATE;
  }
  const { drafts, items }: QueueState = JSON.parse(json);
  return { drafts, items: items.map(restoreItem) };
}

export function saveQueueState(userId: string, state: QueueState): Promise<void> {
  return state.drafts.length === 0 && state.items.length === 0
    ? AsyncStorage.removeItem(getStorageKey(userId))
    : AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(state));
}
