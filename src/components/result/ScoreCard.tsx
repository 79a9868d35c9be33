import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, HeroCard, Pill, ProgressRing } from '@/components/ui';
import type { AnalysisResult, ScoreChange } from '@/lib/api/types';
import { formatScoreDifference, getThrowTags, MAX_SCORE } from '@/lib/result/resultWording';
import { formatScore } from '@/utils/score';
import { spacing } from '@/utils/theme';

const NARROW_WINDOW_WIDTH = 360;

export function ScoreCard({ result }: { result: AnalysisResult }) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const score = formatScore(result.score);
  const tags = getThrowTags(result);
  return (
    <HeroCard hasMotif={false} style={styles.card}>
      <ProgressRing
        fraction={result.score / MAX_SCORE}
        label={`Technique score ${score} out of ${MAX_SCORE}`}
        size={isNarrow ? 88 : 104}
        strokeWidth={8}
        trackColor="heroLine"
      >
        <AppText variant={isNarrow ? 'heading' : 'title'} color="onHero" allowFontScaling={false}>
          {score}
          <AppText
            variant="section"
            color="onHeroVariant"
            allowFontScaling={false}
            style={styles.maxScore}
          >
            /{MAX_SCORE}
          </AppText>
        </AppText>
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="label" color="onHeroVariant">
          Next throw, think
        </AppText>
        <AppText variant="heading" color="onHero">
          “{result.cue}”
        </AppText>
        {result.scoreChange && <ScoreChangeText {...result.scoreChange} />}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Pill key={tag} tone="overlay" label={tag} style={styles.tag} />
            ))}
          </View>
        )}
      </View>
    </HeroCard>
  );
}

function ScoreChangeText({ difference, isWithinNoise, hasSkippedThrows }: ScoreChange) {
  if (isWithinNoise) {
    return (
      <AppText variant="detail" color="onHeroVariant">
        About the same as {hasSkippedThrows ? 'your last similar throw' : 'last time'}
      </AppText>
    );
  }
  return (
    <AppText variant="detail" color="onHeroVariant">
      <AppText variant="detailStrong" color={difference > 0 ? 'heroSuccess' : 'onHero'}>
        {formatScoreDifference(difference)}
      </AppText>{' '}
      on your last {hasSkippedThrows ? 'similar throw' : 'throw'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  maxScore: { fontSize: 16 },
  text: { flex: 1, gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tag: { maxWidth: '100%' },
});
