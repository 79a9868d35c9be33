import { useNavigation } from '@react-navigation/native';

import { useClipThumbnailUri } from '@/hooks/useClipThumbnailUri';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { describeQueueItem } from '@/lib/uploadQueue/itemWording';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { describeThrow } from './describeThrow';
import { ThrowRow } from './ThrowRow';

interface QueueItemRowProps {
  item: QueueItem;
  /** Shows the day before the time, for a list without day headings. */
  hasDay?: boolean;
}

export function QueueItemRow({ item, hasDay = false }: QueueItemRowProps) {
  const navigation = useNavigation();
  const { units } = useProfile();
  const isOnline = useIsOnline();
  const thumbnailUri = useClipThumbnailUri(item.editedClip);
  const { status } = item.state;
  return (
    <ThrowRow
      {...describeThrow(item.details, units, hasDay)}
      statusText={describeQueueItem(item, isOnline)}
      outcome={status === 'failed' || status === 'cancelled' ? status : 'pending'}
      thumbnail={thumbnailUri ? { uri: thumbnailUri } : null}
      onPress={() => navigation.navigate('Processing', { analysisId: item.id })}
    />
  );
}
