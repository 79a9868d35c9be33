import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Measurement } from '@/lib/api/types';
import type { Highlight } from '@/lib/playback/skeleton';
import { clamp, getBoundingRect, getCentre, type Point, type Size } from '@/utils/geometry';
import { formatMeasurement } from '@/utils/measurements';
import { radii, spacing, type Theme } from '@/utils/theme';

const BADGE_SIZE = { width: 58, height: 30 };

interface ValueBadgeProps {
  measurement: Measurement;
  highlight: Highlight;
  jointPoints: Point[];
  viewport: Size;
}

/** Position the badge level with the measured joints, outside the nearer edge of the body. */
function computePosition({ highlight, jointPoints, viewport }: ValueBadgeProps) {
  const anchor = highlight.angle?.[1] ?? getCentre(getBoundingRect(highlight.points));
  const levelPoints = jointPoints.filter(({ y }) => Math.abs(y - anchor.y) < BADGE_SIZE.height);
  const body = getBoundingRect([...highlight.points, ...levelPoints]);
  const left =
    anchor.x >= getCentre(body).x
      ? body.x + body.width + spacing.lg
      : body.x - spacing.lg - BADGE_SIZE.width;
  const top = anchor.y - BADGE_SIZE.height / 2;
  return {
    left: clamp(left, spacing.sm, viewport.width - BADGE_SIZE.width - spacing.sm),
    top: clamp(top, spacing.sm, viewport.height - BADGE_SIZE.height - spacing.sm),
  };
}

export function ValueBadge(props: ValueBadgeProps) {
  const styles = useThemedStyles(createStyles);
  const { label, value, unit } = props.measurement;
  const formattedValue = formatMeasurement(value, unit);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${formattedValue}`}
      style={[styles.badge, computePosition(props)]}
    >
      <AppText variant="section" color="onAction" allowFontScaling={false}>
        {formattedValue}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      ...BADGE_SIZE,
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.actionFill,
    },
  });
