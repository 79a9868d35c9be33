import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Chip, ChipRow, SectionLabel } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { createDistancePoints, filterByRange } from '@/lib/progress/trend';
import { formatRelativeDay } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';
import { formatImplementWeight } from '@/utils/implementWeight';
import { spacing } from '@/utils/theme';

import { EmptyRange } from './EmptyRange';
import type { TrendCardProps } from './ScoreTrendCard';
import { ThrowChart } from './ThrowChart';

function formatWeight(weightKg: number | null): string {
  return weightKg === null ? 'Weight not set' : formatImplementWeight(weightKg);
}

/** Distances with one implement weight, at first the latest throw's, and their personal best. */
export function DistanceCard({ progress, range, onRangeChange }: TrendCardProps) {
  const { distancePoints, personalBests } = progress;
  const navigation = useNavigation();
  const { units } = useProfile();
  const [selectedWeightKg, setSelectedWeightKg] = useState<number | null>();
  const findBest = (weightKg: number | null | undefined) =>
    personalBests.find(({ implementWeightKg }) => implementWeightKg === weightKg);
  const best = findBest(selectedWeightKg) ?? findBest(distancePoints.at(-1)?.implementWeightKg);

  if (!best) {
    return (
      <Card style={styles.card}>
        <AppText color="onSurfaceVariant">
          Add distances to your throws to chart them, and to see what goes with your longest ones.
        </AppText>
        <Button
          label="Open History"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
        />
      </Card>
    );
  }

  const points = createDistancePoints(filterByRange(distancePoints, range), best, units);
  return (
    <Card style={styles.card}>
      <View>
        <SectionLabel>Personal best</SectionLabel>
        <View style={styles.best}>
          <AppText variant="title">{formatDistance(best.distance, units)}</AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {formatWeight(best.implementWeightKg)} · {formatRelativeDay(best.thrownAt)}
          </AppText>
        </View>
      </View>
      {personalBests.length > 1 && (
        <ChipRow role="radiogroup" aria-label="Implement weight">
          {personalBests.map(({ implementWeightKg }) => (
            <Chip
              key={String(implementWeightKg)}
              role="radio"
              label={formatWeight(implementWeightKg)}
              isSelected={implementWeightKg === best.implementWeightKg}
              onPress={() => setSelectedWeightKg(implementWeightKg)}
            />
          ))}
        </ChipRow>
      )}
      {points.length > 0 ? (
        <ThrowChart valueName="Distance" points={points} markLegend="Personal best" />
      ) : (
        <EmptyRange subject="distances" range={range} onRangeChange={onRangeChange} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  best: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
