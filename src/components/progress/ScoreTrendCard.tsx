import { isToday } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, SectionLabel, SegmentedControl } from '@/components/ui';
import type { Progress } from '@/lib/api/types';
import {
  computeScoreGain,
  createScorePoints,
  filterByRange,
  type DateRange,
  type ScoreGain,
} from '@/lib/progress/trend';
import { formatScoreDifference } from '@/lib/result/resultWording';
import { formatShortDate, formatTime } from '@/utils/dates';
import { createOptions } from '@/utils/labels';
import { spacing } from '@/utils/theme';

import { EmptyRange } from './EmptyRange';
import { ThrowChart } from './ThrowChart';

const RANGE_OPTIONS = createOptions<DateRange>({ '30d': '30d', '90d': '90d', all: 'All' });

export interface TrendCardProps {
  progress: Progress;
  range: DateRange;
  onRangeChange: (range: DateRange) => void;
}

export function ScoreTrendCard({ progress, range, onRangeChange }: TrendCardProps) {
  const throwsInRange = filterByRange(progress.scorePoints, range);
  const points = createScorePoints(throwsInRange);
  const gain = computeScoreGain(throwsInRange);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headline}>
          <SectionLabel>Technique score</SectionLabel>
          <AppText variant="display" style={styles.score}>
            {points.at(-1)?.valueText ?? '–'}
          </AppText>
        </View>
        <SegmentedControl
          label="Date range"
          options={RANGE_OPTIONS}
          value={range}
          onChange={onRangeChange}
          style={styles.ranges}
        />
      </View>
      {gain && <ScoreGainText {...gain} noise={progress.scoreNoise} />}
      {points.length > 0 ? (
        <ThrowChart
          valueName="Score"
          points={points}
          markLegend="Not like for like: another camera view, throw type or scoring version"
        />
      ) : (
        <EmptyRange subject="throws" range={range} onRangeChange={onRangeChange} />
      )}
    </Card>
  );
}

function ScoreGainText({ difference, baselineThrownAt, noise }: ScoreGain & { noise: number }) {
  const formatBaseline = isToday(baselineThrownAt) ? formatTime : formatShortDate;
  return (
    <AppText variant="detail" color="onSurfaceVariant" style={styles.gain}>
      {Math.abs(difference) <= noise ? (
        'About the same'
      ) : (
        <AppText variant="detailStrong" color={difference > 0 ? 'statusSuccess' : 'statusError'}>
          {formatScoreDifference(difference)}
        </AppText>
      )}{' '}
      since {formatBaseline(baselineThrownAt)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  headline: { flex: 1 },
  gain: { marginTop: -spacing.sm },
  score: { fontSize: 48, lineHeight: 54 },
  ranges: { width: 138 },
});
