import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Measurement } from '@/lib/api/types';
import {
  describeUnit,
  formatMeasurement,
  formatTarget,
  getGaugeFractions,
} from '@/utils/measurements';
import { convertToPercent } from '@/utils/percent';
import { radii, spacing, type Theme } from '@/utils/theme';

const MARKER_SIZE = 18;
const TRACK_HEIGHT = 6;

/** A measured value on a scale that marks its target range. */
export function MeasurementGauge({ measurement }: { measurement: Measurement }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { label, value, unit, unitDescription, status } = measurement;
  const fractions = getGaugeFractions(measurement);
  const isOnTarget = status === 'passed';

  return (
    <View accessible style={styles.gauge}>
      <View style={styles.values}>
        <AppText variant="detail" color="onSurfaceVariant" style={styles.value}>
          {label}{' '}
          <AppText variant="detailStrong" color={isOnTarget ? 'statusSuccess' : 'actionText'}>
            {formatMeasurement(value, unit)}
          </AppText>
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          Aim for{' '}
          <AppText variant="detailStrong" color="statusSuccess">
            {formatTarget(measurement)}
          </AppText>
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.target,
            {
              left: `${convertToPercent(fractions.targetStart)}%`,
              right: `${convertToPercent(1 - fractions.targetEnd)}%`,
            },
          ]}
        />
        <View
          style={[
            styles.marker,
            {
              left: `${convertToPercent(fractions.value)}%`,
              backgroundColor: isOnTarget ? colors.statusSuccess : colors.actionFill,
            },
          ]}
        />
      </View>
      <AppText variant="detail" color="onSurfaceVariant">
        {describeUnit(unit, unitDescription)}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    gauge: { gap: spacing.sm },
    values: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    value: { flex: 1 },
    track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.trackFill },
    target: {
      position: 'absolute',
      height: TRACK_HEIGHT,
      borderRadius: radii.pill,
      backgroundColor: colors.statusSuccess,
    },
    marker: {
      position: 'absolute',
      top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
