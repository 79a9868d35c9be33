import { formatResetTime } from '@/utils/dates';
import { formatCount } from '@/utils/labels';

import { ApiError, type ApiErrorCode } from './ApiError';
import { INPUT_LIMITS } from './limits';

export interface ErrorWording {
  /** Short enough for a list row. */
  title: string;
  /** The cause and the next step. It also reads well without the title. */
  message: string;
}

const { minimum: MIN_CLIP_SEC, maximum: MAX_CLIP_SEC } = INPUT_LIMITS.clipDurationSec;
const MAX_VIDEO_SIZE_MB = INPUT_LIMITS.maxVideoSizeBytes / 1_000_000;

export const ERROR_WORDING: Record<ApiErrorCode, ErrorWording> = {
  network_error: {
    title: 'No connection',
    message: "We couldn't reach Sectorline. Check your signal and try again.",
  },
  invalid_request: {
    title: 'Details not accepted',
    message: "Some of those details weren't accepted. Check them and try again.",
  },
  unauthorised: {
    title: 'Your sign-in has expired',
    message: 'Sign in again. Your throws and any waiting clips are safe.',
  },
  account_deleted: {
    title: 'Account deleted',
    message:
      'This account has been deleted. It can take up to 30 days before you can sign up with this address again.',
  },
  not_found: {
    title: 'Throw not found',
    message: "We couldn't find that throw. It may have been deleted.",
  },
  conflict: {
    title: 'This throw has changed',
    message: 'This throw changed while you had it open. Open it again from History.',
  },
  rate_limited: {
    title: 'Too many tries',
    message: "That's too many tries for now. Wait a little and try again.",
  },
  service_unavailable: {
    title: 'Service unavailable',
    message: "Sectorline isn't answering just now. Try again in a moment.",
  },
  internal_error: {
    title: 'Something went wrong',
    message: 'The problem is at our end. Try again in a moment.',
  },
  wrong_code: {
    title: 'Wrong code',
    message: "That code isn't right. Use the latest one.",
  },
  code_expired: { title: 'Code expired', message: 'That code has expired. Ask for a new one.' },
  too_many_attempts: {
    title: 'Too many attempts',
    message: 'Too many wrong attempts. Ask for a new code.',
  },
  quota_exceeded: {
    title: 'Daily limit reached',
    message: "You've used all of today's analyses.",
  },
  retry_limit_reached: {
    title: 'No retries left',
    message: "We couldn't analyse this clip after three retries. Try another one.",
  },
  upload_missing: {
    title: "Upload didn't arrive",
    message: "The clip didn't reach us. Send it again.",
  },
  unsupported_format: {
    title: 'Wrong file type',
    message: "This file isn't an MP4 or MOV video. Choose another, or record the throw in the app.",
  },
  video_corrupt: {
    title: 'Video is damaged',
    message: "This video is damaged or incomplete, so we couldn't read it. Choose another copy.",
  },
  video_too_large: {
    title: 'Video is too large',
    message: `Videos can be up to ${MAX_VIDEO_SIZE_MB} MB. Shorten it in your phone's gallery, then choose it again.`,
  },
  video_too_short: {
    title: 'Clip is too short',
    message: `A clip needs at least ${MIN_CLIP_SEC} seconds. Keep the start and the finish of the throw.`,
  },
  video_too_long: {
    title: 'Clip is too long',
    message: `A clip can be up to ${MAX_CLIP_SEC} seconds. Trim it to one throw.`,
  },
  trim_out_of_range: {
    title: 'Check the trim',
    message: 'The part you chose runs past the end of the video. Trim it again.',
  },
  resolution_too_high: {
    title: 'Resolution too high',
    message: "This video's picture is larger than we can read. Film at 4K or lower.",
  },
  frame_rate_too_high: {
    title: 'Frame rate too high',
    message: 'This video has more frames a second than we can read. Film at 240 or fewer.',
  },
  no_throw_detected: {
    title: 'No throw detected',
    message: "We couldn't find a throw in this clip. Film side-on with the whole body in frame.",
  },
  bad_response: {
    title: "Analysis didn't finish",
    message: "The analysis came back incomplete, so we haven't shown it. Try again.",
  },
  timeout: {
    title: 'Analysis timed out',
    message: 'The analysis took too long, so we stopped it. Try again.',
  },
};

function formatDelay(delaySec: number): string {
  if (delaySec < 60) return formatCount(delaySec, 'second');
  if (delaySec < 3600) return formatCount(Math.ceil(delaySec / 60), 'minute');
  return formatCount(Math.ceil(delaySec / 3600), 'hour');
}

/** Returns the wording for any thrown value, with the reset time or delay if it carries one. */
export function getErrorWording(error: unknown): ErrorWording {
  if (!(error instanceof ApiError)) return ERROR_WORDING.internal_error;
  const { title, message } = ERROR_WORDING[error.errorCode];
  if (error.errorCode === 'quota_exceeded' && error.resetsAt) {
    return { title, message: `${message} They reset ${formatResetTime(error.resetsAt)}.` };
  }
  if (error.errorCode === 'rate_limited' && error.retryAfterSec) {
    const delay = formatDelay(error.retryAfterSec);
    return { title, message: `That's too many tries for now. Try again in ${delay}.` };
  }
  return { title, message };
}
