import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { RANGE_DAY_COUNTS, type DateRange } from '@/lib/progress/trend';
import { spacing } from '@/utils/theme';

interface EmptyRangeProps {
  subject: string;
  range: DateRange;
  onRangeChange: (range: DateRange) => void;
}

export function EmptyRange({ subject, range, onRangeChange }: EmptyRangeProps) {
  return (
    <View style={styles.container}>
      <AppText color="onSurfaceVariant" align="center">
        No {subject} in the last {RANGE_DAY_COUNTS[range]} days.
      </AppText>
      <Button
        label={`Show all ${subject}`}
        variant="secondary"
        size="compact"
        onPress={() => onRangeChange('all')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
});
