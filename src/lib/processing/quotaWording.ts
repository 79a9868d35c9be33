import type { Quota } from '@/lib/api/types';
import { formatResetTime } from '@/utils/dates';

export function describeRefund({ dailyLimit }: Quota): string {
  return `It didn't count towards today's ${dailyLimit}.`;
}

export function describeUsedQuota({ dailyLimit, resetsAt }: Quota): string {
  return `You've used today's ${dailyLimit} analyses. They reset ${formatResetTime(resetsAt)}.`;
}
