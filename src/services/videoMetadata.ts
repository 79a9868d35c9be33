import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import type { VideoMetadata } from './types';

const LOAD_TIMEOUT_MS = 15_000;

export const videoMetadata: VideoMetadata = {
  async readDurationSec(uri) {
    const player = createVideoPlayer(null);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<number>((resolve, reject) => {
        timeoutId = setTimeout(
          () => reject(new Error(`uri=${uri} did not load within ${LOAD_TIMEOUT_MS} ms`)),
          LOAD_TIMEOUT_MS,
        );
        player.addListener('statusChange', ({ status, error }) => {
          if (status === 'readyToPlay') {
            resolve(player.duration);
          } else if (status === 'error') {
            reject(new Error(`uri=${uri} cannot be decoded: ${error?.message}`));
          }
        });
        player.replaceAsync(uri).catch(reject);
      });
    } finally {
      clearTimeout(timeoutId);
      player.release();
    }
  },

  readSizeBytes: async (uri) => new File(uri).size,
};
