import { getUneditedClip, shortenTrimRange } from '@/lib/clips/trimRange';
import type { UploadQueue } from '@/lib/uploadQueue/UploadQueue';
import type { VideoFile } from '@/services/types';

import type { PracticeSettings } from './types';

/** Queues the whole recording; the engine finds the throw in it. Resolves to null if it is unusable. */
export async function submitPracticeVideo(
  queue: UploadQueue,
  details: PracticeSettings['details'],
  video: VideoFile,
): Promise<string | null> {
  const inspection = await queue.importVideo(video, 'camera');
  if ('rejection' in inspection) return null;
  const editedClip = getUneditedClip(inspection.clip);
  return queue.submitThrow({
    details: { ...details, thrownAt: new Date().toISOString() },
    // A recorder can overrun its maximum duration by a few frames.
    editedClip: { ...editedClip, trimRange: shortenTrimRange(editedClip.trimRange) },
  });
}
