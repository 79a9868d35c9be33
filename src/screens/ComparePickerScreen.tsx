import { ComparisonCandidates } from '@/components/compare/ComparisonCandidates';
import { ThrowRowSkeletons } from '@/components/history/ThrowRow';
import { QueryFallback, Screen, StackHeader } from '@/components/ui';
import { useComparisonSuggestions } from '@/hooks/useComparisonSuggestions';
import type { RootStackScreenProps } from '@/navigation/types';

export function ComparePickerScreen({ route }: RootStackScreenProps<'ComparePicker'>) {
  const query = useComparisonSuggestions(route.params.analysisId);

  return (
    <Screen
      header={<StackHeader title="Compare with" />}
      isScrollable={!query.data}
      isPadded={!query.data}
    >
      {query.data ? (
        <ComparisonCandidates {...route.params} suggestions={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<ThrowRowSkeletons rowCount={5} />} />
      )}
    </Screen>
  );
}
