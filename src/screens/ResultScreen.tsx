import { PlayerScreenSkeleton } from '@/components/player/PlayerScreenSkeleton';
import { ResultContent } from '@/components/result/ResultContent';
import { QueryFallback, Screen, StackHeader } from '@/components/ui';
import { useAnalysis } from '@/hooks/useAnalysis';
import { hasErrorCode } from '@/lib/api/ApiError';
import { isCompleted } from '@/lib/result/completedAnalysis';
import type { RootStackScreenProps } from '@/navigation/types';

export function ResultScreen({ route }: RootStackScreenProps<'Result'>) {
  const query = useAnalysis(route.params.analysisId);
  // The cache keeps an analysis that was deleted on another phone.
  const analysis = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  if (isCompleted(analysis)) return <ResultContent key={analysis.id} analysis={analysis} />;
  return (
    <Screen header={<StackHeader title="Result" />}>
      <QueryFallback query={query} skeleton={<PlayerScreenSkeleton playerCount={1} />} />
    </Screen>
  );
}
