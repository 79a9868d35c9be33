import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { MOTION_DURATION_MS, radii, spacing, type Theme } from '@/utils/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalOverlay, type ModalOverlayProps } from './ModalOverlay';

export interface BottomSheetProps extends Omit<ModalOverlayProps, 'justifyContent'> {
  title: string;
}

export function BottomSheet({ title, children, ...overlayProps }: BottomSheetProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay justifyContent="flex-end" {...overlayProps}>
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="section" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={overlayProps.onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: 560,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingLeft: spacing.xl,
      paddingRight: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  });
