import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { CheckStatus, Measurement, UnmeasuredCheck } from '@/lib/api/types';
import { describeUnit, formatMeasurement, formatTarget } from '@/utils/measurements';
import { radii, spacing, type ColorToken, type Theme } from '@/utils/theme';

const STATUS_APPEARANCES: Record<CheckStatus, { text: string; icon: IconName; color: ColorToken }> =
  {
    passed: { text: 'On target', icon: 'checkmark-circle', color: 'statusSuccess' },
    borderline: { text: 'Borderline', icon: 'remove-circle', color: 'statusWarning' },
    failed: { text: 'Off target', icon: 'alert-circle', color: 'actionText' },
  };

interface MeasuredCheckRowProps {
  measurement: Measurement;
  onShowCheck: ((fixKey: string) => void) | undefined;
}

export function MeasuredCheckRow({ measurement, onShowCheck }: MeasuredCheckRowProps) {
  const styles = useThemedStyles(createStyles);
  const { fixKey, label, value, unit, unitDescription, status } = measurement;
  const { text, icon, color } = STATUS_APPEARANCES[status];
  const row = (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          {text}. Aim for {formatTarget(measurement)}.
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          {describeUnit(unit, unitDescription)}.
        </AppText>
      </View>
      <AppText variant="section" color={color}>
        {formatMeasurement(value, unit)}
      </AppText>
    </View>
  );

  if (!onShowCheck) return row;
  return (
    <Touchable
      accessibilityHint="Shows this moment in the video"
      onPress={() => onShowCheck(fixKey)}
    >
      {row}
    </Touchable>
  );
}

export function UnmeasuredCheckRow({ check }: { check: UnmeasuredCheck }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      <Icon name="eye-off" color="onSurfaceVariant" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{check.label}</AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          Not measured. {check.reason}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.controlFill,
    },
    text: { flex: 1 },
  });
