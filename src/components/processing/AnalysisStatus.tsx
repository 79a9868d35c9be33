import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AnalysisDetail } from '@/lib/api/types';
import { getAnalysisProgress } from '@/lib/processing/progressWording';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { FailedAnalysisStatus } from './FailedAnalysisStatus';
import { NoThrowStatus } from './NoThrowStatus';
import { ProgressStatus } from './ProgressStatus';

const DONE_DISPLAY_DURATION_MS = 700;

interface AnalysisStatusProps {
  analysis: AnalysisDetail;
  item: QueueItem | undefined;
}

/** A throw that the server has accepted. Gives way to Result once it is complete. */
export function AnalysisStatus({ analysis, item }: AnalysisStatusProps) {
  const { id, status, noThrow } = analysis;
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();

  useFocusEffect(
    useCallback(() => {
      if (status !== 'complete') return;
      haptics.playFeedback('success');
      const timeoutId = setTimeout(
        () => navigation.dispatch(StackActions.replace('Result', { analysisId: id })),
        DONE_DISPLAY_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }, [id, status, haptics, navigation]),
  );

  if (status !== 'failed') {
    return <ProgressStatus progress={getAnalysisProgress(status, isOnline)} details={analysis} />;
  }
  return noThrow ? (
    <NoThrowStatus analysis={analysis} noThrow={noThrow} item={item} />
  ) : (
    <FailedAnalysisStatus analysis={analysis} item={item} />
  );
}
