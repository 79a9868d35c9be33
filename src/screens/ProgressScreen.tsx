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
import { useProgress } from '@/hooks/useProgress';
import { useProgressFilter } from '@/hooks/useProgressFilter';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { DateRange } from '@/lib/progress/trend';
import { queryKeys } from '@/lib/query/queryKeys';
import { radii } from '@/utils/theme';

export function ProgressScreen() {
  const { athleteLabel, event, selectAthlete, selectEvent } = useProgressFilter();
  const [range, setRange] = useState<DateRange>('30d');
  const query = useProgress(event, athleteLabel);
  useRefetchOnFocus(queryKeys.allProgress);

  const header = (
    <TabHeader title="Progress">
      <AthleteFilter value={athleteLabel} onChange={selectAthlete} />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <EventFilter value={event} onChange={selectEvent} />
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
