import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import type { Remedy } from '@/lib/processing/remedies';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { NextThrowButton } from './NextThrowButton';
import { ResendButton } from './ResendButton';

/** Without item, this phone has nothing to send again, and only another clip can help. */
export function RemedyButton({ remedy, item }: { remedy: Remedy; item: QueueItem | undefined }) {
  const navigation = useNavigation();
  if (!item || remedy === 'newClip')
    return <NextThrowButton label="Try another clip" variant="primary" />;
  if (remedy === 'resend') return <ResendButton item={item} />;
  const params = { analysisId: item.id, editedClip: item.editedClip ?? undefined };
  return <Button label="Edit and resend" onPress={() => navigation.navigate('Setup', params)} />;
}
