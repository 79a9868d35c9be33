import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { useClipThumbnailUri } from '@/hooks/useClipThumbnailUri';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getTrimDurationSec } from '@/lib/clips/trimRange';
import type { EditedClip } from '@/lib/clips/types';
import { formatSeconds } from '@/utils/clipFormat';
import { radii, spacing, type Theme } from '@/utils/theme';

interface ClipCardProps {
  editedClip: EditedClip;
  detail: string;
  actionLabel: string;
  onPress: () => void;
}

export function ClipCard({ editedClip, detail, actionLabel, onPress }: ClipCardProps) {
  const styles = useThemedStyles(createStyles);
  const thumbnailUri = useClipThumbnailUri(editedClip);
  const title = `${formatSeconds(getTrimDurationSec(editedClip.trimRange))} clip`;
  return (
    <Card label={`${actionLabel} ${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <Image
        source={thumbnailUri}
        style={[styles.thumbnail, { transform: [{ rotate: `${editedClip.rotationDeg}deg` }] }]}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="actionText">
        {actionLabel}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 10,
      paddingRight: spacing.lg,
    },
    thumbnail: {
      width: 60,
      height: 60,
      borderRadius: radii.sm,
      backgroundColor: colors.controlFill,
    },
    text: { flex: 1 },
  });
