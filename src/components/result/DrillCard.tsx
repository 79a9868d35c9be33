import { StyleSheet, View } from 'react-native';

import { AppText, IconText } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Drill } from '@/lib/api/types';
import { radii, spacing, type Theme } from '@/utils/theme';

import { Disclosure } from './Disclosure';

export function DrillCard({ drill }: { drill: Drill }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <Disclosure
        label={`Drill: ${drill.name}, ${drill.prescription}. ${drill.cues.join('. ')}`}
        header={
          <View style={styles.summary}>
            <View style={styles.titleRow}>
              <AppText variant="bodyStrong">{drill.name}</AppText>
              <AppText variant="detailStrong" color="actionText">
                {drill.prescription}
              </AppText>
            </View>
            <AppText variant="detail" color="onSurfaceVariant">
              {drill.cues.join(' · ')}
            </AppText>
          </View>
        }
      >
        <AppText>{drill.howTo}</AppText>
        <IconText icon="barbell">Equipment: {drill.equipment}</IconText>
        <IconText icon="shield-checkmark" iconColor="statusWarning">
          {drill.safetyNote}
        </IconText>
      </Disclosure>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.controlFill,
    },
    summary: { flex: 1, gap: spacing.xs },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
  });
