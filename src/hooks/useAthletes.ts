import { useQuery } from '@tanstack/react-query';

import { listAthletes } from '@/lib/api/analyses';
import type { Athlete } from '@/lib/api/types';
import { queryKeys } from '@/lib/query/queryKeys';

const NO_ATHLETES: Athlete[] = [];

/** Returns the account holder and then each labelled athlete, or none until they have loaded. */
export function useAthletes(): Athlete[] {
  return useQuery({ queryKey: queryKeys.athletes, queryFn: listAthletes }).data ?? NO_ATHLETES;
}
