import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { convertToPercent } from '@/utils/percent';
import { radii, type ColorToken } from '@/utils/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export function ProgressBar({
  fraction,
  label,
  color = 'actionFill',
  trackColor = 'trackFill',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = convertToPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
