import { StyleSheet } from 'react-native';

import { Pill } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { ERROR_WORDING, type ErrorWording } from '@/lib/api/errorWording';
import type { AnalysisDetail } from '@/lib/api/types';
import { describeRefund } from '@/lib/processing/quotaWording';
import { getRemedy, isRetryable } from '@/lib/processing/remedies';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { RemedyButton } from './RemedyButton';
import { RetryButton } from './RetryButton';
import { SavedClipCard } from './SavedClipCard';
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
  const remedy = getRemedy(errorCode);
  const itemWithClip = item?.editedClip ? item : undefined;

  function getWording(): ErrorWording {
    if (canRetry || !isRetryable(errorCode)) return ERROR_WORDING[errorCode];
    const wording = ERROR_WORDING.retry_limit_reached;
    return itemWithClip
      ? {
          ...wording,
          message: "Every retry failed. We've kept the clip, so you can send it again later.",
        }
      : wording;
  }

  return (
    <StoppedStatus
      analysisId={id}
      details={analysis}
      icon="alert-circle"
      tone="error"
      {...getWording()}
      footer={
        canRetry ? (
          <RetryButton analysis={analysis} item={itemWithClip} />
        ) : (
          <RemedyButton remedy={remedy} item={itemWithClip} />
        )
      }
    >
      <Pill
        icon="flash"
        iconColor="actionText"
        label={describeRefund(quota)}
        style={styles.refund}
      />
      {remedy === 'resend' && <SavedClipCard item={item} />}
    </StoppedStatus>
  );
}

const styles = StyleSheet.create({ refund: { alignSelf: 'center', maxWidth: '100%' } });
