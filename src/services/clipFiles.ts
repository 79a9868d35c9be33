import { Directory, File, Paths } from 'expo-file-system';

import type { ClipFiles } from './types';

const DIRECTORY_NAME = 'clips';
export const SHARED_DIRECTORY_NAME = 'shared';
/** The first three belong to expo-camera, expo-image-picker and expo-video-thumbnails. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'VideoThumbnails', SHARED_DIRECTORY_NAME];

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const clipFiles: ClipFiles = {
  async storeFile(sourceUri, fileName) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
  },

  async getFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  deleteFile: async (fileName) => deleteIfExists(getFile(fileName)),

  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  async deleteTemporaryFiles() {
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },
};
