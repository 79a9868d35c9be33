import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { RecorderPhase } from '@/hooks/useThrowRecorder';
import { MOTION_DURATION_MS, radii, type Theme } from '@/utils/theme';

const LABELS: Record<RecorderPhase['name'], string> = {
  idle: 'Start recording',
  countdown: 'Cancel countdown',
  recording: 'Stop recording',
  saving: 'Saving recording',
};

const DISC_SIZE = 60;
const SQUARE_SIZE = 30;
const SQUARE_RADIUS = 7;

interface ShutterButtonProps {
  phaseName: RecorderPhase['name'];
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ phaseName, disabled, onPress }: ShutterButtonProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isIdle = phaseName === 'idle';
  const shapeStyle = useAnimatedStyle(() => {
    const timing = { duration: MOTION_DURATION_MS };
    const size = isIdle ? DISC_SIZE : SQUARE_SIZE;
    return {
      width: withTiming(size, timing),
      height: withTiming(size, timing),
      borderRadius: withTiming(isIdle ? DISC_SIZE / 2 : SQUARE_RADIUS, timing),
    };
  });

  return (
    <Touchable
      aria-label={LABELS[phaseName]}
      disabled={disabled || phaseName === 'saving'}
      onPress={onPress}
      style={styles.ring}
    >
      {phaseName === 'saving' ? (
        <ActivityIndicator color={colors.onOverlay} aria-hidden />
      ) : (
        <Animated.View style={[styles.shape, shapeStyle]} />
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    ring: {
      width: 78,
      height: 78,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 4,
      borderColor: colors.onOverlay,
      backgroundColor: colors.overlayFill,
    },
    shape: { backgroundColor: colors.recording },
  });
