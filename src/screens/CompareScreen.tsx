import { ComparisonContent } from '@/components/compare/ComparisonContent';
import { PlayerScreenSkeleton } from '@/components/player/PlayerScreenSkeleton';
import { QueryFallback, Screen, StackHeader } from '@/components/ui';
import { useComparison } from '@/hooks/useComparison';
import type { RootStackScreenProps } from '@/navigation/types';

export function CompareScreen({ route }: RootStackScreenProps<'Compare'>) {
  const query = useComparison(route.params.analysisId, route.params.otherAnalysisId);

  if (query.data) return <ComparisonContent key={query.data.laterAnalysisId} {...query.data} />;
  return (
    <Screen header={<StackHeader title="Compare" />}>
      <QueryFallback query={query} skeleton={<PlayerScreenSkeleton playerCount={2} />} />
    </Screen>
  );
}
