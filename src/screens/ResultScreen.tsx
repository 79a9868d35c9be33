import { PlayerScreenSkeleton } from '@/components/player/PlayerScreenSkeleton';
import { ResultContent } from '@/components/result/ResultContent';
import { QueryFallback, Screen, StackHeader } from '@/components/ui';
import { useAnalysis } from '@/hooks/useAnalysis';
import { isCompleted } from '@/lib/result/completedAnalysis';
import type { RootStackScreenProps } from '@/navigation/types';

export function ResultScreen({ route }: RootStackScreenProps<'Result'>) {
  const query = useAnalysis(route.params.analysisId);

  if (isCompleted(query.data)) return <ResultContent key={query.data.id} analysis={query.data} />;
  return (
    <Screen header={<StackHeader title="Result" />}>
      <QueryFallback query={query} skeleton={<PlayerScreenSkeleton playerCount={1} />} />
    </Screen>
  );
}
