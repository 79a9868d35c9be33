import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/contexts/ToastContext';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import type { Submission } from '@/lib/uploadQueue/UploadQueue';

/** Queues a throw, then leaves its Processing screen as the only one above the tabs. */
export function useSubmitThrow(
  onQueued?: () => void,
): UseMutationResult<string, Error, Submission> {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const showToast = useToast();

  return useMutation({
    mutationFn: (submission: Submission) => queue.submitThrow(submission),
    onSuccess: (analysisId) => {
      onQueued?.();
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name: 'Processing', params: { analysisId } }],
        }),
      );
    },
    onError: () => showToast("Couldn't save the throw. Free up some space and try again.", 'error'),
  });
}
