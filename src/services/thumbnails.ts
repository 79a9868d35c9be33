import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Thumbnails } from './types';

const JPEG_QUALITY = 0.5;

export const thumbnails: Thumbnails = {
  async createThumbnail(videoUri, timeSec) {
    const time = Math.round(timeSec * 1000);
    return (await getThumbnailAsync(videoUri, { time, quality: JPEG_QUALITY })).uri;
  },
};
