import { Fragment, useRef } from 'react';
import { Platform, View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Divider } from './Divider';
import { ListRow, type ListRowProps } from './ListRow';

export interface SheetAction extends Pick<
  ListRowProps,
  'label' | 'icon' | 'detail' | 'isDestructive' | 'disabled'
> {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'title' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu that closes itself and then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const deferredAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    // iOS cannot present a dialog or the share sheet while this modal is being dismissed.
    if (Platform.OS === 'ios') deferredAction.current = action;
    else action.onPress();
  }

  function runDeferredAction() {
    deferredAction.current?.onPress();
    deferredAction.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runDeferredAction}>
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {index > 0 && <Divider />}
            <ListRow {...action} trailingIcon={null} onPress={() => selectAction(action)} />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
