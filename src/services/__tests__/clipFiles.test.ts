import { File, Paths } from 'expo-file-system';

import { clipFiles } from '../clipFiles';

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

it('moves a file from the cache to the documents directory', async () => {
  const sourceFile = createCacheFile('recorded.mp4');

  await clipFiles.storeFile(sourceFile.uri, 'moved.mp4');

  expect(await clipFiles.getFileUri('moved.mp4')).toBe(`${Paths.document.uri}clips/moved.mp4`);
  expect(sourceFile.exists).toBe(false);
});

it('has no URI for a deleted file', async () => {
  await clipFiles.storeFile(createCacheFile('recorded.mp4').uri, 'deleted.mp4');

  await clipFiles.deleteFile('deleted.mp4');

  expect(await clipFiles.getFileUri('deleted.mp4')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(clipFiles.deleteFile('missing.mp4')).resolves.toBeUndefined();
});

it('deletes one temporary file by its URI', async () => {
  const file = createCacheFile('rejected.mp4');

  await clipFiles.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

it.each(['Camera/1.mov', 'ImagePicker/1.mp4', 'VideoThumbnails/1.jpg', 'shared/1.csv'])(
  'deletes the temporary file %s',
  async (path) => {
    const file = createCacheFile(path);

    await clipFiles.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);
