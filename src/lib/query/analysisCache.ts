import {
  hashKey,
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { getAnalysis, isAnalysisPending, listAnalyses } from '@/lib/api/analyses';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { AnalysisDetail, AnalysisPage, AnalysisSummary } from '@/lib/api/types';

import { queryKeys, type AnalysisFilter } from './queryKeys';

export const POLL_INTERVAL_MS = 3000;
const RETAINED_PAGE_COUNT = 4;

/** The queries whose data the server computes from the account's analyses. */
const DERIVED_QUERY_KEYS = [
  queryKeys.analysisLists,
  queryKeys.profile,
  queryKeys.athletes,
  queryKeys.allProgress,
  queryKeys.comparisons,
];

export type AnalysisPages = InfiniteData<AnalysisPage, string | undefined>;

export function flattenPages(data: InfiniteData<AnalysisPage> | undefined): AnalysisSummary[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Keeps the first pages of a list: those that are worth storing for use offline. */
export function trimPages({ pages, pageParams }: AnalysisPages): AnalysisPages {
  return {
    pages: pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}

export function getAnalysisListQueryOptions(filter: AnalysisFilter) {
  return infiniteQueryOptions({
    queryKey: queryKeys.analysisList(filter),
    queryFn: ({ pageParam }) => listAnalyses({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getAnalysisQueryOptions(analysisId: string) {
  return queryOptions({
    queryKey: queryKeys.analysis(analysisId),
    queryFn: ({ client }) => fetchAnalysis(client, analysisId),
    refetchInterval: ({ state: { data, error } }) =>
      data && isAnalysisPending(data) && !hasErrorCode(error, 'not_found')
        ? POLL_INTERVAL_MS
        : false,
  });
}

/** Fetches an analysis and, if it was pending, passes its new status on to the other queries. */
async function fetchAnalysis(
  queryClient: QueryClient,
  analysisId: string,
): Promise<AnalysisDetail> {
  const analysis = await getAnalysis(analysisId);
  if (getPendingAnalysisIds(queryClient).includes(analysisId)) {
    updateListItem(queryClient, analysis);
    if (!isAnalysisPending(analysis)) invalidateDerivedQueries(queryClient);
  }
  return analysis;
}

/** Caches an analysis that was just created or retried. */
export function storeAnalysis(queryClient: QueryClient, analysis: AnalysisDetail): void {
  queryClient.setQueryData(queryKeys.analysis(analysis.id), analysis);
  updateListItem(queryClient, analysis);
  invalidateDerivedQueries(queryClient);
}

/** Caches an analysis that was just edited. */
export function storeEditedAnalysis(queryClient: QueryClient, analysis: AnalysisDetail): void {
  invalidateResults(queryClient);
  storeAnalysis(queryClient, analysis);
}

/** Drops an analysis that was just deleted. */
export function removeAnalysis(queryClient: QueryClient, analysisId: string): void {
  queryClient.removeQueries({ queryKey: queryKeys.analysis(analysisId) });
  updateLists(queryClient, (items) => items.filter((item) => item.id !== analysisId));
  invalidateResults(queryClient);
  invalidateDerivedQueries(queryClient);
}

/** Returns the sorted ids of the analyses that any cached list or detail shows as pending. */
export function getPendingAnalysisIds(queryClient: QueryClient): string[] {
  const summaries = queryClient
    .getQueriesData<AnalysisPages>({ queryKey: queryKeys.analysisLists })
    .flatMap(([, pages]) => flattenPages(pages));
  const details = queryClient
    .getQueriesData<AnalysisDetail>({ queryKey: queryKeys.analyses })
    .flatMap(([, detail]) => detail ?? []);
  const pendingIds = new Set(
    [...summaries, ...details].filter(isAnalysisPending).map(({ id }) => id),
  );
  return [...pendingIds]
    .filter(
      (id) => !hasErrorCode(queryClient.getQueryState(queryKeys.analysis(id))?.error, 'not_found'),
    )
    .sort();
}

function updateListItem(queryClient: QueryClient, { result, ...summary }: AnalysisDetail): void {
  updateLists(queryClient, (items) =>
    items.map((item) => (item.id === summary.id ? summary : item)),
  );
}

function updateLists(
  queryClient: QueryClient,
  updateItems: (items: AnalysisSummary[]) => AnalysisSummary[],
): void {
  queryClient.setQueriesData<AnalysisPages>(
    { queryKey: queryKeys.analysisLists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** A result's score change depends on other throws, and a re-analysis shares its throw's details. */
function invalidateResults(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.analyses, refetchType: 'none' });
}

function invalidateDerivedQueries(queryClient: QueryClient): void {
  // An inactive filtered list is not refetched, so offline it would hide the newer throws.
  queryClient.removeQueries({
    queryKey: queryKeys.analysisLists,
    type: 'inactive',
    predicate: ({ queryHash }) => queryHash !== hashKey(queryKeys.analysisList({})),
  });
  for (const queryKey of DERIVED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
}
