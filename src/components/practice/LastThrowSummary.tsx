import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { describeOutcome } from '@/lib/practice/announcements';
import type { ThrowOutcome } from '@/lib/practice/types';
import { formatScore } from '@/utils/score';
import { spacing } from '@/utils/theme';

interface LastThrowSummaryProps {
  throwNumber: number;
  outcome: ThrowOutcome;
}

export function LastThrowSummary({ throwNumber, outcome }: LastThrowSummaryProps) {
  const isLandscape = useIsLandscape();
  const isScored = outcome.kind === 'scored';
  return (
    <View style={styles.summary}>
      <AppText variant="label" color="onOverlayVariant" align="center">
        Throw {throwNumber}
        {isScored && ` scored ${formatScore(outcome.score)}`}
      </AppText>
      {isScored ? (
        <AppText variant={isLandscape ? 'heading' : 'title'} color="onOverlay" align="center">
          “{outcome.cue}”
        </AppText>
      ) : (
        <AppText variant="bodyStrong" color="onOverlay" align="center">
          {outcome.kind === 'pending' ? 'Analysing your throw…' : describeOutcome(outcome)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
