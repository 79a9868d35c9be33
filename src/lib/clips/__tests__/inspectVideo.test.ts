import { inspectVideo } from '../inspectVideo';

function inspectFile({ contentType = 'video/mp4', sizeBytes = 1_000_000, durationSec = 6 }) {
  return inspectVideo({ uri: 'file:///cache/clip', contentType }, 'gallery', {
    readSizeBytes: async () => sizeBytes,
    readDurationSec: async () => durationSec,
  });
}

it.each([
  ['exactly 150 MB', { sizeBytes: 150_000_000 }],
  ['exactly 2 s', { durationSec: 2 }],
  ['45 s, which Trim can shorten', { durationSec: 45 }],
])('accepts a file of %s', async (_name, properties) => {
  expect(await inspectFile(properties)).toEqual({ clip: expect.objectContaining(properties) });
});

it.each([
  ['unsupported_format', { contentType: 'video/webm' }],
  ['video_too_large', { sizeBytes: 150_000_001 }],
  ['video_too_short', { durationSec: 1.99 }],
])('rejects with %s', async (reason, properties) => {
  expect(await inspectFile(properties)).toMatchObject({ rejection: { reason } });
});

it('rejects a file that cannot be decoded', async () => {
  const inspection = await inspectFile({ durationSec: Promise.reject(new Error('no moov atom')) });

  expect(inspection).toEqual({ rejection: { reason: 'video_corrupt' } });
});

it('names a QuickTime file with its extension', async () => {
  const { clip } = await inspectFile({ contentType: 'video/quicktime' });

  expect(clip.fileName).toMatch(/\.mov$/);
});
