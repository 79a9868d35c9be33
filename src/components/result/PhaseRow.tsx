import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar } from '@/components/ui';
import type { AnalysisResult, ResultPhase } from '@/lib/api/types';
import { MAX_SCORE } from '@/lib/result/resultWording';
import { formatName } from '@/utils/labels';
import { formatScore, getScoreColor } from '@/utils/score';
import { spacing } from '@/utils/theme';

import { MeasuredCheckRow, UnmeasuredCheckRow } from './CheckRow';
import { Disclosure } from './Disclosure';
import { EvidenceFrame } from './EvidenceFrame';

interface PhaseRowProps {
  result: AnalysisResult;
  phase: ResultPhase;
  onShowPhase: ((phaseName: string) => void) | undefined;
  onShowCheck: ((fixKey: string) => void) | undefined;
}

export function PhaseRow({ result, phase, onShowPhase, onShowCheck }: PhaseRowProps) {
  const { name, subScore, comment, keyFrame } = phase;
  const isInPhase = (check: { phaseName: string }) => check.phaseName === name;
  const scoreText = subScore === null ? 'Not measured' : formatScore(subScore);

  const summary = (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong">{formatName(name)}</AppText>
        <AppText
          variant={subScore === null ? 'detailStrong' : 'section'}
          color={subScore === null ? 'onSurfaceVariant' : getScoreColor(subScore)}
        >
          {scoreText}
        </AppText>
      </View>
      {subScore !== null && (
        <ProgressBar
          fraction={subScore / MAX_SCORE}
          label={`${formatName(name)} score`}
          color={getScoreColor(subScore)}
        />
      )}
      <AppText variant="detail" color="onSurfaceVariant" style={styles.comment}>
        {comment}
      </AppText>
    </View>
  );

  return (
    <Disclosure label={`${formatName(name)} phase: ${scoreText}. ${comment}`} header={summary}>
      {keyFrame && (
        <EvidenceFrame
          keyFrame={keyFrame}
          clip={result.clip}
          onShow={onShowPhase && (() => onShowPhase(name))}
        />
      )}
      <View style={styles.checks}>
        {result.measurements.filter(isInPhase).map((measurement) => (
          <MeasuredCheckRow
            key={measurement.fixKey}
            measurement={measurement}
            onShowCheck={onShowCheck}
          />
        ))}
        {result.unmeasuredChecks.filter(isInPhase).map((check) => (
          <UnmeasuredCheckRow key={check.fixKey} check={check} />
        ))}
      </View>
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  comment: { marginTop: spacing.xxs },
  checks: { gap: spacing.sm },
});
