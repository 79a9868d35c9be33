import { AppText, Banner } from '@/components/ui';
import { INPUT_LIMITS } from '@/lib/api/limits';
import type { TrimValidity } from '@/lib/clips/trimRange';

interface TrimMessageProps {
  validity: TrimValidity;
  onShorten: () => void;
}

export function TrimMessage({ validity, onShorten }: TrimMessageProps) {
  const { minimum, maximum } = INPUT_LIMITS.clipDurationSec;
  switch (validity) {
    case 'valid':
      return (
        <AppText variant="detail" color="onSurfaceVariant" align="center">
          Keep the whole throw. {maximum} seconds at most.
        </AppText>
      );
    case 'too_short':
      return (
        <Banner
          tone="error"
          message={`Too short. Keep at least ${minimum} seconds of the throw.`}
        />
      );
    case 'too_long':
      return (
        <Banner
          tone="error"
          message={`Too long. Trim it to ${maximum} seconds or less.`}
          actionLabel="Shorten"
          onAction={onShorten}
        />
      );
  }
}
