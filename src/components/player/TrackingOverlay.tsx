import { useMemo, useSyncExternalStore, type ReactNode } from 'react';

import { usePlaybackValue } from '@/hooks/usePlaybackValue';
import type { AnalysisResult, PoseTrack } from '@/lib/api/types';
import type { ClipSynchroniser } from '@/lib/playback/ClipSynchroniser';
import { createFraming } from '@/lib/playback/framing';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import { getPoseAtTime } from '@/lib/playback/pose';
import { getThrowRange } from '@/lib/playback/timeline';
import type { Size } from '@/utils/geometry';
import { findMeasurement } from '@/utils/measurements';

import { FrameLayer } from './FrameLayer';
import { PoseDrawing } from './PoseDrawing';

const EMPTY_TRACK: PoseTrack = { joints: [], frames: [] };

interface TrackingOverlayProps {
  controller: PlaybackController;
  synchroniser: ClipSynchroniser;
  result: AnalysisResult;
  track: PoseTrack | undefined;
  viewport: Size;
  /** The video. As a child, it moves with the skeleton without being rendered again. */
  children: ReactNode;
}

export function TrackingOverlay({
  controller,
  synchroniser,
  result,
  track = EMPTY_TRACK,
  viewport,
  children,
}: TrackingOverlayProps) {
  const frameIndex = useSyncExternalStore(synchroniser.subscribe, synchroniser.getFrameIndex);
  const isSkeletonVisible = usePlaybackValue(controller, 'isSkeletonVisible');
  const evidenceKey = usePlaybackValue(controller, 'evidenceKey');
  const { width, height } = viewport;
  const getFrameRect = useMemo(
    () => createFraming(track, getThrowRange(result), result.clip, { width, height }),
    [track, result, width, height],
  );

  const timeSec = frameIndex / result.clip.frameRate;
  const frameRect = getFrameRect(timeSec);
  const pose = isSkeletonVisible ? getPoseAtTime(track, timeSec) : null;
  return (
    <>
      <FrameLayer frameRect={frameRect}>{children}</FrameLayer>
      {pose && (
        <PoseDrawing
          pose={pose}
          evidence={findMeasurement(result, evidenceKey)}
          frameRect={frameRect}
          viewport={viewport}
        />
      )}
    </>
  );
}
