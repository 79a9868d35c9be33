import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/utils/theme';

interface ChipRowProps extends ViewProps {
  /** Scrolls on one line, through the screen's margins, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable = false, style, ...viewProps }: ChipRowProps) {
  if (!isScrollable) return <View style={[styles.wrappingRow, style]} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
