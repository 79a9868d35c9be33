import { inferContentType } from '@/services/contentType';
import type { Gallery, VideoFile } from '@/services/types';

import { readSwitch } from './controls';

function openFileChooser(): Promise<VideoFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'video/*',
      hidden: true,
    });
    const closeChooser = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              contentType: file.type || inferContentType(file.name),
            }
          : null,
      );
    };
    input.addEventListener('change', closeChooser);
    input.addEventListener('cancel', closeChooser);
    document.body.append(input);
    input.click();
  });
}

export const gallery: Gallery = {
  requestPermission: async () => readSwitch('gallery') !== 'denied',

  pickVideo() {
    switch (readSwitch('gallery')) {
      case 'importing':
        return new Promise(() => {});
      case 'failing':
        return Promise.reject(new Error('dev.gallery=failing'));
      default:
        return openFileChooser();
    }
  },

  getPendingVideo: async () => null,
};
