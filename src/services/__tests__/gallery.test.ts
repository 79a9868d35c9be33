import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { gallery } from '../gallery';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

function pickAssets(assets) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: !assets, assets });
  return gallery.pickVideo();
}

it('offers only videos, including those in iCloud', async () => {
  await pickAssets(null);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
  });
});

it('resolves to null when the picker is closed', async () => {
  expect(await pickAssets(null)).toBeNull();
});

it("prefers mimeType to the extension of Android's copy", async () => {
  const video = await pickAssets([{ uri: 'file:///cache/1.mp4', mimeType: 'video/webm' }]);

  expect(video.contentType).toBe('video/webm');
});

it('infers a missing mimeType from an upper-case extension', async () => {
  const video = await pickAssets([{ uri: 'file:///cache/IMG_1.MOV' }]);

  expect(video.contentType).toBe('video/quicktime');
});

it.each([
  [{ assets: [{ uri: 'file:///1.mp4' }] }, { uri: 'file:///1.mp4', contentType: 'video/mp4' }],
  [{ code: 'ERR_FAILED', message: 'failed' }, null],
  [null, null],
])('maps the pending result %j to %j', async (result, expected) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await gallery.getPendingVideo()).toEqual(expected);
});
