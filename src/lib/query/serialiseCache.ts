import { hashKey, partialMatchKey, type DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { trimPages, type AnalysisPages } from './analysisCache';
import { queryKeys } from './queryKeys';

/** Android cannot read back an AsyncStorage value of more than about 2 MB. */
const MAX_CACHE_LENGTH = 1_400_000;

/** The profile is stored with the session. Poses and comparisons are too large or too many. */
const PERSISTED_QUERY_KEYS = [
  queryKeys.athletes,
  queryKeys.analysisLists,
  queryKeys.analyses,
  queryKeys.allProgress,
];

const ESSENTIAL_QUERY_HASHES = [hashKey(queryKeys.athletes), hashKey(queryKeys.analysisList({}))];

type DehydratedQuery = DehydratedState['queries'][number];

/** Unlike the library's default, this keeps a query whose last refetch failed. */
export function shouldPersistQuery({
  queryKey,
  state,
}: Pick<DehydratedQuery, 'queryKey' | 'state'>): boolean {
  return (
    state.data !== undefined && PERSISTED_QUERY_KEYS.some((key) => partialMatchKey(queryKey, key))
  );
}

/** Serialises the essential queries, then the most recent ones that fit MAX_CACHE_LENGTH. */
export function serialiseCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of client.clientState.queries.map(trimQuery).sort(comparePriority)) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    queries.push(query);
    remainingLength -= queryLength;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Drops a query's last error, and a list's later pages. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const data = partialMatchKey(query.queryKey, queryKeys.analysisLists)
    ? trimPages(query.state.data as AnalysisPages)
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function comparePriority(first: DehydratedQuery, second: DehydratedQuery): number {
  const getRank = (query: DehydratedQuery) =>
    ESSENTIAL_QUERY_HASHES.includes(query.queryHash) ? 0 : 1;
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}
