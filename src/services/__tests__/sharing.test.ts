import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'throws.csv', content: 'score\n7.4', mimeType: 'text/csv' };
const REMOTE_CLIP = { url: 'http://media.test/clip.mp4', fileName: 'discus.mp4' };

const getFirstSharedFile = () => new File(jest.mocked(shareAsync).mock.calls[0][0]);

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Discus: 7.4');

  expect(share).toHaveBeenCalledWith({ message: 'Discus: 7.4' });
});

it('shares a text file under its name', async () => {
  await sharing.shareTextFile(CSV_FILE);

  expect(getFirstSharedFile().name).toBe('throws.csv');
  expect(await getFirstSharedFile().text()).toBe('score\n7.4');
});

it('deletes the previously shared file', async () => {
  await sharing.shareTextFile(CSV_FILE);

  await sharing.shareTextFile({ ...CSV_FILE, fileName: 'second.csv' });

  expect(getFirstSharedFile().exists).toBe(false);
});

it('shares a remote clip as a local file, which Android requires', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination) => destination);

  await sharing.shareRemoteClip(REMOTE_CLIP);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*discus\.mp4$/), {
    mimeType: 'video/mp4',
  });
});

it('rejects when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 403'));

  await expect(sharing.shareRemoteClip(REMOTE_CLIP)).rejects.toThrow('status 403');
});
