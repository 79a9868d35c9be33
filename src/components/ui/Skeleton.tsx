import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/utils/theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 16, radius = radii.sm, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.trackFill }, style]}
    />
  );
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its skeletons together, and presents them to screen readers as one loading element. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      aria-label="Loading"
      aria-busy
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
