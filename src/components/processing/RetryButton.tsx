import { AppText, Button, ErrorBanner } from '@/components/ui';
import { useRetryAnalysis } from '@/hooks/useRetryAnalysis';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { AnalysisDetail } from '@/lib/api/types';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { formatCount } from '@/utils/labels';

import { RemedyButton } from './RemedyButton';

interface RetryButtonProps {
  analysis: AnalysisDetail;
  /** Sent again if the server no longer has the upload. */
  item: QueueItem | undefined;
}

export function RetryButton({ analysis, item }: RetryButtonProps) {
  const { mutate, isPending, error } = useRetryAnalysis(analysis.id);
  return (
    <>
      <ErrorBanner error={error} />
      {hasErrorCode(error, 'upload_missing') ? (
        <RemedyButton remedy="resend" item={item} />
      ) : (
        <>
          <AppText variant="detail" color="onSurfaceVariant" align="center">
            {formatCount(analysis.remainingRetryCount, 'retry', 'retries')} left
          </AppText>
          <Button label="Retry" isLoading={isPending} onPress={() => mutate()} />
        </>
      )}
    </>
  );
}
