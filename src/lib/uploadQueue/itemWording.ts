import { ERROR_WORDING, type ErrorWording } from '@/lib/api/errorWording';
import { formatResetTime } from '@/utils/dates';
import { convertToPercent } from '@/utils/percent';

import type { QueueErrorCode, QueueItem } from './types';

export function getQueueErrorWording(errorCode: QueueErrorCode): ErrorWording {
  return errorCode === 'file_missing'
    ? {
        title: 'The clip is missing',
        message: 'It is no longer stored in the app. If it is in your gallery, choose it again.',
      }
    : ERROR_WORDING[errorCode];
}

/** Returns the state of item as a short phrase for a list row. */
export function describeQueueItem({ state, failureCount }: QueueItem, isOnline: boolean): string {
  switch (state.status) {
    case 'waiting':
    case 'uploaded':
      if (!isOnline) {
        return 'Waiting for signal';
      }
      return failureCount > 0 ? 'Trying again shortly' : 'In the queue';
    case 'uploading':
      return `Uploading ${convertToPercent(state.fraction)}%`;
    case 'held':
      return `Sends ${formatResetTime(state.resetsAt)}`;
    case 'submitted':
      return 'In the queue';
    case 'failed':
      return getQueueErrorWording(state.errorCode).title;
    case 'cancelled':
      return 'Saved on this phone';
  }
}
