import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressBar, SectionLabel } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Plateau, PlateauFinding } from '@/lib/api/types';
import { describePlateau } from '@/lib/progress/plateauWording';
import { describeUnit, formatMeasurement } from '@/utils/measurements';
import { radii, spacing, type Theme } from '@/utils/theme';

export function PlateauCard({ plateau }: { plateau: Plateau }) {
  const styles = useThemedStyles(createStyles);
  const { throwCount, requiredThrowCount } = plateau;
  return (
    <Card style={styles.card}>
      <SectionLabel>What goes with your longest throws</SectionLabel>
      {throwCount < requiredThrowCount && (
        <ProgressBar fraction={throwCount / requiredThrowCount} label="Throws with a distance" />
      )}
      {plateau.findings.map((finding) => (
        <FindingRow key={finding.fixKey} finding={finding} />
      ))}
      <AppText variant="detail" color="onSurfaceVariant">
        {describePlateau(plateau)}
      </AppText>
    </Card>
  );
}

function FindingRow({ finding }: { finding: PlateauFinding }) {
  const styles = useThemedStyles(createStyles);
  const { label, unit, unitDescription, longestMean, shortestMean } = finding;
  return (
    <View accessible style={styles.finding}>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText>
        <AppText variant="bodyStrong" color="statusSuccess">
          {formatMeasurement(longestMean, unit)}
        </AppText>{' '}
        on your longest
      </AppText>
      <AppText>
        <AppText variant="bodyStrong">{formatMeasurement(shortestMean, unit)}</AppText> on your
        shortest
      </AppText>
      <AppText variant="detail" color="onSurfaceVariant">
        {describeUnit(unit, unitDescription)}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    finding: {
      gap: spacing.xxs,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.controlFill,
    },
  });
