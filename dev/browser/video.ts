import { createFile, MP4BoxBuffer } from 'mp4box';

import type { Thumbnails, VideoMetadata } from '@/services/types';

import { fetchBlob } from './blobs';

const THUMBNAIL_HEIGHT_PX = 180;

/** Calls readFrame with a video element that shows the frame at timeSec. */
async function inspectVideo<Result>(
  uri: string,
  timeSec: number,
  readFrame: (video: HTMLVideoElement) => Result,
): Promise<Result> {
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      video.onloadeddata = () => (video.currentTime = timeSec);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`uri=${uri} cannot be decoded`));
      video.preload = 'auto';
      video.src = uri;
    });
    return readFrame(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

/** Phones record HEVC, which many browsers cannot decode, so this reads only the container. */
async function readContainerDurationSec(uri: string): Promise<number> {
  const file = createFile();
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(await (await fetchBlob(uri)).arrayBuffer(), 0));
  const { duration, timescale } = file.getInfo();
  return duration / timescale;
}

export const videoMetadata: VideoMetadata = {
  readDurationSec: (uri) =>
    inspectVideo(uri, 0, (video) => video.duration).catch(() => readContainerDurationSec(uri)),
  readSizeBytes: async (uri) => (await fetchBlob(uri)).size,
};

export const thumbnails: Thumbnails = {
  createThumbnail: (videoUri, timeSec) =>
    inspectVideo(videoUri, timeSec, (video) => {
      const canvas = document.createElement('canvas');
      canvas.height = THUMBNAIL_HEIGHT_PX;
      canvas.width = (THUMBNAIL_HEIGHT_PX * video.videoWidth) / video.videoHeight;
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    }),
};
