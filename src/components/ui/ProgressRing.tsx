import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { convertToPercent } from '@/utils/percent';
import type { ColorToken } from '@/utils/theme';

const INDETERMINATE_ARC_PERCENT = 28;
const ROTATION_DURATION_MS = 1400;
/** An SVG circle starts at three o'clock; this angle moves its start to twelve. */
const START_ANGLE_DEG = -90;

interface ProgressRingProps {
  /** From 0 to 1. Without it, a short arc spins. */
  fraction?: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  size = 176,
  strokeWidth = 12,
  color = 'actionFill',
  trackColor = 'trackFill',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const percent = fraction === undefined ? undefined : convertToPercent(fraction);
  const isIndeterminate = percent === undefined;
  const rotationDeg = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear };
    rotationDeg.set(isIndeterminate ? withRepeat(withTiming(360, timing), -1) : 0);
  }, [isIndeterminate, rotationDeg]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${START_ANGLE_DEG + rotationDeg.get()}deg` }],
  }));

  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  const arcLength = (circumference * (percent ?? INDETERMINATE_ARC_PERCENT)) / 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      {...(!isIndeterminate && {
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors[trackColor]} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
