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
        message: `This clip is ${formatMegabytes(rejection.sizeBytes)} MB. The limit is ${formatMegabytes(INPUT_LIMITS.maxVideoSizeBytes)} MB. In your gallery, tap Edit, trim it to the throw and save a copy.`,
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
          "The file isn't a video that this phone can read. It may be damaged or incomplete.",
      };
    case 'unsupported_format':
      return wording;
  }
}
