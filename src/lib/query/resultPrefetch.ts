import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import type { AnalysisDetail } from '@/lib/api/types';
import { createImageSource } from '@/utils/imageSource';

import { getAnalysisQueryOptions } from './analysisCache';
import { queryKeys } from './queryKeys';

/** Caches the text of every result in `analysisIds`, then their images one result at a time. */
export async function prefetchResults(
  queryClient: QueryClient,
  analysisIds: string[],
  signal: AbortSignal,
): Promise<void> {
  await Promise.all(
    analysisIds.map((analysisId) =>
      queryClient.prefetchQuery({ ...getAnalysisQueryOptions(analysisId), staleTime: Infinity }),
    ),
  );
  for (const analysisId of analysisIds) {
    if (signal.aborted) return;
    await prefetchResultImages(queryClient, analysisId);
  }
}

/** Stores a cached result's images in the disk cache. As a query, it succeeds once a launch. */
export async function prefetchResultImages(
  queryClient: QueryClient,
  analysisId: string,
): Promise<void> {
  const analysisOptions = getAnalysisQueryOptions(analysisId);
  const cachedAnalysis = queryClient.getQueryData(analysisOptions.queryKey);
  if (!cachedAnalysis?.result) return;

  await queryClient.prefetchQuery({
    queryKey: queryKeys.resultImages(analysisId),
    staleTime: Infinity,
    queryFn: async () => {
      try {
        await cacheImages(cachedAnalysis);
      } catch {
        // The signed URLs in cachedAnalysis may have expired.
        await cacheImages(await queryClient.fetchQuery({ ...analysisOptions, staleTime: 0 }));
      }
      return null;
    },
  });
}

async function cacheImages({ thumbnailUrl, result }: AnalysisDetail): Promise<void> {
  const keyFrameUrls = result
    ? [...result.fixes, ...result.phases].map(({ keyFrame }) => keyFrame?.imageUrl)
    : [];
  for (const signedUrl of new Set([thumbnailUrl, ...keyFrameUrls])) {
    if (signedUrl) await cacheImage(signedUrl);
  }
}

/** Image.prefetch takes no cache key, so the image is loaded and then released from memory. */
async function cacheImage(signedUrl: string): Promise<void> {
  const source = createImageSource(signedUrl);
  if (await Image.getCachePathAsync(source.cacheKey)) return;
  const image = await Image.loadAsync(source);
  image.release();
}
