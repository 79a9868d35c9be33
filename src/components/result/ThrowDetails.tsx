import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import type { AnalysisDetail } from '@/lib/api/types';
import { formatDayAndTime } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';
import { formatImplementWeight } from '@/utils/implementWeight';
import { EVENT_LABELS, formatName, HANDEDNESS_LABELS, SHOT_STYLE_LABELS } from '@/utils/labels';
import { spacing } from '@/utils/theme';

interface ThrowDetailsProps {
  analysis: AnalysisDetail;
  onEdit: () => void;
}

export function ThrowDetails({ analysis, onEdit }: ThrowDetailsProps) {
  const { units } = useProfile();
  const { distance, implementWeightKg, shotStyle, note } = analysis;
  const valuesByLabel = {
    Athlete: analysis.athleteLabel,
    Thrown: formatDayAndTime(analysis.thrownAt),
    Event: EVENT_LABELS[analysis.event],
    Style: shotStyle && SHOT_STYLE_LABELS[shotStyle],
    Hand: HANDEDNESS_LABELS[analysis.handedness],
    Focus: analysis.focusAreas.map(formatName).join(', '),
    Distance: distance === null ? null : formatDistance(distance, units),
    Implement: implementWeightKg === null ? null : formatImplementWeight(implementWeightKg),
  };

  return (
    <Card style={styles.card}>
      {Object.entries(valuesByLabel)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="onSurfaceVariant">{label}</AppText>
            <AppText align="right" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      {!!note && (
        <View accessible>
          <AppText color="onSurfaceVariant">Note</AppText>
          <AppText selectable>{note}</AppText>
        </View>
      )}
      <Button
        label={distance === null ? 'Add distance or edit' : 'Edit details'}
        icon="create-outline"
        variant="secondary"
        size="compact"
        onPress={onEdit}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
  button: { marginTop: spacing.sm },
});
