import { StyleSheet, View } from 'react-native';

import { ClipPlayer } from '@/components/player/ClipPlayer';
import { PlayerControls } from '@/components/player/PlayerControls';
import { AppText, Banner, Screen, StackHeader } from '@/components/ui';
import type { ComparedThrows } from '@/hooks/useComparison';
import { usePlaybackController } from '@/hooks/usePlaybackController';
import { usePlaybackValue } from '@/hooks/usePlaybackValue';
import { usePlayerViewport } from '@/hooks/usePlayerViewport';
import { useScrollToStart } from '@/hooks/useScrollToStart';
import { findReleaseFixKey, isMeasuredAtRelease } from '@/lib/result/releaseChecks';
import { describeMismatch } from '@/lib/result/resultWording';
import { spacing } from '@/utils/theme';

import { ChangeList } from './ChangeList';
import { ThrowCaption } from './ThrowCaption';

export function ComparisonContent({ earlier, later, changes, isLikeForLike }: ComparedThrows) {
  const results = [later.result, earlier.result];
  const viewport = usePlayerViewport(2);
  const [scrollRef, scrollToPlayers] = useScrollToStart();
  const controller = usePlaybackController(later.result, findReleaseFixKey(results));
  const evidenceKey = usePlaybackValue(controller, 'evidenceKey');
  const isReady = usePlaybackValue(controller, 'isReady');
  const isSyncedAtRelease = evidenceKey === null || isMeasuredAtRelease(evidenceKey, results);

  function showCheck(fixKey: string) {
    controller.showEvidence(fixKey);
    scrollToPlayers();
  }

  const header = (
    <StackHeader title="Compare">
      {isReady && (
        <AppText variant="detail" color="onSurfaceVariant" style={styles.syncLabel}>
          {isSyncedAtRelease ? 'Synced at release' : 'Synced at this check'}
        </AppText>
      )}
    </StackHeader>
  );

  return (
    <Screen header={header} isPadded={false} scrollRef={scrollRef}>
      <View style={styles.players}>
        {[earlier, later].map((analysis) => (
          <ClipPlayer
            key={analysis.id}
            analysis={analysis}
            controller={controller}
            viewport={viewport}
            isPrimary={analysis === later}
          >
            <ThrowCaption analysis={analysis} />
          </ClipPlayer>
        ))}
      </View>
      <PlayerControls controller={controller} />
      <View style={styles.changes}>
        {!isLikeForLike && (
          <Banner
            tone="info"
            title="Not like for like"
            message={describeMismatch(earlier.result, later.result)}
          />
        )}
        <ChangeList changes={changes} selectedKey={evidenceKey} onSelect={showCheck} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  syncLabel: { paddingRight: spacing.md },
  players: { gap: spacing.xxs },
  changes: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
