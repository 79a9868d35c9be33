import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, EventGlyph, Icon, Skeleton, SkeletonGroup } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ThrowEvent } from '@/lib/api/types';
import { formatScore, getScoreColor } from '@/utils/score';
import { radii, spacing, type Theme } from '@/utils/theme';

const THUMBNAIL_SIZE = { width: 72, height: 60 };

const STATUS_LABELS = { pending: 'Pending', failed: 'Failed', cancelled: 'Cancelled' };

/** A score, or the reason that there is none. */
export type ThrowOutcome = number | keyof typeof STATUS_LABELS;

interface ThrowRowProps {
  event: ThrowEvent;
  title: string;
  /** The parts of the line under the title. Empty parts are left out. */
  details: (string | null | undefined | false)[];
  statusText?: string;
  badge?: string;
  outcome: ThrowOutcome;
  thumbnail: ImageSource | null;
  onPress: () => void;
}

/** A no-break space after each digit keeps a distance on one line with its unit. */
function joinDetails(details: ThrowRowProps['details']): string {
  return details.filter(Boolean).join(' · ').replace(/(\d) /g, '$1\u00a0');
}

/** The layout of a throw in a list, whether it is on the server or in the upload queue. */
export function ThrowRow({
  event,
  title,
  details,
  statusText,
  badge,
  outcome,
  thumbnail,
  onPress,
}: ThrowRowProps) {
  const styles = useThemedStyles(createStyles);
  const outcomeLabel =
    typeof outcome === 'number'
      ? `score ${formatScore(outcome)} out of 10`
      : STATUS_LABELS[outcome];
  const label = [badge, title, ...details, outcomeLabel, statusText].filter(Boolean).join(', ');

  return (
    <Card label={label} onPress={onPress} style={styles.row}>
      <View style={styles.thumbnail} aria-hidden>
        <EventGlyph event={event} color="onSurfaceVariant" />
        {thumbnail && <Image source={thumbnail} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.text}>
        {!!badge && (
          <AppText variant="label" color="actionText">
            {badge}
          </AppText>
        )}
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant" numberOfLines={2}>
          {joinDetails(details)}
        </AppText>
        {!!statusText && (
          <AppText
            variant="detail"
            color={outcome === 'failed' ? 'statusError' : 'onSurfaceVariant'}
          >
            {statusText}
          </AppText>
        )}
      </View>
      <Outcome outcome={outcome} />
    </Card>
  );
}

function Outcome({ outcome }: { outcome: ThrowOutcome }) {
  if (typeof outcome === 'number') {
    return (
      <AppText variant="heading" color={getScoreColor(outcome)}>
        {formatScore(outcome)}
      </AppText>
    );
  }
  if (outcome === 'failed') return <Icon name="alert-circle" size={24} color="statusError" />;
  return (
    <AppText
      variant="detailStrong"
      color={outcome === 'pending' ? 'statusInfo' : 'onSurfaceVariant'}
    >
      {STATUS_LABELS[outcome]}
    </AppText>
  );
}

export function ThrowRowSkeletons({ rowCount }: { rowCount: number }) {
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton {...THUMBNAIL_SIZE} />
          <View style={[styles.text, styles.skeletonText]}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="75%" height={12} />
          </View>
          <Skeleton width={32} height={26} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 10,
      paddingRight: spacing.lg,
    },
    thumbnail: {
      ...THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.sm,
      backgroundColor: colors.controlFill,
    },
    text: { flex: 1 },
    skeletonText: { gap: spacing.sm },
  });
