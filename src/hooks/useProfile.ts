import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/AuthContext';
import { getProfile } from '@/lib/api/profile';
import type { Profile } from '@/lib/api/types';
import { queryKeys } from '@/lib/query/queryKeys';

/** Returns the latest known profile. It starts from the stored one, so it never waits. */
export function useProfile(): Profile {
  const { initialProfile } = useSession();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: getProfile,
    initialData: initialProfile,
    initialDataUpdatedAt: 0,
  }).data;
}
