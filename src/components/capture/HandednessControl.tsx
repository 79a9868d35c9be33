import { SegmentedControl } from '@/components/ui';
import type { Handedness } from '@/lib/api/types';
import { createOptions } from '@/utils/labels';

const OPTIONS = createOptions<Handedness>({ left: 'Left-handed', right: 'Right-handed' });

interface HandednessControlProps {
  value: Handedness;
  onChange: (handedness: Handedness) => void;
}

export function HandednessControl(props: HandednessControlProps) {
  return <SegmentedControl label="Throwing hand" options={OPTIONS} {...props} />;
}
