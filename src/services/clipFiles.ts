import { Directory, File, Paths } from 'expo-file-system';

import type { ClipFiles } from './types';

const DIRECTORY_NAME = 'clips';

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

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
