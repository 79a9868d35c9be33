import { startOfTomorrow } from 'date-fns';

import { Banner } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { isQuotaCurrent } from '@/lib/uploadQueue/selectors';
import { formatResetTime } from '@/utils/dates';

/** Draws only when today's analyses are used up. */
export function QuotaBanner({ advice }: { advice: string }) {
  const { quota } = useProfile();
  if (useRemainingAnalysisCount() > 0) return null;
  const resetsAt = isQuotaCurrent(quota) ? quota.resetsAt : startOfTomorrow();
  return (
    <Banner
      tone="warning"
      icon="hourglass"
      title={`You've used today's ${quota.dailyLimit} analyses`}
      message={`They reset ${formatResetTime(resetsAt)}. ${advice}`}
    />
  );
}
