import { useNavigation } from '@react-navigation/native';

import { AppText, Button, ErrorBanner } from '@/components/ui';
import { useRetryAnalysis } from '@/hooks/useRetryAnalysis';
import { useSubmitThrow } from '@/hooks/useSubmitThrow';
import type { AnalysisDetail } from '@/lib/api/types';
import type { Remedy } from '@/lib/processing/remedies';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { formatCount } from '@/utils/labels';

import { NextThrowButton } from './NextThrowButton';

export function RetryButton({ analysis }: { analysis: AnalysisDetail }) {
  const { mutate, isPending, error } = useRetryAnalysis(analysis.id);
  return (
    <>
      <ErrorBanner error={error} />
      <AppText variant="detail" color="onSurfaceVariant" align="center">
        {formatCount(analysis.remainingRetryCount, 'retry', 'retries')} left
      </AppText>
      <Button label="Retry" isLoading={isPending} onPress={() => mutate()} />
    </>
  );
}

export function ResendButton({ item }: { item: QueueItem }) {
  const { mutate, isPending } = useSubmitThrow();
  const { id, videoId, details, editedClip } = item;
  const uploadedVideoId = editedClip ? undefined : videoId;
  return (
    <Button
      label="Send again"
      isLoading={isPending}
      onPress={() => mutate({ details, editedClip, uploadedVideoId, replacedId: id })}
    />
  );
}

/** Without item, this phone has nothing to send again, and only another clip can help. */
export function RemedyButton({ remedy, item }: { remedy: Remedy; item: QueueItem | undefined }) {
  const navigation = useNavigation();
  if (!item || remedy === 'newClip')
    return <NextThrowButton label="Try another clip" variant="primary" />;
  if (remedy === 'resend') return <ResendButton item={item} />;
  const params = { analysisId: item.id, editedClip: item.editedClip ?? undefined };
  return <Button label="Edit and resend" onPress={() => navigation.navigate('Setup', params)} />;
}
