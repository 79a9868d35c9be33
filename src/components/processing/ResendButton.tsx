import { Button } from '@/components/ui';
import { useSubmitThrow } from '@/hooks/useSubmitThrow';
import type { QueueItem } from '@/lib/uploadQueue/types';

export function ResendButton({ item }: { item: QueueItem }) {
  const { mutate, isPending } = useSubmitThrow();
  const { id, videoId, details, editedClip } = item;
  const uploadedVideoId = editedClip ? undefined : videoId;
  return (
    <Button
      label="Send again"
      isLoading={isPending}
      onPress={() => mutate({ details, editedClip, uploadedVideoId, replacedId: id })}
    />
  );
}
