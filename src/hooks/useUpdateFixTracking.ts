import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { getErrorWording } from '@/lib/api/errorWording';
import { updateFixTracking } from '@/lib/api/progress';
import type { FixTrackingUpdate, TrackingStatus } from '@/lib/api/types';
import { queryKeys } from '@/lib/query/queryKeys';

/** The mutation stays pending until the screens that show the fix hold its new status. */
export function useUpdateFixTracking(fix: Omit<FixTrackingUpdate, 'status'>) {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (status: TrackingStatus) => updateFixTracking({ ...fix, status }),
    onSuccess: () => {
      haptics.playFeedback('success');
      return Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.analyses }),
        queryClient.invalidateQueries({ queryKey: queryKeys.allProgress }),
      ]);
    },
    onError: (error) => showToast(`Not saved. ${getErrorWording(error).message}`, 'error'),
  });
}
