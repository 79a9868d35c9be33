import { Fragment } from 'react';
import { View } from 'react-native';

import type { Option } from '@/utils/labels';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Divider } from './Divider';
import { ListRow } from './ListRow';

interface OptionSheetProps<Value> extends Pick<
  BottomSheetProps,
  'isVisible' | 'title' | 'onClose'
> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that closes itself when one is made. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    if (option.value !== value) onChange(option.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              label={option.label}
              aria-checked={option.value === value}
              trailingIcon={option.value === value ? 'checkmark-circle' : null}
              trailingIconColor="actionText"
              onPress={() => selectOption(option)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
