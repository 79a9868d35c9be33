import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { MOTION_DURATION_MS, radii, spacing, tones, type Theme } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ToastProps {
  message: string;
  tone: 'success' | 'error';
}

/** A short message at the top right, away from a screen's title. Presses pass through it. */
export function Toast({ message, tone }: ToastProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Animated.View entering={FadeInUp.duration(MOTION_DURATION_MS)} style={styles.toast}>
        <Icon
          name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
          color={tones[tone].text}
        />
        <AppText role="alert" variant="control" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
    toast: {
      alignSelf: 'flex-end',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
      boxShadow: `0 10px 24px -14px ${colors.scrim}`,
    },
    message: { flexShrink: 1 },
  });
