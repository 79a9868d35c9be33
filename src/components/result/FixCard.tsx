import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon, IconBadge, IconText, Section } from '@/components/ui';
import { useUpdateFixTracking } from '@/hooks/useUpdateFixTracking';
import type { ResultFix } from '@/lib/api/types';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import { describeFix } from '@/lib/result/resultWording';
import { spacing, tones } from '@/utils/theme';

import { Disclosure } from './Disclosure';
import { DrillCard } from './DrillCard';
import { EvidenceFrame } from './EvidenceFrame';
import { MeasurementGauge } from './MeasurementGauge';

interface FixCardProps {
  analysis: CompletedAnalysis;
  fix: ResultFix;
  onShowCheck: ((fixKey: string) => void) | undefined;
}

export function FixCard({ analysis, fix, onShowCheck }: FixCardProps) {
  const tone = fix.kind === 'fault' ? 'action' : 'info';
  const isTracked = fix.trackingStatus === 'active';
  const label = `Fix ${fix.rank}: ${fix.title}. ${describeFix(fix)}`;

  return (
    <Card style={styles.card}>
      <Disclosure
        label={isTracked ? `${label}. Working on` : label}
        padding={spacing.lg}
        header={
          <>
            <IconBadge tone={tone}>
              <AppText variant="section" color={tones[tone].text} allowFontScaling={false}>
                {fix.rank}
              </AppText>
            </IconBadge>
            <View style={styles.title}>
              <AppText variant="button">{fix.title}</AppText>
              <AppText variant="detail" color="onSurfaceVariant">
                {describeFix(fix)}
              </AppText>
            </View>
            {isTracked && <Icon name="flag" size={16} color="actionText" />}
          </>
        }
      >
        <EvidenceFrame
          keyFrame={fix.keyFrame}
          clip={analysis.result.clip}
          evidence={fix.evidence}
          onShow={onShowCheck && (() => onShowCheck(fix.fixKey))}
        />
        <AppText>{fix.explanation}</AppText>
        <MeasurementGauge measurement={fix.evidence} />
        <Section label="Think">
          <AppText variant="section">“{fix.cue}”</AppText>
        </Section>
        <Section label="Drills">
          {fix.drills.map((drill) => (
            <DrillCard key={drill.name} drill={drill} />
          ))}
        </Section>
        <TrackingControl analysis={analysis} fix={fix} />
      </Disclosure>
    </Card>
  );
}

function TrackingControl({ analysis, fix }: Pick<FixCardProps, 'analysis' | 'fix'>) {
  const { event, athleteLabel } = analysis;
  const { mutate, isPending } = useUpdateFixTracking({ event, athleteLabel, fixKey: fix.fixKey });

  if (fix.trackingStatus === 'active') {
    return (
      <>
        <IconText icon="flag" iconColor="actionText" color="onSurface">
          You&apos;re working on this. The fix tracker in Progress follows your next throws.
        </IconText>
        <Button
          label="Mark as resolved"
          icon="checkmark"
          variant="secondary"
          isLoading={isPending}
          onPress={() => mutate('resolved')}
        />
      </>
    );
  }
  return (
    <Button
      label={fix.trackingStatus === 'resolved' ? 'Work on this again' : 'Mark fix as working on'}
      icon="flag"
      variant="outline"
      isLoading={isPending}
      onPress={() => mutate('active')}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  title: { flex: 1 },
});
