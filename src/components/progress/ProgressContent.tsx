import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, IconText, TitledSection } from '@/components/ui';
import type { ThrowEvent } from '@/lib/api/types';
import { EVENT_LABELS } from '@/utils/labels';

import { DistanceCard } from './DistanceCard';
import { PlateauCard } from './PlateauCard';
import { ScoreTrendCard, type TrendCardProps } from './ScoreTrendCard';
import { TrackedFixCard } from './TrackedFixCard';

const MIN_TREND_POINT_COUNT = 2;

interface ProgressContentProps extends TrendCardProps {
  event: ThrowEvent;
  athleteLabel: string | null;
}

export function ProgressContent({ event, athleteLabel, ...trendProps }: ProgressContentProps) {
  const navigation = useNavigation();
  const { scorePoints, trackedFixes, plateau } = trendProps.progress;
  const hasTrend = scorePoints.length >= MIN_TREND_POINT_COUNT;
  const eventName = EVENT_LABELS[event].toLowerCase();
  const missingThrows =
    scorePoints.length === 0 ? `two ${eventName} throws` : `one more ${eventName} throw`;

  return (
    <>
      {hasTrend ? (
        <ScoreTrendCard {...trendProps} />
      ) : (
        <EmptyState
          title="No trend yet"
          message={`Analyse ${missingThrows} to see how your score is moving.`}
          actionLabel="Analyse a throw"
          onAction={() => navigation.navigate('Tabs', { screen: 'Analyse' })}
        />
      )}
      {(hasTrend || trackedFixes.length > 0) && (
        <TitledSection title="Fix tracker">
          {trackedFixes.map((fix) => (
            <TrackedFixCard key={fix.fixKey} fix={fix} event={event} athleteLabel={athleteLabel} />
          ))}
          {trackedFixes.length === 0 && (
            <Card>
              <IconText icon="flag" iconColor="actionText" variant="body">
                No fixes tracked yet. Open a fix in any result and tap “Mark fix as working on” to
                see whether your drills are working.
              </IconText>
            </Card>
          )}
        </TitledSection>
      )}
      {hasTrend && (
        <TitledSection title="Distance">
          <DistanceCard {...trendProps} />
          {plateau && <PlateauCard plateau={plateau} />}
        </TitledSection>
      )}
    </>
  );
}
