import { useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, Touchable } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePlaybackValue } from '@/hooks/usePlaybackValue';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getFrameCount } from '@/lib/playback/frames';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import {
  getFrameAtX,
  getShortPhaseLabel,
  getXAtFrame,
  positionSegments,
  type PositionedSegment,
} from '@/lib/playback/timeline';
import { radii, spacing, type Theme } from '@/utils/theme';

const THUMB_SIZE = 20;
const BAR_HEIGHT = 8;
const BAR_TOP = spacing.lg;
const DRAG_THRESHOLD = 4;
const MAX_LABEL_FONT_SCALE = 1.3;

interface PhaseScrubberProps {
  controller: PlaybackController;
  disabled: boolean;
}

/** Drag anywhere to scrub, or tap a phase to go to its key frame. */
export function PhaseScrubber({ controller, disabled }: PhaseScrubberProps) {
  const styles = useThemedStyles(createStyles);
  const [{ width }, onLayout] = useLayoutSize();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const currentPhaseName = useSyncExternalStore(
    controller.subscribe,
    controller.getCurrentPhaseName,
  );
  const segments = useMemo(
    () => positionSegments(controller.timeline, width, fontScale),
    [controller, width, fontScale],
  );
  // A drag that starts on a phase must not also count as a press of that phase.
  const [hasDragged, setHasDragged] = useState(false);
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('scrub')
        .enabled(!disabled)
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({ x }) => {
          setHasDragged(true);
          controller.scrubToFrame(getFrameAtX(segments, x));
        })
        .onEnd(controller.pause),
    [controller, segments, disabled],
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <View testID="scrubber" collapsable={false} onLayout={onLayout} style={styles.track}>
        {segments.map(({ phaseName, startIndex, width: flex }) => {
          if (phaseName === null) {
            return (
              <View key={startIndex} style={{ flex }}>
                <View style={[styles.bar, styles.outerBar]} />
              </View>
            );
          }
          const isCurrent = phaseName === currentPhaseName;
          return (
            <Touchable
              key={startIndex}
              aria-label={`Go to ${phaseName}`}
              disabled={disabled}
              onPressIn={() => setHasDragged(false)}
              onPress={() => (hasDragged ? setHasDragged(false) : controller.showPhase(phaseName))}
              style={{ flex }}
            >
              <View style={[styles.bar, isCurrent && styles.currentBar]} />
              <AppText
                variant="caption"
                color={isCurrent ? 'actionText' : 'onSurfaceVariant'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {getShortPhaseLabel(phaseName)}
              </AppText>
            </Touchable>
          );
        })}
        {!disabled && <ScrubberThumb controller={controller} segments={segments} />}
      </View>
    </GestureDetector>
  );
}

interface ScrubberThumbProps {
  controller: PlaybackController;
  segments: PositionedSegment[];
}

function ScrubberThumb({ controller, segments }: ScrubberThumbProps) {
  const styles = useThemedStyles(createStyles);
  const frameIndex = usePlaybackValue(controller, 'frameIndex');
  return (
    <View
      accessible
      // role="slider" gives no adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label="Frame"
      aria-valuemin={0}
      aria-valuemax={getFrameCount(controller.clip) - 1}
      aria-valuenow={frameIndex}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        controller.stepFrames(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[styles.thumb, { transform: [{ translateX: getXAtFrame(segments, frameIndex) }] }]}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', minHeight: 48 },
    bar: {
      height: BAR_HEIGHT,
      marginTop: BAR_TOP,
      marginBottom: spacing.sm,
      marginHorizontal: 1.5,
      borderRadius: radii.pill,
      backgroundColor: colors.phaseTrack,
    },
    outerBar: { backgroundColor: colors.trackFill },
    currentBar: { backgroundColor: colors.actionFill },
    thumb: {
      position: 'absolute',
      left: -THUMB_SIZE / 2,
      top: BAR_TOP + (BAR_HEIGHT - THUMB_SIZE) / 2,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.actionFill,
      backgroundColor: colors.onOverlay,
    },
  });
