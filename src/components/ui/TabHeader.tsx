import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/utils/theme';

import { AppText } from './AppText';

/** The title is already large, and shares its line with a control. */
const MAX_TITLE_FONT_SCALE = 1.1;

/** A tab's large title, with `children` at its right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </AppText>
      <View style={styles.accessory}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 64,
    paddingHorizontal: spacing.xl,
  },
  accessory: { flex: 1, alignItems: 'flex-end' },
});
