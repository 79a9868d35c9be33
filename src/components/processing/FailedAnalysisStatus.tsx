import { Banner } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { ERROR_WORDING } from '@/lib/api/errorWording';
import type { AnalysisDetail } from '@/lib/api/types';
import { getRemedy, isRetryable } from '@/lib/processing/remedies';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { formatCount } from '@/utils/labels';

import { RemedyButton, RetryButton } from './RemedyButton';
import { StoppedStatus } from './StoppedStatus';

interface FailedAnalysisStatusProps {
  analysis: AnalysisDetail;
  item: QueueItem | undefined;
}

export function FailedAnalysisStatus({ analysis, item }: FailedAnalysisStatusProps) {
  const { id, remainingRetryCount } = analysis;
  const { quota } = useProfile();
  const errorCode = analysis.errorCode ?? 'internal_error';
  const canRetry = isRetryable(errorCode) && remainingRetryCount > 0;
  const hasUsedRetries = isRetryable(errorCode) && !canRetry;
  const refundMessage = `It didn't count towards today's ${quota.dailyLimit}.`;

  return (
    <StoppedStatus
      analysisId={id}
      icon="alert-circle"
      tone="error"
      {...ERROR_WORDING[hasUsedRetries ? 'retry_limit_reached' : errorCode]}
      footer={
        canRetry ? (
          <RetryButton analysisId={id} />
        ) : (
          <RemedyButton remedy={getRemedy(errorCode)} item={item?.editedClip ? item : undefined} />
        )
      }
    >
      <Banner
        icon="flash"
        message={
          canRetry
            ? `${refundMessage} ${formatCount(remainingRetryCount, 'retry', 'retries')} left.`
            : refundMessage
        }
      />
      {hasUsedRetries && item?.editedClip && (
        <Banner
          icon="phone-portrait"
          message="The clip is still on this phone, so you can also send it again as a new analysis."
        />
      )}
    </StoppedStatus>
  );
}
