import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/utils/theme';

export function ChipRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
});
