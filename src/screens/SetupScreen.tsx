import { useEffect } from 'react';

import { ThrowSetup } from '@/components/setup/ThrowSetup';
import { QueryFallback, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components/ui';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { useSubmittedThrow } from '@/hooks/useSubmittedThrow';
import type { RootStackScreenProps } from '@/navigation/types';

export function SetupScreen({ route }: RootStackScreenProps<'Setup'>) {
  const { analysisId, editedClip } = route.params;
  const { item, unsentItem, analysisQuery } = useSubmittedThrow(analysisId);
  const queue = useUploadQueue();

  // If the quota reset during the edit, the queue would send both the original and the edited throw.
  useEffect(() => (analysisId ? queue.pauseItem(analysisId) : undefined), [analysisId, queue]);

  if (analysisId && !unsentItem && !analysisQuery.data) {
    return (
      <Screen header={<StackHeader title="Re-analyse" />}>
        <QueryFallback
          query={analysisQuery}
          skeleton={
            <SkeletonGroup>
              <Skeleton height={80} />
              <Skeleton height={104} />
              <Skeleton height={104} />
            </SkeletonGroup>
          }
        />
      </Screen>
    );
  }
  return <ThrowSetup editedClip={editedClip} analysis={analysisQuery.data} item={item} />;
}
