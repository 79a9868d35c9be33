import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

/** iOS shows wheels in place, which report each change. Android opens a dialog when mounted. */
export function SystemDateTimePicker({
  mode,
  value,
  maximumDate,
  isDark,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      display={isDialog ? 'default' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
      onDismiss={onClose}
    />
  );
}
