import type { QueueErrorCode } from '@/lib/uploadQueue/types';

/** What can turn a failed throw into a result. */
export type Remedy = 'resend' | 'edit' | 'newClip';

const REMEDIES: Partial<Record<QueueErrorCode, Remedy>> = {
  upload_missing: 'resend',
  invalid_request: 'edit',
  video_too_short: 'edit',
  video_too_long: 'edit',
  trim_out_of_range: 'edit',
  not_found: 'newClip',
  file_missing: 'newClip',
  unsupported_format: 'newClip',
  video_corrupt: 'newClip',
  video_too_large: 'newClip',
  resolution_too_high: 'newClip',
  frame_rate_too_high: 'newClip',
};

export function getRemedy(errorCode: QueueErrorCode): Remedy {
  return REMEDIES[errorCode] ?? 'resend';
}

/** Whether the same upload can succeed, because the failure was the server's. */
export function isRetryable(errorCode: QueueErrorCode): boolean {
  return !(errorCode in REMEDIES);
}
