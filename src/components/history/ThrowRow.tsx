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
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {(outcome === 'pending' || outcome === 'cancelled') && (
            <AppText
              variant="detailStrong"
              color={outcome === 'pending' ? 'statusInfo' : 'onSurfaceVariant'}
            >
              {outcomeLabel}
            </AppText>
          )}
        </View>
        <DetailLine details={details} />
        {!!statusText && (
          <AppText
            variant="detail"
            color={outcome === 'failed' ? 'statusError' : 'onSurfaceVariant'}
          >
            {statusText}
          </AppText>
        )}
      </View>
      {outcome === 'failed' && <Icon name="alert-circle" size={24} color="statusError" />}
      {typeof outcome === 'number' && (
        <AppText variant="heading" color={getScoreColor(outcome)}>
          {formatScore(outcome)}
        </AppText>
      )}
    </Card>
  );
}

/** Wraps between its parts, so that a distance never breaks at its space or hyphen. */
function DetailLine({ details }: Pick<ThrowRowProps, 'details'>) {
  const styles = useThemedStyles(createStyles);
  const parts = details.filter(Boolean);
  return (
    <View style={styles.detailLine}>
      {parts.map((part, index) => (
        <AppText key={index} variant="detail" color="onSurfaceVariant">
          {index < parts.length - 1 ? `${part} ·` : part}
        </AppText>
      ))}
    </View>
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
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    detailLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
    skeletonText: { gap: spacing.sm },
  });
