import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ActionSheet } from '@/components/ui';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import type { StoredClip } from '@/lib/clips/types';

/**
 * Decides what happens to clip when its screen closes before it is submitted. A gallery clip has
 * an original, so its copy is deleted; a recording has none, so the user is asked.
 */
export function DraftGuard({ clip }: { clip: StoredClip }) {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const [isAsking, setIsAsking] = useState(false);
  const blockedActionRef = useRef<NavigationAction>(null);

  function leaveScreen() {
    if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
  }

  function discardAndLeave() {
    leaveScreen();
    void queue.discardDraft(clip.fileName);
  }

  usePreventRemove(true, ({ data }) => {
    blockedActionRef.current = data.action;
    const { drafts } = queue.store.getState();
    if (!drafts.some(({ fileName }) => fileName === clip.fileName)) leaveScreen();
    else if (clip.source === 'gallery') discardAndLeave();
    else setIsAsking(true);
  });

  return (
    <ActionSheet
      isVisible={isAsking}
      title="Keep this recording?"
      onClose={() => setIsAsking(false)}
      actions={[
        {
          label: 'Keep for later',
          detail: 'It waits on the Analyse tab',
          icon: 'bookmark',
          onPress: leaveScreen,
        },
        {
          label: 'Discard recording',
          detail: 'There is no copy in your gallery',
          icon: 'trash',
          isDestructive: true,
          onPress: discardAndLeave,
        },
      ]}
    />
  );
}
