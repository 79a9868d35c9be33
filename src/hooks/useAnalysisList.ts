import { useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages, getAnalysisListQueryOptions } from '@/lib/query/analysisCache';
import type { AnalysisFilter } from '@/lib/query/queryKeys';

/** Loads analyses page by page, newest first. `data` holds the items of every loaded page. */
export function useAnalysisList(filter: AnalysisFilter = {}) {
  return useInfiniteQuery({ ...getAnalysisListQueryOptions(filter), select: flattenPages });
}
