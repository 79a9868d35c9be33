import { StyleSheet, View } from 'react-native';

import { ThrowPlayer } from '@/components/player/ThrowPlayer';
import { Banner, Button, Card, IconText, ListGroup, Screen, TitledSection } from '@/components/ui';
import { useKeyFramePrefetch } from '@/hooks/useKeyFramePrefetch';
import { usePlaybackController } from '@/hooks/usePlaybackController';
import { usePlaybackValue } from '@/hooks/usePlaybackValue';
import { useResultNavigation } from '@/hooks/useResultNavigation';
import { useScrollToStart } from '@/hooks/useScrollToStart';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import { describeCoverage, describeRefinements } from '@/lib/result/resultWording';
import { spacing } from '@/utils/theme';

import { FixCard } from './FixCard';
import { PhaseRow } from './PhaseRow';
import { ResultHeader } from './ResultHeader';
import { ScoreCard } from './ScoreCard';
import { ThrowDetails } from './ThrowDetails';

export function ResultContent({ analysis }: { analysis: CompletedAnalysis }) {
  const { result } = analysis;
  const [scrollRef, scrollToPlayer] = useScrollToStart();
  const controller = usePlaybackController(result, result.fixes[0]?.fixKey ?? null);
  const isVideoReady = usePlaybackValue(controller, 'isReady');
  useKeyFramePrefetch(analysis.id, isVideoReady);
  const { openEdit, openComparePicker, openReanalysis } = useResultNavigation(analysis);
  const hasFault = result.fixes.some((fix) => fix.kind === 'fault');
  const refinementNote = describeRefinements(result.fixes);

  function showCheck(fixKey: string) {
    controller.showEvidence(fixKey);
    scrollToPlayer();
  }

  function showPhase(phaseName: string) {
    controller.showPhase(phaseName);
    scrollToPlayer();
  }

  return (
    <Screen header={<ResultHeader analysis={analysis} />} isPadded={false} scrollRef={scrollRef}>
      <ThrowPlayer analysis={analysis} controller={controller} />
      <View style={styles.report}>
        <ScoreCard result={result} />
        {result.resolvedFixTitles?.map((title) => (
          <Banner
            key={title}
            tone="success"
            icon="checkmark-circle"
            message={`This throw resolved “${title}”.`}
          />
        ))}

        <TitledSection title={hasFault ? 'Top three fixes' : 'Three refinements'}>
          {result.fixes.map((fix) => (
            <FixCard
              key={fix.fixKey}
              analysis={analysis}
              fix={fix}
              onShowCheck={isVideoReady ? showCheck : undefined}
            />
          ))}
          {refinementNote && (
            <IconText icon="information-circle" iconColor="statusInfo">
              {refinementNote}
            </IconText>
          )}
        </TitledSection>

        <TitledSection title="What you did well">
          <Card style={styles.strengths}>
            {result.strengths.map((strength) => (
              <IconText
                key={strength}
                testID="strength"
                icon="checkmark-circle"
                iconColor="statusSuccess"
                variant="body"
                color="onSurface"
              >
                {strength}
              </IconText>
            ))}
          </Card>
        </TitledSection>

        <TitledSection title="Phase by phase">
          <ListGroup>
            {result.phases.map((phase) => (
              <PhaseRow
                key={phase.name}
                result={result}
                phase={phase}
                onShowPhase={isVideoReady ? showPhase : undefined}
                onShowCheck={isVideoReady ? showCheck : undefined}
              />
            ))}
          </ListGroup>
          {result.throwType === 'partial' && (
            <IconText icon="information-circle" iconColor="statusInfo">
              A partial throw is scored on the phases it has.
            </IconText>
          )}
          <IconText icon="eye" iconColor="statusInfo">
            {describeCoverage(result)}
          </IconText>
        </TitledSection>

        <TitledSection title="This throw">
          <ThrowDetails analysis={analysis} onEdit={openEdit} />
          <View style={styles.actions}>
            <Button
              label="Compare"
              icon="git-compare"
              variant="secondary"
              onPress={openComparePicker}
              style={styles.action}
            />
            <Button
              label="Re-analyse"
              icon="refresh"
              variant="secondary"
              onPress={openReanalysis}
              style={styles.action}
            />
          </View>
        </TitledSection>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.md, paddingHorizontal: spacing.xl },
  strengths: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: 160 },
});
