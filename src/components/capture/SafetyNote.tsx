import { IconText } from '@/components/ui';
import { FILMING_ADVICE } from '@/constants/filming';
import type { ThrowEvent } from '@/lib/api/types';

export function SafetyNote({ event }: { event: ThrowEvent }) {
  return (
    <IconText icon="shield-checkmark" iconColor="statusInfo">
      {FILMING_ADVICE[event].safety}
    </IconText>
  );
}
