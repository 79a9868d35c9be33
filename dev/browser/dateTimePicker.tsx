import { format, isValid, parse } from 'date-fns';

import type { DateTimePickerProps } from '@/services/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, value, isDark, onChange }: DateTimePickerProps) {
  return (
    <input
      key={mode}
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      style={{
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px sans-serif',
        padding: 14,
        border: 0,
        borderRadius: 12,
      }}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
        if (isValid(date)) onChange(date);
      }}
    />
  );
}
