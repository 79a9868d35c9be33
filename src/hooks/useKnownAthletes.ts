import type { Athlete } from '@/lib/api/types';
import { applyThrowToAthletes } from '@/lib/setup/athleteDefaults';
import { isItemPending } from '@/lib/uploadQueue/selectors';

import { useAthletes } from './useAthletes';
import { useQueueState } from './useQueueState';

/** The server's athletes, updated with the throws that are still on the phone. */
export function useKnownAthletes(): Athlete[] {
  const athletes = useAthletes();
  return useQueueState()
    .items.filter(isItemPending)
    .map(({ details }) => details)
    .reduce(applyThrowToAthletes, athletes);
}
