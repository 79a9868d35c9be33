import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AthleteFilter } from '@/components/history/AthleteFilter';
import { EventFilter } from '@/components/history/EventFilter';
import { HistoryEmptyState } from '@/components/history/HistoryEmptyState';
import { HistoryList } from '@/components/history/HistoryList';
import { OfflineBanner, OutdatedBanner, Screen, TabHeader } from '@/components/ui';
import { useHistory } from '@/hooks/useHistory';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { HistoryFilter } from '@/lib/history';
import { queryKeys } from '@/lib/query/queryKeys';
import { spacing } from '@/utils/theme';

export function HistoryScreen() {
  const [filter, setFilter] = useState<HistoryFilter>({});
  const history = useHistory(filter);
  useRefetchOnFocus(queryKeys.analysisLists);

  const { query, days, isAccountEmpty } = history;
  const isOutdated =
    days.length > 0 && query.isError && !query.isFetchNextPageError && !query.isFetching;

  const header = (
    <TabHeader title="History">
      <AthleteFilter
        hasAllOption
        value={filter.label}
        onChange={(label) => setFilter({ ...filter, label })}
      />
    </TabHeader>
  );

  return (
    <Screen isTab isScrollable={false} isPadded={false} header={header}>
      <View style={styles.controls}>
        {!isAccountEmpty && (
          <EventFilter
            value={filter.event}
            onChange={(event) => setFilter({ ...filter, event })}
            onSelectAll={() => setFilter({ label: filter.label })}
          />
        )}
        {days.length > 0 && <OfflineBanner />}
        {isOutdated && <OutdatedBanner onRetry={history.refreshHistory} />}
      </View>
      <HistoryList
        // A new key starts each filter's list at its top.
        key={JSON.stringify(filter)}
        history={history}
        emptyState={<HistoryEmptyState history={history} onClearFilter={() => setFilter({})} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
