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
  const { fixKey, label, value, unit, unitDescription, status } = measurement;
  const { text, icon, color } = STATUS_APPEARANCES[status];
  const row = (
    <CheckRow
      icon={icon}
      color={color}
      label={label}
      value={formatMeasurement(value, unit)}
      detail={`${text}. Aim for ${formatTarget(measurement)}.\n${describeUnit(unit, unitDescription)}.`}
    />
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
  return (
    <CheckRow
      icon="eye-off"
      color="onSurfaceVariant"
      label={check.label}
      detail={`Not measured. ${check.reason}`}
    />
  );
}

interface CheckRowProps {
  icon: IconName;
  color: ColorToken;
  label: string;
  value?: string;
  detail: string;
}

function CheckRow({ icon, color, label, value, detail }: CheckRowProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={color} />
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="section" color={color}>
          {value}
        </AppText>
      </View>
      <AppText variant="detail" color="onSurfaceVariant">
        {detail}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      gap: spacing.xxs,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.controlFill,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
  });
