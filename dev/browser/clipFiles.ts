import type { ClipFiles } from '@/services/types';

import { fetchBlob } from './blobs';

const CACHE_NAME = 'clips';

/** Keeps the files in the browser's Cache Storage, where they survive a reload. */
export const clipFiles: ClipFiles = {
  async storeFile(sourceUri, fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileName}`, new Response(await fetchBlob(sourceUri)));
  },

  async getFileUri(fileName) {
    const response = await caches.match(`/${fileName}`, { cacheName: CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${fileName}`);
  },

  // Temporary files are object URLs, which end with the page.
  deleteTemporaryFile: async () => {},
  deleteTemporaryFiles: async () => {},
};
