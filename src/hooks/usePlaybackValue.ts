import { useSyncExternalStore } from 'react';

import type { PlaybackController, PlaybackState } from '@/lib/playback/PlaybackController';

/** Subscribe to one field of the playback state. A change to another causes no render. */
export function usePlaybackValue<Key extends keyof PlaybackState>(
  controller: PlaybackController,
  key: Key,
): PlaybackState[Key] {
  return useSyncExternalStore(controller.subscribe, () => controller.getState()[key]);
}
