import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui';
import type { ThrowDetails } from '@/lib/uploadQueue/types';
import { formatDayAndTime } from '@/utils/dates';
import { EVENT_LABELS } from '@/utils/labels';

export function ThrowHeader({
  details,
  children,
}: {
  details: ThrowDetails;
  children?: ReactNode;
}) {
  const { event, athleteLabel, thrownAt } = details;
  const title = [EVENT_LABELS[event], athleteLabel, formatDayAndTime(thrownAt)]
    .filter(Boolean)
    .join(' · ');
  return <StackHeader title={title}>{children}</StackHeader>;
}
