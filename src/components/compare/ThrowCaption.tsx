import { StyleSheet } from 'react-native';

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

/** Names a compared throw, in the top corner that the athlete has left by the release. */
export function ThrowCaption({ analysis }: { analysis: CompletedAnalysis }) {
  const { athleteLabel, thrownAt, result } = analysis;
  const parts = [formatScore(result.score), formatDayAndTime(thrownAt), athleteLabel];
  return (
    <Pill
      tone="overlay"
      label={parts.filter(Boolean).join(' · ')}
      style={[styles.caption, isMovingLeft(result) ? styles.right : styles.left]}
    />
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: spacing.sm, maxWidth: '80%' },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
