import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { usePlayerViewport } from '@/hooks/usePlayerViewport';
import { radii, spacing } from '@/utils/theme';

/** The loading state of a screen with players, their controls and cards below. */
export function PlayerScreenSkeleton({ playerCount }: { playerCount: 1 | 2 }) {
  const { height } = usePlayerViewport(playerCount);
  return (
    <SkeletonGroup>
      <View style={styles.players}>
        {Array.from({ length: playerCount }, (_, index) => (
          <Skeleton key={index} height={height} radius={0} />
        ))}
      </View>
      <Skeleton height={8} />
      <Skeleton width={48} height={48} radius={radii.pill} style={styles.playButton} />
      <Skeleton height={136} radius={radii.card} />
      <Skeleton height={72} radius={radii.card} />
      <Skeleton height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  players: { gap: spacing.xxs, marginHorizontal: -spacing.xl },
  playButton: { alignSelf: 'center', marginTop: spacing.xxl },
});
