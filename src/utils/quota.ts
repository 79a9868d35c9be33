import { isFuture, startOfTomorrow } from 'date-fns';

import type { Quota } from '@/lib/api/types';

/** Returns today's quota. Offline, the cached one can belong to a day that has ended. */
export function getCurrentQuota(quota: Quota): Quota {
  if (isFuture(quota.resetsAt)) return quota;
  return { ...quota, usedCount: 0, resetsAt: startOfTomorrow().toISOString() };
}
