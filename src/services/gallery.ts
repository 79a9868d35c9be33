import * as ImagePicker from 'expo-image-picker';

import { inferContentType } from './contentType';
import type { Gallery, VideoFile } from './types';

function getPickedVideo(result: ImagePicker.ImagePickerResult): VideoFile | null {
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  // Android names every copy .mp4, so mimeType takes precedence over the extension.
  return { uri: asset.uri, contentType: asset.mimeType ?? inferContentType(asset.uri) };
}

export const gallery: Gallery = {
  requestPermission: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,

  async pickVideo() {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['videos'],
      shouldDownloadFromNetwork: true,
    });
    return getPickedVideo(result);
  },

  async getPendingVideo() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getPickedVideo(result) : null;
  },
};
