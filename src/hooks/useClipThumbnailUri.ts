import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { StoredClip, TrimRange } from '@/lib/clips/types';

import { LOCAL_FILE_QUERY_OPTIONS, useClipUri } from './useClipUri';

/** Returns the URI of the frame in the middle of segment's trimRange, or null until there is one. */
export function useClipThumbnailUri(
  segment: { clip: StoredClip; trimRange: TrimRange } | null,
): string | null {
  const { thumbnails } = useServices();
  const clipUri = useClipUri(segment?.clip);
  const timeSec = segment ? (segment.trimRange.startSec + segment.trimRange.endSec) / 2 : 0;
  const { data } = useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: ['clipThumbnail', clipUri, timeSec],
    queryFn: clipUri ? () => thumbnails.createThumbnail(clipUri, timeSec) : skipToken,
  });
  return data ?? null;
}
