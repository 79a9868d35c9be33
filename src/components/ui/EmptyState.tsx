import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { LogoTile } from './Logo';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the state shows the app's mark. */
  icon?: IconName;
  tone?: Tone;
  actionLabel?: string;
  actionVariant?: ButtonProps['variant'];
  onAction?: () => void;
}

/** Fills the space of missing content with the reason and the next step. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  actionLabel,
  actionVariant,
  onAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <IconBadge icon={icon} tone={tone} size={72} /> : <LogoTile />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {!!actionLabel && (
        <Button
          label={actionLabel}
          variant={actionVariant}
          onPress={() => onAction?.()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.sm, maxWidth: 280 },
  action: { minWidth: 160, paddingHorizontal: spacing.xxl },
});
