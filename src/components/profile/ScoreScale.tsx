import { StyleSheet, View } from 'react-native';

import { AppText, HeroCard } from '@/components/ui';
import { spacing } from '@/utils/theme';

const SCALE_POINTS = [
  { score: 3, meaning: 'A clear fault' },
  { score: 7, meaning: 'School level' },
  { score: 10, meaning: 'Elite level' },
];

export function ScoreScale() {
  return (
    <HeroCard hasMotif={false} style={styles.card}>
      <AppText role="heading" variant="heading" color="onHero">
        One scale for everyone
      </AppText>
      <AppText color="onHeroVariant">It scores technique, not distance.</AppText>
      <View style={styles.points}>
        {SCALE_POINTS.map(({ score, meaning }) => (
          <View key={score} accessible style={styles.point}>
            <AppText variant="title" color="onHero">
              {score}
            </AppText>
            <AppText variant="detail" color="onHeroVariant">
              {meaning}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl },
  points: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  point: { flex: 1 },
});
