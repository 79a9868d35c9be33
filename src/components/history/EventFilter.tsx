import { Chip, ChipRow } from '@/components/ui';
import type { ThrowEvent } from '@/lib/api/types';
import { createOptions, EVENT_LABELS } from '@/utils/labels';

interface EventFilterProps {
  /** Undefined selects "All". */
  value: ThrowEvent | undefined;
  onChange: (event: ThrowEvent) => void;
  /** Adds the "All" chip. */
  onSelectAll?: () => void;
}

export function EventFilter({ value, onChange, onSelectAll }: EventFilterProps) {
  return (
    <ChipRow isScrollable role="radiogroup" aria-label="Event">
      {onSelectAll && (
        <Chip role="radio" label="All" isSelected={!value} onPress={() => onSelectAll()} />
      )}
      {createOptions(EVENT_LABELS).map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
