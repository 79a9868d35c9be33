import { useScrollToTop } from '@react-navigation/native';
import { startOfToday } from 'date-fns';
import { memo, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText, Banner, SectionLabel, ThemedRefreshControl } from '@/components/ui';
import { useForegroundValue } from '@/hooks/useForegroundValue';
import type { History } from '@/hooks/useHistory';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenAnalysis } from '@/hooks/useOpenAnalysis';
import { isQueueItem, type HistoryDay, type HistoryEntry } from '@/lib/history';
import { formatDayHeading } from '@/utils/dates';
import { spacing } from '@/utils/theme';

import { AnalysisRow } from './AnalysisRow';
import { QueueItemRow } from './QueueItemRow';
import { ThrowRowSkeletons } from './ThrowRow';

interface HistoryListProps {
  history: History;
  emptyState: ReactElement;
}

export function HistoryList({ history, emptyState }: HistoryListProps) {
  const listRef = useRef<SectionList<HistoryEntry, HistoryDay>>(null);
  useScrollToTop(listRef);
  const todayMs = useForegroundValue(() => startOfToday().getTime());
  return (
    <SectionList
      ref={listRef}
      testID="history-list"
      sections={history.days}
      // The heading "Today" must change when the app was left open overnight.
      extraData={todayMs}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryRow entry={item} />}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.dayHeading}>{formatDayHeading(section.startMs)}</SectionLabel>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={9}
      onEndReached={history.loadNextPage}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      ListFooterComponent={history.query.hasNextPage ? <NextPageStatus history={history} /> : null}
      refreshControl={
        <ThemedRefreshControl
          refreshing={history.isRefreshing}
          onRefresh={history.refreshHistory}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

/** Memoised, because the list renders again with every step of an upload's progress. */
const EntryRow = memo(function EntryRow({ entry }: { entry: HistoryEntry }) {
  const openAnalysis = useOpenAnalysis();
  return (
    <View style={styles.row}>
      {isQueueItem(entry) ? (
        <QueueItemRow item={entry} />
      ) : (
        <AnalysisRow analysis={entry} onPress={() => openAnalysis(entry)} />
      )}
    </View>
  );
});

function NextPageStatus({ history }: { history: History }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <AppText variant="detail" color="onSurfaceVariant" align="center">
        Older throws will load when you have signal.
      </AppText>
    );
  }
  if (history.query.isFetchNextPageError && !history.query.isFetching) {
    return (
      <Banner
        tone="error"
        message="We couldn't load older throws."
        actionLabel="Retry"
        onAction={history.loadNextPage}
      />
    );
  }
  return <ThrowRowSkeletons rowCount={1} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  dayHeading: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.md },
  emptyState: { flexGrow: 1, paddingTop: spacing.sm },
});
