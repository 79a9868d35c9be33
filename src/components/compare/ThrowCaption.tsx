import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui';
import type { AnalysisResult } from '@/lib/api/types';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import { formatDayAndTime } from '@/utils/dates';
import { getCentre } from '@/utils/geometry';
import { formatScore } from '@/utils/score';
import { spacing } from '@/utils/theme';

function isMovingLeft({ phases }: AnalysisResult): boolean {
  const xValues = phases.flatMap(({ keyFrame }) =>
    keyFrame ? getCentre(keyFrame.athleteBox).x : [],
  );
  return (xValues.at(-1) ?? 0) < (xValues.at(0) ?? 0);
}

/** Names a compared throw, in the top corner behind the athlete, clear of the throwing arm. */
export function ThrowCaption({ analysis }: { analysis: CompletedAnalysis }) {
  const { athleteLabel, thrownAt, result } = analysis;
  return (
    <View style={[styles.caption, isMovingLeft(result) ? styles.right : styles.left]}>
      <Pill tone="overlay" label={`${formatScore(result.score)} · ${formatDayAndTime(thrownAt)}`} />
      {!!athleteLabel && <Pill tone="overlay" label={athleteLabel} style={styles.athlete} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: spacing.sm, gap: spacing.xs },
  left: { left: spacing.sm, alignItems: 'flex-start' },
  right: { right: spacing.sm, alignItems: 'flex-end' },
  athlete: { maxWidth: 120 },
});
