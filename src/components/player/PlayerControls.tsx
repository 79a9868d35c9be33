import { StyleSheet, View } from 'react-native';

import { Chip, IconButton } from '@/components/ui';
import { usePlaybackValue } from '@/hooks/usePlaybackValue';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import { spacing } from '@/utils/theme';

import { PhaseScrubber } from './PhaseScrubber';

interface PlayerControlsProps {
  controller: PlaybackController;
  /** Puts the buttons beside the scrubber, which leaves more height for the video in landscape. */
  isSingleRow?: boolean;
}

export function PlayerControls({ controller, isSingleRow = false }: PlayerControlsProps) {
  const disabled = !usePlaybackValue(controller, 'isReady');
  const isPlaying = usePlaybackValue(controller, 'mode') === 'playing';
  const rate = usePlaybackValue(controller, 'rate');
  const isSkeletonVisible = usePlaybackValue(controller, 'isSkeletonVisible');

  return (
    <View style={[styles.container, isSingleRow && styles.singleRow]}>
      <View style={isSingleRow && styles.fill}>
        <PhaseScrubber controller={controller} disabled={disabled} />
      </View>
      <View style={[styles.buttons, isSingleRow && styles.fill]}>
        <View style={styles.leftGroup}>
          <Chip
            label={`${rate}×`}
            aria-label={`Speed ${rate}×`}
            disabled={disabled}
            onPress={controller.cycleRate}
          />
        </View>
        <IconButton
          icon="play-skip-back"
          label="Previous frame"
          disabled={disabled}
          onPress={() => controller.stepFrames(-1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="tinted"
          size={48}
          disabled={disabled}
          onPress={controller.togglePlayback}
        />
        <IconButton
          icon="play-skip-forward"
          label="Next frame"
          disabled={disabled}
          onPress={() => controller.stepFrames(1)}
        />
        <View style={styles.rightGroup}>
          <IconButton
            icon="body"
            label="Skeleton"
            variant="filled"
            isSelected={isSkeletonVisible}
            disabled={disabled}
            onPress={controller.toggleSkeleton}
          />
        </View>
      </View>
    </View>
  );
}

/** Equal side groups keep Play centred while the speed's label changes. */
const SIDE_GROUP_WIDTH = 72;

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  singleRow: { flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.sm },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  leftGroup: { minWidth: SIDE_GROUP_WIDTH },
  rightGroup: { minWidth: SIDE_GROUP_WIDTH, alignItems: 'flex-end' },
});
