import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {
  createAnalysisDetail,
  createAnalysisPage,
  createAnalysisSummary,
} from '@/testing/fixtures';

import { createAccountCache } from '../accountCache';
import { flattenPages } from '../analysisCache';
import { queryKeys } from '../queryKeys';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

function saveCache({ queryClient, persistOptions }) {
  return persistQueryClientSave({ queryClient, ...persistOptions });
}

async function restoreQueryClient(userId) {
  const { queryClient, persistOptions } = createAccountCache(userId);
  await persistQueryClientRestore({ queryClient, ...persistOptions });
  return queryClient;
}

function createCacheWith(queryKey, data) {
  const cache = createAccountCache('user-1');
  cache.queryClient.setQueryData(queryKey, data);
  return cache;
}

it('restores a result for the same account', async () => {
  await saveCache(createCacheWith(queryKeys.analysis('a'), createAnalysisDetail()));

  const queryClient = await restoreQueryClient('user-1');

  expect(queryClient.getQueryData(queryKeys.analysis('a'))).toEqual(createAnalysisDetail());
});

it('restores nothing for another account', async () => {
  await saveCache(createCacheWith(queryKeys.analysis('a'), createAnalysisDetail()));

  const queryClient = await restoreQueryClient('user-2');

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('does not persist poses', async () => {
  await saveCache(createCacheWith(queryKeys.poses('a'), { joints: [], frames: [] }));

  const queryClient = await restoreQueryClient('user-1');

  expect(queryClient.getQueryData(queryKeys.poses('a'))).toBeUndefined();
});

it('keeps the data of a query whose last refetch failed', async () => {
  const queryKey = queryKeys.analysis('a');
  const cache = createCacheWith(queryKey, createAnalysisDetail());
  await cache.queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new Error()),
  });
  await saveCache(cache);

  const queryClient = await restoreQueryClient('user-1');

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    status: 'success',
    data: { score: 7.4 },
  });
});

it('ignores a write that arrives after clearCache', async () => {
  const cache = createCacheWith(queryKeys.analysis('a'), createAnalysisDetail());
  await cache.clearCache();

  await saveCache(cache);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('with 1,000 listed and opened throws', () => {
  beforeEach(async () => {
    const cache = createAccountCache('user-1');
    const analyses = Array.from({ length: 1000 }, (_, index) =>
      createAnalysisSummary({ id: `${index}` }),
    );
    const pages = Array.from({ length: 40 }, (_, index) =>
      createAnalysisPage(analyses.slice(index * 25, (index + 1) * 25), `cursor-${index}`),
    );
    const pageParams = pages.map((page) => page.nextCursor);
    cache.queryClient.setQueryData(
      queryKeys.analysisList({}),
      { pages, pageParams },
      { updatedAt: 1 },
    );
    analyses.forEach((analysis, index) => {
      cache.queryClient.setQueryData(
        queryKeys.analysis(analysis.id),
        createAnalysisDetail(analysis),
        { updatedAt: 2 + index },
      );
    });
    await saveCache(cache);
  });

  it("stays under Android's limit for one value", async () => {
    const json = await AsyncStorage.getItem('queryCache:user-1');

    expect(new TextEncoder().encode(json).length).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });

  it("keeps History's first four pages although they are the oldest data", async () => {
    const queryClient = await restoreQueryClient('user-1');

    expect(flattenPages(queryClient.getQueryData(queryKeys.analysisList({})))).toHaveLength(100);
  });

  it('drops the least recently loaded results', async () => {
    const queryClient = await restoreQueryClient('user-1');

    expect(queryClient.getQueryData(queryKeys.analysis('999'))).toBeDefined();
    expect(queryClient.getQueryData(queryKeys.analysis('0'))).toBeUndefined();
  });
});
