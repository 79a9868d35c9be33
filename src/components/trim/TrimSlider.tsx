import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getFullRange, moveTrimPart, type TrimPart } from '@/lib/clips/trimRange';
import type { EditedClip, TrimRange } from '@/lib/clips/types';
import { MIN_TOUCH_TARGET, radii, type Theme } from '@/utils/theme';

import { Filmstrip } from './Filmstrip';
import { HANDLE_TOUCH_MARGIN, HANDLE_WIDTH, TrimHandle } from './TrimHandle';

/** The space at each end of the filmstrip that holds a handle's touch target. */
const TRACK_INSET = HANDLE_WIDTH + HANDLE_TOUCH_MARGIN;

interface TrimSliderProps {
  editedClip: EditedClip;
  isValid: boolean;
  playheadSec: SharedValue<number>;
  onChange: (trimRange: TrimRange, part: TrimPart) => void;
}

export function TrimSlider({ editedClip, isValid, playheadSec, onChange }: TrimSliderProps) {
  const { clip, trimRange, rotationDeg } = editedClip;
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [trackWidth, setTrackWidth] = useState(0);
  const maxSec = getFullRange(clip.durationSec).endSec;
  const pixelsPerSec = trackWidth / maxSec;
  const color = isValid ? colors.actionFill : colors.statusError;

  // During a drag the UI thread draws its own range, without waiting for React.
  const drag = useSharedValue<{ origin: TrimRange; range: TrimRange } | null>(null);
  const selection = useDerivedValue(() => {
    const { startSec, endSec } = drag.get()?.range ?? trimRange;
    return { startX: startSec * pixelsPerSec, endX: endSec * pixelsPerSec };
  });

  function createPanGesture(part: TrimPart): PanGesture {
    return Gesture.Pan()
      .withTestId(`trim-${part}`)
      .minDistance(0)
      .onUpdate(({ translationX }) => {
        const origin = drag.get()?.origin ?? trimRange;
        const range = moveTrimPart(origin, part, translationX / pixelsPerSec, maxSec);
        drag.set({ origin, range });
        scheduleOnRN(onChange, range, part);
      })
      .onFinalize(() => drag.set(null));
  }

  const leadingDimStyle = useAnimatedStyle(() => ({ left: 0, width: selection.get().startX }));
  const trailingDimStyle = useAnimatedStyle(() => ({ left: selection.get().endX, right: 0 }));
  const rangeStyle = useAnimatedStyle(() => {
    const { startX, endX } = selection.get();
    return { left: startX, width: endX - startX };
  });
  const playheadStyle = useAnimatedStyle(() => ({ left: playheadSec.get() * pixelsPerSec }));
  const handleStyles = {
    start: useAnimatedStyle(() => ({ left: selection.get().startX })),
    end: useAnimatedStyle(() => ({ left: selection.get().endX + HANDLE_WIDTH })),
  };

  return (
    <View style={styles.slider}>
      <View style={styles.gutter} />
      <View
        testID="trim-track"
        style={styles.track}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <Filmstrip clip={clip} rotationDeg={rotationDeg} />
        <Animated.View style={[styles.layer, styles.dim, leadingDimStyle]} />
        <Animated.View style={[styles.layer, styles.dim, trailingDimStyle]} />
        <Animated.View style={[styles.layer, styles.playhead, playheadStyle]} />
        <GestureDetector gesture={createPanGesture('range')}>
          <Animated.View style={[styles.layer, styles.range, { borderColor: color }, rangeStyle]} />
        </GestureDetector>
      </View>
      {(['start', 'end'] as const).map((bound) => (
        <Animated.View key={bound} style={[styles.layer, styles.handle, handleStyles[bound]]}>
          <TrimHandle
            bound={bound}
            timeSec={trimRange[`${bound}Sec`]}
            maxSec={maxSec}
            color={color}
            gesture={createPanGesture(bound)}
            onAdjust={(offsetSec) =>
              onChange(moveTrimPart(trimRange, bound, offsetSec, maxSec), bound)
            }
          />
        </Animated.View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    slider: { marginHorizontal: -HANDLE_TOUCH_MARGIN },
    gutter: {
      position: 'absolute',
      inset: 0,
      marginHorizontal: HANDLE_TOUCH_MARGIN,
      borderRadius: radii.sm,
      backgroundColor: colors.trackFill,
    },
    track: { marginHorizontal: TRACK_INSET, overflow: 'hidden' },
    layer: { position: 'absolute', top: 0, bottom: 0 },
    dim: { backgroundColor: colors.overlayDim },
    range: { borderTopWidth: 3, borderBottomWidth: 3 },
    playhead: { width: 2, backgroundColor: colors.onOverlay },
    handle: { flexDirection: 'row', width: MIN_TOUCH_TARGET },
  });
