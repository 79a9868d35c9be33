import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Measurement } from '@/lib/api/types';
import { BADGE_SIZE } from '@/lib/playback/badgePosition';
import type { Point } from '@/utils/geometry';
import { formatMeasurement } from '@/utils/measurements';
import { radii, spacing, type Theme } from '@/utils/theme';

interface ValueBadgeProps {
  measurement: Measurement;
  position: Point;
}

export function ValueBadge({ measurement, position }: ValueBadgeProps) {
  const styles = useThemedStyles(createStyles);
  const formattedValue = formatMeasurement(measurement.value, measurement.unit);
  return (
    <View
      accessible
      role="img"
      aria-label={`${measurement.label} ${formattedValue}`}
      style={[styles.badge, { left: position.x, top: position.y }]}
    >
      <View style={styles.value}>
        <AppText variant="section" color="onAction" allowFontScaling={false}>
          {formattedValue}
        </AppText>
      </View>
      <View style={styles.label}>
        <AppText
          variant="caption"
          color="onOverlay"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
        >
          {measurement.label}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      ...BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    value: {
      height: 30,
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: radii.sm,
      backgroundColor: colors.actionFill,
    },
    label: {
      paddingHorizontal: spacing.xs,
      borderRadius: spacing.xs,
      backgroundColor: colors.overlayFill,
    },
  });
