import { useEvent } from 'expo';
import { VideoView, type VideoPlayer } from 'expo-video';
import { StyleSheet, View } from 'react-native';

import { IconButton, Pill } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { RotationDeg } from '@/lib/clips/types';
import { spacing, type Theme } from '@/utils/theme';

interface ClipPreviewProps {
  player: VideoPlayer;
  rotationDeg: RotationDeg;
}

export function ClipPreview({ player, rotationDeg }: ClipPreviewProps) {
  const styles = useThemedStyles(createStyles);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [{ width, height }, onLayout] = useLayoutSize();
  const sizeBeforeRotation =
    rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };

  return (
    <View style={styles.preview} onLayout={onLayout}>
      <View
        style={[styles.video, sizeBeforeRotation, { transform: [{ rotate: `${rotationDeg}deg` }] }]}
      >
        <VideoView
          player={player}
          style={sizeBeforeRotation}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default SurfaceView ignores transforms.
          surfaceType="textureView"
        />
      </View>
      {status === 'error' && (
        <Pill tone="overlay" icon="warning" label="Can't play. It may be damaged" />
      )}
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="overlay"
        disabled={status === 'error'}
        style={styles.playButton}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    preview: {
      flex: 1,
      minHeight: 180,
      marginHorizontal: -spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.videoBackground,
    },
    video: { position: 'absolute', pointerEvents: 'none' },
    playButton: {
      position: 'absolute',
      bottom: spacing.md,
      left: spacing.xl,
      borderWidth: 1,
      borderColor: colors.heroLine,
    },
  });
