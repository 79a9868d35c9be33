import { randomUUID } from 'expo-crypto';

import { INPUT_LIMITS } from '@/lib/api/limits';
import { getVideoExtension } from '@/services/contentType';
import type { VideoFile, VideoMetadata } from '@/services/types';

import type { ClipInspection, CaptureSource } from './types';

/** Checks video against the limits that trimming cannot satisfy, and describes it if it passes. */
export async function inspectVideo(
  { uri, contentType }: VideoFile,
  source: CaptureSource,
  videoMetadata: VideoMetadata,
): Promise<ClipInspection> {
  if (!INPUT_LIMITS.videoContentTypes.some((acceptedType) => acceptedType === contentType)) {
    return { rejection: { reason: 'unsupported_format' } };
  }
  const sizeBytes = await videoMetadata.readSizeBytes(uri);
  if (sizeBytes > INPUT_LIMITS.maxVideoSizeBytes) {
    return { rejection: { reason: 'video_too_large', sizeBytes } };
  }
  const durationSec = await videoMetadata.readDurationSec(uri).catch(() => NaN);
  if (!Number.isFinite(durationSec)) {
    return { rejection: { reason: 'video_corrupt' } };
  }
  if (durationSec < INPUT_LIMITS.clipDurationSec.minimum) {
    return { rejection: { reason: 'video_too_short', durationSec } };
  }
  const fileName = `${randomUUID()}.${getVideoExtension(contentType)}`;
  const createdAt = new Date().toISOString();
  return { clip: { fileName, source, contentType, sizeBytes, durationSec, createdAt } };
}
