import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/utils/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Actions at the right. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        {!!title && (
          <AppText role="heading" variant="headline" numberOfLines={1}>
            {title}
          </AppText>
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
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
