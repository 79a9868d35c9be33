import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { Dialog, ErrorBanner, IconButton } from '@/components/ui';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { removeAnalysis } from '@/lib/query/analysisCache';

/** Deletes a throw that has no result, after asking. */
export function DeleteThrowButton({ analysisId }: { analysisId: string }) {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => queue.discardThrow(analysisId),
    onSuccess: () => {
      navigation.goBack();
      removeAnalysis(queryClient, analysisId);
    },
  });

  return (
    <>
      <IconButton icon="trash-outline" label="Delete throw" onPress={() => setIsConfirming(true)} />
      <Dialog
        isVisible={isConfirming}
        title="Delete this throw?"
        message="Its clip leaves Sectorline for good. Videos in your gallery aren't touched."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        isConfirming={isPending}
        onConfirm={mutate}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={error} />
      </Dialog>
    </>
  );
}
