import { File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import { videoMetadata } from '../videoMetadata';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.useFakeTimers();

afterEach(() => jest.clearAllTimers());

describe('readDurationSec', () => {
  let player;
  let durationPromise: Promise<number>;

  beforeEach(() => {
    player = { duration: 0, release: jest.fn(), addListener: jest.fn() };
    jest.mocked(createVideoPlayer).mockReturnValue(player);
    durationPromise = videoMetadata.readDurationSec('file:///1.mp4');
  });

  function emitStatus(statusEvent: object, durationSec = 0) {
    player.duration = durationSec;
    player.addListener.mock.calls[0][1](statusEvent);
  }

  it('creates the player with its source', () => {
    expect(createVideoPlayer).toHaveBeenCalledWith('file:///1.mp4');
  });

  it('resolves once the player is ready and has a duration', async () => {
    emitStatus({ status: 'readyToPlay' }, 0);
    emitStatus({ status: 'readyToPlay' }, 6.2);

    expect(await durationPromise).toBe(6.2);
  });

  it('releases the player', async () => {
    emitStatus({ status: 'readyToPlay' }, 6.2);
    await durationPromise;

    expect(player.release).toHaveBeenCalled();
  });

  it('rejects when the player reports an error', async () => {
    emitStatus({ status: 'error', error: { message: 'no moov atom' } });

    await expect(durationPromise).rejects.toThrow('no moov atom');
  });

  it('rejects when the player never loads', async () => {
    jest.advanceTimersByTime(15_000);

    await expect(durationPromise).rejects.toThrow('did not load');
  });
});

it('reads the size from the file', async () => {
  const file = new File(Paths.cache, 'clip.mp4');
  file.write('12345');

  expect(await videoMetadata.readSizeBytes(file.uri)).toBe(5);
});
