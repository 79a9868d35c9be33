import { Button } from '@/components/ui';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { getItemProgress } from '@/lib/processing/progressWording';
import { getRemedy } from '@/lib/processing/remedies';
import { getQueueErrorWording } from '@/lib/uploadQueue/itemWording';
import { isItemCancellable } from '@/lib/uploadQueue/selectors';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { formatResetTime } from '@/utils/dates';

import { NextThrowButton } from './NextThrowButton';
import { ProgressStatus } from './ProgressStatus';
import { RemedyButton, ResendButton } from './RemedyButton';
import { StoppedStatus } from './StoppedStatus';

/** A throw that the server has not accepted yet. */
export function UnsentItemStatus({ item }: { item: QueueItem }) {
  const { id, state, details } = item;
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const { quota } = useProfile();

  switch (state.status) {
    case 'held':
      return (
        <StoppedStatus
          analysisId={id}
          icon="hourglass"
          tone="warning"
          title="Daily limit reached"
          message={`You've used today's ${quota.dailyLimit} analyses. They reset ${formatResetTime(state.resetsAt)}. This throw is saved, and will send itself the next time Sectorline is open after that.`}
          footer={<NextThrowButton label="Done" variant="primary" />}
        />
      );
    case 'cancelled':
      return (
        <StoppedStatus
          analysisId={id}
          icon="close"
          tone="neutral"
          title="Upload cancelled"
          message={`It didn't count towards today's ${quota.dailyLimit}. The clip stays in History until you send it or delete it.`}
          footer={
            <>
              <ResendButton item={item} label="Send again" />
              <NextThrowButton />
            </>
          }
        />
      );
    case 'failed':
      return (
        <StoppedStatus
          analysisId={id}
          icon="alert-circle"
          tone="error"
          {...getQueueErrorWording(state.errorCode)}
          footer={<RemedyButton remedy={getRemedy(state.errorCode)} item={item} />}
        />
      );
    default:
      return (
        <ProgressStatus
          progress={getItemProgress(item, isOnline)}
          event={details.event}
          footer={
            isItemCancellable(item) ? (
              <Button
                label="Cancel upload"
                variant="secondary"
                onPress={() => queue.cancelUpload(id)}
              />
            ) : (
              <NextThrowButton />
            )
          }
        />
      );
  }
}
