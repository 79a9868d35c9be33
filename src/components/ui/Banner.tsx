import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorWording } from '@/lib/api/errorWording';
import { radii, spacing, tones, type Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle',
  actionLabel,
  onAction,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tones[tone].fill] }, style]}>
      <Icon name={icon} color={tones[tone].text} />
      <View accessible role="alert" style={styles.text}>
        {!!title && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="detail" color={tone === 'neutral' ? 'onSurfaceVariant' : 'onSurface'}>
          {message}
        </AppText>
      </View>
      {!!actionLabel && (
        <Button
          label={actionLabel}
          variant="ghost"
          size="compact"
          onPress={() => onAction?.()}
          style={styles.action}
        />
      )}
    </View>
  );
}

/** Shows why a request failed, or nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }) {
  return error && <Banner tone="error" message={getErrorWording(error).message} />;
}

export function OfflineBanner({
  message = "You're offline. Showing saved results.",
}: {
  message?: string;
}) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon="cloud-offline" message={message} />;
}

/** For cached data whose refetch failed although the phone has a connection. */
export function OutdatedBanner({ onRetry }: { onRetry: () => void }) {
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  return (
    <Banner
      icon="cloud-offline"
      message="Couldn't update. Showing saved results."
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { marginHorizontal: -spacing.sm },
});
