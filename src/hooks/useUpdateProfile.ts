import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateProfile } from '@/lib/api/profile';
import { queryKeys } from '@/lib/query/queryKeys';

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    // Updates run one at a time, so that an earlier response cannot replace a later one.
    scope: { id: 'profile' },
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, profile);
      // The account holder's default hand comes from the profile.
      void queryClient.invalidateQueries({ queryKey: queryKeys.athletes });
    },
  });
}
