import { StyleSheet, View } from 'react-native';

import { AppText, HeroCard, IconButton, ProgressBar } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Profile } from '@/lib/api/types';
import { formatResetTime } from '@/utils/dates';
import { getCurrentQuota } from '@/utils/quota';
import { radii, spacing, type Theme } from '@/utils/theme';

interface ProfileCardProps {
  profile: Profile;
  onEdit: () => void;
}

export function ProfileCard({ profile, onEdit }: ProfileCardProps) {
  const styles = useThemedStyles(createStyles);
  const { usedCount, dailyLimit, resetsAt } = getCurrentQuota(profile.quota);
  const [initial] = profile.displayName ?? '';
  return (
    <HeroCard motifSize={120} style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatar} aria-hidden>
          <AppText variant="heading" color="onAction" allowFontScaling={false}>
            {initial?.toUpperCase()}
          </AppText>
        </View>
        <View style={styles.names}>
          <AppText variant="headline" color="onHero" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <AppText variant="detail" color="onHeroVariant" numberOfLines={1} ellipsizeMode="middle">
            {profile.email}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          label="Edit profile"
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      <View style={styles.quotaText}>
        <AppText variant="detailStrong" color="onHero">
          {usedCount} of {dailyLimit} analyses used today
        </AppText>
        <AppText variant="detail" color="onHeroVariant">
          Resets {formatResetTime(resetsAt)}
        </AppText>
      </View>
      <ProgressBar
        label="Analyses used today"
        fraction={usedCount / dailyLimit}
        trackColor="heroLine"
      />
    </HeroCard>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatar: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.actionFill,
    },
    names: { flex: 1 },
    editButton: { marginHorizontal: -spacing.sm },
    quotaText: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      marginTop: spacing.xs,
    },
  });
