import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

/** Shows wheels in place, which report each change. */
function IosDateTimePicker({ mode, value, maximumDate, isDark, onChange }: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens one dialog for each mode. The library's component resets it when a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const SystemDateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
