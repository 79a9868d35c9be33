import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ClipSource } from '@/hooks/useClipSource';
import type { AnalysisResult, PoseTrack } from '@/lib/api/types';
import { ClipSynchroniser } from '@/lib/playback/ClipSynchroniser';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import { mutePlayer } from '@/lib/playback/playerCommands';
import type { Size } from '@/utils/geometry';

import { TrackingOverlay } from './TrackingOverlay';

interface ClipVideoProps {
  source: ClipSource;
  controller: PlaybackController;
  result: AnalysisResult;
  track: PoseTrack | undefined;
  isPrimary: boolean;
  viewport: Size;
}

/** One attempt to load and show a clip. Give it a new key for each attempt. */
export function ClipVideo({ source, isPrimary, ...overlayProps }: ClipVideoProps) {
  const { controller, result } = overlayProps;
  const player = useVideoPlayer(source.url, mutePlayer);
  const [synchroniser] = useState(
    () => new ClipSynchroniser(player, controller, result, isPrimary),
  );

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'readyToPlay') source.setStatus('ready');
    if (status === 'error') source.setStatus('failed');
  });

  useEffect(() => {
    // Seeking during the load keeps the clip's first frame from showing under another's skeleton.
    synchroniser.seekToFrame();
    handleStatus(player.status);
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    return () => subscription.remove();
  }, [player, synchroniser]);

  const isReady = source.status === 'ready';
  useEffect(() => (isReady ? synchroniser.connect() : undefined), [isReady, synchroniser]);

  return (
    <TrackingOverlay synchroniser={synchroniser} {...overlayProps}>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="fill"
        // Android cannot clip or transform the default surface.
        surfaceType="textureView"
        style={styles.video}
      />
    </TrackingOverlay>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
