import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { groupByDay, matchesFilter, mergeHistory, type HistoryFilter } from '@/lib/history';
import { trimPages, type AnalysisPages } from '@/lib/query/analysisCache';
import { queryKeys } from '@/lib/query/queryKeys';

import { useAnalysisList } from './useAnalysisList';
import { useIsOnline } from './useIsOnline';
import { useQueueState } from './useQueueState';

/** Returns the throws that match `filter`, from the server and the upload queue, by day. */
export function useHistory(filter: HistoryFilter) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { items: queueItems } = useQueueState();
  const { data: unfilteredAnalyses } = useAnalysisList();
  const query = useAnalysisList(filter);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Until the server answers, and so offline too, a filter applies to the throws already loaded.
  const analyses = query.data ?? unfilteredAnalyses;
  const { hasNextPage, isRefetching } = query;
  const days = useMemo(() => {
    const entries = mergeHistory(analyses ?? [], queueItems, hasNextPage);
    return groupByDay(entries.filter((entry) => matchesFilter(entry, filter)));
  }, [analyses, filter, hasNextPage, queueItems]);

  async function refreshHistory() {
    if (!isOnline) return;
    setIsRefreshing(true);
    // A refetch requests every loaded page in turn, and the user is back at the first.
    queryClient.setQueryData<AnalysisPages>(
      queryKeys.analysisList(filter),
      (pages) => pages && trimPages(pages),
    );
    await query.refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage() {
    if (!hasNextPage) return;
    // A list runs one fetch at a time, so a refetch in progress has to finish first.
    if (isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    days,
    query,
    isAccountEmpty: unfilteredAnalyses?.length === 0 && queueItems.length === 0,
    isRefreshing: isRefreshing && isOnline,
    refreshHistory,
    loadNextPage,
  };
}

export type History = ReturnType<typeof useHistory>;
