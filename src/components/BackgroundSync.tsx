import { useAthletes } from '@/hooks/useAthletes';
import { usePendingAnalysisUpdates } from '@/hooks/usePendingAnalysisUpdates';
import { useProfileSync } from '@/hooks/useProfileSync';
import { useRecentResultsPrefetch } from '@/hooks/useRecentResultsPrefetch';

/** Keeps the account's cache current on every screen. As a leaf, it re-renders nothing else. */
export function BackgroundSync() {
  useProfileSync();
  usePendingAnalysisUpdates();
  useRecentResultsPrefetch();
  // Setup needs the athletes' defaults even if it is first opened offline.
  useAthletes();
  return null;
}
