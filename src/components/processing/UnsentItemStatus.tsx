import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { ERROR_WORDING } from '@/lib/api/errorWording';
import { getItemProgress } from '@/lib/processing/progressWording';
import { describeRefund, describeUsedQuota } from '@/lib/processing/quotaWording';
import { getRemedy } from '@/lib/processing/remedies';
import { getQueueErrorWording } from '@/lib/uploadQueue/itemWording';
import { isItemCancellable } from '@/lib/uploadQueue/selectors';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { NextThrowButton } from './NextThrowButton';
import { ProgressStatus } from './ProgressStatus';
import { RemedyButton } from './RemedyButton';
import { ResendButton } from './ResendButton';
import { SavedClipCard } from './SavedClipCard';
import { StoppedStatus } from './StoppedStatus';

/** A throw that the server has not accepted yet. */
export function UnsentItemStatus({ item }: { item: QueueItem }) {
  const { id, state, details } = item;
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const { quota } = useProfile();
  const throwProps = { analysisId: id, details };

  switch (state.status) {
    case 'held':
      return (
        <StoppedStatus
          {...throwProps}
          icon="hourglass"
          tone="warning"
          title={ERROR_WORDING.quota_exceeded.title}
          message={`${describeUsedQuota({ ...quota, resetsAt: state.resetsAt })} Open Sectorline after that and this throw will be sent.`}
          footer={<NextThrowButton label="Done" variant="primary" />}
        >
          <SavedClipCard item={item} />
        </StoppedStatus>
      );
    case 'cancelled':
      return (
        <StoppedStatus
          {...throwProps}
          icon="close"
          tone="neutral"
          title="Upload cancelled"
          message={`${describeRefund(quota)} The clip stays in History until you send it or delete it.`}
          footer={
            <>
              <ResendButton item={item} />
              <NextThrowButton />
            </>
          }
        >
          <SavedClipCard item={item} />
        </StoppedStatus>
      );
    case 'failed':
      return (
        <StoppedStatus
          {...throwProps}
          {...getQueueErrorWording(state.errorCode)}
          icon="alert-circle"
          tone="error"
          footer={<RemedyButton remedy={getRemedy(state.errorCode)} item={item} />}
        />
      );
    default:
      return (
        <ProgressStatus
          progress={getItemProgress(item, isOnline)}
          details={details}
          onCancel={isItemCancellable(item) ? () => queue.cancelUpload(id) : undefined}
        />
      );
  }
}
