import { useQuery } from '@tanstack/react-query';

import { getProgress } from '@/lib/api/progress';
import type { ThrowEvent } from '@/lib/api/types';
import { queryKeys } from '@/lib/query/queryKeys';

/** `label` is "" for the account holder. */
export function useProgress(event: ThrowEvent, label: string) {
  return useQuery({
    queryKey: queryKeys.progress(event, label),
    queryFn: () => getProgress({ event, label }),
  });
}
