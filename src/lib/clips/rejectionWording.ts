import { ERROR_WORDING, type ErrorWording } from '@/lib/api/errorWording';
import { INPUT_LIMITS } from '@/lib/api/limits';
import { formatMegabytes, formatSeconds } from '@/utils/clipFormat';

import { getFullRange } from './trimRange';
import type { ClipRejection } from './types';

export function getRejectionWording(rejection: ClipRejection): ErrorWording {
  const wording = ERROR_WORDING[rejection.reason];
  switch (rejection.reason) {
    case 'video_too_large':
      return {
        ...wording,
        message: `This clip is ${formatMegabytes(rejection.sizeBytes)} MB and the limit is ${formatMegabytes(INPUT_LIMITS.maxVideoSizeBytes)} MB. Open it in your gallery, tap Edit, trim it to the throw and save it as a new clip.`,
      };
    case 'video_too_short':
      return {
        ...wording,
        message: `This clip lasts ${formatSeconds(getFullRange(rejection.durationSec).endSec)}. It needs at least ${INPUT_LIMITS.clipDurationSec.minimum} seconds, from the start of the throw to the finish.`,
      };
    case 'video_corrupt':
      return {
        title: "This clip won't play",
        message:
          "It is damaged or incomplete, or in a format that this phone can't play. Choose another copy.",
      };
    case 'unsupported_format':
      return wording;
  }
}
