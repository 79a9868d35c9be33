import { Image } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';

import type { AnalysisResult } from '@/lib/api/types';
import { createImageSource } from '@/utils/imageSource';

/** Image.prefetch takes no cache key, so the image is loaded and then released from memory. */
async function cacheImage(signedUrl: string): Promise<void> {
  const image = await Image.loadAsync(createImageSource(signedUrl));
  image.release();
}

/** Store the key frames in the disk cache, so that a collapsed fix or phase also opens offline. */
export function useKeyFramePrefetch({ fixes, phases }: AnalysisResult, isEnabled: boolean): void {
  const cacheKeyFrames = useEffectEvent(() => {
    const urls = new Set([...fixes, ...phases].flatMap(({ keyFrame }) => keyFrame?.imageUrl ?? []));
    void Promise.allSettled([...urls].map(cacheImage));
  });

  useEffect(() => {
    if (isEnabled) cacheKeyFrames();
  }, [isEnabled]);
}
