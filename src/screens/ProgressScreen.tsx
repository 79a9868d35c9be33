import { useState } from 'react';

import { AthleteFilter } from '@/components/history/AthleteFilter';
import { EventFilter } from '@/components/history/EventFilter';
import { ProgressContent } from '@/components/progress/ProgressContent';
import {
  OfflineBanner,
  OutdatedBanner,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  TabHeader,
} from '@/components/ui';
import { useDefaultAthleteLabel } from '@/hooks/useDefaultAthleteLabel';
import { useProfile } from '@/hooks/useProfile';
import { useProgress } from '@/hooks/useProgress';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { ThrowEvent } from '@/lib/api/types';
import type { DateRange } from '@/lib/progress/trend';
import { queryKeys } from '@/lib/query/queryKeys';
import { radii } from '@/utils/theme';

export function ProgressScreen() {
  const { defaultEvent } = useProfile();
  const defaultAthleteLabel = useDefaultAthleteLabel();
  const [selectedEvent, setSelectedEvent] = useState<ThrowEvent>();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const [range, setRange] = useState<DateRange>('30d');
  const event = selectedEvent ?? defaultEvent;
  const athleteLabel = selectedLabel ?? defaultAthleteLabel;
  const query = useProgress(event, athleteLabel);
  useRefetchOnFocus(queryKeys.allProgress);

  const header = (
    <TabHeader title="Progress">
      <AthleteFilter value={athleteLabel} onChange={setSelectedLabel} />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <EventFilter value={event} onChange={setSelectedEvent} />
      {query.data ? (
        <>
          <OfflineBanner />
          {query.isError && !query.isFetching && <OutdatedBanner onRetry={query.refetch} />}
          <ProgressContent
            progress={query.data}
            event={event}
            athleteLabel={athleteLabel || null}
            range={range}
            onRangeChange={setRange}
          />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ProgressSkeleton />} />
      )}
    </Screen>
  );
}

function ProgressSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={330} radius={radii.card} />
      <Skeleton width={120} height={24} />
      <Skeleton height={160} radius={radii.card} />
    </SkeletonGroup>
  );
}
