import { Banner } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { describeUsedQuota } from '@/lib/processing/quotaWording';
import { getCurrentQuota } from '@/utils/quota';

/** Draws only when today's analyses are used up. */
export function QuotaBanner({ advice }: { advice: string }) {
  const quota = getCurrentQuota(useProfile().quota);
  if (useRemainingAnalysisCount() > 0) return null;
  return (
    <Banner tone="warning" icon="hourglass" message={`${describeUsedQuota(quota)} ${advice}`} />
  );
}
