import { useSyncExternalStore } from 'react';

import { useUploadQueue } from '@/contexts/UploadQueueContext';
import type { QueueState } from '@/lib/uploadQueue/types';

export function useQueueState(): QueueState {
  const { store } = useUploadQueue();
  return useSyncExternalStore(store.subscribe, store.getState);
}
