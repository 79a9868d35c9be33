import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteIfExists, SHARED_DIRECTORY_NAME } from './clipFiles';
import type { Sharing } from './types';

/**
 * Deletes the previously shared file. The current one must outlive the share sheet, because the
 * receiving app can read it after the sheet closes.
 */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  deleteIfExists(directory);
  directory.create();
  return new File(directory, fileName);
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareTextFile({ fileName, content, mimeType }) {
    const file = prepareSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareRemoteClip({ url, fileName }) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName));
    await shareAsync(file.uri, { mimeType: 'video/mp4' });
  },
};
