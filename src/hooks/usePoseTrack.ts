import { useQuery } from '@tanstack/react-query';

import { getPoseTrack } from '@/lib/api/analyses';
import { queryKeys } from '@/lib/query/queryKeys';

export function usePoseTrack(analysisId: string) {
  return useQuery({
    queryKey: queryKeys.poses(analysisId),
    queryFn: () => getPoseTrack(analysisId),
    staleTime: Infinity,
  });
}
