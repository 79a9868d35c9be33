import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { StoredClip } from '@/lib/clips/types';

/** Options for a query that reads a file on the phone, which never changes. */
export const LOCAL_FILE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 60_000,
  retry: false,
} as const;

/** Returns undefined while loading, and null if the file is missing. */
export function useClipUri(clip: StoredClip | undefined): string | null | undefined {
  const { clipFiles } = useServices();
  return useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: ['clipUri', clip?.fileName],
    queryFn: clip ? () => clipFiles.getFileUri(clip.fileName) : skipToken,
  }).data;
}
