import { useState } from 'react';

import { ListRow, OptionSheet, type IconName } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { getErrorWording } from '@/lib/api/errorWording';
import { createOptions } from '@/utils/labels';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  valueLabels: Record<Value, string>;
  value: Value;
  onSave: (value: Value) => Promise<unknown>;
}

/** A setting that opens its choices in a sheet, and saves the chosen one at once. */
export function PreferenceRow<Value extends string>({
  icon,
  label,
  valueLabels,
  value,
  onSave,
}: PreferenceRowProps<Value>) {
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [savingValue, setSavingValue] = useState<Value | null>(null);

  async function saveValue(nextValue: Value) {
    setSavingValue(nextValue);
    try {
      await onSave(nextValue);
    } catch (error) {
      showToast(`Not saved. ${getErrorWording(error).message}`, 'error');
    }
    setSavingValue(null);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={valueLabels[savingValue ?? value]}
        isLoading={savingValue !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={createOptions(valueLabels)}
        value={value}
        onChange={saveValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
