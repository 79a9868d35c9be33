import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Divider, Icon, SectionLabel, Touchable } from '@/components/ui';
import type { ChangeDirection, MetricChange } from '@/lib/api/types';
import { formatName } from '@/utils/labels';
import { formatMeasurement } from '@/utils/measurements';
import { MIN_TOUCH_TARGET, spacing, type ColorToken } from '@/utils/theme';

const DIRECTION_COLORS: Record<ChangeDirection, ColorToken> = {
  better: 'statusSuccess',
  worse: 'statusError',
  same: 'onSurfaceVariant',
};

interface ChangeListProps {
  changes: MetricChange[];
  selectedKey: string | null;
  onSelect: (fixKey: string) => void;
}

export function ChangeList({ changes, selectedKey, onSelect }: ChangeListProps) {
  return (
    <Card>
      <SectionLabel style={styles.heading}>What changed</SectionLabel>
      {changes.map((change) => (
        <Fragment key={change.fixKey}>
          <ChangeRow
            change={change}
            isSelected={change.fixKey === selectedKey}
            onPress={() => onSelect(change.fixKey)}
          />
          <Divider />
        </Fragment>
      ))}
      <AppText variant="detail" color="onSurfaceVariant" style={styles.note}>
        {changes.length === 0
          ? 'No check was measured the same way in both. Compare two recent throws filmed from the same spot.'
          : 'Tap a check to see it in both throws. “Same” means both are equally good, or too close for one camera to tell apart.'}
      </AppText>
    </Card>
  );
}

interface ChangeRowProps {
  change: MetricChange;
  isSelected: boolean;
  onPress: () => void;
}

function ChangeRow({ change, isSelected, onPress }: ChangeRowProps) {
  const { label, unit, direction } = change;
  const earlierValue = formatMeasurement(change.earlierValue, unit);
  const laterValue = formatMeasurement(change.laterValue, unit);
  return (
    <Touchable
      aria-label={`${label}, from ${earlierValue} to ${laterValue}, ${direction}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'actionText' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="detail" color="onSurfaceVariant">
        {earlierValue}
      </AppText>
      <Icon name="arrow-forward" size={12} color="onSurfaceVariant" />
      <AppText variant="bodyStrong" style={styles.column}>
        {laterValue}
      </AppText>
      <AppText
        variant="detailStrong"
        color={DIRECTION_COLORS[direction]}
        align="right"
        style={styles.column}
      >
        {formatName(direction)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  column: { minWidth: 44 },
  note: { marginTop: spacing.md },
});
