import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import type { VideoMetadata } from './types';

const LOAD_TIMEOUT_SEC = 15;

export const videoMetadata: VideoMetadata = {
  async readDurationSec(uri) {
    // On iOS a null source starts a task that can cancel the replaceAsync call that follows it.
    const player = createVideoPlayer(uri);
    let intervalId: ReturnType<typeof setInterval> | undefined;
    try {
      return await new Promise<number>((resolve, reject) => {
        // Ticks are counted, because a single timeout would expire while the app is suspended.
        let elapsedSec = 0;
        intervalId = setInterval(() => {
          elapsedSec += 1;
          if (elapsedSec === LOAD_TIMEOUT_SEC)
            reject(new Error(`uri=${uri} did not load within ${LOAD_TIMEOUT_SEC} s`));
        }, 1000);
        player.addListener('statusChange', ({ status, error }) => {
          // iOS can report readyToPlay before the player has its item.
          if (status === 'readyToPlay' && player.duration > 0) {
            resolve(player.duration);
          } else if (status === 'error') {
            reject(new Error(`uri=${uri} cannot be decoded: ${error?.message}`));
          }
        });
      });
    } finally {
      clearInterval(intervalId);
      player.release();
    }
  },

  readSizeBytes: async (uri) => new File(uri).size,
};
