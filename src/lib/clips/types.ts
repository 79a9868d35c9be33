export type CaptureSource = 'camera' | 'gallery';

/** A video in the documents directory. */
export interface StoredClip {
  fileName: string;
  source: CaptureSource;
  contentType: string;
  sizeBytes: number;
  durationSec: number;
  createdAt: string;
}

export interface TrimRange {
  startSec: number;
  endSec: number;
}

export type RotationDeg = 0 | 90 | 180 | 270;

/** A clip with the edits that the server applies after the upload. */
export interface EditedClip {
  clip: StoredClip;
  trimRange: TrimRange;
  rotationDeg: RotationDeg;
}

/** Why no trim range can make a video acceptable. */
export type ClipRejection =
  | { reason: 'unsupported_format' }
  | { reason: 'video_corrupt' }
  | { reason: 'video_too_large'; sizeBytes: number }
  | { reason: 'video_too_short'; durationSec: number };

export type ClipInspection = { clip: StoredClip } | { rejection: ClipRejection };
