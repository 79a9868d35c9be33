import { Banner } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { formatResetTime } from '@/utils/dates';
import { getCurrentQuota } from '@/utils/quota';

/** Draws only when today's analyses are used up. */
export function QuotaBanner({ advice }: { advice: string }) {
  const { dailyLimit, resetsAt } = getCurrentQuota(useProfile().quota);
  if (useRemainingAnalysisCount() > 0) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass"
      title={`You've used today's ${dailyLimit} analyses`}
      message={`They reset ${formatResetTime(resetsAt)}. ${advice}`}
    />
  );
}
