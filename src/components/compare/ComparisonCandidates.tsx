import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet } from 'react-native';

import { AnalysisRow } from '@/components/history/AnalysisRow';
import { ThrowRowSkeletons } from '@/components/history/ThrowRow';
import { EmptyState, QueryFallback, SectionLabel } from '@/components/ui';
import { useAnalysisList } from '@/hooks/useAnalysisList';
import type { ComparisonReason, ComparisonSuggestion, ThrowEvent } from '@/lib/api/types';
import { EVENT_LABELS } from '@/utils/labels';
import { spacing } from '@/utils/theme';

const REASON_LABELS: Record<ComparisonReason, string> = {
  previous: 'Previous',
  best_score: 'Best',
  longest: 'Longest',
};

interface ComparisonCandidatesProps {
  analysisId: string;
  videoId: string;
  event: ThrowEvent;
  suggestions: ComparisonSuggestion[];
}

/** The suggested throws, then every other completed throw of the event. */
export function ComparisonCandidates({
  analysisId,
  videoId,
  event,
  suggestions,
}: ComparisonCandidatesProps) {
  const navigation = useNavigation();
  const listQuery = useAnalysisList({ event, status: 'complete' });
  const isListComplete = listQuery.data !== undefined && !listQuery.hasNextPage;

  const excludedVideoIds = [videoId, ...suggestions.map(({ analysis }) => analysis.videoId)];
  const otherThrows = (listQuery.data ?? [])
    .filter((analysis) => !excludedVideoIds.includes(analysis.videoId))
    .map((analysis): ComparisonSuggestion => ({ analysis, reasons: [] }));
  const sections = [
    { title: 'Suggested', data: suggestions },
    { title: 'Other throws', data: otherThrows },
  ].filter((section) => section.data.length > 0);

  if (isListComplete && sections.length === 0) {
    return (
      <EmptyState
        icon="git-compare"
        title="Nothing to compare yet"
        message={`Analyse another ${EVENT_LABELS[event].toLowerCase()} throw to see the two together.`}
        actionLabel="Analyse a throw"
        onAction={() => navigation.navigate('Tabs', { screen: 'Analyse' }, { pop: true })}
      />
    );
  }
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ analysis }) => analysis.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.heading}>{section.title}</SectionLabel>
      )}
      renderItem={({ item: { analysis, reasons } }) => (
        <AnalysisRow
          analysis={analysis}
          hasDay
          badge={reasons.map((reason) => REASON_LABELS[reason]).join(' · ')}
          onPress={() =>
            navigation.navigate('Compare', { analysisId, otherAnalysisId: analysis.id })
          }
        />
      )}
      onEndReached={() => {
        if (listQuery.hasNextPage) void listQuery.fetchNextPage({ cancelRefetch: false });
      }}
      ListFooterComponent={
        isListComplete ? null : (
          <QueryFallback
            query={{ error: listQuery.error, refetch: listQuery.fetchNextPage }}
            skeleton={<ThrowRowSkeletons rowCount={2} />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  heading: { marginTop: spacing.sm },
});
