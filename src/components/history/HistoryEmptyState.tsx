import { useNavigation } from '@react-navigation/native';

import { EmptyState, QueryFallback } from '@/components/ui';
import type { History } from '@/hooks/useHistory';

import { ThrowRowSkeletons } from './ThrowRow';

interface HistoryEmptyStateProps {
  history: History;
  onClearFilter: () => void;
}

export function HistoryEmptyState({ history, onClearFilter }: HistoryEmptyStateProps) {
  const navigation = useNavigation();
  if (history.isAccountEmpty) {
    return (
      <EmptyState
        title="No throws analysed yet"
        message="Every throw you analyse is saved here with its score, fixes and drills."
        actionLabel="Analyse a throw"
        onAction={() => navigation.navigate('Tabs', { screen: 'Analyse' })}
      />
    );
  }
  if (!history.query.data) {
    return <QueryFallback query={history.query} skeleton={<ThrowRowSkeletons rowCount={6} />} />;
  }
  return (
    <EmptyState
      icon="funnel"
      tone="neutral"
      title="No throws match"
      message="Try another event or athlete."
      actionLabel="Show all throws"
      actionVariant="secondary"
      onAction={onClearFilter}
    />
  );
}
