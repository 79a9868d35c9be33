import { EditAnalysisForm } from '@/components/result/EditAnalysisForm';
import { QueryFallback, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components/ui';
import { useAnalysis } from '@/hooks/useAnalysis';
import type { RootStackScreenProps } from '@/navigation/types';
import { CONTROL_HEIGHT } from '@/utils/theme';

export function EditAnalysisScreen({ route }: RootStackScreenProps<'EditAnalysis'>) {
  const query = useAnalysis(route.params.analysisId);
  const header = <StackHeader title="Edit details" />;

  if (query.data) return <EditAnalysisForm analysis={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryFallback
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={CONTROL_HEIGHT} />
            <Skeleton height={CONTROL_HEIGHT} />
            <Skeleton height={CONTROL_HEIGHT} />
          </SkeletonGroup>
        }
      />
    </Screen>
  );
}
