import type { AnalysisStatus } from '@/lib/api/types';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { formatMegabytes } from '@/utils/clipFormat';

export const PROCESSING_STEPS = ['Uploading', 'Analysing', 'Done'] as const;

export interface ProgressWording {
  title: string;
  message: string;
  step: (typeof PROCESSING_STEPS)[number];
  stepDetail?: string;
  /** The uploaded fraction, or what the ring shows in its place. */
  indicator: number | 'offline' | 'waiting' | 'analysing' | 'done';
}

const LEAVE_MESSAGE = 'You can leave this screen.\nThe result will be in History.';
const KEEP_OPEN_MESSAGE = 'You can film your next throw.\nKeep the app open until this one sends.';

export function getItemProgress(item: QueueItem, isOnline: boolean): ProgressWording {
  const { state, editedClip, failureCount } = item;
  const step = state.status === 'uploaded' ? 'Analysing' : 'Uploading';
  if (!isOnline) {
    return {
      title: 'Waiting for signal',
      message: "Your throw is safe on this phone. It will send as soon as you're back online.",
      step,
      stepDetail: 'Paused',
      indicator: 'offline',
    };
  }
  if (state.status === 'uploading' && editedClip) {
    const { sizeBytes } = editedClip.clip;
    return {
      title: 'Uploading your throw',
      message: KEEP_OPEN_MESSAGE,
      step,
      stepDetail: `${formatMegabytes(sizeBytes * state.fraction)} of ${formatMegabytes(sizeBytes)} MB`,
      indicator: state.fraction,
    };
  }
  if (failureCount > 0) {
    return {
      title: "Can't get through",
      message:
        "Your throw is safe on this phone. We'll keep trying, and you can leave this screen.",
      step,
      stepDetail: 'Trying again shortly',
      indicator: 'offline',
    };
  }
  const title = state.status === 'uploaded' ? 'In the queue' : 'Waiting to upload';
  return { title, message: KEEP_OPEN_MESSAGE, step, stepDetail: 'Waiting', indicator: 'waiting' };
}

export function getAnalysisProgress(status: AnalysisStatus, isOnline: boolean): ProgressWording {
  if (status === 'complete') {
    return {
      title: 'Analysis done',
      message: 'Your score and fixes are ready.\nOpening them now.',
      step: 'Done',
      indicator: 'done',
    };
  }
  const step = 'Analysing';
  if (!isOnline) {
    return {
      title: 'Waiting for signal',
      message: "We have your throw. The result will appear as soon as you're back online.",
      step,
      indicator: 'offline',
    };
  }
  return status === 'queued'
    ? {
        title: 'In the queue',
        message: LEAVE_MESSAGE,
        step,
        stepDetail: 'Waiting',
        indicator: 'waiting',
      }
    : {
        title: 'Analysing your throw',
        message: LEAVE_MESSAGE,
        step,
        stepDetail: 'Under a minute',
        indicator: 'analysing',
      };
}
