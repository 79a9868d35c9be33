import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLeaveForegroundEffect } from '@/hooks/useLeaveForegroundEffect';
import type { AnalysisResult } from '@/lib/api/types';
import { PlaybackController } from '@/lib/playback/PlaybackController';

/** Create one controller for the life of a screen, which pauses when the screen is hidden. */
export function usePlaybackController(
  primaryResult: AnalysisResult,
  initialEvidenceKey: string | null,
): PlaybackController {
  const [controller] = useState(() => new PlaybackController(primaryResult, initialEvidenceKey));
  useLeaveForegroundEffect(controller.pause);
  useFocusEffect(useCallback(() => () => controller.pause(), [controller]));
  return controller;
}
