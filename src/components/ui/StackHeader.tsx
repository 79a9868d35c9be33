import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/utils/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Extends the link's touch target over the title, to the minimum height. */
const TITLE_ACTION_HIT_SLOP = { top: spacing.xxl, bottom: spacing.xs };

interface StackHeaderProps {
  title?: string;
  /** A link under the title. */
  titleAction?: { label: string; onPress: () => void } | null;
  /** Actions at the right. */
  children?: ReactNode;
}

export function StackHeader({ title, titleAction, children }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        {!!title && (
          <AppText role="heading" variant="headline" numberOfLines={titleAction ? 1 : 2}>
            {title}
          </AppText>
        )}
        {titleAction && (
          <Touchable hitSlop={TITLE_ACTION_HIT_SLOP} onPress={titleAction.onPress}>
            <AppText variant="detailStrong" color="actionText">
              {titleAction.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, padding: spacing.xs },
});
