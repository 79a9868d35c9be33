import { ThrowSetup } from '@/components/setup/ThrowSetup';
import { QueryFallback, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components/ui';
import { useSubmittedThrow } from '@/hooks/useSubmittedThrow';
import type { RootStackScreenProps } from '@/navigation/types';

export function SetupScreen({ route }: RootStackScreenProps<'Setup'>) {
  const { analysisId, editedClip } = route.params;
  const { item, unsentItem, analysisQuery } = useSubmittedThrow(analysisId);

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
