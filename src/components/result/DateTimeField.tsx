import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipRow, FieldError, Section } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/services/types';
import { formatDayHeading, formatTime } from '@/utils/dates';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldProps {
  label: string;
  /** An ISO 8601 date and time. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function DateTimeField({ label, value, onChange, error }: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  return (
    <Section label={label}>
      <ChipRow>
        <Chip
          icon="calendar"
          label={formatDayHeading(value)}
          aria-label={`Date, ${formatDayHeading(value)}`}
          isSelected={pickerMode === 'date'}
          onPress={() => togglePicker('date')}
        />
        <Chip
          icon="time"
          label={formatTime(value)}
          aria-label={`Time, ${formatTime(value)}`}
          isSelected={pickerMode === 'time'}
          onPress={() => togglePicker('time')}
        />
      </ChipRow>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={new Date(value)}
          maximumDate={new Date()}
          isDark={isDark}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setPickerMode(null)}
        />
      )}
      {!!error && <FieldError message={error} />}
    </Section>
  );
}
