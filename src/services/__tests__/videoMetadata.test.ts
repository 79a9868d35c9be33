import { File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import { videoMetadata } from '../videoMetadata';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.useFakeTimers();

function mockPlayer(statusEvent: object) {
  const player = {
    duration: 6.2,
    release: jest.fn(),
    addListener: jest.fn(),
    replaceAsync: async () => player.addListener.mock.calls[0][1](statusEvent),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player);
  return player;
}

it('reads the duration once the player is ready, and releases the player', async () => {
  const player = mockPlayer({ status: 'readyToPlay' });

  expect(await videoMetadata.readDurationSec('file:///1.mp4')).toBe(6.2);
  expect(player.release).toHaveBeenCalled();
});

it('rejects when the player reports an error', async () => {
  mockPlayer({ status: 'error', error: { message: 'no moov atom' } });

  await expect(videoMetadata.readDurationSec('file:///1.mp4')).rejects.toThrow('no moov atom');
});

it('rejects when the player never loads', async () => {
  mockPlayer({ status: 'loading' });
  const duration = videoMetadata.readDurationSec('file:///1.mp4');

  jest.advanceTimersByTime(15_000);

  await expect(duration).rejects.toThrow('did not load');
});

it('reads the size from the file', async () => {
  const file = new File(Paths.cache, 'clip.mp4');
  file.write('12345');

  expect(await videoMetadata.readSizeBytes(file.uri)).toBe(5);
});
